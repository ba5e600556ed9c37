export type StatedTax = 'included' | 'excluded';

const RATE = String.raw`\d{1,2}(?:[.,]\d+)? ?%`;
const TAX = String.raw`(?:el |the )?(?:${RATE} (?:de )?)?(?:i\.?v\.?a\.?|igv|vat|(?:sales )?tax(?:es)?|impuestos?)(?: \(?(?:del )?${RATE}\)?)?`;
const INCLUDED = String.raw`inclu[iy]\p{L}*|includ\p{L}*|inclusive|incl?\.?`;

const phrase = (before: string, after: string) =>
  String.raw`\(?(?:(?:${before}) ?${TAX}(?: (?:${INCLUDED}))?|(?<!\p{L})${TAX} (?:${after}))(?!\p{L})\)?`;

const EXCLUDES = phrase(
  String.raw`\+|(?<!\p{L})(?:m[aá]s|plus|sin|s\/|antes del?|before|without|ex\.?|excl\p{L}*\.?|(?:no|(?:do(?:es)? )?not) (?:${INCLUDED})|se (?:agrega|suma|a[nñ]ade)\p{L}*)`,
  String.raw`(?:no|(?:is )?not) (?:est[aá] )?(?:${INCLUDED})|excl\p{L}*\.?|aparte|extra|adicional`,
);
const INCLUDES = phrase(
  String.raw`(?<!\p{L})(?:ya )?(?:con|with|c\/|${INCLUDED})`,
  String.raw`(?:ya |is )?(?:${INCLUDED})`,
);

const MENTIONS_TAX = /i\.?v\.?a|igv|vat|tax|impuesto/i;
const EXCLUDING = new RegExp(EXCLUDES, 'iu');
const INCLUDING = new RegExp(INCLUDES, 'iu');
const EITHER = new RegExp(String.raw`(?:(?:precios?|prices?) )?(?:${EXCLUDES}|${INCLUDES})`, 'iu');

/** What words such as "IVA incluido" or "+ tax" say. */
export function statedTax(text: string): StatedTax | undefined {
  if (!MENTIONS_TAX.test(text)) return undefined;
  if (EXCLUDING.test(text)) return 'excluded';
  return INCLUDING.test(text) ? 'included' : undefined;
}

export const withoutTaxWords = (text: string) => (MENTIONS_TAX.test(text) ? text.replace(EITHER, '') : text);
