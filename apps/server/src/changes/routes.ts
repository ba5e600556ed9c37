import { feedPageSchema, LIMITS } from '@sales-proposal/core';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { readChanges } from './read-changes';

const querystring = z.object({
  since: z
    .string()
    .regex(/^([\w-]+\.\d{1,15}|0|)$/)
    .optional()
    .describe('The cursor of the last reply. Leave it out to start from the beginning.'),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(LIMITS.feedPage)
    .optional()
    .describe('Changes to a page. 250 when left out.'),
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
    (request) => readChanges(request.account, request.query.since, request.query.limit),
  );
};
