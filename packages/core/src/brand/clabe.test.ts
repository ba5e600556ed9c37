import { expect, it } from 'vitest';
import { clabesIn, formatClabe } from '..';

const CLABE = '999180000000012346';

it.each([CLABE, formatClabe(CLABE), formatClabe(CLABE).replaceAll(' ', '-'), `${CLABE} 30`])(
  'finds the CLABE in "%s", and no card or phone number',
  (written) => {
    const text = `Card 4000 0000 0000 0002\nCLABE: ${written}.\nTel. 442 123 4567`;
    expect(clabesIn(text)).toEqual([{ digits: CLABE, isValid: true }]);
  },
);

it('catches every slip in one digit', () => {
  const slips = [...CLABE].flatMap((digit, at) =>
    [...'0123456789'.replace(digit, '')].map((other) => [...CLABE].with(at, other).join('')),
  );
  expect(clabesIn(slips.join('\n')).map(({ isValid }) => isValid)).toEqual(Array(162).fill(false));
});
