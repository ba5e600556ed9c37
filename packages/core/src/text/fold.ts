/** Printable ASCII but for the backtick, with single spaces between its words. */
const PLAIN_WORDS = /^(?:[!-_a-~]+(?: [!-_a-~]+)*)?$/;

/** The form in which texts are compared: no case, accents, curly quotes or stray spaces. */
export function fold(text: string): string {
  if (PLAIN_WORDS.test(text)) return text.toLowerCase();
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’ʼ´`]/g, "'")
    .replace(/[“”]/g, '"')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** A mark, or a character of Chinese or Japanese, which are written without spaces. */
const WORD_BY_ITSELF = /[^\p{L}\p{M}\p{N}\s]|[\u3040-\u9fff]/gu;

/** The form in which texts are searched: folded, with a space between each two words. */
export function foldAll(...texts: (string | null)[]) {
  const folded = fold(texts.filter(Boolean).join(' '));
  // The test of Unicode's classes is slow, and most names do without it.
  if (/^[a-z\d ]*$/.test(folded)) return folded;
  return folded.replace(WORD_BY_ITSELF, ' $& ').replace(/ +/g, ' ').trim();
}

/** A query's words, each of which must begin a word of the text: "ana" finds Anabel, and not Mariana. */
export const searchWords = (query: string) =>
  fold(query)
    .split(' ')
    .filter(Boolean)
    .map((word) => foldAll(word));

const singularsOf = (word: string) =>
  [/^(.{4,})s$/, /^(.{4,})es$/].flatMap((plural) => plural.exec(word)?.[1] ?? []);

/**
 * Tests text from `foldAll` for every word of the query, in any order. A plural also finds its singular, which suits
 * things and not people: Marcos is not Marco.
 */
export function searchMatcher(query: string): (folded: string) => boolean {
  const wanted = searchWords(query).map((word) => [
    ` ${word}`,
    ...singularsOf(word).map((singular) => ` ${singular} `),
  ]);
  return (folded) => wanted.every((forms) => forms.some((form) => ` ${folded} `.includes(form)));
}
