import type { ErrorBody, ProblemCode } from '@sales-proposal/core';
import { t } from 'i18next';
import { ApiError, isUnreachable } from '@/lib/api/api-error';
import { NewerDatabaseError } from '@/lib/database/newer-database';
import { problemText } from '@/lib/i18n';
import { logFailure } from '@/lib/log';

/** A failure whose message is already meant for the provider. */
export class UserFacingError extends Error {}

export const describeRefusal = ({ code, message, fields }: ErrorBody) =>
  fields ? [...new Set(Object.values(fields))].join('. ') : message || problemText(code as ProblemCode);

/** Logs a failure, and words it for the provider. */
export function describeError(error: unknown): string {
  logFailure('An action', error);
  if (error instanceof UserFacingError) return error.message;
  if (error instanceof NewerDatabaseError) return t('startup.newerDataText');
  if (!(error instanceof ApiError)) return t('errors.unexpected');
  if (error.body) return describeRefusal(error.body);
  return t(error.timedOut ? 'errors.timedOut' : 'errors.unreachable');
}

/** Runs something that needs the server, and fails with `message` when there is no connection. */
export const needingConnection = <Result>(message: string, work: Promise<Result>) =>
  work.catch((error: unknown) => {
    throw isUnreachable(error) ? new UserFacingError(message, { cause: error }) : error;
  });

/** The server's message for each field that it refused. */
export const refusedFields = (error: unknown) =>
  (error instanceof ApiError ? error.body?.fields : undefined) ?? {};

export const isWorthRetrying = (error: unknown) =>
  !(error instanceof ApiError) || error.status === null || error.status >= 500;
