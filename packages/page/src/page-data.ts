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
