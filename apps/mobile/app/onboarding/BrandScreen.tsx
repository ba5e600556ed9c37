import { LIMITS, type Provider } from '@sales-proposal/core';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { BrandPreview } from '@/components/brand/BrandPreview';
import { ColorFields } from '@/components/brand/ColorFields';
import { LogoCard } from '@/components/brand/LogoCard';
import { MoneyFields } from '@/components/brand/MoneyFields';
import { OptionalFields } from '@/components/brand/OptionalFields';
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
import { signOut } from '@/stores/session';

/** In a shorter window a pinned preview would leave the keyboard no room for the fields. */
const PINS_PREVIEW_FROM = 780;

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
  const { t } = useTranslation();
  const isFirstRun = unfinished !== undefined;
  const form = useForm({
    resolver: brandResolver,
    defaultValues: { ...brandFormValues(before), ...unfinished?.typed },
  });
  const logoId = useWatch({ control: form.control, name: 'logoId' });
  const logo = useImage(logoId, 'large') ?? null;
  const leave = useLeaveGuard(!isFirstRun && form.formState.isDirty);
  const pinsPreview = useWindowDimensions().height >= PINS_PREVIEW_FROM;

  useEffect(() => {
    if (!isFirstRun) return;
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => void attempt(() => keepUnfinishedBrand(values)),
    });
  }, [form, isFirstRun]);

  const save = form.handleSubmit(async (brand) => {
    await saveBrand(changedFields(before, brand), before);
    toast(t('brand.saved'));
    if (!isFirstRun) leave();
  });

  const preview = (
    <Section title={t('brand.preview')}>
      <BrandPreview form={form} logo={logo} />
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
      {pinsPreview && <ScreenHead>{preview}</ScreenHead>}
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
        <MoneyFields form={form} />
        <OptionalFields form={form} startOpen={!isFirstRun} />
        {isFirstRun && <ListRow tone="secondary" title={t('settings.signOut')} onPress={signOut} />}
      </ScreenScroll>
    </Screen>
  );
}
