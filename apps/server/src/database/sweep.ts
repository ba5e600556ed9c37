import type { Context } from '../context';

/** Frees the space of rows whose time is up. Nothing depends on when this runs. */
export async function sweepExpiredRows({ db, now }: Context) {
  for (const table of ['sessions', 'replies', 'ownerTickets', 'guesses'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', now()).execute();
  }
}
