import { brandAsTyped, brandResolver } from './brand-form';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US', regionCode: 'US' }] }));

const brand = {
  ...require('@sales-proposal/core').DEFAULT_BRAND,
  businessName: 'Estudio Cinco',
  taxRate: '16',
  defaultValidityDays: '15',
  contactPhone: '33 1234 5678',
};

it.each([
  ['America/Mexico_City', '+52 33 1234 5678'],
  ['America/Chicago', '+1 331 234 5678'],
])('reads the phone of a business in %s as %s, on a phone set to US English', async (timeZone, phone) => {
  const { values } = await brandResolver({ ...brand, timeZone }, undefined, { fields: {} });
  expect(values.contactPhone).toBe(phone);
});

const read = (typed) => brandResolver({ ...brand, ...typed }, undefined, { fields: {} });

it('reads the phone in the chosen country, whatever the time zone', async () => {
  expect((await read({ country: 'US' })).values.contactPhone).toBe('+1 331 234 5678');
});

it('completes links, drops empty and repeated ones, and names the row of a wrong one', async () => {
  const { values } = await read({
    links: [' example.com/a ', '', 'https://example.com/a', 'http://example.org'],
  });
  expect(values.links).toEqual(['https://example.com/a', 'http://example.org']);
  const { errors } = await read({ links: ['', '@estudio', 'javascript:alert(1)', 'hola@example.com'] });
  expect(Object.keys(errors.links)).toEqual(['1', '2', '3']);
});

it('previews what is valid, and the saved value of what is not yet', () => {
  const saved = { ...brand, taxRate: null, primaryColor: '#7A2E3B' };
  const typed = { ...brand, businessName: '', primaryColor: '#12', about: 'Since 1998' };
  expect(brandAsTyped(saved, typed)).toMatchObject({
    businessName: 'Estudio Cinco',
    primaryColor: '#7A2E3B',
    about: 'Since 1998',
    taxRate: '0.16',
  });
});
