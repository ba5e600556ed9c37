// Random business histories, as plain facts, and the way to make them happen on a server.
import { line } from '@sales-proposal/server/testing';
import * as fc from 'fast-check';

export const DAY_MS = 86_400_000;
const HOUR_MS = 3_600_000;

/** Hours ahead of UTC at the new year. Madrid and Auckland change their clocks before the histories end. */
const ZONES = { 'America/Mexico_City': -6, 'Europe/Madrid': 1, 'Asia/Kolkata': 5.5, 'Pacific/Auckland': 13 };
const FORMATS = Object.fromEntries(
  Object.keys(ZONES).map((timeZone) => [timeZone, new Intl.DateTimeFormat('sv', { timeZone })]),
);
export const dayIn = (timeZone, time) => FORMATS[timeZone].format(time);

const zone = fc.constantFrom(...Object.keys(ZONES));
const currency = fc.constantFrom('MXN', 'MXN', 'USD', 'JPY');
const often = (arbitrary, freq) => fc.option(arbitrary, { freq, nil: undefined });

/** Whole days and a hair, so that many moments fall on either side of a midnight or a deadline. */
const wait = fc
  .tuple(fc.constantFrom(0, 0, 1, 2, 3), fc.constantFrom(0, 0, 1, HOUR_MS, 7 * HOUR_MS))
  .map(([days, rest]) => days * DAY_MS + rest);

const nearMonthEnd = (timeZone, month) =>
  fc
    .tuple(
      fc.constantFrom(month, month, month, month - 1, month - 2),
      fc.constantFrom(0, 0, 1, HOUR_MS, 3 * DAY_MS),
    )
    .map(([index, before]) => Date.UTC(2027, index) - ZONES[timeZone] * HOUR_MS - before);

const aLine = fc.record({
  name: fc.constantFrom('Menu', 'Bar', 'Flowers', 'Band'),
  price: fc.integer({ min: 0, max: 99_999_999 }),
  quantity: fc.integer({ min: 1, max: 200 }),
  preselected: fc.boolean(),
  reviewed: fc.boolean(),
  toggled: fc.boolean(),
});

const aProposal = (timeZone, month) =>
  fc
    .record({
      createdAt: nearMonthEnd(timeZone, month),
      timeZone: fc.oneof(fc.constant(timeZone), zone),
      currency,
      validDays: fc.constantFrom(0, 2, 5, 15, 90),
      lines: fc.uniqueArray(aLine, { minLength: 1, maxLength: 3, selector: ({ name }) => name }),
      waits: fc.record({ share: often(wait, 6), open: often(wait, 3), end: often(wait, 2) }),
      ending: fc.constantFrom('sign', 'sign', 'cancel'),
    })
    .map(({ waits, ending, validDays, ...proposal }) => {
      let at = proposal.createdAt;
      const moves = Object.entries({ create: 0, share: waits.share, open: waits.open, [ending]: waits.end })
        .filter(([, after]) => after !== undefined)
        .map(([move, after]) => ({ move, at: (at += after) }));
      return {
        ...proposal,
        moves,
        validUntil: dayIn(proposal.timeZone, proposal.createdAt + validDays * DAY_MS),
      };
    });

/** Each proposal has the moves that someone tries on it. The phone last syncs at `syncedAt`. */
export const aBusiness = fc.tuple(zone, fc.integer({ min: 0, max: 4 })).chain(([timeZone, month]) =>
  fc.record({
    brand: fc.record({ currency, timeZone: fc.constant(timeZone) }),
    proposals: fc
      .array(aProposal(timeZone, month), { maxLength: 12, size: 'max' })
      .map((proposals) => proposals.map((proposal, index) => ({ ...proposal, title: `Event ${index}` }))),
    syncedAt: wait.map((after) => Date.UTC(2027, month) - ZONES[timeZone] * HOUR_MS + after),
    offlineFor: fc.array(fc.oneof(wait, fc.constantFrom(DAY_MS - 1, 13 * DAY_MS, 31 * DAY_MS)), {
      minLength: 2,
      maxLength: 3,
    }),
  }),
);

/** `price` counts the currency's smallest unit. */
export const asAmount = (units, code) =>
  code === 'JPY' ? String(units) : String(units).padStart(3, '0').replace(/\d\d$/, '.$&');

const eventsOf = (lines, { lines: made }) => [
  { type: 'opened' },
  ...lines.flatMap(({ reviewed, toggled, preselected }, index) => [
    ...(reviewed ? [{ type: 'line_viewed', lineId: made[index].id }] : []),
    ...(toggled ? [{ type: 'selection_changed', lineId: made[index].id, selected: !preselected }] : []),
  ]),
];

/** Tries each move at its time. The server may refuse it: a draft cannot be signed, nor an expired one shared. */
export async function playBusiness(server, account, { proposals, syncedAt }, afterMove) {
  const made = new Map();
  const tries = {
    async create(plan) {
      const { title, currency, timeZone, validUntil } = plan;
      const lines = plan.lines.map(({ name, price, quantity, preselected }) =>
        line(name, asAmount(price, currency), { quantity, preselected }),
      );
      made.set(plan, await account.draft({ title, currency, timeZone, validUntil, lines }));
    },
    share: (_, { id }) => account.send('POST', `/proposals/${id}/share`),
    cancel: (_, { id }) => account.send('POST', `/proposals/${id}/cancel`),
    open: (plan, proposal) => server.visit(proposal).report(eventsOf(plan.lines, proposal)),
    sign: async (_, proposal) => server.visit(await account.reload(proposal)).sign(),
  };
  const moves = proposals
    .flatMap((plan) => plan.moves.map((move) => ({ ...move, plan })))
    .filter(({ at }) => at <= syncedAt)
    .sort((a, b) => a.at - b.at);
  for (const [index, { at, move, plan }] of moves.entries()) {
    server.setTime(at);
    await tries[move](plan, made.get(plan));
    await afterMove(index);
  }
}
