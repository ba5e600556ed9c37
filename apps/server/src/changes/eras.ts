// A counter alone cannot show that a database went back in time, since it soon catches up. So each write also names
// its era, and an era ends for good when its process stops or finds one of its own writes missing.
import { randomBytes } from 'node:crypto';
import { readWriteName } from '@sales-proposal/core';
import type { ProviderContext } from '../context';

/** All that was written before a provider's first era: their sign-up, and what version 0.1.0 stored. */
const FIRST_ERA = '0';

/** By provider, this process's last committed write. */
const lastWrites = new Map<string, string>();

export const rememberWrite = (providerId: string, name: string) => void lastWrites.set(providerId, name);

/** Carries on the era of an earlier write up to `seq`, and says whether the database still holds that write. */
export async function extendEra({ db, providerId }: ProviderContext, earlier: string, seq: number) {
  const { era, counter } = readWriteName(earlier);
  const { numUpdatedRows } = await db
    .updateTable('eras')
    .set({ lastSeq: seq })
    .where((row) => row.and({ providerId, era }))
    .where('lastSeq', '>=', counter)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Enters the write at `seq` in this process's era, or in a new one, and gives its name. */
export async function nameWrite(context: ProviderContext, seq: number) {
  const { db, providerId } = context;
  const last = lastWrites.get(providerId);
  if (last && (await extendEra(context, last, seq))) return `${readWriteName(last).era}.${seq}`;
  const era = randomBytes(6).toString('base64url');
  await db.insertInto('eras').values({ providerId, era, firstSeq: seq, lastSeq: seq }).execute();
  return `${era}.${seq}`;
}

export async function latestEra({ db, providerId }: ProviderContext) {
  const latest = await db
    .selectFrom('eras')
    .select('era')
    .where('providerId', '=', providerId)
    .orderBy('lastSeq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.era ?? FIRST_ERA;
}

/** Whether a write is part of the history that this database holds. */
export async function holdsWrite({ db, providerId }: ProviderContext, name: string) {
  const { era, counter } = readWriteName(name);
  const eras = db.selectFrom('eras').where('providerId', '=', providerId);
  const found = await eras.select('lastSeq').where('era', '=', era).executeTakeFirst();
  if (found) return counter <= found.lastSeq;

  const before = await db
    .selectFrom(['providers', 'installation'])
    .select([
      'changeCounter',
      'feedEpoch',
      eras.select(({ fn }) => fn.min('firstSeq').as('seq')).as('firstSeq'),
    ])
    .where('id', '=', providerId)
    .executeTakeFirst();
  // The cursors of version 0.1.0 name the installation's epoch.
  if (!before || ![FIRST_ERA, before.feedEpoch].includes(era)) return false;
  return counter < (before.firstSeq ?? before.changeCounter + 1);
}
