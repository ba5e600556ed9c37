import { addDays, dayOf, type Instant } from '../dates/calendar';
import { NO_SUCCESSION } from '../deal/schema';
import { roundAmount } from '../money/amount';
import { defaultsOf, pickFields } from '../records/fields';
import type { Service } from '../records/kinds';
import { snapshotSchema } from '../schemas/pricing';
import type { Brand } from '../schemas/provider';
import { serviceLineSchema } from '../schemas/service';
import { type Line, LINE_DEFAULTS, type Offer, termsSchema } from './offer';

const TERMS_DEFAULTS = defaultsOf(termsSchema);

/** A new offer. It snapshots the brand's settings, so that later changes to them alter no amount. */
export const blankOffer = (brand: Brand, now: Instant): Offer => ({
  ...TERMS_DEFAULTS,
  ...pickFields(brand, snapshotSchema.shape),
  notes: brand.defaultGreeting,
  terms: brand.defaultTerms,
  validUntil: addDays(dayOf(now, brand.timeZone), brand.defaultValidityDays),
  lines: [],
});

export const lineFromService = (service: Service, id: string, currency: string): Line => ({
  ...LINE_DEFAULTS,
  ...pickFields(service, serviceLineSchema.shape),
  id,
  serviceId: service.id,
  nameSnapshot: service.name,
  descriptionSnapshot: service.description,
  section: service.category,
  unitPrice: roundAmount(service.unitPrice, currency),
  quantity: service.minQuantity ?? 1,
  preselected: service.required || service.defaultSelected,
});

/** A copy with fresh validity. It keeps the original's currency, tax and terms. */
export const duplicateOffer = (
  { id, offer }: { id: string; offer: Offer },
  { brand, now, newId }: { brand: Brand; now: Instant; newId: () => string },
): Offer => ({
  ...offer,
  ...NO_SUCCESSION,
  duplicateOf: id,
  conflictsWith: null,
  validUntil: addDays(dayOf(now, offer.timeZone), brand.defaultValidityDays),
  lines: offer.lines.map((line) => ({ ...line, id: newId() })),
});
