import { LIMITS, recoveredSchema, recoverySchema } from '@sales-proposal/core';
import { writeAsProvider } from '../changes/write';
import type { Routes } from '../http/routes';
import { recover } from './recover';

export const recoveryRoutes: Routes = (server) => {
  server.post(
    '/recovery',
    {
      bodyLimit: LIMITS.recoveryBytes,
      schema: {
        summary: 'Take back records, agreements and deletions that the server has lost',
        body: recoverySchema,
        response: { 200: recoveredSchema },
      },
    },
    (request) => writeAsProvider(request, (write) => recover(write, request.body.items)),
  );
};
