import { isUtf8 } from 'node:buffer';
import type { ProblemCode } from '@sales-proposal/core';
import { Unreadable } from '../unreadable';

const IMAGE_SIGNATURE = /^(\x89PNG|\xff\xd8\xff|GIF8[79]a|RIFF....WEBP|....ftyp(hei|mif|avif))/s;

/** Files that people pick by mistake, each of which needs its own advice. */
const WRONG_KINDS: [RegExp, ProblemCode][] = [
  [/^\xd0\xcf/, 'price_list_old_excel'],
  [/^%PDF-/, 'price_list_pdf'],
  [IMAGE_SIGNATURE, 'price_list_image'],
  [/^(\xef\xbb\xbf)?\s*(<(!doctype|\?xml|html|table)|\{\\rtf|(\[\s*)?\{\s*")/i, 'price_list_markup'],
];

export const isZip = (file: Buffer) => file.toString('latin1', 0, 4) === 'PK\x03\x04';

export function decodeText(file: Buffer): string {
  const start = file.toString('latin1', 0, 32);
  const wrongKind = WRONG_KINDS.find(([signature]) => signature.test(start));
  if (wrongKind) throw new Unreadable(wrongKind[1]);
  if (!isUtf8(file) || file.includes(0)) throw new Unreadable('price_list_not_utf8');
  return new TextDecoder().decode(file);
}
