import { useLayoutEffect, useRef, useState } from 'preact/hooks';

export interface Range {
  min: number;
  max: number;
}

/** Text that is wrong so far may be the start of a right number, so its message waits for a pause. */
const PAUSE_MS = 1000;

/** Gives null for all but a whole number in the range: no text is rounded or moved to another number. */
export function readWholeNumber(text: string, { min, max }: Range): number | null {
  const digits = text.normalize('NFKC').trim();
  const number = Number(digits);
  return /^\d+$/.test(digits) && number >= min && number <= max ? number : null;
}

/**
 * Drives a field for a whole number, and never rewrites what is being typed. Valid text counts at once, so the total
 * always matches the field. Other text stays, is marked `aria-invalid`, and brings back the value from before the typing.
 */
export function useTypedNumber(value: number, range: Range, onChange: (value: number) => boolean) {
  const ref = useRef<HTMLInputElement>(null);
  const [isInvalid, setInvalid] = useState(false);
  const [hasPaused, setPaused] = useState(true);
  const typing = useRef<{ before: number; gave: number; timer: number } | null>(null);

  function show(number: number) {
    clearTimeout(typing.current?.timer);
    typing.current = null;
    if (ref.current) ref.current.value = String(number);
    setInvalid(false);
  }

  function onInput() {
    const before = typing.current?.before ?? value;
    const current = typing.current?.gave ?? value;
    const typed = readWholeNumber(ref.current?.value ?? '', range);
    const isTaken = typed !== null && (typed === current || onChange(typed));
    if (!isTaken && current !== before) onChange(before);
    clearTimeout(typing.current?.timer);
    const timer = window.setTimeout(() => setPaused(true), PAUSE_MS);
    typing.current = { before, gave: isTaken ? typed : before, timer };
    setInvalid(!isTaken);
    setPaused(false);
  }

  // Only a new value from elsewhere replaces the text, which may have been typed before the script arrived.
  const drawn = useRef(value);
  useLayoutEffect(() => {
    if (value !== drawn.current && value !== typing.current?.gave) show(value);
    drawn.current = value;
  }, [value]);

  return {
    /** Whether to say now that the text is no number in the range. */
    showsProblem: isInvalid && hasPaused && readWholeNumber(ref.current?.value ?? '', range) === null,
    /** Sets the number in place of whatever is typed. */
    set: (next: number) => (next === value || onChange(next)) && show(next),
    field: {
      ref,
      // WebKit puts a field back to its default on Back.
      defaultValue: String(value),
      'aria-invalid': isInvalid || undefined,
      onInput,
      onBlur: () => (isInvalid ? setPaused(true) : show(value)),
      onFocus: () => ref.current?.select(),
      // WebKit would put the caret under the pointer and so undo the selection: typing 80 over 1 would give 180.
      onMouseDown(event: MouseEvent) {
        if (document.activeElement === ref.current) return;
        event.preventDefault();
        ref.current?.focus();
      },
    },
  };
}
