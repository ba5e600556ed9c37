import { maxHeaderSize } from 'node:http';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import rateLimit from '@fastify/rate-limit';
import { LIMITS, toInstant } from '@sales-proposal/core';
import Fastify from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { requireSession } from './accounts/require-session';
import { accountRoutes, signInRoutes } from './accounts/routes';
import { changeRoutes } from './changes/routes';
import type { Context } from './context';
import { dashboardRoutes } from './dashboard/routes';
import { sweepExpiredRows } from './database/sweep';
import type { Database } from './database/tables';
import { inThisThread, inThreads } from './heavy-work/pool';
import { handleBodies } from './http/bodies';
import { sendError } from './http/errors';
import { setStandardHeaders } from './http/headers';
import { logger } from './http/logging';
import { publishOpenApi } from './http/openapi';
import { Refusal } from './http/refusal';
import { schemaController } from './http/schemas';
import { priceListRoutes } from './price-lists/routes';
import { proposalRoutes } from './proposals/routes';
import { providerRoutes } from './provider/routes';
import { publicRoutes } from './public/routes';
import { serviceRoutes } from './services/routes';
import type { Settings } from './settings';
import { serveWebApp } from './web-app/serve';

const PRIVATE_ROUTES = [
  accountRoutes,
  providerRoutes,
  serviceRoutes,
  priceListRoutes,
  proposalRoutes,
  changeRoutes,
  dashboardRoutes,
];
const RECEIVE_REQUEST_MS = 120_000;
const SWEEP_EVERY_MS = 3_600_000;

export interface ServerOptions {
  /** The server closes it when it stops. */
  db: Database;
  settings: Settings;
  /** The app's browser build. Without it, /app is not served. */
  webAppDir?: string;
  /** The built `heavy-work/tasks.ts`. Without it, heavy work runs in this thread. */
  tasksScript?: string;
  clock?: () => number;
}

export async function buildServer({ db, settings, webAppDir, tasksScript, clock = Date.now }: ServerOptions) {
  const server = Fastify({
    logger,
    schemaController,
    requestTimeout: RECEIVE_REQUEST_MS,
    // While the server stops, a request on an open connection is still answered.
    return503OnClosing: false,
    // A link with text pasted after it reaches its route, and gets the same page as any unknown link.
    routerOptions: { maxParamLength: maxHeaderSize },
    trustProxy: settings.trustProxy,
    bodyLimit: LIMITS.bodyBytes,
    frameworkErrors: (error, request, reply) =>
      setStandardHeaders(request, reply, () => void sendError(error, request, reply)),
  }).withTypeProvider<ZodTypeProvider>();

  // Remembered, since a server that is stopping no longer has an address.
  let ownOrigin = '';
  server.server.once('listening', () => {
    ownOrigin = server.listeningOrigin.replace(/0\.0\.0\.0|\[::\]/, '127.0.0.1');
  });
  const context: Context = {
    db,
    settings,
    heavyWork: tasksScript ? inThreads(tasksScript) : inThisThread,
    now: () => toInstant(clock()),
    publicUrl: () => settings.publicUrl ?? ownOrigin,
    ...(await db.selectFrom('installation').select('secret').executeTakeFirstOrThrow()),
  };

  handleBodies(server);
  server.setErrorHandler(sendError);
  server.setNotFoundHandler((request, reply) => sendError(new Refusal(404, 'not_found'), request, reply));
  server.addHook('onRequest', setStandardHeaders);
  await server.register(cookie);
  await server.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  if (settings.rateLimit) await server.register(rateLimit, { global: false });
  await publishOpenApi(server);

  server.get(
    '/health',
    {
      schema: {
        summary: 'Answers when the database does',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await db.selectFrom('installation').select('feedEpoch').execute();
      return { status: 'ok' as const };
    },
  );
  signInRoutes(server, context);
  publicRoutes(server, context);
  await server.register((scope, _options, done) => {
    requireSession(scope, context);
    for (const routes of PRIVATE_ROUTES) routes(scope, context);
    done();
  });
  if (webAppDir) await serveWebApp(server, webAppDir);

  // A failed sweep is simply tried again next time.
  const sweeper = setInterval(() => void sweepExpiredRows(context).catch(() => {}), SWEEP_EVERY_MS).unref();
  server.addHook('onClose', async () => {
    clearInterval(sweeper);
    await db.destroy();
  });
  return { server, context };
}
