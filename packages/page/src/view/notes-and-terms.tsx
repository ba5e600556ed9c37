import type { PublicProposal } from '@sales-proposal/core';
import type { Words } from '../words';

export const PROSE_FIELDS = ['notes', 'terms'] as const;

interface Props {
  project: Pick<PublicProposal, (typeof PROSE_FIELDS)[number]>;
  words: Words;
  marked?: string[];
}

export function NotesAndTerms({ project, words, marked }: Props) {
  return (
    <>
      {PROSE_FIELDS.filter((field) => project[field]).map((field) => (
        <section key={field}>
          <h2>
            {words[field]}
            {marked?.includes(field) && <span class="badge">{words.updated}</span>}
          </h2>
          <p key={project[field]} class="prose">
            {project[field]}
          </p>
        </section>
      ))}
    </>
  );
}
