import { describeIssue, LIMITS, type Parsed, parsePercent, type Rate } from '@sales-proposal/core';
import { t } from 'i18next';
import type { z } from 'zod';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Suffix } from '@/components/ui/FormField';
import { PercentChoice } from '@/components/ui/PercentChoice';
import { type Reading, type TypedValue, useTypedValue } from '@/components/wizard/use-typed-value';
import { currentLocale, problemText } from '@/lib/i18n';
import { percentText } from '@/lib/typed-fields';
import { useWizard } from '@/stores/wizard';

export const readParsed = <Result, Value>(
  parsed: Parsed<Result>,
  pick: (result: Result) => Value,
): Reading<Value> =>
  parsed.problem === undefined ? { value: pick(parsed) } : { message: problemText(parsed.problem) };

export const readPercent = (text: string) => readParsed(parsePercent(text), ({ rate }) => rate);

/** For a rate that cannot be left out. */
export function readNeededPercent(text: string): Reading<Rate> {
  const reading = readPercent(text);
  if ('message' in reading) return reading;
  return reading.value && reading.value !== '0'
    ? { value: reading.value }
    : { message: problemText('percent_missing') };
}

export const readBy =
  <Value,>(schema: z.ZodType<Value>) =>
  (text: string): Reading<Value> => {
    const { data, error } = schema.safeParse(text);
    const issue = error?.issues[0];
    return issue ? { message: describeIssue(issue, currentLocale()) } : { value: data as Value };
  };

export const showText = (text: string | null) => text ?? '';

export function TypedField<Value>({ typed, ...props }: FieldProps & { typed: TypedValue<Value> }) {
  return <Field autoComplete="off" {...props} {...useTypedValue(typed).input} />;
}

type RowFieldProps<Value> = Partial<FieldProps> & { name: string; typed: TypedValue<Value> };

/** What a withholding or a payment is called on the page. `name` tells its row from the others. */
export function NameField<Value>({ name, ...props }: RowFieldProps<Value>) {
  return (
    <TypedField
      label={t('pricing.name')}
      aria-label={t('pricing.nameOf', { name })}
      limit={LIMITS.chargeLabel}
      {...props}
    />
  );
}

export function ShareField<Value>({ name, ...props }: RowFieldProps<Value>) {
  return (
    <TypedField
      label={t('pricing.share')}
      aria-label={t('common.asPercent', { label: name })}
      inputMode="decimal"
      selectTextOnFocus
      trailing={<Suffix text="%" />}
      {...props}
    />
  );
}

type RateChoiceProps = Pick<TypedValue<Rate | null>, 'path' | 'value' | 'set'> & {
  label: string;
  presets: string[];
};

export function RateChoice({ label, presets, ...typed }: RateChoiceProps) {
  const { input, enter } = useTypedValue({ ...typed, show: percentText, read: readPercent });
  return (
    <PercentChoice
      {...input}
      label={label}
      presets={presets}
      onChange={input.onChangeText}
      onChoose={enter}
    />
  );
}

/** Takes a row out of a list, and moves the mistyped text of the rows below it up with them. */
export function useRowRemoval(list: 'withholdings' | 'instalments') {
  const { store, dispatch, moveMistyped } = useWizard();
  return (index: number) => {
    const rows = store.getState().offer[list].filter((_row, place) => place !== index);
    dispatch({ type: 'setPricing', pricing: { [list]: rows } });
    moveMistyped((path) => {
      const [name, row, field] = path.split('.');
      if (name !== list || Number(row) < index) return path;
      return Number(row) === index ? null : `${list}.${Number(row) - 1}.${field}`;
    });
  };
}
