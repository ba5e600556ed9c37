import type { ErrorBody } from '@sales-proposal/core';

const TIMEOUT_MS = 15_000;

export const pagePath = () => location.pathname.replace(/\/$/, '');

export interface HttpReply {
  /** 0 when no whole reply came in time. */
  status: number;
  text: string;
  headers?: Headers;
}

/** Calls an address under the page's own. It never throws. */
export async function request(path: string, init?: RequestInit): Promise<HttpReply> {
  // AbortSignal.timeout is newer than the oldest browsers that the page serves.
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(pagePath() + path, {
      credentials: 'same-origin',
      signal: timeout.signal,
      ...init,
    });
    return { status: response.status, text: await response.text(), headers: response.headers };
  } catch {
    return { status: 0, text: '' };
  } finally {
    clearTimeout(timer);
  }
}

/** A proxy or a Wi-Fi portal may answer in the server's place, with anything. */
export function bodyOf<Body = object>(text: string): Partial<Body & ErrorBody> {
  try {
    return (JSON.parse(text) as (Body & ErrorBody) | null) ?? {};
  } catch {
    return {};
  }
}

/** The page as the server would send it now. It is empty when no reply came. */
export async function fetchPage() {
  const { status, text } = await request('', { cache: 'reload' });
  return { status, page: new DOMParser().parseFromString(text, 'text/html') };
}

export const post = (path: string, body: unknown, init?: RequestInit) =>
  request(path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'Accept-Language': document.documentElement.lang },
    body: JSON.stringify(body),
    ...init,
  });
