import writeExcelFile from 'write-excel-file/node';
import { expect, stock, test } from '../support/app';

async function openImport(app, provider) {
  await app.openAs(provider);
  await app.openTab('Catalogue');
  await app.tap('Import a price list');
}
const giveList = (app, bytes, name = 'precios.csv') =>
  app.giveFile(/^Choose a file/, name, 'application/octet-stream', bytes);
const catalogueOf = async (provider) => (await provider.get('/services')).items;

test('chat lines are previewed, each row left out is named, and a known name is updated', async ({
  app,
  provider,
}) => {
  await stock(provider, [{ name: 'Mesero', unitPrice: '800', description: 'Con uniforme' }]);
  await openImport(app, provider);
  await app.fill({
    'Or paste your list':
      'DJ 5 horas - $4,500\nMESERO: $900\nMariachi - $3,000 a $5,000\ndj 5 horas - $4,000',
  });
  await app.tap('Preview');

  await expect(app.checkbox(/^MESERO Updates yours at \$800\.00 \$900\.00/)).toBeChecked();
  for (const text of ['2 rows will not be imported.', /^Row 3 · Mariachi/, 'Row 4 · dj 5 horas'])
    await app.sees(text);
  expect(await catalogueOf(provider)).toHaveLength(1);
  await app.tap('Import 2 services');

  await expect(app.button(/^DJ 5 horas.*\$4,500\.00/)).toBeVisible();
  expect(await catalogueOf(provider)).toMatchObject([
    { unitPrice: '900.00', description: 'Con uniforme' },
    { name: 'DJ 5 horas' },
  ]);
});

test("a workbook's columns can be remapped, and tax taken out with its rounding shown", async ({
  app,
  provider,
}) => {
  await openImport(app, provider);
  const cells = [
    ['Lista de precios'],
    ['Servicio', 'Costo', 'Precio', 'Temporada alta'],
    ['Silla', 20, 47, 58],
    ['Mantel', 30, 80, 99.99],
    ['Carpa', 900, 2000, 2500],
  ];
  await giveList(app, await writeExcelFile(cells).toBuffer(), 'precios.xlsx');
  await expect(app.checkbox(/^Silla.*\$47\.00/)).toBeVisible();
  await app.sees(/^Row 1 · Lista de precios/);

  await app.flip('These prices include IVA');
  await app.sees('Rounded: with tax this comes to $80.01, not $80.00.');
  await app.fromMenu('Price: Precio', 'Temporada alta');
  await app.tap(app.checkbox(/^Carpa.*2,500/));
  await app.tap('Import 2 services');
  await app.sees('Imported. New: 2. Updated: 0.');
  expect(await catalogueOf(provider)).toMatchObject([{ unitPrice: '50.00' }, { unitPrice: '86.20' }]);
});

test('an unreadable file, too large a file and no connection each get their message', async ({
  app,
  provider,
}) => {
  await openImport(app, provider);
  await giveList(app, Buffer.from('nombre,precio\nMen\xfa D\x92Luxe,500', 'latin1'));
  await app.sees(/CSV UTF-8 or XLSX/);
  await giveList(app, Buffer.alloc(5 * 1024 * 1024 + 1, 'a'));
  await expect(app.page.getByRole('alert')).toContainText('5 MB');

  await app.goOffline();
  await app.fill({ 'Or paste your list': 'DJ - $4,500' });
  await app.tap('Preview');
  await app.sees('Connect to import');
  await expect(app.field('Or paste your list')).toHaveValue('DJ - $4,500');
});

test('an export keeps text as text and imports back unchanged', async ({ app, provider, server }) => {
  await stock(provider, [
    {
      name: '=1+1',
      unitPrice: '1.25',
      description: 'Line one\n"Line", two',
      required: true,
      minQuantity: 50,
    },
    { name: '007', unitPrice: '1250', unitLabel: 'por m²', archived: true, quantityFixed: true },
  ]);
  await app.openAs(provider);
  await app.openTab('Catalogue');
  const csv = await app.download(() => app.fromMenu('More actions', 'Export as CSV'));
  expect(csv).not.toMatch(/^"?=/m);

  const other = await server.signUp();
  await openImport(app, other);
  await giveList(app, csv);
  await app.tap('Import 2 services');
  await app.sees(/^Imported/);
  const contentOf = async (owner) =>
    (await catalogueOf(owner)).map(({ id, providerId, ...content }) => content);
  expect(await contentOf(other)).toEqual(await contentOf(provider));
});
