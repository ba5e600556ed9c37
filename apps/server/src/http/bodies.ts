import { finished } from 'node:stream/promises';
import { Refusal } from './refusal';
import type { Server } from './routes';

/** Takes JSON everywhere, and a file's bytes on the routes that ask for one. */
export function handleBodies(server: Server) {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.removeAllContentTypeParsers();
  server.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    // Many HTTP clients name JSON on a request that has no body.
    if (body === '') done(null);
    else void parseJson(request, body, done);
  });
  server.addContentTypeParser(
    /^(application\/octet-stream|image\/)/,
    { parseAs: 'buffer' },
    (request, body, done) => {
      done(request.routeOptions.schema?.consumes ? null : new Refusal(415, 'unsupported_type'), body);
    },
  );

  // Closing on a sender who is still uploading breaks the connection before they read why. The rest is discarded instead.
  server.addHook('onError', async (request, reply, error) => {
    if (error.code !== 'FST_ERR_CTP_BODY_TOO_LARGE') return;
    reply.removeHeader('connection');
    if (!reply.raw.shouldKeepAlive) await Promise.allSettled([finished(request.raw.resume())]);
  });
}
