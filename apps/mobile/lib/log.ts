import { ApiError } from '@/lib/api/api-error';

/** A stack's lines that end in a line and a column. The others repeat the message. */
const FRAME = /:\d+:\d+\)?$/;

function factsOf(error: unknown): string {
  if (error instanceof ApiError)
    return [error.status ?? (error.timedOut ? 'timed out' : 'no answer'), error.body?.code ?? ''].join(' ');
  if (!(error instanceof Error)) return typeof error;
  if (error.cause) return factsOf(error.cause);
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  const code = 'code' in error ? String(error.code) : '';
  return [`${error.name} ${code}`, ...lines.filter((line) => FRAME.test(line))].join('\n');
}

/** Logs what failed, the kind of error and where it arose. Never its message, which may quote a user's text or a token. */
export function logFailure(task: string, error: unknown) {
  console.warn(`${task} failed: ${factsOf(error)}`.trim());
}

/** A `catch` handler for work that the app can do without. It logs the failure and gives the fallback. */
export const logged =
  <Fallback = undefined>(task: string, fallback?: Fallback) =>
  (error: unknown) => {
    logFailure(task, error);
    return fallback as Fallback;
  };
