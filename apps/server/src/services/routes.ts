import {
  importResultSchema,
  importUndoSchema,
  LIMITS,
  newServiceSchema,
  SERVICE_DEFAULTS,
  serviceImportSchema,
  undoResultSchema,
} from '@sales-proposal/core';
import { writeOnce } from '../changes/write';
import { mayBeGzipped, type Routes } from '../http/routes';
import { addRecordRoutes } from '../records/routes';
import { importServices, placesAtEnd } from './import-services';
import { checkedByHandler, parseRows } from './parse-rows';
import { undoImport } from './undo-import';

// As JSON, each row of the largest price list also carries its id and its field names.
const IMPORT_BYTES = 3 * LIMITS.priceListBytes;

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
      bodyLimit: IMPORT_BYTES,
      ...checkedByHandler,
      ...mayBeGzipped,
      schema: {
        summary: 'Add many services, or update those of the same id or name, all or nothing',
        body: serviceImportSchema,
        response: { 200: importResultSchema },
      },
    },
    async (request) => {
      const services = await parseRows(serviceImportSchema, 'services', request.body);
      return writeOnce(request, (write) => importServices(write, services));
    },
  );

  server.post(
    '/services/import/undo',
    {
      bodyLimit: 2 * IMPORT_BYTES,
      ...checkedByHandler,
      ...mayBeGzipped,
      schema: {
        summary: 'Take an import back, keeping any edit made since',
        body: importUndoSchema,
        response: { 200: undoResultSchema },
      },
    },
    async (request) => {
      const changes = await parseRows(importUndoSchema, 'changes', request.body);
      return writeOnce(request, (write) => undoImport(write, changes));
    },
  );
};
