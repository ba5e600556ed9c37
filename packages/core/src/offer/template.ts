import { pick } from 'es-toolkit';
import type { z } from 'zod';
import { daysBetween } from '../dates/calendar';
import { LIMITS } from '../limits';
import { defaultsOf, pickFields } from '../records/fields';
import * as field from '../schemas/fields';
import { type Instalment, snapshotSchema } from '../schemas/pricing';
import { fold } from '../text/fold';
import { type Offer, offerSchema, termsSchema } from './offer';

/** Named one by one, so that a field added to offers never carries one client's details to the next. */
const reusableSchema = offerSchema
  .pick({
    notes: true,
    terms: true,
    coverId: true,
    coverFocus: true,
    headcount: true,
    discountRate: true,
    discountAmount: true,
    exchange: true,
    lines: true,
  })
  .extend(snapshotSchema.omit({ timeZone: true }).shape);
export type Reusable = z.infer<typeof reusableSchema>;

export const templateContentSchema = reusableSchema.extend({ name: field.text(LIMITS.title).min(1) });
export type TemplateContent = z.infer<typeof templateContentSchema>;

export const newTemplateSchema = templateContentSchema.extend({ id: field.id.optional() });

/** The part of an offer or a template that a template holds. */
export const reusablePart = (source: Reusable): Reusable => pickFields(source, reusableSchema.shape);

/** A fixed due date is one occasion's. It is kept as its distance from the event, where there is one. */
const undated = ({ instalments, eventDate }: Offer) =>
  instalments.map((instalment): Instalment => {
    const { label, rate, dueDate } = instalment;
    if (!dueDate) return instalment;
    const days = eventDate ? daysBetween(eventDate, dueDate) : Infinity;
    return {
      label,
      rate,
      dueDate: null,
      ...(Math.abs(days) <= LIMITS.daysFromEvent && { daysFromEvent: days }),
    };
  });

export const templateOf = (offer: Offer, name: string): TemplateContent => ({
  ...reusablePart(offer),
  instalments: undated(offer),
  name,
});

/** A copy with nothing of its client. The title goes too if it names them. */
export function forAnotherClient(offer: Offer): Offer {
  const namesClient = [offer.clientName, offer.clientCompany].some(
    (name) => name && fold(offer.title).includes(fold(name)),
  );
  return {
    ...defaultsOf(termsSchema),
    ...reusablePart(offer),
    ...pick(offer, ['validUntil', 'timeZone']),
    title: namesClient ? '' : offer.title,
    notes: null,
    instalments: undated(offer),
  };
}
