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
import type { Entry } from '@/lib/sync/change';
import { type Connection, createTransport } from './transport';

/** A file needs longer than a plain call on a poor connection. */
const FILE_TIMEOUT_MS = 120_000;

type OnProgress = (fraction: number) => void;

const largeUpload = (onProgress?: OnProgress) => ({
  timeout: FILE_TIMEOUT_MS,
  onUploadProgress: onProgress && ((event: AxiosProgressEvent) => onProgress(event.progress ?? 0)),
});

const fileUpload = (bytes: Uint8Array, headers = {}, onProgress?: OnProgress) => ({
  ...largeUpload(onProgress),
  data: new Uint8Array(bytes).buffer,
  headers: { ...headers, 'Content-Type': 'application/octet-stream' },
});

const METHODS = { create: 'POST', update: 'PUT', delete: 'DELETE' };

export function createApi(connection: Connection) {
  const call = createTransport(connection);

  return {
    signUp: (data: Credentials) => call<Session>('POST', '/auth/signup', { data }),
    signIn: (data: Credentials) => call<Session>('POST', '/auth/signin', { data }),
    signOut: () => call<void>('POST', '/auth/signout', { data: {} }),
    deleteAccount: () => call<void>('DELETE', '/account'),

    changes: (since: string) => call<Changes>('GET', '/changes', { params: { since } }),
    events: (id: string, cursor: number) =>
      call<List<ViewEvent>>('GET', `/proposals/${id}/events`, { params: { cursor } }),
    move: (id: string, move: 'share' | 'cancel') =>
      call<Proposal>('POST', `/proposals/${id}/${move}`, { data: {} }),
    ownerLink: (id: string) => call<{ url: string }>('POST', `/proposals/${id}/owner-link`, { data: {} }),

    readPriceList: (bytes: Uint8Array, params: PriceListQuery, onProgress: OnProgress) =>
      call<PriceList>('POST', '/price-lists/read', { ...fileUpload(bytes, {}, onProgress), params }),
    importServices: (services: ImportedService[], onProgress: OnProgress) =>
      call<ImportResult>('POST', '/services/import', { ...largeUpload(onProgress), data: { services } }),

    /** The logo as a data URI. It is asked of our own server, whatever host the public address names. */
    async downloadLogo(logoUrl: string) {
      const bytes = await call<ArrayBuffer>('GET', new URL(logoUrl).pathname, {
        responseType: 'arraybuffer',
        timeout: FILE_TIMEOUT_MS,
      });
      return `data:image/${logoUrl.endsWith('.png') ? 'png' : 'jpeg'};base64,${fromByteArray(new Uint8Array(bytes))}`;
    },

    /** Sends one queued write, and gives the record as the server now has it. */
    send({ key, change }: Entry): Promise<Provider | Service | Proposal> {
      const headers = { 'Idempotency-Key': key };
      if (change.kind === 'provider') return call('PUT', '/provider', { headers, data: change.body });
      if (change.kind === 'logo') {
        if (!change.body) return call('DELETE', '/provider/logo', { headers });
        return call(
          'PUT',
          '/provider/logo',
          fileUpload(toByteArray(change.body.uri.split(',')[1] ?? ''), headers),
        );
      }

      const { kind, action, id } = change;
      const data =
        action === 'delete' ? undefined : { id, ...change.body, ...('base' in change && change.base) };
      return call(METHODS[action], action === 'create' ? `/${kind}s` : `/${kind}s/${id}`, { headers, data });
    },
  };
}

export type Api = ReturnType<typeof createApi>;
