import { LOGO_BACKINGS, paintOf, type PublicBrand } from '@sales-proposal/core';

function paintVariables(name: string, color: string): string {
  const { fill, text, edge } = paintOf(color);
  return `--${name}:${fill};--on-${name}:${text};--${name}-edge:${edge};`;
}

/** The only CSS that differs between providers. The policy hashes this same text. */
export const brandStyles = ({ primaryColor, accentColor, logoShape }: PublicBrand) =>
  `:root{${paintVariables('primary', primaryColor)}${paintVariables('accent', accentColor)}` +
  `--logo-backing:${LOGO_BACKINGS[logoShape?.backing ?? 'light']}}`;

/** A tab icon in the brand's colour. Being inline, it saves the browser's request for one. */
export const brandIcon = ({ primaryColor }: PublicBrand) =>
  `data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 2 2'><circle cx='1' cy='1' r='1' fill='${primaryColor}'/></svg>`,
  )}`;
