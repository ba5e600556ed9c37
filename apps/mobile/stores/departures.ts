// What an account leaves on this phone once it is no longer signed in, and how each part of it is cleared away.
import type { Standing } from '@sales-proposal/core';
import { create } from 'zustand';
import { createApi } from '@/lib/api/api';
import { ApiError } from '@/lib/api/api-error';
import { currentLocale } from '@/lib/i18n';
import { logged } from '@/lib/log';
import { onConnectivityChange } from '@/lib/platform/connectivity';
import { onForeground } from '@/lib/platform/foreground';
import { apiUrl } from '@/lib/platform/host';
import { storedList } from '@/lib/platform/stored-list';
import { openWorkspace } from '@/lib/workspace';

/** An account whose database is still on this phone. */
export interface KeptAccount {
  providerId: string;
  email: string;
  hasUnsentWork: boolean;
}

interface DepartureState {
  kept: KeptAccount[];
  /** The server's last word on each kept account, by its id. */
  standings: Partial<Record<string, Standing>>;
  /** The e-mails of accounts that were deleted elsewhere and have just been erased here. */
  erased: string[];
}

export const useDepartures = create<DepartureState>(() => ({ kept: [], standings: {}, erased: [] }));

const ASK_AGAIN_MS = 60_000;

const keptAccounts = storedList<KeptAccount>('keptAccounts');
const tokensToEnd = storedList<string>('tokensToEnd');

const apiWith = (token?: string) => createApi({ baseUrl: apiUrl(), locale: currentLocale, token });

async function replaceKept(providerId: string, replacements: KeptAccount[]) {
  await keptAccounts.change((all) => [
    ...all.filter((kept) => kept.providerId !== providerId),
    ...replacements,
  ]);
  const kept = await keptAccounts.read();
  useDepartures.setState(({ standings }) => ({ kept, standings: { ...standings, [providerId]: undefined } }));
}

export const noteKept = (account: KeptAccount) => replaceKept(account.providerId, [account]);

export const forgetKept = (providerId: string) => replaceKept(providerId, []);

export async function eraseKept({ providerId }: KeptAccount) {
  const opened = await openWorkspace({ providerId, api: apiWith(), onCommit: () => Promise.resolve() });
  await opened.close({ erase: true });
  await forgetKept(providerId);
}

export const dismissErased = () => useDepartures.setState({ erased: [] });

/** Only the server's word that the account was deleted erases its data, and with unsent work only the provider's. */
async function askAbout(account: KeptAccount) {
  const standing = await apiWith().standing(account.providerId);
  if (standing === 'deleted' && !account.hasUnsentWork) {
    await eraseKept(account);
    useDepartures.setState(({ erased }) => ({ erased: [...erased, account.email] }));
  } else
    useDepartures.setState(({ standings }) => ({
      standings: { ...standings, [account.providerId]: standing },
    }));
}

/** The token is kept for nothing else than to end it on the server, now or when there is a connection. */
export const endLater = (token: string) => tokensToEnd.change((tokens) => [...tokens, token]);

async function endToken(token: string) {
  await apiWith(token)
    .signOut()
    .catch((error: unknown) => {
      if (!(error instanceof ApiError && error.endsSession)) throw error;
    });
  await tokensToEnd.change((tokens) => tokens.filter((other) => other !== token));
}

async function settleAll() {
  const kept = await keptAccounts.read();
  useDepartures.setState({ kept });
  await Promise.all([
    ...kept.map((account) => askAbout(account).catch(logged('Asking about an account'))),
    ...(await tokensToEnd.read()).map((token) => endToken(token).catch(logged('Ending a session'))),
  ]);
}

let settling = Promise.resolve();

/** Does all that needs the server. What fails is tried again by `keepSettlingDepartures`. */
export const settleDepartures = () =>
  (settling = settling.then(settleAll).catch(logged('Settling departures')));

/** For a phone that is left on Welcome: an account may be deleted later. It asks until the function that it gives is called. */
export function keepAskingAboutKept() {
  const timer = setInterval(() => void settleDepartures(), ASK_AGAIN_MS);
  return () => clearInterval(timer);
}

export function keepSettlingDepartures() {
  const settle = () => void settleDepartures();
  settle();
  onForeground(settle);
  onConnectivityChange(settle);
}
