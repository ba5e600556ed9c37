/**
 * For live figures: a browser's translator swaps in text of its own, which would then go stale.
 * Loosely typed, as the JSX type wants `false`, which the server's renderer leaves out.
 */
export const UNTRANSLATED: object = { translate: 'no' };
