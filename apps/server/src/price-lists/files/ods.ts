// An ODS file stores each cell's displayed text. Spreadsheet libraries drop its hidden rows' and struck cells' marks,
// so its XML is read here.
import { SaxesParser } from 'saxes';
import type { Cell } from '../sheet';
import { Unreadable } from '../unreadable';
import { shownNumber, type StoredCell, type StoredRow, type StoredSheet } from './stored';
import type { Parts } from './unpack';
import { MAX_CELLS } from './workbook-extent';

interface XmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  children: (XmlElement | string)[];
}

type StyleReader = (style: string | undefined, property: string) => string | undefined;

const LAST_COLUMN = 16_384;
const SPACING: Record<string, string> = { 'text:s': ' ', 'text:tab': ' ', 'text:line-break': '\n' };

function parseXml(xml: Buffer | undefined): XmlElement {
  const root: XmlElement = { name: '', attributes: {}, children: [] };
  const open = [root];
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => {
    const element = { name, attributes, children: [] };
    open.at(-1)?.children.push(element);
    open.push(element);
  });
  parser.on('closetag', () => open.pop());
  parser.on('text', (text) => open.at(-1)?.children.push(text));
  if (xml) parser.write(xml.toString()).close();
  return root;
}

const elementsIn = ({ children }: XmlElement) => children.filter((child) => typeof child !== 'string');

/** The outermost elements of these names, through any groups around them. */
const findAll = (parent: XmlElement, ...names: string[]): XmlElement[] =>
  elementsIn(parent).flatMap((child) => (names.includes(child.name) ? child : findAll(child, ...names)));

const count = ({ attributes }: XmlElement, what: string) =>
  Math.max(1, Number(attributes[`table:number-${what}`]) || 1);

const isHidden = ({ attributes }: XmlElement) => (attributes['table:visibility'] ?? 'visible') !== 'visible';

function styleReader(documents: XmlElement[]): StyleReader {
  const styles = new Map(
    documents
      .flatMap((document) => findAll(document, 'style:style'))
      .map((style) => [style.attributes['style:name'], style]),
  );
  const own: StyleReader = (name, property) => {
    const style = styles.get(name);
    return style && elementsIn(style).find(({ attributes }) => attributes[property])?.attributes[property];
  };
  return (name, property) =>
    own(name, property) ?? own(styles.get(name)?.attributes['style:parent-style-name'], property);
}

const strikes = (styleOf: StyleReader, style?: string) =>
  (styleOf(style, 'style:text-line-through-style') ?? 'none') !== 'none';

function textOf(node: XmlElement | string, isKept: (style?: string) => boolean = () => true): string {
  if (typeof node === 'string') return node;
  if (!isKept(node.attributes['text:style-name'])) return '';
  return SPACING[node.name] ?? node.children.map((child) => textOf(child, isKept)).join('');
}

function shownValue({ attributes }: XmlElement, text: string): Cell {
  const { 'office:value-type': type, 'office:value': value, 'office:currency': currency } = attributes;
  if (type === 'date' && /^[\d.,]*$/.test(text)) return attributes['office:date-value'] ?? '';
  if (value === undefined || type === 'string') return text;
  if (!text) return type === 'percentage' ? `${Number(value) * 100}%` : Number(value);
  // Both dollars and pesos show "$".
  return shownNumber(Number(value), currency && /^[$\d.,\s]+$/.test(text) ? `${text} ${currency}` : text);
}

function storedCell(
  cell: XmlElement,
  style: string | undefined,
  styleOf: StyleReader,
): StoredCell | undefined {
  const paragraphs = elementsIn(cell).filter(({ name }) => name === 'text:p');
  if (cell.name !== 'table:table-cell' || (paragraphs.length === 0 && !cell.attributes['office:value']))
    return undefined;
  const text = paragraphs.map((paragraph) => textOf(paragraph)).join('\n');
  const kept = paragraphs
    .map((paragraph) => textOf(paragraph, (span) => !strikes(styleOf, span)))
    .join('\n')
    .trim();
  return {
    shown: shownValue(cell, kept || text),
    isStruck: strikes(styleOf, style) || (text.trim() !== '' && !kept),
    isStressed: styleOf(style, 'fo:font-weight') === 'bold' || count(cell, 'columns-spanned') > 1,
    rowSpan: count(cell, 'rows-spanned'),
  };
}

/** Each element with every place that its repeats take up, up to a sheet's last column. */
function* inColumns(elements: XmlElement[], isWanted: (element: XmlElement) => boolean) {
  let start = 0;
  for (const element of elements) {
    const end = Math.min(start + count(element, 'columns-repeated'), LAST_COLUMN);
    if (isWanted(element)) for (let column = start; column < end; column++) yield [column, element] as const;
    start = end;
  }
}

export function readOds(parts: Parts): StoredSheet[] {
  const content = parseXml(parts.get('content.xml'));
  const styleOf = styleReader([parseXml(parts.get('styles.xml')), content]);
  const active = findAll(parseXml(parts.get('settings.xml')), 'config:config-item').find(
    ({ attributes }) => attributes['config:name'] === 'ActiveTable',
  );
  let cellCount = 0;

  const tables = findAll(content, 'office:spreadsheet').flatMap((book) => findAll(book, 'table:table'));
  return tables.map((table) => {
    const columns = new Map(inColumns(findAll(table, 'table:table-column'), () => true));
    const rows: StoredRow[] = [];
    let line = 1;
    for (const row of findAll(table, 'table:table-row')) {
      const cells: StoredRow['cells'] = [];
      const isFilled = ({ children, attributes }: XmlElement) =>
        children.length > 0 || 'office:value' in attributes;
      for (const [column, cell] of inColumns(elementsIn(row), isFilled)) {
        const style =
          cell.attributes['table:style-name'] ??
          columns.get(column)?.attributes['table:default-cell-style-name'];
        cells[column] = storedCell(cell, style, styleOf);
      }
      const repeats = count(row, 'rows-repeated');
      cellCount += repeats * cells.length;
      if (cellCount > MAX_CELLS) throw new Unreadable('price_list_too_many_cells');
      for (let copy = 0; cells.length > 0 && copy < repeats; copy++)
        rows.push({ line: line + copy, isHidden: isHidden(row), cells: [...cells] });
      line += repeats;
    }
    const name = table.attributes['table:name'] ?? '';
    return {
      name,
      isHidden: styleOf(table.attributes['table:style-name'], 'table:display') === 'false',
      isActive: !!active && textOf(active) === name,
      hiddenColumns: new Set([...columns].flatMap(([index, column]) => (isHidden(column) ? index : []))),
      rows,
    };
  });
}
