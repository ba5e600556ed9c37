import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { newInstallation } from '../testing/installation';
import { readPdf } from '../testing/pdf-text';
import { startProcess } from '../testing/processes';
import { inThreads } from './pool';

it('reads text and workbooks, explains a refusal and draws a PDF, in the built command', async () => {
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
  const { url } = await provider.shared();
  expect((await readPdf(`${url}/pdf`)).text).toContain('$1,740.00');
  expect((await server.kill('SIGTERM')).code).toBe(0);
});

const folder = mkdtempSync(join(tmpdir(), 'tasks-'));
const script = join(folder, 'tasks.mjs');
writeFileSync(
  script,
  `export const spin = () => { for (;;); };
   export const quit = () => process.exit(1);
   export const measure = ({ file }) => file.length;`,
);
afterAll(() => rmSync(folder, { recursive: true }));

it('refuses a task that takes too long, and goes on to the next', async () => {
  const run = inThreads(script, 50);
  const refused = { reason: { status: 413 } };
  const outcomes = await Promise.allSettled([run('spin', {}), run('spin', {}), run('spin', {})]);
  expect(outcomes).toMatchObject([refused, refused, refused]);
});

it('goes on after a task or its thread has failed', async () => {
  const run = inThreads(script, 60_000);
  await expect(run('measure', {})).rejects.toThrow('length');
  await expect(run('quit', {})).rejects.toThrow();
  expect(await run('measure', { file: Buffer.from('abc') })).toBe(3);
});
