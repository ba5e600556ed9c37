// The dashboard worked out the plain way from a history's facts, with none of the product's code.
import { asAmount, DAY_MS, dayIn, validFrom } from './business';

const STATUSES = ['draft', 'sent', 'viewed', 'authorised', 'expired', 'cancelled'];
const TAX_PERCENT = 16n;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0n);
const hasLapsed = ({ timeZone, validUntil }, time) => dayIn(timeZone, time) > validUntil;

const subtotalOf = (lines, price = 'price') =>
  sum(lines.filter((line) => line.selected).map((line) => BigInt(line[price] * line.quantity)));

function unitsOf(lines) {
  const subtotal = subtotalOf(lines);
  return subtotal + (subtotal * TAX_PERCENT + 50n) / 100n;
}

/** What the client has done with a line, in this version or an earlier one. */
const activityOn = ({ reviewed, selected, preselected, earlier }) => ({
  reviewed: reviewed || earlier?.reviewed,
  added: (selected && !preselected) || earlier?.added,
  dropped: (!selected && preselected) || earlier?.dropped,
});

/** A new version starts from the client's choices, and with none of their visits or replies. */
const nextVersion = (version, at, change) => ({
  validUntil: validFrom(version, at),
  sharedAt: at,
  visit: {},
  lines: change(
    version.lines.map((line) => ({
      ...line,
      preselected: line.selected,
      reviewed: false,
      earlier: activityOn(line),
    })),
  ),
});

/** Plays a plan up to the last sync. `did` holds the deal's milestones, and `visit` what its current version met. */
function dealOf(plan, syncedAt) {
  const lines = plan.lines.map((line) => ({ ...line, reviewed: false, selected: line.preselected }));
  const deal = { ...plan, lines, firstUnits: unitsOf(lines), did: {}, visit: {} };
  const { did, newPrice: price } = deal;
  for (const { move, at } of plan.moves.filter((each) => each.at <= syncedAt)) {
    const isLate = hasLapsed(deal, at);
    if (move === 'create' || move === 'cancel') did[move] = at;
    if (move === 'share' && !isLate) deal.sharedAt = did.share = at;
    if (!did.share) continue;

    if ((move === 'open' || move === 'reopen') && isLate) deal.visit.isLate = true;
    if ((move === 'open' || move === 'reopen') && !isLate) deal.visit.at = did.open = at;
    if (move === 'open' && !isLate)
      deal.lines = plan.lines.map((line) => ({ ...line, selected: line.preselected !== line.toggled }));
    if (move === 'reply' && isLate === (plan.replyKind === 'renew')) deal.visit.reply = plan.replyKind;
    if (move === 'revise') {
      Object.assign(
        deal,
        nextVersion(deal, at, ([first, ...rest]) => [{ ...first, price }, ...rest]),
      );
      did.revise = at;
    }
    // Nobody can sign for nothing.
    if (move === 'sign' && !isLate && deal.lines.some((line) => line.selected)) did.sign = at;
    if (move === 'amend' && did.sign) {
      const extra = { name: 'Extra', price, quantity: 1, preselected: true, selected: true };
      deal.amendment = nextVersion(deal, at, (signed) => [...signed, extra]);
    }
    if (move === 'signAgain' && deal.amendment && !hasLapsed({ ...deal, ...deal.amendment }, at)) {
      Object.assign(deal, deal.amendment, { amendment: undefined });
      did.signAgain = at;
    }
  }
  return deal;
}

function outcomeOf(version, now, signedUnits = 0n) {
  const { did, visit, lines } = version;
  const reached = {
    authorised: did.sign,
    cancelled: did.cancel,
    expired: hasLapsed(version, now),
    viewed: visit.at,
    sent: did.share,
    draft: true,
  };
  const listedUnits = unitsOf(lines);
  const status = Object.keys(reached).find((each) => reached[each]);
  return { ...version, listedUnits, units: listedUnits - signedUnits, status };
}

/** What the list shows of a plan at `now`: the deal's current version, and an amendment that is not signed yet. */
export function outcomesOf(plan, syncedAt, now) {
  const { amendment, ...deal } = dealOf(plan, syncedAt);
  if (!deal.did.create) return [];
  const current = outcomeOf(deal, now);
  if (!amendment) return [current];
  const unsigned = { ...deal, ...amendment, did: { share: amendment.sharedAt }, isAddition: true };
  return [current, outcomeOf(unsigned, now, current.units)];
}

/** Months since year zero. */
function monthIn(timeZone, time) {
  const [year, month] = dayIn(timeZone, time).split('-').map(Number);
  return year * 12 + month - 1;
}

export const inPeriod = (
  outcomes,
  period,
  { timeZone },
  now,
  dateOf = (did) => did.sign ?? did.share ?? did.create,
) =>
  outcomes.filter(({ did }) => {
    const [month, current] = [monthIn(timeZone, dateOf(did)), monthIn(timeZone, now)];
    const thisYear = Math.floor(month / 12) === Math.floor(current / 12);
    return { all: true, thisMonth: month === current, lastMonth: month === current - 1, thisYear }[period];
  });

export const sentInPeriod = (outcomes, ...period) =>
  inPeriod(
    outcomes.filter(({ did, isAddition }) => did.share && !isAddition),
    ...period,
    (did) => did.share,
  );

const moneyOf = (outcomes, currency) =>
  asAmount(
    sum(outcomes.filter((outcome) => outcome.currency === currency).map(({ units }) => units)),
    currency,
  );

const cardsOf = (outcomes, currency) =>
  Object.fromEntries(
    STATUSES.map((status) => {
      const own = outcomes.filter((outcome) => outcome.status === status);
      return [status, { count: own.length, total: moneyOf(own, currency) }];
    }),
  );

export const funnelOf = (outcomes) => ({
  sent: outcomes.filter(({ did }) => did.share).length,
  viewed: outcomes.filter(({ did }) => did.open || did.sign).length,
  authorised: outcomes.filter(({ did }) => did.sign).length,
});

export function dashboardOf(outcomes, sentOutcomes, { currency }) {
  const { sent, authorised } = funnelOf(sentOutcomes);
  const others = new Set(outcomes.map((outcome) => outcome.currency).filter((other) => other !== currency));
  return {
    currency,
    statuses: cardsOf(outcomes, currency),
    otherCurrencies: [...others].sort().map((other) => ({
      currency: other,
      statuses: cardsOf(
        outcomes.filter((outcome) => outcome.currency === other),
        other,
      ),
    })),
    sentCount: sent,
    signedCount: authorised,
    acceptanceRate: sent ? authorised / sent : null,
  };
}

export function medianMsToSignOf(outcomes) {
  const times = outcomes
    .filter(({ did }) => did.sign)
    .map(({ did }) => did.sign - did.share)
    .sort((a, b) => a - b);
  const middle = (times.length - 1) / 2;
  return times.length > 0 ? (times[Math.floor(middle)] + times[Math.ceil(middle)]) / 2 : null;
}

export const monthsOf = (outcomes, count, { timeZone, currency }, now) =>
  Array.from({ length: count }, (_, index) => {
    const month = monthIn(timeZone, now) - count + 1 + index;
    const signed = outcomes.filter(({ did }) => did.sign && monthIn(timeZone, did.sign) === month);
    const firstDay = new Date(Date.UTC(Math.floor(month / 12), month % 12)).toISOString().slice(0, 10);
    return { firstDay, total: moneyOf(signed, currency) };
  });

export function servicesOf(outcomes) {
  const offered = outcomes
    .filter(({ did }) => did.share)
    .flatMap(({ lines, did }) => lines.map((line) => ({ ...line, did })));
  const rows = [...new Set(offered.map(({ name }) => name))].sort().map((name) => {
    const count = (matches) => offered.filter((line) => line.name === name && matches(line)).length;
    return {
      name,
      offered: count(() => true),
      reviewed: count((line) => activityOn(line).reviewed),
      added: count((line) => activityOn(line).added),
      dropped: count((line) => activityOn(line).dropped),
      signed: count((line) => line.selected && line.did.sign),
    };
  });
  return rows.sort((a, b) => b.offered - a.offered);
}

export function needOf(outcome, now) {
  const { status, visit, sharedAt } = outcome;
  if (!sharedAt || status === 'authorised' || status === 'cancelled') return null;
  if (visit.reply) return 'reply';
  if (status === 'expired') return visit.isLate ? 'returned' : null;
  if (hasLapsed(outcome, now + 3 * DAY_MS)) return 'expiring';
  if (status === 'viewed') return now - visit.at >= 2 * DAY_MS ? 'unsigned' : null;
  return now - sharedAt >= 3 * DAY_MS ? 'unopened' : null;
}

export function lossesOf(sent) {
  const counts = {};
  for (const { status, lostReason, visit } of sent) {
    if (status !== 'cancelled' && status !== 'expired') continue;
    const stated = (status === 'cancelled' && lostReason) || (visit.reply === 'decline' && 'price');
    const reason = stated || (status === 'cancelled' ? 'unstated' : 'expired');
    counts[reason] = (counts[reason] ?? 0) + 1;
  }
  return counts;
}

export function winsOf(outcomes, brand) {
  const signed = outcomes.filter(({ did }) => did.sign);
  const currencies = [...new Set([brand.currency, ...signed.map(({ currency }) => currency).sort()])];
  return currencies.flatMap((currency) => {
    const own = signed.filter((outcome) => outcome.currency === currency);
    const costed = own.flatMap(({ lines }) =>
      lines.filter((line) => line.selected && line.cost !== undefined),
    );
    const profit = subtotalOf(costed) - subtotalOf(costed, 'cost');
    const wins = {
      currency,
      count: own.length,
      rose: own.filter(({ units, firstUnits }) => units > firstUnits).length,
      fell: own.filter(({ units, firstUnits }) => units < firstUnits).length,
      first: asAmount(sum(own.map(({ firstUnits }) => firstUnits)), currency),
      signed: moneyOf(own, currency),
      margin: costed[0]
        ? { profit: profit < 0 ? `-${asAmount(-profit, currency)}` : asAmount(profit, currency) }
        : null,
    };
    return own.length > 0 ? wins : [];
  });
}

export function agendaOf(outcomes, { timeZone }, now) {
  const booked = outcomes.filter(
    ({ eventDate, status, isAddition }) =>
      eventDate >= dayIn(timeZone, now) && ['sent', 'viewed', 'authorised'].includes(status) && !isAddition,
  );
  return booked.map((deal) => {
    const others = booked.filter((other) => other !== deal && other.eventDate === deal.eventDate);
    const othersSigned = others.filter(({ did }) => did.sign).length;
    return [
      deal.title,
      deal.eventDate,
      deal.did.sign ? 'signed' : 'open',
      othersSigned,
      others.length - othersSigned,
    ];
  });
}

export const clientsOf = (outcomes) =>
  [...new Set(outcomes.map(({ clientName }) => clientName))].sort().map((name) => {
    const own = outcomes.filter(({ clientName, isAddition }) => clientName === name && !isAddition);
    const won = own.filter(({ did }) => did.sign);
    const currencies = [...new Set(won.map(({ currency }) => currency))].sort();
    const totals = currencies.map((currency) => ({ currency, total: moneyOf(won, currency) }));
    return { name, deals: own.length, won: won.length, totals };
  });
