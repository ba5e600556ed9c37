import { SIGNATURE_BOX, type Stroke } from '@sales-proposal/core';
import SignaturePad from 'signature_pad';
import { toBox } from './strokes';

/** In units of the signature box. An even pen, so that the client sees what the provider will. */
const PEN_RADIUS = 3;

/** A signature pad whose strokes live in the signature box, so that no resize or rotation can wipe them. */
export function createPad(canvas: HTMLCanvasElement, onChange: (strokes: Stroke[]) => void) {
  const pad = new SignaturePad(canvas, { minDistance: 2, throttle: 0 });
  let strokes: Stroke[] = [];

  function redraw() {
    const { width, height } = canvas.getBoundingClientRect();
    const density = Math.max(devicePixelRatio, 1);
    canvas.width = width * density;
    canvas.height = height * density;
    canvas.getContext('2d')?.scale(density, density);

    const scale = width / SIGNATURE_BOX.width;
    const radius = PEN_RADIUS * scale;
    const nib = { minWidth: radius, maxWidth: radius, dotSize: radius };
    const { penColor, velocityFilterWeight, compositeOperation } = Object.assign(pad, nib);
    pad.fromData(
      strokes.map((stroke) => ({
        ...nib,
        penColor,
        velocityFilterWeight,
        compositeOperation,
        points: stroke.map(([x, y]) => ({ x: x * scale, y: y * scale, pressure: 0, time: 0 })),
      })),
    );
  }

  function keep(next: Stroke[]) {
    strokes = next;
    onChange(next);
  }

  // The pad swallows the touch, so the keyboard would stay open over it unless the focus is moved.
  pad.addEventListener('beginStroke', () => canvas.focus({ preventScroll: true }));
  pad.addEventListener('endStroke', () => {
    const { width } = canvas.getBoundingClientRect();
    keep(pad.toData().map(({ points }) => toBox(points, width)));
  });
  const resizes = new ResizeObserver(redraw);
  resizes.observe(canvas);

  return {
    strokes: () => strokes,
    replace(next: Stroke[]) {
      keep(next);
      redraw();
    },
    stop() {
      resizes.disconnect();
      pad.off();
    },
  };
}

export type Pad = ReturnType<typeof createPad>;
