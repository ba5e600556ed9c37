import { once } from 'node:events';
import { connect } from 'node:net';
import { gzipSync } from 'node:zlib';
import { LIMITS, priceListSchema, serviceImportSchema } from '@sales-proposal/core';
import { SEEDED } from '@sales-proposal/core/testing';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { serverForFile } from '../testing/use-server';

const server = await serverForFile();
const provider = await server.signUp();

const upload = (file, query = '', headers = {}) =>
  provider.send('POST', `/price-lists/read${query}`, Buffer.from(file), headers);
const bytes = (text) => Buffer.from(text, 'latin1');
const listOf = (count) =>
  ['Lista', 'nombre,precio', ...Array.from({ length: count }, (_, index) => `Mesa ${index},100`)].join('\n');

it('needs a session', async () => {
  expect((await server.send('POST', '/price-lists/read', Buffer.from('DJ - $4,500'))).status).toBe(401);
});

it("reads in the provider's currency and stores nothing", async () => {
  const chilean = await server.signUp({ currency: 'CLP' });
  const { rows } = await chilean.post('/price-lists/read', Buffer.from('Menú D’Luxe - $45.990'));
  expect(rows).toMatchObject([{ name: 'Menú D’Luxe', unitPrice: '45990' }]);
  expect((await chilean.get('/services')).items).toEqual([]);
});

it('remaps columns from the query', async () => {
  const file = 'Servicio,Precio,Mayoreo,Unidad\nSilla,25,18,pieza';
  expect((await upload(file, '?unitPrice=2&unitLabel=-1')).body.rows).toMatchObject([
    { unitPrice: '18.00', unitLabel: null },
  ]);
  expect((await upload(file, '?unitPrice=x')).status).toBe(400);
});

it('takes 20,000 rows, not counting titles', async () => {
  expect((await upload(listOf(LIMITS.priceListRows))).body.rows).toHaveLength(LIMITS.priceListRows);
});

it.each([
  ['empty', 400, ''],
  ['empty', 400, ',,\r\n\r\n'],
  ['no_prices', 400, 'nombre,precio\n'],
  ['no_prices', 400, 'Servicio,Descripción\nDJ,Con luces'],
  ['no_prices', 400, 'Hola, luego te paso la lista'],
  ['not_utf8', 415, bytes('nombre,precio\nMen\xfa D\x92Luxe,485')],
  ['not_utf8', 415, Buffer.from('name,price\nDJ,1', 'utf16le')],
  ['old_excel', 415, bytes('\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1')],
  ['pdf', 415, '%PDF-1.7\n1 0 obj'],
  ['image', 415, bytes('\xff\xd8\xff\xe0')],
  ['markup', 415, '<html><table><tr><td>DJ<td>4500'],
  ['not_workbook', 415, 'PK\x03\x04'],
  ['too_many_rows', 413, listOf(LIMITS.priceListRows + 1)],
  ['too_many_columns', 413, `nombre,precio\nDJ${',1'.repeat(300)}`],
  ['too_large', 413, 'a'.repeat(LIMITS.priceListBytes + 1)],
])('refuses a file as %s with %i', async (cause, status, file) => {
  expect(await upload(file)).toMatchObject({ status, body: { code: `price_list_${cause}` } });
});

it.each(['keep-alive', 'close'])(
  'explains an oversize file to a sender who writes all of it first (%s)',
  async (connection) => {
    const { hostname, port } = new URL(server.url);
    const file = Buffer.alloc(6 * LIMITS.priceListBytes, 'a');
    const socket = connect(Number(port), hostname).pause();
    const head = [
      'POST /price-lists/read HTTP/1.1',
      `Host: ${hostname}`,
      `Authorization: Bearer ${provider.token}`,
      'Content-Type: application/octet-stream',
      `Content-Length: ${file.length}`,
      `Connection: ${connection}`,
    ];
    socket.write(`${head.join('\r\n')}\r\n\r\n`);
    await new Promise((resolve, reject) =>
      socket.on('error', reject).write(file, (error) => (error ? reject(error) : resolve(null))),
    );
    const [reply] = await once(socket.resume(), 'data');
    socket.destroy();
    expect(String(reply)).toMatch(/^HTTP\/1.1 413 .*price_list_too_large/s);
  },
);

it('takes a gzipped file, up to the same size unpacked', async () => {
  const gzipped = (text) => upload(gzipSync(text), '', { 'content-encoding': 'gzip' });
  expect((await gzipped('DJ - $4,500')).body.rows).toMatchObject([{ unitPrice: '4500.00' }]);
  expect((await gzipped('a'.repeat(LIMITS.priceListBytes + 1))).body.code).toBe('price_list_too_large');
  expect((await upload('DJ - $4,500', '', { 'content-encoding': 'gzip' })).status).toBe(400);
});

it("names the line of a stray quote, in the request's language", async () => {
  const { body } = await upload('nombre,precio\nDJ,1\n"Mesa,2\nSilla,3', '', { 'accept-language': 'es-MX' });
  expect(body.message).toContain('La línea 3 tiene unas comillas');
});

it('answers any text with a refusal, or with rows that import unless they have a problem', async () => {
  const words = [
    'nombre',
    'precio',
    'DJ',
    'desde',
    'por',
    'USD',
    '4',
    '500',
    '0',
    'sep=',
    ...`,;|\t\n\r"$-.:/* '`,
  ];
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: fc.constantFrom(...words), size: 'medium' }), async (text) => {
      const { status, body } = await upload(text);
      expect([200, 400]).toContain(status);
      const services = status === 200 ? priceListSchema.parse(body).rows.filter((row) => !row.problem) : [];
      if (services.length > 0) expect(serviceImportSchema.safeParse({ services }).error).toBeUndefined();
    }),
    SEEDED,
  );
});
