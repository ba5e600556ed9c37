import { type PriceList, PRICE_LIST_FIELDS, type PriceListField } from '@sales-proposal/core';
import { best } from '../best';
import type { ReadOptions } from '../rows/draft';
import { looksLikePrice } from '../rows/price';
import { filledCells } from '../sheet';
import {
  categoryByContent,
  type Column,
  descriptionByContent,
  mostly,
  nameByContent,
  unitByContent,
} from './columns';
import {
  descriptionRank,
  isAttributeHeading,
  isCategoryHeading,
  isPlainPriceHeading,
  nameRank,
  unitRank,
} from './headings';
import { type Candidates, costColumn, priceCandidates } from './price-column';

export type Mapping = PriceList['mapping'];
export type Choices = Partial<Record<PriceListField, number>>;

function nameScore(column: Column): number {
  if (filledCells(column.cells).length === 0) return 0;
  // "Item" often heads the row numbers, and "Material" a cost.
  const holdsNumbers = !/^(nombre|name)$/.test(column.words) && mostly(column, looksLikePrice);
  return holdsNumbers ? 0 : nameRank(column.words);
}

function guessName(free: Column[]): Column | null {
  const headed = best(free, nameScore);
  const wording = free.filter(({ words }) => !isPlainPriceHeading(words));
  const unlabelled = nameByContent(
    wording.filter(({ words, kind }) => !isAttributeHeading(words) && kind !== 'other'),
  );
  // In "Bebidas, Descripción, Precio" the first heading is the category of the names under it.
  const isBeforeDescription =
    headed && unlabelled && descriptionRank(headed.words) > 0 && unlabelled.index === free[0]?.index;
  if (
    isBeforeDescription &&
    new Set(unlabelled.cells).size === unlabelled.cells.length &&
    unlabelled.cells.some((cell) => /\p{Ll}{3}/u.test(String(cell)))
  )
    return unlabelled;
  return (
    headed ??
    unlabelled ??
    nameByContent(wording) ??
    wording.find((column) => mostly(column, (cell) => !looksLikePrice(cell))) ??
    best(wording, ({ words }) => nameRank(words))
  );
}

/**
 * Chooses a column for each field: the provider's choice, else by its heading, else by what it holds.
 * The price gets none while it is in doubt.
 */
export function mapColumns(
  columns: Column[],
  chosen: Choices,
  options: ReadOptions & { doubt: (candidates: Candidates) => boolean },
): { mapping: Mapping; candidates: Candidates } {
  const isHeaded = columns.some(({ heading }) => heading);
  const taken = new Set(PRICE_LIST_FIELDS.map((field) => chosen[field]));
  const at = (index: number | null) => columns.find((column) => column.index === index);
  const assign = (field: PriceListField, guess: (free: Column[]) => Column | null | undefined) => {
    const index = chosen[field] ?? guess(columns.filter((column) => !taken.has(column.index)))?.index;
    taken.add(index);
    return index === undefined || index < 0 ? null : index;
  };

  const name = assign('name', guessName);
  const nameColumn = at(name);
  const mayBePrice = columns.filter(
    ({ index }) => index === chosen.unitPrice || index === name || !taken.has(index),
  );
  const found = priceCandidates(mayBePrice, nameColumn ?? null, options);
  const candidates = { ...found, isCertain: found.isCertain && !options.doubt(found) };
  const unitPrice = assign('unitPrice', () => (candidates.isCertain ? candidates.columns[0] : null));
  const unitCost = assign('unitCost', (free) => costColumn(free, at(unitPrice)));
  for (const { index } of candidates.columns) taken.add(index);

  const category = assign('category', (free) =>
    isHeaded
      ? free.find(({ words }) => isCategoryHeading(words))
      : nameColumn && categoryByContent(free, nameColumn),
  );
  const unitLabel = assign('unitLabel', (free) =>
    isHeaded ? best(free, ({ words }) => unitRank(words)) : unitByContent(free),
  );
  const description = assign('description', (free) =>
    isHeaded
      ? best(free, ({ words }) => descriptionRank(words))
      : nameColumn && descriptionByContent(free, nameColumn),
  );
  return { mapping: { name, unitPrice, unitLabel, description, category, unitCost }, candidates };
}
