import {
  contentProblems,
  describeFields,
  type Instant,
  parsePercent,
  type ProposalContent,
  proposalContentSchema,
  sharingProblems,
} from '@sales-proposal/core';
import { currentLocale, problemText } from '@/lib/i18n';

export const STEPS = ['client', 'project', 'services', 'review'] as const;
export type StepName = (typeof STEPS)[number];

const RATE_FIELDS = ['discountRate', 'depositRate', 'taxRate'] as const;
export type RateField = (typeof RATE_FIELDS)[number];

// The zone is not typed here, and a phone's engine may not know every valid name.
const typedContentSchema = proposalContentSchema.omit({ timeZone: true });

/** The step that shows a field, given its path, such as `lines.3.quantity`. */
export function stepOf(field: string) {
  if (field.startsWith('client')) return STEPS.indexOf('client');
  if (field.startsWith('lines')) return STEPS.indexOf('services');
  return STEPS.indexOf(field.endsWith('Rate') ? 'review' : 'project');
}

/** A message for each field that stands between this content and a client, by the same rules as the server's. */
export function findProblems(content: ProposalContent, typedRates: Record<RateField, string>, now: Instant) {
  const problems = describeFields(
    { ...sharingProblems(content, now), ...contentProblems(content) },
    currentLocale(),
  );
  for (const issue of typedContentSchema.safeParse(content).error?.issues ?? [])
    problems[issue.path.join('.')] = issue.message;
  for (const field of RATE_FIELDS) {
    const { problem } = parsePercent(typedRates[field]);
    if (problem) problems[field] = problemText(problem);
  }
  return problems;
}
