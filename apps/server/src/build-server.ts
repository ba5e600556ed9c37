import { maxHeaderSize } from 'node:http';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import rateLimit from '@fastify/rate-limit';
import { LIMITS, toInstant } from '@sales-proposal/core';
import Fastify from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { requireSession } from './accounts/require-session';
import { accountRoutes, signInRoutes } from './accounts/routes';
import { changeRoutes } from './changes/routes';
import type { Context } from './context';
import { dashboardRoutes } from './dashboard/routes';
import { sweepExpiredRows } from './database/sweep';
import type { Database } from './database/tables';
import { fairQueue } from './heavy-work/fair-queue';
import { inThisThread, inThreads } from './heavy-work/pool';
import { exportRoutes } from './export/routes';
import { handleBodies } from './http/bodies';
import { sendError, sendUnrouted } from './http/errors';
import { setStandardHeaders } from './http/headers';
import { healthRoutes } from './http/health';
import { logger } from './http/logging';
import { publishOpenApi } from './http/openapi';
import { Refusal } from './http/refusal';
import { schemaController } from './http/schemas';
import { visitorOf } from './http/visitors';
import { imageFileRoutes, imageRoutes } from './images/routes';
import { imageSweeper } from './images/sweep';
import { pdfRoutes, publicPdfRoutes } from './pdf/routes';
import { priceListRoutes } from './price-lists/routes';
import { proposalRoutes } from './proposals/routes';
import { providerRoutes } from './provider/routes';
import { fontRoutes } from './public/fonts';
import { publicRoutes } from './public/routes';
import { recoveryRoutes } from './recovery/routes';
import { serviceRoutes } from './services/routes';
import { markRoutes } from './marks/routes';
import { templateRoutes } from './templates/routes';
import type { Settings } from './settings';
import { serveWebApp } from './web-app/serve';

const PRIVATE_ROUTES = [
  accountRoutes,
  providerRoutes,
  imageRoutes,
  serviceRoutes,
  templateRoutes,
  priceListRoutes,
  proposalRoutes,
  pdfRoutes,
  exportRoutes,
  markRoutes,
  changeRoutes,
  recoveryRoutes,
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
    // A link with text pasted after it still reaches its route.
    routerOptions: { maxParamLength: maxHeaderSize },
    trustProxy: settings.trustProxy,
    bodyLimit: LIMITS.bodyBytes,
    frameworkErrors: (error, request, reply) =>
      setStandardHeaders(request, reply, () => void sendUnrouted(error, request, reply)),
  }).withTypeProvider<ZodTypeProvider>();

  // Remembered, since a server that is stopping no longer has an address.
  let ownOrigin = '';
  server.server.once('listening', () => {
    ownOrigin = server.listeningOrigin.replace(/0\.0\.0\.0|\[::\]/, '127.0.0.1');
  });
  const context: Context = {
    db,
    settings,
    inTurn: fairQueue(),
    heavyWork: tasksScript ? inThreads(tasksScript) : inThisThread,
    now: () => toInstant(clock()),
    publicUrl: () => settings.publicUrl ?? ownOrigin,
    ...(await db.selectFrom('installation').select('secret').executeTakeFirstOrThrow()),
  };

  handleBodies(server);
  server.setErrorHandler(sendError);
  server.setNotFoundHandler((request, reply) => sendUnrouted(new Refusal(404, 'not_found'), request, reply));
  server.addHook('onRequest', setStandardHeaders);
  await server.register(cookie);
  await server.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  if (settings.rateLimit)
    await server.register(rateLimit, {
      global: false,
      keyGenerator: (request) => visitorOf(request, settings).address,
    });
  await publishOpenApi(server);

  // First, so that it hears of every other route's failures.
  healthRoutes(server, context);
  signInRoutes(server, context);
  publicRoutes(server, context);
  publicPdfRoutes(server, context);
  imageFileRoutes(server, context);
  fontRoutes(server, context);
  await server.register((scope, _options, done) => {
    requireSession(scope, context);
    for (const routes of PRIVATE_ROUTES) routes(scope, context);
    done();
  });
  if (webAppDir) await serveWebApp(server, webAppDir);

  const sweepImages = imageSweeper(context);
  const sweep = () =>
    sweepExpiredRows(context)
      .then(sweepImages)
      .catch((err: Error) => server.log.warn({ err }, 'sweep_failed'));
  const sweeper = setInterval(() => void sweep(), SWEEP_EVERY_MS).unref();
  server.addHook('onClose', async () => {
    clearInterval(sweeper);
    await db.destroy();
  });
  return { server, context };
}
