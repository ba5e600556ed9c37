import {
  describeIssue,
  describeProblem,
  type Locale,
  LOCALES,
  preferredLocale,
  type ProblemCode,
} from '@sales-proposal/core';
import { getLocales } from 'expo-localization';
import i18next, { use as addPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { z } from 'zod';
import { declareLanguage } from '@/lib/platform/host';
import { BLANK_START, type Texts, textsIn } from '@/locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

export const deviceLocale = () => preferredLocale(getLocales().map((locale) => locale.languageTag));

export const currentLocale = () => i18next.language as Locale;

/** One of the messages that the app shares with the server. */
export const problemText = (code: ProblemCode) => describeProblem(code, currentLocale());

i18next.on('languageChanged', declareLanguage);
void addPlugin(initReactI18next).init({
  lng: deviceLocale(),
  resources: Object.fromEntries(LOCALES.map((locale) => [locale, { translation: textsIn(locale) }])),
  // React already shows every value as text.
  interpolation: { escapeValue: false, prefix: BLANK_START },
  initAsync: false,
  showSupportNotice: false,
});

z.config({ customError: (issue) => describeIssue(issue, currentLocale()) });
