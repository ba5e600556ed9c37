import type { z } from 'zod';
import type { Locale } from '../locale';
import { describeProblem, isProblemCode, type ProblemCode } from './messages';

/** Problems by field path, such as `lines.3.quantity`. */
export type FieldProblems = Record<string, ProblemCode>;

/** Tags a schema's own check, so that its message can be chosen later in the reader's language. */
export const failsWith = (problem: ProblemCode) => ({ params: { problem }, abort: true });

const FORMAT_PROBLEMS: Record<string, ProblemCode> = { email: 'email_invalid', date: 'date_invalid' };

/** Puts a schema's complaint into plain words, the same for a form and for the API. */
export function describeIssue(issue: z.core.$ZodIssue | z.core.$ZodRawIssue, locale: Locale): string {
  const say = (code: unknown, limit?: number | bigint) =>
    describeProblem(isProblemCode(code) ? code : 'invalid_value', locale, limit);

  switch (issue.code) {
    case 'custom':
      return say(issue.params?.problem);
    case 'invalid_format':
      return say(FORMAT_PROBLEMS[issue.format]);
    case 'too_small':
      if (issue.origin === 'number' || issue.origin === 'int') return say('number_too_small', issue.minimum);
      return say(
        issue.origin === 'string' && issue.minimum > 1 ? 'text_too_short' : 'required',
        issue.minimum,
      );
    case 'too_big':
      if (issue.origin === 'string') return say('text_too_long', issue.maximum);
      return say(issue.origin === 'array' ? 'too_many' : 'number_too_large', issue.maximum);
    default:
      return say('invalid_value');
  }
}

export const describeFields = (problems: FieldProblems, locale: Locale): Record<string, string> =>
  Object.fromEntries(Object.entries(problems).map(([field, code]) => [field, describeProblem(code, locale)]));
