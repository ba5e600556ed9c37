const RIGHT_TO_LEFT =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u200f\u202b\u202e\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/** Keeps a user's Arabic or Hebrew from reordering the words and figures beside it. */
export const isolate = (text: string) => (RIGHT_TO_LEFT.test(text) ? `\u2068${text}\u2069` : text);

/** "Hacienda Norte · Querétaro", of the parts that there are. */
export const joinParts = (parts: (string | null | false | undefined)[]) =>
  parts.flatMap((part) => (part ? isolate(part) : [])).join(' · ');
