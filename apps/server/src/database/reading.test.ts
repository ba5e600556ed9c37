import { expect, it } from 'vitest';
import { serverForFile } from '../testing/use-server';

const server = await serverForFile();

it("serves a client's page while a write is under way, with nothing of that write until it commits", async () => {
  const provider = await server.signUp();
  const sent = await provider.shared();
  const status = async () => (await server.visit(sent).page()).status;

  await server.context.db.transaction().execute(async (db) => {
    await db.updateTable('proposals').set({ stage: 'cancelled' }).where('id', '=', sent.id).execute();
    expect(await status()).toBe(200);
  });
  expect(await status()).toBe(410);
});
