import Big from 'big.js';
import { LIMITS } from '../limits';
import type { Parsed } from './parse';

const MAX_TYPED_LENGTH = 60;
const DECIMALS = 3;

/** A lone mark is always the decimal mark, so digits are grouped only beside one, as in 1,250.5. */
function readFactor(text: string) {
  const typed = text.trim();
  const [, whole = '', , fraction] =
    /^([1-9]\d{0,2}([.,])\d{3})(?!\2)[.,](\d{1,3})$/.exec(typed) ??
    /^(\d*)([.,])(\d{1,3})$/.exec(typed) ??
    [];
  if (fraction) return `0${whole.replace(/\D/, '')}.${fraction}`;
  return /^\d+$/.test(typed) ? typed : null;
}

/** Reads "12.5", "19,875" or "3.2 x 4.5". A product is rounded once, half up, to three decimals. */
export function parseMeasure(text: string): Parsed<{ measure: string }> {
  const refusal = { problem: 'measure_invalid' } as const;
  if (text.length > MAX_TYPED_LENGTH) return refusal;
  let product = new Big(1);
  for (const factor of text.split(/[x×*]/i).map(readFactor)) {
    if (factor === null) return refusal;
    product = product.times(factor);
  }
  const measure = product.round(DECIMALS, Big.roundHalfUp);
  return measure.gt(0) && measure.lte(LIMITS.measure) ? { measure: measure.toFixed() } : refusal;
}
