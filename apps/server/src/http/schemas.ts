import type { FastifySchemaCompiler, FastifyServerOptions } from 'fastify';
import type { z } from 'zod';
import { Refusal } from './refusal';

const validator: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (input) => {
    const { data, error } = schema.safeParse(input ?? {});
    // A malformed id names no record, like any other id that is not there.
    if (error) return { error: httpPart === 'params' ? new Refusal(404, 'not_found') : error };
    return { value: data };
  };

/** Reply schemas type the handlers and feed the OpenAPI document. The tests check replies against them, not this. */
const serializer = () => (reply: unknown) => JSON.stringify(reply);

/** Given as factories, so that Fastify never loads its JSON Schema compilers, which its types here assume. */
export const schemaController = {
  compilersFactory: { buildValidator: () => validator, buildSerializer: () => serializer },
} as unknown as FastifyServerOptions['schemaController'];
