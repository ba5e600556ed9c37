import { StyleSheet } from 'react-native';
import { FieldError } from '@/components/ui/FieldFrame';
import { Icon, type IconName } from '@/components/ui/Icon';
import { LedgerLine } from '@/components/ui/LedgerLine';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH } from '@/constants/theme';

const CHEVRON = 16;

/** It stands level with the row's first line. */
const Mark = ({ name }: { name: IconName }) => (
  <Column style={styles.mark}>
    <Icon name={name} size={CHEVRON} tone="secondary" />
  </Column>
);

interface Props {
  label: string;
  detail?: string | null;
  /** Left out while the option is not in use. */
  value?: string;
  error?: string;
  /** Left out on a figure that only follows from the others. */
  onPress?: () => unknown;
}

/** A ledger's row that opens its own setting. An option that is not in use is one quiet line. */
export function SettingRow({ label, detail, value, error, onPress }: Props) {
  const content =
    value === undefined ? (
      <>
        <Mark name="plus" />
        <Text tone="secondary">{label}</Text>
      </>
    ) : (
      <Column grow>
        <LedgerLine label={label} detail={detail ?? undefined} value={value} />
      </Column>
    );
  if (!onPress) return <Row style={[styles.row, styles.inLine]}>{content}</Row>;
  return (
    <Column style={error ? styles.withError : undefined}>
      <Touchable haptic="select" style={styles.row} onPress={onPress}>
        {content}
        {value !== undefined && <Mark name="chevron-right" />}
      </Touchable>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 6, minHeight: TOUCH, paddingVertical: 12 },
  mark: { paddingTop: 2 },
  inLine: { paddingRight: CHEVRON + 6 },
  withError: { paddingBottom: 10 },
});
