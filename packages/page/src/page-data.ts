import {
  type Breakdown,
  type CalendarDate,
  type Locale,
  type PageImages,
  price,
  type PublicBrand,
  type PublicOffer,
  type PublicProposal,
  type Selection,
  selectionIn,
  type Totals,
} from '@sales-proposal/core';
import type { Words } from './words';

export const ROOT_ID = 'page';
export const DATA_ID = 'data';
export const SIGN_FORM_ID = 'sign';
export const RECORD_ID = 'record';
export const REPLY_ID = 'reply';
export const EXPIRED_ID = 'expired';
/** The row with which a phone's first screen ends. */
export const FOLD_ID = 'fold';

/** Each date of an offer, as the reader's language writes it. */
export type WrittenDates = Record<CalendarDate, string>;

export const priced = (proposal: PublicProposal, selection: Selection): Chosen => ({
  proposal,
  selection,
  breakdown: price(proposal, selection),
});

export const asServed = (proposal: PublicProposal) => priced(proposal, selectionIn(proposal));

/** The offer with the client's choices so far, and what they come to. */
export interface Chosen {
  proposal: PublicProposal;
  selection: Selection;
  breakdown: Breakdown;
}

/** All that the script needs to carry on from the server's HTML. */
export interface PageData {
  brand: Pick<PublicBrand, 'businessName' | 'logoUrl' | 'logoShape' | 'about' | 'galleryIds'>;
  proposal: PublicProposal;
  coverId: string | null;
  images: PageImages;
  dates: WrittenDates;
  words: Words;
  isPreview: boolean;
  /** The preview has none. */
  pdfPath?: string;
  /** On a revision: what the provider changed, which no later choice alters. */
  revised?: { version: number; sentences: string[]; total: string };
  /** On an amendment: what was signed, which every choice is compared with. */
  amended?: Pick<PageData, 'proposal' | 'dates'>;
}

/** encodeURIComponent throws on half an emoji, and WhatsApp may show a plus for a space. */
export const asChatText = (text: string) =>
  String(new URLSearchParams({ text })).slice('text='.length).replace(/\+/g, '%20');

export const pdfPathOf = (url: string) => `${new URL(url).pathname}/pdf`;

export const writeDates = (
  { eventDate, validUntil, locale }: PublicOffer,
  { schedule }: Totals,
  format: (date: CalendarDate, locale: Locale) => string,
): WrittenDates =>
  Object.fromEntries(
    [eventDate, validUntil, ...schedule.map(({ dueDate }) => dueDate)].flatMap((date) =>
      date ? [[date, format(date, locale)]] : [],
    ),
  );

/** Gives JSON that no text can break out of when it stands in a script element. */
export const writePageData = (data: PageData) => JSON.stringify(data).replace(/</g, '\\u003c');

/** A signed page has none. */
export const readPageData = (page: Document) =>
  JSON.parse(page.getElementById(DATA_ID)?.textContent ?? 'null') as PageData | null;
