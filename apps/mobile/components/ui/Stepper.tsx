import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { RADIUS, TOUCH } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { toast } from '@/lib/feedback/toasts';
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
  /** Text that is no quantity. It stays in sight, so that "1.5" never turns into 15. */
  const [refused, setRefused] = useState<string | null>(null);
  const [beforeTyping, setBeforeTyping] = useState(value);

  function type(text: string) {
    const typed = /^\d+$/.test(text) ? Number(text) : 0;
    const isQuantity = typed >= 1 && typed <= max;
    setRefused(isQuantity ? null : text);
    onChange(isQuantity ? typed : beforeTyping);
    if (!isQuantity && text !== '') toast(t('common.wholeQuantity', { max }), { kind: 'error' });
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
        value={refused ?? String(value)}
        onChangeText={type}
        onFocus={() => setBeforeTyping(value)}
        onBlur={() => setRefused(null)}
        style={[textStyles.strong, styles.input, { color: refused ? palette.error : palette.text }]}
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
