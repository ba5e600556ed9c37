import { type Amount, isZero, type Rate } from '../money/amount';
import { changeByRate, removeTax } from '../money/reprice';
import type { Provider } from '../schemas/provider';
import type { PriceListQuery, PriceListQuestion } from './schema';

/** The price column that a query gives for each table. */
export function chosenPrices({ unitPrice, prices }: PriceListQuery): Map<number, number> {
  const pairs = prices?.split(',').map((pair) => pair.split(':').map(Number) as [number, number]);
  const chosen = new Map(pairs);
  return unitPrice === undefined ? chosen : chosen.set(0, unitPrice);
}

/** The query that also answers a question. Another sheet has other columns, so it starts afresh. */
export function withAnswer(
  query: PriceListQuery,
  { kind, table = 0 }: Pick<PriceListQuestion, 'kind' | 'table'>,
  value: number,
): PriceListQuery {
  if (kind === 'sheet') return { sheet: value };
  if (kind === 'tax') return { ...query, tax: value };
  if (table === 0) return { ...query, unitPrice: value };
  const pairs = [...chosenPrices({ prices: query.prices }).set(table, value)];
  return { ...query, prices: pairs.map((pair) => pair.join(':')).join(',') };
}

/** How a brand keeps the prices of its catalogue. */
export interface BrandTax {
  rate: Rate;
  isIncluded: boolean;
}

export const brandTaxOf = ({ taxRate, pricesIncludeTax }: Provider): BrandTax | undefined =>
  taxRate && !isZero(taxRate) ? { rate: taxRate, isIncluded: pricesIncludeTax } : undefined;

/** Takes the tax out of a listed price, or puts it in for a brand whose prices include it. */
export const toBrandTax = (price: Amount, { rate, isIncluded }: BrandTax, currency: string) =>
  (isIncluded ? changeByRate : removeTax)(price, rate, currency);

/** A spreadsheet's name for a column: 0 is A, and 26 is AA. */
export const columnLetters = (index: number): string =>
  (index < 26 ? '' : columnLetters(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));
