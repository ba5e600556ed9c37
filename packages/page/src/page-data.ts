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

/** The `data-text` marks under which the HTML shows a line's texts. */
export const textKeys = (index: number) => ({ name: `name${index}`, description: `about${index}` });

/**
 * Replaces each long text. They are most of a page's weight and already stand in the HTML,
 * so the server blanks them in the data and the script reads them back.
 */
export function mapLongTexts(data: PageData, textAt: (key: string) => string | null): PageData {
  const lines = data.proposal.lines.map((line, index) => ({
    ...line,
    nameSnapshot: textAt(textKeys(index).name) ?? '',
    descriptionSnapshot: textAt(textKeys(index).description),
  }));
  return { ...data, proposal: { ...data.proposal, notes: textAt('notes'), terms: textAt('terms'), lines } };
}

/** JSON that no text can break out of when it stands in a script element. */
export const serialisePageData = (data: PageData) =>
  JSON.stringify(mapLongTexts(data, () => null)).replace(/</g, '\\u003c');
