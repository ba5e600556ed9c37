// What the provider did about a proposal that needed them. No client sees it.
import { z } from 'zod';
import { DAY_MS, type Instant, later } from '../dates/calendar';
import type { Proposal } from '../proposal/proposal';
import * as field from '../schemas/fields';

export const markContentSchema = z.object({
  proposalId: field.id,
  type: z.enum(['reminded', 'snoozed', 'answered']),
  at: field.instant,
  until: field.instant.describe('The proposal rests until then, unless its client writes or comes back.'),
});
export type MarkContent = z.infer<typeof markContentSchema>;

export const newMarkSchema = markContentSchema.extend({ id: field.id.optional() });

const REST_DAYS = 3;

/** A rest ends in time for the last day of validity. One that begins on that day ends with it. */
export function markOn(
  { id, expiresAt, lastEventAt }: Pick<Proposal, 'id' | 'expiresAt' | 'lastEventAt'>,
  type: MarkContent['type'],
  now: Instant,
  days = REST_DAYS,
): MarkContent {
  // It must follow what it answers, also where the phone's clock lags the server's by a moment.
  const at = lastEventAt && lastEventAt > now ? lastEventAt : now;
  const wished = later(at, days * DAY_MS);
  const latest = [later(expiresAt, -DAY_MS), expiresAt].find((limit) => limit > at) ?? wished;
  return { proposalId: id, type, at, until: wished < latest ? wished : latest };
}
