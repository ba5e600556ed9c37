import {
  blankOffer,
  formatDate,
  formatRate,
  initialSelection,
  paymentRows,
  price,
  snapshotSchema,
  storedForm,
} from '@sales-proposal/core';
import { isEqual, pick } from 'es-toolkit';
import { t } from 'i18next';
import { useWatch } from 'react-hook-form';
import { openSetting } from '@/components/pricing/open-setting';
import { SettingRow } from '@/components/pricing/SettingRow';
import { RowsCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import type { BrandForm } from '@/lib/brand/brand-form';
import { currentLocale } from '@/lib/i18n';
import { DEFAULTED } from '@/lib/proposals/pricing-actions';
import { typedPercent } from '@/lib/typed-fields';
import { useProvider, workspace } from '@/stores/account';
import { scratchWizard } from '@/stores/wizard';

/** The options that new proposals start with. They are set on an empty offer, in the sheets of the Review step. */
export function PricingDefaults({ form: { control, setValue } }: { form: BrandForm }) {
  const saved = useProvider();
  const typed = useWatch({ control, compute: (values) => pick(values, [...DEFAULTED, 'locale']) });
  const taxRate = typedPercent.safeParse(useWatch({ control, name: 'taxRate' })).data ?? null;
  const defaults = storedForm(snapshotSchema).parse({ ...saved, ...typed, taxRate });
  const offer = blankOffer({ ...saved, ...defaults }, workspace().now());

  async function open(setting: keyof typeof summaries) {
    const wizard = scratchWizard(offer);
    await openSetting(wizard, setting);
    const edited = wizard.store.getState().offer;
    for (const name of DEFAULTED)
      if (!isEqual(edited[name], offer[name])) setValue(name, edited[name], { shouldDirty: true });
  }

  const payments = paymentRows(offer, price(offer, initialSelection(offer)), currentLocale(), formatDate);
  const summaries = {
    service: offer.serviceRate ? [formatRate(offer.serviceRate)] : [],
    withholdings: offer.withholdings.map(({ label, rate }) => `${label} ${formatRate(rate)}`),
    payments: payments.map(({ label }) => label),
  };
  return (
    <Section title={t('pricing.defaults')}>
      <RowsCard>
        {(['service', 'withholdings', 'payments'] as const).map((setting) => (
          <SettingRow
            key={setting}
            label={t(`pricing.${setting}`)}
            detail={summaries[setting].join(', ')}
            value={summaries[setting].length > 0 ? '' : undefined}
            onPress={() => open(setting)}
          />
        ))}
      </RowsCard>
    </Section>
  );
}
