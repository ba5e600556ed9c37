import type { SQLiteDatabase } from 'expo-sqlite';
import { keepImagesApart } from '@/lib/images/migration';
import { followDeals } from './deals-migration';
import type { Sql } from './sql';

type Migration = (sqlite: SQLiteDatabase, sql: Sql) => Promise<void>;

const createTables: Migration = (sqlite) =>
  sqlite.execAsync(`
  CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL);

  -- Records as the server last gave them. When the feed starts afresh, each is stale until it is brought again.
  CREATE TABLE confirmed (
    kind TEXT NOT NULL, id TEXT NOT NULL, stale INTEGER NOT NULL DEFAULT 0, record TEXT NOT NULL, PRIMARY KEY (kind, id)
  );
  CREATE INDEX confirmedStale ON confirmed (kind, id) WHERE stale = 1;

  CREATE TABLE queue (
    position INTEGER PRIMARY KEY AUTOINCREMENT, kind TEXT NOT NULL, id TEXT NOT NULL, key TEXT NOT NULL,
    madeAt TEXT NOT NULL, sent INTEGER NOT NULL, refusal TEXT, change TEXT NOT NULL
  );
  CREATE INDEX queueByRecord ON queue (kind, id);

  -- What lists and figures need of each proposal, queued changes included. Derived from the two tables above.
  CREATE TABLE summaries (
    id TEXT PRIMARY KEY, stage TEXT NOT NULL, title TEXT NOT NULL, clientName TEXT NOT NULL,
    currency TEXT NOT NULL, total TEXT NOT NULL, totalHundredths INTEGER NOT NULL,
    datedAt TEXT NOT NULL, validUntil TEXT NOT NULL, expiresAt TEXT NOT NULL, sentAt TEXT, firstViewedAt TEXT,
    msToSign INTEGER, openCount INTEGER NOT NULL, activity TEXT NOT NULL, activityAt TEXT NOT NULL,
    searchText TEXT NOT NULL, clientText TEXT NOT NULL, lineFacts TEXT NOT NULL
  );
  -- Each index holds all that its query filters on, so that a long history is scanned without reading its rows.
  CREATE INDEX summariesByActivity ON summaries (activityAt, id, stage, expiresAt, datedAt, searchText);
  CREATE INDEX summariesForTally ON summaries (stage, currency, datedAt, expiresAt, sentAt, totalHundredths);
  CREATE INDEX summariesByClient ON summaries (clientText, activityAt, id) WHERE clientName <> '';
  CREATE INDEX summariesOpen ON summaries (expiresAt) WHERE stage IN ('sent', 'viewed');
  CREATE INDEX summariesSigned ON summaries (msToSign, datedAt) WHERE msToSign IS NOT NULL;

  -- Where each wizard stands. An edit to a sent proposal keeps its content here until it is finished.
  CREATE TABLE wizards (
    session TEXT PRIMARY KEY, proposalId TEXT NOT NULL UNIQUE, step INTEGER NOT NULL,
    revision INTEGER NOT NULL, status TEXT NOT NULL, content TEXT
  );

  CREATE TABLE events (proposalId TEXT NOT NULL, position INTEGER NOT NULL, record TEXT NOT NULL, PRIMARY KEY (proposalId, position));

  CREATE TABLE news (
    proposalId TEXT NOT NULL, type TEXT NOT NULL, occurredAt TEXT NOT NULL, announced INTEGER NOT NULL,
    PRIMARY KEY (proposalId, type, occurredAt)
  );
  CREATE INDEX newsToAnnounce ON news (proposalId) WHERE announced = 0;

  CREATE TABLE snoozes (proposalId TEXT PRIMARY KEY, until TEXT NOT NULL);
  `);

const countDeals: Migration = (sqlite) =>
  sqlite.execAsync(`
    ALTER TABLE summaries ADD COLUMN dealSentAt TEXT;
    CREATE INDEX summariesBySending ON summaries (dealSentAt, stage) WHERE dealSentAt IS NOT NULL;
  `);

const keepNewsUntilSeen: Migration = (sqlite) =>
  sqlite.execAsync('ALTER TABLE news ADD COLUMN seen INTEGER NOT NULL DEFAULT 1');

const keepWhatTheServerLost: Migration = (sqlite) =>
  sqlite.execAsync(`
    DROP INDEX confirmedStale;
    ALTER TABLE confirmed DROP COLUMN stale;
    ALTER TABLE confirmed ADD COLUMN deleted INTEGER NOT NULL DEFAULT 0;
    ALTER TABLE confirmed ADD COLUMN doubt TEXT;
    CREATE INDEX confirmedInDoubt ON confirmed (doubt) WHERE doubt IS NOT NULL;
    ALTER TABLE summaries ADD COLUMN conflictsWith TEXT;
    CREATE INDEX summariesInConflict ON summaries (conflictsWith) WHERE conflictsWith IS NOT NULL;
  `);

const listVersions: Migration = (sqlite) =>
  sqlite.execAsync(`
    CREATE INDEX summariesFollowing ON summaries (dealId) WHERE follows IS NOT NULL;
    CREATE INDEX summariesFollowingDrafts ON summaries (id) WHERE follows IS NOT NULL AND stage = 'draft';
  `);

/** Each takes the database one version further. Released ones are never edited. Stored JSON upgrades as it is read. */
export const MIGRATIONS = [
  createTables,
  countDeals,
  keepImagesApart,
  keepNewsUntilSeen,
  followDeals,
  keepWhatTheServerLost,
  listVersions,
];
