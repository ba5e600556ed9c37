import { isLocalAddress } from '@sales-proposal/core';
import { buildServer, type ServerOptions } from '../build-server';
import { openDatabase } from '../database/open';
import type { Server } from '../http/routes';
import { explain, OperatorError } from '../operator-error';
import type { Settings } from '../settings';

const STOP_DEADLINE_MS = 25_000;

function listenFailure(error: NodeJS.ErrnoException, { host, port }: Settings) {
  return error.code === 'EADDRINUSE'
    ? new OperatorError(`Port ${port} is in use. Stop the program that has it, or set PORT to another.`)
    : explain(
        `Cannot listen on ${host}:${port}`,
        error,
        error.code === 'EACCES' ? 'Set PORT to 1024 or higher.' : 'Set HOST to an address of this machine.',
      );
}

function emptyDatabaseNotice({ databaseUrl, dataDir }: Settings) {
  const [place, setting] = databaseUrl ? ['PostgreSQL', 'DATABASE_URL'] : [dataDir, 'DATA_DIR'];
  return `Starting with a new, empty database in ${place}. If there should be accounts, stop and check ${setting}.`;
}

/** Takes no new connections, and finishes the requests under way. */
async function stop(server: Server) {
  // A kept-alive connection would otherwise hold the process long after its last reply.
  setInterval(() => server.server.closeIdleConnections(), 100).unref();
  setTimeout(() => server.server.closeAllConnections(), STOP_DEADLINE_MS).unref();
  await server.close();
}

export async function serve(settings: Settings, parts: Pick<ServerOptions, 'webAppDir' | 'tasksScript'>) {
  // A line that cannot be written, as to a full disk, has nowhere to be reported, and must not end the server.
  for (const stream of [process.stdout, process.stderr]) stream.on('error', () => {});
  const { server, context } = await buildServer({ db: await openDatabase(settings), settings, ...parts });
  const isEmpty = !(await context.db.selectFrom('providers').select('id').limit(1).executeTakeFirst());
  await server.listen({ port: settings.port, host: settings.host }).catch(async (error: Error) => {
    await server.close();
    throw listenFailure(error, settings);
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void stop(server));

  const url = context.publicUrl();
  if (settings.publicUrl) console.log(`Listening on ${server.listeningOrigin}`);
  console.log(
    parts.webAppDir ? `The app is at ${url}/app` : `The API is at ${url} (the browser app is not built)`,
  );
  if (isLocalAddress(url))
    console.log(
      'Clients elsewhere cannot open links to this address. Set PUBLIC_URL to one that they can reach.',
    );
  if (isEmpty) console.log(emptyDatabaseNotice(settings));
}
