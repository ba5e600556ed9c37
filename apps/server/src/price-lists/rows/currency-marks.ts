import { CURRENCY_CODES, currencyName, currencySymbol, fold } from '@sales-proposal/core';

/** Words for money, and what the English name of a currency that they can mean contains. */
const SPOKEN_MARKS: [RegExp, RegExp][] = [
  [/^mx$/, /mexican/i],
  [/^us$/, /^US /],
  [/^(pesos?|m\.?n\.?)$/, /peso/i],
  [/^(dll?s|dollars|dolares)$/, /dollar/i],
  [/^euros$/, /euro/i],
  [/^s\/\.?$/, /peruvian/i],
];

function canMean(word: string, currency: string): boolean {
  const name = currencyName(currency, 'en-US');
  return (
    word === fold(currency) ||
    fold(currencySymbol(currency)).split(/[ $]/).includes(word) ||
    SPOKEN_MARKS.some(([spoken, named]) => spoken.test(word) && named.test(name))
  );
}

/** Whether a sign, code or word beside a price points to another currency. */
export function isForeignMark(mark: string, currency: string): boolean {
  if (mark.includes('$') && !currencySymbol(currency).includes('$')) return true;
  return fold(mark)
    .split(/[ $]+/)
    .some((word) => word !== '' && !canMean(word, currency));
}

/** The currency that a heading such as "Precio (USD)" or a currency cell names, or nothing. */
export function markIn(text: string): string {
  const isMark = (word: string) =>
    /\p{Sc}|^(usd|mxn|eur)$/iu.test(word) ||
    CURRENCY_CODES.includes(word) ||
    SPOKEN_MARKS.some(([spoken]) => spoken.test(fold(word)));
  return (text.match(/\p{Sc}|[\p{L}.]+/gu) ?? []).filter(isMark).join(' ');
}

// Narrower than a heading's marks, since TOP, ALL and "us" are also words.
const NAMED_IN_PROSE = 'usd|mxn|eur|cad|gbp|dolares|dollars|dll?s|euros|pesos';
const DECLARED = new RegExp(String.raw`(?:^|\(|\b(?:en|in|precios|prices) (?:us )?)(${NAMED_IN_PROSE})\b`);

/** Whether words such as "Precios en dólares" or "(USD)" declare another currency. */
export function declaresForeignCurrency(text: string, currency: string): boolean {
  return isForeignMark(DECLARED.exec(fold(text))?.[1] ?? '', currency);
}
