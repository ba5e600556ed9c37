import { feedPageSchema } from '@sales-proposal/core';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { readChanges } from './read-changes';

const querystring = z.object({
  since: z
    .string()
    .regex(/^([\w-]+\.\d{1,15}|0|)$/)
    .optional()
    .describe('The cursor of the last reply. Leave it out to start from the beginning.'),
});

export const changeRoutes: Routes = (server) => {
  server.get(
    '/changes',
    {
      schema: {
        summary: 'What changed or was deleted since a cursor',
        querystring,
        response: { 200: feedPageSchema },
      },
    },
    (request) => readChanges(request.account, request.query.since),
  );
};
