import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { mapValues, memoize } from 'es-toolkit';
import { create, type Font } from 'fontkit';

const { resolve } = createRequire(import.meta.url);

const noto = (family: string, file: string) => (weight: string) =>
  `@expo-google-fonts/${family}/${weight}/${file}_${weight}.ttf`;

/**
 * A letter is set in the first family that has it, and a PDF embeds only the letters that it uses. pdfmake parses a
 * font anew for each document, which for the whole of Noto Sans takes longer than all the rest, so its Latin part
 * comes first.
 */
const FAMILIES = {
  latin: (weight: string) => `@fontsource/noto-sans/files/noto-sans-latin-${parseInt(weight)}-normal.woff`,
  sans: noto('noto-sans', 'NotoSans'),
  emoji: noto('noto-emoji', 'NotoEmoji'),
  arabic: noto('noto-sans-arabic', 'NotoSansArabic'),
  hebrew: noto('noto-sans-hebrew', 'NotoSansHebrew'),
  // Coarse and never bold, but it has Chinese, Japanese, Korean and nearly every other script in one small file.
  rest: () => '@fontsource/unifont/files/unifont-latin-400-normal.woff',
};
type Family = keyof typeof FAMILIES;

export const FONT_FILES = mapValues(FAMILIES, (fileOf) => ({
  normal: resolve(fileOf('400Regular')),
  bold: resolve(fileOf('700Bold')),
}));

const fontOf = memoize((family: Family) => create(readFileSync(FONT_FILES[family].normal)) as Font);

/** Joiners and selectors steer the letters around them, and need no glyph. */
const SEEN = /\P{Default_Ignorable_Code_Point}/gu;

function familyWith(letter: string) {
  const codePoints = Array.from(letter.matchAll(SEEN), ([part]) => part.codePointAt(0) ?? 0);
  return (Object.keys(FAMILIES) as Family[]).find((family) =>
    codePoints.every((codePoint) => fontOf(family).hasGlyphForCodePoint(codePoint)),
  );
}

const letters = new Intl.Segmenter();

/** Parts a text into runs of one font each. A letter that no font has becomes one mark. */
export function inFonts(text: string): { text: string; font: Family }[] {
  if (/^[\n -~\u00a0-\u00ff]*$/.test(text)) return [{ text, font: 'latin' }];
  const runs: ReturnType<typeof inFonts> = [];
  for (const { segment } of letters.segment(text)) {
    const family = segment === '\n' ? 'latin' : familyWith(segment);
    const run = family ? { text: segment, font: family } : { text: '\ufffd', font: 'sans' as const };
    const last = runs.at(-1);
    if (last?.font === run.font) last.text += run.text;
    else runs.push(run);
  }
  return runs;
}
