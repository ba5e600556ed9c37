import { type Period, periodSpan, tally } from '@sales-proposal/core';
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
      'stage',
      sql<number>`case when "expiresAt" <= ${now} then 1 else 0 end`.as('lapsed'),
      'currency',
      sql<number>`count(*)`.as('count'),
      sql<string>`cast(sum("totalHundredths") as text)`.as('hundredths'),
    ])
    .where('providerId', '=', context.providerId)
    .where('datedAt', '>=', from)
    .where('datedAt', '<', to)
    .groupBy(['stage', 'lapsed', 'currency'])
    .execute();
  const sent = await context.db
    .selectFrom('proposals')
    .select([
      sql<number>`count(*)`.as('sentCount'),
      sql<number>`count(*) filter (where stage = 'authorised')`.as('signedCount'),
    ])
    .where('providerId', '=', context.providerId)
    .where('dealSentAt', '>=', from)
    .where('dealSentAt', '<', to)
    .executeTakeFirstOrThrow();
  return tally(groups, sent, currency);
}
