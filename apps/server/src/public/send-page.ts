import { hash } from 'node:crypto';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply, FastifyRequest } from 'fastify';

const ENCODERS = {
  // A higher quality takes many times as long, for a few bytes.
  br: (html: string) => brotliCompressSync(html, { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } }),
  gzip: (html: string) => gzipSync(html),
  identity: (html: string) => Buffer.from(html),
};
export type Encoding = keyof typeof ENCODERS;

/** The smallest encoding that a request accepts. */
export const encodingFor = (acceptEncoding: string): Encoding =>
  (['br', 'gzip'] as const).find((name) => negotiate(acceptEncoding, [name])) ?? 'identity';

export const encodePage = (html: string, policy: string, encoding: Encoding) => ({
  body: ENCODERS[encoding](html),
  headers: {
    'content-type': 'text/html; charset=utf-8',
    'content-security-policy': policy,
    'cache-control': 'private, no-cache',
    vary: 'accept-encoding',
    etag: `W/"${hash('sha1', html, 'base64url')}"`,
    ...(encoding !== 'identity' && { 'content-encoding': encoding }),
  },
});
export type Page = ReturnType<typeof encodePage>;

export function sendPage(request: FastifyRequest, reply: FastifyReply, { headers, body }: Page) {
  reply.headers(headers);
  return request.headers['if-none-match'] === headers.etag ? reply.code(304).send() : reply.send(body);
}
