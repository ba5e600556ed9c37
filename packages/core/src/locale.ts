import { isolate } from './text/isolate';

export const LOCALES = ['es-MX', 'en-US'] as const;
export type Locale = (typeof LOCALES)[number];

/** Picks our locale from language tags in order of preference, such as a phone's or an Accept-Language list. */
export function preferredLocale(tags: readonly string[], fallback: Locale = 'en-US'): Locale {
  for (const tag of tags) {
    const language = tag.trim().toLowerCase().split(/[-_;]/)[0];
    const match = LOCALES.find((locale) => locale.startsWith(`${language}-`));
    if (match) return match;
  }
  return fallback;
}

/** A text in English and in Mexican Spanish. They stand together so that neither can be left out. */
export type Pair = readonly [english: string, spanish: string];

export const inLanguage = ([english, spanish]: Pair, locale: Locale) =>
  locale === 'es-MX' ? spanish : english;

/** Fills `{slots}` in one pass, so braces or `$` in a user's text stay as typed. */
export const fill = (template: string, values: Record<string, string | number>) =>
  template.replace(/\{(\w+)\}/g, (slot, key: string) => isolate(String(values[key] ?? slot)));
