/** Something that the person running the server can fix. Its message is one line that says how. */
export class OperatorError extends Error {}

/** What failed, the system's own reason for it, and what to do. */
export function explain(failure: string, cause: unknown, advice: string): OperatorError {
  if (cause instanceof OperatorError) return cause;
  // A connection that fails on several addresses has a code and no message.
  const { message, code = '' } = cause as NodeJS.ErrnoException;
  return new OperatorError(`${failure} (${(message || code).replace(/\s+/g, ' ')}). ${advice}`, { cause });
}
