import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { blankOffer, brandSchema, businessCountry, coverOf, DEFAULT_BRAND, photosOnPage } from '..';
import { aLine, anOffer, NOW } from '../testing';

it.each([
  ['https://www.instagram.com/banquetes.sol?hl=es', true],
  ['HTTP://cañón.mx', true],
  ['javascript:alert(1)//a.mx', false],
  ['data:text/html,a.mx', false],
  ['https://banco.mx@other.example', false],
  ['https://a.mx/two words', false],
  ['example.com', false],
])('takes %s as a link: %s', (link, isTaken) => {
  expect(brandSchema.shape.links.safeParse([link]).success).toBe(isTaken);
});

it('starts a proposal with the default greeting', () => {
  expect(blankOffer({ ...DEFAULT_BRAND, defaultGreeting: 'Hola' }, NOW).notes).toBe('Hola');
});

it("prefers the stated country to the time zone's", () => {
  expect(businessCountry({ timeZone: 'America/Tijuana', country: 'US' })).toBe('US');
});

it("shows a proposal's cover in place of the brand's, and each photo once", () => {
  const [ours, theirs, dish] = [randomUUID(), randomUUID(), randomUUID()];
  const brand = { ...DEFAULT_BRAND, coverId: ours, galleryIds: [dish] };
  const offer = anOffer({
    coverId: theirs,
    coverFocus: { x: 0, y: 1 },
    lines: [aLine({ photoIds: [dish] })],
  });

  expect(coverOf(brand, anOffer())?.id).toBe(ours);
  expect(coverOf(brand, offer)).toEqual({ id: theirs, focus: { x: 0, y: 1 } });
  expect(photosOnPage(brand, offer)).toEqual([theirs, dish]);
});
