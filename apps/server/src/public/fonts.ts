import { HEADING_FONTS } from '@sales-proposal/page';
import { z } from 'zod';
import { Refusal } from '../http/refusal';
import type { Routes } from '../http/routes';

export const fontRoutes: Routes = (server) => {
  const fonts = new Map(HEADING_FONTS.map(({ file, base64 }) => [file, Buffer.from(base64, 'base64')]));

  server.get(
    '/f/:file',
    { schema: { summary: "A heading font of the client's page", params: z.object({ file: z.string() }) } },
    (request, reply) => {
      const font = fonts.get(request.params.file);
      if (!font) throw new Refusal(404, 'not_found');
      return reply
        .type('font/woff2')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(font);
    },
  );
};
