import { LIMITS, readWriteName, type Recovered, type RecoveryOutcome } from '@sales-proposal/core';
import { differenceBy, isEqual, pickBy } from 'es-toolkit';
import { ApiError, isUnreachable } from '@/lib/api/api-error';
import { listLost, readLost, setDoubt } from '@/lib/database/held';
import { saveEntries, waitingEntry } from '@/lib/database/queue';
import { readConfirmed, removeConfirmed } from '@/lib/database/records';
import { readFeedState, readSetting, writeSetting } from '@/lib/database/settings';
import { idsOf } from '@/lib/database/sql';
import type { Transaction, Workspace } from '@/lib/workspace';
import { type Change, localRefusal, proposalLabel } from './change';
import type { Records, SyncedKind } from './kinds';
import { type Arrival, receive } from './receive';
import { contentOf, typedFields } from './seen';

/** Well within the megabyte that proxies allow by default. */
const BATCH_CHARACTERS = 250_000;

/** What the provider is told of one record that the server had lost. */
export interface RecoveryNote {
  kind: Recovered['kind'];
  id: string;
  label: string;
  outcome: Exclude<RecoveryOutcome, 'known' | 'differs'>;
  what: 'signature' | 'cancellation' | 'deletion' | 'content';
}

type Own = Records[SyncedKind] | undefined;

function describe(own: Own): Pick<RecoveryNote, 'label' | 'what'> {
  if (!own) return { label: '', what: 'deletion' };
  if (!('offer' in own)) return { label: 'name' in own ? own.name : '', what: 'content' };
  const what = own.agreement ? 'signature' : own.cancelledAt ? 'cancellation' : 'content';
  return { label: proposalLabel(own.offer), what };
}

/** Both copies were edited, so the fields in which this phone's differs wait for the provider's choice. */
async function dispute(
  transaction: Transaction,
  { kind, id }: Recovered,
  own: NonNullable<Own>,
  now: string,
) {
  const [theirs] = await readConfirmed(transaction, kind, [id]);
  const seen = contentOf(kind, theirs ?? {});
  const body = pickBy(typedFields(contentOf(kind, own)), (value, name) => !isEqual(value, seen[name]));
  if (Object.keys(body).length === 0) return;
  const change = { kind, id, action: 'update', label: describe(own).label, body, seen } as Change;
  await saveEntries(transaction, [
    { ...waitingEntry(change, now), sent: true, refusal: localRefusal(409, 'field_conflict') },
  ]);
}

async function replaceNotes(transaction: Transaction, old: RecoveryNote[], fresh: RecoveryNote[]) {
  const kept = differenceBy((await readSetting(transaction, 'recovered')) ?? [], old, ({ id }) => id);
  await writeSetting(transaction, 'recovered', [...kept, ...fresh]);
  transaction.touch('recovered', idsOf(old));
}

/** A copy from beyond the cursor can be lost in turn without the feed starting afresh. */
function isAhead({ record }: Arrival, cursor: string) {
  const lastWrite = record?.lineage?.writes.at(-1);
  return lastWrite !== undefined && readWriteName(lastWrite).counter > readWriteName(cursor).counter;
}

async function settle(workspace: Workspace, transaction: Transaction, items: Recovered[]) {
  const notes: RecoveryNote[] = [];
  const { cursor } = await readFeedState(transaction);
  for (const item of items) {
    const { kind, id, outcome } = item;
    const [own] = await readConfirmed(transaction, kind, [id]);
    if (outcome === 'refused') await setDoubt(transaction, kind, [id], 'refused');
    else {
      const isWritten = outcome === 'recovered' || outcome === 'signed_twice';
      await receive(transaction, kind, [item], isWritten || isAhead(item, cursor) ? 'awaited' : 'passed');
    }
    if (outcome === 'differs' && own) await dispute(transaction, item, own, workspace.now());
    if (outcome !== 'known' && outcome !== 'differs') notes.push({ kind, id, outcome, ...describe(own) });

    // A share that is waiting for this must not go on with an offer that the provider has not seen.
    if (own && 'offer' in own && outcome !== 'refused') {
      const [standing] = await readConfirmed(transaction, 'proposal', [id]);
      if (!isEqual(standing?.offer, own.offer))
        workspace.lastRefusals.set(id, localRefusal(409, 'revision_conflict'));
    }
  }
  if (notes.length > 0) await replaceNotes(transaction, notes, notes);
}

/** Call it while holding the exchange. */
export async function sendBackNow(workspace: Workspace, ids: string[]) {
  const lost = await workspace.read((sql) => readLost(sql, ids));
  if (lost.length === 0) return;
  const { items } = await workspace.api.recover(lost);
  await workspace.write((transaction) => settle(workspace, transaction, items));
}

function inBatches(lost: { id: string; size: number }[]) {
  const batches: string[][] = [];
  let room = 0;
  for (const { id, size } of lost) {
    if (size > room || batches.at(-1)?.length === LIMITS.recordsAtOnce) {
      batches.push([]);
      room = BATCH_CHARACTERS;
    }
    batches.at(-1)?.push(id);
    room -= size;
  }
  return batches;
}

/** Sends back what the server has lost. A batch that fails holds up no other, and its error is given, not thrown. */
export async function sendBack(
  workspace: Workspace,
  ids: string[] | undefined,
  between: () => Promise<void>,
) {
  let failure: ApiError | undefined;
  for (const batch of inBatches(await workspace.read((sql) => listLost(sql, ids)))) {
    try {
      await workspace.exchange.runExclusive(() => sendBackNow(workspace, batch));
    } catch (error) {
      if (!(error instanceof ApiError) || isUnreachable(error) || error.endsSession) throw error;
      failure = error;
    }
    await between();
  }
  return failure;
}

/** Does some work that builds on the phone's copies of records. If the server has lost one, notes that and does it again. */
export async function despiteRestore<Result>(
  { write }: Workspace,
  kind: SyncedKind,
  ids: string[],
  work: (isSecondTry: boolean) => Promise<Result>,
) {
  try {
    return await work(false);
  } catch (error) {
    if (!(error instanceof ApiError) || error.refusal?.code !== 'went_back') throw error;
    await write((transaction) => setDoubt(transaction, kind, ids, 'lost'));
    return work(true);
  }
}

export const dropNotes = (transaction: Transaction, seen: RecoveryNote[]) =>
  replaceNotes(transaction, seen, []);

/** Gives up a copy that the server would not take back. The feed is read again, for the server's own. */
export async function discardUnrecovered(transaction: Transaction, note: RecoveryNote) {
  await removeConfirmed(transaction, note.kind, [note.id]);
  transaction.touch(note.kind, [note.id]);
  await writeSetting(transaction, 'feed', { ...(await readFeedState(transaction)), cursor: '' });
  await dropNotes(transaction, [note]);
}
