import { expect, it } from 'vitest';
import { blocksIn, partsOf } from './rich-text';

it('makes a list of the lines that start with a dash or a bullet', () => {
  expect(blocksIn('Five hours.\r\n\n- Tequila\n\n•Mezcal\n-Beer\n-5% on Mondays\n\nAsk us\n-')).toEqual([
    { paragraph: 'Five hours.' },
    { items: ['Tequila', 'Mezcal', 'Beer'] },
    { paragraph: '-5% on Mondays\n\nAsk us\n-' },
  ]);
});

it.each([
  ['See https://example.com/menu?a=1.', ['https://example.com/menu?a=1']],
  ['(www.example.mx), or example.com.mx/bodas!', ['https://www.example.mx', 'https://example.com.mx/bodas']],
  ['(http://example.org/Mole_(salsa))', ['http://example.org/Mole_(salsa)']],
  ['hola@example.com, @example.mx, S.A. de C.V., 12.5 m, listo.Gracias', []],
  ['javascript:alert(1)//example.com https://banco.mx@other.example', []],
])('links the addresses in "%s", and keeps its text', (text, links) => {
  const parts = partsOf(text);
  expect(parts.flatMap((part) => part.href ?? [])).toEqual(links);
  expect(parts.map((part) => part.text ?? part).join('')).toBe(text);
});
