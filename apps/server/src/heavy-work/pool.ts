import pLimit from 'p-limit';
import type { Piscina } from 'piscina';
import { Refusal } from '../http/refusal';
import * as tasks from './tasks';

type Tasks = typeof tasks;

/** Runs one of `tasks.ts`. Input that needs too much time or memory is refused with 413. */
export type HeavyWork = <Name extends keyof Tasks>(
  name: Name,
  input: Parameters<Tasks[Name]>[0],
) => Promise<Awaited<ReturnType<Tasks[Name]>>>;

const THREADS = 2;

async function startPool(filename: string) {
  const { Piscina } = await import('piscina');
  return new Piscina({
    filename,
    minThreads: 0,
    maxThreads: THREADS,
    idleTimeout: 30_000,
    // An idle thread keeps its event loop running, which libraries with timers or streams need.
    atomics: 'disabled',
    resourceLimits: { maxOldGenerationSizeMb: 512 },
    // A thread that fails between tasks is replaced, and must not end the process.
  }).on('error', (error) => console.error(error));
}

/**
 * Keeps awkward files from holding up a client's signing. `script` is the built `tasks.ts`.
 * Threads start with the first task, and give their memory back when no more come.
 */
export function inThreads(script: string, deadlineMs = 12_000): HeavyWork {
  let pool: Promise<Piscina> | undefined;
  // Tasks wait here and not in the pool, so that the wait is no part of their deadline.
  const whenThreadFree = pLimit(THREADS);
  return (name, input) =>
    whenThreadFree(async () => {
      const threads = await (pool ??= startPool(script));
      const signal = AbortSignal.timeout(deadlineMs);
      return threads.run(input, { name, signal }).catch((error: NodeJS.ErrnoException) => {
        const isOverLimit = signal.aborted || error.code === 'ERR_WORKER_OUT_OF_MEMORY';
        throw isOverLimit ? new Refusal(413, 'too_large') : error;
      }) as never;
    });
}

/** For a server run from source. Data is copied as it would be between threads. */
export const inThisThread: HeavyWork = async (name, input) => {
  const task = tasks[name] as (input: unknown) => Promise<never>;
  return structuredClone(await task(structuredClone(input)));
};
