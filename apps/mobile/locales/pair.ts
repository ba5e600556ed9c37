import type { Locale } from '@sales-proposal/core';

/** A text in English and in Mexican Spanish. They stand together so that neither can be left out. */
export type Pair = readonly [english: string, spanish: string];

export type Pairs = Record<string, Record<string, Pair>>;

export const inLanguage = ([english, spanish]: Pair, locale: Locale) =>
  locale === 'es-MX' ? spanish : english;
