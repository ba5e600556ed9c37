import { t } from 'i18next';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenProps } from '@/app/routes';
import { TopBar } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ClientStep } from '@/components/wizard/ClientStep';
import { NextButton } from '@/components/wizard/NextButton';
import { PagePreview } from '@/components/wizard/PagePreview';
import { ProjectStep } from '@/components/wizard/ProjectStep';
import { ReviewStep } from '@/components/wizard/ReviewStep';
import { reopenSheet } from '@/components/wizard/services/reopen-sheet';
import { ServicesStep } from '@/components/wizard/ServicesStep';
import { WizardProgress } from '@/components/wizard/WizardProgress';
import { useStack } from '@/hooks/use-stack';
import { describeError } from '@/lib/describe-error';
import { dismissToast, toast } from '@/lib/feedback/toasts';
import { STEPS } from '@/lib/proposals/wizard-steps';
import { openWizard, useWizard, useWizardState, type Wizard, WizardContext } from '@/stores/wizard';

const STEP_VIEWS = { client: ClientStep, project: ProjectStep, services: ServicesStep, review: ReviewStep };

/** A browser's keyboard shrinks the window below this, and the fields need what is left. */
const SHOWS_PROGRESS_FROM = 460;

function Steps() {
  const navigation = useStack();
  const wizard = useWizard();
  const { goTo, store } = wizard;
  useEffect(() => void reopenSheet(wizard), [wizard]);
  const step = useWizardState((state) => state.step);
  const name = STEPS[step] ?? 'client';
  const Step = STEP_VIEWS[name];

  const isPreviewing = useWizardState((state) => state.isPreviewing);
  const stepBack = useCallback(
    () => (isPreviewing ? store.setState({ isPreviewing: false }) : goTo(step - 1)),
    [goTo, store, step, isPreviewing],
  );
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        // Android's and the browser's Back go back one step. Closing and finishing pop the screen.
        if (step === 0 || event.data.action.type.startsWith('POP') || event.defaultPrevented) return;
        event.preventDefault();
        stepBack();
      }),
    [navigation, step, stepBack],
  );
  const { bottom } = useSafeAreaInsets();
  const hasRoom = useWindowDimensions().height >= SHOWS_PROGRESS_FROM;

  if (isPreviewing)
    return (
      <Screen>
        <TopBar title={t('wizard.preview')} onBack={null}>
          <IconButton icon="x" label={t('review.closePreview')} onPress={stepBack} />
        </TopBar>
        <PagePreview style={[styles.fullPage, { marginBottom: bottom }]} />
      </Screen>
    );
  return (
    <Screen footer={<NextButton from={name} />}>
      <TopBar title={t(`wizard.${name}`)} onBack={step > 0 ? stepBack : undefined}>
        {step > 0 && <IconButton icon="x" label={t('common.close')} onPress={() => navigation.pop()} />}
      </TopBar>
      {hasRoom && <WizardProgress />}
      <Step />
    </Screen>
  );
}

export function WizardScreen({
  route: {
    params: { id },
  },
  navigation,
}: ScreenProps<'Wizard'>) {
  const [wizard, setWizard] = useState<Wizard | null>(null);
  useEffect(() => {
    dismissToast();
    openWizard(id).then(setWizard, (error: unknown) => {
      toast(describeError(error), { kind: 'error' });
      navigation.goBack();
    });
  }, [id, navigation]);

  return <WizardContext value={wizard}>{wizard?.id === id ? <Steps /> : <Screen />}</WizardContext>;
}

const styles = StyleSheet.create({ fullPage: { flex: 1, borderRadius: 0, borderWidth: 0 } });
