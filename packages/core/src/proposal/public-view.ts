import type { Authorisation } from '../schemas/authorisation';
import type { Line, Proposal } from '../schemas/proposal';
import type { Provider } from '../schemas/provider';

// Anyone with the link can read these. Each field is named, so that a new private one stays private.

const publicLine = (line: Line) => ({
  id: line.id,
  nameSnapshot: line.nameSnapshot,
  descriptionSnapshot: line.descriptionSnapshot,
  unitLabel: line.unitLabel,
  unitPrice: line.unitPrice,
  quantity: line.quantity,
  required: line.required,
  preselected: line.preselected,
  quantityFixed: line.quantityFixed,
  minQuantity: line.minQuantity,
  maxQuantity: line.maxQuantity,
  groupName: line.groupName,
  clientSelected: line.clientSelected,
  clientQuantity: line.clientQuantity,
  resetAtRevision: line.resetAtRevision ?? 0,
});
export type PublicLine = ReturnType<typeof publicLine>;

export const publicProposal = (proposal: Proposal) => ({
  revision: proposal.revision,
  clientName: proposal.clientName,
  clientCompany: proposal.clientCompany,
  title: proposal.title,
  eventDate: proposal.eventDate,
  location: proposal.location,
  notes: proposal.notes,
  terms: proposal.terms,
  validUntil: proposal.validUntil,
  currency: proposal.currency,
  taxRate: proposal.taxRate,
  taxLabel: proposal.taxLabel,
  taxIncluded: proposal.taxIncluded,
  discountRate: proposal.discountRate,
  depositRate: proposal.depositRate,
  locale: proposal.locale,
  timeZone: proposal.timeZone,
  lines: proposal.lines.map(publicLine),
});
export type PublicProposal = ReturnType<typeof publicProposal>;

/** `logoUrl` is where this page's reader can load the logo from. */
export const publicBrand = (provider: Provider, logoUrl: string | null) => ({
  businessName: provider.businessName,
  primaryColor: provider.primaryColor,
  accentColor: provider.accentColor,
  logoUrl,
  logoShape: provider.logoShape,
  contactPhone: provider.contactPhone,
  contactWhatsApp: provider.contactWhatsApp,
  contactEmail: provider.contactEmail,
});
export type PublicBrand = ReturnType<typeof publicBrand>;

export const publicAuthorisation = ({
  signerName,
  signedAt,
  agreement,
  selectedLinesJson,
}: Authorisation) => ({
  signerName,
  signedAt,
  agreement,
  selectedLinesJson,
});
