import { isOpen, isSuperseded, periodSpan, toFlat } from '@sales-proposal/core';
import { expect } from 'vitest';
import { readTally } from '@/lib/database/figures';
import { listProposals } from '@/lib/database/proposal-list';
import { findProposals } from '@/lib/proposals/moves';
import { discardRefused } from '@/lib/sync/refused';
import { gistOf, marksOf, valuesOf } from './model';

const byId = (records, view = (record) => record) =>
  Object.fromEntries(records.map((record) => [record.id, view(record)]));
const asListed = ({ title, total, status, sentAt }) => ({ title, total, status, sentAt });
const asSummary = ({ title, total, sentAt, expiresAt }) => ({ title, total, sentAt, expiresAt });

/** Gives a check for after each step: whatever the connection or the server does, a phone never goes back on what it has shown. */
export function watchPhone({ model }, phone) {
  const [seen, gone, signed] = [new Set(), new Set(), new Map()];
  return async () => {
    const proposals = await phone.proposals();
    const shown = byId([...proposals, ...(await phone.services())]);
    // After a restore, work that the deletion had not seen may turn up on the other phone.
    if (model.timesGoneBack === 0)
      for (const id of gone) expect(shown[id], 'a deleted record came back').toBeUndefined();
    for (const id of Object.keys(shown)) seen.add(id);
    for (const id of model.deleted) if (seen.has(id) && !shown[id]) gone.add(id);

    for (const { id, authorisation, sentAt, cancelledAt, publicToken } of proposals) {
      if (authorisation && !signed.has(id)) signed.set(id, authorisation.fingerprint);
      if (authorisation) model.shown.agreements.add(authorisation.fingerprint);
      if (sentAt) model.shown.links.set(id, new Set(model.shown.links.get(id)).add(publicToken));
      if (sentAt && cancelledAt) model.shown.cancellations.add(id);
    }
    for (const [id, fingerprint] of signed)
      if (!model.signedTwice.has(id))
        expect(shown[id], 'a signed proposal changed').toMatchObject(model.signed.get(fingerprint));

    expect(byId(await phone.rows('summaries'), asSummary), 'summaries').toEqual(byId(proposals, asSummary));
  };
}

function checkServer({ model }, { services, proposals }) {
  const held = byId([...services, ...proposals]);
  for (const fingerprint of [...model.shown.agreements, ...model.onServer.agreements]) {
    const signed = proposals.filter(({ authorisation }) => authorisation?.fingerprint === fingerprint);
    expect(signed[0], 'an agreement was lost or changed').toMatchObject(model.signed.get(fingerprint));
  }
  for (const [id, tokens] of model.shown.links)
    expect(tokens, 'a link was lost').toContain(held[id]?.sentAt && held[id].publicToken);
  for (const id of model.shown.cancellations)
    expect(held[id].cancelledAt ?? held[id].authorisedAt, 'a cancelled link is open').not.toBeNull();

  const openDeals = proposals.flatMap(({ id, deal, status }) => (isOpen(status) ? (deal?.id ?? id) : []));
  // A server that has forgotten one amendment may accept another.
  if (model.timesGoneBack === 0)
    expect(openDeals, 'a deal has two open versions').toEqual([...new Set(openDeals)]);
  for (const { replaces } of proposals.filter(({ sentAt, replaces }) => sentAt && replaces))
    expect(isOpen(held[replaces].status), 'a replaced price can be signed').toBe(false);

  const hasUnseenWork = (id, gist) =>
    model.timesGoneBack > 0 && (gistOf(held[id]) !== gist || model.twinWrites.has(held[id].lineage?.edit));
  const undeleted = [...model.askedToDelete].filter(
    ([id, gist]) => held[id] && !held[id].sentAt && !model.spared.has(id) && !hasUnseenWork(id, gist),
  );
  expect(undeleted, 'a deletion was lost').toEqual([]);
}

async function checkNothingLost({ model, phones }, { provider, services, proposals }) {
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

  const values = new Set([provider, ...services, ...kept].flatMap(valuesOf));
  expect(
    [...model.owedValues].filter((value) => !values.has(value)),
    'fields were lost',
  ).toEqual([]);
}

async function checkAgreement(phone, { provider, services, proposals, dashboard }) {
  expect(await phone.provider(), 'the brand').toEqual(provider);
  expect(byId(await phone.services()), 'the catalogue').toEqual(byId(services));
  const ids = (await phone.proposals()).map(({ id }) => id);
  expect(byId(await findProposals(phone, ids), toFlat), 'the proposals').toEqual(byId(proposals));

  const now = phone.now();
  const span = periodSpan('all', now, provider.timeZone);
  const listed = await phone.read((sql) => listProposals(sql, { span, status: null, search: '' }, now, -1));
  expect(byId(listed, asListed), 'the list').toEqual(
    byId(
      proposals.filter((each) => !isSuperseded(each)),
      asListed,
    ),
  );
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
