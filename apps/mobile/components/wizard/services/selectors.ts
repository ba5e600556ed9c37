import { type Line, lineAtCataloguePrice, type Section, sectionsOf } from '@sales-proposal/core';
import { placesIn } from '@/lib/proposals/line-sections';
import { currentProvider } from '@/stores/account';
import { findService } from '@/stores/catalogue';
import type { Wizard, WizardState } from '@/stores/wizard';

const worked = new WeakMap<object, Section<Line>[]>();

/** Worked out once for each edit, however many rows ask. */
export function sectionsIn({ breakdown, offer }: WizardState) {
  const sections = worked.get(breakdown) ?? sectionsOf(breakdown.lines, offer.currency);
  worked.set(breakdown, sections);
  return sections;
}

export const sectionNamed = (state: WizardState, name: string | null) =>
  sectionsIn(state).find((section) => section.name === name);

/** The lines in the order of the client's page. */
export const linesShown = (state: WizardState) =>
  sectionsIn(state).flatMap(({ lines }) => lines.map(({ line }) => line));

export const placesOf = (state: WizardState) => placesIn(sectionsIn(state));

export const offerIn = (wizard: Wizard) => wizard.store.getState().offer;

/** What the catalogue asks for a line's service, in the proposal's currency. */
export function cataloguePriceOf(wizard: Wizard, { id, serviceId }: Line) {
  const service = findService(serviceId);
  return service && lineAtCataloguePrice(service, id, currentProvider().currency, offerIn(wizard))?.unitPrice;
}
