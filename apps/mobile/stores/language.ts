import { type Locale, LOCALES } from '@sales-proposal/core';
import { changeLanguage } from 'i18next';
import { create } from 'zustand';
import { deviceLocale } from '@/lib/i18n';
import { readStored, writeStored } from '@/lib/platform/secure-storage';

export type LanguageChoice = Locale | 'device';

const KEY = 'language';

export const useLanguage = create<{ choice: LanguageChoice; locale: Locale }>(() => ({
  choice: 'device',
  locale: deviceLocale(),
}));

async function speak(choice: LanguageChoice) {
  const locale = choice === 'device' ? deviceLocale() : choice;
  await changeLanguage(locale);
  useLanguage.setState({ choice, locale });
}

export async function restoreLanguage() {
  const stored = await readStored(KEY);
  await speak(LOCALES.find((locale) => locale === stored) ?? 'device');
}

export async function chooseLanguage(choice: LanguageChoice) {
  await writeStored(KEY, choice);
  await speak(choice);
}
