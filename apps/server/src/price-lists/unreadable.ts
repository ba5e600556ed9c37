import type { ProblemCode } from '@sales-proposal/core';

/** A file that gives no preview at all. `figure` is the line or limit that its message names. */
export class Unreadable extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly figure?: number,
  ) {
    super(code);
  }
}
