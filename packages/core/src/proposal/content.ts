import { addDays, dayOf, type Instant } from '../dates/calendar';
import { roundAmount } from '../money/amount';
import { pickFields } from '../pick-fields';
import {
  type LineContent,
  lineContentSchema,
  type ProposalContent,
  proposalContentSchema,
} from '../schemas/proposal-content';
import type { Brand } from '../schemas/provider';
import type { Service } from '../schemas/service';

export const LINE_DEFAULTS = {
  serviceId: null,
  descriptionSnapshot: null,
  unitLabel: null,
  quantity: 1,
  required: false,
  preselected: false,
  quantityFixed: false,
  minQuantity: null,
  maxQuantity: null,
  groupName: null,
} satisfies Partial<LineContent>;

/** A new proposal's content. It snapshots the brand's settings, so that later changes to them alter no amount. */
export function blankContent(brand: Brand, now: Instant): ProposalContent {
  const { currency, taxRate, taxLabel, taxIncluded, locale, timeZone } = brand;
  return {
    clientName: '',
    clientEmail: null,
    clientPhone: null,
    clientCompany: null,
    title: '',
    eventDate: null,
    location: null,
    notes: null,
    terms: brand.defaultTerms,
    validUntil: addDays(dayOf(now, timeZone), brand.defaultValidityDays),
    currency,
    taxRate,
    taxLabel,
    taxIncluded,
    locale,
    timeZone,
    discountRate: null,
    depositRate: null,
    duplicateOf: null,
    lines: [],
  };
}

/** Only what the provider wrote: no history, link or client choices. */
export const contentOf = (proposal: ProposalContent): ProposalContent => ({
  ...pickFields(proposal, proposalContentSchema.shape),
  lines: proposal.lines.map((line) => pickFields(line, lineContentSchema.shape)),
});

export function lineFromService(service: Service, id: string, currency: string): LineContent {
  return {
    ...LINE_DEFAULTS,
    id,
    serviceId: service.id,
    nameSnapshot: service.name,
    descriptionSnapshot: service.description,
    unitLabel: service.unitLabel,
    unitPrice: roundAmount(service.unitPrice, currency),
    quantity: service.minQuantity ?? 1,
    required: service.required,
    preselected: service.required || service.defaultSelected,
    quantityFixed: service.quantityFixed,
    minQuantity: service.minQuantity,
  };
}

/** A copy with fresh validity. It keeps the original's currency, tax and terms. */
export function duplicateContent(
  original: ProposalContent & { id: string },
  { brand, now, newId }: { brand: Brand; now: Instant; newId: () => string },
): ProposalContent {
  const content = contentOf(original);
  return {
    ...content,
    duplicateOf: original.id,
    validUntil: addDays(dayOf(now, content.timeZone), brand.defaultValidityDays),
    lines: content.lines.map((line) => ({ ...line, id: newId() })),
  };
}
