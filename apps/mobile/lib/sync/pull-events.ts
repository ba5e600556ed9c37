import { lastEventPosition, saveEvents } from '@/lib/database/events';
import type { Workspace } from '@/lib/workspace';

/** Fetches those of a proposal's events that the phone lacks. They are kept, so its timeline also shows offline. */
export async function pullEvents(
  { api, read, write }: Workspace,
  { id, eventCount }: { id: string; eventCount: number },
) {
  for (let held = await read((sql) => lastEventPosition(sql, id)); held < eventCount;) {
    const { items, nextCursor } = await api.events(id, held);
    await write(async (transaction) => {
      await saveEvents(transaction, items);
      transaction.touch('events', [id]);
    });
    if (!nextCursor) return;
    held = Number(nextCursor);
  }
}
