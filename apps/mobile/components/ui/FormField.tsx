import { currencySymbol, parsePrice } from '@sales-proposal/core';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { priceText } from '@/lib/typed-fields';
import { Field, type FieldProps } from './Field';
import { Text, textStyles } from './Text';

export interface FormFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null>;
  /** Rewrites the text as it was understood, once the provider leaves the field. */
  tidy?: (text: string) => string;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  tidy,
  ...props
}: FormFieldProps<Values, Output>) {
  const {
    field: { ref, onChange, onBlur, value },
    fieldState,
  } = useController({ control, name });
  const text = (value as string | null) ?? '';
  return (
    <Field
      ref={ref}
      value={text}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={() => {
        if (tidy && tidy(text) !== text) onChange(tidy(text));
        onBlur();
      }}
      {...props}
    />
  );
}

/** The props that make a field a large amount of money. */
export const priceInput = (currency: string): Partial<FieldProps> => ({
  inputMode: 'decimal',
  selectTextOnFocus: true,
  leading: (
    <Text variant="figure" tone="secondary" aria-hidden style={styles.sign}>
      {currencySymbol(currency)}
    </Text>
  ),
  trailing: <Suffix text={currency} />,
  style: [textStyles.figure, styles.price],
});

export function PriceField<Values extends FieldValues, Output>({
  currency,
  ...props
}: FormFieldProps<Values, Output> & { currency: string }) {
  const tidy = (text: string) => {
    const price = parsePrice(text, currency);
    return price.problem ? text : priceText(price.amount, currency);
  };
  return <FormField {...priceInput(currency)} tidy={tidy} {...props} />;
}

export function Suffix({ text }: { text: string }) {
  return (
    <Text variant="mono" tone="secondary" style={[styles.sign, styles.suffix]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  price: { fontSize: 28 },
  sign: { flexShrink: 0 },
  suffix: { paddingRight: 14 },
});
