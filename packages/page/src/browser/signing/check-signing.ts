import { characterCount, hasStroke, isEmail, SIGNER_NAME_MIN, type Signing } from '@sales-proposal/core';
import type { SignField, SignProblems } from '../../view/controls';
import type { Words } from '../../words';

export function nameProblem(name: string, words: Words): string | undefined {
  if (name === '') return words.nameMissing;
  return characterCount(name) < SIGNER_NAME_MIN ? words.nameTooShort : undefined;
}

/** The server's checks, made here first so that a slip costs no round trip. */
export const checkSigning = (signing: Pick<Signing, SignField | 'lines'>, words: Words): SignProblems => ({
  signerName: nameProblem(signing.signerName, words),
  signerEmail: isEmail(signing.signerEmail) ? undefined : words.emailInvalid,
  strokes: hasStroke(signing.strokes) ? undefined : words.signatureMissing,
  form: signing.lines.length > 0 ? undefined : words.linesMissing,
});
