import type { Locale } from '../locale';
import { isZero, type Rate } from '../money/amount';
import { formatMoney, formatRate } from '../money/format';
import type { Pricing, Totals } from '../money/totals';

const WORDS = {
  'en-US': { discount: 'Discount', deposit: 'Deposit', included: 'included' },
  'es-MX': { discount: 'Descuento', deposit: 'Anticipo', included: 'incluido' },
};

interface LedgerRow {
  kind: keyof Totals;
  label: string;
  /** Ready to show. Empty on the row that only says that tax is included. */
  value: string;
}

/** The rows under the lines, the same on the page and in the app. */
export function ledgerRows(
  figures: Totals & Pricing & { taxLabel: string; taxIncluded: boolean },
  locale: Locale,
): LedgerRow[] {
  const words = WORDS[locale];
  const row = (kind: keyof Totals, label: string): LedgerRow => ({
    kind,
    label,
    value: `${kind === 'discount' ? '−' : ''}${formatMoney(figures[kind], figures.currency)}`,
  });
  const rated = (kind: keyof Totals, label: string, rate: Rate | null) =>
    rate && !isZero(rate) ? [row(kind, `${label} ${formatRate(rate)}`)] : [];
  const included: LedgerRow[] =
    figures.taxIncluded && isZero(figures.taxRate)
      ? [{ kind: 'tax', label: `${figures.taxLabel} ${words.included}`, value: '' }]
      : [];

  return [
    row('subtotal', 'Subtotal'),
    ...rated('discount', words.discount, figures.discountRate),
    ...rated('tax', figures.taxLabel, figures.taxRate),
    ...included,
    row('total', 'Total'),
    ...rated('deposit', words.deposit, figures.depositRate),
  ];
}
