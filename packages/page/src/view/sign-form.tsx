import { type Amount, fill, formatMoney } from '@sales-proposal/core';
import { SIGN_FORM_ID } from '../page-data';
import type { Words } from '../words';
import { ChangeList, ChangesNotice } from './changes-notice';
import type { Controls } from './controls';
import { LiveText } from './live-text';
import { Problem, SignatureField, TextField } from './sign-fields';

interface Props {
  total: Amount;
  currency: string;
  words: Words;
  isPreview: boolean;
  /** How the choices differ from what was already signed. */
  amendment: { sentences: string[]; total: string } | null;
  controls: Controls | undefined;
}

export function SignForm({ total, currency, words, isPreview, amendment, controls }: Props) {
  const { sign, changes } = controls ?? {};
  const action = changes ? words.confirm : words.submit;
  return (
    // With method="dialog", a submit before the script runs goes nowhere and puts no e-mail in an address.
    <form
      ref={sign?.formRef}
      id={SIGN_FORM_ID}
      class="sign"
      method="dialog"
      noValidate
      onSubmit={sign?.onSubmit}
    >
      <h2 tabIndex={-1}>{words.signHeading}</h2>
      <fieldset disabled={isPreview}>
        {isPreview && <p class="callout">{words.previewOnly}</p>}
        <TextField field="signerName" words={words} controls={sign} />
        <TextField field="signerEmail" words={words} controls={sign} />
        <SignatureField words={words} controls={sign} />
        {changes && <ChangesNotice changes={changes} total={total} currency={currency} words={words} />}
        {amendment && (
          <div class="callout">
            <h3>{words.amendment}</h3>
            <ChangeList {...amendment} note={null} />
          </div>
        )}
        <p class="muted">
          <LiveText text={fill(words.consent, { total: formatMoney(total, currency) })} />
        </p>
        <Problem field="form" controls={sign} />
        <button type="submit" class="button" aria-disabled={sign?.sending || sign?.isHeld || undefined}>
          <LiveText text={sign?.sending ? words.sending : action} />
        </button>
      </fieldset>
    </form>
  );
}
