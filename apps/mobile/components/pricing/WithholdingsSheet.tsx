import { formatRate, LIMITS, snapshotSchema, TWO_THIRDS, type Withholding } from '@sales-proposal/core';
import { isEqual } from 'es-toolkit';
import { t } from 'i18next';
import { Chip } from '@/components/ui/Chip';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Suffix } from '@/components/ui/FormField';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { percentText } from '@/lib/typed-fields';
import { useWizard, useWizardState } from '@/stores/wizard';
import { FieldPair, RowCard } from './RowCard';
import { NameField, readBy, readNeededPercent, ShareField, showText, useRowRemoval } from './typed-inputs';

/** What a Mexican company withholds from a person: on fees, under RESICO, and of the IVA. */
const PRESETS: Withholding[] = [
  { label: 'ISR', rate: '0.1', of: 'net' },
  { label: 'ISR', rate: '0.0125', of: 'net' },
  { label: 'IVA', rate: TWO_THIRDS, of: 'tax' },
];

const labelSchema = snapshotSchema.shape.withholdings.unwrap().element.shape.label;

function WithholdingRow({ withholding, index }: { withholding: Withholding; index: number }) {
  const { dispatch } = useWizard();
  const remove = useRowRemoval('withholdings');
  const lacksTax = useWizardState(({ offer }) => withholding.of === 'tax' && !offer.taxRate);
  const amount = useWizardState(({ breakdown }) => breakdown.withheldEach[index]);
  const change = (changes: Partial<Withholding>) => ({ type: 'changeWithholding', index, changes }) as const;
  const name = t('pricing.withholdingNumber', { number: index + 1 });
  return (
    <RowCard title={name} amount={amount} onRemove={() => remove(index)}>
      <FieldPair
        wide={
          <NameField
            name={name}
            typed={{
              path: `withholdings.${index}.label`,
              value: withholding.label,
              show: showText,
              read: readBy(labelSchema),
              set: (label) => change({ label }),
            }}
          />
        }
        narrow={
          <ShareField
            name={name}
            trailing={withholding.rate !== TWO_THIRDS && <Suffix text="%" />}
            typed={{
              path: `withholdings.${index}.rate`,
              value: withholding.rate,
              show: (rate) => (rate === TWO_THIRDS ? rate : percentText(rate)),
              read: (text) => (text.trim() === TWO_THIRDS ? { value: TWO_THIRDS } : readNeededPercent(text)),
              set: (rate) => change({ rate }),
            }}
          />
        }
      />
      <ChoiceChips
        label={t('pricing.withheldFrom')}
        options={(['net', 'tax'] as const).map((value) => ({ value, label: t(`pricing.${value}Base`) }))}
        value={withholding.of}
        onChange={(of) => dispatch(change({ of }))}
      >
        {lacksTax && (
          <Text variant="small" tone="expired">
            {t('pricing.noTaxToWithhold')}
          </Text>
        )}
      </ChoiceChips>
    </RowCard>
  );
}

export function WithholdingsSheet() {
  const { dispatch } = useWizard();
  const { withholdings, locale } = useWizardState(({ offer }) => offer);
  const isFull = withholdings.length >= LIMITS.withholdings;
  const add = (added: Withholding) =>
    dispatch({ type: 'setPricing', pricing: { withholdings: [...withholdings, added] } });

  // A preset stays where it is and replaces its namesake, so a double tap adds nothing else.
  function presetChip(preset: Withholding) {
    const index = withholdings.findIndex(({ label }) => label === preset.label);
    return (
      <Chip
        key={preset.rate}
        icon={isEqual(withholdings[index], preset) ? 'check' : 'plus'}
        label={`${preset.label} ${formatRate(preset.rate)}`}
        disabled={isFull && index < 0}
        onPress={() =>
          index < 0 ? add(preset) : dispatch({ type: 'changeWithholding', index, changes: preset })
        }
      />
    );
  }

  return (
    <>
      <Text tone="secondary">{t('pricing.withholdingsHint')}</Text>
      <Row wrap>
        {PRESETS.map(presetChip)}
        <Chip
          icon="plus"
          label={t('common.other')}
          disabled={isFull}
          onPress={() => add({ label: t('pricing.withholding', { lng: locale }), rate: '0.04', of: 'net' })}
        />
      </Row>
      {withholdings.map((withholding, index) => (
        <WithholdingRow key={`${index}/${withholdings.length}`} withholding={withholding} index={index} />
      ))}
    </>
  );
}
