import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/theme';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Tick } from './Tick';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  title: string;
  detail?: string | null;
  tone?: Tone;
  /** Makes the row a checkbox. */
  checked?: boolean;
  leading?: ReactNode;
  /** An amount or status beside the title. It drops below when the two do not fit. */
  value?: ReactNode;
  trailing?: ReactNode;
}

export function ListRow({ title, detail, tone, checked, leading, value, trailing, style, ...props }: Props) {
  const checkbox = checked === undefined ? {} : ({ role: 'checkbox', 'aria-checked': checked } as const);
  return (
    <Touchable style={[styles.row, style]} {...checkbox} {...props}>
      {checked === undefined ? leading : <Tick checked={checked} />}
      <Row grow wrap gap={12}>
        <Column gap={1} style={styles.texts}>
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
          {detail ? <Text variant="small">{detail}</Text> : null}
        </Column>
        {value ? (
          <Column gap={4} style={styles.value}>
            {value}
          </Column>
        ) : null}
      </Row>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 48, paddingVertical: 10 },
  // On phones, a lone child that can both grow and shrink loses its basis, and the row then never wraps.
  texts: { flexGrow: 1, flexBasis: 110, maxWidth: '100%' },
  value: { alignItems: 'flex-end', marginLeft: 'auto', maxWidth: '100%' },
});
