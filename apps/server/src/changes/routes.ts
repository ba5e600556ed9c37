import { editBatchSchema, editedSchema, feedPageSchema, LIMITS } from '@sales-proposal/core';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { editRecords } from '../records/edit-records';
import { readChanges } from './read-changes';
import { writeAsProvider } from './write';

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

  server.post(
    '/changes',
    {
      schema: {
        summary: 'Change many records, and give those that took their edit',
        body: editBatchSchema,
        response: { 200: editedSchema },
      },
    },
    (request) => writeAsProvider(request, (write) => editRecords(write, request.body)),
  );
};
