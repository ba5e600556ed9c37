// pdfmake places words from left to right, and turns only the letters within each. So the words of Arabic and Hebrew
// are handed to it in the order in which they stand on the page.
import bidiFactory from 'bidi-js';

const bidi = bidiFactory();

const SCRIPTS = String.raw`\p{sc=Arabic}\p{sc=Hebrew}`;
/** With the vowel marks, stretches and joiners that several scripts share. */
const LETTERS = String.raw`${SCRIPTS}\p{M}\u0640\u200c\u200d`;
const WORD = new RegExp(`[${LETTERS}]+`, 'gu');
/** Such words, with the spaces, figures and punctuation between them. */
const PHRASE = new RegExp(String.raw`[${SCRIPTS}](?:[${LETTERS}\p{Zs}\p{N}\p{P}\p{S}]*[${LETTERS}])?`, 'gu');

/** Wrapped by pdfmake, a long phrase would have its last line first, so it is cut into short lines here. */
const LINE = /\S.{0,39}(?= |$)|\S+/gu;

const turned = (line: string) =>
  bidi
    .getReorderedString(line, bidi.getEmbeddingLevels(line, 'rtl'))
    .replace(WORD, (word) => [...word].reverse().join(''));

export const inPageOrder = (text: string) =>
  text.replace(PHRASE, (phrase) => Array.from(phrase.matchAll(LINE), ([line]) => turned(line)).join('\n'));
