import type { Content, ContentText, CustomTableLayout } from 'pdfmake/interfaces';
import { inFonts } from './fonts';
import { inPageOrder } from './right-to-left';

export const MUTED = '#5C5C5C';
const HAIRLINE = '#D9D9D9';

/** Leaves one kind of line break and of space, and no control characters but the joiners of emoji and scripts. */
const plain = (value: string) =>
  value
    .normalize('NFC')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/[^\P{Zs}\u00a0]|\t/gu, ' ')
    .replace(/(?![\n\u200c\u200d])[\p{Cf}\p{Cc}]/gu, '');

/** Every text enters a document through here. */
export const text = (value: string, look: Omit<ContentText, 'text'> = {}): ContentText => ({
  text: inFonts(inPageOrder(plain(value))),
  ...look,
});

export const small = (value: string | null | undefined): Content[] =>
  value ? [text(value, { fontSize: 8.5, color: MUTED })] : [];

export const RULED: CustomTableLayout = {
  hLineWidth: (index) => (index === 0 ? 0 : 0.5),
  hLineColor: () => HAIRLINE,
  vLineWidth: () => 0,
  paddingLeft: () => 0,
  paddingRight: () => 0,
  paddingTop: () => 4,
  paddingBottom: () => 4,
};

export const SECTION_GAP: [number, number, number, number] = [0, 18, 0, 0];

/** Prose under a heading that is never left alone at the foot of a page. */
export function prose(
  heading: string,
  body: string | null,
  { color, width }: { color: string; width: number },
): Content[] {
  if (!body) return [];
  const table = { headerRows: 1, keepWithHeaderRows: 1, widths: [width] };
  const paragraphs = body.split(/\r\n?|\n/).map((paragraph) => [text(paragraph || ' ')]);
  return [
    {
      table: { ...table, body: [[text(heading, { bold: true, fontSize: 11, color })], ...paragraphs] },
      layout: {
        ...RULED,
        hLineWidth: () => 0,
        paddingTop: () => 0,
        paddingBottom: (index) => (index === 0 ? 4 : 0),
      },
      margin: SECTION_GAP,
    },
  ];
}
