// What the provider sees is the server's last copy with this phone's queued changes laid over it, one by one.
import {
  blankOffer,
  brandSchema,
  changeOffer,
  createDraft,
  DEFAULT_BRAND,
  defaultsOf,
  fromFlat,
  type ImageRecord,
  imageSchema,
  inputForm,
  type Instant,
  type OfferChange,
  offerChangeSchema,
  PLAIN_KINDS,
  type PlainKind,
  type Proposal,
  type Provider,
  providerSchema,
  RECORD_KINDS,
  type RecordOf,
  upgrade,
  withFormat,
  withOffer,
} from '@sales-proposal/core';
import { mapValues } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { baseRevision, type Entry } from './change';

export type Records = { provider: Provider; proposal: Proposal; image: ImageRecord } & {
  [Kind in PlainKind]: RecordOf<Kind>;
};
export type SyncedKind = keyof Records;

interface Rules<Item> {
  /** Where the server keeps one. */
  path: (id: string) => string;
  /** Reads a record as any release of the server gave it. */
  read: (stored: unknown) => Item;
  /** The body of a queued change. */
  change: z.ZodType<object>;
  /** The record after a queued change, or nothing where there then is none. */
  overlay: (record: Item | undefined, entry: Entry, providerId: string) => Item | undefined;
}

function plainRules(kind: PlainKind): Rules<RecordOf<PlainKind>> {
  const { plural, record: schema, content, change } = PLAIN_KINDS[kind];
  const defaults = defaultsOf<z.ZodRawShape>(content);
  return {
    path: (id) => `/${plural}/${id}`,
    read: (stored) => upgrade(kind, schema, stored),
    change,
    overlay(record, { change }, providerId) {
      if (!('body' in change)) return undefined;
      if (change.action === 'update') return record && ({ ...record, ...change.body } as typeof record);
      return (
        record ??
        (withFormat({ ...defaults, ...change.body, id: change.id, providerId }) as RecordOf<PlainKind>)
      );
    },
  };
}

const providerRules: Rules<Provider> = {
  path: () => '/provider',
  read: (stored) => upgrade('provider', providerSchema, stored),
  change: inputForm(brandSchema),
  overlay: (provider, { change }) => provider && { ...provider, ...('body' in change && change.body) },
};

/** The offer after a save. One made by an earlier release lacks the later fields, which stay as the proposal has them. */
export const offerAfter = (change: OfferChange, proposal: Proposal | undefined, now: Instant) =>
  changeOffer(proposal?.offer ?? blankOffer(DEFAULT_BRAND, now), change, randomUUID);

const proposalRules: Rules<Proposal> = {
  path: (id) => `/${RECORD_KINDS.proposal.plural}/${id}`,
  read: fromFlat,
  change: offerChangeSchema,
  overlay(proposal, { change, madeAt }, providerId) {
    if (change.kind !== 'proposal' || change.action === 'delete') return undefined;
    if (!proposal) {
      if (change.action !== 'create') return undefined;
      const identity = { id: change.id, providerId, publicToken: null };
      return createDraft(identity, offerAfter(change.body, proposal, madeAt), madeAt);
    }
    // The server will refuse this edit, so it must not hide what was signed even for a moment.
    if (proposal.authorisedAt || proposal.cancelledAt) return proposal;
    if (change.action === 'cancel')
      return { ...proposal, status: 'cancelled', cancelledAt: madeAt, updatedAt: madeAt };
    // With this phone's offer goes the revision that it began from, so that a further edit overwrites nothing unseen.
    const edited = withOffer(proposal, offerAfter(change.body, proposal, madeAt), madeAt);
    // It is no copy that the server has named, so it has no lineage.
    return { ...edited, revision: baseRevision(change), lineage: undefined };
  },
};

/** The feed tells which images the server has. No change to one is ever queued. */
const imageRules: Rules<ImageRecord> = {
  path: (id) => `/${RECORD_KINDS.image.plural}/${id}`,
  read: (stored) => upgrade('image', imageSchema, stored),
  change: z.never(),
  overlay: (image) => image,
};

export const KINDS = {
  ...mapValues(PLAIN_KINDS, (_declared, kind) => plainRules(kind)),
  provider: providerRules,
  proposal: proposalRules,
  image: imageRules,
} as { [Kind in SyncedKind]: Rules<Records[Kind]> };
