import { strToU8, zipSync } from 'fflate';
import { writeXlsx } from 'hucre/xlsx';

// A sheet is { name, rows, hidden?, active?, hiddenRows?, hiddenColumns? }. A cell is a value,
// or { value, format?, shown?, struck?, bold?, down? }, where `shown` is what `format` displays.
const full = (cell) =>
  cell !== null && typeof cell === 'object' && 'value' in cell ? cell : { value: cell };
const placed = (rows) =>
  rows.flatMap((cells, row) => cells.map((cell, column) => ({ row, column, ...full(cell) })));

export const xlsxOf = (...sheets) =>
  writeXlsx({
    activeSheet: Math.max(
      0,
      sheets.findIndex(({ active }) => active),
    ),
    sheets: sheets.map(({ name = 'Precios', rows, hidden, hiddenRows = [], hiddenColumns = [] }) => ({
      name,
      hidden,
      rows: rows.map((cells) => cells.map((cell) => (cell === '' ? null : full(cell).value))),
      rowDefs: new Map(hiddenRows.map((row) => [row, { hidden: true }])),
      columns: Array.from({ length: Math.max(-1, ...hiddenColumns) + 1 }, (_, column) => ({
        hidden: hiddenColumns.includes(column),
      })),
      cells: new Map(
        placed(rows)
          .filter(({ format, struck, bold }) => format ?? struck ?? bold)
          .map(({ row, column, value, format, struck, bold }) => [
            `${row},${column}`,
            { value, style: { numFmt: format, font: { strikethrough: struck, bold } } },
          ]),
      ),
      merges: placed(rows)
        .filter(({ down }) => down)
        .map(({ row, column, down }) => ({
          startRow: row,
          endRow: row + down,
          startCol: column,
          endCol: column,
        })),
    })),
  });

const collapsedIf = (isHidden) => (isHidden ? ' table:visibility="collapse"' : '');

function odsCell(cell) {
  const { value, shown = value, struck, bold, down = 0 } = full(cell);
  if (value === '') return '<table:table-cell/>';
  const type =
    typeof value === 'number'
      ? `office:value-type="float" office:value="${value}"`
      : 'office:value-type="string"';
  const style = (struck && 'struck') || (bold && 'bold') || 'Default';
  return `<table:table-cell ${type} table:style-name="${style}" table:number-rows-spanned="${down + 1}"><text:p>${shown}</text:p></table:table-cell>`;
}

const odsTable = ({ name = 'Precios', rows, hidden, hiddenRows = [], hiddenColumns = [] }) => `
  <table:table table:name="${name}" table:style-name="${hidden ? 'hidden' : 'shown'}">
    ${Array.from({ length: 30 }, (_, column) => `<table:table-column${collapsedIf(hiddenColumns.includes(column))}/>`).join('')}
    ${rows.map((cells, row) => `<table:table-row${collapsedIf(hiddenRows.includes(row))}>${cells.map(odsCell).join('')}</table:table-row>`).join('')}
    <table:table-row table:number-rows-repeated="1048000"><table:table-cell table:number-columns-repeated="1024"/></table:table-row>
  </table:table>`;

export const odsOf = (...sheets) =>
  zipSync({
    mimetype: strToU8('application/vnd.oasis.opendocument.spreadsheet'),
    'content.xml': strToU8(`<office:document-content>
      <office:automatic-styles>
        <style:style style:name="hidden"><style:table-properties table:display="false"/></style:style>
        <style:style style:name="struck"><style:text-properties style:text-line-through-style="solid"/></style:style>
        <style:style style:name="bold"><style:text-properties fo:font-weight="bold"/></style:style>
      </office:automatic-styles>
      <office:body><office:spreadsheet>${sheets.map(odsTable).join('')}</office:spreadsheet></office:body>
    </office:document-content>`),
    'settings.xml': strToU8(
      `<office:settings><config:config-item config:name="ActiveTable">${sheets.find(({ active }) => active)?.name}</config:config-item></office:settings>`,
    ),
  });
