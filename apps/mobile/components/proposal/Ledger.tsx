import {
  type Breakdown,
  chosenLines,
  formatMoney,
  formatUnitPrice,
  ledgerRows,
  type PricedLine,
  type PublicOffer,
} from '@sales-proposal/core';
import { Card, Hairline } from '@/components/ui/Card';
import { LedgerLine } from '@/components/ui/LedgerLine';
import type { Tone } from '@/constants/theme';
import { currentLocale } from '@/lib/i18n';

export function PricedLines({
  lines,
  currency,
  tone,
}: {
  lines: PricedLine[];
  currency: string;
  tone?: Tone;
}) {
  return lines.map(({ line, quantity, amount }) => (
    <LedgerLine
      key={line.id}
      tone={tone}
      label={line.nameSnapshot}
      detail={`${quantity} × ${formatUnitPrice(line.unitPrice, line.unitLabel, currency)}`}
      value={formatMoney(amount, currency)}
    />
  ));
}

/** The chosen lines, and the figures that they add up to. */
export function Ledger({ offer, breakdown }: { offer: PublicOffer; breakdown: Breakdown }) {
  const lines = chosenLines(breakdown.lines);
  return (
    <Card>
      <PricedLines lines={lines} currency={offer.currency} />
      {lines.length > 0 && <Hairline />}
      {ledgerRows(offer, breakdown, currentLocale()).map(({ kind, label, value }) => (
        <LedgerLine
          key={kind + label}
          label={label}
          value={value}
          strong={kind === 'total'}
          tone={kind === 'total' ? 'text' : 'secondary'}
        />
      ))}
    </Card>
  );
}
