import { t } from 'i18next';
import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { RADIUS, TOUCH } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { textStyles } from './Text';

interface Props extends Pick<
  TextInputProps,
  'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'placeholder'
> {
  /** What is being counted, for screen readers. */
  name: string;
  /** What the buttons step from, whatever the text says. */
  count: number;
  min: number;
  max: number;
  onStep: (count: number) => void;
  /** The caller shows it, in an element with the id `errorId`, since there is no room for it here. */
  error?: string;
  errorId: string;
  ref?: Ref<TextInput>;
}

export function Stepper({ name, count, min, max, onStep, error, errorId, ...input }: Props) {
  const palette = usePalette();
  return (
    <Row gap={0} style={[styles.stepper, { backgroundColor: palette.control }]}>
      <IconButton
        kind="bare"
        icon="minus"
        label={t('common.fewer', { name })}
        disabled={count <= min}
        onPress={() => onStep(Math.min(count - 1, max))}
      />
      <TextInput
        {...input}
        aria-label={t('common.quantityOf', { name })}
        aria-invalid={Boolean(error)}
        aria-describedby={error && errorId}
        accessibilityHint={error}
        placeholderTextColor={palette.secondary}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={1.2}
        style={[textStyles.strong, styles.input, { color: error ? palette.error : palette.text }]}
      />
      <IconButton
        kind="bare"
        icon="plus"
        label={t('common.more', { name })}
        disabled={count >= max}
        onPress={() => onStep(Math.max(count + 1, min))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { borderRadius: RADIUS.control },
  input: { width: 50, marginHorizontal: -8, height: TOUCH, padding: 0, fontSize: 16, textAlign: 'center' },
});
