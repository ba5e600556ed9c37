import { execFileSync } from 'node:child_process';

/** Fetches a PDF, and reads it back with Poppler, which shares no code with the library that wrote it. */
export async function readPdf(url, token?) {
  const response = await fetch(url, { headers: token ? { authorization: `Bearer ${token}` } : {} });
  const bytes = Buffer.from(await response.arrayBuffer());
  const run = (program, ...options) => execFileSync(program, options, { input: bytes, encoding: 'utf8' });
  const text = response.ok ? run('pdftotext', '-layout', '-', '-') : '';
  return {
    status: response.status,
    headers: response.headers,
    bytes,
    pages: text.split('\f').slice(0, -1),
    text: text.replace(/\s+/g, ' '),
    info: () => run('pdfinfo', '-'),
  };
}
