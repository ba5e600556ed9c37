import type { FieldProblems, ProblemCode } from '@sales-proposal/core';

/** A request that we understood and decline. It is put into words in the reader's language when it is sent. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: ProblemCode,
    readonly details: { fields?: FieldProblems; body?: object; headers?: Record<string, number> } = {},
  ) {
    super(code);
  }
}

export function refuseProblems(fields: FieldProblems) {
  if (Object.keys(fields).length > 0) throw new Refusal(400, 'invalid', { fields });
}

/** For a request with no session, or whose account has gone since its session was checked. */
export const unauthorised = () => new Refusal(401, 'unauthorised');
