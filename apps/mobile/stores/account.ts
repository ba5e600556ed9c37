import type { Provider, Service } from '@sales-proposal/core';
import { create } from 'zustand';
import { countEntries } from '@/lib/database/queue';
import { readProvider, readServices } from '@/lib/database/records';
import { queryClient } from '@/lib/query-client';
import type { Touched, Workspace } from '@/lib/workspace';

/** The part of the phone's database that is small enough to mirror in memory. Proposals are read by query. */
interface AccountState {
  workspace: Workspace | null;
  /** Null until a new phone has heard from the server. */
  provider: Provider | null;
  services: Service[];
  waiting: number;
  refused: number;
}

export const useAccount = create<AccountState>(() => ({
  workspace: null,
  provider: null,
  services: [],
  waiting: 0,
  refused: 0,
}));

function present<Value>(value: Value | null): Value {
  if (!value) throw new Error('This needs a signed-in account.');
  return value;
}

export const workspace = () => present(useAccount.getState().workspace);
export const currentProvider = () => present(useAccount.getState().provider);
export const useProvider = () => present(useAccount((account) => account.provider));

const inCatalogueOrder = (services: Service[]) =>
  services.sort((a, b) => a.sortOrder - b.sortOrder || (a.id < b.id ? -1 : 1));

export async function loadAccount(opened: Workspace) {
  const state = await opened.read(async (sql) => ({
    provider: await readProvider(sql),
    services: inCatalogueOrder(await readServices(sql, opened.providerId)),
    ...(await countEntries(sql)),
  }));
  useAccount.setState({ ...state, workspace: opened });
}

/** Brings memory up to date with what a transaction has just written. */
export async function reloadTouched(opened: Workspace, touched: Touched) {
  await opened.read(async (sql) => {
    const update: Partial<AccountState> = await countEntries(sql);
    if (touched.provider.length > 0) update.provider = await readProvider(sql);
    if (touched.service.length > 0) {
      const ids = new Set(touched.service);
      const changed = await readServices(sql, opened.providerId, touched.service);
      update.services = inCatalogueOrder([
        ...useAccount.getState().services.filter(({ id }) => !ids.has(id)),
        ...changed,
      ]);
    }
    useAccount.setState(update);
  });
  void queryClient.invalidateQueries();
}
