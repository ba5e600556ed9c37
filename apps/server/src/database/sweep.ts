import { sql } from 'kysely';
import type { Context } from '../context';

/** SQLite blanks deleted rows in its file, but its write-ahead log keeps earlier copies of them until it is emptied. */
export async function emptyWriteAheadLog({ db, settings }: Context) {
  if (settings.databaseUrl) return;
  await db.connection().execute(async (connection) => {
    const { rows } = await sql<{ timeout: number }>`pragma busy_timeout`.execute(connection);
    const waitAtMost = (ms = 0) => sql`pragma busy_timeout = ${sql.lit(ms)}`.execute(connection);
    // Waiting for a backup to finish reading would stall every request. The next sweep empties the log instead.
    await waitAtMost(0);
    await sql`pragma wal_checkpoint(truncate)`
      .execute(connection)
      .finally(() => waitAtMost(rows[0]?.timeout));
  });
}

/** Frees the space of rows whose time is up. Nothing depends on when this runs. */
export async function sweepExpiredRows(context: Context) {
  for (const table of ['sessions', 'replies', 'ownerTickets', 'guesses'] as const) {
    await context.db.deleteFrom(table).where('expiresAt', '<=', context.now()).execute();
  }
  await emptyWriteAheadLog(context);
}
