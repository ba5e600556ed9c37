import { LIMITS } from '@sales-proposal/core';
import { Unzip, UnzipInflate } from 'fflate';
import { Unreadable } from '../unreadable';

export type Parts = Map<string, Buffer>;

// Deflate expands about a thousandfold at most, so one step overshoots the cap by 4 MB at most.
const STEP_BYTES = 4096;
const MAX_ENTRIES = 2000;

/** Unpacks a workbook's XML, counting the bytes that really come out: the sizes in a zip's headers can lie. */
export function unpack(file: Buffer): Parts {
  const parts: Parts = new Map();
  let entries = 0;
  let unpackedBytes = 0;

  const zip = new Unzip((entry) => {
    if (++entries > MAX_ENTRIES) throw new Unreadable('price_list_not_workbook');
    if (!/\.(xml|rels)$/.test(entry.name)) return;
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      chunks.push(chunk);
      if (isLast) parts.set(entry.name, Buffer.concat(chunks));
    };
    entry.start();
  });
  zip.register(UnzipInflate);

  for (let start = 0; start < file.length; start += STEP_BYTES) {
    zip.push(file.subarray(start, start + STEP_BYTES), start + STEP_BYTES >= file.length);
    if (unpackedBytes > LIMITS.priceListUnpackedBytes) throw new Unreadable('price_list_unpacks_too_large');
  }
  return parts;
}
