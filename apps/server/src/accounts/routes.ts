import {
  sessionSchema,
  signInSchema,
  signUpSchema,
  standingQuerySchema,
  standingSchema,
} from '@sales-proposal/core';
import { emptyWriteAheadLog } from '../database/sweep';
import { RATE_LIMITS } from '../http/rate-limits';
import { noContent, type Routes } from '../http/routes';
import { visitorOf } from '../http/visitors';
import { deleteAccount, standingOf } from './deletion';
import { bearerToken, endSession } from './sessions';
import { signIn } from './sign-in';
import { signUp } from './sign-up';

export const signInRoutes: Routes = (server, context) => {
  const response = { 200: sessionSchema };

  server.post(
    '/auth/signup',
    { config: RATE_LIMITS.signUp, schema: { summary: 'Create an account', body: signUpSchema, response } },
    (request) => signUp(context, request.body),
  );

  server.post(
    '/auth/signin',
    { config: RATE_LIMITS.signIn, schema: { summary: 'Start a session', body: signInSchema, response } },
    (request) => signIn(context, request.body, visitorOf(request, context.settings)),
  );

  server.post(
    '/auth/standing',
    {
      config: RATE_LIMITS.signIn,
      schema: {
        summary: 'Say whether an account exists, was deleted or is unknown here',
        body: standingQuerySchema,
        response: { 200: standingSchema },
      },
    },
    async ({ body }) => ({ standing: await standingOf(context, body.providerId) }),
  );
};

export const accountRoutes: Routes = (server, context) => {
  server.post(
    '/auth/signout',
    { schema: { summary: 'End this session', response: noContent } },
    async (request, reply) => {
      await endSession(context, bearerToken(request));
      return reply.code(204).send(null);
    },
  );

  server.delete(
    '/account',
    { schema: { summary: 'Delete the account and every record of it', response: noContent } },
    async (request, reply) => {
      await deleteAccount(request.account);
      await emptyWriteAheadLog(context).catch((err: Error) => request.log.warn({ err }, 'log_not_emptied'));
      return reply.code(204).send(null);
    },
  );
};
