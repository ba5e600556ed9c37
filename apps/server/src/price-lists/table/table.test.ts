import { formatMoney, priceListSchema, roundAmount } from '@sales-proposal/core';
import { SEEDED } from '@sales-proposal/core/testing';
import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { pricesIn, read } from '../testing/read';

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
      mapping: { name: 0, unitPrice: 2, unitLabel: null, description: 3 },
      sheets: [],
      sheet: 0,
    });
  });

  it('reads any prices back, whatever the separator, marks, order and header', async () => {
    const names = ['Mesa, redonda', 'DJ 5 horas', 'Pastel "Luna"', 'Luces; humo', '林美 🎉'];
    const layout = fc.record({
      cents: fc.array(fc.bigInt(0n, 99_999_999_999n), { minLength: 5, maxLength: 5 }),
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
