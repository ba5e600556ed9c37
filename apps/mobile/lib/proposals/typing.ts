import { type Line, listedPriceOf, type Offer } from '@sales-proposal/core';
import type { HeadcountFormValues } from './headcount-form';
import type { LineFormValues } from './line-form';

export interface Mistyped {
  text: string;
  message: string;
}

export type SheetText =
  | { kind: 'line'; line: Line; values: LineFormValues }
  | { kind: 'group'; lineId: string; name: string }
  | { kind: 'section'; section: string | null; name: string }
  | { kind: 'headcount'; values: HeadcountFormValues };

/** Text in the wizard that is no part of the offer yet. It is kept on the phone, and never sent. */
export interface Typing {
  /** Text that is no valid value, by the path of its field. */
  mistyped: Partial<Record<string, Mistyped>>;
  /** What stands in the open sheet. */
  sheet: SheetText | null;
}

export const NO_TYPING: Typing = { mistyped: {}, sheet: null };

export const holdsText = ({ mistyped, sheet }: Typing) => sheet !== null || Object.keys(mistyped).length > 0;

/** A line's field is named by the line's id, which survives reordering. Any other path is the field's name. */
export const linePath = (id: string, field: string) => `lines.${id}.${field}`;

export const HEADCOUNT_PATH = 'headcount.value';

export function lineAt({ lines }: Offer, path: string) {
  const id = path.split('.')[1];
  return lines.find((line) => line.id === id);
}

/** What a line's field shows. A measured or tied line has no field for its quantity. */
function shownOn(line: Line, field: string) {
  if (field === 'unitPrice') return listedPriceOf(line);
  if (field === 'measure') return line.measure?.amount;
  return field === 'quantity' && (line.measure ?? line.perHeads) ? undefined : line[field as keyof Line];
}

function valueAt(offer: Offer, path: string) {
  const [name, , field] = path.split('.');
  if (!field) return offer[name as keyof Offer];
  // Rows of other lists go by position and have no line, so their text stays until their sheet moves it.
  const line = lineAt(offer, path);
  return line && shownOn(line, field);
}

/** Mistyped text goes once an edit has given its field another value, or removed its line. */
export const typingAfter = (typing: Typing, before: Offer, after: Offer): Typing => ({
  ...typing,
  mistyped: Object.fromEntries(
    Object.entries(typing.mistyped).filter(([path]) => valueAt(before, path) === valueAt(after, path)),
  ),
});

export function withMistyped(typing: Typing, path: string, entry: Mistyped | null): Typing {
  const { [path]: _replaced, ...others } = typing.mistyped;
  return { ...typing, mistyped: entry ? { ...others, [path]: entry } : others };
}
