// A version vector. It tells a newer copy of a record from an older or a different one, whatever the server forgot.
import { z } from 'zod';

/** "era.counter". Within one era, a run of one server process, the history never branches. */
export const writeName = z.string().regex(/^[\w-]{1,64}\.\d{1,15}$/);

export const lineageSchema = z.object({
  writes: z.array(writeName).describe('The last write to the record in each era, ending with the latest.'),
  edit: writeName.nullable().describe('The write that last changed what the provider typed.'),
});
export type Lineage = z.infer<typeof lineageSchema>;

export const lineageField = lineageSchema.optional().describe('Set by the server, for recovery.');

export const NO_LINEAGE: Lineage = { writes: [], edit: null };

export function readWriteName(name: string) {
  const [era = '', counter] = name.split('.');
  return { era, counter: Number(counter) };
}

function includesWrite({ writes }: Lineage, name: string) {
  const { era, counter } = readWriteName(name);
  return writes.map(readWriteName).some((own) => own.era === era && own.counter >= counter);
}

/** Whether one copy is the other or descends from it. */
export const descendsFrom = (copy = NO_LINEAGE, other = NO_LINEAGE) =>
  other.writes.every((name) => includesWrite(copy, name));

/** Whether what was typed into the other copy is in this one, or was replaced in it by someone who saw it. */
export const knowsEditOf = (copy = NO_LINEAGE, { edit } = NO_LINEAGE) => !edit || includesWrite(copy, edit);

/** A deletion takes only what had been seen, and never a proposal that was shared. */
export const deletionCovers = (deletion: Lineage, record: { lineage?: Lineage; sentAt?: string | null }) =>
  !record.sentAt && knowsEditOf(deletion, record.lineage);

/** The lineage of a copy that keeps its own content and has taken account of another. */
export function joinLineages(copy = NO_LINEAGE, other = NO_LINEAGE): Lineage {
  const gained = other.writes.filter((name) => !includesWrite(copy, name));
  const kept = copy.writes.filter((name) => !includesWrite({ ...other, writes: gained }, name));
  return { writes: [...kept, ...gained], edit: copy.edit };
}

export const afterWrite = (lineage: Lineage | undefined, name: string) =>
  joinLineages(lineage, { writes: [name], edit: null });

export const afterEdit = (lineage: Lineage | undefined, name: string): Lineage => ({
  ...afterWrite(lineage, name),
  edit: name,
});
