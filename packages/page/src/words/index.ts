import { describeProblem, inLanguage, type Locale, SIGNER_NAME_MIN } from '@sales-proposal/core';
import { mapValues, memoize } from 'es-toolkit';
import { DOCUMENT_TEXTS } from './document-texts';
import { TEXTS } from './texts';

/** One language's words. They travel with the page, so the script itself holds none. */
export const wordsFor = memoize((locale: Locale) => ({
  ...mapValues(TEXTS, (pair) => inLanguage(pair, locale)),
  nameMissing: describeProblem('signer_name_missing', locale),
  nameTooShort: describeProblem('text_too_short', locale, SIGNER_NAME_MIN),
  emailInvalid: describeProblem('email_invalid', locale),
  signatureMissing: describeProblem('signature_missing', locale),
  linesMissing: describeProblem('lines_missing', locale),
  totalTooLarge: describeProblem('total_too_large', locale),
  proposalChanged: describeProblem('proposal_changed', locale),
  unavailable: describeProblem('unavailable', locale),
}));

export type Words = ReturnType<typeof wordsFor>;

export const documentWordsFor = memoize((locale: Locale) => ({
  ...wordsFor(locale),
  ...mapValues(DOCUMENT_TEXTS, (pair) => inLanguage(pair, locale)),
}));

export type DocumentWords = ReturnType<typeof documentWordsFor>;
