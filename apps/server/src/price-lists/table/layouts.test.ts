import { withAnswer } from '@sales-proposal/core';
import { SEEDED } from '@sales-proposal/core/testing';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { read } from '../testing/read';
import { odsOf, xlsxOf } from '../testing/workbooks';

const GROUPS = {
  COMIDA: ['Taquiza', 'Pozole rojo', 'Barra de café', 'Pastel 3 leches'],
  MOBILIARIO: ['Silla Tiffany', 'Mesa, redonda', 'Carpa 10x20', 'Pista iluminada'],
};

const cost = (price) => Math.ceil(price * 0.55);
const old = (price) => Math.floor(price * 0.9);
const same = (price) => price;

/** Each way of heading prices: a column is [upper heading, lower heading, its figure for a true price]. */
const PRICE_COLUMNS = [
  [['Precio', '', same]],
  [['Costo', '', same]],
  [['Precio unitario', '', same]],
  [['', '', same]],
  [
    ['Costo', '', cost],
    ['Precio', '', same],
  ],
  [
    ['Precio de venta', '', same],
    ['Precio de compra', '', cost],
  ],
  [
    ['Precio unitario', '', cost],
    ['Precio al público', '', same],
    ['Ganancia', '', (price) => price - cost(price)],
  ],
  [
    ['Precio 2026', '', old],
    ['Precio 2027', '', same],
  ],
  [
    ['2026', '', old],
    ['2027', '', same],
  ],
  [
    ['Precio', '', old],
    ['Nuevo', '', same],
  ],
  [
    ['Renta', '', same],
    ['Venta', '', (price) => price * 12],
  ],
  [
    ['Piezas', '', (price) => (price % 90) + 2],
    ['Renta', '', same],
  ],
  [
    ['Precio', 'Costo', cost],
    ['', 'Venta', same],
  ],
  [
    ['Precio', '50 personas', same],
    ['', '100 personas', (price) => price * 2],
  ],
  [
    ['Material', '', cost],
    ['Mano de obra', '', (price) => price - cost(price)],
    ['Total', '', same],
  ],
  [
    ['Cantidad', '', () => 3],
    ['P.U.', '', same],
    ['Importe', '', (price) => price * 3],
  ],
  [
    ['Precio con IVA', '', (price) => Math.round(price * 116) / 100],
    ['Precio sin IVA', '', same],
  ],
  [
    ['', '', cost],
    ['', '', same],
  ],
];

const table = fc.record({
  prices: fc.uniqueArray(fc.integer({ min: 20, max: 60_000 }), { minLength: 4, maxLength: 4 }),
  length: fc.integer({ min: 2, max: 4 }),
  columns: fc.constantFrom(...PRICE_COLUMNS),
  nameHeading: fc.constantFrom('Servicio', 'Concepto', 'Descripción', null),
  hasCode: fc.boolean(),
  hasUnit: fc.boolean(),
  hasCategory: fc.boolean(),
  hasTotal: fc.boolean(),
  stale: fc.constantFrom(null, 'hidden', 'struck'),
});

const sheet = fc
  .record({
    tables: fc.tuple(table, table),
    arrangement: fc.constantFrom('alone', 'stacked', 'beside'),
    title: fc.constantFrom([], [['Eventos del Sol'], ['Tel.', 5555550100]], [['Lista de precios 2027']]),
    margin: fc.integer({ min: 0, max: 2 }),
    format: fc.constantFrom('xlsx', 'ods', 'csv'),
  })
  // Under several headed columns, nobody could tell a table with no header from more rows of the first.
  .filter(
    ({ tables, arrangement }) =>
      arrangement !== 'stacked' ||
      tables[1].columns[0][0] !== '' ||
      tables.every(({ columns }) => columns.length === 1),
  );

/** The rows of one table. In a workbook, an old price may stand before the first true one. */
function layOut(
  { prices, length, columns, nameHeading, hasCode, hasUnit, hasCategory, hasTotal, stale },
  group,
  mayBeStale,
) {
  const row = (code, name, unit, figures) => [
    ...(hasCode ? [code] : []),
    name,
    ...(hasUnit ? [unit] : []),
    ...figures,
  ];
  const priced = (name, price, at) =>
    row(
      `A-${at}`,
      name,
      'pieza',
      columns.map(([, , figure]) => figure(price)),
    );
  const blank = columns.map(() => '');
  const rows = [];
  if (columns[0][0])
    rows.push(
      row(
        'Clave',
        nameHeading ?? group,
        'Unidad',
        columns.map(([upper]) => upper),
      ),
    );
  else rows.push(row('', group, '', blank));
  if (columns[0][1])
    rows.push(
      row(
        '',
        '',
        '',
        columns.map(([, lower]) => lower),
      ),
    );
  if (hasCategory) rows.push(row('', 'LO MÁS PEDIDO', '', blank));
  if (mayBeStale && stale) {
    const cells = priced(GROUPS[group][0], old(prices[0]), 9);
    rows.push(
      stale === 'struck'
        ? cells.map((value) => ({ value, struck: true }))
        : Object.assign(cells, { isHidden: true }),
    );
  }
  rows.push(...GROUPS[group].slice(0, length).map((name, at) => priced(name, prices[at], at)));
  if (hasTotal)
    rows.push(
      row(
        '',
        'Total',
        '',
        columns.map(([, , figure]) => figure(prices[0] + prices[1])),
      ),
    );
  return rows;
}

function arrange({ tables, arrangement, title, margin, format }) {
  const mayBeStale = format !== 'csv' && arrangement !== 'beside';
  const [first, second] = Object.keys(GROUPS).map((group, at) => layOut(tables[at], group, mayBeStale));
  const beside = Array.from({ length: Math.max(first.length, second.length) }, (_, at) => [
    ...(first[at] ?? first[0].map(() => '')),
    '',
    ...(second[at] ?? []),
  ]);
  const rows = [...title, ...{ alone: first, stacked: [...first, [], ...second], beside }[arrangement]];
  return {
    rows: rows.map((cells) => [...Array(margin).fill(''), ...cells]),
    hiddenRows: rows.flatMap(({ isHidden }, at) => (isHidden ? at : [])),
  };
}

const WRITERS = { xlsx: xlsxOf, ods: odsOf, csv: ({ rows }) => Papa.unparse(rows, { delimiter: ';' }) };

const truthOf = ({ tables, arrangement }) =>
  Object.values(GROUPS)
    .slice(0, arrangement === 'alone' ? 1 : 2)
    .flatMap((names, at) =>
      names.slice(0, tables[at].length).map((name, row) => `${name} ${tables[at].prices[row]}.00`),
    );

const tickedOf = ({ rows }) =>
  rows.filter(({ problem, note }) => !problem && !note).map(({ name, unitPrice }) => `${name} ${unitPrice}`);

it('ticks no wrong price in any layout, and every right one once its questions are answered', async () => {
  await fc.assert(
    fc.asyncProperty(sheet, async (layout) => {
      const file = await WRITERS[layout.format](arrange(layout));
      const truth = truthOf(layout);
      const list = await read(file);
      expect(truth, JSON.stringify(arrange(layout).rows)).toEqual(expect.arrayContaining(tickedOf(list)));

      // The provider picks the column that shows their true price.
      const isTrue = ({ picture }, { value }) => {
        const column = picture.columns.findIndex(({ index }) => index === value);
        return picture.rows.some(({ cells }) =>
          cells.some((name) => truth.includes(`${name} ${cells[column]}.00`)),
        );
      };
      const chosen = (list.questions ?? []).reduce(
        (query, question) =>
          withAnswer(
            query,
            question,
            question.options.find((option) => isTrue(question, option))?.value ?? -1,
          ),
        {},
      );
      expect(tickedOf(await read(file, { chosen })), JSON.stringify(arrange(layout).rows)).toEqual(truth);
    }),
    { ...SEEDED, numRuns: 400 },
  );
});

it('reads the same with other separators, cases and empty rows', async () => {
  const variation = fc.record({
    delimiter: fc.constantFrom(',', '\t', '|', ';'),
    isUpper: fc.boolean(),
    gaps: fc.array(fc.nat(12), { maxLength: 5 }),
  });
  await fc.assert(
    fc.asyncProperty(sheet, variation, async (layout, { delimiter, isUpper, gaps }) => {
      const { rows } = arrange({ ...layout, format: 'csv' });
      const text = Papa.unparse(
        rows.flatMap((cells, at) => (gaps.includes(at) ? [[], cells] : [cells])),
        { delimiter },
      );
      const verdict = async (file) => {
        const list = await read(file);
        return [tickedOf(list).join().toUpperCase(), list.questions?.length];
      };
      expect(await verdict(isUpper ? text.toUpperCase() : text)).toEqual(
        await verdict(WRITERS.csv({ rows })),
      );
    }),
    { ...SEEDED, numRuns: 300 },
  );
});

it.each([
  ['7 mil', '8 mil'],
  ['7k', '8.5k'],
  ['desde 7 mil', '8 mil pesos'],
  ['de 3 a 5 mil', '600 o 700 pesos'],
  ['7 mil por hora', '8 mil + IVA'],
  ['45OO', '55OO'],
])('keeps a row whose prices are written %s and %s as a row, wherever it stands', async (low, high) => {
  const spelled = `DJ,,${low},${high}`;
  const others = ['Carpa,Blanca,1500,2000', 'Mesa,Redonda,100,120', 'Silla,Plegable,15,20'];
  for (const place of [0, 1, 2]) {
    const lines = others.toSpliced(place, 0, spelled);
    for (const header of [['Servicio,Descripción,Costo,Precio'], []]) {
      const { rows, skipped } = await read([...header, ...lines].join('\n'), { chosen: { unitPrice: 3 } });
      expect(rows.map(({ name, unitPrice }) => [name, unitPrice])).toEqual(
        [
          ['Carpa', '2000.00'],
          ['Mesa', '120.00'],
          ['Silla', '20.00'],
        ].toSpliced(place, 0, ['DJ', null]),
      );
      expect(skipped).toHaveLength(header.length);
    }
  }
});

it('still takes print runs over the prices for a header', async () => {
  const { columns } = await read('Producto,1 mil,2 mil\nVolantes,450,800\nTarjetas,300,520');
  expect(columns.map(({ heading }) => heading)).toEqual(['Producto', '1 mil', '2 mil']);
});

it('takes no unreadable price before a name for the number of a category', async () => {
  const { rows } = await read('Precio,Servicio\n190,Taquiza\n7 mil,DJ\n1500,Carpa\n20,Silla');
  expect(rows.map(({ name, category }) => category ?? name)).toEqual(['Taquiza', 'DJ', 'Carpa', 'Silla']);
});
