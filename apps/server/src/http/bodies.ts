import type { z } from 'zod';
import { Refusal } from './refusal';
import type { Server } from './routes';

/** Sets how requests are read and checked, and how replies are written. */
export function handleBodies(server: Server) {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.removeAllContentTypeParsers();
  server.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    // Many HTTP clients name JSON on a request that has no body.
    if (body === '') done(null);
    else void parseJson(request, body, done);
  });
  server.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (request, body, done) => {
    done(request.routeOptions.schema?.consumes ? null : new Refusal(415, 'unsupported_type'), body);
  });

  server.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input) => {
    const { data, error } = schema.safeParse(input ?? {});
    // A malformed id names no record, like any other id that is not there.
    if (error) return { error: httpPart === 'params' ? new Refusal(404, 'not_found') : error };
    return { value: data };
  });
  // Reply schemas type the handlers and feed the OpenAPI document. Checking our own output again would only cost time.
  server.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
}
