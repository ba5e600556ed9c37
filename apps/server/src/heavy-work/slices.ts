import { setImmediate as letOthersRun } from 'node:timers/promises';
import { chunk } from 'es-toolkit';

/** About a millisecond's work, and far below both databases' limits on a statement's parameters. */
const SLICE = 50;

/** Goes through a long list a slice at a time, so that other requests are answered between the slices. */
export async function inSlices<Item>(
  items: Item[],
  work: (slice: Item[], start: number) => Promise<unknown> | void,
) {
  for (const [number, slice] of chunk(items, SLICE).entries()) {
    if (number > 0) await letOthersRun();
    await work(slice, number * SLICE);
  }
}

export async function mapInSlices<Item, Result>(items: Item[], map: (item: Item, index: number) => Result) {
  const results: Result[] = [];
  await inSlices(items, (slice, start) => {
    results.push(...slice.map((item, at) => map(item, start + at)));
  });
  return results;
}
