import { ApiError } from '@/lib/api/api-error';
import { nextToSend, saveEntries } from '@/lib/database/queue';
import { readFeedState } from '@/lib/database/settings';
import type { Workspace } from '@/lib/workspace';
import type { Refusal } from './change';
import { acknowledge, setAside } from './settle';

/** Sends the oldest waiting change. Gives nothing when there was none. */
async function sendNext(workspace: Workspace, ids?: string[]) {
  if (!(await workspace.read((sql) => nextToSend(sql, ids)))) return undefined;
  const entry = await workspace.write(async (transaction) => {
    const next = await nextToSend(transaction, ids);
    if (!next || next.sentAtCursor !== null) return next;
    const sent = { ...next, sentAtCursor: (await readFeedState(transaction)).cursor };
    await saveEntries(transaction, [sent]);
    return sent;
  });
  if (!entry) return undefined;

  const outcome = await workspace.api.send(entry).then(
    (record) => ({ record }),
    (error: unknown) => {
      if (error instanceof ApiError && error.refusal) return { refusal: error.refusal };
      throw error;
    },
  );
  await workspace.write((transaction) => {
    transaction.touch(entry.change.kind, [entry.change.id]);
    return 'refusal' in outcome
      ? setAside(transaction, entry, outcome.refusal)
      : acknowledge(transaction, entry, outcome.record);
  });
  return outcome;
}

/**
 * Replays the queue in order: all of it, or only the changes to some records. A refused change is set aside and the
 * rest go on. Any other failure is thrown, and leaves its entry in place for the next try.
 */
export async function push(workspace: Workspace, ids?: string[]) {
  const refusals: Refusal[] = [];
  for (;;) {
    const outcome = await workspace.exchange.runExclusive(() => sendNext(workspace, ids));
    if (!outcome) return refusals;
    if ('refusal' in outcome) refusals.push(outcome.refusal);
  }
}
