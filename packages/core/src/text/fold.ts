/** The form in which texts are compared: no case, accents or stray spaces. */
export function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

export const foldAll = (...texts: (string | null)[]) => fold(texts.join(' '));

/** A query's words without their plural endings, so that "meseros" finds "Mesero". */
export const searchWords = (query: string) =>
  fold(query)
    .replace(/([a-z]{4,}?)e?s\b/g, '$1')
    .split(' ')
    .filter(Boolean);

/** Tests folded text for every word of the query, in any order. */
export function searchMatcher(query: string): (folded: string) => boolean {
  const words = searchWords(query);
  return (folded) => words.every((word) => folded.includes(word));
}
