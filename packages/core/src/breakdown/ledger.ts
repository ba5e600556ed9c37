import { inLanguage, type Locale, type Pair } from '../locale';
import { type Amount, isZero, type Rate } from '../money/amount';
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
} satisfies Record<string, Pair>;

export interface LedgerRow {
  kind: 'subtotal' | 'discount' | 'service' | 'tax' | 'withheld' | 'total' | 'deposit';
  label: string;
  /** Ready to show. Empty on the row that only says that tax is included. */
  value: string;
}

/** The rows under the lines, the same on the page and in the app. */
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

  return [
    row('subtotal', say('subtotal')),
    ...rated('discount', say('discount'), offer.discountRate),
    ...(isZero(offer.discountAmount) ? [] : [row('discount', say('discount'))]),
    ...rated('service', offer.serviceLabel ?? say('service'), offer.serviceRate),
    ...(offer.pricesIncludeTax
      ? [{ ...tax, label: `${tax.label} ${say('included')}` }]
      : tax.value
        ? [tax]
        : []),
    ...offer.withholdings.map(({ label, rate }, index) =>
      row('withheld', `${isolate(label)} ${formatRate(rate)}`, totals.withheldEach[index]),
    ),
    row('total', say('total')),
    ...rated('deposit', say('deposit'), offer.depositRate),
  ];
}
