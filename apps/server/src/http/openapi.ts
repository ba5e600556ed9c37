import swagger from '@fastify/swagger';
import { errorSchema, flatProposalSchema, providerSchema, serviceSchema } from '@sales-proposal/core';
import { createJsonSchemaTransform, createJsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { z } from 'zod';
import manifest from '../../../../package.json' with { type: 'json' };
import type { Server } from './routes';

const schemaRegistry = z
  .registry<{ id: string }>()
  .add(errorSchema, { id: 'Error' })
  .add(providerSchema, { id: 'Provider' })
  .add(serviceSchema, { id: 'Service' })
  .add(flatProposalSchema, { id: 'Proposal' });

/** Serves the API's reference, generated from the schemas of the routes that are added after this. */
export async function publishOpenApi(server: Server) {
  const transform = createJsonSchemaTransform({ schemaRegistry });
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'API', version: manifest.version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (route) =>
      transform({
        ...route,
        schema: { ...route.schema, response: { ...(route.schema?.response ?? {}), default: errorSchema } },
      }),
    transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
  });
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());
}
