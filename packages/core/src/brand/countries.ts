import { getCountries, getCountryCallingCode } from 'libphonenumber-js/min';
import type { Brand } from '../schemas/provider';
import COUNTRY_NAMES from '../reference/country-names.json' with { type: 'json' };
import { fold } from '../text/fold';

/** The countries whose phone numbers can be read, by name. */
export function countriesIn(locale: Brand['locale']) {
  const names: Record<string, string> = COUNTRY_NAMES[locale];
  return getCountries()
    .map((code) => ({ code, name: names[code] ?? code, prefix: `+${getCountryCallingCode(code)}` }))
    .sort((one, other) => (fold(one.name) < fold(other.name) ? -1 : 1));
}
