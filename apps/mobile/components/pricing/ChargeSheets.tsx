import { LIMITS, snapshotSchema } from '@sales-proposal/core';
import { t } from 'i18next';
import { TAX_PRESETS } from '@/components/ui/PercentChoice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useWizard, useWizardState } from '@/stores/wizard';
import { RateChoice, readBy, showText, TypedField } from './typed-inputs';

const SERVICE_PRESETS = ['10', '15'];

export function ServiceChargeSheet() {
  const { serviceRate, serviceLabel, locale } = useWizardState(({ offer }) => offer);
  return (
    <>
      <RateChoice
        label={t('pricing.service')}
        presets={SERVICE_PRESETS}
        path="serviceRate"
        value={serviceRate}
        set={(rate) => ({ type: 'setPricing', pricing: { serviceRate: rate } })}
      />
      <TypedField
        label={t('pricing.shownAs')}
        placeholder={t('pricing.serviceName', { lng: locale })}
        hint={t('pricing.serviceHint')}
        limit={LIMITS.chargeLabel}
        typed={{
          path: 'serviceLabel',
          value: serviceLabel,
          show: showText,
          read: readBy(snapshotSchema.shape.serviceLabel),
          set: (label) => ({ type: 'setPricing', pricing: { serviceLabel: label } }),
        }}
      />
    </>
  );
}

export function TaxSheet() {
  const { dispatch } = useWizard();
  const { taxRate, taxLabel, pricesIncludeTax } = useWizardState(({ offer }) => offer);
  return (
    <>
      <RateChoice
        label={taxLabel}
        presets={TAX_PRESETS}
        path="taxRate"
        value={taxRate}
        set={(rate) => ({ type: 'setPricing', pricing: { taxRate: rate } })}
      />
      <SwitchRow
        label={t('pricing.taxIncluded')}
        hint={t(pricesIncludeTax ? 'pricing.taxIncludedHint' : 'pricing.taxAddedHint')}
        value={pricesIncludeTax}
        onChange={(included) => dispatch({ type: 'setPricing', pricing: { pricesIncludeTax: included } })}
      />
      <TypedField
        label={t('brand.taxLabel')}
        limit={LIMITS.taxLabel}
        autoCapitalize="characters"
        typed={{
          path: 'taxLabel',
          value: taxLabel,
          show: showText,
          read: readBy(snapshotSchema.shape.taxLabel),
          set: (label) => ({ type: 'setPricing', pricing: { taxLabel: label } }),
        }}
      />
    </>
  );
}
