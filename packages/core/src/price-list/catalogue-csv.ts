import type { Locale } from '../locale';
import { roundAmount, sameAmount } from '../money/amount';
import type { Service } from '../records/kinds';
import { toCsv } from '../text/csv';
import type { PriceListField, PriceListSettings } from './schema';
import { keepAsText } from './text-mark';

type Column = Exclude<PriceListField, 'category' | 'unitCost'> | keyof PriceListSettings | 'currency';

/** The export's columns in order. The reader knows an export by the same headings. */
export const CATALOGUE_HEADINGS = {
  name: { 'en-US': 'Name', 'es-MX': 'Nombre' },
  unitPrice: { 'en-US': 'Price', 'es-MX': 'Precio' },
  currency: { 'en-US': 'Currency', 'es-MX': 'Moneda' },
  unitLabel: { 'en-US': 'Unit', 'es-MX': 'Unidad' },
  description: { 'en-US': 'Description', 'es-MX': 'Descripción' },
  defaultSelected: { 'en-US': 'Preselected', 'es-MX': 'Preseleccionado' },
  required: { 'en-US': 'Required', 'es-MX': 'Obligatorio' },
  quantityFixed: { 'en-US': 'Fixed quantity', 'es-MX': 'Cantidad fija' },
  minQuantity: { 'en-US': 'Minimum quantity', 'es-MX': 'Cantidad mínima' },
  archived: { 'en-US': 'Archived', 'es-MX': 'Archivado' },
} satisfies Record<Column, Record<Locale, string>>;

const COLUMNS = Object.keys(CATALOGUE_HEADINGS) as Column[];
const YES: Record<Locale, string> = { 'en-US': 'Yes', 'es-MX': 'Sí' };

function cellsOf(service: Service, locale: Locale, currency: string): Record<Column, string> {
  const answer = (yes: boolean) => (yes ? YES[locale] : 'No');
  // A price set before a change of currency may have cents that the new one lacks. It is never rounded here.
  const rounded = roundAmount(service.unitPrice, currency);
  return {
    name: keepAsText(service.name),
    unitPrice: sameAmount(rounded, service.unitPrice) ? rounded : service.unitPrice,
    currency,
    unitLabel: keepAsText(service.unitLabel ?? ''),
    description: keepAsText(service.description ?? ''),
    defaultSelected: answer(service.defaultSelected),
    required: answer(service.required),
    quantityFixed: answer(service.quantityFixed),
    minQuantity: String(service.minQuantity ?? ''),
    archived: answer(service.archived),
  };
}

/** The catalogue as a CSV file that opens in Excel and imports back unchanged. */
export function catalogueCsv(services: Service[], locale: Locale, currency: string): string {
  const rows = services.map((service) => cellsOf(service, locale, currency));
  return toCsv([
    COLUMNS.map((column) => CATALOGUE_HEADINGS[column][locale]),
    ...rows.map((cells) => COLUMNS.map((column) => cells[column])),
  ]);
}
