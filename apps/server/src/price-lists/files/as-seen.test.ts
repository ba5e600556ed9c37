import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { pricesIn, read, tickedIn } from '../testing/read';
import { odsOf, xlsxOf } from '../testing/workbooks';

const HEADER = ['Servicio', 'Precio'];
const struck = (value) => ({ value, struck: true });
const listAt = (price, sheet) => ({ rows: [HEADER, ['DJ', price]], ...sheet });

describe.each([
  ['XLSX', xlsxOf],
  ['ODS', odsOf],
])('an %s workbook', (_format, fileOf) => {
  it('leaves out and counts what is hidden or struck out', async () => {
    const rows = [
      ['Servicio', 'Precio', 'Precio', 'Notas'],
      ['DJ', 1, 3000],
      ['DJ', 2, struck(4000)],
      [struck('Karaoke'), 3, 900],
      ['DJ', 4, 4500, struck('Con luces')],
    ];
    const file = await fileOf(listAt(100, { name: 'Vieja', hidden: true }), {
      rows,
      hiddenRows: [1],
      hiddenColumns: [1],
    });
    expect(await read(file)).toMatchObject({
      rows: [{ line: 5, name: 'DJ', unitPrice: '4500.00', description: null, note: undefined }],
      sheets: ['Precios'],
      notes: [
        'Hidden sheets left out: 1',
        'Hidden columns left out: 1',
        'Hidden rows left out: 1',
        'Struck-out rows left out: 2',
        'Struck-out cells left out: 1',
      ],
    });
  });

  it('gives the values that it displays', async () => {
    const rows = [
      HEADER,
      ['Propina', { value: 0.15, format: '0%', shown: '15%' }],
      ['Dron', { value: 300, format: '[$USD] #,##0.00', shown: 'USD 300.00' }],
      ['Humo', { value: 300, format: '[$$-409]#,##0.00', shown: 'US$300.00' }],
      ['Sopa', { value: 64.9935, format: '_-"$"* #,##0.00_-', shown: '$ 64.99' }],
      ['Clavo', { value: 1.125, format: '0.000', shown: '1,125' }],
      ['Carpa', { value: 1125, format: '#,##0', shown: '1,125' }],
      [{ value: 46602, format: 'd/m', shown: '3/8' }, 180],
    ];
    expect(await pricesIn(await fileOf({ rows }))).toEqual([
      ['Propina', null, expect.stringContaining('“15%”')],
      ['Dron', '300.00', expect.stringContaining('another currency')],
      ['Humo', '300.00', expect.stringContaining('another currency')],
      ['Sopa', '64.99'],
      ['Clavo', '1.13', expect.stringContaining('rounded')],
      ['Carpa', '1125.00'],
      ['3/8', '180.00'],
    ]);
  });

  it('gives a merged cell to each of its rows, and takes a bold row for a category', async () => {
    const rows = [
      ['Servicio', 'Tamaño', 'Precio'],
      [{ value: 'Jardín', bold: true }],
      [{ value: 'Carpa', down: 1 }, 'Chica', 2500],
      ['', 'Grande', 5500],
      ['Mesa', '', { value: 90, down: 1 }],
      ['Tablón'],
    ];
    expect((await read(await fileOf({ rows }))).rows).toMatchObject([
      { name: 'Carpa (Chica)', unitPrice: '2500.00', category: 'Jardín' },
      { name: 'Carpa (Grande)', unitPrice: '5500.00' },
      { name: 'Mesa', unitPrice: '90.00' },
      { name: 'Tablón', unitPrice: '90.00' },
    ]);
  });

  it('opens on its active sheet', async () => {
    const file = await fileOf(listAt(100, { name: 'Hoja1' }), listAt(200, { name: 'Hoja2', active: true }));
    expect(await tickedIn(file)).toEqual([['DJ', '200.00']]);
  });

  it.each([
    [{ name: 'Hoja1' }, { name: 'Hoja2' }],
    [{ name: '2027' }, { name: '2026', active: true }],
    [{ name: 'Lista' }, { name: 'Costos', active: true }],
  ])("asks which of %j and %j holds today's prices", async (first, second) => {
    const file = await fileOf(listAt(200, first), listAt(100, second));
    expect((await read(file)).questions).toMatchObject([
      { kind: 'sheet', options: [{ label: first.name, samples: ['DJ $200.00'] }, { label: second.name }] },
    ]);
    expect(await tickedIn(file)).toEqual([]);
    expect(await tickedIn(file, { chosen: { sheet: 0 } })).toEqual([['DJ', '200.00']]);
  });
});

it('passes over a chart sheet, even the active one', async () => {
  const parts = unzipSync(await xlsxOf({ name: 'Gráfica', rows: [] }, listAt(4500)));
  const relations = 'xl/_rels/workbook.xml.rels';
  parts[relations] = strToU8(
    strFromU8(parts[relations])
      .replace('/worksheet"', '/chartsheet"')
      .replace('worksheets/sheet1', 'chartsheets/sheet1'),
  );
  parts['xl/chartsheets/sheet1.xml'] = strToU8(
    '<chartsheet><sheetViews><sheetView/></sheetViews></chartsheet>',
  );
  delete parts['xl/worksheets/sheet1.xml'];
  expect(await tickedIn(zipSync(parts))).toEqual([['DJ', '4500.00']]);
});

it('refuses an ODS file whose repeats spell out too many cells', async () => {
  const parts = unzipSync(odsOf(listAt(1)));
  const xml = strFromU8(parts['content.xml']).replace(
    'repeated="1024"/>',
    'repeated="1024" office:value="1"/>',
  );
  await expect(read(zipSync({ 'content.xml': strToU8(xml) }))).rejects.toThrow('price_list_too_many_cells');
});
