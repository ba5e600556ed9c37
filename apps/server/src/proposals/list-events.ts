import type { ViewEvent } from '@sales-proposal/core';
import type { ProviderContext } from '../context';
import type { Tables } from '../database/tables';
import { cursorQuery, PAGE_SIZE, toPage } from '../http/paging';
import { loadProposal } from './store';

export const eventListQuery = cursorQuery(/^\d{1,9}$/);

export const selectEvents = ({ db, providerId }: ProviderContext, proposalId: string) =>
  db
    .selectFrom('events')
    .selectAll()
    .where('providerId', '=', providerId)
    .where('proposalId', '=', proposalId)
    .orderBy('position');

export const toEvent = ({ providerId, selected, ...row }: Tables['events']): ViewEvent => ({
  ...row,
  selected: selected === null ? null : Boolean(selected),
});

export async function listEvents(context: ProviderContext, proposalId: string, cursor = '') {
  await loadProposal(context, proposalId);
  const rows = await selectEvents(context, proposalId)
    .where('position', '>', Number(cursor))
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows.map(toEvent), (event) => String(event.position));
}
