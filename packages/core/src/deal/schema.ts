// A deal is a chain of proposals: a first version, then revisions that replace it and amendments to what was signed.
import { z } from 'zod';
import { LIMITS } from '../limits';
import { defaultsOf, isPublic } from '../records/fields';
import * as field from '../schemas/fields';

/** The part of an offer that says what it follows. A copy or a template follows nothing. */
export const successionSchema = z.object({
  replaces: field.id
    .nullable()
    .default(null)
    .describe('The version that this revises. Given when it is created.'),
  amends: field.id
    .nullable()
    .default(null)
    .describe('The signed proposal that this amends. Given when it is created.'),
  amendedTotal: isPublic(
    field.amount.nullable().default(null).describe('The signed total of what it amends. The server sets it.'),
  ),
  versionNote: isPublic(field.optionalText(LIMITS.message).default(null)),
  holdsClientChoices: z
    .boolean()
    .default(false)
    .describe(
      "Its lines already start from the client's choices. Otherwise those are carried over at sharing.",
    ),
});

export const NO_SUCCESSION = defaultsOf(successionSchema);

export const LOSS_REASONS = ['price', 'date', 'competitor', 'calledOff', 'noAnswer', 'other'] as const;
export type LossReason = (typeof LOSS_REASONS)[number];

const REPLY_KINDS = ['question', 'change', 'decline', 'renew'] as const;
export type ReplyKind = (typeof REPLY_KINDS)[number];

export const replyContentSchema = z.object({
  kind: z.enum(REPLY_KINDS),
  message: field.text(LIMITS.message).default(''),
  reason: z.enum(LOSS_REASONS).nullable().default(null).describe('Why the client declines.'),
});

export const cancellationSchema = z.object({
  lostReason: z.enum(LOSS_REASONS).nullable().default(null),
  lostNote: field.optionalText(LIMITS.message).default(null),
});
export type Cancellation = z.infer<typeof cancellationSchema>;

const laterVersion = field.id.nullable().default(null);

/** A proposal's place in its deal, and what the client has answered. Only the server sets these. */
export const dealHistorySchema = z.object({
  number: z.int().nullable().default(null).describe("The deal's, once this proposal is shared."),
  version: z.int().default(1),
  replacedBy: laterVersion,
  amendedBy: laterVersion.describe('The signed amendment that stands in for it.'),
  deal: z
    .object({
      id: field.id,
      sentAt: field.instant,
      firstTotal: field.amount,
      signedAt: field.instant.nullable(),
    })
    .nullable()
    .default(null)
    .describe(
      "On a later version: the first one's id, date and offered total, and when the deal was first signed.",
    ),
  ...cancellationSchema.shape,
  replyCount: z.int().default(0),
  lastReply: replyContentSchema.extend({ at: field.instant }).nullable().default(null),
  lastLateVisitAt: field.instant
    .nullable()
    .default(null)
    .describe('When the link was last opened after it expired.'),
});
