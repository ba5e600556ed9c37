import { type Locale, LOCALES } from '@sales-proposal/core';
import { changeLanguage } from 'i18next';
import { create } from 'zustand';
import { deviceLocale } from '@/lib/i18n';
import { readStored, writeStored } from '@/lib/platform/secure-storage';

export type LanguageChoice = Locale | 'device';

const KEY = 'language';

export const useLanguage = create<{ choice: LanguageChoice }>(() => ({ choice: 'device' }));

async function speak(choice: LanguageChoice) {
  useLanguage.setState({ choice });
  await changeLanguage(choice === 'device' ? deviceLocale() : choice);
}

export async function restoreLanguage() {
  const stored = await readStored(KEY);
  await speak(LOCALES.find((locale) => locale === stored) ?? 'device');
}

export async function chooseLanguage(choice: LanguageChoice) {
  await writeStored(KEY, choice);
  await speak(choice);
}
