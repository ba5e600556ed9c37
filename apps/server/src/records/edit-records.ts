import { type EditBatch, PLAIN_KINDS, type PlainKind, type RecordOf, seenField } from '@sales-proposal/core';
import { memoize } from 'es-toolkit';
import { holdsWrite } from '../changes/eras';
import { replayOr } from '../changes/idempotency';
import { mergeFields } from '../changes/unseen';
import type { Write } from '../changes/write';
import { Refusal } from '../http/refusal';
import { findRecord, loadRecord, saveRecord } from './store';

export const editSchemaOf = memoize((kind: PlainKind) =>
  PLAIN_KINDS[kind].change.extend({ seen: seenField }),
);

export async function editRecord(write: Write, kind: PlainKind, id: string, change: Record<string, unknown>) {
  const current = await loadRecord(write, kind, id);
  return saveRecord(write, kind, mergeFields(PLAIN_KINDS[kind].change, current, change));
}

/** Gives the records that took their edit. One that would be refused is left out: sent alone, it gets its reason. */
export async function editRecords(write: Write, { edits }: EditBatch) {
  const isHeld = memoize((lastWrite: string) => holdsWrite(write, lastWrite));
  const items: RecordOf<PlainKind>[] = [];
  for (const { kind, id, key, lastWrite, body } of edits) {
    const change = editSchemaOf(kind).safeParse(body).data;
    if (!change || (lastWrite && !(await isHeld(lastWrite)))) continue;
    const alone = {
      method: 'PUT',
      url: `/${PLAIN_KINDS[kind].plural}/${id}`,
      headers: { 'idempotency-key': key },
    };
    try {
      await replayOr(write, alone, () => editRecord(write, kind, id, change));
    } catch (error) {
      if (error instanceof Refusal) continue;
      throw error;
    }
    const record = await findRecord(write, kind, id);
    if (record) items.push(record);
  }
  return { items };
}
