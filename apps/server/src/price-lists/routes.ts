import {
  brandTaxOf,
  describeProblem,
  LIMITS,
  priceListQuerySchema,
  priceListSchema,
  type ProblemCode,
} from '@sales-proposal/core';
import { RATE_LIMITS } from '../http/rate-limits';
import { Refusal } from '../http/refusal';
import { fileBody, localeOf, mayBeGzipped, type Routes } from '../http/routes';
import { loadProvider } from '../provider/store';

const STATUSES: Partial<Record<ProblemCode, number>> = {
  price_list_too_many_rows: 413,
  price_list_too_many_columns: 413,
  price_list_too_many_cells: 413,
  price_list_unpacks_too_large: 413,
  price_list_not_utf8: 415,
  price_list_old_excel: 415,
  price_list_pdf: 415,
  price_list_image: 415,
  price_list_markup: 415,
  price_list_not_workbook: 415,
};

export const priceListRoutes: Routes = (server, { db, heavyWork, inTurn }) => {
  server.post(
    '/price-lists/read',
    {
      bodyLimit: LIMITS.priceListBytes,
      ...mayBeGzipped,
      config: { ...RATE_LIMITS.upload, tooLarge: 'price_list_too_large' },
      schema: {
        summary: 'Read an XLSX, ODS or CSV file, pasted cells or chat lines, storing nothing',
        ...fileBody,
        querystring: priceListQuerySchema,
        response: { 200: priceListSchema },
      },
    },
    async (request, reply) => {
      const provider = await loadProvider(request.account);
      const locale = localeOf(request);
      const images = await db
        .selectFrom('images')
        .select('id')
        .where('providerId', '=', provider.id)
        .execute();
      const outcome = await inTurn(provider.id, () =>
        heavyWork('readPriceList', {
          file: request.body,
          imageIds: images.map(({ id }) => id),
          currency: provider.currency,
          tax: brandTaxOf(provider),
          locale,
          chosen: request.query,
        }),
      );
      // Fastify sends bytes as they are, though its types here expect the schema's object.
      if ('json' in outcome)
        return reply.type('application/json; charset=utf-8').send(Buffer.from(outcome.json) as never);
      const message = describeProblem(outcome.code, locale, outcome.figure);
      throw new Refusal(STATUSES[outcome.code] ?? 400, outcome.code, { body: { message } });
    },
  );
};
