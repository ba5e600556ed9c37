import { formatMoney } from '@sales-proposal/core';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { publish } from '@/components/proposal/deal-actions';
import { forwardArrow, PillButton } from '@/components/ui/PillButton';
import { Text } from '@/components/ui/Text';
import { useDeal } from '@/hooks/deal';
import { useStack } from '@/hooks/use-stack';
import { nextVersionNumber } from '@/lib/proposals/deal';
import { type StepName, STEPS } from '@/lib/proposals/wizard-steps';
import { useWizard, useWizardState } from '@/stores/wizard';

function RunningTotal() {
  const total = useWizardState(({ breakdown, offer }) => formatMoney(breakdown.total, offer.currency));
  return (
    <Text
      variant="figure"
      tone="onAction"
      aria-live="polite"
      accessibilityLiveRegion="polite"
      maxFontSizeMultiplier={1}
      style={styles.total}
    >
      {total}
    </Text>
  );
}

export function NextButton({ from }: { from: StepName }) {
  const navigation = useStack();
  const { goTo, finish } = useWizard();
  const isSent = useWizardState((state) => state.isSent);
  const replaces = useWizardState(({ offer }) => offer.replaces);
  const deal = useDeal(replaces ?? '');
  const revises = !isSent && replaces !== null;
  const label =
    revises && deal
      ? t('deal.publish', { version: nextVersionNumber(deal) })
      : t(isSent ? 'wizard.update' : 'wizard.finish');

  async function finishAndShow() {
    const id = await finish();
    if (!id) return;
    navigation.popTo('Detail', { id });
    if (revises) await publish(id, navigation);
  }

  const trailing = from === 'client' || from === 'project' ? forwardArrow : <RunningTotal />;
  if (from === 'review') return <PillButton label={label} trailing={trailing} onPress={finishAndShow} />;
  return (
    <PillButton
      label={t(`wizard.${from}Next`)}
      trailing={trailing}
      onPress={() => goTo(STEPS.indexOf(from) + 1)}
    />
  );
}

const styles = StyleSheet.create({
  total: {
    flexShrink: 0,
    borderRadius: 10,
    paddingHorizontal: 10,
    paddingVertical: 2,
    overflow: 'hidden',
    backgroundColor: '#80808040',
  },
});
