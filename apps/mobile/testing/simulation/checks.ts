import { periodSpan, toFlat } from '@sales-proposal/core';
import { expect } from 'vitest';
import { readTally } from '@/lib/database/figures';
import { listProposals } from '@/lib/database/proposal-list';
import { findProposals } from '@/lib/proposals/moves';
import { discardRefused } from '@/lib/sync/refused';
import { marksOf } from './model';

const byId = (records, view = (record) => record) =>
  Object.fromEntries(records.map((record) => [record.id, view(record)]));
const asListed = ({ title, total, status, sentAt }) => ({ title, total, status, sentAt });
const asSummary = ({ title, total, sentAt, expiresAt }) => ({ title, total, sentAt, expiresAt });

/** Gives a check for after each step: whatever the connection does, a phone never goes back on what it has shown. */
export function watchPhone({ model }, phone) {
  const [seen, gone, signed] = [new Set(), new Set(), new Set()];
  return async () => {
    const proposals = await phone.proposals();
    const shown = byId([...proposals, ...(await phone.services())]);
    for (const id of gone) expect(shown[id], 'a deleted record came back').toBeUndefined();
    for (const id of Object.keys(shown)) seen.add(id);
    for (const id of model.deleted) if (seen.has(id) && !shown[id]) gone.add(id);

    for (const { id, authorisedAt } of proposals) if (authorisedAt) signed.add(id);
    for (const id of signed)
      expect(shown[id], 'a signed proposal changed').toMatchObject(model.signed.get(id));

    expect(byId(await phone.rows('summaries'), asSummary), 'summaries').toEqual(byId(proposals, asSummary));
  };
}

function checkServer({ model }, { provider, services, proposals }) {
  const held = byId([provider, ...services, ...proposals]);
  expect(Object.keys(held).sort(), "the server's records").toEqual([...model.records.keys()].sort());
  expect(held, 'the later arrival must win').toMatchObject(Object.fromEntries(model.records));
  expect(held, 'what was signed').toMatchObject(Object.fromEntries(model.signed));
  // Only sharing can overtake a deletion.
  const undeleted = [...model.askedToDelete].filter((id) => held[id] && !held[id].sentAt);
  expect(undeleted, 'a deletion was lost').toEqual([]);
}

async function checkNothingLost({ model, phones }, { proposals }) {
  const kept = [...proposals];
  for (const phone of phones) {
    const entries = await phone.entries();
    expect(
      entries.filter(({ refusal }) => !refusal),
      'still waiting',
    ).toEqual([]);
    kept.push(...entries.map(({ change }) => change.body));
    kept.push(...(await phone.rows('wizards')).map(({ content }) => JSON.parse(content)));
  }
  const marks = new Set(kept.flatMap(marksOf));
  expect(
    [...model.owedMarks].filter((mark) => !marks.has(mark)),
    'saves were lost',
  ).toEqual([]);

  const isRefused = ({ field, value }) => kept.some((body) => body?.[field] === value);
  const lost = [...model.owedFields.values()].filter(
    (owed) => !model.arrivedValues.has(owed.value) && !isRefused(owed),
  );
  expect(lost, 'fields were lost').toEqual([]);
}

async function checkAgreement(phone, { provider, services, proposals, dashboard }) {
  expect(await phone.provider(), 'the brand').toEqual(provider);
  expect(byId(await phone.services()), 'the catalogue').toEqual(byId(services));
  const ids = (await phone.proposals()).map(({ id }) => id);
  expect(byId(await findProposals(phone, ids), toFlat), 'the proposals').toEqual(byId(proposals));

  const now = phone.now();
  const span = periodSpan('all', now, provider.timeZone);
  const listed = await phone.read((sql) => listProposals(sql, { span, status: null, search: '' }, now, -1));
  expect(byId(listed, asListed), 'the list').toEqual(byId(proposals, asListed));
  expect(await phone.read((sql) => readTally(sql, span, now, provider.currency)), 'the figures').toEqual(
    dashboard,
  );
  const orphans = (await phone.rows('wizards')).filter(({ proposalId }) => !ids.includes(proposalId));
  expect(orphans, 'wizards outlived their proposals').toEqual([]);
}

/** For the end of a history, once both phones have synced over a good connection. */
export async function checkOutcome(world) {
  const { account, phones } = world;
  const onServer = {
    provider: await account.get('/provider'),
    services: (await account.get('/services')).items,
    proposals: (await account.get('/proposals')).items,
    dashboard: await account.get('/dashboard'),
  };
  checkServer(world, onServer);
  await checkNothingLost(world, onServer);
  for (const phone of phones) {
    world.turnTo(phone);
    // A refused change that an edit could mend is still shown, so the phone differs until it is discarded.
    for (const entry of await phone.entries())
      await phone.write((transaction) => discardRefused(transaction, entry));
    await checkAgreement(phone, onServer);
  }
  const [first, second] = await Promise.all(phones.map(async (phone) => byId(await phone.rows('summaries'))));
  expect(first, "the two phones' summaries").toEqual(second);
}
