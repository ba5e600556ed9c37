import {
  accountSchema,
  passwordChangeSchema,
  passwordProofSchema,
  recoveryCodeSchema,
  passwordResetSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
  standingQuerySchema,
  standingSchema,
} from '@sales-proposal/core';
import type { FastifyRequest } from 'fastify';
import { emptyWriteAheadLog } from '../database/sweep';
import { RATE_LIMITS } from '../http/rate-limits';
import { noContent, type Routes } from '../http/routes';
import { visitorOf } from '../http/visitors';
import {
  changePassword,
  confirmDeletion,
  issueRecoveryCode,
  loadAccount,
  recoverAccount,
} from './credentials';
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
    '/auth/recover',
    {
      config: RATE_LIMITS.signIn,
      schema: { summary: 'Set a new password with the recovery code', body: passwordResetSchema, response },
    },
    (request) => recoverAccount(context, { ...request.body, visitor: visitorOf(request, context.settings) }),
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
  const callerOf = (request: FastifyRequest) => ({
    token: bearerToken(request),
    visitor: visitorOf(request, context.settings),
  });

  server.get(
    '/account',
    {
      schema: {
        summary: "The account's e-mail, and whether it has a recovery code",
        response: { 200: accountSchema },
      },
    },
    async (request) => {
      const { email, recoveryHash } = await loadAccount(request.account);
      return { email, hasRecoveryCode: recoveryHash !== null };
    },
  );

  server.put(
    '/account/password',
    {
      schema: {
        summary: 'Change the password, and end every other session',
        body: passwordChangeSchema,
        response: noContent,
      },
    },
    async (request, reply) => {
      const { currentPassword: password, newPassword } = request.body;
      await changePassword(request.account, { password, newPassword, ...callerOf(request) });
      return reply.code(204).send(null);
    },
  );

  server.post(
    '/account/recovery-code',
    {
      schema: {
        summary: 'A code that is shown once, in place of any earlier one',
        body: passwordProofSchema,
        response: { 200: recoveryCodeSchema },
      },
    },
    (request) => issueRecoveryCode(request.account, { ...request.body, ...callerOf(request) }),
  );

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
    {
      schema: {
        summary: 'Delete the account and every record of it',
        body: passwordProofSchema.partial(),
        response: noContent,
      },
    },
    async (request, reply) => {
      await confirmDeletion(request.account, { ...request.body, ...callerOf(request) });
      await deleteAccount(request.account);
      await emptyWriteAheadLog(context).catch((err: Error) => request.log.warn({ err }, 'log_not_emptied'));
      return reply.code(204).send(null);
    },
  );
};
