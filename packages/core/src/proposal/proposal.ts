import { z } from 'zod';
import type { Agreement } from '../agreement/agreement';
import { price } from '../breakdown/price';
import type { Breakdown } from '../breakdown/schema';
import { endOfDay, type Instant } from '../dates/calendar';
import { dealHistorySchema } from '../deal/schema';
import { settleOffer } from '../offer/change';
import type { Offer } from '../offer/offer';
import { defaultsOf } from '../records/fields';
import { lineageField } from '../records/lineage';
import { EVENT_TYPES } from '../schemas/event';
import * as field from '../schemas/fields';
import { carrySelection, initialSelection, type Selection } from '../selection/selection';
import { asOf, type Status } from './status';

const milestone = field.instant.nullable().default(null);

/** What has happened to a proposal. Only the server sets these. */
export const historySchema = z.object({
  id: field.id,
  providerId: field.id,
  publicToken: z.string().nullable(),
  url: z.string().nullable().default(null).describe("The client's link, once shared."),
  revision: z.int32().default(1),
  createdAt: field.instant,
  updatedAt: field.instant,
  expiresAt: field.instant.describe('The first instant after validUntil in timeZone.'),
  sentAt: milestone,
  firstViewedAt: milestone,
  authorisedAt: milestone,
  cancelledAt: milestone,
  openCount: z.int().default(0),
  eventCount: z.int().default(0),
  // A newer server may know more types.
  lastEventType: z.enum(EVENT_TYPES).nullable().catch(null).default(null),
  lastEventAt: milestone,
  ...dealHistorySchema.shape,
  lineage: lineageField,
  seal: z
    .string()
    .optional()
    .describe('Lets the server take back the link and the agreement, should it lose them.'),
});

export interface Proposal extends z.infer<typeof historySchema> {
  status: Status;
  offer: Offer;
  selection: Selection;
  /** Once signed, the agreement's own. */
  breakdown: Breakdown;
  agreement: Agreement | null;
  /** The lines that the client has looked at. */
  reviewedLineIds: string[];
  /** By line id, or HEADCOUNT: the last edit after sharing that added the choice or reset it. */
  resetAtRevision: Record<string, number>;
}

export const withSelection = (proposal: Proposal, selection: Selection): Proposal => ({
  ...proposal,
  selection,
  breakdown: price(proposal.offer, selection),
});

function contentOf(written: Offer, now: Instant) {
  const offer = settleOffer(written);
  return { offer, expiresAt: endOfDay(offer.validUntil, offer.timeZone), updatedAt: now };
}

/** The proposal after a provider's edit. The server and an offline phone both use it, so they agree. */
export function withOffer(before: Proposal, written: Offer, now: Instant): Proposal {
  const edited = { ...before, ...contentOf(written, now) };
  if (!before.sentAt) return asOf(withSelection(edited, initialSelection(edited.offer)), now);

  const { selection, reset } = carrySelection(before.offer, before.selection, edited.offer);
  const resets = Object.fromEntries(reset.map((key) => [key, before.revision + 1]));
  return asOf(
    { ...withSelection(edited, selection), resetAtRevision: { ...before.resetAtRevision, ...resets } },
    now,
  );
}

const HISTORY_DEFAULTS = defaultsOf(historySchema);

export function createDraft(
  identity: Pick<Proposal, 'id' | 'providerId' | 'publicToken'>,
  written: Offer,
  now: Instant,
): Proposal {
  const content = contentOf(written, now);
  const selection = initialSelection(content.offer);
  return asOf(
    {
      ...HISTORY_DEFAULTS,
      ...identity,
      ...content,
      createdAt: now,
      selection,
      breakdown: price(content.offer, selection),
      agreement: null,
      reviewedLineIds: [],
      resetAtRevision: {},
    },
    now,
  );
}
