import {
  type Cancellation,
  type Credentials,
  descendsFrom,
  type FeedPage,
  type FlatEvent,
  type FlatProposal,
  type ImageRecord,
  imageTypeOf,
  type ImportChange,
  type ImportedService,
  type ImportResult,
  LAST_WRITE_HEADER,
  type List,
  type LostVersion,
  type PasswordReset,
  type PriceList,
  type PriceListQuery,
  type Provider,
  RECORD_KINDS,
  type RecordKind,
  type RecordOf,
  type Recovered,
  type Session,
  type Standing,
  type UndoResult,
} from '@sales-proposal/core';
import type { AxiosProgressEvent } from 'axios';
import { compact } from 'es-toolkit';
import { gzipSync } from 'fflate';
import type { ImageCopy, ImageFile } from '@/lib/images/copies';
import { logged } from '@/lib/log';
import type { Change, Entry } from '@/lib/sync/change';
import { KINDS } from '@/lib/sync/kinds';
import { seenToSend } from '@/lib/sync/seen';
import { ApiError, refusalOf } from './api-error';
import {
  bearer,
  type Connection,
  createTransport,
  hasField,
  isEmpty,
  isImage,
  isPdf,
  TRANSFER_WITHIN_MS,
} from './transport';

export type ServerRecord = Provider | RecordOf<RecordKind>;

type OnProgress = (fraction: number) => void;

const largeUpload = (onProgress?: OnProgress) => ({
  answerWithin: TRANSFER_WITHIN_MS,
  onUploadProgress: onProgress && ((event: AxiosProgressEvent) => onProgress(event.progress ?? 0)),
});

const fileUpload = (bytes: Uint8Array, onProgress: OnProgress) => ({
  ...largeUpload(onProgress),
  data: new Uint8Array(bytes).buffer,
  headers: { 'Content-Type': 'application/octet-stream' },
});

/** A long list shrinks to a tenth, and a phone's upload is its slowest link. */
const gzippedUpload = (bytes: Uint8Array, type: string, onProgress?: OnProgress) => ({
  ...largeUpload(onProgress),
  data: gzipSync(bytes, { level: 1 }).buffer,
  headers: { 'Content-Type': type, 'Content-Encoding': 'gzip' },
});

const jsonUpload = (body: object, onProgress?: OnProgress) =>
  gzippedUpload(new TextEncoder().encode(JSON.stringify(body)), 'application/json', onProgress);

/** A workbook is a zip already. */
const isZip = (bytes: Uint8Array) => bytes[0] === 0x50 && bytes[1] === 0x4b;

const isRecord = hasField('id');

const AFTER_MOVE = { share: ['sent', 'viewed', 'authorised'], cancel: ['cancelled'] };

const pathOf = (change: Change) => KINDS[change.kind].path(change.id);

/** What the author of a change had seen. */
const basisOf = (change: Change) => ('base' in change ? change.base : seenToSend(change));

/** By a record's id, the latest write to the phone's copy of it. */
type LastWrites = Map<string, string>;

const lastWriteHeader = (lastWrites: LastWrites) =>
  lastWrites.size > 0 ? { [LAST_WRITE_HEADER]: [...lastWrites.values()].join() } : {};

export function createApi(connection: Connection) {
  const call = createTransport(connection);

  return {
    signUp: (data: Credentials) => call<Session>('POST', '/auth/signup', hasField('token'), { data }),
    signIn: (data: Credentials) => call<Session>('POST', '/auth/signin', hasField('token'), { data }),
    signOut: () => call<void>('POST', '/auth/signout', isEmpty, { data: {} }),
    standing: (providerId: string) =>
      call<{ standing: Standing }>('POST', '/auth/standing', hasField('standing'), {
        data: { providerId },
      }).then(({ standing }) => standing),
    resetPassword: (data: PasswordReset) =>
      call<Session>('POST', '/auth/recover', hasField('token'), { data }),
    account: () => call<{ hasRecoveryCode: boolean }>('GET', '/account', hasField('hasRecoveryCode')),
    changePassword: (data: { currentPassword: string; newPassword: string }) =>
      call<void>('PUT', '/account/password', isEmpty, { data }),
    recoveryCode: (password: string) =>
      call<{ code: string }>('POST', '/account/recovery-code', hasField('code'), { data: { password } }),
    /** The export may be too large for memory, so the platform downloads it. */
    exportSource: {
      url: `${connection.baseUrl.replace(/\/+$/, '')}/account/export`,
      headers: bearer(connection.token),
    },
    deleteAccount: (password: string) => call<void>('DELETE', '/account', isEmpty, { data: { password } }),

    changes: (since: string, limit?: number) =>
      call<FeedPage>('GET', '/changes', hasField('cursor'), { params: { since, limit } }),
    events: (id: string, cursor: number) =>
      call<List<FlatEvent>>('GET', `/proposals/${id}/events`, hasField('items'), { params: { cursor } }),
    /** If only the reply is lost, the move was still made. So after a failure the proposal is read to find out. */
    move: (
      id: string,
      move: keyof typeof AFTER_MOVE,
      lastWrites: LastWrites,
      data: Partial<Cancellation> = {},
    ) =>
      call<FlatProposal>('POST', `/proposals/${id}/${move}`, isRecord, {
        headers: lastWriteHeader(lastWrites),
        data,
      }).catch(async (error: unknown) => {
        if (!(error instanceof ApiError) || error.refusal || error.endsSession) throw error;
        const proposal = await call<FlatProposal>('GET', `/proposals/${id}`, isRecord).catch(
          logged('Reading a proposal'),
        );
        const isOurs = descendsFrom(proposal?.lineage, { writes: compact([lastWrites.get(id)]), edit: null });
        if (proposal && isOurs && AFTER_MOVE[move].includes(proposal.status)) return proposal;
        throw error;
      }),
    pdf: (id: string) =>
      call<ArrayBuffer>('GET', `/proposals/${id}/pdf`, isPdf, {
        responseType: 'arraybuffer',
        answerWithin: TRANSFER_WITHIN_MS,
      }).then((bytes) => new Uint8Array(bytes)),
    ownerLink: (id: string) =>
      call<{ url: string }>('POST', `/proposals/${id}/owner-link`, hasField('url'), { data: {} }),

    readPriceList: (bytes: Uint8Array, params: PriceListQuery, onProgress: OnProgress) =>
      call<PriceList>('POST', '/price-lists/read', hasField('rows'), {
        ...(isZip(bytes)
          ? fileUpload(bytes, onProgress)
          : gzippedUpload(bytes, 'application/octet-stream', onProgress)),
        params,
      }),
    importServices: (services: ImportedService[], onProgress: OnProgress) =>
      call<ImportResult>(
        'POST',
        '/services/import',
        hasField('created'),
        jsonUpload({ services }, onProgress),
      ),
    undoImport: (changes: ImportChange[]) =>
      call<UndoResult>('POST', '/services/import/undo', hasField('removed'), jsonUpload({ changes })),

    uploadImage: ({ id, purpose, bytes }: ImageCopy, onProgress: OnProgress) =>
      call<ImageRecord>('PUT', KINDS.image.path(id), isRecord, {
        ...fileUpload(bytes, onProgress),
        params: { purpose },
      }),

    /** It is asked of our own server, whatever host the public address names. */
    async downloadImage(url: string): Promise<ImageFile> {
      const bytes = await call<ArrayBuffer>('GET', new URL(url).pathname, isImage, {
        responseType: 'arraybuffer',
      });
      return { type: imageTypeOf(url), bytes: new Uint8Array(bytes) };
    },

    /** Sends one queued write, and gives the record as that write left it: none after a deletion. */
    send({ key, change }: Entry, lastWrites: LastWrites): Promise<ServerRecord | null> {
      const headers = { 'Idempotency-Key': key, ...lastWriteHeader(lastWrites) };
      if (change.action === 'delete')
        return call('DELETE', pathOf(change), isEmpty, { headers, data: basisOf(change) }).then(() => null);
      if (change.action === 'cancel')
        return call('POST', `${pathOf(change)}/cancel`, isRecord, { headers, data: {} });
      if (change.action === 'create')
        return call('POST', `/${RECORD_KINDS[change.kind].plural}`, isRecord, {
          headers,
          data: { ...change.body, id: change.id },
        });
      return call('PUT', pathOf(change), isRecord, { headers, data: { ...change.body, ...basisOf(change) } });
    },

    /** Sends edits to many plain records at once, and gives the records that took theirs. */
    sendEdits(entries: Entry[], lastWrites: LastWrites) {
      const edits = entries.map(({ key, change }) => ({
        ...{ key, kind: change.kind, id: change.id, lastWrite: lastWrites.get(change.id) },
        body: { ...('body' in change && change.body), ...basisOf(change) },
      }));
      return call<List<ServerRecord>>('POST', '/changes', hasField('items'), { data: { edits } }).then(
        ({ items }) => items,
      );
    },

    recover: (items: LostVersion[]) =>
      call<{ items: Recovered[] }>('POST', '/recovery', hasField('items'), {
        ...largeUpload(),
        data: { items },
      }),

    /** The record that a change is about, as the server has it now, if it still does. */
    current: (change: Change) =>
      call<ServerRecord>('GET', pathOf(change), isRecord).catch((error: unknown) => {
        if (refusalOf(error).status === 404) return null;
        throw error;
      }),
  };
}

export type Api = ReturnType<typeof createApi>;
