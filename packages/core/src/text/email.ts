import { cleanContact } from './pasted';

const WORD = String.raw`[^\s@.,;:<>()[\]"\\]+`;
const EMAIL = /* @__PURE__ */ new RegExp(String.raw`^${WORD}(\.${WORD})*@(${WORD}\.)+[a-z][a-z\d-]+$`, 'i');

/** The one e-mail check. It stands apart from the schemas so that the public page can use it without carrying them. */
export const isEmail = (text: string) => EMAIL.test(cleanContact(text).trim());
