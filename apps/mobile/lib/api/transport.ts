import { errorSchema, type Locale } from '@sales-proposal/core';
import { type AxiosRequestConfig, type AxiosResponse, create, isAxiosError } from 'axios';
import { ApiError } from './api-error';

const ANSWER_WITHIN_MS = 15_000;
/** A file or a full page of the feed needs longer than a plain call on a poor connection. */
export const TRANSFER_WITHIN_MS = 120_000;

export interface Connection {
  baseUrl: string;
  token?: string;
  locale: () => Locale;
  onUnauthorised?: () => void;
}

interface CallOptions extends AxiosRequestConfig {
  /** How long until the reply must have begun to arrive. */
  answerWithin?: number;
}

/** Tells our server's reply from a Wi-Fi portal's 200. Taking that for success would drop a queued write. */
type Recogniser = (response: AxiosResponse<unknown>) => boolean;

export const hasField =
  (field: string): Recogniser =>
  ({ data }) =>
    typeof data === 'object' && data !== null && field in data;
export const isEmpty: Recogniser = ({ status }) => status === 204;
export const isPdf: Recogniser = ({ headers }) => headers['content-type'] === 'application/pdf';
export const isImage: Recogniser = ({ headers }) => {
  const type = headers['content-type'];
  return typeof type === 'string' && type.startsWith('image/');
};

export const bearer = (token?: string): Record<string, string> =>
  token ? { Authorization: `Bearer ${token}` } : {};

/** Gives a function that makes one call and either returns its body or throws an ApiError. */
export function createTransport({ baseUrl, token, locale, onUnauthorised }: Connection) {
  const http = create({
    baseURL: baseUrl,
    timeout: TRANSFER_WITHIN_MS,
    transitional: { clarifyTimeoutError: true },
    headers: bearer(token),
  });

  return async <Reply>(
    method: string,
    url: string,
    isOurs: Recogniser,
    { answerWithin = ANSWER_WITHIN_MS, ...config }: CallOptions = {},
  ): Promise<Reply> => {
    const silence = new AbortController();
    const timer = setTimeout(() => silence.abort(), answerWithin);
    try {
      const response = await http.request<Reply>({
        ...config,
        method,
        url,
        headers: { ...config.headers, 'Accept-Language': locale() },
        signal: silence.signal,
        onDownloadProgress: () => clearTimeout(timer),
      });
      if (!isOurs(response)) throw new ApiError(null, null);
      return response.data;
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      const status = error.response && error.response.status >= 400 ? error.response.status : null;
      const failure = new ApiError(
        status,
        errorSchema.safeParse(error.response?.data).data ?? null,
        silence.signal.aborted || error.code === 'ETIMEDOUT',
      );
      if (failure.endsSession) onUnauthorised?.();
      throw failure;
    } finally {
      clearTimeout(timer);
    }
  };
}
