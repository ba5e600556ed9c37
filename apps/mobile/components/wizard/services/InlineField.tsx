import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Row } from '@/components/ui/Stack';
import { Text, textStyles } from '@/components/ui/Text';
import { RADIUS, TOUCH } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

interface Props extends TextInputProps {
  label: string;
  /** A currency sign or a unit. */
  sign: string;
  /** The caller shows it under the row, in an element with the id `errorId`. */
  error?: string;
  errorId: string;
  ref?: Ref<TextInput>;
}

/** A small field that stands beside a stepper. */
export function InlineField({ label, sign, error, errorId, ...input }: Props) {
  const palette = usePalette();
  return (
    <Row gap={6} style={[styles.box, { backgroundColor: palette.control }]}>
      <Text variant="mono" tone="secondary" aria-hidden numberOfLines={1} style={styles.sign}>
        {sign}
      </Text>
      <TextInput
        {...input}
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error && errorId}
        accessibilityHint={error}
        maxFontSizeMultiplier={1.2}
        style={[textStyles.strong, styles.input, { color: error ? palette.error : palette.text }]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, flexBasis: 110, borderRadius: RADIUS.control, paddingLeft: 12 },
  sign: { flexShrink: 0, maxWidth: '45%' },
  input: { flex: 1, minWidth: 0, width: 0, height: TOUCH, padding: 0, fontSize: 16 },
});
