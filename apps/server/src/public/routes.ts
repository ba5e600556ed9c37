import {
  errorSchema,
  field,
  publicProposalSchema,
  receiptSchema,
  replySchema,
  SIGNING_OUTCOME_HEADER,
  signingSchema,
  visitReportSchema,
} from '@sales-proposal/core';
import { z } from 'zod';
import { RATE_LIMITS } from '../http/rate-limits';
import { noContent, type Routes } from '../http/routes';
import { authoriseProposal } from './authorise-proposal';
import { tokensMeantBy } from './damaged-links';
import { linkFinder, unavailable, writeAsVisitor } from './links';
import { sendNotice } from './notice';
import { isOwnerVisit, redeemOwnerTicket } from './owner-visits';
import { createPageCache } from './page-cache';
import { recordLateVisit, recordReply } from './record-reply';
import { recordVisit } from './record-visit';
import { isRobot } from './robots';
import { sendPage } from './send-page';

const params = z.object({ token: z.string() });

const changedSchema = errorSchema.extend({
  lines: publicProposalSchema.shape.lines,
  total: field.amount,
  revision: z.int(),
  proposal: publicProposalSchema.describe('All that the page shows, as it now stands.'),
});

export const publicRoutes: Routes = (server, context) => {
  const findLink = linkFinder(context);
  async function requireLink(token: string) {
    const link = await findLink(token);
    if (!link) throw unavailable();
    return link;
  }
  const pageFor = createPageCache(context);

  server.get('/', { schema: { hide: true } }, (_request, reply) => sendNotice(reply, 404));

  server.get(
    '/p/:token',
    { compress: false, schema: { summary: "The client's page, or 410", params, produces: ['text/html'] } },
    async (request, reply) => {
      const link = await findLink(request.params.token);
      if (link) {
        const page = await pageFor(link, request.headers['accept-encoding']);
        return link.isExpired
          ? reply.code(410).headers(page.headers).send(page.body)
          : sendPage(request, reply, page);
      }
      for (const token of tokensMeantBy(request.params.token))
        if (await findLink(token)) return reply.redirect(`/p/${token}`);
      return sendNotice(reply, 410);
    },
  );

  server.post(
    '/p/:token/events',
    {
      config: RATE_LIMITS.events,
      schema: {
        summary: "Report a visitor's activity and choices",
        params,
        body: visitReportSchema,
        response: noContent,
      },
    },
    async (request, reply) => {
      const link = await requireLink(request.params.token);
      const isClient =
        !isRobot(request.headers['user-agent']) && !(await isOwnerVisit(context, request, link.providerId));
      const isExpired = isClient
        ? await writeAsVisitor(context, link, async (write, proposal) => {
            const isLate = proposal.status === 'expired';
            await (isLate ? recordLateVisit : recordVisit)(write, { ...request.body, proposal });
            return isLate;
          })
        : link.isExpired;
      if (isExpired) throw unavailable();
      return reply.code(204).send(null);
    },
  );

  server.post(
    '/p/:token/replies',
    {
      config: RATE_LIMITS.replies,
      schema: {
        summary: 'Ask, decline or request a renewal',
        params,
        body: replySchema,
        response: noContent,
      },
    },
    async (request, reply) => {
      const link = await requireLink(request.params.token);
      await writeAsVisitor(context, link, (write, proposal) =>
        recordReply(write, { ...request.body, proposal }),
      );
      return reply.code(204).send(null);
    },
  );

  server.post(
    '/p/:token/authorise',
    {
      config: RATE_LIMITS.signing,
      schema: {
        summary: 'Sign. Every repeat gets the first result',
        params,
        body: signingSchema,
        response: { 200: receiptSchema, 409: changedSchema },
      },
    },
    async (request, reply) => {
      const link = await requireLink(request.params.token);
      const { receipt, isKept } = await writeAsVisitor(context, link, (write, proposal) =>
        authoriseProposal(write, { proposal, signing: request.body, address: request.ip }),
      );
      return reply.header(SIGNING_OUTCOME_HEADER, isKept ? 'kept' : 'discarded').send(receipt);
    },
  );

  server.get(
    '/o/:token',
    {
      exposeHeadRoute: false,
      schema: { summary: "Mark this browser as the provider's own, and go to the page", params },
    },
    async (request, reply) => {
      const path = await redeemOwnerTicket(context, reply, request.params.token);
      return path ? reply.redirect(path, 303) : sendNotice(reply, 410);
    },
  );
};
