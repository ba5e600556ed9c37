import type { OutgoingHttpHeaders } from 'node:http';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Page } from './page-cache';

/** Sends a page's pieces in one write. Joining them for `reply.send` would copy the whole page at every request. */
export function sendPage(request: FastifyRequest, reply: FastifyReply, { headers, pieces }: Page) {
  reply.headers(headers);
  if (request.headers['if-none-match'] === headers.etag) return reply.code(304).send();

  const response = reply.hijack().raw.writeHead(200, reply.getHeaders() as OutgoingHttpHeaders);
  response.cork();
  for (const piece of pieces) response.write(piece);
  response.end();
}
