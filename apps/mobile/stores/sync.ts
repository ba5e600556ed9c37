import type { Instant } from '@sales-proposal/core';
import { t } from 'i18next';
import { create } from 'zustand';
import { isUnreachable } from '@/lib/api/api-error';
import { readFeedState } from '@/lib/database/settings';
import { toast } from '@/lib/feedback/toasts';
import { logFailure, logged } from '@/lib/log';
import { onConnectivityChange } from '@/lib/platform/connectivity';
import { onForeground } from '@/lib/platform/foreground';
import { type Progress, pull } from '@/lib/sync/pull';
import { push } from '@/lib/sync/push';
import { startScheduler } from '@/lib/sync/scheduler';
import type { Workspace } from '@/lib/workspace';
import { useAccount, workspace } from './account';

interface SyncState {
  /** Why the last try failed, or null if it worked. */
  trouble: 'offline' | 'failing' | null;
  syncedAt: Instant | null;
  /** Set while a sync of several pages runs. */
  progress: Progress | null;
}

export const useSync = create<SyncState>(() => ({ trouble: null, syncedAt: null, progress: null }));

let scheduler: ReturnType<typeof startScheduler> | undefined;

async function syncOnce(opened: Workspace, afterPull: () => Promise<void>) {
  // A sync that outlives its sign-in must not speak for the next account.
  const report = (state: Partial<SyncState>) => workspace() === opened && useSync.setState(state);
  async function readFeed() {
    await pull(opened, (progress) => report({ progress, trouble: null }));
    await afterPull();
  }
  try {
    // A server that fails on one write may still have news, and a signature must not wait behind that write.
    const pushed = await push(opened, undefined, readFeed).then(
      () => true,
      (error: unknown) =>
        isUnreachable(error) ? Promise.reject(error as Error) : logged('Sending changes', false)(error),
    );
    await readFeed();
    report({ trouble: pushed ? null : 'failing', syncedAt: opened.now(), progress: null });
    return pushed;
  } catch (error) {
    logFailure('Syncing', error);
    report({ trouble: isUnreachable(error) ? 'offline' : 'failing', progress: null });
    return false;
  }
}

/** Keeps the phone and the server in step until the function that it gives is called. */
export async function startSync(opened: Workspace, afterPull: () => Promise<void>) {
  useSync.setState({ ...useSync.getInitialState(), syncedAt: (await opened.read(readFeedState)).syncedAt });
  const started = startScheduler(() => syncOnce(opened, afterPull));
  scheduler = started;

  const stops = [
    onConnectivityChange(() => void started.retryNow()),
    useAccount.subscribe(({ waiting }) => waiting > 0 && started.changeWasMade()),
    onForeground(() => void started.retryNow()),
    () => started.stop(),
    () => (scheduler = undefined),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Says whether it worked. The first try may only join one that the system froze hours ago. */
export async function syncAfresh() {
  await scheduler?.retryNow();
  await scheduler?.retryNow();
  return useSync.getState().trouble === null;
}

/** For when the provider asks. Success shows by itself, as the notice goes. */
export async function syncNow() {
  await scheduler?.retryNow();
  const { trouble } = useSync.getState();
  if (trouble && scheduler)
    toast(t(trouble === 'offline' ? 'sync.stillOffline' : 'sync.stillFailing'), { kind: 'error' });
}
