import type { PriceListRow } from '@sales-proposal/core';
import { omit } from 'es-toolkit';
import { readPriceList } from './read-price-list';
import type { ReadOptions } from './rows/draft';
import { Unreadable } from './unreadable';

export type Job = ReadOptions & { file: Uint8Array; imageIds: string[] };
export type Outcome = { json: Uint8Array } | Pick<Unreadable, 'code' | 'figure'>;

/** An export names photos by id, which means nothing in another account or once they have been swept. */
const withOwnPhotos = (rows: PriceListRow[], imageIds: Set<string>) =>
  rows.map((row) =>
    row.settings?.photoIds?.some((id) => !imageIds.has(id))
      ? { ...row, settings: omit(row.settings, ['photoIds']) }
      : row,
  );

/** Gives the reply as bytes, since the main thread would stall on taking in thousands of rows and writing them out. */
export async function runJob({ file, imageIds, ...options }: Job): Promise<Outcome> {
  try {
    const list = await readPriceList(Buffer.from(file), options);
    const rows = withOwnPhotos(list.rows, new Set(imageIds));
    return { json: new TextEncoder().encode(JSON.stringify({ ...list, rows })) };
  } catch (error) {
    if (error instanceof Unreadable) return { code: error.code, figure: error.figure };
    throw error;
  }
}
