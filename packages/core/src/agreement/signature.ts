import { SIGNATURE_BOX } from '../limits';

export type Stroke = [x: number, y: number][];

export const SIGNER_NAME_MIN = 2;

/** Every repeat gets the first receipt, so this header says whether the signature sent was `kept` or `discarded`. */
export const SIGNING_OUTCOME_HEADER = 'signing-outcome';

/** A stroke has at least two different points, so a tap alone is no signature. */
export const hasStroke = (strokes: readonly Stroke[]) =>
  strokes.some(([first, ...rest]) => rest.some(([x, y]) => x !== first?.[0] || y !== first[1]));

/** Draws a signature from its numbers, so that no visitor's markup is ever stored. */
export function drawSignature(strokes: readonly Stroke[]): string {
  const path = strokes
    .filter((stroke) => stroke.length > 0)
    // The closing "h0" makes a lone point show as a dot.
    .map(
      (stroke) =>
        `M${stroke.map((point) => point.map((value) => Math.round(value * 10) / 10).join(' ')).join('L')}h0`,
    )
    .join('');
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}">` +
    `<path d="${path}" fill="none" stroke="#111" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/></svg>`
  );
}
