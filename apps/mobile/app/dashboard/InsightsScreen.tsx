import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { PeriodChip } from '@/components/dashboard/PeriodChip';
import { LossesCard, WinsCard } from '@/components/insights/DealOutcomes';
import { MonthlyCard } from '@/components/insights/MonthlyCard';
import { ShareBar } from '@/components/insights/ShareBar';
import { Card, CardSlice } from '@/components/ui/Card';
import { TopBar } from '@/components/ui/Headers';
import { Notice } from '@/components/ui/Notice';
import { Pending } from '@/components/ui/Pending';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { GUTTER } from '@/constants/theme';
import { useInsights, useServiceOutcomes } from '@/hooks/dashboard';
import type { ServiceOutcomes } from '@/lib/database/figures';
import { useProvider } from '@/stores/account';
import { usePeriod } from '@/stores/dashboard';

const STAGES = ['sent', 'viewed', 'authorised'] as const;
const OUTCOMES = ['offered', 'reviewed', 'added', 'dropped', 'signed'] as const;
/** With fewer proposals sent, a percentage says more about chance than about the business. */
const ENOUGH_SENT = 5;

function ServiceOutcomesRow({ outcomes }: { outcomes: ServiceOutcomes }) {
  return (
    <Column gap={4} role="group" aria-label={outcomes.name} style={styles.service}>
      <Text variant="strong">{outcomes.name}</Text>
      <Row wrap spread>
        {OUTCOMES.map((outcome) => (
          <Column key={outcome} accessible>
            <Text variant="figure" tone={outcome === 'signed' ? 'authorised' : 'text'}>
              {outcomes[outcome]}
            </Text>
            <Text variant="small" style={styles.outcome}>
              {t(`insights.${outcome}`)}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

export function InsightsScreen() {
  const { currency } = useProvider();
  const period = usePeriod((state) => state.period);
  const query = useInsights(period);
  const servicesQuery = useServiceOutcomes(period);
  const { funnel, months, losses = [], wins = [] } = query.data ?? {};
  const services = servicesQuery.data ?? [];

  const header = (
    <Column gap={18} style={styles.header}>
      <Row>
        <PeriodChip />
      </Row>
      {!funnel && <Pending query={query} heights={[170, 220]} />}
      {funnel && funnel.sent < ENOUGH_SENT && (
        <Notice icon="info" message={t('insights.tooLittle', { count: funnel.sent, enough: ENOUGH_SENT })} />
      )}
      {funnel && funnel.sent > 0 && (
        <Section title={t('insights.funnel')}>
          <Card>
            {STAGES.map((stage) => (
              <ShareBar
                key={stage}
                label={t(`insights.${stage}`)}
                count={funnel[stage]}
                whole={funnel.sent}
                status={stage}
              />
            ))}
          </Card>
        </Section>
      )}
      {months && (
        <Section title={`${t('insights.byMonth')} · ${currency}`}>
          <MonthlyCard months={months} currency={currency} />
        </Section>
      )}
      {wins.map((each) => (
        <WinsCard key={each.currency} wins={each} />
      ))}
      {losses.length > 0 && <LossesCard losses={losses} />}
      {funnel && !servicesQuery.data && <Pending query={servicesQuery} heights={[170]} />}
      {services.length > 0 && <Section title={t('insights.byService')} />}
    </Column>
  );

  return (
    <Screen>
      <TopBar title={t('insights.title')} />
      <ScreenList
        data={services}
        keyExtractor={({ service }) => service}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === services.length - 1}>
            <ServiceOutcomesRow outcomes={item} />
          </CardSlice>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 8 },
  service: { paddingHorizontal: GUTTER, paddingVertical: 12 },
  outcome: { fontSize: 11 },
});
