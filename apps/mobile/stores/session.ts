import type { Credentials, PasswordReset, Session } from '@sales-proposal/core';
import { Mutex } from 'async-mutex';
import { t } from 'i18next';
import { create } from 'zustand';
import { type Api, createApi } from '@/lib/api/api';
import { ApiError } from '@/lib/api/api-error';
import { readHeardUntil } from '@/lib/database/news';
import { writeSetting } from '@/lib/database/settings';
import type { Sql } from '@/lib/database/sql';
import { needingConnection, UserFacingError } from '@/lib/describe-error';
import { dismissSheets } from '@/lib/feedback/sheets';
import { dismissToast, toast, whileWaiting } from '@/lib/feedback/toasts';
import { currentLocale } from '@/lib/i18n';
import { logged } from '@/lib/log';
import { createLocalNotifier } from '@/lib/notifier/local-notifier';
import { startBackgroundRuns, stopBackgroundRuns } from '@/lib/platform/background';
import { clearDownloads } from '@/lib/platform/downloads';
import { apiUrl, keepStorage } from '@/lib/platform/host';
import { readStored, removeStored, writeStored } from '@/lib/platform/secure-storage';
import { hasUnsentWork } from '@/lib/proposals/editing';
import { queryClient } from '@/lib/query-client';
import { openWorkspace, type Workspace } from '@/lib/workspace';
import { loadAccount, reloadTouched, workspace } from './account';
import { dismissErased, endLater, forgetKept, noteKept, settleDepartures } from './departures';
import { isExporting } from './export';
import { startImages } from './images';
import { connectNotifier, recallUnseenNews } from './notifications';
import { startSync } from './sync';

type StoredSession = Session & { email: string };

/** Signing out erases the phone's copy unless it holds unsent work. A session that the server ended erases nothing. */
type Departure = 'signedOut' | 'sessionEnded' | 'deleted';

const KEY = 'session';
/** Outlives the database, so that the next sign-in can announce what happened in between. */
const heardKey = (providerId: string) => `heardUntil.${providerId}`;

/** `email` is the signed-in account's, or null on Welcome. */
export const useSession = create<{ email: string | null }>(() => ({ email: null }));

let current: { session: StoredSession; opened: Workspace; stops: (() => void)[] } | undefined;

async function recallHeardUntil({ providerId, write }: Workspace) {
  const heardUntil = await readStored(heardKey(providerId));
  if (!heardUntil) return;
  await write((transaction) => writeSetting(transaction, 'heardUntil', heardUntil));
  await removeStored(heardKey(providerId));
}

async function enter(session: StoredSession) {
  const { token, providerId, email } = session;
  const onUnauthorised = () => void leave(opened, 'sessionEnded').then(settleDepartures, logged('Leaving'));
  const opened: Workspace = await openWorkspace({
    providerId,
    api: createApi({ baseUrl: apiUrl(), token, locale: currentLocale, onUnauthorised }),
    async onCommit(touched) {
      await reloadTouched(opened, touched);
      if (touched.copied.length > 0) toast(t('sync.keptAsCopy'), { kind: 'info' });
    },
  });
  keepStorage();
  queryClient.clear();
  await loadAccount(opened);
  await recallHeardUntil(opened);

  const notifier = createLocalNotifier(opened);
  const stops = [
    connectNotifier(notifier),
    recallUnseenNews(opened),
    await startSync(opened, () => notifier.check()),
    startImages(opened),
  ];
  current = { session, opened, stops };
  useSession.setState({ email });
  void startBackgroundRuns().catch(logged('Asking for background runs'));
}

/** Notes what stays of the account on this phone, and says whether its database is to be erased. */
async function noteDeparture(sql: Sql, { providerId, email }: StoredSession, how: Departure) {
  if (how === 'deleted') return true;
  const account = { providerId, email, hasUnsentWork: await hasUnsentWork(sql) };
  if (how === 'sessionEnded' || account.hasUnsentWork) {
    await noteKept(account);
    return false;
  }
  const heardUntil = await readHeardUntil(sql);
  if (heardUntil) await writeStored(heardKey(providerId), heardUntil);
  return true;
}

/** Returns to Welcome, unless that workspace has been left already. */
async function leave(opened: Workspace, how: Departure) {
  if (current?.opened !== opened) return;
  const { session, stops } = current;
  current = undefined;
  stops.forEach((stop) => stop());
  void stopBackgroundRuns().catch(logged('Ending background runs'));
  try {
    if (how === 'signedOut') await endLater(session.token);
    await removeStored(KEY);
    await opened.close({ erase: (sql) => noteDeparture(sql, session, how) });
    clearDownloads();
  } finally {
    dismissSheets();
    dismissToast();
    useSession.setState({ email: null });
  }
}

/** The app and a background run may both ask for the session, and must get the same one. */
const entering = new Mutex();

export const restoreSession = () =>
  entering.runExclusive(async () => {
    const stored = current ? null : await readStored(KEY);
    if (stored) await enter(JSON.parse(stored) as StoredSession);
  });

async function startSession(email: string, ask: (api: Api) => Promise<Session>) {
  const session = { ...(await ask(createApi({ baseUrl: apiUrl(), locale: currentLocale }))), email };
  await entering.runExclusive(async () => {
    await writeStored(KEY, JSON.stringify(session));
    await forgetKept(session.providerId);
    dismissErased();
    dismissToast();
    await enter(session);
  });
  void settleDepartures();
}

export const authenticate = (how: 'signUp' | 'signIn', credentials: Credentials) =>
  startSession(credentials.email, (api) => api[how](credentials));

export async function resetPassword(reset: PasswordReset) {
  await startSession(reset.email, (api) => api.resetPassword(reset));
  toast(t('password.wasReset'));
}

export const holdsUnsentWork = () => workspace().read(hasUnsentWork);

export async function signOut() {
  await leave(workspace(), 'signedOut');
  await settleDepartures();
}

async function deleteOnServer({ api, providerId }: Workspace, password: string) {
  // Asking first tells a missing connection, which deletes nothing, from a lost reply, which may have.
  await needingConnection(t('settings.connectToDelete'), api.standing(providerId));
  await api.deleteAccount(password).catch(async (cause: unknown) => {
    if (cause instanceof ApiError && (cause.refusal || cause.status === 429)) throw cause;
    const standing = await api.standing(providerId).catch(logged('Asking about an account'));
    if (standing === 'deleted') return;
    throw new UserFacingError(t(standing ? 'settings.notDeleted' : 'settings.maybeDeleted'), { cause });
  });
}

export async function deleteAccount(password: string) {
  if (isExporting()) throw new UserFacingError(t('accountExport.notYetDone'));
  const opened = workspace();
  // Holding the exchange keeps a poll from meeting a 401 first, which would keep the waiting changes.
  const deleting = opened.exchange.runExclusive(async () => {
    await deleteOnServer(opened, password);
    await leave(opened, 'deleted');
  });
  await whileWaiting(t('settings.deleting'), deleting);
  toast(t('settings.didDelete'));
}
