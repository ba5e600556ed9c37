import type { ProviderContext } from '../context';
import { Refusal } from '../http/refusal';
import type { Routes } from '../http/routes';
import { bearerToken, providerOfSession } from './sessions';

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
    const providerId = await providerOfSession(context, bearerToken(request));
    if (!providerId) throw new Refusal(401, 'unauthorised');
    request.account = { ...context, providerId };
  });
};
