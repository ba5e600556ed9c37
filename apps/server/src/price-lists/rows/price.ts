import { currencyDigits, parsePrice, roundAmount, sameAmount } from '@sales-proposal/core';
import { type Cell, cellText } from '../sheet';
import { isForeignMark } from './currency-marks';
import type { PriceReading } from './draft';
import { withoutTaxWords } from './tax';
import { RANGE_JOINER, STARTING_FROM, takeUnit, takeUnitAfterPrice } from './wording';

// A formula's binary noise lies far below a millionth, and a real fraction of a cent above it.
const MEANINGFUL_DECIMALS = 6;
const ANY_CURRENCY_WITH_CENTS = 'USD';
const MAX_PRICE_LENGTH = 80;
const BARE_PRICE = /^(0|[1-9]\d{0,8})(?:\.(\d\d?))?$/;
// No currency is written with this many letters.
const STARTS_WITH_WORDS = /^(?!desde|a partir|from|starting)(?:[ .]?\p{L}){6}/iu;

function readNumber(value: number, currency: string): PriceReading {
  const exact = value.toFixed(MEANINGFUL_DECIMALS);
  const parsed = parsePrice(roundAmount(exact, currency), currency);
  if (parsed.problem) return { amount: null, problem: { code: parsed.problem, value: cellText(value) } };
  if (sameAmount(parsed.amount, exact)) return { amount: parsed.amount };
  return { amount: parsed.amount, note: { code: 'row_rounded', value: cellText(value) } };
}

/** Takes "desde $260 por persona + IVA" apart. */
function splitWording(
  text: string,
  splitUnit = takeUnitAfterPrice,
): { figure: string; unit: string; isStarting: boolean } {
  if (text.length > MAX_PRICE_LENGTH) return { figure: text, unit: '', isStarting: false };
  const plain = withoutTaxWords(text).replace(/\s+/g, ' ').trim();
  const lead = /^[\p{L} :]+ /u.exec(plain)?.[0] ?? '';
  const isStarting = STARTING_FROM.exec(lead)?.index === 0;
  const priced = isStarting ? plain.slice(lead.length) : plain;
  for (const { index } of priced.matchAll(/ |(?<=\d)\p{L}|\//gu)) {
    const { unit, rest } = splitUnit(priced.slice(index).trim());
    if (unit && !rest) return { figure: priced.slice(0, index), unit, isStarting };
  }
  return { figure: priced, unit: '', isStarting };
}

function isRange(figure: string): boolean {
  const between = /\d(\D+)\d/.exec(figure.replace(/\p{Sc}|[.,]/gu, ''))?.[1] ?? '';
  return RANGE_JOINER.test(between.trim()) && !/^\d{4}-\d\d-\d\d$/.test(figure);
}

/** Reads a price cell, or the price of a chat line. An empty one has no amount and no problem of its own. */
export function readPrice(cell: Cell, currency: string): PriceReading {
  // Most prices of a long list are plain, and need no arithmetic.
  const [, whole, cents = ''] = (currencyDigits(currency) === 2 && BARE_PRICE.exec(String(cell))) || [];
  if (whole)
    return { amount: `${whole}.${cents.padEnd(2, '0')}`, typed: typeof cell === 'number' ? undefined : cell };
  if (typeof cell === 'number') return readNumber(cell, currency);
  const { figure, unit, isStarting } = splitWording(cell);
  if (!figure) return { amount: null };

  const parsed = parsePrice(figure, currency);
  if (parsed.problem)
    return {
      amount: null,
      problem: { code: isRange(figure) ? 'row_price_range' : parsed.problem, value: cell },
    };

  const reading = { amount: parsed.amount, typed: figure, unit };
  if (isForeignMark(parsed.mark, currency))
    return { ...reading, note: { code: 'row_other_currency', value: cell } };
  return isStarting ? { ...reading, note: { code: 'row_starting_price', value: cell } } : reading;
}

export function looksLikePrice(cell: Cell = ''): boolean {
  if (typeof cell === 'number' || BARE_PRICE.test(cell)) return true;
  if (STARTS_WITH_WORDS.test(cell) || !/\d/.test(cell)) return false;
  // "$35 pza" is a price anywhere, but "1 kg" and "10501PP" only where a price is expected.
  const hasSign = /\p{Sc}/u.test(cell);
  if (!hasSign && /^\d+\p{L}{1,2}$/u.test(cell)) return false;
  const { figure } = splitWording(cell, hasSign ? takeUnitAfterPrice : takeUnit);
  const { problem } = parsePrice(figure, ANY_CURRENCY_WITH_CENTS);
  return problem === undefined || problem === 'price_decimals';
}

/** Multipliers, names of money, and zeros typed as letters. */
const AMOUNT_WORDS =
  /(?<!\p{L})(k|mil|mill[oó]n(es)?|million|thousand|pesos|d[oó]lares|dollars|dll?s|mxn|usd|(?<=\d)o+)(?!\p{L})/giu;
const JOINING_WORDS = /\b(a|to|hasta|y|and|or?|de|entre|between|app?rox\w*)\b/gi;

/** "7 mil" and "4.5k por hora" are meant as prices, though neither can be read. "50 personas" and "50 a 100" may not be. */
export function isSpelledPrice(cell: Cell): boolean {
  if (typeof cell === 'number' || !/\d/.test(cell)) return false;
  const { figure } = splitWording(cell, takeUnit);
  const rest = figure.replace(AMOUNT_WORDS, '');
  return rest !== figure && !/\p{L}/u.test(rest.replace(JOINING_WORDS, '')) && !looksLikePrice(cell);
}

/** A sign or cents tell a price from a count or a code. */
export const looksLikeMoney = (cell: Cell) =>
  looksLikePrice(cell) && /\p{Sc}|[.,]\d\d$/u.test(cellText(cell));
