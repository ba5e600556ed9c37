import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';

extend([a11y]);

const WHITE = '#FFFFFF';
const BLACK = '#000000';
/** WCAG's least contrasts for text and for the edge of a control. */
const READABLE_TEXT = 4.5;
const VISIBLE_EDGE = 3;

const contrast = (a: string, b: string) => colord(a).contrast(b);

/** Reads "7a2e3b" or "#F80" as "#7A2E3B" or "#FF8800". */
export function parseHexColor(text: string): string | null {
  const digits = /^#?([\da-f]{3}|[\da-f]{6})$/i.exec(text.trim())?.[1];
  return digits ? colord(`#${digits}`).toHex().toUpperCase() : null;
}

export interface Paint {
  fill: string;
  /** White wherever it is readable, since black looks muddy on a strong colour. Otherwise black always is. */
  text: string;
  /** The fill itself, or a darker shade when the fill is too pale to show on white. */
  edge: string;
}

const edgeOf = (color: string): string =>
  contrast(color, WHITE) >= VISIBLE_EDGE ? color : edgeOf(colord(color).darken(0.05).toHex());

export const paintOf = (fill: string): Paint => ({
  fill,
  text: contrast(fill, WHITE) >= READABLE_TEXT ? WHITE : BLACK,
  edge: edgeOf(fill),
});

export const LOGO_BACKINGS = { light: WHITE, dark: '#1A1A1A', none: 'transparent' } as const;
