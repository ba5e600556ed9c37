import type {
  Changes,
  Credentials,
  ImportedService,
  ImportResult,
  List,
  PriceList,
  PriceListQuery,
  Proposal,
  Provider,
  Service,
  Session,
  ViewEvent,
} from '@sales-proposal/core';
import type { AxiosProgressEvent } from 'axios';
import { fromByteArray, toByteArray } from 'base64-js';
import type { Change, Entry } from '@/lib/sync/change';
import { refusalOf } from './api-error';
import { type Connection, createTransport, holding, isEmpty, isImage, TRANSFER_WITHIN_MS } from './transport';

export type ServerRecord = Provider | Service | Proposal;

type OnProgress = (fraction: number) => void;

const largeUpload = (onProgress?: OnProgress) => ({
  answerWithin: TRANSFER_WITHIN_MS,
  onUploadProgress: onProgress && ((event: AxiosProgressEvent) => onProgress(event.progress ?? 0)),
});

const fileUpload = (bytes: Uint8Array, headers = {}, onProgress?: OnProgress) => ({
  ...largeUpload(onProgress),
  data: new Uint8Array(bytes).buffer,
  headers: { ...headers, 'Content-Type': 'application/octet-stream' },
});

const isRecord = holding('id');

const pathOf = ({ kind, id }: Change) =>
  kind === 'provider' || kind === 'logo' ? '/provider' : `/${kind}s/${id}`;

export function createApi(connection: Connection) {
  const call = createTransport(connection);

  return {
    signUp: (data: Credentials) => call<Session>('POST', '/auth/signup', holding('token'), { data }),
    signIn: (data: Credentials) => call<Session>('POST', '/auth/signin', holding('token'), { data }),
    signOut: () => call<void>('POST', '/auth/signout', isEmpty, { data: {} }),
    deleteAccount: () => call<void>('DELETE', '/account', isEmpty),

    changes: (since: string) => call<Changes>('GET', '/changes', holding('cursor'), { params: { since } }),
    events: (id: string, cursor: number) =>
      call<List<ViewEvent>>('GET', `/proposals/${id}/events`, holding('items'), { params: { cursor } }),
    move: (id: string, move: 'share' | 'cancel') =>
      call<Proposal>('POST', `/proposals/${id}/${move}`, isRecord, { data: {} }),
    ownerLink: (id: string) =>
      call<{ url: string }>('POST', `/proposals/${id}/owner-link`, holding('url'), { data: {} }),

    readPriceList: (bytes: Uint8Array, params: PriceListQuery, onProgress: OnProgress) =>
      call<PriceList>('POST', '/price-lists/read', holding('rows'), {
        ...fileUpload(bytes, {}, onProgress),
        params,
      }),
    importServices: (services: ImportedService[], onProgress: OnProgress) =>
      call<ImportResult>('POST', '/services/import', holding('created'), {
        ...largeUpload(onProgress),
        data: { services },
      }),

    /** The logo as a data URI. It is asked of our own server, whatever host the public address names. */
    async downloadLogo(logoUrl: string) {
      const bytes = await call<ArrayBuffer>('GET', new URL(logoUrl).pathname, isImage, {
        responseType: 'arraybuffer',
      });
      return `data:image/${logoUrl.endsWith('.png') ? 'png' : 'jpeg'};base64,${fromByteArray(new Uint8Array(bytes))}`;
    },

    /** Sends one queued write, and gives the record as that write left it: none after a deletion. */
    send({ key, change }: Entry): Promise<ServerRecord | null> {
      const headers = { 'Idempotency-Key': key };
      if (change.action === 'delete')
        return call('DELETE', pathOf(change), isEmpty, { headers }).then(() => null);
      if (change.action === 'cancel')
        return call('POST', `${pathOf(change)}/cancel`, isRecord, { headers, data: {} });
      if (change.action === 'create')
        return call('POST', `/${change.kind}s`, isRecord, {
          headers,
          data: { ...change.body, id: change.id },
        });
      if (change.kind === 'logo') {
        if (!change.body) return call('DELETE', '/provider/logo', isRecord, { headers });
        const bytes = toByteArray(change.body.uri.split(',')[1] ?? '');
        return call('PUT', '/provider/logo', isRecord, fileUpload(bytes, headers));
      }
      const data = { ...change.body, ...('base' in change && change.base) };
      return call('PUT', pathOf(change), isRecord, { headers, data });
    },

    /** The record that a change is about, as the server has it now, if it still does. */
    current: (change: Change) =>
      call<ServerRecord>('GET', pathOf(change), isRecord).catch((error: unknown) => {
        if (refusalOf(error).status === 404) return null;
        throw error;
      }),
  };
}

export type Api = ReturnType<typeof createApi>;
