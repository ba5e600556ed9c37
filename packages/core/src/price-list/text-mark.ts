// CSV has no types, so a spreadsheet turns "007" into 7 and "3/4" or "Mayo 2027" into dates, quoted or not.
// A leading word joiner prevents that. Unlike an apostrophe it has no width, and unlike ="007" it is no formula.
const TEXT_MARK = '\u2060';

const CONVERTIBLE_WORDS =
  /^(e|t|z|[ap]|[ap]?m|true|false|verdadero|falso|(jan|ene|feb|mar|apr|abr|may|jun|jul|aug|ago|sep|oct|nov|dec|dic)[a-z]*)$/i;

function isConvertible(text: string): boolean {
  const words = text.match(/\p{L}+/gu) ?? [];
  return (
    /\d|^(true|false|verdadero|falso)$/i.test(text) && words.every((word) => CONVERTIBLE_WORDS.test(word))
  );
}

/** Marks text that a spreadsheet would take for a number, date, time or truth value. */
export const keepAsText = (text: string) =>
  isConvertible(text) || text.startsWith(TEXT_MARK) ? TEXT_MARK + text : text;

export const removeTextMark = (cell: string) => (cell.startsWith(TEXT_MARK) ? cell.slice(1) : cell);
