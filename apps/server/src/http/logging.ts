import type { FastifyServerOptions } from 'fastify';

/** Session tokens, link tokens and owner tickets all have this form. */
const TOKEN = /(?<![\w-])[\w-]{32}(?![\w-])/g;

/** An error's message may quote a row or a request's body, so only its kind and its place are logged. */
const describeError = ({ name, code, stack = '', message }: NodeJS.ErrnoException) => ({
  type: name,
  // The engine's own TypeErrors name only code.
  message: code ?? (name === 'TypeError' ? message : name),
  stack: (stack.replace(message, '').match(/^ +at .*/gm) ?? []).join('\n'),
});

/** Only failures are logged, and by their route's pattern, since an address may hold a link's token. */
export const logger: FastifyServerOptions['logger'] = {
  level: 'warn',
  // The default stream hangs the process when its disk is full.
  stream: process.stdout,
  serializers: {
    req: (request) => ({ method: request.method, url: request.routeOptions.url }),
    err: describeError,
  },
  // Some of the framework's own warnings quote the address.
  hooks: { streamWrite: (line) => line.replace(TOKEN, '[token]') },
};
