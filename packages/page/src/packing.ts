// How the page's data travels inside its HTML. Long texts are left out, since the HTML already shows them,
// and the lines go as one list per field, which compresses better than one object per line.
import type { PublicLine, PublicProposal } from '@sales-proposal/core';
import type { PageData } from './page-data';

interface Packed extends Omit<PageData, 'proposal'> {
  project: Omit<PublicProposal, 'lines' | 'notes' | 'terms'>;
  columns: Record<string, unknown[]>;
}

/** Gives the text under a `data-text` mark, within a line's row if one is named. */
type TextAt = (mark: string, lineIndex?: number) => string | null;

/** Gives JSON that no text can break out of when it stands in a script element. */
export function packPageData({ proposal: { lines, notes, terms, ...project }, ...rest }: PageData): string {
  const packed: Packed = { ...rest, project, columns: {} };
  for (const { nameSnapshot, descriptionSnapshot, ...line } of lines)
    for (const [field, value] of Object.entries(line)) (packed.columns[field] ??= []).push(value);
  return JSON.stringify(packed).replace(/</g, '\\u003c');
}

export const readRevision = (json: string) => (JSON.parse(json) as Packed).project.revision;

export function unpackPageData(json: string, textAt: TextAt): PageData {
  const { project, columns, ...rest } = JSON.parse(json) as Packed;
  const fieldsAt = (index: number) =>
    Object.fromEntries(
      Object.entries(columns).map(([field, values]) => [field, values[index]]),
    ) as PublicLine;
  const lines = (columns.id ?? []).map((_id, index) => ({
    ...fieldsAt(index),
    nameSnapshot: textAt('name', index) ?? '',
    descriptionSnapshot: textAt('description', index),
  }));
  return { ...rest, proposal: { ...project, notes: textAt('notes'), terms: textAt('terms'), lines } };
}
