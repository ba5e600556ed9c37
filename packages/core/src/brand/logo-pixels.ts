import { colord } from 'colord';
import type { ImageShape } from '../schemas/image';

interface Rgb {
  r: number;
  g: number;
  b: number;
}

/** A logo is judged from a copy of at most this many pixels a side. */
export const LOGO_SAMPLE_SIDE = 64;

const SUGGESTIONS = 5;
const DISTINCT_DISTANCE = 60;

function visiblePixels(rgba: ArrayLike<number>): Rgb[] {
  const pixels: Rgb[] = [];
  for (let at = 0; at < rgba.length; at += 4) {
    if ((rgba[at + 3] ?? 0) >= 96)
      pixels.push({ r: rgba[at] ?? 0, g: rgba[at + 1] ?? 0, b: rgba[at + 2] ?? 0 });
  }
  return pixels;
}

/** A logo with its own background needs no tile. A transparent one gets the tile on which less of it vanishes. */
export function logoBacking(rgba: ArrayLike<number>): ImageShape['backing'] {
  const brightness = visiblePixels(rgba).map((pixel) => colord(pixel).brightness());
  if (brightness.length * 4 === rgba.length) return 'none';
  const lostOnWhite = brightness.filter((level) => level > 0.85).length;
  const lostOnDark = brightness.filter((level) => level < 0.3).length;
  return lostOnWhite > lostOnDark * 2 ? 'dark' : 'light';
}

/** The logo's main colours, the vivid and plentiful first, each clearly different from the others. */
export function logoColors(rgba: ArrayLike<number>): string[] {
  const pixels = visiblePixels(rgba);
  const shades = new Map<number, Rgb[]>();
  for (const pixel of pixels) {
    const key = ((pixel.r >> 5) << 6) | ((pixel.g >> 5) << 3) | (pixel.b >> 5);
    const shade = shades.get(key) ?? [];
    shade.push(pixel);
    shades.set(key, shade);
  }

  const ranked = [...shades.values()]
    // Rare shades are the blur between two real colours.
    .filter((shade) => shade.length >= pixels.length / 100)
    .map((shade) => {
      const median = (channel: keyof Rgb) =>
        shade.map((pixel) => pixel[channel]).sort((a, b) => a - b)[shade.length >> 1] ?? 0;
      const color = { r: median('r'), g: median('g'), b: median('b') };
      const chroma = (Math.max(color.r, color.g, color.b) - Math.min(color.r, color.g, color.b)) / 255;
      return { color, chroma, score: shade.length * (chroma + 0.1) };
    })
    // White, cream or pale grey is nearly always the paper, and would vanish on the client's page.
    .filter(({ color, chroma }) => chroma > 0.15 || colord(color).brightness() < 0.85)
    .sort((a, b) => b.score - a.score);

  const picked: Rgb[] = [];
  for (const { color } of ranked) {
    const distinct = picked.every(
      ({ r, g, b }) => Math.hypot(r - color.r, g - color.g, b - color.b) > DISTINCT_DISTANCE,
    );
    if (distinct) picked.push(color);
  }
  return picked.slice(0, SUGGESTIONS).map((color) => colord(color).toHex().toUpperCase());
}
