import { toFlat } from '@sales-proposal/core';
import type { ProviderContext } from '../context';
import { cursorQuery, PAGE_SIZE, toPage } from '../http/paging';
import { loadProposals } from './store';

export const proposalListQuery = cursorQuery(/^[\d:.TZ-]{24}_[\da-f-]{36}$/);

export async function listProposals(context: ProviderContext, cursor = '') {
  const [createdAt = '', id] = cursor.split('_');
  const found = await loadProposals(context, (query) =>
    (id ? query.where((row) => row(row.refTuple('createdAt', 'id'), '<', row.tuple(createdAt, id))) : query)
      .orderBy('createdAt', 'desc')
      .orderBy('id', 'desc')
      .limit(PAGE_SIZE + 1),
  );
  return toPage(found.map(toFlat), (proposal) => `${proposal.createdAt}_${proposal.id}`);
}
