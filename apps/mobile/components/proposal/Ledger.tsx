import { formatMoney, ledgerRows, type LineContent, lineTotal } from '@sales-proposal/core';
import { Card, Hairline } from '@/components/ui/Card';
import { LedgerLine } from '@/components/ui/LedgerLine';
import type { Tone } from '@/constants/theme';
import { currentLocale } from '@/lib/i18n';

type PricedLine = Pick<LineContent, 'id' | 'nameSnapshot' | 'unitLabel' | 'unitPrice' | 'quantity'>;

export function PricedLines({
  lines,
  currency,
  tone,
}: {
  lines: PricedLine[];
  currency: string;
  tone?: Tone;
}) {
  return lines.map((line) => (
    <LedgerLine
      key={line.id}
      tone={tone}
      label={line.nameSnapshot}
      detail={`${line.quantity} × ${formatMoney(line.unitPrice, currency)} ${line.unitLabel ?? ''}`.trim()}
      value={formatMoney(lineTotal(line, currency), currency)}
    />
  ));
}

/** The chosen lines, and the figures that they add up to. */
export function Ledger({
  lines,
  figures,
}: {
  lines: PricedLine[];
  figures: Parameters<typeof ledgerRows>[0];
}) {
  return (
    <Card>
      <PricedLines lines={lines} currency={figures.currency} />
      {lines.length > 0 && <Hairline />}
      {ledgerRows(figures, currentLocale()).map(({ kind, label, value }) => (
        <LedgerLine
          key={kind}
          label={label}
          value={value}
          strong={kind === 'total'}
          tone={kind === 'total' ? 'text' : 'secondary'}
        />
      ))}
    </Card>
  );
}
