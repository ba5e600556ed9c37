import {
  bareUnit,
  currencySymbol,
  type Line,
  listedPriceOf,
  parseMeasure,
  parsePrice,
} from '@sales-proposal/core';
import { t } from 'i18next';
import { type PropsWithChildren, use, useId, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { useShield } from '@/lib/feedback/shield';
import { problemText } from '@/lib/i18n';
import { offeringOf, PLAIN_OFFERINGS } from '@/lib/proposals/lines';
import { linePath } from '@/lib/proposals/typing';
import { priceText } from '@/lib/typed-fields';
import { useWizard, useWizardState } from '@/stores/wizard';
import { useTypedValue } from '../use-typed-value';
import { MEASURE_INPUT } from './BasisFields';
import { chooseGroup } from './group-actions';
import { InlineField } from './InlineField';
import { editLine, openLineMenu } from './line-actions';
import { LineQuantity } from './LineQuantity';
import { cataloguePriceOf } from './selectors';
import { RevealContext } from './use-reveal';

interface Props {
  line: Line;
  onFocus: () => void;
}

/** A measured line's field, with its children beside it and its message below. */
function LineMeasure({ line, amount, onFocus, children }: PropsWithChildren<Props & { amount: string }>) {
  const errorId = useId();
  const { input } = useTypedValue({
    path: linePath(line.id, 'measure'),
    value: amount,
    show: (measure) => measure,
    read: (text) => {
      const read = parseMeasure(text);
      return read.problem ? { message: problemText(read.problem) } : { value: read.measure };
    },
    set: (measure) => ({ type: 'setMeasure', id: line.id, measure }),
  });
  return (
    <>
      <Row gap={6}>
        <InlineField
          {...MEASURE_INPUT}
          {...input}
          label={t('basis.measureOf', { name: line.nameSnapshot })}
          sign={bareUnit(line.unitLabel) || '×'}
          errorId={errorId}
          onFocus={onFocus}
        />
        {children}
      </Row>
      <FieldError id={errorId} message={input.error} />
    </>
  );
}

function QuantityAndPrice({ line, onFocus }: Props) {
  const wizard = useWizard();
  const errorId = useId();
  const currency = useWizardState(({ offer }) => offer.currency);
  const { input } = useTypedValue({
    path: linePath(line.id, 'unitPrice'),
    value: listedPriceOf(line),
    show: (price) => priceText(price, currency),
    read: (text) => {
      const read = parsePrice(text, currency);
      return read.problem ? { message: problemText(read.problem) } : { value: read.amount };
    },
    set: (price) => ({ type: 'setPrice', id: line.id, price, listed: cataloguePriceOf(wizard, line) }),
  });
  const price = (
    <InlineField
      {...input}
      label={t('common.priceOf', { name: line.nameSnapshot })}
      sign={currencySymbol(currency)}
      errorId={errorId}
      inputMode="decimal"
      selectTextOnFocus
      onFocus={onFocus}
    />
  );

  return (
    <>
      {line.measure ? (
        <LineMeasure line={line} amount={line.measure.amount} onFocus={onFocus}>
          {price}
        </LineMeasure>
      ) : line.perHeads ? (
        <Row wrap gap={6}>
          <Chip
            opensSheet
            label={t('basis.ratio', { count: line.perHeads })}
            onPress={() => editLine(wizard, line)}
          />
          {price}
        </Row>
      ) : (
        <LineQuantity line={line} onFocus={onFocus}>
          {price}
        </LineQuantity>
      )}
      <FieldError id={errorId} message={input.error} />
    </>
  );
}

function OfferingChips({ line }: { line: Line }) {
  const wizard = useWizard();
  const offering = offeringOf(line);
  if (offering === 'group')
    return (
      <Row grow>
        <Chip
          opensSheet
          label={t('offer.group', { name: line.groupName })}
          onPress={() => chooseGroup(wizard, line)}
        />
      </Row>
    );
  return (
    <Row grow wrap gap={4} role="radiogroup" aria-label={t('line.offeredAs', { name: line.nameSnapshot })}>
      {PLAIN_OFFERINGS.map((as) => (
        <Chip
          key={as}
          label={t(`offer.${as}`)}
          selected={as === offering}
          onPress={() => wizard.dispatch({ type: 'offerLines', ids: [line.id], as })}
        />
      ))}
    </Row>
  );
}

/** What an open row shows: the everyday changes, made in place. */
export function LineControls({ line, onFocus }: Props) {
  const wizard = useWizard();
  const view = useRef<View>(null);
  const reveal = use(RevealContext);
  // They may open under the finger, where a double tap would change how the line is offered.
  const isShielded = useShield(({ raised }) => raised);
  return (
    <View ref={view} style={styles.controls} onLayout={() => reveal(view.current)}>
      <QuantityAndPrice line={line} onFocus={onFocus} />
      <Row gap={0} style={[styles.rules, isShielded && styles.shielded]}>
        <OfferingChips line={line} />
        <IconButton
          icon="more-horizontal"
          label={t('common.actionsFor', { name: line.nameSnapshot })}
          onPress={() => openLineMenu(wizard, line)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: 12, paddingBottom: 8, gap: 2 },
  rules: { alignItems: 'flex-start', marginRight: -4 },
  shielded: { pointerEvents: 'none' },
});
