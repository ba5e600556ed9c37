import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gunzipSync, gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import { omit } from 'es-toolkit';
import type { FastifyReply, FastifyRequest } from 'fastify';
import pLimit from 'p-limit';

/** Compressing takes longer than drawing, so it is left to Node's threads. */
const COMPRESSORS = {
  // A higher quality takes many times as long, for a few bytes.
  br: (html: Buffer) => promisify(brotliCompress)(html, { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } }),
  gzip: (html: Buffer) => promisify(gzip)(html),
};
/** A compressor holds megabytes from its start, so a crowd of visitors must not start one each. */
const twoAtOnce = pLimit(2);

export type Encoding = keyof typeof COMPRESSORS;

/** The smallest encoding that a request accepts, if any. */
export const encodingFor = (acceptEncoding: string) =>
  (['br', 'gzip'] as const).find((name) => negotiate(acceptEncoding, [name]));

export interface Page {
  body: Buffer;
  headers: Record<string, string>;
}

export const compressedPage = async (html: Buffer, policy: string, encoding: Encoding): Promise<Page> => ({
  body: await twoAtOnce(COMPRESSORS[encoding], html),
  headers: {
    'content-type': 'text/html; charset=utf-8',
    'content-security-policy': policy,
    'content-encoding': encoding,
    'cache-control': 'private, no-cache',
    vary: 'accept-encoding',
    etag: `W/"${hash('sha1', html, 'base64url')}"`,
  },
});

export const gunzipped = ({ body, headers }: Page): Page => ({
  body: gunzipSync(body),
  headers: omit(headers, ['content-encoding']),
});

export function sendPage(request: FastifyRequest, reply: FastifyReply, { headers, body }: Page) {
  reply.headers(headers);
  return request.headers['if-none-match'] === headers.etag ? reply.code(304).send() : reply.send(body);
}
