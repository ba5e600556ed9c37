import { readPriceList } from '../read-price-list';

export const read = (file: string | Uint8Array, options = {}) =>
  readPriceList(Buffer.from(file), {
    currency: 'MXN',
    locale: 'en-US',
    tax: { rate: '0.16', isIncluded: false },
    chosen: {},
    ...options,
  });

/** Each row as [name, price], followed by its problem or note if it has one. */
export const pricesIn = async (file: string | Uint8Array, options = {}) =>
  (await read(file, options)).rows.map(({ name, unitPrice, problem, note }) =>
    [name, unitPrice, problem ?? note].filter((value) => value !== undefined),
  );

/** The rows that the app ticks, each as [name, price]. */
export const tickedIn = async (file: string | Uint8Array, options = {}) =>
  (await pricesIn(file, options)).filter((row) => row.length === 2);
