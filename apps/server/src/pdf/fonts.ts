import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

const fileOf = (weight: string) =>
  createRequire(import.meta.url).resolve(`@expo-google-fonts/noto-sans/${weight}/NotoSans_${weight}.ttf`);

/** Noto Sans has every currency sign, and Latin, Greek and Cyrillic. A PDF embeds only the letters that it uses. */
export const FONT_FILES = { normal: fileOf('400Regular'), bold: fileOf('700Bold') };

const font = create(readFileSync(FONT_FILES.normal)) as Font;

const UNSEEN = /[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}\p{Cf}\p{Cc}\p{M}]/u;

/** A letter that the font lacks becomes one mark, and an emoji nothing, so that neither disturbs its neighbours. */
export const printable = (text: string) =>
  text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Zs}\u00a0]|\t/gu, ' ')
    .replace(/[^\n -~]/gu, (character) => {
      if (/\p{Cf}/u.test(character)) return '';
      if (font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)) return character;
      return UNSEEN.test(character) ? '' : '\ufffd';
    });
