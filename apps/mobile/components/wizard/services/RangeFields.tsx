import { t } from 'i18next';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormField } from '@/components/ui/FormField';
import { Column, Row } from '@/components/ui/Stack';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  min: FieldPathByValue<Values, string | null>;
  max: FieldPathByValue<Values, string | null>;
  placeholder: string;
}

export function RangeFields<Values extends FieldValues, Output>({
  min,
  max,
  ...props
}: Props<Values, Output>) {
  return (
    <Row gap={10} style={styles.range}>
      <Column grow>
        <FormField {...props} name={min} label={t('line.minQuantity')} inputMode="numeric" />
      </Column>
      <Column grow>
        <FormField {...props} name={max} label={t('line.maxQuantity')} inputMode="numeric" />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ range: { alignItems: 'flex-start' } });
