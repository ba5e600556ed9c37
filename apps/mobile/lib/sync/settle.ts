import type { Proposal, Provider, Service } from '@sales-proposal/core';
import { readEntries, removeEntries, saveEntries } from '@/lib/database/queue';
import { removeConfirmed, saveConfirmed } from '@/lib/database/records';
import { readFeedState, writeSetting } from '@/lib/database/settings';
import type { Transaction } from '@/lib/workspace';
import type { Entry, Refusal } from './change';
import { keepAsNewDraft } from './refused';

/** The other phone's edit or share came first. */
const CONFLICTS = ['revision_conflict', 'proposal_shared'];

const followersOf = async (transaction: Transaction, { change, position }: Entry) =>
  (await readEntries(transaction, change.kind, [change.id])).filter((entry) => entry.position > position);

/** Edits that were made on top of this one now begin from the revision that the server gave it. */
async function passOnRevision(transaction: Transaction, entry: Entry, from: number, revision: number) {
  const rebased = (await followersOf(transaction, entry)).flatMap(({ change, ...follower }) =>
    'base' in change && change.base.revision === from
      ? [{ ...follower, change: { ...change, base: { ...change.base, revision } } }]
      : [],
  );
  await saveEntries(transaction, rebased);
  await transaction.run(
    'UPDATE wizards SET revision = ? WHERE proposalId = ? AND revision = ?',
    revision,
    entry.change.id,
    from,
  );
}

/** Cursors are "epoch.counter". Of two epochs one is from before a restore, and only starting afresh is safe. */
function earlierCursor(a: string, b: string) {
  const [[epochA, counterA], [epochB, counterB]] = [a.split('.'), b.split('.')];
  if (epochA !== epochB) return '';
  return Number(counterA) < Number(counterB) ? a : b;
}

/** Takes an entry that the server accepted off the queue, and keeps the server's record. */
export async function acknowledge(
  transaction: Transaction,
  entry: Entry,
  record: Provider | Service | Proposal | null,
) {
  const { change, sentAtCursor } = entry;
  await removeEntries(transaction, [entry]);
  if (change.action === 'delete') return void (await removeConfirmed(transaction, change.kind, [change.id]));
  if (!record) return;

  await saveConfirmed(transaction, change.kind === 'logo' ? 'provider' : change.kind, [record]);
  if ('base' in change && 'revision' in record)
    await passOnRevision(transaction, entry, change.base.revision, record.revision);
  if (change.kind === 'logo' && change.body && 'logoUrl' in record && record.logoUrl) {
    await writeSetting(transaction, 'logo', { url: record.logoUrl, uri: change.body.uri });
  }

  // A repeat gets the first reply, which may be older than what the feed has brought since. Reading that again mends it.
  const feed = await readFeedState(transaction);
  if (sentAtCursor !== null && sentAtCursor !== feed.cursor)
    await writeSetting(transaction, 'feed', { ...feed, cursor: earlierCursor(sentAtCursor, feed.cursor) });
}

/** Keeps an entry that the server refused, where it holds up nothing else. */
export async function setAside(transaction: Transaction, entry: Entry, refusal: Refusal) {
  const { change } = entry;
  if (change.action === 'delete' && refusal.status === 404) return acknowledge(transaction, entry, null);

  const followers = await followersOf(transaction, entry);
  await saveEntries(transaction, [{ ...entry, refusal }]);
  if (followers.length > 0) {
    // What was typed since may mend it, so the two are merged and tried as one.
    await removeEntries(transaction, followers);
    await transaction.queue(followers.map((follower) => follower.change));
  } else if (change.action === 'update' && CONFLICTS.includes(refusal.code)) {
    const copyId = await keepAsNewDraft(transaction, entry);
    if (copyId) transaction.touch('copied', [copyId]);
  }
}
