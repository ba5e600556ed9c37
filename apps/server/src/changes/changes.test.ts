import { expect, it } from 'vitest';
import { serverForFile } from '../testing/use-server';

const server = await serverForFile();

it('brings only what changed or was deleted since the cursor', async () => {
  const provider = await server.signUp();
  const [sent, draft] = [await provider.shared(), await provider.draft()];
  await provider.post('/services', { name: 'Menu', unitPrice: '485' });
  const first = await provider.get('/changes');
  expect(first).toMatchObject({
    reset: true,
    provider: { id: provider.providerId },
    proposals: { length: 2 },
    services: { length: 1 },
  });

  await server.visit(sent).open();
  await provider.delete(`/proposals/${draft.id}`);
  const second = await provider.get(`/changes?since=${first.cursor}`);
  expect(second).toMatchObject({
    reset: false,
    provider: null,
    services: [],
    proposals: [{ id: sent.id, status: 'viewed' }],
    deleted: [{ kind: 'proposal', id: draft.id }],
  });
  expect(await provider.get(`/changes?since=${second.cursor}`)).toMatchObject({
    cursor: second.cursor,
    proposals: [],
    deleted: [],
  });
});

it('starts afresh for a cursor that this database never gave', async () => {
  const provider = await server.signUp();
  const { cursor } = await provider.get('/changes');
  for (const since of ['elsewhere.1', `${cursor}00`])
    expect(await provider.get(`/changes?since=${since}`)).toMatchObject({ reset: true, cursor });
});
