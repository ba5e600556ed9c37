import { hasStroke, SIGNATURE_BOX, type Stroke } from '@sales-proposal/core';
import { looksLikeScroll, toBox } from './strokes';

/** The even pen of the stored signature, so that the client sees what the provider will. */
const PEN = { lineWidth: 6, lineCap: 'round', lineJoin: 'round', strokeStyle: '#111' };
/** A shorter move is the tremble of a tap, which must stay a dot. */
const SHORTEST_MOVE = 5;

/**
 * Takes a finger, pen or mouse on a canvas whose bitmap is the signature box.
 * CSS alone scales it, so no resize or rotation can wipe or shift the ink.
 */
export function createPad(canvas: HTMLCanvasElement, onChange: (strokes: Stroke[]) => void) {
  let strokes: Stroke[] = [];
  const scrolls = new WeakSet<Stroke>();
  let current: { pointerId: number; stroke: Stroke } | null = null;

  function draw(points: Stroke) {
    const context = canvas.getContext('2d');
    if (!context) return;
    Object.assign(context, PEN).beginPath();
    for (const [at, [x, y]] of points.entries()) {
      // A path of no length is not drawn, and a dot has none.
      if (at === 0) context.moveTo(x - 0.1, y);
      context.lineTo(x, y);
    }
    context.stroke();
  }

  function extend({ pointerId, clientX, clientY }: PointerEvent) {
    if (current?.pointerId !== pointerId) return;
    const { left, top, width } = canvas.getBoundingClientRect();
    const point = toBox({ x: clientX - left, y: clientY - top }, width);
    const [last] = current.stroke.slice(-1);
    if (last && Math.hypot(point[0] - last[0], point[1] - last[1]) < SHORTEST_MOVE) return;
    current.stroke.push(point);
    draw(current.stroke.slice(-2));
  }

  function replace(next: Stroke[]) {
    strokes = next;
    current = null;
    canvas.getContext('2d')?.clearRect(0, 0, canvas.width, canvas.height);
    strokes.forEach(draw);
    onChange(strokes);
  }

  function finish({ pointerId, pointerType }: PointerEvent) {
    if (current?.pointerId !== pointerId) return;
    const { stroke } = current;
    current = null;
    if (pointerType === 'touch' && looksLikeScroll(stroke)) {
      // One that stays on the pad may yet be the stem of a letter.
      const ranOff = stroke.some(([, y]) => y === 0 || y === SIGNATURE_BOX.height);
      if (ranOff && strokes.length === 1) return replace([]);
      scrolls.add(stroke);
    }
    onChange(strokes);
  }

  canvas.addEventListener('pointerdown', (event) => {
    // A second finger, or a palm beside the pen, draws nothing.
    if (event.button !== 0 || (current && canvas.hasPointerCapture(current.pointerId))) return;
    // Taking the focus from a text field closes the keyboard.
    canvas.focus({ preventScroll: true });
    current = { pointerId: event.pointerId, stroke: [] };
    strokes.push(current.stroke);
    extend(event);
    canvas.setPointerCapture(event.pointerId);
  });
  canvas.addEventListener('pointermove', extend);
  canvas.addEventListener('pointerup', finish);
  canvas.addEventListener('pointercancel', finish);
  // Without this, the iPad's Scribble takes some quick pencil strokes for itself.
  canvas.addEventListener('touchmove', (event) => event.preventDefault(), { passive: false });

  return {
    /** Empty until there is more on the pad than taps and attempts to scroll. */
    signature: () => (hasStroke(strokes.filter((stroke) => !scrolls.has(stroke))) ? strokes : []),
    replace,
  };
}

export type Pad = ReturnType<typeof createPad>;
