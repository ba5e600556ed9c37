import { formatMoney } from '@sales-proposal/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { forwardArrow, PillButton } from '@/components/ui/PillButton';
import { Text } from '@/components/ui/Text';
import { useStack } from '@/hooks/use-stack';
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
  const { t } = useTranslation();
  const navigation = useStack();
  const { goTo, finish } = useWizard();
  const isSent = useWizardState((state) => state.isSent);

  async function finishAndShow() {
    const id = await finish();
    if (id) navigation.popTo('Detail', { id });
  }

  const trailing = from === 'client' || from === 'project' ? forwardArrow : <RunningTotal />;
  if (from === 'review')
    return (
      <PillButton
        label={t(isSent ? 'wizard.update' : 'wizard.finish')}
        trailing={trailing}
        onPress={finishAndShow}
      />
    );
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
