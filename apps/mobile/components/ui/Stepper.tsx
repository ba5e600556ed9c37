import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { RADIUS, TOUCH } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { textStyles } from './Text';

interface Props {
  /** What is being counted, for screen readers. */
  name: string;
  value: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ name, value, max, onChange }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isBlank, setBlank] = useState(false);

  function type(text: string) {
    const typed = /^\d*$/.test(text) ? Number(text) : NaN;
    setBlank(typed === 0);
    if (typed >= 1 && typed <= max) onChange(typed);
  }

  return (
    <Row gap={0} style={[styles.stepper, { backgroundColor: palette.control }]}>
      <IconButton
        kind="bare"
        icon="minus"
        label={t('common.fewer', { name })}
        disabled={value <= 1}
        onPress={() => type(String(value - 1))}
      />
      <TextInput
        aria-label={t('common.quantityOf', { name })}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={1.2}
        value={isBlank ? '' : String(value)}
        onChangeText={type}
        onBlur={() => setBlank(false)}
        style={[textStyles.strong, styles.input, { color: palette.text }]}
      />
      <IconButton
        kind="bare"
        icon="plus"
        label={t('common.more', { name })}
        disabled={value >= max}
        onPress={() => type(String(value + 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { borderRadius: RADIUS.control },
  input: { width: 50, marginHorizontal: -8, height: TOUCH, padding: 0, fontSize: 16, textAlign: 'center' },
});
