import {
  cancellationSchema,
  editBaseSchema,
  flatEventSchema,
  flatProposalSchema,
  listOf,
  newProposalSchema,
  proposalEditSchema,
  toFlat,
} from '@sales-proposal/core';
import { z } from 'zod';
import { writeAsProvider, writeOnce } from '../changes/write';
import { idParams as params, noContent, type Routes } from '../http/routes';
import { issueOwnerLink } from '../public/owner-visits';
import { createProposal } from './create-proposal';
import { editProposal } from './edit-proposal';
import { cancelProposal, deleteProposal } from './end-proposal';
import { eventListQuery, listEvents } from './list-events';
import { listProposals, proposalListQuery } from './list-proposals';
import { shareProposal } from './share-proposal';
import { loadProposal } from './store';

const response = { 200: flatProposalSchema };

export const proposalRoutes: Routes = (server) => {
  server.get(
    '/proposals',
    {
      schema: {
        summary: 'List proposals, newest first',
        querystring: proposalListQuery,
        response: { 200: listOf(flatProposalSchema) },
      },
    },
    (request) => listProposals(request.account, request.query.cursor),
  );

  server.post(
    '/proposals',
    { schema: { summary: 'Create a draft', body: newProposalSchema, response } },
    (request) => writeOnce(request, (write) => createProposal(write, request.body).then(toFlat)),
  );

  server.get('/proposals/:id', { schema: { summary: 'Read a proposal', params, response } }, (request) =>
    loadProposal(request.account, request.params.id).then(toFlat),
  );

  server.put(
    '/proposals/:id',
    { schema: { summary: 'Edit a draft or sent proposal', params, body: proposalEditSchema, response } },
    (request) =>
      writeOnce(request, (write) => editProposal(write, { ...request.body, ...request.params }).then(toFlat)),
  );

  server.delete(
    '/proposals/:id',
    {
      schema: {
        summary: 'Delete a proposal that was never shared',
        params,
        body: editBaseSchema.pick({ revision: true }).partial(),
        response: noContent,
      },
    },
    async (request, reply) => {
      await writeOnce(request, (write) => deleteProposal(write, request.params.id, request.body.revision));
      return reply.code(204).send(null);
    },
  );

  server.post(
    '/proposals/:id/share',
    { schema: { summary: "Open the client's link and mark a draft as sent", params, response } },
    (request) => writeOnce(request, (write) => shareProposal(write, request.params.id).then(toFlat)),
  );

  server.post(
    '/proposals/:id/cancel',
    {
      schema: { summary: 'Cancel a proposal and close its link', params, body: cancellationSchema, response },
    },
    (request) =>
      writeOnce(request, (write) =>
        cancelProposal(write, { ...request.body, ...request.params }).then(toFlat),
      ),
  );

  server.post(
    '/proposals/:id/owner-link',
    {
      schema: {
        summary: 'A single-use address that opens the page without counting as a view',
        params,
        response: { 200: z.object({ url: z.string() }) },
      },
    },
    (request) => writeAsProvider(request, (write) => issueOwnerLink(write, request.params.id)),
  );

  server.get(
    '/proposals/:id/events',
    {
      schema: {
        summary: "List the client's activity, oldest first",
        params,
        querystring: eventListQuery,
        response: { 200: listOf(flatEventSchema) },
      },
    },
    (request) => listEvents(request.account, { ...request.params, ...request.query }),
  );
};
