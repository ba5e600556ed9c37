import type { Locale } from '../locale';
import codes from '../reference/currency-codes.json' with { type: 'json' };
import names from '../reference/currency-names.json' with { type: 'json' };

export const CURRENCY_CODES: readonly string[] = codes;

export const currencyName = (currency: string, locale: Locale) =>
  (names[locale] as Record<string, string>)[currency] ?? currency;
