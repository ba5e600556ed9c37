import { fill, inLanguage, type Locale, type Pair } from '../locale';
import { formatShortMoney } from '../money/format';
import type { PublicLine, PublicOffer } from '../offer/offer';
import { isolate } from '../text/isolate';

const WORDS = {
  onePer: ['1 per {n} {heads}', '1 por cada {n} {heads}'],
  minimum: ['At least {n}', 'Mínimo {n}'],
  atLeast: ['{rule}, at least {n}', '{rule}, mínimo {n}'],
} satisfies Record<string, Pair>;

type Terms = Pick<PublicOffer, 'currency' | 'headcount'>;

/** "Guests" inside a sentence. A label such as "PAX" keeps its capitals. */
export const headsIn = (label: string) => label.replace(/^\p{Lu}(?=\p{Ll})/u, (first) => first.toLowerCase());

/** "per m²" names the unit "m²". */
export const bareUnit = (unitLabel: string | null) =>
  (unitLabel ?? '').replace(/^(per |por |el |la |x |\/ ?)/i, '');

const spaced = (...parts: (string | number | null)[]) =>
  parts.flatMap((part) => (part ? isolate(String(part)) : [])).join(' ');

/** "1 per 10 guests". Null where the arithmetic says it all: on a line that is not tied, or is one for each head. */
export function lineRule(line: PublicLine, { headcount }: Terms, locale: Locale): string | null {
  const { perHeads, minQuantity } = line;
  if (!perHeads || !headcount || (perHeads === 1 && (minQuantity ?? 1) <= headcount.min)) return null;
  const rule = fill(inLanguage(WORDS.onePer, locale), { n: perHeads, heads: headsIn(headcount.label) });
  if ((minQuantity ?? 1) <= Math.ceil(headcount.min / perHeads)) return rule;
  return perHeads === 1
    ? fill(inLanguage(WORDS.minimum, locale), { n: minQuantity ?? 1 })
    : fill(inLanguage(WORDS.atLeast, locale), { rule, n: minQuantity ?? 1 });
}

/** "12.5 m² × $380", "150 × $485 per guest", or null where the amount says it all. */
export function lineArithmetic(
  { line, quantity }: { line: PublicLine; quantity: number },
  { currency }: Pick<Terms, 'currency'>,
): string | null {
  const { measure, unitPrice, unitLabel, perHeads } = line;
  if (measure) {
    const amount = String(Number(measure.amount));
    return spaced(amount, bareUnit(unitLabel), '×', formatShortMoney(measure.rate, currency));
  }
  if (quantity === 1 && !unitLabel && !perHeads) return null;
  return spaced(quantity, '×', formatShortMoney(unitPrice, currency), unitLabel);
}

/** The rule and the arithmetic in one: "1 per 10 guests = 15 × $350". */
export function lineInWords(priced: { line: PublicLine; quantity: number }, terms: Terms, locale: Locale) {
  const { line, quantity } = priced;
  const arithmetic = lineArithmetic(priced, terms);
  // Past its minimum, a line that is one for each head would read "At least 50 = 150 × $485".
  const isPastMinimum = line.perHeads === 1 && quantity > (line.minQuantity ?? 1);
  const rule = isPastMinimum ? null : lineRule(line, terms, locale);
  // With neither a rule nor a unit, nothing else would say that the line is tied.
  if (!rule && line.perHeads && terms.headcount && !line.unitLabel)
    return spaced(
      quantity,
      headsIn(terms.headcount.label),
      '×',
      formatShortMoney(line.unitPrice, terms.currency),
    );
  return rule ? `${rule} = ${arithmetic}` : arithmetic;
}
