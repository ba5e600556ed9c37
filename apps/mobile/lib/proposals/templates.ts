import {
  atTodaysPrices,
  type Brand,
  type Catalogue,
  type Line,
  type Offer,
  type Reusable,
  reusablePart,
} from '@sales-proposal/core';
import { randomUUID } from 'expo-crypto';

interface Start {
  /** The proposal as it was before any template. */
  offer: Offer;
  brand: Pick<Brand, 'defaultGreeting' | 'defaultTerms'>;
  catalogue: Catalogue;
}

/**
 * What a template brings to a proposal, at today's prices, and its lines whose service has been deleted or archived.
 * A greeting or terms that were already typed for this proposal stay.
 */
export function templateStart(template: Reusable, { offer, brand, catalogue }: Start) {
  const offered = new Set(catalogue.services.flatMap(({ id, archived }) => (archived ? [] : id)));
  const isGone = ({ serviceId }: Line) => serviceId !== null && !offered.has(serviceId);
  const started = {
    ...offer,
    ...reusablePart(template),
    notes: offer.notes === brand.defaultGreeting ? (template.notes ?? offer.notes) : offer.notes,
    terms: offer.terms === brand.defaultTerms ? (template.terms ?? offer.terms) : offer.terms,
    lines: template.lines.map((line) => ({ ...line, id: randomUUID() })),
  };
  const whole = reusablePart(atTodaysPrices(started, catalogue));
  return {
    whole,
    withoutGone: { ...whole, lines: whole.lines.filter((line) => !isGone(line)) },
    gone: whole.lines.filter(isGone),
  };
}
