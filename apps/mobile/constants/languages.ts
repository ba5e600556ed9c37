import type { Locale } from '@sales-proposal/core';

/** Each language goes by its own name, so that anyone can find theirs. */
export const LANGUAGES: { value: Locale; label: string }[] = [
  { value: 'es-MX', label: 'Español' },
  { value: 'en-US', label: 'English' },
];
