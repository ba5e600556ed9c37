import { randomUUID } from 'node:crypto';
import {
  type ContentOf,
  listOf,
  PLAIN_KINDS,
  type PlainKind,
  type RecordOf,
  withFormat,
} from '@sales-proposal/core';
import type { z } from 'zod';
import { refuseIfFull } from '../changes/account-limit';
import { deleteRecord, refuseIfDeleted } from '../changes/deletions';
import { type Write, writeOnce } from '../changes/write';
import type { ProviderContext } from '../context';
import { cursorQuery, PAGE_SIZE, toPage } from '../http/paging';
import { idParams as params, noContent, type Server } from '../http/routes';
import { findRecord, loadRecord, loadRecords, saveRecords, sortOrderOf } from './store';

const querystring = cursorQuery(/^-?\d{1,16}_[\da-f-]{36}$/);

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
  const { plural, record, change } = PLAIN_KINDS[kind as PlainKind];
  const [all, one] = [`/${plural}`, `/${plural}/:id`];
  const response = { 200: record };

  async function save(write: Write, saved: object) {
    await saveRecords(write, kind, [saved as RecordOf<Kind>]);
    return saved as RecordOf<PlainKind>;
  }

  async function create(write: Write, given: Input) {
    const { id = randomUUID() } = given;
    const existing = await findRecord<PlainKind>(write, kind, id);
    if (existing) return existing;
    await refuseIfDeleted(write, kind, id);
    await refuseIfFull(write, kind);
    return save(write, withFormat({ ...(await complete(write, given)), id, providerId: write.providerId }));
  }

  server.get(
    all,
    { schema: { summary: `List ${plural} in their order`, querystring, response: { 200: listOf(record) } } },
    (request) => listRecords(request.account, { kind, ...request.query }),
  );

  server.post(all, { schema: { summary: `Add a ${kind}`, body: input as z.ZodType, response } }, (request) =>
    writeOnce(request, (write) => create(write, request.body as Input)),
  );

  server.get(one, { schema: { summary: `Read a ${kind}`, params, response } }, (request) =>
    loadRecord<PlainKind>(request.account, kind, request.params.id),
  );

  server.put(
    one,
    { schema: { summary: `Change the given fields of a ${kind}`, params, body: change, response } },
    (request) =>
      writeOnce(request, async (write) =>
        save(write, { ...(await loadRecord(write, kind, request.params.id)), ...request.body }),
      ),
  );

  server.delete(
    one,
    { schema: { summary: `Delete a ${kind}`, params, response: noContent } },
    async (request, reply) => {
      await writeOnce(request, async (write) =>
        deleteRecord(write, kind, (await loadRecord(write, kind, request.params.id)).id),
      );
      return reply.code(204).send(null);
    },
  );
}
