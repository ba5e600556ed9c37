import { formatDate, joinParts } from '@sales-proposal/core';
import { t } from 'i18next';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { FadingIn } from '@/components/ui/motion';
import { Notice } from '@/components/ui/Notice';
import { FillingLine } from '@/components/ui/ProgressBar';
import { ScreenHead } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, TOUCH } from '@/constants/theme';
import { useKeepLabel } from '@/hooks/deal';
import { useEditObstacle } from '@/hooks/queries';
import { usePalette } from '@/hooks/use-palette';
import { currentLocale, problemText } from '@/lib/i18n';
import { STEPS } from '@/lib/proposals/wizard-steps';
import { useWizard, useWizardState } from '@/stores/wizard';

const ICONS = { client: 'user', project: 'calendar', services: 'layers', review: 'eye' } as const;
const PAUSE_MS = 400;

function Dots() {
  const palette = usePalette();
  const { goTo } = useWizard();
  const step = useWizardState((state) => state.step);
  return (
    <Row gap={0}>
      {STEPS.map((name, index) => (
        <Fragment key={name}>
          {index > 0 && <FillingLine fraction={index <= step ? 1 : 0} style={styles.line} />}
          <Touchable
            aria-label={t('wizard.step', { number: index + 1, name: t(`wizard.${name}`) })}
            aria-current={index === step && 'step'}
            accessibilityState={{ selected: index === step }}
            haptic="select"
            onPress={() => goTo(index)}
            style={styles.target}
          >
            <View style={[styles.dot, { backgroundColor: index <= step ? palette.action : palette.control }]}>
              <Icon
                name={index < step ? 'check' : ICONS[name]}
                size={15}
                tone={index <= step ? 'onAction' : 'text'}
              />
            </View>
          </Touchable>
        </Fragment>
      ))}
    </Row>
  );
}

function Recap() {
  const client = useWizardState(({ step, offer }) => step > 0 && offer.clientName);
  const title = useWizardState(({ step, offer }) => step > 1 && offer.title);
  const date = useWizardState(({ step, offer }) => step > 1 && offer.eventDate);
  const recap = joinParts([client, title, date && formatDate(date, currentLocale(), 'short')]);
  return (
    <Row grow gap={6}>
      {recap !== '' && <Icon name="check-circle" size={12} tone="secondary" />}
      <Text variant="small" numberOfLines={1}>
        {recap}
      </Text>
    </Row>
  );
}

/** Fades in once typing pauses, so that it does not blink at every key. */
function SavingMark({ isObstructed }: { isObstructed: boolean }) {
  const saving = useWizardState(({ saving, typing }) =>
    saving !== 'saving' && (isObstructed || Object.keys(typing.mistyped).length > 0) ? 'failed' : saving,
  );
  if (saving !== 'saved' && saving !== 'failed') return null;
  return (
    <FadingIn delay={PAUSE_MS}>
      <Text variant="label" tone={saving === 'saved' ? 'authorised' : 'error'}>
        {t(`wizard.${saving}`)}
      </Text>
    </FadingIn>
  );
}

export function WizardProgress() {
  const wizard = useWizard();
  const keepLabel = useKeepLabel(wizard.id);
  const obstacle = useEditObstacle(wizard).data;
  return (
    <ScreenHead>
      <Dots />
      <Row style={styles.recap}>
        <Recap />
        <SavingMark isObstructed={Boolean(obstacle)} />
      </Row>
      {obstacle && (
        <Notice kind="error" message={problemText(obstacle)}>
          <Chip label={keepLabel} onPress={wizard.keepAsNewDraft} />
        </Notice>
      )}
    </ScreenHead>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, height: 2 },
  target: { width: TOUCH, height: TOUCH, padding: 6 },
  dot: { flex: 1, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  recap: { minHeight: 18, marginTop: -4, paddingLeft: 6 },
});
