import {
  describeFields,
  describeIssue,
  describeProblem,
  type ErrorBody,
  type Locale,
  type ProblemCode,
} from '@sales-proposal/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { isDatabaseAway, isOutOfRoom } from '../database/outage';
import { withoutTail } from '../public/damaged-links';
import { sendNotice } from '../public/notice';
import { Refusal } from './refusal';
import { localeOf } from './routes';

const CLIENT_ERRORS: Record<number, ProblemCode> = {
  404: 'not_found',
  415: 'unsupported_type',
  429: 'rate_limited',
};
const MAX_FIELDS_REPORTED = 50;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** What to say of a body over this route's limit. */
    tooLarge?: ProblemCode;
  }
}

function asRefusal(error: FastifyError | Refusal, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new Refusal(413, request.routeOptions.config.tooLarge ?? 'too_large');
  if (statusCode < 500) return new Refusal(statusCode, CLIENT_ERRORS[statusCode] ?? 'malformed');

  const refusal = isDatabaseAway(error)
    ? new Refusal(503, isOutOfRoom(error) ? 'disk_full' : 'database_away')
    : new Refusal(500, 'server_error');
  request.log.error({ req: request, err: error }, refusal.code);
  return refusal;
}

function invalidBody(fields: Record<string, string>, locale: Locale): ErrorBody {
  const [first, second] = Object.values(fields);
  return { code: 'invalid', message: first && !second ? first : describeProblem('invalid', locale), fields };
}

export function sendError(
  error: FastifyError | Refusal | z.ZodError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const locale = localeOf(request);
  if (error instanceof z.ZodError) {
    const issues = error.issues.slice(0, MAX_FIELDS_REPORTED).reverse();
    const fields = issues.map(
      (issue) => [issue.path.join('.') || 'body', describeIssue(issue, locale)] as const,
    );
    return reply.code(400).send(invalidBody(Object.fromEntries(fields), locale));
  }

  const { status, code, details } = asRefusal(error, request);
  reply.headers(details.headers ?? {});
  if (request.method === 'GET' && request.headers.accept?.includes('text/html'))
    return sendNotice(reply, status);
  const fields = details.fields && describeFields(details.fields, locale);
  const body =
    fields && code === 'invalid'
      ? invalidBody(fields, locale)
      : { code, message: describeProblem(code, locale), fields };
  return reply.code(status).send({ ...body, ...details.body });
}

/** For an address that fits no route, as a client's link does once a slash or a stray % follows it. */
export function sendUnrouted(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply) {
  const link = ['GET', 'HEAD'].includes(request.method) && withoutTail(request.url);
  return link ? reply.redirect(link) : sendError(error, request, reply);
}
