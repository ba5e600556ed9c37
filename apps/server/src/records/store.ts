import {
  afterEdit,
  afterWrite,
  type Lineage,
  PLAIN_KINDS,
  type PlainKind,
  type RecordOf,
  upgrade,
} from '@sales-proposal/core';
import { refuseMissing } from '../changes/deletions';
import type { Write } from '../changes/write';
import type { ProviderContext } from '../context';
import { upsert } from '../database/upsert';
import { mapInSlices } from '../heavy-work/slices';

const selectRecords = ({ db, providerId }: ProviderContext, kind: PlainKind) =>
  db.selectFrom('records').select('record').where('providerId', '=', providerId).where('kind', '=', kind);
type RecordQuery = ReturnType<typeof selectRecords>;

export async function loadRecords<Kind extends PlainKind>(
  context: ProviderContext,
  kind: Kind,
  narrow = (query: RecordQuery) => query,
) {
  const rows = await narrow(selectRecords(context, kind)).execute();
  return mapInSlices(
    rows,
    ({ record }) => upgrade(kind, PLAIN_KINDS[kind].record, JSON.parse(record)) as RecordOf<Kind>,
  );
}

export const findRecord = async <Kind extends PlainKind>(context: ProviderContext, kind: Kind, id: string) =>
  (await loadRecords(context, kind, (query) => query.where('id', '=', id)))[0];

export const loadRecord = async <Kind extends PlainKind>(context: ProviderContext, kind: Kind, id: string) =>
  (await findRecord(context, kind, id)) ?? refuseMissing(context, kind, id);

/** A kind without a `sortOrder` is listed by id. */
export const sortOrderOf = (record: { id: string; sortOrder?: number }) => record.sortOrder ?? 0;

/** Each record takes the next place in the feed, from `seq` on. */
const storeRecords = async (
  { db, providerId, seq }: Write,
  kind: PlainKind,
  records: RecordOf<PlainKind>[],
) =>
  upsert(
    db,
    'records',
    await mapInSlices(records, (record, index) => ({
      providerId,
      kind,
      id: record.id,
      seq: seq + index,
      sortOrder: sortOrderOf(record),
      record: JSON.stringify(record),
    })),
  );

export const saveRecords = async <Kind extends PlainKind>(
  write: Write,
  kind: Kind,
  records: RecordOf<Kind>[],
) =>
  storeRecords(
    write,
    kind,
    await mapInSlices(records, (record) =>
      Object.assign({}, record, { lineage: afterEdit(record.lineage, write.name) }),
    ),
  );

/** Saves an edit. With `unedited`, nothing new was typed, and the record descends from that lineage. */
export async function saveRecord(
  write: Write,
  kind: PlainKind,
  record: RecordOf<PlainKind>,
  unedited?: Lineage,
) {
  const lineage = unedited ? afterWrite(unedited, write.name) : afterEdit(record.lineage, write.name);
  await storeRecords(write, kind, [{ ...record, lineage }]);
  return { ...record, lineage };
}
