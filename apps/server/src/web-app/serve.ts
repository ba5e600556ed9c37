import { basename, extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import { Refusal } from '../http/refusal';
import type { Server } from '../http/routes';

const PREFIX = '/app';
const HASHED_NAME = /[\da-f]{32}/;

/** Serves the provider's app, as built for the browser, under /app. */
export async function serveWebApp(server: Server, root: string) {
  await server.register(
    async (scope) => {
      await scope.register(fastifyStatic, {
        root,
        preCompressed: true,
        cacheControl: false,
        setHeaders: (reply, path) =>
          void reply.headers({
            'cache-control': HASHED_NAME.test(basename(path))
              ? 'public, max-age=31536000, immutable'
              : 'no-cache',
            // Lets the service worker also serve the app's own address, which has no closing slash.
            'service-worker-allowed': PREFIX,
          }),
      });
      // An address that names no file is one of the app's screens.
      scope.setNotFoundHandler(({ method, url }, reply) => {
        const isScreen = ['GET', 'HEAD'].includes(method) && !extname(url.replace(/\?.*/, ''));
        if (!isScreen) throw new Refusal(404, 'not_found');
        return reply.code(200).sendFile('index.html');
      });
    },
    { prefix: PREFIX },
  );
}
