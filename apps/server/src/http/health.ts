import { randomBytes } from 'node:crypto';
import { statfs } from 'node:fs/promises';
import { LIMITS } from '@sales-proposal/core';
import { z } from 'zod';
import type { Context } from '../context';
import { isDatabaseAway } from '../database/outage';
import { Refusal } from './refusal';
import type { Routes } from './routes';

/** More than a signing writes, so that it cannot fit in the room that a failed one left. */
const TRIAL_BYTES = 256 * 1024;

/** Commits a write that leaves nothing behind. */
function tryWriting({ db }: Context) {
  const table = `trial_${randomBytes(8).toString('hex')}`;
  return db
    .withTables<Record<string, { filler: string }>>()
    .transaction()
    .execute(async (trial) => {
      await trial.schema.createTable(table).addColumn('filler', 'text').execute();
      await trial
        .insertInto(table)
        .values({ filler: randomBytes(TRIAL_BYTES).toString('base64') })
        .execute();
      await trial.schema.dropTable(table).execute();
    });
}

async function isDiskFull({ settings }: Context) {
  if (settings.databaseUrl) return false;
  const { bavail, bsize } = await statfs(settings.dataDir);
  return bavail * bsize < LIMITS.bodyBytes;
}

/** A full or read-only database still answers reads, so after any request that it fails, it has to prove a write. */
export const healthRoutes: Routes = (server, context) => {
  let isInDoubt = false;
  let trial: Promise<void> | undefined;
  server.addHook('onError', (_request, _reply, error, done) => {
    if (isDatabaseAway(error)) isInDoubt = true;
    done();
  });

  server.get(
    '/health',
    {
      schema: {
        summary: 'Answers when the database can be read and written',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await context.db.selectFrom('installation').select('feedEpoch').execute();
      if (await isDiskFull(context)) throw new Refusal(503, 'disk_full');
      if (isInDoubt) {
        await (trial ??= tryWriting(context).finally(() => (trial = undefined)));
        isInDoubt = false;
      }
      return { status: 'ok' as const };
    },
  );
};
