import type { PriceList } from '@sales-proposal/core';
import { readPriceList } from './read-price-list';
import type { ReadOptions } from './rows/draft';
import { Unreadable } from './unreadable';

export type Job = ReadOptions & { file: Uint8Array };
export type Outcome = PriceList | Pick<Unreadable, 'code' | 'figure'>;

/** Reads a price list from plain data to plain data, which can both pass between threads. */
export async function runJob({ file, ...options }: Job): Promise<Outcome> {
  try {
    return await readPriceList(Buffer.from(file), options);
  } catch (error) {
    if (error instanceof Unreadable) return { code: error.code, figure: error.figure };
    throw error;
  }
}
