import { LIMITS, SIGNATURE_BOX } from '@sales-proposal/core';
import type { Words } from '../words';
import type { SignControls, SignProblems } from './controls';
import { LiveText } from './live-text';

interface Props {
  words: Words;
  controls: SignControls | undefined;
}

const INPUTS = {
  signerName: { type: 'text', autocomplete: 'name', autocapitalize: 'words', maxLength: LIMITS.name },
  // Chromium turns an accented domain into punycode in a field of type email.
  signerEmail: {
    type: 'text',
    inputMode: 'email',
    autocomplete: 'email',
    autocapitalize: 'none',
    maxLength: LIMITS.email,
  },
} as const;

export function Problem({ field, controls }: { field: keyof SignProblems; controls: Props['controls'] }) {
  const message = controls?.problems[field];
  if (!message) return null;
  return (
    <p key={message} class="problem" id={`${field}-problem`} role="alert">
      {message}
    </p>
  );
}

export function TextField({ field, words, controls }: Props & { field: keyof typeof INPUTS }) {
  const invalid = Boolean(controls?.problems[field]);
  return (
    <div class="field">
      <label for={field}>{words[field]}</label>
      <input
        {...INPUTS[field]}
        id={field}
        name={field}
        required
        autocorrect="off"
        aria-invalid={invalid}
        aria-describedby={invalid ? `${field}-problem` : undefined}
        onInput={() => controls?.onEdit(field)}
      />
      <Problem field={field} controls={controls} />
    </div>
  );
}

export function SignatureField({ words, controls }: Props) {
  return (
    <div class="field">
      <span id="strokes-label">{words.signature}</span>
      <div class={controls?.problems.strokes ? 'pad invalid' : 'pad'}>
        <canvas
          ref={controls?.canvasRef}
          id="strokes"
          {...SIGNATURE_BOX}
          role="img"
          tabIndex={-1}
          aria-labelledby="strokes-label"
          aria-describedby="strokes-hint"
        />
        <p id="strokes-hint" class={controls?.hasInk ? 'unseen' : 'muted'} aria-live="polite">
          <LiveText text={controls?.hasInk ? words.signatureAdded : words.signatureHint} />
        </p>
      </div>
      <Problem field="strokes" controls={controls} />
      <div class="pad-actions">
        <button type="button" onClick={controls?.onUseTypedName}>
          {words.useTypedName}
        </button>
        <button type="button" onClick={controls?.onClear}>
          {words.clear}
        </button>
      </div>
    </div>
  );
}
