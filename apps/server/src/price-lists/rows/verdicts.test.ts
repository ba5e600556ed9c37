import { describe, expect, it } from 'vitest';
import { pricesIn, read } from '../testing/read';

describe('a row', () => {
  it.each([
    ['Flores,', '“Flores” has no price'],
    [',300', '“300” has no name'],
    ['Flores,precio a consultar', '“precio a consultar”: Enter a price such as 1250.00'],
    ['Flores,$1.400.00', '“$1.400.00”: The points and commas are unclear. Write it as 1250.00'],
    ['Flores,$300 - $500', '“$300 - $500” is a range. Write one price'],
    ['Equipo,Costo extra', '“Costo extra”: Enter a price such as 1250.00'],
    ['Flores,-300', '“-300”: A price cannot be negative'],
    ['Flores,$4,500', 'The comma cuts “$4,500” into two columns. Write it as 1250.00'],
    ['Flores,349,50', 'The comma cuts “349,50” into two columns. Write it as 1250.00'],
    [' MENU ,500', '“MENU” is already on line 2'],
    ['Total:,485', '“Total:” looks like a total or a tax, not a service'],
    ['IVA 16%,77.60', '“IVA 16%” looks like a total or a tax, not a service'],
    [`${'a'.repeat(81)},1`, `“${'a'.repeat(60)}…”: Use at most 80 characters`],
  ])('cannot be taken as %s', async (row, problem) => {
    const { rows } = await read(`Servicio,Precio\nMenú,485\n${row}\nTotal look,900`);
    expect(rows.map((each) => each.problem)).toEqual([undefined, problem, undefined]);
  });

  it.each([
    ['Name;Price\nDJ;US$300', '300.00', 'another currency'],
    ['Name;Price\nDJ;300 €', '300.00', 'another currency'],
    ['Name;Price (USD)\nDJ;300', '300.00', 'another currency'],
    ['Name;Price;Moneda\nDJ;300;Dólares', '300.00', 'another currency'],
    ['Prices in USD\nName;Price\nDJ;300', '300.00', 'another currency'],
    ['Name,Price,Stock\nSilla,$25,100', '25.00', 'Check that this is the price'],
    ['Name;Price\nDJ;desde $300', '300.00', 'starting price'],
    ['Name;Price\nClavo;1.125\nTaquete;2.50', '1125.00', 'read as thousands'],
    ['Cantidad;Concepto;Importe\n10;Mesa;3000', '3000.00', 'the total for 10'],
    ['Name;Price\nPaquete;2;300', '2.00', 'past the last column'],
  ])('deserves a look in %j', async (text, unitPrice, reason) => {
    expect((await read(text)).rows[0]).toMatchObject({ unitPrice, note: expect.stringContaining(reason) });
  });

  it.each(['MX$300', '$300 M.N.', '300 pesos', 'MXN 300', '$300 + IVA'])(
    'is in pesos at %s',
    async (price) => {
      expect(await pricesIn(`Name;Price\nDJ;${price}`)).toEqual([['DJ', '300.00']]);
    },
  );

  it("follows the provider's currency and language", async () => {
    expect(await pricesIn('Name;Price\nDJ;45.990\nBar;45,50', { currency: 'CLP', locale: 'es-MX' })).toEqual([
      ['DJ', '45990'],
      ['Bar', null, '“45,50”: Esta moneda no tiene centavos'],
    ]);
  });
});
