import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Refusal } from '../http/refusal';
import type { Job, Outcome } from './job';

const IDLE_MS = 30_000;
const resourceLimits = { maxOldGenerationSizeMb: 512 };

/**
 * Reads files one at a time in a thread with limited time and memory, so that an awkward one holds up no client's
 * signing. The thread starts with the first file, and gives its memory back when no more come.
 */
export function inThread(script: string | URL, deadlineMs = 12_000) {
  let worker: Worker | undefined;
  let idle: NodeJS.Timeout | undefined;
  let queue: Promise<unknown> = Promise.resolve();

  function stop() {
    void worker?.terminate();
    worker = undefined;
  }

  async function run(job: Job) {
    clearTimeout(idle);
    // An error that comes after the deadline has nobody waiting for it, and must not end the process.
    worker ??= new Worker(script, { resourceLimits }).on('error', () => {});
    worker.unref();
    worker.postMessage(job);
    try {
      const [outcome] = (await once(worker, 'message', { signal: AbortSignal.timeout(deadlineMs) })) as [
        Outcome,
      ];
      idle = setTimeout(stop, IDLE_MS).unref();
      return outcome;
    } catch (error) {
      stop();
      const { code } = error as NodeJS.ErrnoException;
      throw code === 'ABORT_ERR' || code === 'ERR_WORKER_OUT_OF_MEMORY'
        ? new Refusal(413, 'too_large')
        : error;
    }
  }

  return (job: Job) => {
    const outcome = queue.then(() => run(job));
    queue = Promise.allSettled([outcome]).then(() => {});
    return outcome;
  };
}
