// The dashboard worked out the plain way from a history's facts, with none of the product's code.
import { asAmount, DAY_MS, dayIn } from './business';

const STATUSES = ['draft', 'sent', 'viewed', 'authorised', 'expired', 'cancelled'];
const TAX_PERCENT = 16n;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0n);
const hasLapsed = ({ timeZone, validUntil }, time) => dayIn(timeZone, time) > validUntil;

/** What became of a proposal by the time of the last sync, and its status at `now`. */
export function outcomeOf(plan, syncedAt, now) {
  const did = {};
  for (const { move, at } of plan.moves) {
    const isAllowed =
      move === 'create' || move === 'cancel' || (!hasLapsed(plan, at) && (move === 'share' || did.share));
    if (at <= syncedAt && isAllowed) did[move] = at;
  }
  const lines = plan.lines.map((line) => ({
    ...line,
    reviewed: Boolean(did.open && line.reviewed),
    selected: line.preselected !== Boolean(did.open && line.toggled),
  }));
  // Nobody can sign for nothing.
  if (!lines.some((line) => line.selected)) delete did.sign;
  const subtotal = sum(
    lines.filter((line) => line.selected).map((line) => BigInt(line.price * line.quantity)),
  );
  const reached = {
    authorised: did.sign,
    cancelled: did.cancel,
    expired: hasLapsed(plan, now),
    viewed: did.open,
    sent: did.share,
    draft: true,
  };
  return {
    ...plan,
    did,
    lines,
    units: subtotal + (subtotal * TAX_PERCENT + 50n) / 100n,
    status: Object.keys(reached).find((status) => reached[status]),
  };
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
    outcomes.filter(({ did }) => did.share),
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
      reviewed: count((line) => line.reviewed),
      added: count((line) => line.selected && !line.preselected),
      dropped: count((line) => !line.selected && line.preselected),
      signed: count((line) => line.selected && line.did.sign),
    };
  });
  return rows.sort((a, b) => b.offered - a.offered);
}

export function followUpReasonOf(outcome, now) {
  const { status, did } = outcome;
  if (status !== 'sent' && status !== 'viewed') return null;
  if (hasLapsed(outcome, now + 3 * DAY_MS)) return 'expiring';
  if (status === 'viewed') return now - did.open >= 2 * DAY_MS ? 'unsigned' : null;
  return now - did.share >= 3 * DAY_MS ? 'unopened' : null;
}
