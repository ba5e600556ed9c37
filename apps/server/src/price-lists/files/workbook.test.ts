import { LIMITS } from '@sales-proposal/core';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { pricesIn, read } from '../testing/read';

const HEADER = ['Servicio', 'Precio'];
const SHEET_PART = 'xl/worksheets/sheet1.xml';

const workbook = (sheets) =>
  writeExcelFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();

async function edited(part, edit) {
  const parts = unzipSync(await workbook({ Precios: [HEADER, ['DJ', 4500]] }));
  return Buffer.from(zipSync({ ...parts, [part]: strToU8(edit(strFromU8(parts[part]))) }, { level: 1 }));
}

const withRow = (row) => edited(SHEET_PART, (xml) => xml.replace('</sheetData>', `${row}</sheetData>`));

it('takes numbers as numbers, drops binary noise and owns up to rounding', async () => {
  const file = await workbook({
    Precios: [
      HEADER,
      ['Clavo', 1.25],
      ['Taquete', 1.125],
      ['Fórmula', 1000.1 - 1000],
      ['Texto', '1,250'],
      [2027, -5],
      ['Fecha', { value: new Date('2027-03-04'), format: 'dd/mm/yyyy' }],
    ],
  });
  expect(await pricesIn(file)).toEqual([
    ['Clavo', '1.25'],
    ['Taquete', '1.13', 'The cell holds 1.125, which was rounded'],
    ['Fórmula', '0.10'],
    ['Texto', '1250.00'],
    ['2027', null, '“-5”: A price cannot be negative'],
    ['Fecha', null, '“04/03/2027”: Enter a price such as 1250.00'],
  ]);
});

it('opens the sheet with the prices, and any other on request', async () => {
  const file = await workbook({
    Portada: [['Banquetes del Sol'], ['Desde', 1998]],
    Precios: [['Lista'], [], HEADER, ['DJ', 4500]],
    Mensaje: [['Mesero: $900']],
    Vacía: [[]],
  });
  expect(await read(file)).toMatchObject({
    sheets: ['Portada', 'Precios', 'Mensaje', 'Vacía'],
    sheet: 1,
    rows: [{ line: 4, name: 'DJ' }],
  });
  expect(await pricesIn(file, { chosen: { sheet: 2 } })).toEqual([['Mesero', '900.00']]);
  expect(await pricesIn(file, { chosen: { sheet: 3 } })).toEqual([]);
  await expect(read(file, { chosen: { sheet: 4 } })).rejects.toThrow('price_list_sheet_missing');
});

it('reads a sheet that claims a huge dimension, or is formatted to its last cell', async () => {
  const claiming = edited(SHEET_PART, (xml) =>
    xml.replace('<sheetData', '<dimension ref="A1:XFD1048576"/><sheetData'),
  );
  const formatted = withRow('<row r="1048576"><c r="XFD1048576" s="0"/></row>');
  for (const file of [claiming, formatted]) expect(await pricesIn(await file)).toEqual([['DJ', '4500.00']]);
});

describe('a workbook is refused', () => {
  it('when it unpacks past the cap, whatever its headers say', async () => {
    const file = await withRow(' '.repeat(LIMITS.priceListUnpackedBytes));
    await expect(read(file)).rejects.toThrow('price_list_unpacks_too_large');
    // The unpacked size comes shortly before the name, in the entry's header and again in the directory.
    file.writeUInt32LE(500, file.indexOf(SHEET_PART) - 8);
    file.writeUInt32LE(500, file.lastIndexOf(SHEET_PART) - 22);
    await expect(read(file)).rejects.toThrow('price_list_unpacks_too_large');
  });

  it.each([
    ['<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>', 'price_list_too_many_cells'],
    ['<row r="1048576"><c r="XFD3"><v>1</v></c></row>', 'price_list_too_many_cells'],
    ['<row r="1e10"></row>', 'price_list_not_workbook'],
    ['<row><c', 'price_list_not_workbook'],
  ])('when it holds %s', async (row, code) => {
    await expect(read(await withRow(row))).rejects.toThrow(code);
  });

  it('when it lists one sheet twice, is cut short or is another kind of zip', async () => {
    const files = [
      await edited('xl/_rels/workbook.xml.rels', (xml) => xml.replace(/<Relationship [^>]*>/, '$&$&')),
      (await withRow('')).subarray(0, 900),
      zipSync({ 'word/document.xml': strToU8('<document/>') }),
    ];
    for (const file of files) await expect(read(file)).rejects.toThrow('price_list_not_workbook');
  });
});
