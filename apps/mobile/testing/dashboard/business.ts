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
const seldom = (arbitrary) => fc.oneof(fc.constant(undefined), fc.constant(undefined), arbitrary);

/** Whole days and a hair, so that many moments fall on either side of a midnight or a deadline. */
const wait = fc
  .tuple(fc.constantFrom(0, 0, 1, 2, 3), fc.constantFrom(0, 0, 1, HOUR_MS, 7 * HOUR_MS))
  .map(([days, rest]) => days * DAY_MS + rest);

const soon = fc.oneof(wait, fc.constantFrom(0, 1, HOUR_MS));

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
  cost: often(fc.integer({ min: 0, max: 99_999_999 }), 2),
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
      clientName: fc.constantFrom('Hacienda Norte', 'Colegio Sur'),
      eventDate: fc.constantFrom(null, '2027-02-01', '2027-09-18'),
      waits: fc.record({
        share: often(soon, 6),
        open: often(soon, 3),
        reply: seldom(soon),
        revise: seldom(soon),
        reopen: seldom(soon),
        end: often(soon, 3),
        amend: often(soon, 2),
        signAgain: often(soon, 2),
      }),
      replyKind: fc.constantFrom('question', 'change', 'decline', 'renew'),
      lostReason: fc.constantFrom(null, 'date', 'competitor'),
      /** The first line's in a revision, and the added line's in an amendment. */
      newPrice: fc.integer({ min: 1, max: 99_999_999 }),
      ending: fc.constantFrom('sign', 'sign', 'cancel'),
    })
    .map(({ waits, ending, validDays, ...proposal }) => {
      let at = proposal.createdAt;
      const { share, open, reply, revise, reopen, end, amend, signAgain } = waits;
      const moves = Object.entries({
        create: 0,
        share,
        open,
        reply,
        revise,
        reopen,
        [ending]: end,
        amend,
        signAgain,
      })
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

/** The validity of a revision or an amendment. */
export const validFrom = ({ timeZone }, at) => dayIn(timeZone, at + 5 * DAY_MS);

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
  async function publish(plan, at, relation, linesOf) {
    const followed = { [relation]: made.get(plan).id, validUntil: validFrom(plan, at) };
    const draft = await account.post('/proposals', followed);
    await account.put(`/proposals/${draft.id}`, { ...draft, lines: linesOf(draft.lines) });
    made.set(plan, await account.post(`/proposals/${draft.id}/share`));
  }
  const sign = async (_, proposal) => server.visit(await account.reload(proposal)).sign();
  const tries = {
    async create(plan) {
      const { title, clientName, eventDate, currency, timeZone, validUntil } = plan;
      const lines = plan.lines.map(({ name, price, cost, quantity, preselected }) =>
        line(name, asAmount(price, currency), {
          ...{ quantity, preselected },
          unitCost: cost === undefined ? null : asAmount(cost, currency),
        }),
      );
      made.set(
        plan,
        await account.draft({ title, clientName, eventDate, currency, timeZone, validUntil, lines }),
      );
    },
    share: (_, { id }) => account.send('POST', `/proposals/${id}/share`),
    cancel: ({ lostReason }, { id }) => account.send('POST', `/proposals/${id}/cancel`, { lostReason }),
    open: (plan, proposal) => server.visit(proposal).report(eventsOf(plan.lines, proposal)),
    reopen: (_, proposal) => server.visit(proposal).open(),
    reply: ({ replyKind }, proposal) =>
      server.visit(proposal).reply(replyKind, 'Hello', replyKind === 'decline' ? { reason: 'price' } : {}),
    async revise(plan, proposal, at) {
      const unitPrice = asAmount(plan.newPrice, plan.currency);
      if ((await account.reload(proposal)).sentAt)
        await publish(plan, at, 'replaces', ([first, ...rest]) => [{ ...first, unitPrice }, ...rest]);
    },
    async amend(plan, proposal, at) {
      const extra = line('Extra', asAmount(plan.newPrice, plan.currency), { preselected: true });
      if ((await account.reload(proposal)).authorisedAt)
        await publish(plan, at, 'amends', (lines) => [...lines, extra]);
    },
    sign,
    signAgain: (plan, proposal) => proposal.amends && sign(plan, proposal),
  };
  const moves = proposals
    .flatMap((plan) => plan.moves.map((move) => ({ ...move, plan })))
    .filter(({ at }) => at <= syncedAt)
    .sort((a, b) => a.at - b.at);
  for (const [index, { at, move, plan }] of moves.entries()) {
    server.setTime(at);
    await tries[move](plan, made.get(plan), at);
    await afterMove(index);
  }
}
