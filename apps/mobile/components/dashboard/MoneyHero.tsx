import { formatMoney, formatShare, isZero, sumAmounts } from '@sales-proposal/core';
import { t } from 'i18next';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { MonthBars } from '@/components/insights/MonthBars';
import { BigAmount } from '@/components/ui/BigAmount';
import { Hairline, HeroCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { LONG_FIGURE, NO_VALUE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH } from '@/constants/theme';
import type { Figures } from '@/hooks/dashboard';
import { useStack } from '@/hooks/use-stack';
import { formatDuration } from '@/lib/relative-time';

const BARS_WIDTH = 76;

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <Column gap={2} style={styles.figure}>
      <Text variant="label">{label}</Text>
      <Text variant="figure">{value}</Text>
    </Column>
  );
}

export const MoneyHero = memo(function MoneyHero({ figures }: { figures: Figures }) {
  const navigation = useStack();
  const [spelledOut, setSpelledOut] = useState(false);
  const { currency, statuses, acceptanceRate, sentCount, signedCount, medianMsToSign, months } = figures;
  const hasBars =
    formatMoney(statuses.authorised.total, currency).length < LONG_FIGURE &&
    months.some(({ total }) => !isZero(total));
  const rate = acceptanceRate === null ? NO_VALUE : formatShare(acceptanceRate);

  return (
    <HeroCard>
      <Touchable haptic="select" onPress={() => navigation.navigate('Insights')}>
        <Row gap={2}>
          <Text grow variant="label">{`${t('dashboard.authorised')} · ${currency}`}</Text>
          <Text variant="label">{t('insights.title')}</Text>
          <Icon name="chevron-right" size={14} tone="secondary" />
        </Row>
        <Row spread gap={0}>
          <BigAmount
            amount={statuses.authorised.total}
            currency={currency}
            beside={hasBars ? BARS_WIDTH : 0}
          />
          {hasBars && (
            <Column aria-hidden>
              <MonthBars months={months} currency={currency} height={42} style={styles.bars} />
            </Column>
          )}
        </Row>
      </Touchable>
      <Hairline />
      <Row spread wrap gap={12} style={styles.strip}>
        <Touchable haptic="select" onPress={() => setSpelledOut(!spelledOut)}>
          <Figure
            label={t('dashboard.acceptance')}
            value={spelledOut ? t('dashboard.ofSent', { signed: signedCount, count: sentCount }) : rate}
          />
        </Touchable>
        <Figure
          label={t('dashboard.open')}
          value={formatMoney(sumAmounts([statuses.sent.total, statuses.viewed.total], currency), currency)}
        />
        <Figure
          label={t('dashboard.toSign')}
          value={medianMsToSign === null ? NO_VALUE : formatDuration(medianMsToSign)}
        />
      </Row>
    </HeroCard>
  );
});

const styles = StyleSheet.create({
  bars: { width: BARS_WIDTH },
  strip: { rowGap: 8 },
  figure: { minHeight: TOUCH, maxWidth: '100%' },
});
