import { fromFlat } from '@sales-proposal/core';
import { expect, test } from 'vitest';
import { deleteDraft } from '@/lib/proposals/moves';
import { serverWithPhones } from '@/testing/sync/setup';

const server = await serverWithPhones();

/** Looks in every table, so that one added later is not forgotten. */
async function tablesMentioning(phone, id) {
  const tables = (await phone.rows('sqlite_schema'))
    .filter(({ type }) => type === 'table')
    .map(({ name }) => name);
  const contents = await Promise.all(tables.map(phone.rows));
  return tables.filter((_, index) => JSON.stringify(contents[index]).includes(id)).sort();
}

test.each([
  ['this phone', ({ phone }, draft) => deleteDraft(phone, fromFlat(draft))],
  ['another phone', ({ account }, draft) => account.delete(`/proposals/${draft.id}`)],
])('a draft deleted on %s leaves only its id', async (_, remove) => {
  const { account, phone } = await server.provider();
  const id = await phone.draft({ title: 'Garden wedding' });
  await phone.sync();
  expect(await tablesMentioning(phone, id)).toEqual(['confirmed', 'summaries', 'wizards']);
  await remove({ account, phone }, await phone.proposal(id));
  await phone.sync();
  expect(await tablesMentioning(phone, id)).toEqual(['confirmed']);
  expect(await tablesMentioning(phone, 'Garden wedding')).toEqual([]);
});
