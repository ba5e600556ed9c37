import { dayOf, type Instant } from '../dates/calendar';
import { roundAmount, sameAmount } from '../money/amount';
import { exceedsTotalLimit } from '../money/totals';
import type { FieldProblems } from '../problems/issues';
import type { ProposalContent } from '../schemas/proposal-content';
import { isEmail } from '../text/email';
import { allowsQuantity, quantityRange, totalsOf, withInitialChoices } from './choices';

/** What no proposal may hold, not even a draft, and no single field can tell. */
export function contentProblems(content: ProposalContent): FieldProblems {
  const problems: FieldProblems = {};
  const seen = new Set<string>();
  content.lines.forEach(({ id, unitPrice }, index) => {
    if (seen.has(id)) problems[`lines.${index}.id`] = 'id_repeated';
    seen.add(id);
    if (!sameAmount(unitPrice, roundAmount(unitPrice, content.currency)))
      problems[`lines.${index}.unitPrice`] = 'price_no_cents';
  });
  if (exceedsTotalLimit(totalsOf({ ...content, lines: withInitialChoices(content.lines) })))
    problems.lines = 'total_too_large';
  return problems;
}

/** What a draft still lacks before a client may see it, in the order of the wizard. */
export function sharingProblems(content: ProposalContent, now: Instant): FieldProblems {
  const problems: FieldProblems = {};
  const email = content.clientEmail?.trim();
  if (!content.clientName.trim()) problems.clientName = 'client_name_missing';
  if (email && !isEmail(email)) problems.clientEmail = 'email_invalid';
  if (!content.title.trim()) problems.title = 'title_missing';
  if (content.validUntil < dayOf(now, content.timeZone)) problems.validUntil = 'validity_passed';
  if (content.lines.length === 0) problems.lines = 'lines_missing';
  content.lines.forEach((line, index) => {
    const { min, max } = quantityRange(line);
    if (min > max) problems[`lines.${index}.minQuantity`] = 'minimum_above_maximum';
    else if (!allowsQuantity(line, line.quantity))
      problems[`lines.${index}.quantity`] = 'quantity_outside_range';
  });
  return problems;
}
