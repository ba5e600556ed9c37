import { StyleSheet, Text as PlainText, type TextProps } from 'react-native';
import { TYPEFACES } from '@/constants/fonts';
import type { Tone } from '@/constants/theme';
import { useInk } from '@/hooks/use-palette';

export const textStyles = StyleSheet.create({
  display: { fontFamily: TYPEFACES.display, fontSize: 44, includeFontPadding: false },
  heading: { fontFamily: TYPEFACES.display, fontSize: 24, letterSpacing: 1.2, includeFontPadding: false },
  figure: { fontFamily: TYPEFACES.display, fontSize: 23, letterSpacing: 0.3, includeFontPadding: false },
  title: { fontFamily: TYPEFACES.emphasis, fontSize: 21 },
  strong: { fontFamily: TYPEFACES.emphasis, fontSize: 15.5 },
  body: { fontFamily: TYPEFACES.text, fontSize: 15 },
  control: { fontFamily: TYPEFACES.emphasis, fontSize: 13.5 },
  small: { fontFamily: TYPEFACES.text, fontSize: 13 },
  label: { fontFamily: TYPEFACES.mono, fontSize: 11, letterSpacing: 1.1, textTransform: 'uppercase' },
  mono: { fontFamily: TYPEFACES.mono, fontSize: 14 },
});

/** An amount of more characters is set smaller, so that it never breaks across lines. */
export const LONG_FIGURE = 15;

/** Stands where there is no value to show. */
export const NO_VALUE = '—';

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  tone?: Tone;
  /** Takes the free width of its row. */
  grow?: boolean;
  centred?: boolean;
}

export function Text({ variant = 'body', tone, grow, centred, style, ...props }: Props) {
  const ink = useInk(tone ?? (variant === 'small' || variant === 'label' ? 'secondary' : 'text'));
  const isLongFigure =
    variant === 'figure' && typeof props.children === 'string' && props.children.length > LONG_FIGURE;
  return (
    <PlainText
      maxFontSizeMultiplier={variant === 'display' ? 1.2 : 2}
      style={[
        styles.text,
        textStyles[variant],
        isLongFigure && styles.longFigure,
        grow && styles.grow,
        centred && styles.centred,
        ink,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  longFigure: { fontSize: 19 },
  grow: { flex: 1 },
  centred: { textAlign: 'center' },
});
