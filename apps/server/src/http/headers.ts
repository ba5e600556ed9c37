import type { FastifyReply, FastifyRequest } from 'fastify';
import helmet from 'helmet';

// Not as a Fastify plugin, whose hooks would miss the reply to an address that cannot be decoded.
const setSecurityHeaders = helmet({
  // Each page sends a policy of its own. The default one would stop its script on a plain-http address.
  contentSecurityPolicy: false,
  // Other sites under the provider's domain are not ours to decide for.
  strictTransportSecurity: { includeSubDomains: false },
});

/** Sent with every reply, unless its route says otherwise. */
export function setStandardHeaders(request: FastifyRequest, reply: FastifyReply, done: () => void) {
  reply.headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex, nofollow' });
  setSecurityHeaders(request.raw, reply.raw, done);
}
