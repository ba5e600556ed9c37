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
    ['Anticipo,500', '“Anticipo” looks like a condition or a detail, not a service'],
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
    ['Name;Price\nBODAS;30\nFoto;10\nVideo;20', '30.00', 'a total'],
    ['Name;Precio (miles)\nBanda;15', '15.00', 'Check that this is the price'],
    ['Name;Cost;Price\nDJ;500;400\nBar;1;2\nFoto;3;4', '400.00', 'below its cost'],
    ['Name;Cost;Price\nDJ;9.5E+01;400\nBar;1;2', '400.00', 'could not be read'],
    ['Name;Price\nDJ;0', '0.00', 'is zero'],
    ['Name;Price\nDJ;300\nDJ;400', '300.00', 'another price on line 3'],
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

describe('what a row says besides its name and price', () => {
  it.each([
    ['Taquiza (mínimo 50);190;', { name: 'Taquiza', minQuantity: 50 }],
    ['Taquiza;$190 por persona (mín. 50 personas);', { unitLabel: 'por persona', minQuantity: 50 }],
    ['DJ;$900 por hora;Con luces, mínimo 4 horas', { description: 'Con luces', minQuantity: 4 }],
    ['DJ;4500;Mínimo 4 horas', { description: 'Mínimo 4 horas', minQuantity: undefined }],
    ['Silla;$35 pza;', { unitPrice: '35.00', unitLabel: 'pza' }],
    ['Silla;35;Precio más IVA', { description: null, note: undefined }],
  ])('is taken from %s', async (row, fields) => {
    expect((await read(`Servicio;Precio;Notas\n${row}`)).rows).toMatchObject([
      { ...fields, problem: undefined },
    ]);
  });

  it('goes on in the description when the name is too long', async () => {
    const start = 'Suministro y colocación de loseta de barro de 30 x 30 cm, asentada con mortero';
    const { rows } = await read(`Concepto;Precio;Notas\n${start} gris;410;Con flete\n${start} blanco;450;`);
    expect(rows).toMatchObject([
      { name: start, description: 'gris\nCon flete', problem: undefined, note: undefined },
      { name: `${start.slice(0, -8)} (2)`, description: 'mortero blanco', problem: undefined },
    ]);
  });
});

describe('tax', () => {
  const WITH_TAX = [
    'Servicio;Precio con IVA\nDJ;116',
    'Precios con IVA incluido\nServicio;Precio\nDJ;116',
    'Servicio;Precio\nDJ;116\nTodos los precios incluyen I.V.A.',
    'Servicio;Precio;Notas\nDJ;116;IVA incluido',
    'Servicio;Precio;Incluye IVA\nDJ;116;Sí',
    'Item;Price (incl. VAT)\nDJ;116',
    'DJ $116 ya con IVA',
  ];

  it.each(WITH_TAX)('is asked about in %j, and then taken out or kept', async (text) => {
    expect(await read(text)).toMatchObject({
      questions: [{ kind: 'tax', answer: null }],
      rows: [{ note: expect.stringContaining('tax') }],
    });
    expect((await read(text, { chosen: { tax: 1 } })).rows).toMatchObject([
      { name: 'DJ', unitPrice: '100.00', listedPrice: '116.00', description: null, note: undefined },
    ]);
    expect(await pricesIn(text, { chosen: { tax: 0 } })).toEqual([['DJ', '116.00']]);
    expect(await pricesIn(text, { tax: { rate: '0.16', isIncluded: true } })).toEqual([['DJ', '116.00']]);
    expect(await pricesIn(text, { tax: undefined })).toEqual([['DJ', '116.00']]);
  });

  it('is added on request for a brand whose prices include it, to the rows that lack it', async () => {
    const options = { tax: { rate: '0.16', isIncluded: true }, chosen: { tax: 1 } };
    expect(await pricesIn('DJ $100 + IVA\nBar $100', options)).toEqual([
      ['DJ', '116.00'],
      ['Bar', '100.00'],
    ]);
  });

  it('needs no question when the prices do not include it', async () => {
    expect(await pricesIn('Los precios no incluyen IVA\nServicio;Precio\nDJ;100')).toEqual([
      ['DJ', '100.00'],
    ]);
  });
});
