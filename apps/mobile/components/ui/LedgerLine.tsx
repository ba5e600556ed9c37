import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/theme';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  detail?: string;
  value: string;
  tone?: Tone;
  /** For the figure that the others add up to. */
  strong?: boolean;
}

export function LedgerLine({ label, detail, value, tone, strong }: Props) {
  return (
    <Row wrap gap={12} style={!strong && styles.top}>
      <Column style={styles.label}>
        <Text variant={strong ? 'strong' : 'body'} tone={tone}>
          {label}
        </Text>
        {detail ? <Text variant="small">{detail}</Text> : null}
      </Column>
      <Text variant={strong ? 'figure' : 'mono'} tone={tone} style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'baseline' },
  label: { flexGrow: 1, flexBasis: 100 },
  value: { marginLeft: 'auto', textAlign: 'right' },
});
