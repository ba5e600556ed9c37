import { allowsQuantity, LIMITS, type Line, quantityRange } from '@sales-proposal/core';
import { type PropsWithChildren, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldError } from '@/components/ui/FieldFrame';
import { Row } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { providerRange } from '@/lib/proposals/lines';
import { linePath } from '@/lib/proposals/typing';
import { type Reading, useTypedValue } from './use-typed-value';

interface Props {
  line: Line;
  onSet: () => void;
}

/** A line's stepper, with its children beside it and its message below. */
export function LineQuantity({ line, onSet, children }: PropsWithChildren<Props>) {
  const { t } = useTranslation();
  const errorId = useId();
  const range = providerRange(line);
  const outsideRange = () => t('line.outsideRange', quantityRange(line));

  function read(text: string): Reading<number> {
    const value = /^\d+$/.test(text.trim()) ? Number(text) : 0;
    if (value < 1 || value > LIMITS.quantity)
      return { message: t('common.wholeQuantity', { max: LIMITS.quantity }) };
    return value < range.min || value > range.max ? { message: outsideRange() } : { value };
  }

  const { input, enter } = useTypedValue({
    path: linePath(line.id, 'quantity'),
    value: line.quantity,
    show: String,
    read,
    set: (quantity) => ({ type: 'setQuantity', id: line.id, quantity }),
  });
  const error = input.error ?? (allowsQuantity(line, line.quantity) ? undefined : outsideRange());

  return (
    <>
      <Row wrap style={styles.controls}>
        <Stepper
          {...input}
          {...range}
          name={line.nameSnapshot}
          count={line.quantity}
          error={error}
          errorId={errorId}
          onChangeText={(text) => {
            input.onChangeText(text);
            onSet();
          }}
          onStep={(quantity) => {
            enter(String(quantity));
            onSet();
          }}
        />
        {children}
      </Row>
      <FieldError id={errorId} message={error} />
    </>
  );
}

const styles = StyleSheet.create({ controls: { rowGap: 4, columnGap: 6 } });
