import writeExcelFile from 'write-excel-file/node';
import { expect, stock, test } from '../support/app';

async function openImport(app, provider) {
  await app.openAs(provider);
  await app.openTab('Catalogue');
  await app.tap('Import a price list');
}
const giveList = (app, bytes, name = 'precios.csv') =>
  app.giveFile(/^Choose a file/, name, 'application/octet-stream', bytes);
/** Without the marks of who wrote what, which every write changes. */
const catalogueOf = async (provider) =>
  (await provider.get('/services')).items.map(({ lineage, ...service }) => service);

test('chat lines are previewed and corrected, an update shows old and new, and the import is undone', async ({
  app,
  provider,
}) => {
  await stock(provider, [{ name: 'Mesero', unitPrice: '800', description: 'Con uniforme', archived: true }]);
  const before = await catalogueOf(provider);
  await openImport(app, provider);
  await app.fill({
    'Or paste your list':
      'DJ 5 horas - $4,500\nMesero: $900 + IVA\nMariachi - $3,000 a $5,000\ndj 5 horas - $4,000',
  });
  await app.tap('Preview');

  await expect(
    app.checkbox(/^Mesero Updates yours \$800\.00 → \$900\.00 Restores it from Archived/),
  ).toBeChecked();
  await expect(app.checkbox(/^DJ 5 horas/)).not.toBeChecked();
  for (const text of ['3 rows will not be imported.', /^Row 3 · Mariachi/, 'Row 4 · dj 5 horas'])
    await app.sees(text);
  await app.tap(app.checkbox(/^DJ 5 horas/));
  await app.tap('Correct Mariachi');
  await app.tap('Use this row');
  await app.expectError('Price', 'Enter a price');
  await app.fill({ Price: '3500' });
  await app.tap('Use this row');
  await expect(app.checkbox(/^Mariachi New \$3,500\.00/)).toBeChecked();

  await app.page.goBack();
  await app.tap('Preview');
  expect(await catalogueOf(provider)).toEqual(before);
  await app.tap('Import 3 services');
  await expect(app.button(/^DJ 5 horas.*\$4,500\.00/)).toBeVisible();
  expect(await catalogueOf(provider)).toMatchObject([
    { unitPrice: '900.00', description: 'Con uniforme', archived: false },
    { name: 'DJ 5 horas' },
    { name: 'Mariachi', unitPrice: '3500.00' },
  ]);

  await app.reopen('/import');
  await app.tap(/^Undo the last import New: 2\. Updated: 1\./);
  await app.tap('Undo');
  await app.sees('Import undone');
  expect(await catalogueOf(provider)).toEqual(before);
});

test('a workbook with two prices is asked about, and the review survives remapping and Back', async ({
  app,
  provider,
}) => {
  await openImport(app, provider);
  const cells = [
    ['Lista de precios'],
    ['Servicio', 'Costo', 'Precio', 'Temporada alta'],
    ['MOBILIARIO'],
    ['Silla', 20, 47, 58],
    ['Mantel', 30, 80, 99.99],
    ['Carpa', 900, 2000, 2500],
  ];
  await giveList(app, await writeExcelFile(cells).toBuffer(), 'precios.xlsx');
  await expect(app.heading('Which column has the price that your clients pay?')).toBeVisible();
  await expect(app.page.getByRole('group', { name: 'Your list' })).toContainText('Mantel');
  await expect(app.button('Continue')).toBeDisabled();
  await app.tap(app.radio(/^Precio 47/));
  await app.tap('Continue');
  await expect(app.checkbox(/^Silla.*\$47\.00/)).toBeVisible();
  await app.sees(/^Row 1 · Lista de precios/);

  await app.flip('These prices include IVA');
  await app.sees('Rounded: with tax this comes to $80.01, not $80.00.');
  await app.tap(app.checkbox(/^Carpa.*2,000/));
  await app.fromMenu('Price: Precio', 'Temporada alta');
  await expect(app.checkbox(/^Carpa.*2,500/)).not.toBeChecked();
  await app.tap('Back');
  await app.tap(/^Continue with precios\.xlsx/);
  await app.tap('Import 2 services');
  await app.sees('Imported. New: 2. Updated: 0.');
  expect(await catalogueOf(provider)).toMatchObject([
    { unitPrice: '50.00', unitCost: '20.00', category: 'MOBILIARIO' },
    { unitPrice: '86.20' },
  ]);

  await app.tap('Undo');
  await app.sees('Import undone');
  expect(await catalogueOf(provider)).toEqual([]);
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
      category: '2027',
      unitCost: '0.75',
      perHeads: 10,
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
