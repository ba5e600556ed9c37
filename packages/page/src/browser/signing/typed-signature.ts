import { SIGNATURE_BOX, type Stroke } from '@sales-proposal/core';
import { toBox } from './strokes';
import { traceInk } from './trace-ink';

const WIDTH = SIGNATURE_BOX.width / 2;
const HEIGHT = SIGNATURE_BOX.height / 2;
const LARGEST_TYPE = HEIGHT / 3;
const INK_ALPHA = 110;

/** For someone who cannot draw: writes their name, in any script, as strokes like any other signature's. */
export function typedSignature(name: string): Stroke[] {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d');
  if (!context) return [];

  const fontOf = (size: number) => `italic 300 ${size}px system-ui, sans-serif`;
  context.font = fontOf(LARGEST_TYPE);
  context.font = fontOf(LARGEST_TYPE * Math.min(1, (WIDTH * 0.9) / context.measureText(name).width));
  context.textAlign = 'center';
  context.fillText(name, WIDTH / 2, HEIGHT * 0.62);

  const { data } = context.getImageData(0, 0, WIDTH, HEIGHT);
  const paths = traceInk(WIDTH, HEIGHT, ({ x, y }) => (data[(y * WIDTH + x) * 4 + 3] ?? 0) > INK_ALPHA);
  return paths.map((path) => path.map((cell) => toBox(cell, WIDTH)));
}
