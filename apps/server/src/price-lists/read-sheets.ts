import { describeProblem, fold, formatMoney } from '@sales-proposal/core';
import { best } from './best';
import { readChat } from './chat/read-chat';
import type { Workbook } from './files/workbook';
import { excerpt, type Reading, type ReadOptions } from './rows/draft';
import { whyNoService } from './rows/labels';
import { asTextLine, checkLineCount, filledCells, SAMPLE_ROWS, type SheetRow } from './sheet';
import { readTables } from './table/read-tables';
import { Unreadable } from './unreadable';

function readSheet(rows: SheetRow[], options: ReadOptions): Reading {
  checkLineCount(rows.length);
  if (rows.some(({ cells }) => filledCells(cells).length > 1)) return readTables(rows, options);
  // A message pasted down one column.
  return readChat(rows.map(asTextLine), options.currency);
}

/** What the top of a sheet offers. */
function glance(rows: SheetRow[], index: number, options: ReadOptions) {
  const corner = rows.slice(0, SAMPLE_ROWS).map((row) => ({ ...row, cells: row.cells.slice(0, 100) }));
  const { drafts, table, questions, readsCosts } = readSheet(corner, { ...options, chosen: {} });
  const offers = drafts.filter(
    ({ name, price, problem }) =>
      name && !whyNoService(name) && (price.amount !== null || (problem && questions.length > 0)),
  );
  const prices = new Map(offers.map(({ name, price }) => [fold(name), price.amount]));
  const isHeaded = offers.length > 0 && !!table?.columns.some(({ heading }) => heading);
  return { index, offers, prices, isHeaded, readsCosts };
}
type Glance = ReturnType<typeof glance>;

/** The active sheet, unless it is a cover or a chart. */
function likeliest(glances: Glance[], active: number): Glance | undefined {
  const opened = glances[active];
  if (opened?.isHeaded || (opened?.offers.length ?? 0) > 2) return opened;
  const headed = glances.find(({ isHeaded }) => isHeaded);
  return (
    headed ?? best(glances, ({ offers, index }) => offers.length + (index === active ? 0.5 : 0)) ?? opened
  );
}

const NAMES_OTHER_PRICES =
  /\b(cost\w*|compras?|insumos|proveedor\w*|anterior\w*|viej\w+|old|suppliers?|mayoreo|wholesale)\b/;
const yearIn = (name = '') => Number(/\b20\d\d\b/.exec(name)?.[0]);

/** The sheets that could hold today's prices in place of the likeliest. */
function rivalsOf(first: Glance, glances: Glance[], { sheets, active }: Workbook): Glance[] {
  const nameOf = ({ index }: Glance) => fold(sheets[index]?.name ?? '');
  const isCosts = (sheet: Glance) => !!sheet.readsCosts || NAMES_OTHER_PRICES.test(nameOf(sheet));
  // A workbook opens on its first sheet whether or not its owner chose that one.
  const wasChosen = first.index === active && active > 0;
  return glances.filter((other) => {
    if (other === first || other.offers.length === 0) return false;
    if (isCosts(first) && !isCosts(other)) return true;
    if (yearIn(nameOf(other)) > yearIn(nameOf(first))) return true;
    const isOutranked = (isCosts(other) && !isCosts(first)) || yearIn(nameOf(other)) < yearIn(nameOf(first));
    const disagrees = [...first.prices].some(
      ([name, price]) => other.prices.has(name) && other.prices.get(name) !== price,
    );
    return disagrees && !wasChosen && !isOutranked;
  });
}

/** Reads the chosen sheet, or else the likeliest, with a question if another could be meant. */
export function readSheets(workbook: Workbook, options: ReadOptions) {
  const { sheets, active } = workbook;
  const { chosen, currency, locale } = options;
  const glances = sheets.length > 1 ? sheets.map(({ rows }, index) => glance(rows, index, options)) : [];
  const first = likeliest(glances, active);
  const index = chosen.sheet ?? first?.index ?? 0;
  const sheet = sheets[index];
  if (!sheet) throw new Unreadable('price_list_sheet_missing');
  const reading = readSheet(sheet.rows, options);

  const rivals = first && chosen.sheet === undefined ? rivalsOf(first, glances, workbook) : [];
  if (first && rivals.length > 0) {
    reading.drafts = reading.drafts.map((draft) => ({
      ...draft,
      note: { code: 'row_sheet_open', value: '' },
    }));
    reading.questions.unshift({
      kind: 'sheet',
      text: describeProblem('ask_sheet', locale),
      picture: reading.picture,
      options: glances
        .filter(({ offers }) => offers.length > 0)
        .map(({ index: value, offers }) => ({
          value,
          label: sheets[value]?.name ?? '',
          samples: offers
            .slice(0, 2)
            .map(({ name, price }) =>
              `${excerpt(name, 24)} ${price.amount ? formatMoney(price.amount, currency) : ''}`.trim(),
            ),
        })),
      answer: null,
    });
  }
  return { reading, sheet: index, leftOut: sheet.leftOut };
}
