import { t } from 'i18next';
import { useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH } from '@/constants/theme';
import { headcountRange, withHeads } from '@/lib/proposals/line-quantities';
import { HEADCOUNT_PATH } from '@/lib/proposals/typing';
import { useWizard, useWizardState } from '@/stores/wizard';
import { useTypedValue } from '../use-typed-value';
import { editHeadcount } from './HeadcountSheet';
import { readCount } from './read-count';

/** It starts empty, so that no proposal goes out for a number that nobody typed. */
export function HeadcountCard() {
  const wizard = useWizard();
  const errorId = useId();
  const headcount = useWizardState(({ offer }) => offer.headcount);
  const label = headcount?.label ?? t('headcount.guests', { lng: wizard.store.getState().offer.locale });
  const range = headcountRange(headcount);
  const { input, enter } = useTypedValue<number | null>({
    path: HEADCOUNT_PATH,
    value: headcount?.value ?? null,
    show: (value) => String(value ?? ''),
    read: (text) =>
      !headcount && text === ''
        ? { value: null }
        : readCount(text, range, t('headcount.outsideRange', range)),
    set: (value) => ({
      type: 'setHeadcount',
      headcount: value === null ? null : withHeads(headcount, value, label),
    }),
  });

  const lack = useWizardState(
    ({ problems }) => Object.entries(problems).find(([path]) => path.endsWith('perHeads'))?.[1],
  );
  const { ref } = input;
  useEffect(() => {
    if (lack) ref.current?.focus();
  }, [lack, ref]);
  const error = input.error ?? lack;

  const hasRange = headcount && headcount.min < headcount.max;
  return (
    <Card style={styles.card}>
      <Row wrap>
        <Touchable style={styles.words} onPress={() => editHeadcount(wizard)}>
          <Text variant="strong">{label}</Text>
          <Row gap={2}>
            <Text variant="small">
              {hasRange
                ? t('headcount.range', range)
                : t(headcount ? 'headcount.fixed' : 'headcount.missing')}
            </Text>
            <Icon name="chevron-right" size={14} tone="secondary" />
          </Row>
        </Touchable>
        <Stepper
          {...input}
          {...range}
          name={label}
          count={headcount?.value ?? 0}
          placeholder="0"
          error={error}
          errorId={errorId}
          onStep={(value) => enter(String(value))}
        />
      </Row>
      <FieldError id={errorId} message={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 8, paddingLeft: 14, paddingRight: 8, gap: 4 },
  words: {
    flexGrow: 1,
    flexBasis: 110,
    maxWidth: '100%',
    minHeight: TOUCH,
    justifyContent: 'center',
    gap: 1,
  },
});
