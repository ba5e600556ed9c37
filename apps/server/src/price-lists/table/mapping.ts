import {
  type PriceList,
  PRICE_LIST_FIELDS,
  type PriceListField,
  type PriceListQuery,
} from '@sales-proposal/core';
import { best } from '../best';
import { isForeignMark, markIn } from '../rows/currency-marks';
import { looksLikeMoney, looksLikePrice } from '../rows/price';
import { cellText, filledCells, SAMPLE_ROWS, usedColumns } from '../sheet';
import {
  type Column,
  descriptionByContent,
  mostly,
  nameByContent,
  priceByContent,
  unitByContent,
} from './column-content';
import type { Section } from './header';
import { descriptionRank, headingWords, nameRank, priceRank, unitRank } from './headings';

export type Mapping = PriceList['mapping'];

function sampleColumns({ header, rows }: Section): Column[] {
  const sample = rows.slice(0, SAMPLE_ROWS);
  return usedColumns(header ? [header, ...sample] : sample).map((index) => ({
    index,
    words: headingWords(header?.cells[index]),
    cells: sample.map(({ cells }) => cells[index] ?? ''),
  }));
}

function nameScore(column: Column): number {
  // "Item" often heads the row numbers, with the name under "Description".
  const holdsNumbers = /^(item|articulo|partida)$/.test(column.words) && mostly(column, looksLikePrice);
  return nameRank(column.words) / (holdsNumbers || filledCells(column.cells).length === 0 ? 10 : 1);
}

/** Chooses a column for each field: the provider's choice, else by its heading, else by what it holds. */
export function mapColumns(section: Section, chosen: PriceListQuery, currency: string): Mapping {
  const { header } = section;
  const columns = sampleColumns(section);
  const taken = new Set(PRICE_LIST_FIELDS.map((field) => chosen[field]));

  const assign = (field: PriceListField, guess: (free: Column[]) => Column | null) => {
    const index = chosen[field] ?? guess(columns.filter((column) => !taken.has(column.index)))?.index;
    taken.add(index);
    return index === undefined || index < 0 ? null : index;
  };
  const priceScore = ({ index, words }: Column) => {
    const rank = priceRank(words);
    return rank > 0 && isForeignMark(markIn(cellText(header?.cells[index])), currency) ? rank - 0.25 : rank;
  };
  // Under an unknown heading, plain numbers could be anything. The provider is asked instead.
  const mayBePrices = (column: Column) => !column.words || mostly(column, looksLikeMoney);

  const unitPrice = assign(
    'unitPrice',
    (free) => best(free, priceScore) ?? priceByContent(free.filter(mayBePrices), currency),
  );
  const name = assign('name', (free) => best(free, nameScore) ?? nameByContent(free));
  const nameColumn = columns.find(({ index }) => index === name);
  const unitLabel = assign('unitLabel', (free) =>
    header ? best(free, ({ words }) => unitRank(words)) : unitByContent(free),
  );
  const description = assign('description', (free) => {
    if (header) return best(free, ({ words }) => descriptionRank(words));
    return nameColumn ? descriptionByContent(free, nameColumn) : null;
  });
  return { name, unitPrice, unitLabel, description };
}

/** A printed list may run in blocks side by side under repeated headings. Gives the mapping of each further block. */
export function sideBlocks({ header }: Section, mapping: Mapping): Mapping[] {
  const { name, unitPrice } = mapping;
  if (!header || name === null || unitPrice === null || !header.cells[name]) return [];
  return header.cells.flatMap((heading, index) => {
    if (index <= name || heading !== header.cells[name]) return [];
    const shift = (column: number | null) =>
      column !== null && header.cells[column + index - name] === header.cells[column]
        ? column + index - name
        : null;
    const block = {
      name: index,
      unitPrice: shift(unitPrice),
      unitLabel: shift(mapping.unitLabel),
      description: shift(mapping.description),
    };
    return block.unitPrice === null ? [] : [block];
  });
}
