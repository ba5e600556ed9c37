import {
  importResultSchema,
  LIMITS,
  listOf,
  newServiceSchema,
  serviceContentSchema,
  serviceImportSchema,
  serviceSchema,
} from '@sales-proposal/core';
import { deleteRecord } from '../changes/deletions';
import { writeOnce } from '../changes/write';
import { idParams as params, noContent, type Routes } from '../http/routes';
import { createService } from './create-service';
import { importServices } from './import-services';
import { listServices, serviceListQuery } from './list-services';
import { loadService, saveServices } from './store';

const response = { 200: serviceSchema };

export const serviceRoutes: Routes = (server) => {
  server.get(
    '/services',
    {
      schema: {
        summary: 'List the catalogue in its order, archived services too',
        querystring: serviceListQuery,
        response: { 200: listOf(serviceSchema) },
      },
    },
    (request) => listServices(request.account, request.query.cursor),
  );

  server.post(
    '/services',
    { schema: { summary: 'Add a service', body: newServiceSchema, response } },
    (request) => writeOnce(request, (write) => createService(write, request.body)),
  );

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

  server.get('/services/:id', { schema: { summary: 'Read a service', params, response } }, (request) =>
    loadService(request.account, request.params.id),
  );

  server.put(
    '/services/:id',
    {
      schema: {
        summary: 'Change the given fields of a service',
        params,
        body: serviceContentSchema.partial(),
        response,
      },
    },
    (request) =>
      writeOnce(request, async (write) => {
        const service = { ...(await loadService(write, request.params.id)), ...request.body };
        await saveServices(write, [service]);
        return service;
      }),
  );

  server.delete(
    '/services/:id',
    { schema: { summary: 'Delete a service. Proposals keep their lines', params, response: noContent } },
    async (request, reply) => {
      await writeOnce(request, async (write) =>
        deleteRecord(write, 'service', (await loadService(write, request.params.id)).id),
      );
      return reply.code(204).send(null);
    },
  );
};
