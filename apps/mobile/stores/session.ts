import type { Credentials, Session } from '@sales-proposal/core';
import { t } from 'i18next';
import { create } from 'zustand';
import { createApi } from '@/lib/api/api';
import { dismissSheets } from '@/lib/feedback/sheets';
import { toast } from '@/lib/feedback/toasts';
import { currentLocale } from '@/lib/i18n';
import { logged } from '@/lib/log';
import { createLocalNotifier } from '@/lib/notifier/local-notifier';
import { apiUrl, keepStorage } from '@/lib/platform/host';
import { readStored, removeStored, writeStored } from '@/lib/platform/secure-storage';
import { hasUnsentWork } from '@/lib/proposals/editing';
import { queryClient } from '@/lib/query-client';
import { openWorkspace, type Workspace } from '@/lib/workspace';
import { loadAccount, reloadTouched, workspace } from './account';
import { startImages } from './images';
import { connectNotifier } from './notifications';
import { startSync } from './sync';

type StoredSession = Session & { email: string };

const KEY = 'session';

/** `email` is the signed-in account's, or null on Welcome. */
export const useSession = create<{ email: string | null }>(() => ({ email: null }));

let running: (() => void)[] = [];

async function enter({ token, providerId, email }: StoredSession) {
  const onUnauthorised = () => {
    if (running.length === 0 || workspace() !== opened) return;
    void leave().then(() => toast(t('auth.sessionEnded'), { kind: 'info' }));
  };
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

  const notifier = createLocalNotifier(opened);
  running = [connectNotifier(notifier), await startSync(opened, () => notifier.check()), startImages(opened)];
  useSession.setState({ email });
}

/** Returns to Welcome. The account's database stays on the phone only while it holds work that the server lacks. */
async function leave({ keepUnsent } = { keepUnsent: true }) {
  if (running.length === 0) return;
  running.splice(0).forEach((stop) => stop());
  const opened = workspace();
  try {
    await removeStored(KEY);
    await opened.close({ erase: async (sql) => !(keepUnsent && (await hasUnsentWork(sql))) });
  } finally {
    dismissSheets();
    useSession.setState({ email: null });
  }
}

export async function restoreSession() {
  const stored = await readStored(KEY);
  if (stored) await enter(JSON.parse(stored) as StoredSession);
}

export async function authenticate(how: 'signUp' | 'signIn', credentials: Credentials) {
  const session = {
    ...(await createApi({ baseUrl: apiUrl(), locale: currentLocale })[how](credentials)),
    email: credentials.email,
  };
  await writeStored(KEY, JSON.stringify(session));
  await enter(session);
}

export const holdsUnsentWork = () => workspace().read(hasUnsentWork);

export async function signOut() {
  const { api } = workspace();
  await leave();
  // Offline, the token is still gone from this phone, and it lapses on the server by itself.
  await api.signOut().catch(logged('Ending the session'));
}

export function deleteAccount() {
  const { api, exchange } = workspace();
  // Holding the exchange keeps a poll from meeting a 401 first, which would keep the waiting changes.
  return exchange.runExclusive(async () => {
    await api.deleteAccount();
    await leave({ keepUnsent: false });
  });
}
