import { expect, it } from 'vitest';
import { catalogueCsv, keepAsText, removeTextMark, SERVICE_DEFAULTS } from '..';

const service = (fields) => ({ ...SERVICE_DEFAULTS, name: 'DJ', unitPrice: '4500.00', ...fields });

it("writes the headings and answers in the provider's language", () => {
  const menu = service({
    name: 'Menú, 3 tiempos',
    description: '=1+x',
    required: true,
    minQuantity: 50,
    category: 'Comida',
    unitCost: '300.00',
    perHeads: 1,
  });
  expect(catalogueCsv([menu], 'es-MX', 'MXN').split('\r\n')).toEqual([
    '\ufeffNombre,Precio,Moneda,Unidad,Descripción,Preseleccionado,Obligatorio,Cantidad fija,Cantidad mínima,Archivado,Categoría,Costo,Invitados por unidad,Fotos',
    `"Menú, 3 tiempos",4500.00,MXN,,"'=1+x",No,Sí,No,50,No,Comida,300.00,1,`,
    '',
  ]);
});

it('writes no cents in a currency without them, unless the price has some', () => {
  expect(catalogueCsv([service({})], 'en-US', 'CLP')).toContain('DJ,4500,CLP');
  expect(catalogueCsv([service({ unitPrice: '45.50' })], 'en-US', 'CLP')).toContain('DJ,45.50,CLP');
});

it.each(['007', '1-2', '3/4', '1E5', '10%', '5 pm', 'Mayo 2027', 'FALSO'])('keeps %s as text', (text) => {
  expect(keepAsText(text)).toBe(`\u2060${text}`);
  expect(removeTextMark(keepAsText(text))).toBe(text);
});

it.each(['DJ 5 horas', 'Mariachi', ''])('leaves %j unmarked', (text) => {
  expect(keepAsText(text)).toBe(text);
});
