import { z } from 'zod';
import { fromFirstFormat } from './first-format';
import { storedForm } from './fields';
import type { RecordKind } from './kinds';

/** What a piece of stored JSON is about. A queued change or an unfinished edit counts as its record's kind. */
export type Subject = RecordKind | 'provider' | 'agreement' | 'event';

export type Json = Record<string, unknown>;

/** Takes JSON one format further. A change holds only some of its record's fields. */
export type UpgradeStep = Partial<Record<Subject, (stored: Json) => Json>>;

/** A new field with a default needs no step. One that is renamed or changes its meaning does. */
const STEPS: UpgradeStep[] = [fromFirstFormat];

export const FORMAT = STEPS.length + 1;

export const formatField = z.int().describe('The format that the record is written in.');

const formattedSchema = z.object({ format: formatField.default(1) });

export const withFormat = <Value extends object>(value: Value) => ({ ...value, format: FORMAT });

/** Reads what any release stored or sent, on the server or the phone. Fields that `schema` lacks are passed over. */
export function upgrade<Schema extends z.ZodType>(subject: Subject, schema: Schema, stored: unknown) {
  const { format } = formattedSchema.parse(stored);
  const current = STEPS.slice(format - 1).reduce(
    (json, step) => step[subject]?.(json) ?? json,
    stored as Json,
  );
  return storedForm(schema).parse(format === FORMAT ? current : withFormat(current));
}
