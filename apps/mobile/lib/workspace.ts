import { RECORD_KIND_NAMES, toInstant } from '@sales-proposal/core';
import { Mutex } from 'async-mutex';
import { union } from 'es-toolkit';
import type { Api } from '@/lib/api/api';
import { openDatabase } from '@/lib/database/database';
import { rebuildDerived, refreshDerived } from '@/lib/database/derived';
import { refreshMarks } from '@/lib/database/marks';
import { enqueue } from '@/lib/database/queue';
import { withSeen } from '@/lib/database/records';
import { readFeedState } from '@/lib/database/settings';
import { idsOf, type Sql } from '@/lib/database/sql';
import type { Change, Refusal } from '@/lib/sync/change';

/** `events` go by their proposal's id. `copied` are drafts made to keep a conflicting edit, and `recovered` what the server had lost. */
const TOUCHABLE = [...RECORD_KIND_NAMES, 'provider', 'events', 'copied', 'recovered', 'clock'] as const;

/** The ids of what one transaction changed. */
export type Touched = Record<(typeof TOUCHABLE)[number], string[]>;

export interface Transaction extends Sql {
  touch(kind: keyof Touched, ids: string[]): void;
  /** By id, the proposals that it has stored as the server gave them. */
  received: Map<string, object>;
  /** Queues changes of one kind. The queue entry is the change, so neither can be saved without the other. */
  queue(changes: Change[]): Promise<void>;
}

interface Options {
  providerId: string;
  api: Api;
  /** Each account has a database of its own, so that another account on the phone never sees or sends its changes. */
  databaseName?: string;
  /** Called after each commit, so memory never shows what the disk does not hold. */
  onCommit: (touched: Touched) => Promise<void>;
}

/** One signed-in account on this phone: its database, its server and its clock. */
export async function openWorkspace({
  providerId,
  api,
  databaseName = `${providerId}.db`,
  onCommit,
}: Options) {
  const database = await openDatabase(databaseName, (sql) => rebuildDerived(sql, providerId));
  const clock = { offset: (await database.read(readFeedState)).clockOffset };
  /** The server's time as well as we know it. A phone with a wrong clock still dates and expires proposals rightly. */
  const now = () => toInstant(Date.now() + clock.offset);

  async function write<Result>(work: (transaction: Transaction) => Promise<Result>) {
    const touched = Object.fromEntries(TOUCHABLE.map((kind): [string, string[]] => [kind, []])) as Touched;
    const touch: Transaction['touch'] = (kind, ids) => {
      touched[kind] = union(touched[kind], ids);
    };

    const result = await database.transaction(async (sql) => {
      const queue = async (changes: Change[]) => {
        if (changes[0]) touch(changes[0].kind, idsOf(changes));
        return enqueue(sql, await withSeen(sql, providerId, changes), now());
      };
      const received = new Map<string, object>();
      const outcome = await work({ ...sql, touch, queue, received });
      await refreshDerived(sql, providerId, touched.proposal, received);
      await refreshMarks(sql, providerId, touched.mark);
      return outcome;
    });
    await onCommit(touched);
    return result;
  }

  return {
    providerId,
    api,
    clock,
    now,
    read: database.read,
    write,
    queue: (changes: Change[]) => write((transaction) => transaction.queue(changes)),
    /** Held from a request until its reply is stored, so that an older reply never overwrites a newer one. */
    exchange: new Mutex(),
    /** By record. An edit that became a copy leaves no refused entry, and a share that waited for it must still stop. */
    lastRefusals: new Map<string, Refusal>(),
    /** By an entry's key, how often it has failed in a row. An entry that is listed here goes alone. */
    failures: new Map<string, number>(),
    /** When the writes that kept failing are next tried, by `performance.now()`. */
    stuck: { retryAt: 0 },
    close: database.close,
  };
}

export type Workspace = Awaited<ReturnType<typeof openWorkspace>>;
