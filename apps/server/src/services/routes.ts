import {
  importResultSchema,
  LIMITS,
  newServiceSchema,
  SERVICE_DEFAULTS,
  serviceImportSchema,
} from '@sales-proposal/core';
import { writeOnce } from '../changes/write';
import type { Routes } from '../http/routes';
import { addRecordRoutes } from '../records/routes';
import { importServices, placesAtEnd } from './import-services';

export const serviceRoutes: Routes = (server) => {
  addRecordRoutes(server, 'service', {
    input: newServiceSchema,
    complete: async (write, input) => ({
      ...SERVICE_DEFAULTS,
      ...input,
      sortOrder: input.sortOrder ?? (await placesAtEnd(write))(1),
    }),
  });

  server.post(
    '/services/import',
    {
      // As JSON, each row of the largest price list also carries its field names.
      bodyLimit: 2 * LIMITS.priceListBytes,
      schema: {
        summary: 'Add many services, or update those of the same name, all or nothing',
        body: serviceImportSchema,
        response: { 200: importResultSchema },
      },
    },
    (request) => writeOnce(request, (write) => importServices(write, request.body.services)),
  );
};
