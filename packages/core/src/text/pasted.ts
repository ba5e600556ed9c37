/** Word's bullets are private characters of its Symbol and Wingdings fonts, which other fonts draw as boxes. */
const FONT_BULLETS = /[\uf06c\uf06e\uf076\uf0a7\uf0a8\uf0b7\uf0d8\uf0e0\uf0fc]/g;
const OTHER_LINE_BREAKS = /[\v\f\u0085\u2028\u2029]/g;

/** Direction marks, zero-width characters and soft hyphens. */
const INVISIBLE_MARKS = /[\u00ad\u061c\u180e\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Keeps the length, so that a field's caret stays put. Invisible marks stay too: emoji and Persian need them. */
export const cleanText = (text: string) => text.replace(FONT_BULLETS, '•').replace(OTHER_LINE_BREAKS, '\n');

/** A phone number or an e-mail, without the marks that address books and chats wrap it in. */
export const cleanContact = (text: string) => text.replace(INVISIBLE_MARKS, '');
