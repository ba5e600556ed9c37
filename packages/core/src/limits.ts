const MEGABYTE = 1024 * 1024;

/** Text lengths count characters, so an emoji is one. */
export const LIMITS = {
  name: 80,
  title: 120,
  location: 200,
  description: 500,
  unitLabel: 40,
  taxLabel: 20,
  chargeLabel: 40,
  email: 254,
  phone: 40,
  notes: 4000,
  terms: 8000,
  passwordMin: 8,
  passwordMax: 200,
  validityDays: 365,
  lines: 100,
  quantity: 9999,
  measure: '999999.999',
  withholdings: 3,
  instalments: 6,
  daysFromEvent: 730,
  unitPrice: '999999999.99',
  total: '999999999999.99',
  bodyBytes: MEGABYTE,
  logoBytes: 5 * MEGABYTE,
  logoPixels: 50_000_000,
  logoSide: 512,
  priceListBytes: 5 * MEGABYTE,
  priceListUnpackedBytes: 30 * MEGABYTE,
  priceListRows: 5000,
  strokes: 100,
  signaturePoints: 5000,
  eventsPerRequest: 250,
  eventsPerProposal: 5000,
} as const;

/** The box in which a signature's points are measured, whatever the size of the pad. */
export const SIGNATURE_BOX = { width: 1000, height: 400 } as const;
