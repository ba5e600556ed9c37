import { fill } from '@sales-proposal/core';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';
import { Icon } from '../view/icon';
import { LiveText } from '../view/live-text';
import { type Album, sourcesOf } from '../view/photo';
import type { Words } from '../words';

const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

/** A modal dialog over a strip that snaps, so the focus, Escape, swiping and pinching are the browser's own. */
export function Viewer({ album, words, onClosed }: { album: Album; words: Words; onClosed: () => void }) {
  const { name, photos, start } = album;
  const dialog = useRef<HTMLDialogElement>(null);
  const strip = useRef<HTMLDivElement>(null);
  const [shown, setShown] = useState(start);
  const numberOf = (index: number) => fill(words.photoNumber, { n: index + 1, count: photos.length });

  function show(wanted: number) {
    const index = (wanted + photos.length) % photos.length;
    strip.current?.scrollTo(index * strip.current.clientWidth, 0);
    setShown(index);
  }

  useLayoutEffect(() => {
    dialog.current?.showModal();
    show(start);
  }, []);

  function onKeyDown(event: KeyboardEvent) {
    const step = KEY_STEPS[event.key];
    if (!step) return;
    event.preventDefault();
    show(shown + step);
  }

  const control = (label: string, path: string, onClick: () => void) => (
    <button type="button" aria-label={label} onClick={onClick}>
      <Icon path={path} />
    </button>
  );

  return (
    <dialog ref={dialog} class="viewer" aria-label={name} onClose={onClosed} onKeyDown={onKeyDown}>
      <div class="viewer-bar">
        <strong>{name}</strong>
        {control(words.close, 'M6 6l12 12M18 6L6 18', () => dialog.current?.close())}
      </div>
      <div
        ref={strip}
        class="strip"
        tabIndex={0}
        onScroll={({ currentTarget: { scrollLeft, clientWidth } }) =>
          setShown(Math.round(scrollLeft / clientWidth))
        }
      >
        {photos.map((photo, index) => (
          <div>
            {Math.abs(index - shown) <= 1 && <img alt={numberOf(index)} {...sourcesOf(photo, '100vw')} />}
          </div>
        ))}
      </div>
      {photos.length > 1 && (
        <div class="viewer-bar steps">
          {control(words.previousPhoto, 'M15 5l-7 7 7 7', () => show(shown - 1))}
          <p aria-live="polite">
            <LiveText text={numberOf(shown)} />
          </p>
          {control(words.nextPhoto, 'M9 5l7 7-7 7', () => show(shown + 1))}
        </div>
      )}
    </dialog>
  );
}
