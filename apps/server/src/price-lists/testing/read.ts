import { readPriceList } from '../read-price-list';

export const read = (file: string | Uint8Array, options = {}) =>
  readPriceList(Buffer.from(file), { currency: 'MXN', locale: 'en-US', ...options });

/** Each row as [name, price], followed by its problem or note if it has one. */
export const pricesIn = async (file: string | Uint8Array, options = {}) =>
  (await read(file, options)).rows.map(({ name, unitPrice, problem, note }) =>
    [name, unitPrice, problem ?? note].filter((value) => value !== undefined),
  );
