import { LIMITS } from '@sales-proposal/core';
import { t } from 'i18next';
import { useController, useWatch } from 'react-hook-form';
import { describeCurrency, pickCurrency } from '@/components/pricing/CurrencySheet';
import { confirm } from '@/components/sheets/confirm';
import { FormField } from '@/components/ui/FormField';
import { FormSwitch } from '@/components/ui/FormSwitch';
import { PercentChoice, TAX_PRESETS } from '@/components/ui/PercentChoice';
import { PickerField } from '@/components/ui/PickerField';
import type { BrandForm } from '@/lib/brand/brand-form';
import { useProvider } from '@/stores/account';
import { PricingDefaults } from './PricingDefaults';

export function MoneyFields({ form }: { form: BrandForm }) {
  const { control, setValue } = form;
  const saved = useProvider();
  const [currency, taxLabel, pricesIncludeTax] = useWatch({
    control,
    name: ['currency', 'taxLabel', 'pricesIncludeTax'],
  });
  const {
    field: { ref, value: taxRate, onChange },
    fieldState,
  } = useController({ control, name: 'taxRate' });

  async function chooseCurrency() {
    const picked = await pickCurrency(currency);
    if (!picked || picked === currency) return;
    const question = {
      title: t('brand.currencyTitle', { currency: picked }),
      text: t('brand.currencyText'),
      yes: t('brand.currencyYes'),
    };
    // Before the brand is first saved there are no prices to warn about.
    if (!saved.businessName || picked === saved.currency || (await confirm(question)))
      setValue('currency', picked, { shouldDirty: true });
  }

  return (
    <>
      <PickerField label={t('brand.currency')} value={describeCurrency(currency)} onPress={chooseCurrency} />
      <PercentChoice
        ref={ref}
        label={t('brand.tax')}
        presets={TAX_PRESETS}
        value={taxRate}
        onChange={onChange}
        error={fieldState.error?.message}
      />
      <FormSwitch
        control={control}
        name="pricesIncludeTax"
        label={t('brand.pricesIncludeTax')}
        hint={t('brand.pricesIncludeTaxHint', { label: taxLabel })}
      />
      {(taxRate !== '' || pricesIncludeTax || taxLabel !== saved.taxLabel) && (
        <FormField
          control={control}
          name="taxLabel"
          label={t('brand.taxLabel')}
          hint={t('brand.taxLabelHint')}
          limit={LIMITS.taxLabel}
          autoCapitalize="characters"
        />
      )}
      {saved.businessName !== '' && <PricingDefaults form={form} />}
    </>
  );
}
