import { expect, test } from 'vitest';
import { queryClient, rerunQueries } from './query-client';

const NOTHING = { provider: [], service: [], proposal: [], events: [], clock: [] };

test.each([
  [{}, []],
  [{ service: ['a'] }, []],
  [{ proposal: ['b'] }, ['list']],
  [{ proposal: ['a'] }, ['list', 'detail']],
  [{ events: ['a'] }, ['timeline']],
  [{ clock: ['2027-01-07T18:00:00.000Z'] }, ['list', 'detail', 'timeline']],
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
