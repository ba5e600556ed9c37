import { declaresForeignCurrency } from '../rows/currency-marks';
import type { Draft, Reading } from '../rows/draft';
import { readPrice } from '../rows/price';
import { clip, type TextLine } from '../sheet';
import { type ChatLine, parseChatLine } from './parse-line';

type Entry = TextLine & ChatLine;

const isPriceAlone = ({ name, price }: Entry) =>
  price !== '' && /^(precio|costo|inversi[oó]n|price|cost|)$/i.test(name);

const namesTheList = ({ name }: Entry) => /\b(precios|tarifas|prices|price list|rates)\b/i.test(name);

/** Joins a price on a line of its own to the lines just above it: first the name, then what it includes. */
function joinParagraphs(entries: Entry[]): Entry[] {
  const joined: Entry[] = [];
  for (const entry of entries) {
    const above: Entry[] = [];
    while (isPriceAlone(entry)) {
      const last = joined.at(-1);
      if (!last || last.price || namesTheList(last) || last.line !== entry.line - above.length - 1) break;
      above.push(last);
      joined.pop();
    }
    const [first, ...details] = above.reverse();
    const description = clip(
      [...details.map(({ name }) => name), entry.description].filter(Boolean).join('\n'),
    );
    joined.push(first ? { ...entry, line: first.line, name: first.name, description } : entry);
  }
  return joined;
}

function isTitle(entry: Entry, firstPricedLine: number): boolean {
  if (entry.price) return false;
  if (/:[*_]*$/.test(entry.text)) return true;
  // "Fotografía - a consultar" is a service without a price, even at the top.
  return entry.line < firstPricedLine && (namesTheList(entry) || !/(: | [-–—] )/.test(entry.name));
}

function toDraft({ line, text, name, price, unit, description, doubt }: Entry, currency: string): Draft {
  const draft = { line, source: text, name, unitLabel: unit, description };
  if (doubt === 'row_several_prices')
    return { ...draft, price: { amount: null }, problem: { code: doubt, value: text } };
  const code = declaresForeignCurrency(description, currency) ? 'row_other_currency' : doubt;
  return { ...draft, price: readPrice(price, currency), note: code && { code, value: text } };
}

/** Reads prices as people write them in a message. */
export function readChat(lines: TextLine[], currency: string): Reading {
  const entries = joinParagraphs(lines.map((line) => ({ ...line, ...parseChatLine(line.text) })));
  const firstPricedLine = entries.find(({ price }) => price)?.line ?? Infinity;
  const reading: Reading = { drafts: [], skipped: [] };
  for (const entry of entries) {
    if (isTitle(entry, firstPricedLine)) reading.skipped.push({ line: entry.line, text: entry.text });
    else reading.drafts.push(toDraft(entry, currency));
  }
  return reading;
}
