import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { isDeepStrictEqual } from 'node:util';
import { errorSchema } from '@sales-proposal/core';
import { afterAll, afterEach, expect } from 'vitest';
import { newInstallation } from './installation';
import { startTestServer } from './test-server';

/** What is wrong with a JSON reply by its route's schema: a field missing, malformed or not declared. */
function mismatch(request, reply, payload) {
  const { url, schema } = request.routeOptions;
  if (schema?.hide) return [];
  const sent = JSON.parse(JSON.stringify(payload));
  // A reply remembered from the first format is repeated as it was.
  if (request.headers['idempotency-key'] && sent?.id && !sent.format) return [];
  const { data, error } = (schema?.response?.[reply.statusCode] ?? errorSchema).safeParse(sent);
  // Parsing drops undeclared fields and also normalises values, so only the names are compared.
  const names = (body) =>
    JSON.parse(JSON.stringify(body, (_, value) => (typeof value === 'object' ? value : 0)));
  if (!error && isDeepStrictEqual(names(data), names(sent))) return [];
  return [`${request.method} ${url} ${reply.statusCode}: ${error?.message ?? 'undeclared fields'}`];
}

/**
 * One server for a test file, with its route table. Tests keep apart by each signing up a provider of their own.
 * A test fails if any reply that it caused does not match its schema.
 */
export async function serverForFile({ environment = {}, ...options } = {}) {
  const routes = [];
  const mismatches = [];
  const observe = ({ fastify }) => {
    fastify.addHook('onRoute', (route) => void routes.push(route));
    fastify.addHook('preSerialization', async (request, reply, payload) => {
      mismatches.push(...mismatch(request, reply, payload));
      return payload;
    });
  };
  const installation = { ...(await newInstallation()), ...environment };
  subscribe('fastify.initialization', observe);
  const server = await startTestServer({ ...options, environment: installation });
  unsubscribe('fastify.initialization', observe);

  afterEach(() => {
    server.clock.reset();
    expect(mismatches.splice(0)).toEqual([]);
  });
  afterAll(server.stop);
  return { ...server, installation, routes: routes.filter(({ method }) => method !== 'HEAD') };
}
