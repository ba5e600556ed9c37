import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Reads a typed number as "+52 442 123 4567". Without a country code it is taken as local to `region`, then to Mexico. */
export function parsePhone(text: string, region: string | null): string | null {
  // Mexico dropped these dialling prefixes in 2019, but people still type them.
  const current = text
    .replace(/[\s().-]/g, '')
    .replace(/^\+?521(?=\d{10}$)/, '+52')
    .replace(/^(044|045|01)(?=\d{10}$)/, '+52');
  const countries = region && isSupportedCountry(region) ? [region, 'MX' as const] : ['MX' as const];
  const readings = countries.map((defaultCountry) =>
    parsePhoneNumberFromString(current, { defaultCountry, extract: false }),
  );
  return readings.find((number) => number?.isValid())?.formatInternational() ?? null;
}
