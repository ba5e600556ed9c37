import { looksLikePrice } from '../rows/price';
import { type Column, columnsOf, isWording, mostly, type Table } from './columns';
import { isAttributeHeading, isPlainNameHeading, isPriceKind, nameRank } from './headings';

const holdsPrices = (column: Column) =>
  column.figureCount > 0 &&
  (isPriceKind(column.kind) || (column.kind === 'unknown' && mostly(column, looksLikePrice)));

const mayHoldNames = (column: Column) =>
  !isPriceKind(column.kind) &&
  (nameRank(column.words) > 0 || !isAttributeHeading(column.words)) &&
  mostly(column, isWording);

/**
 * The column at which a second list starts beside the first, if one does. Both have names and then prices. That alone
 * also fits "Servicio, Costo, Notas, Precio", so something must part them too.
 */
export function findSeam(table: Table): number | undefined {
  const columns = columnsOf(table);
  const name = columns.find(mayHoldNames);
  const price = name && columns.find((column) => column.index > name.index && holdsPrices(column));
  if (!name || !price) return undefined;

  for (const second of columns.filter((column) => column.index > price.index && mayHoldNames(column))) {
    const secondPrices = columns.filter((column) => column.index > second.index && holdsPrices(column));
    if (secondPrices.length === 0) break;
    const between = columns.filter(({ index }) => index > price.index && index <= second.index);
    const afterGap = between.findLast(({ index }) => !columns.some((column) => column.index === index - 1));
    const restart = between.find(({ words }) => words !== '' && words === columns[0]?.words);
    const seam = (restart ?? afterGap ?? second).index;

    const repeatsHeadings =
      !!restart || (price.words !== '' && secondPrices.some(({ words }) => words === price.words));
    const bothNamed = isPlainNameHeading(name.words) && isPlainNameHeading(second.words);
    const runsOnAlone = table.rows.some(
      ({ cells, figures }) =>
        figures.length > 0 &&
        isWording(cells[second.index]) &&
        cells.slice(0, seam).every((cell) => cell === ''),
    );
    if (repeatsHeadings || bothNamed || afterGap || runsOnAlone) return seam;
  }
  return undefined;
}
