import { pdfName, type Proposal } from '@sales-proposal/core';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { RATE_LIMITS } from '../http/rate-limits';
import { idParams, type Routes } from '../http/routes';
import { findProposal, loadProposal } from '../proposals/store';
import { linkFinder, unavailable } from '../public/links';
import { hashToken } from '../tokens';
import { proposalPdf } from './proposal-pdf';

const produces = ['application/pdf'];

const sendPdf = (reply: FastifyReply, proposal: Proposal, pdf: Buffer) =>
  reply
    .type('application/pdf')
    .header('content-disposition', `inline; filename="${pdfName(proposal)}"`)
    .send(pdf);

export const pdfRoutes: Routes = (server) => {
  server.get(
    '/proposals/:id/pdf',
    { schema: { summary: "The provider's full copy, in any status", params: idParams, produces } },
    async ({ account, params }, reply) => {
      const proposal = await loadProposal(account, params.id);
      return sendPdf(reply, proposal, await proposalPdf(account, { proposal, withSignature: true }));
    },
  );
};

export const publicPdfRoutes: Routes = (server, context) => {
  const findLink = linkFinder(context);

  server.get(
    '/p/:token/pdf',
    {
      config: RATE_LIMITS.pdf,
      exposeHeadRoute: false,
      schema: {
        summary: "The client's copy, or 410",
        params: z.object({ token: z.string() }),
        querystring: z.object({
          copy: z.string().optional().describe("The signer's copyKey, which adds the signature."),
        }),
        produces,
      },
    },
    async ({ params, query }, reply) => {
      const link = await findLink(params.token);
      if (!link || link.isExpired) throw unavailable();
      const owner = { ...context, providerId: link.providerId };
      const proposal = await findProposal(owner, link.id);
      if (!proposal) throw unavailable();

      const withSignature =
        query.copy !== undefined && hashToken(query.copy) === proposal.agreement?.frozen.copyKeyHash;
      return sendPdf(reply, proposal, await proposalPdf(owner, { proposal, withSignature }));
    },
  );
};
