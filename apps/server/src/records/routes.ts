import { randomUUID } from 'node:crypto';
import {
  type ContentOf,
  listOf,
  NO_LINEAGE,
  PLAIN_KINDS,
  type PlainKind,
  seenField,
  withFormat,
} from '@sales-proposal/core';
import { z } from 'zod';
import { refuseIfFull } from '../changes/account-limit';
import { deleteRecord, refuseIfDeleted } from '../changes/deletions';
import { changedSince } from '../changes/unseen';
import { type Write, writeOnce } from '../changes/write';
import type { ProviderContext } from '../context';
import { cursorQuery, PAGE_SIZE, toPage } from '../http/paging';
import { Refusal } from '../http/refusal';
import { idParams as params, noContent, type Server } from '../http/routes';
import { editRecord, editSchemaOf } from './edit-records';
import { findRecord, loadRecord, loadRecords, saveRecord, sortOrderOf } from './store';

const querystring = cursorQuery(/^-?\d{1,16}_[\da-f-]{36}$/);
const deletionSchema = z.object({ seen: seenField });

async function listRecords(
  context: ProviderContext,
  { kind, cursor = '' }: { kind: PlainKind; cursor?: string },
) {
  const [sortOrder, id] = cursor.split('_');
  const found = await loadRecords(context, kind, (query) =>
    (id
      ? query.where((row) => row(row.refTuple('sortOrder', 'id'), '>', row.tuple(Number(sortOrder), id)))
      : query
    )
      .orderBy('sortOrder')
      .orderBy('id')
      .limit(PAGE_SIZE + 1),
  );
  return toPage(found, (record) => `${sortOrderOf(record)}_${record.id}`);
}

interface Creation<Kind extends PlainKind, Input> {
  input: z.ZodType<Input>;
  /** Fills in what a request to create a record may leave out. */
  complete: (write: Write, input: Input) => ContentOf<Kind> | Promise<ContentOf<Kind>>;
}

/** Lists, creates, reads, changes and deletes the records of a plain kind. */
export function addRecordRoutes<Kind extends PlainKind, Input extends { id?: string }>(
  server: Server,
  kind: Kind,
  { input, complete }: Creation<Kind, Input>,
) {
  const { plural, record, change } = PLAIN_KINDS[kind];
  const [all, one] = [`/${plural}`, `/${plural}/:id`];
  const response = { 200: record };

  async function create(write: Write, given: Input) {
    const { id = randomUUID() } = given;
    const existing = await findRecord<PlainKind>(write, kind, id);
    if (existing) return existing;
    await refuseIfDeleted(write, kind, id);
    await refuseIfFull(write, kind);
    const made = withFormat({ ...(await complete(write, given)), id, providerId: write.providerId });
    // Not an edit, so that a creation which is repeated after a restore displaces nothing that followed it.
    return saveRecord(write, kind, made, NO_LINEAGE);
  }

  async function remove(write: Write, id: string, seen?: Record<string, unknown>) {
    const current = await loadRecord<PlainKind>(write, kind, id);
    if (changedSince(change.shape, current, seen).length > 0) throw new Refusal(409, 'changed_since');
    await deleteRecord(write, kind, current);
  }

  server.get(
    all,
    { schema: { summary: `List ${plural} in their order`, querystring, response: { 200: listOf(record) } } },
    (request) => listRecords(request.account, { kind, ...request.query }),
  );

  server.post(all, { schema: { summary: `Add a ${kind}`, body: input, response } }, (request) =>
    writeOnce(request, (write) => create(write, request.body as Input)),
  );

  server.get(one, { schema: { summary: `Read a ${kind}`, params, response } }, (request) =>
    loadRecord<PlainKind>(request.account, kind, request.params.id),
  );

  server.put(
    one,
    {
      schema: { summary: `Change the given fields of a ${kind}`, params, body: editSchemaOf(kind), response },
    },
    (request) => writeOnce(request, (write) => editRecord(write, kind, request.params.id, request.body)),
  );

  server.delete(
    one,
    { schema: { summary: `Delete a ${kind}`, params, body: deletionSchema, response: noContent } },
    async (request, reply) => {
      await writeOnce(request, (write) => remove(write, request.params.id, request.body.seen));
      return reply.code(204).send(null);
    },
  );
}
