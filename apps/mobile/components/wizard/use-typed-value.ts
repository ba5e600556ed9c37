import { useEffect, useState } from 'react';
import type { WizardAction } from '@/lib/proposals/pricing-actions';
import { useWizard, useWizardState } from '@/stores/wizard';
import { useFocusRequest } from './WizardField';

const PAUSE_MS = 600;

export type Reading<Value> = { value: Value } | { message: string };

export interface TypedValue<Value> {
  /** The field's name in the offer, or its `linePath`. */
  path: string;
  value: Value;
  show: (value: Value) => string;
  read: (text: string) => Reading<Value>;
  set: (value: Value) => WizardAction;
}

/** One stretch of typing, from the first key until the field is left. */
interface Stretch<Value> {
  text: string;
  before: Value;
  saved: Value;
  hasPaused: boolean;
}

/**
 * A value of the offer that saves as it is typed. The text is left alone until the field is left, and then shows
 * what was understood. Text that is no value stays, also over a restart, replaces nothing and blocks its step.
 */
export function useTypedValue<Value>({ path, value, show, read, set }: TypedValue<Value>) {
  const { tryEdit, keepMistyped } = useWizard();
  const mistyped = useWizardState(({ typing }) => typing.mistyped[path]);
  const isBlocking = useWizardState(({ problems }) => path in problems);
  const [latest, setLatest] = useState<Stretch<Value> | null>(null);
  // Another edit may change the value while the field still has the focus.
  const stretch = latest?.saved === value ? latest : null;

  // Half-typed text is often invalid, so its message waits for a pause.
  useEffect(() => {
    if (!mistyped || !stretch || stretch.hasPaused) return;
    const timer = setTimeout(() => setLatest({ ...stretch, hasPaused: true }), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [mistyped, stretch]);
  const error = !stretch || stretch.hasPaused || isBlocking ? mistyped?.message : undefined;

  function take(text: string): Stretch<Value> {
    const before = stretch ? stretch.before : value;
    const reading = read(text);
    const message = 'value' in reading ? tryEdit(set(reading.value)) : reading.message;
    // On the way to a refused "500", "50" was valid. That must not stay saved.
    if (message && before !== value) tryEdit(set(before));
    keepMistyped(path, message ? { text, message } : null);
    const saved = 'value' in reading && !message ? reading.value : before;
    return { text, before, saved, hasPaused: error !== undefined };
  }

  return {
    /** Spread onto the input. */
    input: {
      ref: useFocusRequest(path),
      value: mistyped?.text ?? stretch?.text ?? show(value),
      error,
      onChangeText: (text: string) => setLatest(take(text)),
      onBlur: () => setLatest(null),
    },
    /** Takes a whole text at once, as from a preset or a stepper's button. */
    enter: (text: string) => {
      take(text);
      setLatest(null);
    },
  };
}
