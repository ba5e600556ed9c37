import { declaresForeignCurrency } from '../rows/currency-marks';
import { type Draft, excerpt, type Reading } from '../rows/draft';
import { speaksOfList } from '../rows/labels';
import { readPrice } from '../rows/price';
import { isAmountOnly } from '../rows/wording';
import { PICTURE_ROWS, type TextLine } from '../sheet';
import { type Entry, isStressed, toEntries } from './paragraphs';

const PAYMENT_AFTER =
  /^(de (anticipo|apartado|enganche|dep[oó]sito|descuento)|deposit|retainer|down payment|off)\b/i;

function isTitle(entry: Entry, firstPricedLine: number): boolean {
  if (entry.price) return false;
  if (/:[*_]*$/.test(entry.text) || speaksOfList(entry.name)) return true;
  // "Fotografía - a consultar" is a service without a price, even at the top.
  return entry.line < firstPricedLine && !/(: | [-–—] )/.test(entry.name);
}

/** A line that stands out, right above prices. One alone at the top is the title of the whole list. */
function findHeadings(entries: Entry[]): Set<Entry> {
  const headings = entries.filter(
    (entry, index) =>
      !entry.price &&
      entries[index + 1]?.price &&
      (isStressed(entry) || /:[*_]*$/.test(entry.text)) &&
      !/: | [-–—] /.test(entry.name),
  );
  const first = entries.findIndex(({ price }) => price);
  const isTitleOnly =
    headings.length === 1 && headings[0] === entries[first - 1] && !isAmountOnly(entries[first]?.name ?? '');
  return new Set(isTitleOnly ? [] : headings);
}

function toDraft(entry: Entry, heading: string, currency: string): Draft {
  const { line, text, name, price, unit, description, doubt } = entry;
  // Under "Paquete 1", "4 horas $5,000" is one size of that package.
  const names =
    heading && isAmountOnly(name) ? { name: `${heading} (${name})` } : { name, category: heading };
  const draft = { line, source: text, ...names, unitLabel: unit, description };
  if (doubt === 'row_several_prices')
    return { ...draft, price: { amount: null }, problem: { code: doubt, value: text } };
  // "Con $2,000 de anticipo" and "A $300 deposit" say what they are only after the figure.
  const isTerms = price && PAYMENT_AFTER.test(description);
  const code = declaresForeignCurrency(description, currency) ? 'row_other_currency' : doubt;
  return {
    ...draft,
    price: readPrice(price, currency),
    problem: isTerms ? { code: 'row_terms', value: text } : undefined,
    note: code && { code, value: text },
  };
}

/** Reads prices as people write them in a message. */
export function readChat(lines: TextLine[], currency: string): Reading {
  const entries = toEntries(lines);
  const firstPricedLine = entries.find(({ price }) => price)?.line ?? Infinity;
  const headings = findHeadings(entries);
  const rows = lines.slice(0, PICTURE_ROWS).map(({ line, text }) => ({ line, cells: [excerpt(text)] }));
  const picture = { columns: [{ index: 0, heading: null }], rows };
  const reading: Reading = { drafts: [], skipped: [], picture, questions: [] };
  let heading = '';
  for (const entry of entries) {
    if (headings.has(entry)) heading = speaksOfList(entry.name) ? '' : entry.name;
    if (headings.has(entry) || isTitle(entry, firstPricedLine))
      reading.skipped.push({ line: entry.line, text: entry.text });
    else reading.drafts.push(toDraft(entry, heading, currency));
  }
  return reading;
}
