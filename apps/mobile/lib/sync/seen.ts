// An edit or a deletion says which values its author saw, so that the server lets it replace no others.
import { brandSchema, PLAIN_KINDS, UNTYPED_FIELDS } from '@sales-proposal/core';
import { omit, pick } from 'es-toolkit';
import type { Change, Fields } from './change';
import type { SyncedKind } from './kinds';

const SHAPES: Partial<Record<SyncedKind, object>> = {
  provider: brandSchema.shape,
  ...Object.fromEntries(Object.entries(PLAIN_KINDS).map(([kind, { content }]) => [kind, content.shape])),
};

/** Whether two phones' edits to a record of this kind merge by field. */
export const mergesByField = (kind: string) => kind in SHAPES;

export const contentOf = (kind: SyncedKind, record: object) =>
  pick(record as Fields, Object.keys(SHAPES[kind] ?? {}));

export const typedFields = (fields: Fields): Fields => omit(fields, UNTYPED_FIELDS);

/** What the server is to check: of an edit the fields that it sets, and of a deletion all. */
export function seenToSend(change: Change) {
  if (!change.seen) return {};
  return { seen: typedFields('body' in change ? pick(change.seen, Object.keys(change.body)) : change.seen) };
}
