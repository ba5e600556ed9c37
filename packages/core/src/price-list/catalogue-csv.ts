import { inLanguage, type Locale, type Pair } from '../locale';
import { type Amount, roundAmount, sameAmount } from '../money/amount';
import type { Service } from '../records/kinds';
import { toCsv } from '../text/csv';
import type { PriceListField, PriceListSettings } from './schema';
import { keepAsText } from './text-mark';

type Column = PriceListField | keyof PriceListSettings | 'currency';

/** The export's columns in order. The reader knows an export by the same headings. */
export const CATALOGUE_HEADINGS = {
  name: ['Name', 'Nombre'],
  unitPrice: ['Price', 'Precio'],
  currency: ['Currency', 'Moneda'],
  unitLabel: ['Unit', 'Unidad'],
  description: ['Description', 'Descripción'],
  defaultSelected: ['Preselected', 'Preseleccionado'],
  required: ['Required', 'Obligatorio'],
  quantityFixed: ['Fixed quantity', 'Cantidad fija'],
  minQuantity: ['Minimum quantity', 'Cantidad mínima'],
  archived: ['Archived', 'Archivado'],
  category: ['Category', 'Categoría'],
  unitCost: ['Cost', 'Costo'],
  perHeads: ['Guests per unit', 'Invitados por unidad'],
  photoIds: ['Photos', 'Fotos'],
} satisfies Record<Column, Pair>;

const COLUMNS = Object.keys(CATALOGUE_HEADINGS) as Column[];
const YES: Pair = ['Yes', 'Sí'];

function cellsOf(service: Service, locale: Locale, currency: string): Record<Column, string> {
  const answer = (yes: boolean) => (yes ? inLanguage(YES, locale) : 'No');
  // A price set before a change of currency may have cents that the new one lacks. It is never rounded here.
  const exactly = (amount: Amount) => {
    const rounded = roundAmount(amount, currency);
    return sameAmount(rounded, amount) ? rounded : amount;
  };
  return {
    name: keepAsText(service.name),
    unitPrice: exactly(service.unitPrice),
    currency,
    unitLabel: keepAsText(service.unitLabel ?? ''),
    description: keepAsText(service.description ?? ''),
    defaultSelected: answer(service.defaultSelected),
    required: answer(service.required),
    quantityFixed: answer(service.quantityFixed),
    minQuantity: String(service.minQuantity ?? ''),
    archived: answer(service.archived),
    category: keepAsText(service.category ?? ''),
    unitCost: service.unitCost === null ? '' : exactly(service.unitCost),
    perHeads: String(service.perHeads ?? ''),
    photoIds: service.photoIds.join(' '),
  };
}

/** The catalogue as a CSV file that opens in Excel and imports back unchanged. */
export function catalogueCsv(services: Service[], locale: Locale, currency: string): string {
  const rows = services.map((service) => cellsOf(service, locale, currency));
  return toCsv([
    COLUMNS.map((column) => inLanguage(CATALOGUE_HEADINGS[column], locale)),
    ...rows.map((cells) => COLUMNS.map((column) => cells[column])),
  ]);
}
