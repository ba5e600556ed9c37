import type { ProviderContext } from '../context';
import { unauthorised } from '../http/refusal';
import type { Routes } from '../http/routes';
import { bearerToken, findSession, renewSession } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in provider's context, on private routes. */
    account: ProviderContext;
  }
}

/** Makes every route of this scope private. The token is checked before any body is read. */
export const requireSession: Routes = (scope, context) => {
  scope.decorateRequest('account');
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ session: [] }] };
  });
  scope.addHook('onRequest', async (request) => {
    const session = await findSession(context, bearerToken(request));
    if (!session) throw unauthorised();
    // A database that takes no writes, as on a full disk, can still be read.
    await renewSession(context, session).catch((err: Error) =>
      request.log.warn({ err }, 'session_not_renewed'),
    );
    request.account = { ...context, providerId: session.providerId };
  });
};
