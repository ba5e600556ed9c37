import { PERIODS, periodSpan, STATUSES } from '@sales-proposal/core';
import { SEEDED } from '@sales-proposal/core/testing';
import { assert, asyncProperty } from 'fast-check';
import { expect, test } from 'vitest';
import { aBusiness, asAmount, DAY_MS, playBusiness } from '@/testing/dashboard/business';
import * as count from '@/testing/dashboard/count';
import { startPhone } from '@/testing/sync/phone';
import { serverWithPhones } from '@/testing/sync/setup';
import {
  readFunnel,
  readMedianMsToSign,
  readMonthlyAuthorised,
  readServiceOutcomes,
  readTally,
} from './figures';
import { readNeeds } from './needs-you';
import { listProposals } from './proposal-list';

const server = await serverWithPhones();

async function checkPeriod(sql, period, outcomes, sent, brand, now) {
  const span = periodSpan(period, now, brand.timeZone);
  const tally = await readTally(sql, span, now, brand.currency);
  expect(tally).toEqual(count.dashboardOf(outcomes, sent, brand));
  expect(await readMedianMsToSign(sql, span, tally.statuses.authorised.count)).toBe(
    count.medianMsToSignOf(outcomes),
  );
  expect(await readFunnel(sql, span)).toEqual(count.funnelOf(sent));
  expect(await readServiceOutcomes(sql, span)).toMatchObject(count.servicesOf(sent));

  for (const { currency, statuses } of [{ statuses: tally.statuses }, ...tally.otherCurrencies]) {
    for (const status of STATUSES) {
      const rows = await listProposals(sql, { span, status, currency, search: '' }, now, -1);
      const expected = outcomes.filter(
        (each) => each.status === status && (!currency || each.currency === currency),
      );
      expect(rows).toHaveLength(statuses[status].count);
      expect(new Map(rows.map(({ title, total }) => [title, total]))).toEqual(
        new Map(expected.map((each) => [each.title, asAmount(each.units, each.currency)])),
      );
    }
  }
}

async function checkFollowUps(sql, outcomes, now) {
  const due = outcomes
    .map((outcome) => ({ title: outcome.title, reason: count.followUpReasonOf(outcome, Date.parse(now)) }))
    .filter(({ reason }) => reason);
  const shown = (await readNeeds(sql, now, -1)).rows.map(({ title, reason }) => ({ title, reason }));
  expect(shown).toHaveLength(due.length);
  expect(due).toEqual(expect.arrayContaining(shown));
}

async function checkAt(time, { brand, proposals, syncedAt }, account, phones) {
  const outcomes = proposals
    .map((plan) => count.outcomeOf(plan, syncedAt, time))
    .filter(({ did }) => did.create);
  for (const period of PERIODS) {
    const within = count.inPeriod(outcomes, period, brand, time);
    const sent = count.sentInPeriod(outcomes, period, brand, time);
    expect(await account.get(`/dashboard?period=${period}`)).toEqual(count.dashboardOf(within, sent, brand));
    for (const { read, now } of phones)
      await read((sql) => checkPeriod(sql, period, within, sent, brand, now()));
  }
  for (const { read, now } of phones) {
    expect(await read((sql) => readMonthlyAuthorised(sql, 6, now(), brand))).toEqual(
      count.monthsOf(outcomes, 6, brand, time),
    );
    await read((sql) => checkFollowUps(sql, outcomes, now()));
  }
  return outcomes.flatMap((outcome) => [
    `${outcome.status}${outcome.did.share ? '' : ' unshared'}`,
    count.followUpReasonOf(outcome, time),
  ]);
}

test('the app offline, the app online and GET /dashboard agree with a plain count', async () => {
  const met = new Set();
  const property = asyncProperty(aBusiness, async (business) => {
    let time = business.syncedAt;
    server.setTime(time - 70 * DAY_MS);
    const account = await server.signUp(business.brand);
    const [online, offline] = [await startPhone(server.url, account), await startPhone(server.url, account)];
    try {
      await playBusiness(server, account, business, (moves) => moves % 4 === 0 && online.sync());
      server.setTime(time);
      await offline.sync();
      for (const wait of [0, ...business.offlineFor]) {
        server.setTime((time += wait));
        await online.sync();
        for (const kind of await checkAt(time, business, account, [online, offline])) met.add(kind);
      }
    } finally {
      await Promise.all([online.stop(), offline.stop()]);
    }
  });
  // Shrinking would replay hundreds of histories on the server.
  await assert(property, { ...SEEDED, numRuns: 60, endOnFailure: true });

  expect([...met]).toEqual(expect.arrayContaining(['sent', 'viewed', 'authorised', 'expired', 'cancelled']));
  expect([...met]).toEqual(
    expect.arrayContaining(['draft unshared', 'expired unshared', 'cancelled unshared']),
  );
  expect([...met]).toEqual(expect.arrayContaining(['expiring', 'unsigned', 'unopened']));
});
