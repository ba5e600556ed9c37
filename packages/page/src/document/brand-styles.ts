import {
  CENTRE,
  coverOf,
  LOGO_BACKINGS,
  paintOf,
  type PublicBrand,
  type PublicOffer,
  type TypeStyle,
} from '@sales-proposal/core';
import { headingFonts } from '#assets';

/**
 * `standIn` are the systems' fonts that show until ours arrives, and `scale` makes them as wide as it,
 * so that lines break in the same places.
 */
const TYPE: Record<TypeStyle, { standIn: string[]; scale: string; variables: string }> = {
  classic: {
    standIn: ['Georgia', 'Gelasio'],
    scale: '103%',
    variables: '--tracking:-.01em;--radius:14px;--button-radius:12px;--greeting-font:var(--heading-font)',
  },
  modern: {
    standIn: ['Arial', 'Roboto', 'Liberation Sans'],
    scale: '99%',
    variables: '--tracking:-.01em;--radius:8px;--button-radius:8px',
  },
  friendly: {
    standIn: ['Arial', 'Roboto', 'Liberation Sans'],
    scale: '103%',
    variables: '--tracking:-.01em;--radius:22px;--button-radius:28px',
  },
};

function paintVariables(name: string, color: string): string {
  const { fill, text, edge } = paintOf(color);
  return `--${name}:${fill};--on-${name}:${text};--${name}-edge:${edge};`;
}

const percent = (fraction: number) => `${Math.round(fraction * 100)}%`;

/** The only CSS that differs between pages. The policy hashes this same text. */
export function brandStyles(brand: PublicBrand, offer: PublicOffer, isPreview = false) {
  const { primaryColor, accentColor, logoShape, typeStyle } = brand;
  const { standIn, scale, variables } = TYPE[typeStyle];
  const { file, base64 } = headingFonts[typeStyle];
  const { x, y } = coverOf(brand, offer)?.focus ?? CENTRE;
  // The pattern on a plain cover moves away from the text's colour, so it can only add contrast.
  const pattern = paintOf(primaryColor).text === '#FFFFFF' ? '#0000001c' : '#ffffff30';
  return [
    `@font-face{font-family:Heading;font-display:swap;src:url(${isPreview ? `data:font/woff2;base64,${base64}` : `/f/${file}`})}`,
    `@font-face{font-family:StandIn;size-adjust:${scale};src:${standIn.map((name) => `local("${name}")`).join()}}`,
    `:root{${paintVariables('primary', primaryColor)}${paintVariables('accent', accentColor)}`,
    `--heading-font:Heading,StandIn,${typeStyle === 'classic' ? 'serif' : 'sans-serif'};${variables};`,
    `--paper:${primaryColor}08;--pattern:${pattern};--focus:${percent(x)} ${percent(y)};`,
    `--logo-backing:${LOGO_BACKINGS[logoShape?.backing ?? 'light']}}`,
  ].join('');
}

/** A tab icon in the brand's colour. Being inline, it saves the browser's request for one. */
export const brandIcon = ({ primaryColor }: PublicBrand) =>
  `data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 2 2'><circle cx='1' cy='1' r='1' fill='${primaryColor}'/></svg>`,
  )}`;
