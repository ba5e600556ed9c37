import { PERIODS, periodSpan, STATUSES } from '@sales-proposal/core';
import { SEEDED } from '@sales-proposal/core/testing';
import { assert, asyncProperty } from 'fast-check';
import { expect, test } from 'vitest';
import { aBusiness, asAmount, DAY_MS, dayIn, playBusiness } from '@/testing/dashboard/business';
import * as count from '@/testing/dashboard/count';
import { startPhone } from '@/testing/sync/phone';
import { serverWithPhones } from '@/testing/sync/setup';
import { readAgenda } from './agenda';
import { findClients } from './clients';
import {
  readFunnel,
  readMedianMsToSign,
  readMonthlyAuthorised,
  readServiceOutcomes,
  readTally,
} from './figures';
import { readNeeds } from './needs-you';
import { readLosses, readWins } from './outcomes';
import { listProposals } from './proposal-list';

const server = await serverWithPhones();
const URGENCY = ['reply', 'returned', 'expiring', 'unsigned', 'unopened'];

async function checkPeriod(sql, period, outcomes, sent, brand, now) {
  const span = periodSpan(period, now, brand.timeZone);
  const tally = await readTally(sql, span, now, brand.currency);
  expect(tally).toEqual(count.dashboardOf(outcomes, sent, brand));
  expect(await readMedianMsToSign(sql, span, tally.statuses.authorised.count)).toBe(
    count.medianMsToSignOf(outcomes),
  );
  expect(await readFunnel(sql, span)).toEqual(count.funnelOf(sent));
  expect(await readServiceOutcomes(sql, span)).toMatchObject(count.servicesOf(sent));
  expect(await readWins(sql, span, brand.currency)).toMatchObject(count.winsOf(outcomes, brand));
  const losses = (await readLosses(sql, span, now)).map((loss) => [loss.reason, loss.count]);
  expect(Object.fromEntries(losses)).toEqual(count.lossesOf(sent));

  for (const { currency, statuses } of [{ statuses: tally.statuses }, ...tally.otherCurrencies]) {
    for (const status of STATUSES) {
      const rows = await listProposals(sql, { span, status, currency, search: '' }, now, -1);
      const expected = outcomes.filter(
        (each) => each.status === status && (!currency || each.currency === currency),
      );
      expect(rows).toHaveLength(statuses[status].count);
      expect(new Map(rows.map(({ title, total }) => [title, total]))).toEqual(
        new Map(expected.map((each) => [each.title, asAmount(each.listedUnits, each.currency)])),
      );
    }
  }
}

async function checkSections(sql, outcomes, brand, now) {
  const time = Date.parse(now);
  const due = URGENCY.flatMap((reason) =>
    outcomes
      .filter((outcome) => count.needOf(outcome, time) === reason)
      .map(({ title }) => ({ title, reason })),
  );
  const { rows } = await readNeeds(sql, now, -1);
  expect(rows.map(({ reason }) => reason)).toEqual(due.map(({ reason }) => reason));
  expect(rows).toEqual(expect.arrayContaining(due.map((need) => expect.objectContaining(need))));

  const agenda = await readAgenda(sql, { from: dayIn(brand.timeZone, time) }, now, -1);
  expect(
    agenda.map((row) => [row.title, row.eventDate, row.booking, row.othersSigned, row.othersOpen]).sort(),
  ).toEqual(count.agendaOf(outcomes, brand, time).sort());
  expect(await findClients(sql, '', -1)).toMatchObject(count.clientsOf(outcomes));
}

async function checkAt(time, { brand, proposals, syncedAt }, account, phones) {
  const outcomes = proposals.flatMap((plan) => count.outcomesOf(plan, syncedAt, time));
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
    await read((sql) => checkSections(sql, outcomes, brand, now()));
  }
  return outcomes.flatMap((outcome) => [
    `${outcome.status}${outcome.did.share ? '' : ' unshared'}`,
    count.needOf(outcome, time),
    outcome.isAddition && 'open amendment',
    outcome.did.signAgain && 'signed amendment',
    outcome.did.revise && `revised, ${outcome.status}`,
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
  expect([...met]).toEqual(expect.arrayContaining(URGENCY));
  expect([...met]).toEqual(
    expect.arrayContaining(['open amendment', 'signed amendment', 'revised, authorised', 'revised, expired']),
  );
});
