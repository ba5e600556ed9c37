import type {
  Brand,
  ContentOf,
  EditBase,
  ErrorBody,
  Instant,
  OfferChange,
  PlainKind,
  RecordKind,
} from '@sales-proposal/core';

/** Images are uploaded beside the queue, and never changed. */
export type ChangedKind = Exclude<RecordKind, 'image'>;

type PlainChange<Kind extends PlainKind> =
  | { kind: Kind; action: 'create'; body: ContentOf<Kind> }
  | { kind: Kind; action: 'update'; body: Partial<ContentOf<Kind>> };

/** One write that the provider made on this phone. `label` names its record in the list of waiting changes. */
export type Change = { id: string; label: string } & (
  | { kind: 'provider'; action: 'update'; body: Partial<Brand> }
  | { [Kind in PlainKind]: PlainChange<Kind> }[PlainKind]
  | { kind: 'proposal'; action: 'create'; body: OfferChange }
  | { kind: 'proposal'; action: 'update'; body: OfferChange; base: EditBase }
  | { kind: 'proposal'; action: 'cancel' }
  | { kind: ChangedKind; action: 'delete' }
);

export type Refusal = ErrorBody & { status: number };

/** A change in the queue. */
export interface Entry {
  position: number;
  /** The idempotency key: the server answers a repeat with its first reply. */
  key: string;
  change: Change;
  madeAt: Instant;
  /** Once it is sent the server may have it, so it is never altered unless the server refuses it. */
  sent: boolean;
  refusal: Refusal | null;
}

/** Whether the server turned down what the change says, which an edit can mend, and not the change as such. */
export const isFixable = ({ refusal }: Entry) =>
  refusal !== null && refusal.status !== 404 && refusal.status !== 409;

/** A refused change stays in sight only while an edit could mend it. */
export const isShown = (entry: Entry) => !entry.refusal || isFixable(entry);

export const proposalLabel = ({ title, clientName }: OfferChange) => title || (clientName ?? '');

export const proposalCreation = (id: string, body: OfferChange): Change => ({
  kind: 'proposal',
  action: 'create',
  id,
  label: proposalLabel(body),
  body,
});

export const proposalEdit = (id: string, body: OfferChange, base: EditBase): Change => ({
  kind: 'proposal',
  action: 'update',
  id,
  label: proposalLabel(body),
  body,
  base,
});

/** The revision that a save of a proposal began from. A new proposal gets the first. */
export const baseRevision = (change: Change) => ('base' in change ? change.base.revision : 1);

/** Whether a new change may be merged into the last entry of its record. */
export function canMerge(entry: Entry, made: Change) {
  if (entry.change.action === 'cancel' || made.action === 'cancel') return false;
  // A waiting deletion wins over what follows it.
  if (!entry.refusal) return !entry.sent && entry.change.action !== 'delete';
  // A refused edit may be out of sight, so deleting its draft must not take it along.
  return !(made.kind === 'proposal' && made.action === 'delete' && entry.change.action === 'update');
}

/** One change with the effect of two to the same record, or null when together they come to nothing. */
export function combine(earlier: Change, later: Change): Change | null {
  if (later.action === 'delete') return earlier.action === 'create' ? null : later;
  if (!('body' in earlier) || !('body' in later)) return later;
  // The earlier one says whether the record is new and which revision the edit began from.
  return { ...earlier, label: later.label, body: { ...earlier.body, ...later.body } } as Change;
}
