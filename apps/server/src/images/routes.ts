import { IMAGE_PURPOSES, imageSchema, imageTypeOf, LIMITS } from '@sales-proposal/core';
import { z } from 'zod';
import { refuseMissing } from '../changes/deletions';
import { writeAsProvider } from '../changes/write';
import { RATE_LIMITS } from '../http/rate-limits';
import { Refusal } from '../http/refusal';
import { fileBody, idParams, type Routes } from '../http/routes';
import { addImage, prepareInTurn } from './add-image';
import { findImage, readImageFile } from './store';

const response = { 200: imageSchema };

export const imageRoutes: Routes = (server) => {
  server.put(
    '/images/:id',
    {
      bodyLimit: LIMITS.imageBytes,
      config: { ...RATE_LIMITS.images, tooLarge: 'image_too_large' },
      schema: {
        summary: 'Add an image under an id of your making. A repeat gets the first one',
        params: idParams,
        querystring: z.object({ purpose: z.enum(IMAGE_PURPOSES).default('photo') }),
        ...fileBody,
        response,
      },
    },
    async (request) => {
      const { account, params, body, query } = request;
      const known = await findImage(account, params.id);
      if (known) return known;
      const prepared = await prepareInTurn(account, body, query.purpose);
      return writeAsProvider(request, (write) => addImage(write, params.id, prepared));
    },
  );

  server.get(
    '/images/:id',
    { schema: { summary: "Read an image's sizes and addresses", params: idParams, response } },
    async ({ account, params: { id } }) =>
      (await findImage(account, id)) ?? refuseMissing(account, 'image', id),
  );
};

export const imageFileRoutes: Routes = (server, { db }) => {
  server.get(
    '/i/:file',
    {
      schema: { summary: 'One size of an image', params: z.object({ file: z.string().regex(/^[\w.-]+$/) }) },
    },
    async ({ params: { file } }, reply) => {
      const image = await readImageFile(db, file);
      if (!image) throw new Refusal(404, 'not_found');
      return reply
        .type(imageTypeOf(file))
        .headers({
          'cache-control': 'private, max-age=31536000, immutable',
          'cross-origin-resource-policy': 'cross-origin',
        })
        .send(image);
    },
  );
};
