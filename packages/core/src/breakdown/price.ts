import Big from 'big.js';
import { LIMITS } from '../limits';
import { timesQuantity, sumAmounts } from '../money/amount';
import type { PublicLine, PublicOffer } from '../offer/offer';
import { choiceOn, initialSelection, type Selection } from '../selection/selection';
import type { Breakdown, PricedLine, Totals } from './schema';
import { totalsFrom } from './totals';

export const chosenLines = <L extends PublicLine>(lines: readonly PricedLine<L>[]) =>
  lines.filter(({ selected }) => selected);

export const subtotalOf = (lines: readonly PricedLine[], currency: string) =>
  sumAmounts(
    chosenLines(lines).map(({ amount }) => amount),
    currency,
  );

/** The one place where figures are worked out, for the app, the page and the server. */
export function price<L extends PublicLine>(
  offer: Omit<PublicOffer, 'lines'> & { lines: L[] },
  selection: Selection,
): Breakdown<L> {
  const { currency } = offer;
  const linesAt = (chosen: Selection) =>
    offer.lines.map((line) => {
      const { selected, quantity } = choiceOn(chosen, line);
      return { line, selected, quantity, amount: timesQuantity(line.unitPrice, quantity, currency) };
    });
  const lines = linesAt(selection);
  const subtotal = subtotalOf(lines, currency);
  const offered = offer.discountAmount ? subtotalOf(linesAt(initialSelection(offer)), currency) : subtotal;
  return { lines, ...totalsFrom(subtotal, offered, offer) };
}

export const exceedsTotalLimit = ({ subtotal, net, total }: Totals) =>
  [subtotal, net, total].some((figure) => new Big(figure).gt(LIMITS.total));
