import { expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { newInstallation } from '../testing/installation';
import { startProcess } from '../testing/processes';
import { inThread } from './thread';

it('reads text and workbooks, and explains a refusal, in the built command', async () => {
  const server = await startProcess(await newInstallation());
  const provider = await server.signUp();
  const workbook = await writeXlsxFile([
    ['name', 'price'],
    ['Bar', 90],
  ]).toBuffer();
  const files = [Buffer.from('name,price\nMenu,485'), workbook, Buffer.from('%PDF-1.7')];

  expect(
    await Promise.all(files.map((file) => provider.send('POST', '/price-lists/read', file))),
  ).toMatchObject([
    { body: { rows: [{ name: 'Menu', unitPrice: '485.00' }] } },
    { body: { rows: [{ name: 'Bar', unitPrice: '90.00' }] } },
    { status: 415, body: { code: 'price_list_pdf' } },
  ]);
  expect((await server.kill('SIGTERM')).code).toBe(0);
});

it('refuses a file that takes too long, and goes on to the next', async () => {
  const read = inThread(new URL('data:text/javascript,for(;;);'), 50);
  const refused = { reason: { status: 413 } };
  expect(await Promise.allSettled([read({}), read({})])).toMatchObject([refused, refused]);
});

it('starts a new thread after one has failed', async () => {
  const script = `import { parentPort } from 'node:worker_threads';
    parentPort.on('message', ({ file }) => parentPort.postMessage(file.length));`;
  const read = inThread(new URL(`data:text/javascript,${script}`), 60_000);
  await expect(read({})).rejects.toThrow('length');
  expect(await read({ file: Buffer.from('abc') })).toBe(3);
});
