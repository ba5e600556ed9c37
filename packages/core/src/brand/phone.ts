import { getCountryForTimezone } from 'countries-and-timezones';
import { type CountryCode, isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { cleanContact } from '../text/pasted';

/** Where the business is: as it says, or else by its time zone. A zone of no country, such as UTC, gives Mexico. */
export function businessCountry(brand: { timeZone: string; country?: string | null }): CountryCode {
  const country = brand.country ?? getCountryForTimezone(brand.timeZone)?.id;
  return country && isSupportedCountry(country) ? country : 'MX';
}

/** Reads a typed number as "+52 442 123 4567". Without a country code it is taken as local to `country`. */
export function parsePhone(text: string, country: CountryCode): string | null {
  const digits = cleanContact(text).replace(/[\s().\u2010-\u2015-]/g, '');
  // Mexico dropped these dialling prefixes in 2019, but people still type them.
  const oldPrefix = country === 'MX' ? /^(\+?521|044|045|01)(?=\d{10}$)/ : /^\+521(?=\d{10}$)/;
  const number = parsePhoneNumberFromString(digits.replace(oldPrefix, '+52'), {
    defaultCountry: country,
    extract: false,
  });
  return number?.isValid() ? number.formatInternational() : null;
}
