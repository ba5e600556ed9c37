import { expect, it } from 'vitest';
import { serverForFile } from '../testing/use-server';
import { sweepExpiredRows } from './sweep';

const server = await serverForFile();
const rowsIn = (table) => server.context.db.selectFrom(table).selectAll().execute();

it('removes only the rows whose time is up', async () => {
  const provider = await server.signUp();
  await provider.post('/proposals', {}, { 'idempotency-key': 'old' });
  server.clock.advanceDays(31);
  const recent = await provider.post('/proposals', {}, { 'idempotency-key': 'recent' });
  await sweepExpiredRows(server.context);

  expect(await rowsIn('replies')).toHaveLength(1);
  expect(await provider.post('/proposals', {}, { 'idempotency-key': 'recent' })).toEqual(recent);
});
