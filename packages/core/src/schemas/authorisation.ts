import { z } from 'zod';
import * as field from './fields';
import { lineContentSchema, proposalContentSchema, totalsSchema } from './proposal-content';

export const signedLineSchema = lineContentSchema
  .pick({
    id: true,
    nameSnapshot: true,
    descriptionSnapshot: true,
    unitLabel: true,
    unitPrice: true,
    quantity: true,
  })
  .extend({
    lineTotal: field.amount,
    groupName: z.string().nullish().describe('The group it was chosen from. Older records lack it.'),
  });
export type SignedLine = z.infer<typeof signedLineSchema>;

/** Everything but the lines that stood on the page when the client signed. */
const agreementSchema = proposalContentSchema
  .omit({ clientEmail: true, clientPhone: true, duplicateOf: true, lines: true })
  .extend({ businessName: z.string(), revision: z.int(), ...totalsSchema.shape });
export type Agreement = z.infer<typeof agreementSchema>;

export const authorisationSchema = z.object({
  id: field.id,
  proposalId: field.id,
  signerName: z.string(),
  signerEmail: z.string(),
  signatureSvg: z.string(),
  selectedLinesJson: z.array(signedLineSchema),
  agreement: agreementSchema,
  totalAtSigning: field.amount,
  ipHash: z.string(),
  signedAt: field.instant,
});
export type Authorisation = z.infer<typeof authorisationSchema>;
