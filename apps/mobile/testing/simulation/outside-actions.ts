// What happens away from the phones.
import { inOrderOf } from './provider-actions';
import { SERVER_FAULTS } from './server-faults';

const HOUR_MS = 3_600_000;

async function clientLoads(world) {
  const { items } = await world.account.get('/proposals');
  world.page = world.random.pick(
    inOrderOf(
      'notes',
      items.filter(({ status }) => status === 'sent' || status === 'viewed'),
    ),
  );
}

export const OUTSIDE_ACTIONS = {
  ...SERVER_FAULTS,
  clientLoads,

  async clientChooses(world) {
    if (!world.page) return clientLoads(world);
    const { page, random, server, account } = world;
    const choice = { lineId: page.lines[1].id, selected: random.chance(0.5), quantity: 1 + random.below(5) };
    await server.visit(page).report([{ type: 'opened' }, { type: 'selection_changed', ...choice }]);
    world.page = await account.reload(page);
  },

  async clientReplies(world) {
    if (!world.page) await clientLoads(world);
    const kind = world.random.pick(['question', 'change', 'decline', 'renew']);
    if (world.page) await world.server.visit(world.page).reply(kind, `Step ${world.steps}`);
  },

  /** Signs the page as it was loaded, which may be several edits ago. */
  async clientSigns(world) {
    if (!world.page) await clientLoads(world);
    const { page, server, model } = world;
    world.page = undefined;
    if (!page || (await server.visit(page).sign()).status !== 200) return;
    const { authorisation } = await world.account.reload(page);
    // The link may have been signed before a restore, and its agreement sent back since the page was loaded.
    if (model.signed.has(authorisation.fingerprint)) return;
    const { notes, title, lines, total } = page;
    model.onServer.agreements.add(authorisation.fingerprint);
    model.signed.set(authorisation.fingerprint, {
      notes,
      title,
      // An agreement that meets another on its return becomes a proposal of its own.
      lines: lines.map(({ proposalId, ...line }) => line),
      total,
      authorisation: { ...authorisation, totalAtSigning: total },
    });
  },

  async timePasses(world) {
    world.time += world.random.pick([1, 20, 50]) * HOUR_MS;
  },
};
