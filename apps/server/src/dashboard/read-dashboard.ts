import { EXPIRING_STATUSES, type Period, periodSpan, type Status, tally } from '@sales-proposal/core';
import { sql } from 'kysely';
import type { ProviderContext } from '../context';
import { loadProvider } from '../provider/store';

export async function readDashboard(context: ProviderContext, period: Period) {
  const { currency, timeZone } = await loadProvider(context);
  const now = context.now();
  const { from, to } = periodSpan(period, now, timeZone);

  const groups = await context.db
    .selectFrom('proposals')
    .select([
      sql<Status>`case when stage in (${sql.join(EXPIRING_STATUSES)}) and "expiresAt" <= ${now} then 'expired' else stage end`.as(
        'status',
      ),
      'currency',
      sql<number>`count(*)`.as('count'),
      sql<string>`cast(sum("totalHundredths") as text)`.as('hundredths'),
    ])
    .where('providerId', '=', context.providerId)
    .where('datedAt', '>=', from)
    .where('datedAt', '<', to)
    .groupBy(['status', 'currency'])
    .execute();
  const sent = await context.db
    .selectFrom('proposals')
    .select([
      sql<number>`count(*)`.as('sentCount'),
      sql<number>`count(*) filter (where stage = 'authorised')`.as('signedCount'),
    ])
    .where('providerId', '=', context.providerId)
    .where('sentAt', '>=', from)
    .where('sentAt', '<', to)
    .executeTakeFirstOrThrow();
  return tally(groups, sent, currency);
}
