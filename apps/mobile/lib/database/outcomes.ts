// How deals ended: why they were lost, and what the won ones came to.
import { fromHundredths, type Instant, type LossReason, type Span } from '@sales-proposal/core';
import { datedIn, sentIn } from './figures';
import type { Sql } from './sql';

/** Cancelled and expired deals, by the provider's reason, else the client's. The most frequent comes first. */
export const readLosses = (sql: Sql, span: Span, now: Instant) =>
  sql.all<{ reason: LossReason | 'expired' | 'unstated'; count: number }>`
    SELECT coalesce(lossReason, iif(stage = 'cancelled', 'unstated', 'expired')) AS reason, count(*) AS count
    FROM summaries INDEXED BY summariesBySending
    WHERE ${sentIn(span)} AND stage <> 'authorised' AND (stage = 'cancelled' OR expiresAt <= ${now})
    GROUP BY reason ORDER BY count DESC, reason`;

export type Losses = Awaited<ReturnType<typeof readLosses>>;

type WinRow = Record<'count' | 'rose' | 'fell' | 'costed' | 'partlyCosted', number> &
  Record<'currency' | 'first' | 'signed' | 'cost' | 'profit', string>;

/** Signed deals by currency, the main one first. The margin covers only what has a cost. */
export async function readWins(sql: Sql, span: Span, mainCurrency: string) {
  const rows = await sql.all<WinRow>`
    SELECT currency, count(*) AS count,
      sum(totalHundredths > firstHundredths) AS rose, sum(totalHundredths < firstHundredths) AS fell,
      CAST(sum(firstHundredths) AS TEXT) AS first, CAST(sum(totalHundredths) AS TEXT) AS signed,
      count(costHundredths) AS costed, count(*) FILTER (WHERE uncosted > 0) AS partlyCosted,
      CAST(sum(costHundredths) AS TEXT) AS cost, CAST(sum(profitHundredths) AS TEXT) AS profit
    FROM summaries INDEXED BY summariesWon WHERE firstHundredths IS NOT NULL AND ${datedIn(span)}
    GROUP BY currency ORDER BY currency <> ${mainCurrency}, currency`;

  return rows.map(({ first, signed, cost, profit, costed, partlyCosted, ...row }) => {
    const money = (hundredths: string) => fromHundredths(hundredths, row.currency);
    const income = Number(cost) + Number(profit);
    return {
      ...row,
      first: money(first),
      signed: money(signed),
      move: Number(first) === 0 ? null : Number(signed) / Number(first) - 1,
      margin:
        costed === 0
          ? null
          : {
              costed,
              partlyCosted,
              cost: money(cost),
              profit: money(profit),
              share: income === 0 ? null : Number(profit) / income,
            },
    };
  });
}

export type Wins = Awaited<ReturnType<typeof readWins>>[number];
