import { CURRENCY_CODES } from '@sales-proposal/core';
import { withoutTaxWords } from '../rows/tax';
import { RANGE_JOINER, startsWithMeasure, takeUnit } from '../rows/wording';

/** Why a number in a line may be its price, from the weakest reason to the strongest. */
export const EVIDENCE = { none: 0, amidWords: 1, endsLine: 2, setApart: 3, currency: 4 };

export interface Figure {
  start: number;
  end: number;
  evidence: number;
}

const CODE = CURRENCY_CODES.join('|');
const MONEY_WORD = String.raw`[Pp]esos|PESOS|[Dd][oó]lares|D[OÓ]LARES|[Dd]ollars|[Ee]uros|[Dd]ll?s|DLL?S|mxn|usd|MXN|USD|EUR|[Mm]\.?[Nn]\.?`;
const BEFORE = String.raw`(?:(?<!\p{L})(?:(?:MXN|USD|EUR|CAD|GBP) ?\$?|(?:${CODE}|US|MX|R|C)\$|S\/\.?)|\p{Sc}) ?`;
// A space groups thousands only where it cannot be the gap after a name's own number, as in "Paquete 2 500".
const DIGITS = String.raw`(?:(?<=[\p{Sc}:=–—-] ?)\d{1,3}(?: \d{3}(?!\d))+|\.?\d+)(?:[.,'’]\d+)*`;
// Kept with the figure, so that "$5 mil" is refused and never read as 5.
const MULTIPLIER = String.raw` ?(?:[kK]|[Mm]il|MIL|mill[oó]n(?:es)?|million|M(?!\.?N))(?![\p{L}\d²])`;
const AFTER = String.raw` ?(?:\p{Sc}(?! ?\d)|(?:${MONEY_WORD}|${CODE})(?!\p{L}| ?\$ ?\d| ?[\d.,]{3}))`;

const FIGURE = new RegExp(
  String.raw`(?:${BEFORE}|(?<![\p{L}\d]))${DIGITS}(?:${MULTIPLIER})?(?:${AFTER})?`,
  'gu',
);
const NAMES_MONEY = new RegExp(String.raw`\p{Sc}|${MONEY_WORD}`, 'u');

const wholeDigits = (figure: string) => figure.replace(/[.,]\d\d?(?!\d)|\D/g, '').length;

function evidenceFor(line: string, start: number, end: number): number {
  if (NAMES_MONEY.test(line.slice(start, end))) return EVIDENCE.currency;
  const { unit, rest } = takeUnit(withoutTaxWords(line.slice(end, end + 80)).trim());
  const isSetApart = /(\D[:=|,;–—-]|[:=|,;–—-] )$/.test(line.slice(Math.max(0, start - 2), start));
  if (isSetApart && (unit || /^($|[(,;.|–—-]|iva\b|inclu)/i.test(rest))) return EVIDENCE.setApart;
  if (/^\.?$/.test(rest) && !/\S/.test(line.charAt(start - 1))) return EVIDENCE.endsLine;
  // "DJ - 4500 con luces" and "Pista 7,500, con luces", but not "Salón: 200 personas".
  const standsOut = (isSetApart && !startsWithMeasure(rest)) || /^[(,;–—-] ?\p{L}/u.test(rest);
  return standsOut && wholeDigits(line.slice(start, end)) > 2 ? EVIDENCE.amidWords : EVIDENCE.none;
}

/** The numbers of a line, each with its currency marks. A range counts as one. */
export function findFigures(line: string): Figure[] {
  const spans: { start: number; end: number }[] = [];
  for (const { index: start, 0: text } of line.matchAll(FIGURE)) {
    const previous = spans.at(-1);
    if (previous && continuesRange(line, previous, start, text)) previous.end = start + text.length;
    else spans.push({ start, end: start + text.length });
  }
  return spans.map(({ start, end }) => ({ start, end, evidence: evidenceFor(line, start, end) }));
}

/** "$300 - $500" and "de 300 a 500" are ranges. "Paquete 1 - $500" and "Paquete 1-$500" are not. */
function continuesRange(line: string, first: { start: number; end: number }, start: number, second: string) {
  const joiner = line.slice(first.end, start);
  const lead = line.slice(Math.max(0, first.start - 10), first.start);
  if (/\b(entre|between) $/i.test(lead) && /^ (y|and) $/i.test(joiner)) return true;
  // A range rises, unlike "$4,500 - 5 horas".
  if (!RANGE_JOINER.test(joiner) || wholeDigits(second) < wholeDigits(line.slice(first.start, first.end)))
    return false;
  return (
    NAMES_MONEY.test(line.slice(first.start, first.end)) ||
    (/\p{L}/u.test(joiner) && /\b(de|desde|from) $/i.test(lead)) ||
    (!/^\p{Sc}/u.test(second) && (joiner.length === 1 || /[:=–—-] ?$/.test(lead)))
  );
}
