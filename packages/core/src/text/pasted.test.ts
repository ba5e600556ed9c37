import { expect, it } from 'vitest';
import { field, isEmail, offerSchema, sharingProblems } from '..';
import { anOffer, NOW } from '../testing';

it("stores Word's bullets and line breaks as ordinary ones", () => {
  expect(field.optionalText(100).parse('Includes:\v\uf0b7 Tables\v\uf0a7 Chairs\v')).toBe(
    'Includes:\n• Tables\n• Chairs',
  );
});

it('keeps the invisible marks that emoji and other scripts are written with', () => {
  const text = '👩\u200d🍳 می\u200cخواهم';
  expect(field.text(100).parse(text)).toBe(text);
});

it.each(['ventas@example.com\u200b', '\u202a ventas@example.com \u202c', '\u200eventas@exam\u00adple.com'])(
  'takes the pasted e-mail %j without its marks',
  (pasted) => {
    expect(isEmail(pasted)).toBe(true);
    expect(field.email.parse(pasted)).toBe('ventas@example.com');
    expect(field.optionalEmail.parse(pasted)).toBe('ventas@example.com');
  },
);

it("drops the marks from a client's contacts", () => {
  const offer = anOffer({
    clientEmail: 'ventas@example.com\u200b',
    clientPhone: '\u202a55 5555 0101\u202c',
  });
  expect(sharingProblems(offer, NOW)).not.toHaveProperty('clientEmail');
  expect(offerSchema.parse(offer)).toMatchObject({
    clientEmail: 'ventas@example.com',
    clientPhone: '55 5555 0101',
  });
  expect(field.optionalEmail.parse('\u200b')).toBeNull();
});
