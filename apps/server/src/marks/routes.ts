import { newMarkSchema } from '@sales-proposal/core';
import type { Routes } from '../http/routes';
import { addRecordRoutes } from '../records/routes';

export const markRoutes: Routes = (server) =>
  addRecordRoutes(server, 'mark', { input: newMarkSchema, complete: (_write, mark) => mark });
