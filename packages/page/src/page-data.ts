import type { CalendarDate, Locale, PublicProposal } from '@sales-proposal/core';
import type { Words } from './words';

export const ROOT_ID = 'page';
export const DATA_ID = 'data';
export const SIGN_FORM_ID = 'sign';
export const RECORD_ID = 'record';

export interface WrittenDates {
  eventDate: string | null;
  validUntil: string | null;
}

/** All that the script needs to carry on from the server's HTML. */
export interface PageData {
  businessName: string;
  proposal: PublicProposal;
  dates: WrittenDates;
  words: Words;
  isPreview: boolean;
}

export const writeDates = (
  { eventDate, validUntil, locale }: Pick<PublicProposal, 'eventDate' | 'validUntil' | 'locale'>,
  format: (date: CalendarDate, locale: Locale) => string,
): WrittenDates => ({
  eventDate: eventDate && format(eventDate, locale),
  validUntil: format(validUntil, locale),
});

/** Gives JSON that no text can break out of when it stands in a script element. */
export const writePageData = (data: PageData) => JSON.stringify(data).replace(/</g, '\\u003c');

/** A signed page has none. */
export const readPageData = (page: Document) =>
  JSON.parse(page.getElementById(DATA_ID)?.textContent ?? 'null') as PageData | null;
