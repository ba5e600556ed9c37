import { field, LIMITS } from '@sales-proposal/core';
import type { Draft, PriceReading, ReadOptions, Remark } from '../rows/draft';
import { readPrice } from '../rows/price';
import { type StatedTax, statedTax } from '../rows/tax';
import { takeMinimum } from '../rows/tidy';
import { takeUnit } from '../rows/wording';
import { type Cell, cellText, LEADING_BULLET, rowText } from '../sheet';
import type { Column, GridRow, Table } from './columns';
import { doubtFinder, findCutPrice } from './doubts';
import { isExport, isYes, settingsReader } from './export-settings';
import { isCountHeading, isMinimumHeading, isSizeHeading } from './headings';
import type { Mapping } from './mapping';
import { areEqual } from './price-column';
import { sizeText } from './variants';

export interface TableOptions extends ReadOptions {
  separator?: string;
}

function missingColumn({ name, unitPrice }: Mapping): Remark | undefined {
  if (unitPrice === null) return { code: 'row_no_price_column', value: '' };
  return name === null ? { code: 'row_no_name_column', value: '' } : undefined;
}

/** "Precio por persona" gives its column a unit, and so does "100" along a row of "Invitados". */
function unitInHeading(price: Column | undefined, name: Column | undefined): string {
  if (name && price && isCountHeading(name.words) && /^\d+$/.test(price.heading))
    return sizeText(name, price.heading);
  return takeUnit(/\b(por|per) .*/i.exec(price?.heading ?? '')?.[0].toLowerCase() ?? '').unit;
}

/** A price's tax is stated by a column of Yes and No, by its heading or its twin's, or by the table's title. */
function taxReader(
  { lead }: Table,
  columns: Column[],
  price: Column | undefined,
): (cells: Cell[]) => StatedTax | undefined {
  const twins = price
    ? [price, ...columns.filter((column) => column.figureCount > 0 && areEqual(column, price))]
    : [];
  const stated = [...twins.map(({ heading }) => heading), ...lead.map(({ cells }) => rowText(cells))]
    .map(statedTax)
    .find(Boolean);
  const asked = columns.find(
    ({ heading, figureCount }) => figureCount === 0 && statedTax(heading) === 'included',
  );
  return (cells) => {
    const answer = asked && cellText(cells[asked.index]);
    if (!answer) return stated;
    return isYes(answer) ? 'included' : 'excluded';
  };
}

/** A price may have its minimum after it: "$190 por persona (mínimo 50)". */
function readPriceCell(cell: Cell, unit: string, currency: string): PriceReading & { minimum?: number } {
  const price = readPrice(cell, currency);
  if (!price.problem || typeof cell === 'number') return price;
  const { minimum, rest } = takeMinimum(
    cell,
    `${unit} ${/(por|per|\/|c\/u).*?(?=m[ií]n)/i.exec(cell)?.[0] ?? ''}`.trim(),
  );
  return minimum ? { ...readPrice(rest, currency), minimum } : price;
}

function figureDoubt(name: string, { amount }: PriceReading, cost?: PriceReading): Remark | undefined {
  if (amount === null) return undefined;
  // A formula gives zero where it has nothing to work on.
  if (Number(amount) === 0) return { code: 'row_zero', value: name };
  if (cost?.problem && /\p{N}/u.test(cost.problem.value))
    return { code: 'row_cost_unread', value: cost.problem.value };
  return Number(amount) < Number(cost?.amount) ? { code: 'row_below_cost', value: name } : undefined;
}

export function rowReader(
  table: Table,
  columns: Column[],
  mapping: Mapping,
  { currency, separator }: TableOptions,
) {
  const { headings, rows } = table;
  const at = (index: number | null) => columns.find((column) => column.index === index);
  const isFree = ({ index }: Column) => !Object.values(mapping).includes(index);
  const width =
    headings.length ||
    rows.reduce((least, { cells }) => (cells.length > 1 ? Math.min(least, cells.length) : least), Infinity);
  const priceColumn = mapping.unitPrice ?? -1;
  const columnUnit = unitInHeading(at(mapping.unitPrice), at(mapping.name));
  // Beside a total, hours and guests are how many are sold, not what one price covers.
  const isQuote = columns.some(({ kind, index }) => kind === 'total' && index !== priceColumn);
  const sizeColumn = isQuote
    ? undefined
    : columns.find(
        (column) => isFree(column) && isSizeHeading(column.words) && !column.words.startsWith('option'),
      );
  const minimumColumn = columns.find((column) => isFree(column) && isMinimumHeading(column.words));
  const findDoubt = doubtFinder(headings, priceColumn, currency);
  const readSettings = isExport(headings) ? settingsReader(headings) : undefined;
  const readTax = taxReader(table, columns, at(mapping.unitPrice));
  const problem = missingColumn(mapping);

  return ({ line, cells }: GridRow): Draft => {
    const text = (column: number | null) => (column === null ? '' : cellText(cells[column]).trim());
    // A name wrapped inside its cell belongs on one line, but an export comes back exactly as it left.
    const oneLine = (column: number | null) =>
      readSettings ? text(column) : text(column).replace(LEADING_BULLET, '').replace(/\s+/g, ' ');
    const [name, unit] = [oneLine(mapping.name), oneLine(mapping.unitLabel)];
    const cut = separator === ',' && !readSettings ? findCutPrice(cells, mapping, width) : undefined;
    const price =
      cut && (cut.isLikely || headings.length === 0)
        ? { amount: null, problem: { code: 'row_price_cut' as const, value: cut.value } }
        : readPriceCell(cells[priceColumn] ?? '', unit || columnUnit, currency);
    const cost = mapping.unitCost === null ? undefined : readPrice(cells[mapping.unitCost] ?? '', currency);
    const size = sizeColumn ? sizeText(sizeColumn, cells[sizeColumn.index]) : '';
    const draft: Draft = {
      line,
      source: rowText(cells),
      name,
      price,
      unitLabel:
        unit || price.unit || columnUnit || (size.length > LIMITS.unitLabel || !/\D/.test(size) ? '' : size),
      description: text(mapping.description),
      category: oneLine(mapping.category),
      unitCost: cost?.note?.code === 'row_other_currency' ? undefined : (cost?.amount ?? undefined),
      minQuantity: readSettings
        ? undefined
        : (price.minimum ??
          (minimumColumn && field.quantity.safeParse(Number(text(minimumColumn.index))).data)),
      tax: readTax(cells),
      problem,
      note:
        findDoubt(cells) ??
        (cut && { code: 'row_price_unsure', value: cut.value }) ??
        (readSettings ? undefined : figureDoubt(name, price, cost)),
      table: 0,
    };
    return Object.assign(draft, readSettings?.(cells));
  };
}
