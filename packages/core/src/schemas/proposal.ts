import { z } from 'zod';
import { LIMITS } from '../limits';
import { STATUSES } from '../proposal/status';
import { authorisationSchema } from './authorisation';
import { EVENT_TYPES } from './event';
import * as field from './fields';
import { lineContentSchema, proposalContentSchema, totalsSchema } from './proposal-content';

const lineInputSchema = lineContentSchema.partial().required({ nameSnapshot: true, unitPrice: true });

const proposalInputSchema = proposalContentSchema
  .extend({
    clientName: proposalContentSchema.shape.clientName.nullable(),
    title: proposalContentSchema.shape.title.nullable(),
    lines: z.array(lineInputSchema).max(LIMITS.lines),
  })
  .partial();
export type ProposalInput = z.infer<typeof proposalInputSchema>;

export const newProposalSchema = proposalInputSchema.extend({ id: field.id.optional() });

const editBaseSchema = z.object({ revision: z.int32(), status: z.enum(STATUSES) });
/** The state of the proposal that an edit began from. */
export type EditBase = z.infer<typeof editBaseSchema>;

export const proposalEditSchema = proposalInputSchema.extend(editBaseSchema.shape);

export const lineSchema = lineContentSchema.extend({
  proposalId: field.id,
  clientSelected: z.boolean(),
  clientQuantity: field.quantity,
  clientReviewed: z.boolean(),
  resetAtRevision: z
    .int()
    .optional()
    .describe("The last edit after sharing that added the line or reset the client's choice."),
});
export type Line = z.infer<typeof lineSchema>;

export const proposalSchema = proposalContentSchema.extend({
  ...totalsSchema.shape,
  ...editBaseSchema.shape,
  id: field.id,
  providerId: field.id,
  publicToken: z.string().nullable(),
  url: z.string().nullable().describe("The client's link, once shared."),
  lines: z.array(lineSchema),
  authorisation: authorisationSchema.nullable(),
  createdAt: field.instant,
  updatedAt: field.instant,
  expiresAt: field.instant.describe('The first instant after validUntil in timeZone.'),
  sentAt: field.instant.nullable(),
  firstViewedAt: field.instant.nullable(),
  authorisedAt: field.instant.nullable(),
  cancelledAt: field.instant.nullable(),
  openCount: z.int(),
  eventCount: z.int(),
  lastEventType: z.enum(EVENT_TYPES).nullable(),
  lastEventAt: field.instant.nullable(),
});
export type Proposal = z.infer<typeof proposalSchema>;
