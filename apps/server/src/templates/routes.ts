import { newTemplateSchema } from '@sales-proposal/core';
import type { Routes } from '../http/routes';
import { addRecordRoutes } from '../records/routes';

export const templateRoutes: Routes = (server) =>
  addRecordRoutes(server, 'template', { input: newTemplateSchema, complete: (_write, template) => template });
