import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { migrate } from './migrate';
import type { Database } from './tables';

const CONNECT_MS = 10_000;

/** A database that stops answering without closing its connections would otherwise hold the whole pool for good. */
function dropStalledConnections(pool: pg.Pool, longestUseMs: number) {
  const deadlines = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  pool.on('acquire', (client) =>
    deadlines.set(
      client,
      setTimeout(() => void client.end(), longestUseMs),
    ),
  );
  pool.on('release', (_error, client) => clearTimeout(deadlines.get(client)));
}

export async function connectPostgres(connectionString: string, longestUseMs = 30_000): Promise<Database> {
  // Every bigint column holds a safe integer. Sums, which may not, are cast to text in their queries.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: CONNECT_MS });
  // A broken connection fails its query and is replaced. Idle or in use, its unheard event would end the process.
  pool.on('error', ({ code, name }: NodeJS.ErrnoException) =>
    console.warn(`An idle connection to PostgreSQL was lost: ${code ?? name}`),
  );
  pool.on('connect', (client) => client.on('error', () => {}));

  const db: Database = new Kysely({ dialect: new PostgresDialect({ pool }) });
  await migrate(db, 'bytea');
  // Only now, since a migration may rightly take long.
  dropStalledConnections(pool, longestUseMs);
  return db;
}
