import { useLayoutEffect, useRef } from 'preact/hooks';
import type { Words } from '../words';
import type { Changes } from './controls';

export function ChangesNotice({ changes, words }: { changes: Changes; words: Words }) {
  const notice = useRef<HTMLDivElement>(null);
  // Taking the focus off the button also keeps a second Enter from confirming unread changes.
  useLayoutEffect(() => {
    notice.current?.focus({ preventScroll: true });
    notice.current?.scrollIntoView();
  }, [changes]);

  return (
    <div ref={notice} class="callout" role="alert" tabIndex={-1}>
      <h3>{words.proposalChanged}</h3>
      <ul>
        {changes.sentences.map((sentence) => (
          <li>{sentence}</li>
        ))}
      </ul>
      <strong>{changes.total}</strong>
    </div>
  );
}
