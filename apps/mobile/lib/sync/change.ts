import type {
  Brand,
  ContentOf,
  EditBase,
  ErrorBody,
  Instant,
  OfferChange,
  PlainKind,
  ProblemCode,
  Proposal,
  RecordKind,
} from '@sales-proposal/core';
import { compact, omit, pick } from 'es-toolkit';

/** Images are uploaded beside the queue, and never changed. */
export type ChangedKind = Exclude<RecordKind, 'image'>;

type PlainChange<Kind extends PlainKind> =
  | { kind: Kind; action: 'create'; body: ContentOf<Kind> }
  | { kind: Kind; action: 'update'; body: Partial<ContentOf<Kind>> };

export type Fields = Record<string, unknown>;

/** One write that the provider made on this phone. */
export type Change = {
  id: string;
  /** Names its record in the list of waiting changes. */
  label: string;
  /** The brand or plain record as its author saw it. A form gives it as it was opened; otherwise it is as shown now. */
  seen?: Fields;
  /** On a creation that was edited after a try that may have arrived: what that try held. */
  firstTried?: Fields;
  /** It began from the record as shown. A wizard's save, unlike it, carries on from a refused edit that is out of sight. */
  fromShown?: true;
} & (
  | { kind: 'provider'; action: 'update'; body: Partial<Brand> }
  | { [Kind in PlainKind]: PlainChange<Kind> }[PlainKind]
  | { kind: 'proposal'; action: 'create'; body: OfferChange }
  | { kind: 'proposal'; action: 'update'; body: OfferChange; base: EditBase }
  | { kind: 'proposal'; action: 'cancel' }
  | { kind: 'proposal'; action: 'delete'; base: EditBase }
  | { kind: ChangedKind; action: 'delete' }
);

export type Refusal = ErrorBody & { status: number };

/** One that the phone arrived at itself. It is put into words when it is shown. */
export const localRefusal = (status: number, code: ProblemCode): Refusal => ({ status, code, message: '' });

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

export const proposalDeletion = ({ id, offer, revision, status }: Proposal): Change => ({
  kind: 'proposal',
  action: 'delete',
  id,
  label: proposalLabel(offer),
  base: { revision, status },
});

/**
 * A base that no proposal has, for a change to one that has been deleted since. A restore may bring it back with other
 * text under the same revision.
 */
export const NO_REVISION = 0;

/** The revision that a save of a proposal began from. A new proposal gets the first. */
export const baseRevision = (change: Change) => ('base' in change ? change.base.revision : 1);

/** The records that a change builds on: its own, and for a new version of a deal the one that it follows. */
export const idsBuiltOn = (change: Change) =>
  change.kind === 'proposal' && change.action === 'create'
    ? compact([change.id, change.body.replaces ?? change.body.amends])
    : [change.id];

/** Refused text that no form shows waits for the provider's choice, so later changes neither join nor replace it. */
export const standsApart = (entry: Entry) =>
  !isShown(entry) && entry.change.kind !== 'proposal' && 'body' in entry.change;

/** One that waits or keeps failing still stands, so nothing that follows it takes its place. */
export const isPendingDeletion = (entry: Entry) => entry.change.action === 'delete' && isShown(entry);

/** Whether a new change may be merged into the last entry of its record. */
export function canMerge(entry: Entry, made: Change) {
  if (entry.change.action === 'cancel' || made.action === 'cancel') return false;
  if (isPendingDeletion(entry) || (made.fromShown && !isShown(entry))) return false;
  if (!entry.refusal) return !entry.sent;
  // A refused edit may be out of sight, so deleting its draft must not take it along.
  return !(made.kind === 'proposal' && made.action === 'delete' && entry.change.action === 'update');
}

/** What the other phone's values are checked against. For the fields that the earlier change set, that is what it saw. */
function seenBefore(earlier: Change, { seen }: Change) {
  if (!seen || earlier.action !== 'update') return {};
  const set = Object.keys(earlier.body);
  return { seen: { ...omit(seen, set), ...pick(earlier.seen ?? {}, set) } };
}

/** What an earlier try at a creation may have left on the server, or on another phone if the server then lost it. */
function firstTryOf({ change, refusal }: Entry): Fields | undefined {
  if (change.action !== 'create') return undefined;
  return change.firstTried ?? (refusal && refusal.status !== 400 ? change.body : undefined);
}

/** One change with the effect of an entry and a later change to its record, or null when they come to nothing. */
export function combine(entry: Entry, later: Change): Change | null {
  const [earlier, firstTried] = [entry.change, firstTryOf(entry)];
  if (later.action === 'delete')
    return earlier.action === 'create' && !firstTried ? null : { ...later, ...seenBefore(earlier, later) };
  if (!('body' in earlier) || !('body' in later)) return later;
  // The earlier one says whether the record is new and which revision the edit began from.
  const body = { ...earlier.body, ...later.body };
  return { ...earlier, ...seenBefore(earlier, later), label: later.label, body, firstTried } as Change;
}
