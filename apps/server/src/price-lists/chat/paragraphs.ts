import { isCapitals, speaksOfList } from '../rows/labels';
import { isAmountOnly } from '../rows/wording';
import { clip, type TextLine } from '../sheet';
import { type ChatLine, parseChatLine } from './parse-line';
import { plainLine } from './plain-line';

export type Entry = TextLine & ChatLine;

const isPriceAlone = ({ name, price }: Entry) =>
  price !== '' &&
  /^((precio|costo|inversi[oó]n|price|cost)( (total|final|especial))?|por s[oó]lo|s[oó]lo|only|)$/i.test(
    name,
  );

const isBold = ({ text }: Entry) => /^[^\p{L}\d*_#]*([*_]{1,2}[^\s*_].*[*_][^\p{L}\d]*|#+ .*)$/u.test(text);

export const isStressed = (entry: Entry) => isBold(entry) || isCapitals(entry.name);

/** A number with nothing to mark it as money may be part of a name or a detail: "Paquete 1", "Invitados: 100". */
const mayBeWords = (entry: Entry) =>
  !/[^\d.,]/.test(entry.price) && (entry.price === '' || !isPriceAlone(entry));

const isDetail = (entry: Entry) =>
  /^\s*([-–•·✅✔☑]|\* )/u.test(entry.text) ||
  isAmountOnly(entry.name) ||
  /^(incluye|includes)\b/i.test(entry.name);

const asWords = (entry: Entry): Entry =>
  entry.price
    ? { ...entry, name: plainLine(entry.text), price: '', unit: '', description: '', doubt: undefined }
    : entry;

/** Of the lines above a price, the one that names it: the last in bold, else the start of the nearest paragraph. */
function findName(above: Entry[]): number {
  const names = (entry: Entry) => !isDetail(entry);
  const bold = above.findLastIndex((entry) => isBold(entry) && names(entry));
  if (bold >= 0) return bold;
  const last = above.findLastIndex(names);
  let start = last < 0 ? above.length - 1 : last;
  while (start > 0 && above[start - 1]?.line === (above[start]?.line ?? 0) - 1) start--;
  return last < 0 ? start : above.findIndex((entry, index) => index >= start && names(entry));
}

const withDetails = (entry: Entry, details: string[]): Entry => ({
  ...entry,
  description: clip(details.filter(Boolean).join('\n')),
});

/** Reads each line, and joins a price on a line of its own to the lines around it: the name, and what it includes. */
export function toEntries(lines: TextLine[]): Entry[] {
  const entries: Entry[] = [];
  /** Entries before this index are settled, and name no later price. */
  let settled = 0;
  let paragraphEnd = -1;
  /** A price with no name above it suggests that each price comes before its name. */
  let mayLead = false;
  for (const line of lines) {
    let entry = { ...line, ...parseChatLine(line.text) };
    if (entry.doubt && isBold(entry) && mayBeWords(entry)) entry = asWords(entry);
    const open = entries[settled - 1];
    if (open && entry.line === paragraphEnd + 1 && !entry.price && isDetail(entry)) {
      entries[settled - 1] = withDetails(open, [open.description, entry.name]);
      paragraphEnd = entry.line;
    } else if (isPriceAlone(entry) && entries.length > settled) {
      const [first = entry, ...details] = entries
        .splice(settled + findName(entries.slice(settled).map(asWords)))
        .map(asWords);
      const named = { ...entry, line: first.line, name: first.name };
      if (mayLead) named.doubt ??= 'row_price_unsure';
      settled = entries.push(withDetails(named, [...details.map(({ name }) => name), entry.description]));
      paragraphEnd = entry.line;
    } else {
      entries.push(entry);
      mayLead ||= isPriceAlone(entry) && !entries.some((other) => other !== entry && other.price);
      // A sure price of three digits or more makes a service of its own line.
      const isOffer = entry.price !== '' && (!mayBeWords(entry) || (!entry.doubt && entry.price.length > 2));
      if (isOffer || speaksOfList(entry.name)) settled = entries.length;
    }
  }
  return entries;
}
