import { parseMeasure } from '@sales-proposal/core';
import { t } from 'i18next';
import { type Control, useController, useFormState, useWatch } from 'react-hook-form';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FormField } from '@/components/ui/FormField';
import { FormSwitch } from '@/components/ui/FormSwitch';
import { BASES, type EditedLine, type LineFormValues } from '@/lib/proposals/line-form';
import { RangeFields } from './RangeFields';

/** A number pad has no key for the "x" in 3.2 x 4.5. */
export const MEASURE_INPUT = {
  keyboardType: 'numbers-and-punctuation',
  autoCorrect: false,
  autoCapitalize: 'none',
  selectTextOnFocus: true,
} as const;

function tidyMeasure(text: string) {
  const read = parseMeasure(text);
  return read.problem ? text : read.measure;
}

/** The part of the line sheet that says how the line gets its quantity. */
export function BasisFields({ control }: { control: Control<LineFormValues, unknown, EditedLine> }) {
  const { value: basis, onChange } = useController({ control, name: 'basis' }).field;
  const adjustable = useWatch({ control, name: 'adjustable' });
  const { errors } = useFormState({ control });
  const whole = { control, inputMode: 'numeric', selectTextOnFocus: true } as const;
  return (
    <>
      <ChoiceChips
        label={t('basis.label')}
        options={BASES.map((value) => ({ value, label: t(`basis.${value}`) }))}
        value={basis}
        onChange={onChange}
      />
      {basis === 'measured' && (
        <FormField
          {...MEASURE_INPUT}
          control={control}
          name="measure"
          label={t('basis.measure')}
          hint={t('basis.measureHint')}
          tidy={tidyMeasure}
        />
      )}
      {basis === 'tied' && (
        <>
          <FormField
            {...whole}
            name="perHeads"
            label={t('service.perHeads')}
            hint={t('service.perHeadsHint')}
          />
          <FormField
            {...whole}
            name="minQuantity"
            label={t('line.minQuantity')}
            placeholder={t('line.noLimit')}
          />
        </>
      )}
      {basis === 'counted' && (
        <>
          <FormField {...whole} name="quantity" label={t('line.quantity')} />
          <FormSwitch control={control} name="adjustable" label={t('line.adjustable')} />
          {(adjustable || errors.minQuantity || errors.maxQuantity) && (
            <RangeFields
              control={control}
              min="minQuantity"
              max="maxQuantity"
              placeholder={t('line.noLimit')}
            />
          )}
        </>
      )}
    </>
  );
}
