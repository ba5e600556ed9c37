import { type Locale, LOCALES, preferredLocale } from '@sales-proposal/core/locale';
import { describeProblem, type ProblemCode } from '@sales-proposal/core/messages';
import i18next, { init } from 'i18next';
import { declareLanguage, deviceLanguages } from '@/lib/platform/host';
import { BLANK_START, type Texts, textsIn } from '@/locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

export const deviceLocale = () => preferredLocale(deviceLanguages());

export const currentLocale = () => i18next.language as Locale;

/** One of the messages that the app shares with the server. */
export const problemText = (code: ProblemCode) => describeProblem(code, currentLocale());

i18next.on('languageChanged', declareLanguage);
void init({
  lng: deviceLocale(),
  // Every text exists in both languages, so a lookup has nowhere else to try.
  load: 'currentOnly',
  fallbackLng: false,
  resources: Object.fromEntries(LOCALES.map((locale) => [locale, { translation: textsIn(locale) }])),
  // React already shows every value as text.
  interpolation: { escapeValue: false, prefix: BLANK_START },
  initAsync: false,
  showSupportNotice: false,
});
