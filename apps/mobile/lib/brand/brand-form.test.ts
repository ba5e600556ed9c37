import { brandResolver } from './brand-form';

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
