import { refusalOf } from '@/lib/api/api-error';
import { nextToSend, saveEntries } from '@/lib/database/queue';
import type { Workspace } from '@/lib/workspace';
import { acknowledge, setAside } from './settle';

/** Marks the oldest waiting entry as sent, and gives it as it was before. */
async function takeNext({ read, write }: Workspace, ids?: string[]) {
  // An idle poll must not write, since each write redraws the screens.
  if (!(await read((sql) => nextToSend(sql, ids)))) return undefined;
  return write(async (transaction) => {
    const next = await nextToSend(transaction, ids);
    if (next && !next.sent) await saveEntries(transaction, [{ ...next, sent: true }]);
    return next;
  });
}

/** Sends the oldest waiting change. Says whether there was one. */
async function sendNext(workspace: Workspace, ids?: string[]) {
  const { api, write, lastRefusals } = workspace;
  const entry = await takeNext(workspace, ids);
  if (!entry) return false;

  const outcome = await api.send(entry).then(
    (reply) => ({ reply }),
    (error: unknown) => ({ refusal: refusalOf(error) }),
  );
  if ('refusal' in outcome) {
    await write((transaction) => setAside(transaction, entry, outcome.refusal));
    lastRefusals.set(entry.change.id, outcome.refusal);
    return true;
  }

  // A repeat gets the first reply, and the record may have been edited, signed or deleted since.
  const current = entry.sent && outcome.reply ? await api.current(entry.change) : outcome.reply;
  await write((transaction) => acknowledge(transaction, entry, outcome.reply, current));
  return true;
}

/**
 * Replays the queue in order: all of it, or only the changes to some records. A refused change is set aside and the
 * rest go on. Any other failure is thrown, and leaves its entry in place for the next try.
 */
export async function push(workspace: Workspace, ids?: string[]) {
  while (await workspace.exchange.runExclusive(() => sendNext(workspace, ids)));
}
