// A client is the proposals that share a name and a company, whatever their case and accents.
import { fromHundredths } from '@sales-proposal/core';
import { sumBy } from 'es-toolkit';
import { IS_CURRENT, matching, sameClientAs } from './proposal-list';
import { clause, type Sql } from './sql';

/** An amendment that is not signed yet, and a revision that is not shared yet, belong to a deal that is counted already. */
export async function readClientTotals(sql: Sql, proposalId: string) {
  const rows = await sql.all<{ currency: string; deals: number; won: number; hundredths: string | null }>`
    SELECT currency, count(*) FILTER (WHERE follows IS NULL OR dealSentAt IS NOT NULL) AS deals,
      count(*) FILTER (WHERE stage = 'authorised') AS won,
      CAST(sum(totalHundredths) FILTER (WHERE stage = 'authorised') AS TEXT) AS hundredths
    FROM summaries WHERE ${sameClientAs(proposalId)} AND ${IS_CURRENT} GROUP BY currency ORDER BY currency`;
  return {
    deals: sumBy(rows, (row) => row.deals),
    won: sumBy(rows, (row) => row.won),
    totals: rows.flatMap(({ currency, hundredths }) =>
      hundredths === null ? [] : { currency, total: fromHundredths(hundredths, currency) },
    ),
  };
}

export type ClientTotals = Awaited<ReturnType<typeof readClientTotals>>;

/** The first clients who match, alphabetically, each by their latest proposal. It stops reading when it has enough. */
export async function findClients(sql: Sql, search: string, limit: number) {
  const found = await sql.all<{ id: string; name: string; company: string | null }>`
    SELECT id, clientName AS name, clientCompany AS company FROM summaries JOIN (
      SELECT id AS latestId, max(activityAt) FROM summaries INDEXED BY summariesByClient
      WHERE clientName <> '' ${matching(clause`clientText`, search)} GROUP BY clientText LIMIT ${limit}
    ) ON id = latestId`;
  return Promise.all(
    found.map(async (client) => ({ ...client, ...(await readClientTotals(sql, client.id)) })),
  );
}

export type FoundClient = Awaited<ReturnType<typeof findClients>>[number];
