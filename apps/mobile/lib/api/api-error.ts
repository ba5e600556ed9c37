import type { ErrorBody } from '@sales-proposal/core';

/** A call that did not succeed. `status` is null when no answer came. */
export class ApiError extends Error {
  constructor(
    readonly status: number | null,
    readonly body: ErrorBody | null,
    readonly timedOut = false,
  ) {
    super(body?.message ?? `Request failed: ${status ?? 'no answer'}`);
  }

  /** Our server's own 401. A proxy's says nothing about the session. */
  get endsSession() {
    return this.status === 401 && this.body?.code === 'unauthorised';
  }

  /** Set when our server said no, and would say so again. A proxy's or a Wi-Fi portal's answer does not count. */
  get refusal() {
    const { body, status } = this;
    return body && status && status < 500 && ![401, 408, 429].includes(status) ? { ...body, status } : null;
  }
}

/** The refusal that a call failed with. Any other failure is thrown on. */
export function refusalOf(error: unknown) {
  if (error instanceof ApiError && error.refusal) return error.refusal;
  throw error;
}

export const isUnreachable = (error: unknown) => error instanceof ApiError && error.status === null;
