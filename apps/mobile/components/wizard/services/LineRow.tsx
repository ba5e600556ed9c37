import {
  formatShortMoney,
  groupOf,
  headsIn,
  type Line,
  lineInWords,
  lineMargin,
  type Offer,
  type PricedLine,
  quantityRange,
} from '@sales-proposal/core';
import { pick } from 'es-toolkit';
import { t } from 'i18next';
import { memo, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Tick } from '@/components/ui/Tick';
import { Touchable } from '@/components/ui/Touchable';
import { raiseShield } from '@/lib/feedback/shield';
import { currentLocale } from '@/lib/i18n';
import { soleGroupOf } from '@/lib/proposals/line-sections';
import { offeringOf } from '@/lib/proposals/lines';
import { linePath } from '@/lib/proposals/typing';
import { useWizard, useWizardState, type WizardState } from '@/stores/wizard';
import { removeLine } from './line-actions';
import { LineControls } from './LineControls';
import { MarginNote } from './MarginNote';
import { sectionNamed } from './selectors';

const TERMS = ['currency', 'pricesIncludeTax', 'taxRate'] as const;

type Summary = PricedLine<Line> &
  Pick<Offer, (typeof TERMS)[number] | 'headcount'> & {
    /** The section's heading already says that the client picks one. */
    isGroupKnown: boolean;
  };

function summaryOf(state: WizardState, id: string): Summary | undefined {
  const { breakdown, offer } = state;
  const priced = breakdown.lines.find(({ line }) => line.id === id);
  if (!priced) return undefined;
  const section = priced.line.groupName ? sectionNamed(state, priced.line.section) : undefined;
  return {
    ...priced,
    ...pick(offer, TERMS),
    headcount: priced.line.perHeads ? offer.headcount : null,
    isGroupKnown: Boolean(section && soleGroupOf(section)),
  };
}

/** "1 per 10 guests = 15 × $350 · required" */
function ruleInWords(summary: Summary) {
  const { line, headcount, isGroupKnown } = summary;
  const { min, max } = quantityRange(line);
  const arithmetic = lineInWords(summary, summary, currentLocale()) ?? (min === max && t('basis.fixed'));
  const [first, ...others] = [
    arithmetic,
    line.perHeads && !headcount && t('basis.tied'),
    !isGroupKnown && t(`offer.${offeringOf(line)}`, { name: line.groupName }),
    groupOf(line) && line.recommended && t('group.recommended'),
  ].filter((part) => typeof part === 'string');
  return [first, ...others.map(headsIn)].join(' · ');
}

interface HeadProps {
  summary: Summary;
  isOpen: boolean;
  onOpen: (id: string | null) => void;
}

const LineHead = memo(function LineHead({ summary, isOpen, onOpen }: HeadProps) {
  const wizard = useWizard();
  const { line, selected, amount, currency } = summary;
  const isExtra = !selected && !groupOf(line);
  function toggle() {
    raiseShield();
    onOpen(isOpen ? null : line.id);
  }

  return (
    <Row gap={0}>
      <Touchable
        role="checkbox"
        aria-checked
        aria-label={line.nameSnapshot}
        haptic="select"
        style={styles.tick}
        onPress={() => removeLine(wizard, line.id)}
      >
        <Tick checked />
      </Touchable>
      <Touchable aria-expanded={isOpen} style={styles.body} onPress={toggle}>
        <Row wrap gap={10}>
          <Text variant="strong" style={styles.start}>
            {line.nameSnapshot}
          </Text>
          <Text variant="mono" tone={selected ? 'text' : 'secondary'} style={styles.end}>
            {`${isExtra ? '+' : ''}${formatShortMoney(amount, currency)}`}
          </Text>
        </Row>
        <Row wrap gap={10}>
          <Text variant="small" style={styles.start}>
            {ruleInWords(summary)}
          </Text>
          <MarginNote margin={lineMargin(summary, summary)} />
        </Row>
      </Touchable>
    </Row>
  );
});

/** Follows only its own line, so that one change redraws one row however long the proposal is. */
export const LineRow = memo(function LineRow({
  id,
  isOpen,
  onOpen,
}: Omit<HeadProps, 'summary'> & { id: string }) {
  const summary = useWizardState(useShallow((state) => summaryOf(state, id)));
  // A new headcount changes every tied row, and the total must not wait for them.
  const deferred = useDeferredValue(summary);
  const needsMending = useWizardState(({ typing, problems }) =>
    [...Object.keys(typing.mistyped), ...Object.keys(problems)].some(
      (path) => path.startsWith(linePath(id, '')) && !path.endsWith('perHeads'),
    ),
  );
  if (!summary) return null;

  const showsControls = isOpen || needsMending;
  return (
    <Column role="group" aria-label={summary.line.nameSnapshot}>
      <LineHead
        summary={showsControls ? summary : (deferred ?? summary)}
        isOpen={showsControls}
        onOpen={onOpen}
      />
      {showsControls && <LineControls line={summary.line} onFocus={() => onOpen(id)} />}
    </Column>
  );
});

const styles = StyleSheet.create({
  tick: { padding: 12, alignSelf: 'stretch', justifyContent: 'center' },
  body: { flex: 1, minHeight: 58, justifyContent: 'center', gap: 1, paddingVertical: 9, paddingRight: 14 },
  start: { flexGrow: 1, flexBasis: 130 },
  end: { marginLeft: 'auto' },
});
