import { errorSchema, type Locale } from '@sales-proposal/core';
import { type AxiosRequestConfig, create, isAxiosError } from 'axios';
import { ApiError } from './api-error';

const TIMEOUT_MS = 15_000;

export interface Connection {
  baseUrl: string;
  token?: string;
  locale: () => Locale;
  onUnauthorised?: () => void;
}

/** Gives a function that makes one call and either returns its body or throws an ApiError. */
export function createTransport({ baseUrl, token, locale, onUnauthorised }: Connection) {
  const http = create({
    baseURL: baseUrl,
    timeout: TIMEOUT_MS,
    responseType: 'json',
    // A Wi-Fi portal answers 200 with its own page. Taking that for success would drop a queued write.
    transitional: { silentJSONParsing: false, clarifyTimeoutError: true },
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  return async <Reply>(method: string, url: string, config: AxiosRequestConfig = {}): Promise<Reply> => {
    try {
      return (
        await http.request<Reply>({
          ...config,
          method,
          url,
          headers: { ...config.headers, 'Accept-Language': locale() },
        })
      ).data;
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      const status = error.response && error.response.status >= 400 ? error.response.status : null;
      if (status === 401) onUnauthorised?.();
      throw new ApiError(
        status,
        errorSchema.safeParse(error.response?.data).data ?? null,
        error.code === 'ETIMEDOUT',
      );
    }
  };
}
