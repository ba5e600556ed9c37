import { z } from 'zod';
import { chosenLines } from '../breakdown/price';
import { type Breakdown, totalsSchema } from '../breakdown/schema';
import { dealHistorySchema } from '../deal/schema';
import { publicLineSchema, type PublicOffer, publicOffer, publicTermsSchema } from '../offer/offer';
import { inputForm, pickFields } from '../records/fields';
import { formatField, upgrade, withFormat } from '../records/upgrade';
import * as field from '../schemas/fields';
import { groupOf } from '../selection/rules';
import type { Selection } from '../selection/selection';

const detail = z.string().nullable();
export const businessDetailsSchema = z.object({ legalName: detail, taxId: detail, address: detail });

const signedLineSchema = publicLineSchema.extend({ lineTotal: field.amount });

const signedTermsSchema = publicTermsSchema.extend({
  ...totalsSchema.shape,
  businessName: z.string(),
  businessDetails: businessDetailsSchema.nullable().default(null),
  revision: z.int(),
  ...dealHistorySchema.pick({ number: true, version: true }).shape,
  clientHeadcount: field.quantity.nullable().default(null),
});

/** An agreement as it was frozen. It keeps the format that it was signed in, so that its fingerprint holds for good. */
export const authorisationSchema = z.object({
  id: field.id,
  format: formatField.optional(),
  proposalId: field.id,
  signerName: z.string(),
  signerEmail: z.string(),
  signatureSvg: z.string(),
  selectedLinesJson: z.array(inputForm(signedLineSchema)),
  agreement: inputForm(signedTermsSchema).loose(),
  totalAtSigning: field.amount,
  ipHash: z.string(),
  copyKeyHash: z.string().optional().describe("SHA-256 of the key to the signer's own copy."),
  signedAt: field.instant,
  fingerprint: z.string().describe('SHA-256, in hex, of the other fields as canonical JSON (RFC 8785).'),
});
export type Authorisation = z.infer<typeof authorisationSchema>;

/** What anyone with the link may read of an agreement. Its offer holds only the lines that were chosen. */
export interface PublicAgreement {
  businessName: string;
  /** Null where they were not yet frozen with it. */
  businessDetails: z.infer<typeof businessDetailsSchema> | null;
  offer: PublicOffer;
  selection: Selection;
  breakdown: Breakdown;
  signerName: string;
  signedAt: string;
}

/** What was signed. No figure of it is ever worked out again. */
export interface Agreement extends PublicAgreement {
  /** With the signer's e-mail, the signature and the fingerprint. */
  frozen: Authorisation;
}

export const publicAgreement = ({ frozen, ...agreement }: Agreement): PublicAgreement => agreement;

type Signature = Pick<
  Authorisation,
  'id' | 'signerName' | 'signerEmail' | 'signatureSvg' | 'ipHash' | 'copyKeyHash' | 'signedAt'
>;

interface Signable extends Pick<
  PublicAgreement,
  'businessName' | 'businessDetails' | 'offer' | 'selection' | 'breakdown'
> {
  id: string;
  revision: number;
  number: number | null;
  version: number;
}

/** All of an authorisation but its fingerprint. */
export function freezeAgreement(
  proposal: Signable,
  signature: Signature,
): Omit<Authorisation, 'fingerprint'> {
  const { lines, ...terms } = publicOffer(proposal.offer);
  return withFormat({
    ...signature,
    proposalId: proposal.id,
    selectedLinesJson: chosenLines(proposal.breakdown.lines).map(({ line, quantity, amount }) => ({
      ...pickFields(line, publicLineSchema.shape),
      groupName: groupOf(line),
      quantity,
      lineTotal: amount,
    })),
    agreement: {
      ...terms,
      ...pickFields(proposal.breakdown, totalsSchema.shape),
      businessName: proposal.businessName,
      businessDetails: proposal.businessDetails,
      revision: proposal.revision,
      number: proposal.number,
      version: proposal.version,
      clientHeadcount: proposal.selection.headcount,
    },
    totalAtSigning: proposal.breakdown.total,
  });
}

const signedSchema = signedTermsSchema.extend({ lines: z.array(signedLineSchema) });

export function readAgreement(frozen: Authorisation): Agreement {
  const { agreement, selectedLinesJson: lines, format, signerName, signedAt } = frozen;
  const signed = upgrade('agreement', signedSchema, { ...agreement, lines, format });
  const priced = signed.lines.map(({ lineTotal, ...line }) => ({
    line,
    selected: true,
    quantity: line.quantity,
    amount: lineTotal,
  }));
  return {
    businessName: signed.businessName,
    businessDetails: signed.businessDetails,
    offer: publicOffer(signed),
    selection: {
      lines: Object.fromEntries(
        priced.map(({ line, selected, quantity }) => [line.id, { selected, quantity }]),
      ),
      headcount: signed.clientHeadcount,
    },
    breakdown: { ...pickFields(signed, totalsSchema.shape), lines: priced },
    signerName,
    signedAt,
    frozen,
  };
}
