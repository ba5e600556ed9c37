import fastifyStatic from '@fastify/static';
import type { Server } from '../http/routes';

const HASHED_NAME = /[\da-f]{32}/;

/** Serves the provider's app, as built for the browser, under /app. */
export async function serveWebApp(server: Server, root: string) {
  await server.register(fastifyStatic, {
    root,
    prefix: '/app/',
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, path) =>
      void reply.header(
        'cache-control',
        HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  server.get('/app', { schema: { hide: true } }, (_request, reply) => reply.sendFile('index.html'));
}
