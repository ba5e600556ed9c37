import { isForeignMark, markIn } from '../rows/currency-marks';
import type { ReadOptions } from '../rows/draft';
import { looksLikeMoney, looksLikePrice } from '../rows/price';
import { statedTax } from '../rows/tax';
import { type Cell, cellText } from '../sheet';
import { type Column, isWording, mostly, shareOfRows } from './columns';
import {
  type FigureKind,
  isAttributeHeading,
  isCountHeading,
  isPlainPriceHeading,
  isPriceKind,
  isProfitHeading,
  isQuantityHeading,
} from './headings';

/** The columns that could be the price. It is certain only when there is one, and nothing casts doubt on it. */
export interface Candidates {
  columns: Column[];
  isCertain: boolean;
}

/** A kind counts only where no kind before it is headed. */
const PRECEDENCE: FigureKind[] = ['price', 'cost', 'special', 'total', 'purchase', 'bygone'];

const hasSign = (cell: Cell) => /\p{Sc}/u.test(cellText(cell));
const exceeds = (a: Column, b: Column) => shareOfRows(a, b, (x, y) => x > y) >= 0.5;
export const areEqual = (a: Column, b: Column) => a.values.every((value, row) => value === b.values[row]);

/** Row numbers rise by one, flags are 1 or 0, and codes are long or start with zero. */
function isBookkeeping(column: Column): boolean {
  const values = column.values.filter(Boolean);
  const counts =
    (values[0] === 1 || values.length > 4) && values.every((value, row) => value === (values[0] ?? 0) + row);
  return (
    counts ||
    column.cells.every((cell) => /^[01]?$/.test(cellText(cell))) ||
    mostly(column, (cell) => /^(0\d+|\d{8,})$/.test(cellText(cell)))
  );
}

/** Plain numbers before the names number or count them. */
const followsNames = (column: Column, name: Column | null) =>
  column.index > (name?.index ?? -1) || mostly(column, looksLikeMoney);

/** Keeps the columns that pass, unless none does. */
function narrow(columns: Column[], test: (column: Column) => boolean): Column[] {
  const passed = columns.filter(test);
  return passed.length > 0 ? passed : columns;
}

/** With no heading to go by, one column of figures is the price. Several need a sign or a sum to tell them apart. */
function byContent(figures: Column[], name: Column | null): Candidates {
  let columns = narrow(figures, (column) => !isBookkeeping(column) || mostly(column, hasSign));
  columns = narrow(columns, (column) => followsNames(column, name));
  const [quantity, price, total] = columns;
  if (columns.length === 3 && quantity && price && total) {
    const multiplies = total.values.every(
      (value, row) => Math.abs((quantity.values[row] ?? 0) * (price.values[row] ?? 0) - value) < 0.01,
    );
    if (
      multiplies &&
      !mostly(quantity, looksLikeMoney) &&
      shareOfRows(quantity, price, (x, y) => x < y) === 1
    )
      return { columns: [price], isCertain: true };
  }
  const signed = columns.filter((column) => mostly(column, hasSign));
  const isOnlyMoney =
    signed.length === 1 &&
    columns.every(
      (column) =>
        column.index <= (signed[0]?.index ?? 0) && column.figureCount <= (signed[0]?.figureCount ?? 0),
    );
  return isOnlyMoney ? { columns: signed, isCertain: true } : { columns, isCertain: columns.length === 1 };
}

/** One price given in two currencies, with and without tax, or twice over, is still one price. */
function withoutTwins(columns: Column[], { currency, tax }: ReadOptions): Column[] {
  const own = narrow(columns, ({ heading }) => !isForeignMark(markIn(heading), currency));
  const [wanted, unwanted] = tax?.isIncluded ? ['included', 'excluded'] : ['excluded', 'included'];
  const isTwin = (column: Column, other: Column) => {
    const [net, gross] = tax?.isIncluded ? [column, other] : [other, column];
    return (
      statedTax(other.heading) === wanted || shareOfRows(gross, net, (x, y) => x > y && x < y * 1.3) > 0.8
    );
  };
  const taxed = own.filter(
    (column) =>
      !tax ||
      statedTax(column.heading) !== unwanted ||
      !own.some((other) => other !== column && isTwin(column, other)),
  );
  return taxed.filter((column) => taxed.find((other) => areEqual(other, column)) === column);
}

/** Whether the figures of a column that its heading ranks lower could still be what the client pays. */
function rivals(other: Column, lead: Column, all: Column[]): boolean {
  if (other.kind === 'bygone' || other.kind === 'other' || areEqual(other, lead)) return false;
  if (other.kind === 'total')
    return (
      exceeds(other, lead) &&
      !all.some(
        ({ words }) => isQuantityHeading(words) || isCountHeading(words) || /^(iva|tax|vat)\b/.test(words),
      )
    );
  if (other.kind !== 'unknown') return exceeds(other, lead);
  if (isBookkeeping(other)) return false;
  // Under a heading that says nothing, prices show by their sign, by keeping step with the others, or by filling their gaps.
  const keepsStep = shareOfRows(other, lead, (x, y) => x * 3 >= y && x <= y * 4) >= 0.7;
  const fillsGaps =
    other.values.some((value, row) => value > 0 && lead.cells[row] === '') &&
    other.figureCount >= lead.figureCount;
  return mostly(other, hasSign) || keepsStep || fillsGaps || (lead.kind === 'cost' && exceeds(other, lead));
}

/** Names between two columns of prices may be a second list, with nothing to show where it starts. */
const hasNamesBetween = (a: Column, b: Column, all: Column[]) =>
  all.some(
    (column) =>
      (column.index - a.index) * (column.index - b.index) < 0 &&
      column.kind === 'unknown' &&
      !isAttributeHeading(column.words) &&
      mostly(column, isWording) &&
      column.variety * 2 > column.cells.length,
  );

/** A shop's "Sale price" is a promotion. Anywhere else it is the selling price. */
const kindAmong = ({ kind, words }: Column, all: Column[]) =>
  /\bsale price\b/.test(words) && all.some((other) => /\bregular\b/.test(other.words)) ? 'special' : kind;

export function priceCandidates(all: Column[], name: Column | null, options: ReadOptions): Candidates {
  const free = all.filter((column) => column !== name);
  const figures = free.filter(
    (column) => column.figureCount > 0 && (isPriceKind(column.kind) || mostly(column, looksLikePrice)),
  );
  // "Paquetes y precios" may head the names, and "Tipo de tarifa" heads words.
  const headed = free.filter(
    (column) => isPriceKind(column.kind) && (column.figureCount > 0 || isPlainPriceHeading(column.words)),
  );
  const lastHeaded = all.findLast(({ heading }) => heading)?.index ?? -1;
  // A column with no heading belongs to a headed table if it is next to it and is filled more than once.
  const unknown = figures
    .filter(
      ({ kind, heading, index, figureCount }) =>
        kind === 'unknown' && (heading || (index <= lastHeaded + 2 && figureCount > 1)),
    )
    .filter((column) => followsNames(column, name));

  const kind = PRECEDENCE.find((each) => headed.some((column) => kindAmong(column, all) === each));
  if (!kind) {
    if (!figures.some(({ heading }) => heading)) return byContent(figures, name);
    const columns = unknown.length > 0 ? narrow(unknown, (column) => !isBookkeeping(column)) : figures;
    const isMoney = unknown.length > 0 && columns.every((column) => mostly(column, hasSign));
    return { columns, isCertain: columns.length === 1 && isMoney };
  }

  const ofKind = headed.filter((column) => kindAmong(column, all) === kind);
  const leads = withoutTwins(
    narrow(ofKind, ({ figureCount }) => figureCount > 0),
    options,
  );
  const others = figures.filter(
    (column) => !ofKind.includes(column) && (isPriceKind(column.kind) || unknown.includes(column)),
  );
  // An empty column of prices does not make the costs beside it prices, but the provider may know better.
  if (leads.every(({ figureCount }) => figureCount === 0) && others.length > 0)
    return { columns: others, isCertain: false };

  const contenders = others.filter((other) =>
    leads.every(
      (lead) => rivals(other, lead, all) || (other.kind === 'cost' && hasNamesBetween(other, lead, all)),
    ),
  );
  const columns = [...leads, ...contenders].sort((a, b) => a.index - b.index);
  const isOwnCost =
    kind === 'purchase' ||
    kind === 'bygone' ||
    (kind === 'cost' && all.some(({ words }) => isProfitHeading(words)));
  return { columns, isCertain: columns.length === 1 && !isOwnCost };
}

/** The one column of costs that lies below the price. Of two, such as material and labour, neither is the whole cost. */
export function costColumn(free: Column[], price: Column | undefined): Column | null {
  const costs = free.filter(
    ({ kind, figureCount }) => (kind === 'cost' || kind === 'purchase') && figureCount > 0,
  );
  const [cost] = costs;
  const isBesidePrice = price && cost && costs.length === 1 && price.kind !== cost.kind;
  return isBesidePrice && !exceeds(cost, price) ? cost : null;
}
