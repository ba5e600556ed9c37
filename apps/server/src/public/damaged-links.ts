import { TOKEN_LENGTH } from '../tokens';

const WITH_TAIL = new RegExp(`^(/p/[\\w-]{${TOKEN_LENGTH}})[^?]`);

/** The plain address of a link to which a chat app has joined punctuation, a space or tracking parameters. */
export const withoutTail = (url: string) => WITH_TAIL.exec(url)?.[1];

/** What a text of the wrong length may have been. Version 0.1.0 made tokens that end in "-" or "_", which chat apps cut. */
export function tokensMeantBy(text: string) {
  if (text.length > TOKEN_LENGTH) return [text.slice(0, TOKEN_LENGTH)];
  return text.length === TOKEN_LENGTH - 1 ? [`${text}-`, `${text}_`] : [];
}
