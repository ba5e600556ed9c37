import { afterAll, expect, test } from 'vitest';
import { openLongHistory, QUERIES } from '@/testing/dashboard/long-history';
import { clause } from './sql';

const workspace = await openLongHistory();
afterAll(() => workspace.close({ erase: true }));

async function planOf(name) {
  const steps = [];
  await workspace.read((sql) => {
    const explaining =
      (method) =>
      async (...template) => {
        steps.push(...(await sql.all`EXPLAIN QUERY PLAN ${clause(...template)}`));
        return sql[method](...template);
      };
    return QUERIES[name]({ all: explaining('all'), run: explaining('run') });
  });
  return steps.map(({ detail }) => detail).join('\n');
}

test.each(Object.keys(QUERIES))(
  'with 10,000 proposals no long table is read without an index for %s',
  async (name) => {
    const plan = await planOf(name);
    expect(plan).toContain('INDEX');
    expect(plan).not.toMatch(
      /^SCAN (confirmed|summaries|queue|wizards|events|news|marks|other)$|\(kind=\?\)/m,
    );
  },
);

test.each([
  'the list',
  'a search that finds nothing',
  'the status cards',
  'the median',
  'the agenda',
  'who holds a day',
])('nothing is sorted for %s', async (name) => expect(await planOf(name)).not.toContain('TEMP B-TREE'));

test.each(['the funnel', 'reasons for losing', 'price moves and margin'])(
  'the whole history is read from an index alone for %s',
  async (name) => expect(await planOf(name)).toMatch(/summaries USING COVERING INDEX/),
);
