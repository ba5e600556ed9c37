import { fill, inLanguage, type Locale, type Pair } from '../locale';
import { type Amount, isZero, type Rate, sameAmount } from '../money/amount';
import { formatMoney, formatRate } from '../money/format';
import type { PublicOffer } from '../offer/offer';
import { isolate } from '../text/isolate';
import type { Totals } from './schema';

const WORDS = {
  subtotal: ['Subtotal', 'Subtotal'],
  discount: ['Discount', 'Descuento'],
  service: ['Service', 'Servicio'],
  included: ['included', 'incluido'],
  total: ['Total', 'Total'],
  deposit: ['Deposit', 'Anticipo'],
  shrunk: [
    'The full {amount} is for the proposal as offered. It goes down in step with the subtotal.',
    'Los {amount} completos son para la propuesta tal como se ofreció. Baja en proporción al subtotal.',
  ],
  withheldFrom: ['Withheld, on {amount}', 'Retención sobre {amount}'],
} satisfies Record<string, Pair>;

export interface LedgerRow {
  kind: 'subtotal' | 'discount' | 'service' | 'tax' | 'withheld' | 'total' | 'deposit';
  label: string;
  /** Ready to show. Empty on the row that only says that tax is included. */
  value: string;
  /** Explains a figure that the reader could not work out from the rows. */
  note?: string;
}

/** The rows under the lines, the same on the page and in the app. Those above the total add up to it, and those below are parts of it. */
export function ledgerRows(offer: Omit<PublicOffer, 'lines'>, totals: Totals, locale: Locale): LedgerRow[] {
  const say = (word: keyof typeof WORDS) => inLanguage(WORDS[word], locale);
  const row = (kind: LedgerRow['kind'], label: string, amount: Amount = totals[kind]): LedgerRow => ({
    kind,
    label,
    value: `${kind === 'discount' || kind === 'withheld' ? '−' : ''}${formatMoney(amount, offer.currency)}`,
  });
  const rated = (kind: LedgerRow['kind'], label: string, rate: Rate | null) =>
    rate && !isZero(rate) ? [row(kind, `${isolate(label)} ${formatRate(rate)}`)] : [];
  const [tax = { kind: 'tax' as const, label: isolate(offer.taxLabel), value: '' }] = rated(
    'tax',
    offer.taxLabel,
    offer.taxRate,
  );

  const note = (word: keyof typeof WORDS, amount: Amount) =>
    fill(say(word), { amount: formatMoney(amount, offer.currency) });
  const amountOff = offer.discountAmount ?? '0';
  const shrunk = sameAmount(amountOff, totals.discount) ? {} : { note: note('shrunk', amountOff) };

  return [
    row('subtotal', say('subtotal')),
    ...rated('discount', say('discount'), offer.discountRate),
    ...(isZero(amountOff) ? [] : [{ ...row('discount', say('discount')), ...shrunk }]),
    ...rated('service', offer.serviceLabel ?? say('service'), offer.serviceRate),
    ...(tax.value && !offer.pricesIncludeTax ? [tax] : []),
    ...offer.withholdings.map(({ label, rate, of }, index) => ({
      ...row('withheld', `${isolate(label)} ${formatRate(rate)}`, totals.withheldEach[index]),
      note: note('withheldFrom', totals[of]),
    })),
    row('total', say('total')),
    ...(offer.pricesIncludeTax ? [{ ...tax, label: `${tax.label} ${say('included')}` }] : []),
    ...rated('deposit', say('deposit'), offer.depositRate),
  ];
}
