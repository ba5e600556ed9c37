import { CURRENCY_CODES, currencyName, LIMITS } from '@sales-proposal/core';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/sheets/confirm';
import { pickFromList } from '@/components/sheets/SearchList';
import { FormField } from '@/components/ui/FormField';
import { FormSwitch } from '@/components/ui/FormSwitch';
import { PercentChoice, TAX_PRESETS } from '@/components/ui/PercentChoice';
import { PickerField } from '@/components/ui/PickerField';
import type { BrandForm } from '@/lib/brand/brand-form';
import { currentLocale } from '@/lib/i18n';
import { useProvider } from '@/stores/account';

const LIKELIEST_FIRST = [...new Set(['MXN', 'USD', 'EUR', ...CURRENCY_CODES])];

export function MoneyFields({ form: { control, setValue } }: { form: BrandForm }) {
  const { t } = useTranslation();
  const saved = useProvider();
  const [currency, taxLabel, pricesIncludeTax] = useWatch({
    control,
    name: ['currency', 'taxLabel', 'pricesIncludeTax'],
  });
  const {
    field: { ref, value: taxRate, onChange },
    fieldState,
  } = useController({ control, name: 'taxRate' });
  const describe = (code: string) => `${code} · ${currencyName(code, currentLocale())}`;

  async function chooseCurrency() {
    const picked = await pickFromList(
      t('brand.currency'),
      LIKELIEST_FIRST.map((value) => ({ value, label: describe(value) })),
      currency,
    );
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
      <PickerField label={t('brand.currency')} value={describe(currency)} onPress={chooseCurrency} />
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
    </>
  );
}
