import { LIMITS, type Provider } from '@sales-proposal/core';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { BrandPreview } from '@/components/brand/BrandPreview';
import { ColorFields } from '@/components/brand/ColorFields';
import { LivePage } from '@/components/brand/LivePage';
import { LogoCard } from '@/components/brand/LogoCard';
import { MoneyFields } from '@/components/brand/MoneyFields';
import { OptionalFields } from '@/components/brand/OptionalFields';
import { PageCards } from '@/components/brand/PageCards';
import { AfterFirstFrame } from '@/components/ui/AfterFirstFrame';
import { FormField } from '@/components/ui/FormField';
import { TopBar } from '@/components/ui/Headers';
import { ListRow } from '@/components/ui/ListRow';
import { forwardArrow, PillButton } from '@/components/ui/PillButton';
import { Screen, ScreenHead, ScreenScroll } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { useImage } from '@/hooks/images';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { brandFormValues, brandResolver } from '@/lib/brand/brand-form';
import { changedFields } from '@/lib/changed-fields';
import { attempt, toast } from '@/lib/feedback/toasts';
import { currentProvider } from '@/stores/account';
import { keepUnfinishedBrand, readUnfinishedBrand, saveBrand, type UnfinishedBrand } from '@/stores/brand';
import { whenImagesAreReady } from '@/stores/images';
import { signOut } from '@/stores/session';

/** In a shorter window a pinned preview would leave the keyboard no room for the fields. */
const PINS_PREVIEW_FROM = 780;

function useKeyboardIsUp() {
  const [isUp, setIsUp] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setIsUp(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsUp(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return isUp;
}

export function BrandScreen() {
  const [before] = useState(currentProvider);
  return before.businessName === '' ? <FirstSetup before={before} /> : <BrandEditor before={before} />;
}

/** The first setup has no saved brand to fall back on, so it is kept as it is typed, and resumed after a restart. */
function FirstSetup({ before }: { before: Provider }) {
  const [unfinished, setUnfinished] = useState<UnfinishedBrand>();
  useEffect(() => void attempt(() => readUnfinishedBrand().then(setUnfinished)), []);
  return unfinished ? <BrandEditor before={before} unfinished={unfinished} /> : <Screen />;
}

function BrandEditor({ before, unfinished }: { before: Provider; unfinished?: UnfinishedBrand }) {
  const isFirstRun = unfinished !== undefined;
  const [defaultValues] = useState(() => ({ ...brandFormValues(before), ...unfinished?.typed }));
  const form = useForm({ resolver: brandResolver, defaultValues });
  const logoId = useWatch({ control: form.control, name: 'logoId' });
  const logo = useImage(logoId, 'large') ?? null;
  const leave = useLeaveGuard(!isFirstRun && form.formState.isDirty);
  const pinsPreview = useWindowDimensions().height >= PINS_PREVIEW_FROM;
  // The real page is taller than the first setup's sketch, so it gives way to the keyboard.
  const hidesPreview = useKeyboardIsUp() && !isFirstRun;

  useEffect(() => {
    if (!isFirstRun) return;
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => void attempt(() => keepUnfinishedBrand(values)),
    });
  }, [form, isFirstRun]);

  const submit = form.handleSubmit(async (brand) => {
    await saveBrand(changedFields(before, brand), before);
    toast(t('brand.saved'));
    if (!isFirstRun) leave();
  });

  const save = () => whenImagesAreReady().then(() => submit());

  const preview = (
    <Section title={t('brand.preview')}>
      {isFirstRun ? <BrandPreview form={form} logo={logo} /> : <LivePage form={form} />}
    </Section>
  );

  return (
    <Screen
      footer={
        <PillButton
          label={t(isFirstRun ? 'brand.saveFirst' : 'common.save')}
          trailing={isFirstRun && forwardArrow}
          onPress={save}
        />
      }
    >
      <TopBar title={t('brand.title')} onBack={isFirstRun ? null : undefined}>
        {isFirstRun && <Segments label={t('dashboard.setup')} filled={1} count={3} />}
      </TopBar>
      {pinsPreview && (
        <View style={hidesPreview && { display: 'none' }}>
          <ScreenHead>{preview}</ScreenHead>
        </View>
      )}
      <ScreenScroll>
        {!pinsPreview && preview}
        <FormField
          control={form.control}
          name="businessName"
          label={t('brand.name')}
          limit={LIMITS.name}
          autoCapitalize="words"
          autoComplete="organization"
        />
        <LogoCard id={logoId} onChange={(id) => form.setValue('logoId', id, { shouldDirty: true })} />
        <ColorFields form={form} logo={logo} />
        <AfterFirstFrame>
          {!isFirstRun && <PageCards form={form} />}
          <MoneyFields form={form} />
          <OptionalFields form={form} startOpen={!isFirstRun} />
          {isFirstRun && <ListRow tone="secondary" title={t('settings.signOut')} onPress={signOut} />}
        </AfterFirstFrame>
      </ScreenScroll>
    </Screen>
  );
}
