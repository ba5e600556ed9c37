// Writes core's currency, country and time-zone tables. They ship as data because phones lack the Intl parts that hold them.
import { writeFileSync } from 'node:fs';
import currencyCodes from 'currency-codes';
import { getCountries } from 'libphonenumber-js/min';

// ISO 4217 also lists metals, funds and test codes, which nobody quotes in.
const NOT_MONEY = /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;
const currencies = currencyCodes.data.filter(({ code }) => !NOT_MONEY.test(code));
const codes = currencies.map(({ code }) => code);

function symbolOf(currency: string) {
  const format = new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  });
  return format.formatToParts(1).find((part) => part.type === 'currency')?.value ?? currency;
}

function namesIn(locale: string) {
  const names = new Intl.DisplayNames(locale, { type: 'currency' });
  return Object.fromEntries(
    codes.map((code) => [code, names.of(code)?.replace(/^./, (first) => first.toUpperCase())]),
  );
}

function countriesIn(locale: string) {
  const names = new Intl.DisplayNames(locale, { type: 'region' });
  return Object.fromEntries(getCountries().map((code) => [code, names.of(code)]));
}

const tables = {
  'country-names': { 'en-US': countriesIn('en-US'), 'es-MX': countriesIn('es-MX') },
  'currency-codes': codes,
  'currencies-without-cents': currencies.filter(({ digits }) => digits === 0).map(({ code }) => code),
  'currency-symbols': Object.fromEntries(
    codes.filter((code) => symbolOf(code) !== code).map((code) => [code, symbolOf(code)]),
  ),
  'currency-names': { 'en-US': namesIn('en-US'), 'es-MX': namesIn('es-MX') },
  'time-zones': Intl.supportedValuesOf('timeZone'),
};

for (const [name, table] of Object.entries(tables)) {
  writeFileSync(
    new URL(`../packages/core/src/reference/${name}.json`, import.meta.url),
    `${JSON.stringify(table)}\n`,
  );
}
