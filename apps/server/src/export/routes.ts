import { once } from 'node:events';
import { Readable } from 'node:stream';
import type { Archiver } from 'archiver';
import { RATE_LIMITS } from '../http/rate-limits';
import type { Routes } from '../http/routes';
import { loadProvider } from '../provider/store';
import { type ExportedFile, exportedFiles } from './files';

/** Takes each file only once the one before has gone out, and stops when the reader has left. */
async function fill(zip: Archiver, files: AsyncIterable<ExportedFile>, signal: AbortSignal) {
  for await (const { name, content } of files) {
    const written = once(zip, 'entry', { signal });
    if (typeof content === 'string' || Buffer.isBuffer(content)) zip.append(content, { name });
    else
      zip.append(
        Readable.from(content).on('error', (error) => zip.destroy(error)),
        { name },
      );
    await written;
  }
  await zip.finalize();
}

export const exportRoutes: Routes = (server) => {
  server.get(
    '/account/export',
    {
      config: RATE_LIMITS.export,
      exposeHeadRoute: false,
      schema: { summary: 'Everything in the account, as one zip', produces: ['application/zip'] },
    },
    async ({ account, log }, reply) => {
      // Read before the reply starts, so that a database which is down gives an ordinary error.
      const provider = await loadProvider(account);
      const zip = (await import('archiver')).default('zip');
      const left = new AbortController();
      reply.raw.once('close', () => left.abort());
      // A failure breaks the download off, so that nobody takes part of a zip for the whole.
      fill(zip, exportedFiles(account, provider), left.signal).catch((err: Error) => {
        if (!left.signal.aborted) log.error({ err }, 'export_failed');
        reply.raw.destroy();
        zip.destroy();
      });
      return reply
        .type('application/zip')
        .header('content-disposition', `attachment; filename="export-${account.now().slice(0, 10)}.zip"`)
        .send(zip);
    },
  );
};
