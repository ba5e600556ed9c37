import { field, type Locale, preferredLocale } from '@sales-proposal/core';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Context } from '../context';

export type Server = Parameters<FastifyPluginCallbackZod>[0];
export type Routes = (server: Server, context: Context) => void;

export const idParams = z.object({ id: field.id });
export const noContent = { 204: z.null().describe('Done') };

/** The schema of a route whose body is a file's bytes. */
export const fileBody = {
  consumes: ['application/octet-stream'],
  body: z.instanceof(Buffer).meta({ type: 'string', format: 'binary' }),
};

export const localeOf = (request: FastifyRequest): Locale =>
  preferredLocale(request.headers['accept-language']?.split(',') ?? []);

/** For a route whose large body is mostly text. Its `bodyLimit` counts the bytes as they are unpacked. */
export const mayBeGzipped = { decompress: { requestEncodings: ['gzip' as const] } };
