import { formatMoney, formatShare, joinParts } from '@sales-proposal/core';
import { sumBy } from 'es-toolkit';
import { t } from 'i18next';
import { Card, Hairline } from '@/components/ui/Card';
import { LedgerLine } from '@/components/ui/LedgerLine';
import { Section } from '@/components/ui/Section';
import { NO_VALUE } from '@/components/ui/Text';
import type { Losses, Wins } from '@/lib/database/outcomes';
import { ShareBar } from './ShareBar';

const signed = (text: string, value: number) => (value < 0 ? `−${text.replace('-', '')}` : text);

function formatMove(move: number | null) {
  if (move === null) return NO_VALUE;
  const percent = Number((move * 100).toFixed(1));
  return signed(`${percent > 0 ? '+' : ''}${percent}%`, percent);
}

export function LossesCard({ losses }: { losses: Losses }) {
  const whole = sumBy(losses, ({ count }) => count);
  return (
    <Section title={t('insights.lost')}>
      <Card>
        {losses.map(({ reason, count }) => (
          <ShareBar key={reason} label={t(`loss.${reason}`)} count={count} whole={whole} status="expired" />
        ))}
      </Card>
    </Section>
  );
}

/** One currency's signed deals: how far their prices moved, and their margin where costs are known. */
export function WinsCard({ wins: { currency, count, rose, fell, margin, ...sums } }: { wins: Wins }) {
  const money = (amount: string) => signed(formatMoney(amount, currency), Number(amount));
  const moves = Object.entries({ fell, held: count - rose - fell, rose }) as [
    'fell' | 'held' | 'rose',
    number,
  ][];
  return (
    <Section title={`${t('insights.won')} · ${currency}`}>
      <Card>
        <LedgerLine label={t('insights.firstOffered')} value={money(sums.first)} />
        <LedgerLine label={t('insights.asSigned')} value={money(sums.signed)} />
        <LedgerLine
          strong
          label={t('insights.move')}
          detail={joinParts(moves.map(([way, deals]) => deals > 0 && t(`insights.${way}`, { count: deals })))}
          value={formatMove(sums.move)}
        />
        {margin && (
          <>
            <Hairline />
            <LedgerLine label={t('insights.cost')} value={money(margin.cost)} />
            <LedgerLine label={t('insights.profit')} value={money(margin.profit)} />
            <LedgerLine
              strong
              label={t('insights.margin')}
              detail={joinParts([
                t('insights.costed', { costed: margin.costed, count }),
                margin.partlyCosted > 0 && t('insights.partlyCosted'),
              ])}
              value={margin.share === null ? NO_VALUE : signed(formatShare(margin.share), margin.share)}
            />
          </>
        )}
      </Card>
    </Section>
  );
}
