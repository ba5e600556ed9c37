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

export const brandTaxOf = ({ taxRate }: Provider): BrandTax | undefined =>
  taxRate && !isZero(taxRate) ? { rate: taxRate, isIncluded: false } : undefined;

/** Takes the tax out of a listed price, or puts it in for a brand whose prices include it. */
export const toBrandTax = (price: Amount, { rate, isIncluded }: BrandTax, currency: string) =>
  (isIncluded ? changeByRate : removeTax)(price, rate, currency);
