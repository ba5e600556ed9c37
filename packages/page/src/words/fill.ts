import { isolate } from '@sales-proposal/core';

/** Fills `{slots}` in one pass, so braces or `$` in a user's text stay as typed. */
export const fill = (template: string, values: Record<string, string | number>) =>
  template.replace(/\{(\w+)\}/g, (slot, key: string) => isolate(String(values[key] ?? slot)));

export const joinParts = (parts: (string | null | false)[]) =>
  parts.flatMap((part) => (part ? isolate(part) : [])).join(' · ');
