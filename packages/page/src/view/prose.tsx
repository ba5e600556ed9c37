import type { Words } from '../words';
import { blocksIn, partsOf } from './rich-text';

/** Leaving in this tab would lose a half-filled form. */
export const IN_NEW_TAB = { target: '_blank', rel: 'noreferrer' };

const linked = (text: string) =>
  partsOf(text).map((part) =>
    typeof part === 'string' ? (
      part
    ) : (
      <a href={part.href} {...IN_NEW_TAB}>
        {part.text}
      </a>
    ),
  );

/** A provider's text, with its lists and links. With `ticked`, a list is of what is included. */
export function Prose({ text, ticked }: { text: string; ticked?: boolean }) {
  return (
    <div key={text} class={ticked ? 'prose ticked' : 'prose'}>
      {blocksIn(text).map((block) =>
        'items' in block ? (
          <ul>
            {block.items.map((item) => (
              <li>{linked(item)}</li>
            ))}
          </ul>
        ) : (
          <p>{linked(block.paragraph)}</p>
        ),
      )}
    </div>
  );
}

export const Updated = ({ when, words }: { when: boolean | undefined; words: Words }) =>
  when ? <span class="badge">{words.updated}</span> : null;

export const PROSE_FIELDS = ['notes', 'terms'] as const;

interface SectionProps {
  heading: string;
  text: string | null;
  isUpdated?: boolean;
  words: Words;
}

export const ProseSection = ({ heading, text, isUpdated, words }: SectionProps) =>
  text ? (
    <section class="small-print">
      <h2>
        {heading}
        <Updated when={isUpdated} words={words} />
      </h2>
      <Prose text={text} />
    </section>
  ) : null;
