// Any record's fields in words, for when the provider must see what a change holds or choose between two values.
import { field, formatDate, formatMoney, formatRate, type Line, TWO_THIRDS } from '@sales-proposal/core';
import { isPlainObject } from 'es-toolkit';
import { t } from 'i18next';
import { currentLocale } from '@/lib/i18n';
import { SYNC_TEXTS } from '@/locales/sync';

const MONEY = ['unitPrice', 'unitCost', 'discountAmount', 'total'];

export const isPictureField = (name: string) => /^(logo|cover|gallery|photo)Ids?$/.test(name);

export const isNamedField = (name: string): name is keyof typeof SYNC_TEXTS.fields =>
  name in SYNC_TEXTS.fields;

export const fieldName = (name: string) => t(`fields.${isNamedField(name) ? name : 'other'}`);

/** Text that the server refused may be no amount, rate or date, and is then shown as it was typed. */
function textInWords(name: string, text: string, currency: string) {
  if (MONEY.includes(name) && field.amount.safeParse(text).success) return formatMoney(text, currency);
  if (/rate$/i.test(name) && (text === TWO_THIRDS || field.rate.safeParse(text).success))
    return formatRate(text);
  if (/(Date|Until)$/.test(name) && field.calendarDate.safeParse(text).success)
    return formatDate(text, currentLocale());
  return text;
}

const lineInWords = (
  { nameSnapshot, descriptionSnapshot, quantity, unitPrice }: Partial<Line>,
  currency: string,
) =>
  [
    nameSnapshot,
    descriptionSnapshot,
    `${quantity ?? 1} × ${textInWords('unitPrice', unitPrice ?? '0', currency)}`,
  ]
    .filter(Boolean)
    .join(' · ');

export const isBlank = (value: unknown) =>
  value === null || value === undefined || value === '' || (Array.isArray(value) && value.length === 0);

export function valueInWords(name: string, value: unknown, currency: string): string {
  if (isBlank(value)) return t('conflict.empty');
  if (typeof value === 'boolean') return t(value ? 'conflict.yes' : 'conflict.no');
  if (isPictureField(name)) return t('conflict.pictures', { count: [value].flat().length });
  if (Array.isArray(value)) return value.map((item) => valueInWords(name, item, currency)).join('\n');
  if (!isPlainObject(value)) return textInWords(name, String(value), currency);
  if (name === 'lines') return lineInWords(value, currency);
  return Object.entries(value)
    .flatMap(([part, inner]) => (isBlank(inner) ? [] : valueInWords(part, inner, currency)))
    .join(' · ');
}
