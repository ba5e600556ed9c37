import { expect, test } from 'vitest';
import { queryClient, rerunQueries } from './query-client';

const NOTHING = { provider: [], service: [], proposal: [], events: [] };

test.each([
  [{}, []],
  [{ service: ['a'] }, []],
  [{ proposal: ['b'] }, ['list']],
  [{ proposal: ['a'] }, ['list', 'detail']],
  [{ events: ['a'] }, ['timeline']],
])('a write that touches %j reruns %j', async (touched, rerun) => {
  queryClient.clear();
  const queries = { list: { proposal: 'all' }, detail: { proposal: ['a'] }, timeline: { events: ['a'] } };
  for (const [name, reads] of Object.entries(queries))
    await queryClient.fetchQuery({ queryKey: [name], queryFn: () => 1, meta: { reads } });

  rerunQueries({ ...NOTHING, ...touched });
  expect(Object.keys(queries).filter((name) => queryClient.getQueryState([name]).isInvalidated)).toEqual(
    rerun,
  );
});
