import { SEEDED } from '@sales-proposal/core/testing';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sweepExpiredRows } from '../database/sweep';
import { line } from '../testing';
import { serverForFile } from '../testing/use-server';

const server = await serverForFile();
const LINES = Array.from({ length: 20 }, (_, index) => line(`Menú ${index} 🎉`, '485'));

/** A draft, with each edit's reply by its key. */
async function editedDraft() {
  const provider = await server.signUp();
  let draft = await provider.draft({ lines: LINES });
  const replies = new Map();
  const put = (key, body) => provider.put(`/proposals/${draft.id}`, body, { 'idempotency-key': key });
  return {
    replies,
    repeat: (key) => put(key, draft),
    async edit(fields) {
      const key = `edit ${replies.size}`;
      replies.set(key, (draft = await put(key, { ...draft, ...fields })));
    },
    stored: () =>
      server.context.db
        .selectFrom('replies')
        .selectAll()
        .where('providerId', '=', provider.providerId)
        .execute(),
  };
}

it('remembers 40 edits in the room of two replies', async () => {
  const { edit, replies, stored } = await editedDraft();
  for (let count = 0; count < 40; count++) await edit({ title: `Boda ${count}` });
  const room = (await stored()).reduce((sum, { body }) => sum + body.length, 0);
  expect(room).toBeLessThan(2 * JSON.stringify(replies.get('edit 0')).length);
});

it('gives every repeat exactly its first reply, whatever was edited before and since', async () => {
  const { edit, replies, repeat } = await editedDraft();
  const anyEdit = fc.record(
    {
      notes: fc.string({ unit: fc.constantFrom(...'añ🎉"\\\n'), size: 'medium' }),
      lines: fc.shuffledSubarray(LINES),
    },
    { requiredKeys: [] },
  );
  for (const fields of fc.sample(anyEdit, { ...SEEDED, numRuns: 15 })) {
    await edit(fields);
    await edit({ title: `Año ${replies.size}` });
  }
  for (const [key, reply] of replies) expect(await repeat(key)).toEqual(reply);
});

it('keeps each reply for its own 30 days, however old the one before it', async () => {
  const { edit, replies, repeat, stored } = await editedDraft();
  for (const days of [0.9, 5, 0]) {
    await edit({ title: `After ${days}` });
    server.clock.advanceDays(days);
  }
  for (const [key, days] of [
    ['edit 1', 24.9],
    ['edit 2', 5],
  ]) {
    server.clock.advanceDays(days);
    await sweepExpiredRows(server.context);
    expect(await repeat(key)).toEqual(replies.get(key));
  }
  expect(await stored()).toHaveLength(1);
});
