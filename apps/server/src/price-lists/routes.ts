import {
  brandTaxOf,
  describeProblem,
  LIMITS,
  priceListQuerySchema,
  type PriceListRow,
  priceListSchema,
  type ProblemCode,
} from '@sales-proposal/core';
import { omit } from 'es-toolkit';
import type { ProviderContext } from '../context';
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

/** An export names photos by id, which means nothing in another account or once they have been swept. */
async function withOwnPhotos({ db, providerId }: ProviderContext, rows: PriceListRow[]) {
  if (!rows.some(({ settings }) => settings?.photoIds)) return rows;
  const images = await db.selectFrom('images').select('id').where('providerId', '=', providerId).execute();
  const held = new Set(images.map(({ id }) => id));
  return rows.map((row) =>
    row.settings?.photoIds?.some((id) => !held.has(id))
      ? { ...row, settings: omit(row.settings, ['photoIds']) }
      : row,
  );
}

export const priceListRoutes: Routes = (server, { heavyWork, inTurn }) => {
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
    async (request) => {
      const provider = await loadProvider(request.account);
      const locale = localeOf(request);
      const outcome = await inTurn(request.account.providerId, () =>
        heavyWork('readPriceList', {
          file: request.body,
          currency: provider.currency,
          tax: brandTaxOf(provider),
          locale,
          chosen: request.query,
        }),
      );
      if ('rows' in outcome) return { ...outcome, rows: await withOwnPhotos(request.account, outcome.rows) };
      const message = describeProblem(outcome.code, locale, outcome.figure);
      throw new Refusal(STATUSES[outcome.code] ?? 400, outcome.code, { body: { message } });
    },
  );
};
