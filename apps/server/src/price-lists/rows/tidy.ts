import { fold, LIMITS, truncate } from '@sales-proposal/core';
import type { Draft } from './draft';
import { statedTax, withoutTaxWords } from './tax';

const MINIMUM =
  /\(?(?<!\p{L})(?:(?:pedido|compra) )?(?:m[ií]nim[oa]|minimum|m[ií]n\.?)(?: (?:de|of))?:? ?([1-9]\d{0,3})(?![\d%]|[.,]\d)(?: ?(\p{L}+[23]?)\.?)?(?=\)|$|[,;.\n])\)?/iu;
const PEOPLE = /\b(persona|invitad|comensal|pax|pp|p\/p|guest|people|person|head)/;
const PIECES = /\b(pieza|pza|pz|unidad|c\/u|piece|pc|unit|each|ea\b)/;

const trimEdges = (text: string) =>
  text.replace(/^[\s,;:.–—-]+|[\s,;:–—-]+$/g, '').replace(/ +([ ,;.])/g, '$1');

/** "Mínimo 4 horas" bounds the quantity of something priced by the hour, and not of something priced by the event. */
function countsUnits(counted: string, unitLabel: string): boolean {
  const [noun, unit] = [fold(counted), fold(unitLabel)];
  if (!noun || (PIECES.test(noun) && (!unit || PIECES.test(unit)))) return true;
  return PEOPLE.test(noun) ? PEOPLE.test(unit) : unit.includes(noun.slice(0, 3).replace(/s$/, ''));
}

/** Splits "Taquiza (mínimo 50)" into its minimum and the rest. */
export function takeMinimum(text: string, unitLabel: string): { minimum?: number; rest: string } {
  const [phrase, minimum, counted = ''] = (/m[ií]n/i.test(text) && MINIMUM.exec(text)) || [];
  if (!phrase || !countsUnits(counted, unitLabel)) return { rest: text };
  return { minimum: Number(minimum), rest: trimEdges(text.replace(phrase, '')) };
}

/** Cuts at the end of a word where it can. */
export function cutName(name: string, limit: number = LIMITS.name): [string, string] {
  const start = name.length > limit ? truncate(name, limit) : name;
  if (start === name) return [name, ''];
  const space = name.lastIndexOf(' ', start.length);
  const end = space > limit / 2 ? space : start.length;
  return [trimEdges(name.slice(0, end)), name.slice(end).trim()];
}

/** Moves what a row's texts say of its tax and its minimum into fields of their own. */
export function tidy(draft: Draft): void {
  // An export comes back exactly as it left.
  if (draft.settings || draft.price.amount === null) return;
  draft.tax = statedTax(draft.source) ?? draft.tax;
  const { unitLabel } = draft;
  for (const field of ['name', 'unitLabel', 'description'] as const) {
    const untaxed = withoutTaxWords(draft[field]);
    const { minimum, rest } = takeMinimum(untaxed === draft[field] ? untaxed : trimEdges(untaxed), unitLabel);
    draft[field] = rest;
    draft.minQuantity ??= minimum;
  }
}
