import { allowsQuantity, type Line, parseMeasure, quantityRange } from '@sales-proposal/core';
import { t } from 'i18next';
import { type PropsWithChildren, useId, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldFrame';
import { Row } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { providerRange, sameUnitLines } from '@/lib/proposals/line-quantities';
import { linePath } from '@/lib/proposals/typing';
import { useWizard, useWizardState } from '@/stores/wizard';
import { useTypedValue } from '../use-typed-value';
import { readCount } from './read-count';

function SameQuantityOffer({ line }: { line: Line }) {
  const { dispatch } = useWizard();
  const count = useWizardState(({ offer }) => sameUnitLines(offer.lines, line).length);
  if (count === 0) return null;

  const { quantity, unitLabel: unit } = line;
  const apply = () => dispatch({ type: 'copyQuantityToSameUnit', line });
  return <Chip icon="copy" label={t('line.sameQuantity', { count, quantity, unit })} onPress={apply} />;
}

/** 2.5 is no quantity, but may well be meant as hours. */
function MeasureOffer({ id, text }: { id: string; text: string }) {
  const { dispatch } = useWizard();
  const read = parseMeasure(text);
  if (read.problem || /^\s*\d+\s*$/.test(text)) return null;
  const { measure } = read;
  const apply = () => dispatch({ type: 'setMeasure', id, measure });
  return <Chip icon="maximize" label={t('basis.useMeasure', { measure })} onPress={apply} />;
}

/** A counted line's stepper, with its children beside it and its message below. */
export function LineQuantity({
  line,
  onFocus,
  children,
}: PropsWithChildren<{ line: Line; onFocus: () => void }>) {
  const errorId = useId();
  const [opening] = useState(line.quantity);
  const range = providerRange(line);
  const outsideRange = t('line.outsideRange', quantityRange(line));
  const { input, enter } = useTypedValue({
    path: linePath(line.id, 'quantity'),
    value: line.quantity,
    show: String,
    read: (text) => readCount(text, range, outsideRange),
    set: (quantity) => ({ type: 'setQuantity', id: line.id, quantity }),
  });
  const error = input.error ?? (allowsQuantity(line, line.quantity) ? undefined : outsideRange);

  return (
    <>
      <Row wrap gap={6} style={styles.controls}>
        <Stepper
          {...input}
          {...range}
          name={line.nameSnapshot}
          count={line.quantity}
          error={error}
          errorId={errorId}
          onFocus={onFocus}
          onStep={(quantity) => enter(String(quantity))}
        />
        {children}
      </Row>
      <FieldError id={errorId} message={error} />
      <Row>
        {error ? (
          <MeasureOffer id={line.id} text={input.value} />
        ) : (
          line.quantity !== opening && <SameQuantityOffer line={line} />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ controls: { rowGap: 4 } });
