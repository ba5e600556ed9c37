import Feather from '@expo/vector-icons/Feather';
import { StyleSheet, Text } from 'react-native';
import type { Tone } from '@/constants/theme';
import { useInk } from '@/hooks/use-palette';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Its font is loaded at start-up, so it is plain text. Feather's own component would check that for every icon. */
export function Icon({ name, size = 18, tone = 'text' }: Props) {
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, useInk(tone), { fontSize: size }]}>
      {String.fromCodePoint(Number(Feather.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: Feather.getFontFamily(), userSelect: 'none' } });
