import { LIMITS, type RecordKind } from '@sales-proposal/core';
import { sql } from 'kysely';
import { Refusal } from '../http/refusal';
import type { Write } from './write';

/** Refuses new records that the account has no room for. Those that it has can always be changed and deleted. */
export async function refuseIfFull(
  { db, providerId }: Write,
  kind: Exclude<RecordKind, 'image'>,
  adding = 1,
) {
  if (adding === 0) return;
  const count = sql<number>`count(*)`.as('held');
  const { held } = await (
    kind === 'proposal'
      ? db.selectFrom('proposals').select(count).where('providerId', '=', providerId)
      : db.selectFrom('records').select(count).where('providerId', '=', providerId).where('kind', '=', kind)
  ).executeTakeFirstOrThrow();
  if (held + adding > LIMITS.accountRecords) throw new Refusal(413, 'account_full');
}
