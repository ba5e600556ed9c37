import { dashboardSchema, PERIODS } from '@sales-proposal/core';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { readDashboard } from './read-dashboard';

const querystring = z.object({ period: z.enum(PERIODS).default('all') });

export const dashboardRoutes: Routes = (server) => {
  server.get(
    '/dashboard',
    { schema: { summary: 'Counts and money by status', querystring, response: { 200: dashboardSchema } } },
    (request) => readDashboard(request.account, request.query.period),
  );
};
