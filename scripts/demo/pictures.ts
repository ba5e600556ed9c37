// Sample photos, drawn as SVG. A fine grain makes them weigh about what real ones do.
import sharp from 'sharp';

const [WIDTH, HEIGHT] = [1800, 1200];

/** A dark and a light tone for the ground, then three for the subject. */
type Palette = readonly [string, string, string, string, string];
/** A number from `least` to `most`, the same on every run. */
type Between = (least: number, most: number) => number;

const PALETTES: Palette[] = [
  ['#3b1d26', '#c9794e', '#f6d9a0', '#b5432f', '#6d8b4a'],
  ['#17343a', '#7fb0a5', '#f7e8c3', '#e3a83b', '#4f7d4f'],
  ['#4a2c3f', '#e6b0a6', '#fff1e0', '#c2475f', '#7d9a62'],
  ['#1f2547', '#8d7fb8', '#ffe2b0', '#e8845a', '#5c8574'],
  ['#39391f', '#c2b878', '#fbf0d0', '#d1662f', '#587a38'],
];

const many = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');
const disc = (x: number, y: number, r: number, fill: string, more = '') =>
  `<circle cx="${x}" cy="${y}" r="${r}" fill="${fill}" ${more}/>`;
const box = (x: number, y: number, w: number, h: number, fill: string, more = '') =>
  `<rect x="${x}" y="${y}" width="${w}" height="${h}" fill="${fill}" ${more}/>`;
const shape = (path: string, fill: string, more = '') => `<path d="${path}" fill="${fill}" ${more}/>`;
const petal = (x: number, y: number, size: number, angle: number, fill: string) =>
  shape(
    'M0 0q50-42 100 0q-50 42-100 0',
    fill,
    `transform="translate(${x} ${y}) rotate(${angle}) scale(${size / 100})"`,
  );
const BLURRED = 'filter="url(#blur)"';

const glow = (between: Between, fill: string) =>
  `<g ${BLURRED}>${many(34, () => disc(between(0, WIDTH), between(0, 760), between(24, 90), fill, `opacity="${between(0.08, 0.36)}"`))}</g>`;

const hills = (between: Between, top: number, fill: string, opacity: number) =>
  shape(
    `M0 1200V${top}${many(4, (at) => `S${at * 450 + 230} ${top + between(-130, 60)} ${at * 450 + 450} ${top + between(-50, 30)}`)}V1200z`,
    fill,
    `opacity="${opacity}"`,
  );

const SCENES = {
  garden: (between, [dark, , bright]) =>
    glow(between, bright) +
    hills(between, 860, dark, 0.45) +
    hills(between, 980, dark, 0.8) +
    many(4, (row) => {
      const [left, right, sag] = [between(120, 520), between(120, 520), 150 + row * 50];
      const heightAt = (t: number) => left + (right - left) * t + 4 * sag * t * (1 - t);
      const bulbs = (r: number) => many(19, (at) => disc(at * 100, heightAt(at / 18) + 12, r, bright));
      const wire = `M0 ${left}Q900 ${(left + right) / 2 + 2 * sag} 1800 ${right}`;
      return `${shape(wire, 'none', `stroke="${dark}" stroke-width="3"`)}<g ${BLURRED} opacity=".7">${bulbs(24)}</g>${bulbs(9)}`;
    }),

  dish: (between, [dark, , bright, strong, green]) =>
    many(9, (at) => box(0, at * 140, WIDTH, 3, dark, 'opacity=".25"')) +
    disc(925, 635, 490, '#0007', BLURRED) +
    disc(900, 600, 480, '#faf6ef') +
    disc(900, 600, 350, '#efe8dc') +
    disc(900, 600, 240, strong, 'opacity=".85"') +
    many(12, (at) => petal(900, 600, between(230, 310), at * 30 + between(0, 20), green)) +
    many(7, (at) =>
      disc(
        900 + 115 * Math.cos(at * 0.9),
        600 + 115 * Math.sin(at * 0.9),
        76,
        bright,
        `stroke="${strong}" stroke-width="8"`,
      ),
    ) +
    many(26, (at) => disc(between(700, 1100), between(400, 800), between(5, 14), at % 2 ? dark : green)) +
    [280, 1490].map((x) => box(x, 240, 30, 720, bright, 'rx="15"')).join(''),

  drinks: (between, [dark, , bright, strong, green]) =>
    glow(between, bright) +
    box(0, 940, WIDTH, 260, dark) +
    many(3, (at) => {
      const [x, top] = [560 + at * 340, at === 1 ? 300 : 420];
      return (
        shape(
          `M${x - 140} ${top}h280c0 330-90 330-133 345V960h80v16h-174v-16h80V${top + 345}c-43-15-133-15-133-345`,
          '#fff8',
        ) +
        shape(
          `M${x - 128} ${top + 80}h256c-8 210-70 245-128 248s-120-38-128-248`,
          at === 1 ? strong : bright,
        ) +
        many(9, () => disc(x + between(-70, 70), top + between(110, 260), between(4, 9), '#fff9')) +
        petal(x + 70, top + 30, 130, -50, green)
      );
    }),

  cake: (between, [dark, , bright, strong, green]) =>
    glow(between, bright) +
    box(0, 1000, WIDTH, 200, dark) +
    box(480, 975, 840, 30, '#fff', 'rx="15"') +
    many(3, (tier) => {
      const [half, top] = [350 - tier * 95, 755 - tier * 220];
      return (
        box(900 - half, top, half * 2, 220, bright, 'rx="22"') +
        box(900 - half, top + 185, half * 2, 22, strong) +
        many(6, (at) =>
          petal(900 + (tier % 2 ? -half : half) * 0.8, top, 100, at * 60, at % 3 ? strong : green),
        )
      );
    }),

  flowers: (between, [dark, , bright, strong, green]) =>
    many(90, (at) =>
      petal(between(0, WIDTH), between(0, HEIGHT), between(180, 380), between(0, 360), at % 3 ? green : dark),
    ) +
    many(18, (at) => {
      const [x, y, size] = [
        (at % 6) * 330 + between(0, 160),
        Math.floor(at / 6) * 400 + between(80, 320),
        between(110, 200),
      ];
      const ring = (scale: number, fill: string) =>
        many(10, (leaf) => petal(x, y, size * scale, leaf * 36 + scale * 50, fill));
      return ring(1, at % 2 ? bright : strong) + ring(0.65, '#fff6') + disc(x, y, size / 6, dark);
    }),

  couple: (between, [dark, , bright]) =>
    disc(900, 560, 300, bright, `opacity=".5" ${BLURRED}`) +
    disc(900, 560, 220, bright) +
    many(3, (at) => hills(between, 740 + at * 110, dark, 0.3 + at * 0.25)) +
    disc(858, 560, 33, dark) +
    disc(935, 585, 29, dark) +
    shape('M812 625q45-45 90 0l-6 400h-76zM908 640q28-40 58 0l-4 90q90 130 130 295H880q10-170 34-295z', dark),

  house: (between, [dark, , bright, strong, green]) =>
    hills(between, 800, dark, 0.35) +
    box(0, 940, WIDTH, 260, green) +
    box(380, 600, 1040, 345, '#f3eee6') +
    box(640, 330, 680, 270, strong) +
    box(600, 305, 760, 28, dark) +
    box(340, 585, 1120, 28, dark) +
    many(4, (at) => box(700 + at * 145, 385, 130, 160, bright)) +
    many(5, (at) => box(440 + at * 145, 670, 132, 275, bright, `stroke="${dark}" stroke-width="10"`)) +
    box(1240, 700, 110, 245, dark) +
    box(420, 1000, 820, 90, '#8fc6cf', 'rx="10"') +
    [190, 1620]
      .map((x) => many(30, () => petal(x, between(620, 940), between(90, 170), between(180, 360), dark)))
      .join(''),

  tiles: (_between, [dark, , bright, strong, green]) =>
    many(24, (at) => {
      const [x, y] = [(at % 6) * 300, Math.floor(at / 6) * 300];
      const petals = many(8, (leaf) =>
        petal(x + 150, y + 150, leaf % 2 ? 175 : 120, leaf * 45, leaf % 2 ? dark : strong),
      );
      return box(x + 4, y + 4, 292, 292, bright, 'rx="8"') + petals + disc(x + 150, y + 150, 26, green);
    }),
} satisfies Record<string, (between: Between, palette: Palette) => string>;

export type Scene = keyof typeof SCENES;
export const SCENE_NAMES = Object.keys(SCENES) as Scene[];

/** A JPEG of 1800 × 1200. Each variant has its own colours and arrangement. */
export function drawPicture(scene: Scene, variant = 0): Promise<Buffer> {
  let state = 7919 * (variant + 1);
  const between: Between = (least, most) => {
    state = (state * 48271) % 2147483647;
    return least + ((most - least) * state) / 2147483647;
  };
  const palette = PALETTES[variant % PALETTES.length] as Palette;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="ground" x2="0" y2="1"><stop stop-color="${palette[0]}"/><stop offset=".7" stop-color="${palette[1]}"/></linearGradient>
    <filter id="blur"><feGaussianBlur stdDeviation="9"/></filter>
    ${box(0, 0, WIDTH, HEIGHT, 'url(#ground)')}${SCENES[scene](between, palette)}</svg>`;
  const grain = Buffer.from(Uint8Array.from({ length: WIDTH * HEIGHT }, () => between(104, 152)));
  return sharp(Buffer.from(svg))
    .composite([{ input: grain, raw: { width: WIDTH, height: HEIGHT, channels: 1 }, blend: 'overlay' }])
    .jpeg({ quality: 85 })
    .toBuffer();
}
