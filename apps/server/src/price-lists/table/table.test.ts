import { formatMoney, priceListSchema, roundAmount, withAnswer } from '@sales-proposal/core';
import { SEEDED } from '@sales-proposal/core/testing';
import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { pricesIn, read, tickedIn } from '../testing/read';

const TWO_SERVICES = [
  ['Menú', '485.00'],
  ['DJ', '4500.00'],
];

describe('the layout of a table', () => {
  it.each([
    ['a byte-order mark', '\ufeffnombre,precio\nMenú,485\nDJ,4500'],
    ['mixed line ends', 'Name,Price\r\nMenú,"485"\r\nDJ,4500\n'],
    ['old Mac line ends', 'Name,Price\rMenú,485\rDJ,4500\r'],
    ['pasted cells', 'SERVICIO\tCOSTO\nMenú\t$485.00\nDJ\t$4,500.00'],
    ['a Markdown table', '| Item | Rate |\n|---|---|\n| Menú | 485 |\n| DJ | $4,500 |'],
    ['a sep= line', 'sep=;\nARTÍCULO;Precio_Unitario ($)\nMenú;485,00\nDJ;4.500,00'],
    ['empty rows and columns', ',,,\n\n,Concepto,,P.U.\n,Menú,,485\n,,,\n,DJ,,4500\n,,,'],
    ['titles', 'Lista de precios,Enero\nVigencia,2027\nServicio,Precio\nMenú,485\nDJ,4500'],
    ['spaces after commas', 'nombre, precio\nMenú, 485\nDJ, 4500'],
    ['row numbers under Item', 'Item,Description,Price\n1,Menú,485\n2,DJ,4500'],
    ['a second table in another order', 'Servicio,Precio\nMenú,485\n\nPrecio,Servicio\n4500,DJ'],
    ['a header for each group', 'Comida,Precio\nMenú,485\nMúsica,Precio\nDJ,4500'],
    ['blocks side by side', 'Servicio,Precio,,Servicio,Precio\nMenú,485,,DJ,4500'],
    [
      'links beside names under no known heading',
      'ID,Precio,Foto\nMenú,485,https://example.com/1\nDJ,4500,https://example.com/2',
    ],
    ['a category right under the header', 'No.,Nombre,Precio\nFiestas,,\n1,Menú,485\n2,DJ,4500'],
    ['runs of tabs', 'Menú\t\t$485\nDJ\t\t\t\t$4,500'],
    ['lists side by side under other headings', 'Servicio,Costo,,Extras,P.U.\nMenú,485,,DJ,4500'],
    ['a second table with other columns', 'Servicio,Precio\nMenú,485\nMúsica,Piezas,Renta\nDJ,2,4500'],
    ['no header', 'Menú,485\nDJ,4500'],
    ['no header and quoted prices', 'Mis precios\nMenú,"$485"\nDJ,"$4,500"'],
    ['no header, with a category and a code', 'Bodas,SV-01,Menú,485\nBodas,SV-02,DJ,4500'],
    ['no header, with quantities and totals', '1;Menú;100;485;48500\n2;DJ;2;4500;9000'],
  ])('reads %s', async (_layout, text) => {
    expect(await pricesIn(text)).toEqual(TWO_SERVICES);
  });

  it('keeps the commas of a semicolon file', async () => {
    expect(await pricesIn('nombre;precio\nMesa, redonda;1.250,50')).toEqual([['Mesa, redonda', '1250.50']]);
  });

  it('keeps the quotes of pasted cells', async () => {
    expect(await pricesIn('Servicio\tPrecio\n"Oro" 5 horas\t500\nBocina 15"\t300')).toEqual([
      ['"Oro" 5 horas', '500.00'],
      ['Bocina 15"', '300.00'],
    ]);
  });

  it('takes no half of a price that a comma has cut in every row', async () => {
    const { rows } = await read('DJ,$4,500,evento\nFoto,$3,000,hora');
    expect(rows.map(({ unitPrice }) => unitPrice)).toEqual([null, null]);
  });

  it('reads numbered names without a header as cells', async () => {
    expect(await pricesIn('Paquete 1,500\nPaquete 2,800')).toEqual([
      ['Paquete 1', '500.00'],
      ['Paquete 2', '800.00'],
    ]);
  });

  it('accounts for every line, and describes the columns', async () => {
    const list = await read(
      'Banquetes del Sol\n\nServicio,,Precio por persona,Incluye\nMenú,,485,"Sopa\ny postre"\nBarra,,$90/hora,',
    );
    expect(priceListSchema.parse(list)).toEqual({
      rows: [
        {
          line: 4,
          name: 'Menú',
          unitPrice: '485.00',
          unitLabel: 'por persona',
          description: 'Sopa\ny postre',
        },
        { line: 6, name: 'Barra', unitPrice: '90.00', unitLabel: 'hora', description: null },
      ],
      skipped: [
        { line: 1, text: 'Banquetes del Sol' },
        { line: 3, text: 'Servicio · Precio por persona · Incluye' },
      ],
      columns: [
        { index: 0, heading: 'Servicio', sample: 'Menú' },
        { index: 2, heading: 'Precio por persona', sample: '485' },
        { index: 3, heading: 'Incluye', sample: 'Sopa\ny postre' },
      ],
      mapping: { name: 0, unitPrice: 2, unitLabel: null, description: 3, category: null, unitCost: null },
      sheets: [],
      sheet: 0,
    });
  });

  it('reads any prices back, whatever the separator, marks, order and header', async () => {
    const names = ['Mesa, redonda', 'DJ 5 horas', 'Pastel "Luna"', 'Luces; humo', '林美 🎉'];
    const layout = fc.record({
      cents: fc.array(fc.bigInt(1n, 99_999_999_999n), { minLength: 5, maxLength: 5 }),
      delimiter: fc.constantFrom(',', ';', '\t', '|'),
      decimalComma: fc.boolean(),
      priceFirst: fc.boolean(),
      header: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(layout, async ({ cents, delimiter, decimalComma, priceFirst, header }) => {
        const expected = names.map((name, index) => [name, roundAmount(`${cents[index]}e-2`, 'MXN')]);
        const swap = (mark) => (decimalComma ? { '.': ',', ',': '.' }[mark] : mark);
        const rows = expected.map(([name, price]) => [
          name,
          formatMoney(price, 'MXN').replace(/[.,]/g, swap),
        ]);
        if (header) rows.unshift(['Servicio', 'Precio']);
        if (priceFirst) rows.forEach((row) => row.reverse());
        expect(await pricesIn(Papa.unparse(rows, { delimiter }))).toEqual(expected);
      }),
      SEEDED,
    );
  });
});

describe('the price column', () => {
  it.each([
    ['Costo', 'Precio'],
    ['Precio de compra', 'Precio de venta'],
    ['Precio mayoreo', 'Precio público'],
    ['Precio mínimo de venta', 'Precio'],
    ['Precio promoción', 'Costo'],
    ['Costo total', 'Costo unitario'],
    ['Importe', 'P. Unitario'],
    ['Precio con IVA', 'Precio sin IVA'],
    ['Precio USD', 'Precio MXN'],
    ['Sale price', 'Regular price'],
    ['Unit cost', 'Sale price'],
    ['Variant Compare At Price', 'Variant Price'],
    ['Tax rate', 'unitPrice'],
  ])('is not %s but %s', async (other, wanted) => {
    expect(await pricesIn(`Nombre,${other},${wanted}\nDJ,1,2`)).toEqual([['DJ', '2.00']]);
    expect(await pricesIn(`Nombre,${wanted},${other}\nDJ,2,1`)).toEqual([['DJ', '2.00']]);
  });

  it('is left to the provider when plain numbers have an unknown heading', async () => {
    const text = 'Servicio,Viernes,Sábado,Notas\nDJ,4000,4500,Con luces';
    expect(await pricesIn(text)).toEqual([['DJ', null, 'Choose the column that holds the prices']]);
    expect(await read(text, { chosen: { unitPrice: 2, description: -1 } })).toMatchObject({
      rows: [{ name: 'DJ', unitPrice: '4500.00', description: null }],
      mapping: { name: 0, unitPrice: 2, description: null },
    });
  });
});

describe('a question', () => {
  it.each([
    ['Servicio,Precio 2026,Precio 2027', ['Precio 2026', 'Precio 2027']],
    ['Servicio,2026,2027', ['2026', '2027']],
    ['Artículo,Renta,Venta', ['Renta', 'Venta']],
    ['Invitados,50,100', ['50', '100']],
    ['Servicio,Costo material,Precio total', ['Costo material', 'Precio total']],
    ['Producto,Precio unitario,Precio al público', ['Precio unitario', 'Precio al público']],
    ['Servicio,Precio,Temporada alta', ['Precio', 'Temporada alta']],
    ['Servicio,Precio,Costo', ['Precio', 'Costo']],
    ['Servicio,Precio,\n,Chico,Grande', ['Precio Chico', 'Precio Grande']],
    ['Servicio,Precio,', ['Precio', 'Column C']],
    ['', ['Column B', 'Column C']],
  ])('is asked under %j, and no row is ticked until it is answered', async (header, labels) => {
    const text = `${header}\nTaquiza,150,190\nMesero,600,800`.replaceAll(',', ';');
    const { questions } = priceListSchema.parse(await read(text));
    expect(questions).toMatchObject([{ kind: 'price', table: 0, answer: null }]);
    expect(questions[0].options.map(({ label, samples }) => [label, ...samples])).toEqual([
      [labels[0], '150', '600'],
      [labels[1], '190', '800'],
    ]);
    expect(questions[0].picture.rows[0].cells).toEqual(['Taquiza', '150', '190']);
    expect(await tickedIn(text)).toEqual([]);
    expect(await tickedIn(text, { chosen: withAnswer({}, questions[0], 2) })).toEqual([
      ['Taquiza', '190.00'],
      ['Mesero', '800.00'],
    ]);
  });

  it.each([
    'Servicio;Precio de compra\nDJ;900',
    'Servicio;Costo;Precio\nDJ;900;',
    'Servicio;Costo;Margen\nDJ;900;30%',
    'Insumo;Costo\nHarina;30',
  ])('is asked before costs pass for prices in %j', async (text) => {
    expect(await read(text)).toMatchObject({ questions: [{ kind: 'price' }], rows: [{ unitPrice: null }] });
  });

  it('concerns only its own table, which can be left out', async () => {
    const text = 'Servicio;Precio;;;\nDJ;4500;;Gasolina;600\nBar;900;;Casetas;240';
    const { questions } = await read(text);
    expect(questions).toMatchObject([{ table: 1, options: [{ value: 4 }, { value: -1 }] }]);
    expect(await tickedIn(text)).toHaveLength(2);
    expect(await tickedIn(text, { chosen: withAnswer({}, questions[0], 4) })).toHaveLength(4);
    expect((await read(text, { chosen: withAnswer({}, questions[0], -1) })).rows).toHaveLength(2);
  });

  it('is asked once for a header that repeats', async () => {
    const { questions } = await read('Mesas;Renta;Venta\nTablón;90;900\nSillas;Renta;Venta\nTiffany;25;400');
    expect(questions).toHaveLength(1);
  });
});

describe('what tells services apart', () => {
  const named = async (text) =>
    (await read(text)).rows.map(({ category, name, problem, note }) =>
      [category, name, problem ?? note].filter(Boolean).join(' > '),
    );

  it.each([
    'Servicio;Precio\nBODAS;\nDJ;900\nXV;\nDJ;700',
    'Servicio;Costo;Precio\nBODAS;;0\nDJ;500;900\nXV;;0\nDJ;400;700',
    'BODAS\nDJ;900\nXV\nDJ;700',
    'BODAS\nServicio;Precio\nDJ;900\nXV\nServicio;Precio\nDJ;700',
    'BODAS;Precio;;XV;Precio\nDJ;900;;DJ;700',
    'Categoría;Servicio;Precio\nBODAS;DJ;900\nXV;DJ;700',
  ])('is the category in %j', async (text) => {
    expect(await named(text)).toEqual(['BODAS > DJ', 'XV > DJ']);
  });

  it('is not a word in place of a price', async () => {
    expect(await named('Servicio;Costo;Precio\nFoto;35;varía\nVideo;80;90')).toEqual([
      expect.stringContaining('Foto > “varía”'),
      'Video',
    ]);
  });

  it('is the size, also where the name is written once', async () => {
    expect(await named('Servicio;Personas;Precio\nTaquiza;50;9000\n;100;17000')).toEqual([
      'Taquiza (50 personas)',
      'Taquiza (100 personas)',
    ]);
  });

  it('is the code, when nothing else differs', async () => {
    expect(await named('Código;Nombre;Precio\n105PP;Anillo;900\n106PP;Anillo;700')).toEqual([
      'Anillo (105PP)',
      'Anillo (106PP)',
    ]);
  });

  it('is not the year of a list', async () => {
    const text = 'Temporada 2026\nServicio;Precio\nDJ;700\nTemporada 2027\nServicio;Precio\nDJ;900';
    expect(await tickedIn(text)).toEqual([]);
  });

  it('is the column, in a comparison of packages', async () => {
    expect(await pricesIn(';Plata;Oro\nHoras;4;6\nFotos;100;250\nPrecio;5000;8000')).toEqual([
      ['Plata', '5000.00'],
      ['Oro', '8000.00'],
    ]);
  });
});

it('offers a column of costs as the private cost', async () => {
  const text = 'Servicio;Precio;\n;Costo;Venta\nTaquiza;95;190';
  expect((await read(text)).rows).toMatchObject([
    { unitPrice: '190.00', unitCost: '95.00', note: undefined },
  ]);
  expect((await read(text, { chosen: { unitCost: -1 } })).rows[0].unitCost).toBeUndefined();
});
