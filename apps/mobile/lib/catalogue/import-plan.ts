import {
  type Amount,
  changeByRate,
  fold,
  type ImportedService,
  type PriceList,
  type PriceListRow,
  type Rate,
  removeTax,
  type Service,
} from '@sales-proposal/core';

export interface PlannedRow extends PriceListRow {
  index: number;
  /** What would be saved. Null on a row that cannot be taken. */
  service: ImportedService | null;
  /** The price of the existing service that this row would update. */
  currentPrice: Amount | undefined;
  /** With tax taken out: what the client pays once it is added again, which can miss the listed price by a cent. */
  withTaxAgain: Amount | null;
}

/** Works out what importing each row would do to the catalogue. `taxToRemove` is set when the prices include tax. */
export function planImport(
  { rows }: PriceList,
  catalogue: Service[],
  currency: string,
  taxToRemove: Rate | null,
): PlannedRow[] {
  const prices = new Map(catalogue.map((service) => [fold(service.name), service.unitPrice]));
  return rows.map((row, index) => {
    const currentPrice = prices.get(fold(row.name));
    if (row.problem || row.unitPrice === null)
      return { ...row, index, currentPrice, service: null, withTaxAgain: null };

    const unitPrice = taxToRemove ? removeTax(row.unitPrice, taxToRemove, currency) : row.unitPrice;
    // A plain price list says nothing by leaving a cell empty. Only our own export means "none" by it.
    const given = (text: string | null) => (row.settings ? text : (text ?? undefined));
    const service = {
      name: row.name,
      unitPrice,
      unitLabel: given(row.unitLabel),
      description: given(row.description),
      ...(currentPrice === undefined && { defaultSelected: true }),
      ...row.settings,
    };
    return {
      ...row,
      index,
      currentPrice,
      service,
      withTaxAgain: taxToRemove && changeByRate(unitPrice, taxToRemove, currency),
    };
  });
}
