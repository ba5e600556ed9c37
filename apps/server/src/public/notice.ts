import { renderNoticePage } from '@sales-proposal/page';
import { contentSecurityPolicy } from '@sales-proposal/page/policy';
import type { FastifyReply } from 'fastify';

/** The unbranded page that a browser gets in place of any error. */
export const sendNotice = (reply: FastifyReply, status: number) =>
  reply
    .code(status)
    .type('text/html; charset=utf-8')
    .header('content-security-policy', contentSecurityPolicy(null))
    .send(renderNoticePage(status === 429 || status >= 500 ? 'retry' : 'unavailable'));
