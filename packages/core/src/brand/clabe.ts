// A CLABE is a Mexican bank account's number: 17 digits and one that checks them.
const WEIGHTS = [3, 7, 1];
const SPACED_DIGITS = /\d(?:[ \u00a0-]?\d)*/g;

const checksOut = (digits: string) =>
  [...digits].reduce((sum, digit, at) => sum + Number(digit) * (WEIGHTS[at % 3] ?? 0), 0) % 10 === 0;

/** Each different number of 18 digits in a text, written with or without spaces or dashes. */
export function clabesIn(text: string): { digits: string; isValid: boolean }[] {
  const numbers = (text.match(SPACED_DIGITS) ?? []).flatMap(
    (run) => run.match(/\b\d{18}\b/g) ?? run.replace(/\D/g, ''),
  );
  return [...new Set(numbers)]
    .filter((digits) => digits.length === 18)
    .map((digits) => ({ digits, isValid: checksOut(digits) }));
}

/** Bank, place, account and check digit. */
export const formatClabe = (digits: string) => digits.replace(/^(...)(...)(.{11})/, '$1 $2 $3 ');
