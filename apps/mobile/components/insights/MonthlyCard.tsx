import { formatDate, formatMoney, isZero } from '@sales-proposal/core';
import { t } from 'i18next';
import { Card, Hairline } from '@/components/ui/Card';
import { LedgerLine } from '@/components/ui/LedgerLine';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { MonthTotal } from '@/lib/database/figures';
import { currentLocale } from '@/lib/i18n';
import { MonthBars } from './MonthBars';

export function MonthlyCard({ months, currency }: { months: MonthTotal[]; currency: string }) {
  const earning = months.filter(({ total }) => !isZero(total)).reverse();
  if (earning.length === 0)
    return (
      <Card>
        <Text tone="secondary">{t('insights.noMonths')}</Text>
      </Card>
    );

  return (
    <Card>
      <Column gap={6}>
        <MonthBars months={months} currency={currency} height={110} />
        <Row gap={0} aria-hidden>
          {months.map(({ firstDay }) => (
            <Text key={firstDay} grow centred variant="label">
              {formatDate(firstDay, currentLocale(), 'month')[0]}
            </Text>
          ))}
        </Row>
      </Column>
      <Hairline />
      {earning.map(({ firstDay, total }) => (
        <LedgerLine
          key={firstDay}
          label={formatDate(firstDay, currentLocale(), 'monthAndYear')}
          value={formatMoney(total, currency)}
        />
      ))}
    </Card>
  );
}
