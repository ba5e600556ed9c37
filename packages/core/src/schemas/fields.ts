import Big from 'big.js';
import { isSupportedCountry } from 'libphonenumber-js/min';
import { z } from 'zod';
import { parseHexColor } from '../brand/colors';
import { isTimeZone } from '../dates/calendar';
import { LIMITS } from '../limits';
import { LOCALES } from '../locale';
import { CURRENCY_CODES } from '../money/currency-list';
import { exceedsPriceLimit } from '../money/reprice';
import { failsWith } from '../problems/issues';
import { isEmail } from '../text/email';
import { cleanContact, cleanText } from '../text/pasted';

// NUL and half an emoji cannot be stored as text in either database.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
const DECIMAL = /^\d{1,15}(\.\d{1,6})?$/;

export const text = (max: number, clean = cleanText) =>
  z
    .string()
    .overwrite(clean)
    .trim()
    .max(max)
    .refine((value) => !UNSTORABLE.test(value), failsWith('text_unreadable'));

/** Blank is stored as null, so that "nothing" has one spelling. */
export const optionalText = (max: number, clean = cleanText) =>
  text(max, clean)
    .nullable()
    .overwrite((value) => value || null);

/** A phone number or an e-mail, in any form. */
export const optionalContact = (max: number) => optionalText(max, cleanContact);

export const id = z.guid().toLowerCase();
export const instant = z.iso.datetime();
export const locale = z.enum(LOCALES);
export const quantity = z.int().min(1).max(LIMITS.quantity);

export const email = text(LIMITS.email, cleanContact)
  .refine(isEmail, failsWith('email_invalid'))
  .meta({ format: 'email' });

export const optionalEmail = optionalContact(LIMITS.email).refine(
  (value) => !value || isEmail(value),
  failsWith('email_invalid'),
);

export const calendarDate = z.iso
  .date({ abort: true })
  .refine((date) => date >= '1900' && date < '3000', failsWith('date_invalid'));

export const timeZone = z
  .string()
  .max(64, { abort: true })
  .refine(isTimeZone, failsWith('time_zone_invalid'));

export const currency = z
  .string()
  .toUpperCase()
  .refine((code) => CURRENCY_CODES.includes(code), failsWith('currency_invalid'));

export const country = z
  .string()
  .toUpperCase()
  .refine((code): boolean => isSupportedCountry(code), failsWith('country_invalid'));

// A host with a dot, and no user name before it that could pass for another host.
const WEB_ADDRESS = /^https?:\/\/[\p{L}\d-]+(\.[\p{L}\d-]+)+(:\d{1,5})?([/?#]\S*)?$/iu;

export const webAddress = text(LIMITS.link, cleanContact)
  .refine((value) => WEB_ADDRESS.test(value), failsWith('link_invalid'))
  .meta({ examples: ['https://example.com'] });

export const color = z
  .string()
  .refine((value) => parseHexColor(value) !== null, failsWith('color_invalid'))
  .overwrite((value) => parseHexColor(value) ?? value);

export const amount = z
  .string()
  .refine((value) => !value.startsWith('-'), failsWith('price_negative'))
  .refine((value) => DECIMAL.test(value), failsWith('price_invalid'))
  .refine((value) => !/\.\d\d0*[1-9]/.test(value), failsWith('price_decimals'))
  .meta({ examples: ['1740.00'] });

export const price = amount
  .refine((value) => !exceedsPriceLimit(value), failsWith('price_too_large'))
  .overwrite((value) => new Big(value).toFixed(2));

export const rate = z
  .string()
  .refine((value) => DECIMAL.test(value) && new Big(value).lte(1), failsWith('rate_invalid'))
  .overwrite((value) => new Big(value).toFixed())
  .meta({ examples: ['0.16'] });

export const exchangeRate = z
  .string()
  .refine((value) => DECIMAL.test(value) && new Big(value).gt(0), failsWith('exchange_rate_invalid'))
  .overwrite((value) => new Big(value).toFixed())
  .meta({ examples: ['17.5'] });

export const measure = z
  .string()
  .refine(
    (value) =>
      /^\d{1,15}(\.\d{1,3})?$/.test(value) && new Big(value).gt(0) && new Big(value).lte(LIMITS.measure),
    failsWith('measure_invalid'),
  )
  .overwrite((value) => new Big(value).toFixed())
  .meta({ examples: ['12.5'] });
