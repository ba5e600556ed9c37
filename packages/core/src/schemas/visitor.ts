import { z } from 'zod';
import { replyContentSchema } from '../deal/schema';
import { LIMITS, SIGNATURE_BOX } from '../limits';
import { failsWith } from '../problems/issues';
import { hasStroke, SIGNER_NAME_MIN } from '../agreement/signature';
import { authorisationSchema } from '../agreement/agreement';
import * as field from './fields';

const sessionId = field.text(64).min(1);

const chosenAt = z.int32().optional().describe('The revision on which the visitor chose.');

const visitEventSchema = z.union([
  z.object({ type: z.literal('opened') }),
  z.object({ type: z.literal('line_viewed'), lineId: field.id }),
  z.object({
    type: z.literal('selection_changed'),
    lineId: field.id,
    selected: z.boolean(),
    quantity: field.quantity.optional(),
    revision: chosenAt,
  }),
  z.object({ type: z.literal('selection_changed'), headcount: field.quantity, revision: chosenAt }),
]);
export type VisitEvent = z.infer<typeof visitEventSchema>;

export const visitReportSchema = z.object({
  sessionId,
  events: z.array(visitEventSchema).max(LIMITS.eventsPerRequest),
});
export type VisitReport = z.infer<typeof visitReportSchema>;

export const replySchema = replyContentSchema.extend({ sessionId, lineId: field.id.nullish() });
export type Reply = z.infer<typeof replySchema>;

const point = z.tuple([
  z.number().min(0).max(SIGNATURE_BOX.width),
  z.number().min(0).max(SIGNATURE_BOX.height),
]);

// The points are counted before each is checked, so that a huge signature is refused quickly.
const strokes = z.preprocess(
  (value, context) => {
    if (Array.isArray(value) && value.flat().length > LIMITS.signaturePoints)
      context.addIssue({ code: 'custom', ...failsWith('too_large') });
    return value;
  },
  z.array(z.array(point)).max(LIMITS.strokes).refine(hasStroke, failsWith('signature_missing')),
);

export const signingSchema = z.object({
  sessionId,
  signerName: field.text(LIMITS.name).min(SIGNER_NAME_MIN),
  signerEmail: field.email,
  strokes,
  lines: z
    .array(z.object({ id: field.id, quantity: field.quantity }))
    .max(LIMITS.lines)
    .refine((lines) => lines.length > 0, failsWith('lines_missing')),
  headcount: field.quantity.nullish().describe("Left out, it is the provider's own."),
  copyKey: z
    .string()
    .regex(/^[A-Za-z\d]{32,64}$/)
    .optional()
    .describe("Random, and known only to the signer's browser. It opens the PDF with the signature."),
  expectedTotal: field.amount,
  revision: z.int32(),
});
export type Signing = z.infer<typeof signingSchema>;

export const receiptSchema = authorisationSchema.pick({
  signerName: true,
  totalAtSigning: true,
  signedAt: true,
});
export type Receipt = z.infer<typeof receiptSchema>;
