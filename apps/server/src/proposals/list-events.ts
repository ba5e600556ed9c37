import { toFlatEvent } from '@sales-proposal/core';
import type { ProviderContext } from '../context';
import { cursorQuery, PAGE_SIZE, toPage } from '../http/paging';
import { loadEvents } from '../public/event-log';
import { loadProposal } from './store';

export const eventListQuery = cursorQuery(/^\d{1,9}$/);

export async function listEvents(
  context: ProviderContext,
  { id, cursor = '' }: { id: string; cursor?: string },
) {
  await loadProposal(context, id);
  const events = await loadEvents(context, id, (query) =>
    query.where('position', '>', Number(cursor)).limit(PAGE_SIZE + 1),
  );
  return toPage(events.map(toFlatEvent), (event) => String(event.position));
}
