import type { ProviderContext } from '../context';
import { cursorQuery, PAGE_SIZE, toPage } from '../http/paging';
import { selectServices, toService } from './store';

export const serviceListQuery = cursorQuery(/^-?\d{1,16}_[\da-f-]{36}$/);

export async function listServices(context: ProviderContext, cursor = '') {
  const [sortOrder, id] = cursor.split('_');
  let query = selectServices(context)
    .orderBy('sortOrder')
    .orderBy('id')
    .limit(PAGE_SIZE + 1);
  if (id)
    query = query.where((row) => row(row.refTuple('sortOrder', 'id'), '>', row.tuple(Number(sortOrder), id)));
  return toPage((await query.execute()).map(toService), (service) => `${service.sortOrder}_${service.id}`);
}
