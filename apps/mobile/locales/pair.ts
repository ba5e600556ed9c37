import type { Pair } from '@sales-proposal/core';

/** Texts by screen and by name. */
export type Pairs = Record<string, Record<string, Pair>>;
