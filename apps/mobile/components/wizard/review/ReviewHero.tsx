import { formatMoney } from '@sales-proposal/core';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { describeMargin } from '@/components/pricing/describe-margin';
import { BigAmount } from '@/components/ui/BigAmount';
import { HeroCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useWizardState } from '@/stores/wizard';

const MARGIN_WIDTH = 110;
/** A longer total takes the card's whole width, and the margin drops below it. */
const SHARES_ROW_UP_TO = 13;

export function ReviewHero() {
  const offer = useWizardState((state) => state.offer);
  const breakdown = useWizardState((state) => state.breakdown);
  const margin = describeMargin(offer, breakdown);
  const sharesRow = margin && formatMoney(breakdown.total, offer.currency).length <= SHARES_ROW_UP_TO;
  return (
    <HeroCard>
      <Row wrap spread style={styles.figures}>
        <Column>
          <Text variant="label">{`${t('proposal.total')} · ${offer.currency}`}</Text>
          <BigAmount
            amount={breakdown.total}
            currency={offer.currency}
            beside={sharesRow ? MARGIN_WIDTH : 0}
          />
        </Column>
        {margin && (
          <Column style={styles.margin}>
            <Text variant="label">{t('pricing.private')}</Text>
            <Column style={styles.share}>
              <Text variant="figure" tone={margin.tone}>
                {margin.headline}
              </Text>
            </Column>
          </Column>
        )}
      </Row>
      {margin && <Text variant="small">{margin.detail}</Text>}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'stretch', rowGap: 8 },
  margin: { alignItems: 'flex-end', marginLeft: 'auto' },
  share: { flexGrow: 1, justifyContent: 'center' },
});
