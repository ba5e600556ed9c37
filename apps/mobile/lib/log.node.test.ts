import { expect, test, vi } from 'vitest';
import { ApiError } from '@/lib/api/api-error';
import { logged } from './log';

test.each([
  [new TypeError('Bearer SECRET\n    at SECRET:1:2'), /^Saving failed: TypeError.*log\.node\.test\.ts/s],
  [new ApiError(409, { code: 'conflict', message: 'SECRET' }), /^Saving failed: 409 conflict$/],
  [new ApiError(null, null, true), /^Saving failed: timed out$/],
  ['SECRET', /^Saving failed: string$/],
])('a failure is logged by its kind and place, never by its text (%#)', (error, line) => {
  const warn = vi.spyOn(console, 'warn').mockImplementation(() => {});
  expect(logged('Saving', 'fallback')(error)).toBe('fallback');
  expect(warn.mock.lastCall).toEqual([expect.stringMatching(line)]);
  expect(warn.mock.lastCall[0]).not.toContain('SECRET');
});
