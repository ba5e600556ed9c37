import { PLAIN_KIND_NAMES, PLAIN_KINDS, type Provider, type RecordOf } from '@sales-proposal/core';
import { sortBy } from 'es-toolkit';
import { create } from 'zustand';
import { countEntries } from '@/lib/database/queue';
import { readProvider, readRecords } from '@/lib/database/records';
import { rerunQueries } from '@/lib/query-client';
import type { Touched, Workspace } from '@/lib/workspace';

/** Marks grow with the history, as proposals do. */
const MIRRORED = PLAIN_KIND_NAMES.filter((kind) => kind !== 'mark');

type Lists = {
  [Kind in (typeof MIRRORED)[number] as (typeof PLAIN_KINDS)[Kind]['plural']]: RecordOf<Kind>[];
};

/** The part of the phone's database that is small enough to mirror in memory. Proposals are read by query. */
interface AccountState extends Lists {
  workspace: Workspace | null;
  /** Null until a new phone has heard from the server. */
  provider: Provider | null;
  waiting: number;
  refused: number;
}

export const useAccount = create<AccountState>(() => ({
  workspace: null,
  provider: null,
  ...(Object.fromEntries(
    MIRRORED.map((kind): [string, unknown[]] => [PLAIN_KINDS[kind].plural, []]),
  ) as Lists),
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

const inOrder = <Item extends { id: string; sortOrder?: number }>(records: Item[]) =>
  sortBy(records, [({ sortOrder = 0 }) => sortOrder, 'id']);

export async function loadAccount(opened: Workspace) {
  const state = await opened.read(async (sql) => {
    const loaded = { provider: await readProvider(sql), ...(await countEntries(sql)) };
    for (const kind of MIRRORED)
      Object.assign(loaded, {
        [PLAIN_KINDS[kind].plural]: inOrder(await readRecords(sql, kind, opened.providerId)),
      });
    return loaded;
  });
  useAccount.setState({ ...state, workspace: opened });
}

/** Brings memory up to date with what a transaction has just written. */
export async function reloadTouched(opened: Workspace, touched: Touched) {
  await opened.read(async (sql) => {
    const update: Partial<AccountState> = await countEntries(sql);
    if (touched.provider.length > 0) update.provider = await readProvider(sql);
    for (const kind of MIRRORED.filter((name) => touched[name].length > 0)) {
      const [{ plural }, ids] = [PLAIN_KINDS[kind], new Set(touched[kind])];
      const changed = await readRecords(sql, kind, opened.providerId, touched[kind]);
      const others = useAccount.getState()[plural].filter(({ id }) => !ids.has(id));
      Object.assign(update, { [plural]: inOrder([...others, ...changed]) });
    }
    useAccount.setState(update);
  });
  rerunQueries(touched);
}
