import { LIMITS, SIGNATURE_BOX, type Stroke } from '@sales-proposal/core';

const within = (value: number, max: number) => Math.min(max, Math.max(0, Math.round(value)));

/** Measures a point of a surface in the signature box. A finger that strays outside stays on the edge. */
export function toBox({ x, y }: { x: number; y: number }, surfaceWidth: number): Stroke[number] {
  const scale = SIGNATURE_BOX.width / surfaceWidth;
  return [within(x * scale, SIGNATURE_BOX.width), within(y * scale, SIGNATURE_BOX.height)];
}

/** Thins an elaborate signature to what the server takes, rather than refuse it. */
export function fitToLimits(strokes: readonly Stroke[]): Stroke[] {
  const longest = new Set([...strokes].sort((a, b) => b.length - a.length).slice(0, LIMITS.strokes));
  let kept = strokes.filter((stroke) => longest.has(stroke));
  while (kept.flat().length > LIMITS.signaturePoints)
    kept = kept.map((stroke) => stroke.filter((_, at) => at % 2 === 0 || at === stroke.length - 1));
  return kept;
}

/** A finger that goes only up or only down, and steeply, was trying to scroll. */
export function looksLikeScroll(stroke: Stroke): boolean {
  const spanOf = (values: number[]) => Math.max(...values) - Math.min(...values);
  const heights = stroke.map(([, y]) => y);
  const travelled = heights.reduce((sum, y, at) => sum + Math.abs(y - (heights[at - 1] ?? y)), 0);
  return spanOf(heights) > spanOf(stroke.map(([x]) => x)) && travelled < spanOf(heights) * 1.2;
}
