// Gives the dashboard what it reads of deals, and turns the snoozes that one phone kept into marks that all share.
import { withFormat } from '@sales-proposal/core';
import { randomUUID } from 'expo-crypto';
import type { SQLiteDatabase } from 'expo-sqlite';
import { insertRows, type Sql } from './sql';

/** When a snooze began was not stored, so the last sync stands in for that. */
async function queueSnoozes(sql: Sql) {
  const snoozes = await sql.all<Record<'proposalId' | 'until' | 'at' | 'title', string>>`
    SELECT proposalId, until, title, value ->> 'syncedAt' AS at
    FROM snoozes JOIN summaries ON id = proposalId JOIN settings ON name = 'feed' WHERE until > at`;
  const entries = snoozes.map(({ title: label, ...snooze }) => {
    const record = { kind: 'mark', id: randomUUID() };
    const change = { ...record, action: 'create', label, body: withFormat({ ...snooze, type: 'snoozed' }) };
    return { ...record, key: randomUUID(), madeAt: snooze.at, sent: 0, change };
  });
  await insertRows(sql, 'queue', entries);
}

export async function followDeals(sqlite: SQLiteDatabase, sql: Sql) {
  await queueSnoozes(sql);
  await sqlite.execAsync(`
    DROP TABLE snoozes;
    CREATE TABLE marks (
      id TEXT PRIMARY KEY, proposalId TEXT NOT NULL, type TEXT NOT NULL, at TEXT NOT NULL, until TEXT NOT NULL
    );
    CREATE INDEX marksByProposal ON marks (proposalId, at, type, until);

    ALTER TABLE summaries ADD COLUMN dealId TEXT;
    ALTER TABLE summaries ADD COLUMN number INTEGER;
    ALTER TABLE summaries ADD COLUMN version INTEGER;
    ALTER TABLE summaries ADD COLUMN follows TEXT;
    ALTER TABLE summaries ADD COLUMN clientCompany TEXT;
    ALTER TABLE summaries ADD COLUMN eventDate TEXT;
    ALTER TABLE summaries ADD COLUMN headcount TEXT;
    ALTER TABLE summaries ADD COLUMN booking TEXT;
    ALTER TABLE summaries ADD COLUMN calledAt TEXT;
    ALTER TABLE summaries ADD COLUMN repliedAt TEXT;
    ALTER TABLE summaries ADD COLUMN replyKind TEXT;
    ALTER TABLE summaries ADD COLUMN replyText TEXT;
    ALTER TABLE summaries ADD COLUMN lossReason TEXT;
    ALTER TABLE summaries ADD COLUMN firstHundredths INTEGER;
    ALTER TABLE summaries ADD COLUMN costHundredths INTEGER;
    ALTER TABLE summaries ADD COLUMN profitHundredths INTEGER;
    ALTER TABLE summaries ADD COLUMN uncosted INTEGER;

    DROP INDEX summariesBySending;
    CREATE INDEX summariesBySending ON summaries (dealSentAt, stage, expiresAt, lossReason, firstViewedAt, version, dealId)
      WHERE dealSentAt IS NOT NULL;
    CREATE INDEX summariesViewed ON summaries (dealId, firstViewedAt) WHERE firstViewedAt IS NOT NULL;
    CREATE INDEX summariesCalled ON summaries (calledAt, id, expiresAt) WHERE calledAt IS NOT NULL;
    CREATE INDEX summariesBooked ON summaries (eventDate, booking DESC, id, expiresAt) WHERE booking IS NOT NULL;
    CREATE INDEX summariesWon
      ON summaries (currency, datedAt, firstHundredths, totalHundredths, costHundredths, profitHundredths, uncosted)
      WHERE firstHundredths IS NOT NULL;
  `);
}
