import { DEFAULT_BRAND, LIMITS, TIME_ZONES } from '@sales-proposal/core';
import { t } from 'i18next';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { pickFromList } from '@/components/sheets/SearchList';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { EMAIL_INPUT } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { FormSwitch } from '@/components/ui/FormSwitch';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { PickerField } from '@/components/ui/PickerField';
import { LANGUAGES } from '@/constants/languages';
import type { BrandForm } from '@/lib/brand/brand-form';

const TYPED = ['contactPhone', 'contactEmail', 'defaultTerms', 'defaultValidityDays'] as const;

export function OptionalFields({
  form: { control, setValue },
  startOpen,
}: {
  form: BrandForm;
  startOpen: boolean;
}) {
  const [open, setOpen] = useState(startOpen);
  const { errors } = useFormState({ control });
  const [phone, locale, timeZone] = useWatch({ control, name: ['contactPhone', 'locale', 'timeZone'] });
  if (!open && TYPED.some((name) => errors[name])) setOpen(true);

  const zoneName = (zone: string) =>
    zone === DEFAULT_BRAND.timeZone ? t('brand.mexicoCity') : zone.replace(/_/g, ' ');

  async function chooseZone() {
    const picked = await pickFromList(
      t('brand.timeZone'),
      TIME_ZONES.map((value) => ({ value, label: zoneName(value) })),
      timeZone,
    );
    if (picked) setValue('timeZone', picked, { shouldDirty: true });
  }

  return (
    <>
      <ListRow
        aria-expanded={open}
        title={t('brand.more')}
        detail={t('brand.moreHint')}
        trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <>
          <FormField
            control={control}
            name="contactPhone"
            label={t('brand.contactPhone')}
            hint={t('brand.shownOnPage')}
            inputMode="tel"
            autoComplete="tel"
          />
          {phone !== '' && (
            <FormSwitch
              control={control}
              name="contactWhatsApp"
              label={t('brand.whatsApp')}
              hint={t('brand.whatsAppHint')}
            />
          )}
          <FormField
            control={control}
            name="contactEmail"
            label={t('brand.contactEmail')}
            hint={t('brand.shownOnPage')}
            {...EMAIL_INPUT}
          />
          <FormField
            control={control}
            name="defaultTerms"
            label={t('brand.defaultTerms')}
            hint={t('brand.defaultTermsHint')}
            limit={LIMITS.terms}
            multiline
          />
          <FormField
            control={control}
            name="defaultValidityDays"
            label={t('brand.defaultValidity')}
            inputMode="numeric"
          />
          <ChoiceChips
            label={t('common.pageLanguage')}
            options={LANGUAGES}
            value={locale}
            onChange={(value) => setValue('locale', value, { shouldDirty: true })}
          />
          <PickerField label={t('brand.timeZone')} value={zoneName(timeZone)} onPress={chooseZone} />
        </>
      )}
    </>
  );
}
