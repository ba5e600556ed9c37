// Outside the code, in HTTP and on disk, a proposal is one flat record with the specification's names.
import { z } from 'zod';
import { type Authorisation, authorisationSchema, readAgreement } from '../agreement/agreement';
import { price } from '../breakdown/price';
import { totalsSchema } from '../breakdown/schema';
import {
  type Line,
  lineSchema,
  offerChangeSchema,
  publicLineSchema,
  publicTermsSchema,
  termsSchema,
} from '../offer/offer';
import { pickFields } from '../records/fields';
import { FORMAT, formatField, upgrade } from '../records/upgrade';
import * as field from '../schemas/fields';
import { choiceOn, HEADCOUNT, selectionIn } from '../selection/selection';
import { historySchema, type Proposal } from './proposal';
import { stageOf, STATUSES } from './status';

const choiceShape = { clientSelected: z.boolean(), clientQuantity: field.quantity };
const clientHeadcount = field.quantity.nullable().default(null);
const resetAtRevision = z
  .int()
  .optional()
  .describe("The last edit after sharing that added it or reset the client's choice.");

const writtenSchema = historySchema.extend({
  ...termsSchema.shape,
  format: formatField,
  clientHeadcount,
  headcountResetAtRevision: resetAtRevision,
  lines: z.array(
    lineSchema.extend({ ...choiceShape, proposalId: field.id, clientReviewed: z.boolean(), resetAtRevision }),
  ),
});

export const flatProposalSchema = writtenSchema.extend({
  ...totalsSchema.shape,
  status: z.enum(STATUSES),
  authorisation: authorisationSchema.nullable(),
});
export type FlatProposal = z.infer<typeof flatProposalSchema>;

// These run for every record that is read or written, so they use Object.assign: V8 takes ten times as long to add
// fields to an object that began as a spread.

function flatLine(line: Line, { id, selection, reviewedLineIds, resetAtRevision: resets }: Proposal) {
  const { selected, quantity } = choiceOn(selection, line);
  return Object.assign({}, line, {
    clientSelected: selected,
    clientQuantity: quantity,
    proposalId: id,
    clientReviewed: reviewedLineIds.includes(line.id),
    ...(resets[line.id] && { resetAtRevision: resets[line.id] }),
  });
}

function writtenPart(proposal: Proposal): z.infer<typeof writtenSchema> {
  const { offer, selection, resetAtRevision: resets } = proposal;
  return Object.assign(pickFields(proposal, historySchema.shape), pickFields(offer, termsSchema.shape), {
    format: FORMAT,
    clientHeadcount: selection.headcount,
    ...(resets[HEADCOUNT] && { headcountResetAtRevision: resets[HEADCOUNT] }),
    lines: offer.lines.map((line) => flatLine(line, proposal)),
  });
}

export const toFlat = (proposal: Proposal): FlatProposal =>
  Object.assign(writtenPart(proposal), pickFields(proposal.breakdown, totalsSchema.shape), {
    status: proposal.status,
    authorisation: proposal.agreement?.frozen ?? null,
  });

const storedSchema = writtenSchema.omit({ url: true, seal: true });

/** The flat record without what is derived at each read, or kept apart. */
export const toStored = (proposal: Proposal) => pickFields(writtenPart(proposal), storedSchema.shape);

// An authorisation is taken as it stands. It is checked as its agreement is read.
const readSchema = writtenSchema.extend({ authorisation: z.custom<Authorisation>().nullable() });

/** Reads a flat record of any format. Its status takes no account of the clock until `asOf` is applied. */
export function fromFlat(stored: unknown): Proposal {
  const flat = upgrade('proposal', readSchema, stored);
  const offer = Object.assign(pickFields(flat, termsSchema.shape), {
    lines: flat.lines.map((line) => pickFields(line, lineSchema.shape)),
  });
  const selection = selectionIn(flat);
  const agreement = flat.authorisation && readAgreement(flat.authorisation);
  const resets = [...flat.lines, { id: HEADCOUNT, resetAtRevision: flat.headcountResetAtRevision }];
  return Object.assign(pickFields(flat, historySchema.shape), {
    status: stageOf(flat),
    offer,
    selection,
    breakdown: agreement?.breakdown ?? price(offer, selection),
    agreement,
    reviewedLineIds: flat.lines.filter((line) => line.clientReviewed).map((line) => line.id),
    resetAtRevision: Object.fromEntries(
      resets.flatMap(({ id, resetAtRevision }) => (resetAtRevision ? [[id, resetAtRevision]] : [])),
    ),
  });
}

export const publicProposalSchema = publicTermsSchema.extend({
  ...historySchema.pick({ revision: true, number: true, version: true }).shape,
  clientHeadcount,
  headcountResetAtRevision: resetAtRevision,
  lines: z.array(publicLineSchema.extend({ ...choiceShape, resetAtRevision })),
});
export type PublicProposal = z.infer<typeof publicProposalSchema>;

/** What the client's page is given. */
export function publicProposal(proposal: Proposal): PublicProposal {
  const flat = writtenPart(proposal);
  return {
    ...pickFields(flat, publicProposalSchema.shape),
    lines: flat.lines.map((line) => pickFields(line, publicProposalSchema.shape.lines.element.shape)),
  };
}

export const newProposalSchema = offerChangeSchema.extend({ id: field.id.optional() });

export const editBaseSchema = z.object({ revision: z.int32(), status: z.enum(STATUSES) });
/** The state of the proposal that an edit began from. */
export type EditBase = z.infer<typeof editBaseSchema>;

export const proposalEditSchema = offerChangeSchema.extend(editBaseSchema.shape);
