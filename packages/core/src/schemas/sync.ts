// What a phone and the server say to each other when they disagree.
import { z } from 'zod';
import { LIMITS } from '../limits';
import { PLAIN_KIND_NAMES } from '../records/kinds';
import { lineageSchema, writeName } from '../records/lineage';
import * as field from './fields';

/** Names the latest writes to the sender's copies of a record and of the version that it follows. A server that has lost one refuses. */
export const LAST_WRITE_HEADER = 'last-write';

export const seenField = z
  .record(z.string(), z.unknown())
  .optional()
  .describe(
    'By field, the value that the sender saw. If another device has changed it since, the reply is 409.',
  );

/** These hold no text, so the later arrival wins and nobody is asked. */
export const UNTYPED_FIELDS = ['sortOrder', 'categoryOrder', 'pushToken', 'nextNumber'];

const anyRecord = z.looseObject({ id: field.id });

export const editBatchSchema = z.object({
  edits: z
    .array(
      z.object({
        kind: z.enum(PLAIN_KIND_NAMES),
        id: field.id,
        key: z.string().describe('The idempotency key that the same edit would have alone.'),
        lastWrite: writeName.optional(),
        body: z.looseObject({}),
      }),
    )
    .max(LIMITS.recordsAtOnce),
});
export type EditBatch = z.infer<typeof editBatchSchema>;

export const editedSchema = z.object({ items: z.array(anyRecord) });

/** One copy of a record: the record as the server gave it, or its deletion. */
const versionSchema = z.object({
  kind: z.enum(['provider', 'proposal', ...PLAIN_KIND_NAMES]),
  id: field.id,
  record: anyRecord.optional(),
  deletion: lineageSchema.optional(),
});
export type Version = z.infer<typeof versionSchema>;

export const recoverySchema = z.object({
  items: z
    .array(versionSchema.extend({ events: z.array(z.unknown()).max(LIMITS.eventsPerProposal).optional() }))
    .max(LIMITS.recordsAtOnce),
});
export type LostVersion = z.infer<typeof recoverySchema>['items'][number];

const outcomeSchema = z
  .enum(['known', 'recovered', 'signed_twice', 'differs', 'refused'])
  .describe(
    'known: nothing was lost. signed_twice: the link was signed again, and this agreement is now a proposal of its own. ' +
      'differs: both copies were edited, and the server kept its own. refused: the seal or the content does not hold.',
  );
export type RecoveryOutcome = z.infer<typeof outcomeSchema>;

/** Each with the version that the server now holds. */
export const recoveredSchema = z.object({ items: z.array(versionSchema.extend({ outcome: outcomeSchema })) });
export type Recovered = z.infer<typeof recoveredSchema>['items'][number];
