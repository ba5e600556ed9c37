import {
  catalogueCsv,
  LIMITS,
  LOCALES,
  roundAmount,
  SERVICE_DEFAULTS,
  serviceIdentity,
} from '@sales-proposal/core';
import { SEEDED } from '@sales-proposal/core/testing';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { read } from './testing/read';

const AWKWARD = [
  '007',
  '1-2',
  '3/4',
  '=SUM(A1)',
  "'=1",
  '---',
  'Total',
  'Nombre',
  'Precio',
  'TRUE',
  '500',
  '2027',
];

const text = (maxLength) =>
  fc
    .oneof(
      fc.constantFrom(...AWKWARD, '🎉'.repeat(maxLength)),
      fc.string({ unit: fc.constantFrom(...`=+-@'",;|$.\t\r\n \u2060añÉ林🎉01`), maxLength }),
    )
    .map((value) => value.trim())
    .filter(Boolean);

const service = fc.record({
  name: text(LIMITS.name),
  cents: fc.bigInt(0n, 99_999_999_900n),
  unitLabel: fc.option(text(LIMITS.unitLabel)),
  description: fc.option(text(LIMITS.description)),
  defaultSelected: fc.boolean(),
  required: fc.boolean(),
  quantityFixed: fc.boolean(),
  minQuantity: fc.option(fc.integer({ min: 1, max: LIMITS.quantity })),
  archived: fc.boolean(),
  category: fc.option(text(LIMITS.name), { nil: undefined }),
  photoIds: fc.option(fc.uniqueArray(fc.uuid(), { minLength: 1, maxLength: LIMITS.photos }), {
    nil: undefined,
  }),
  costCents: fc.option(fc.bigInt(0n, 99_999_999_900n)),
  perHeads: fc.option(fc.integer({ min: 1, max: LIMITS.quantity })),
});

it.each(LOCALES)('imports any %s export unchanged', async (locale) => {
  const catalogue = fc.uniqueArray(service, { minLength: 1, selector: serviceIdentity });
  await fc.assert(
    fc.asyncProperty(catalogue, fc.constantFrom('MXN', 'CLP', 'EUR'), async (generated, currency) => {
      const services = generated.map(({ cents, costCents, ...rest }) => ({
        ...rest,
        unitPrice: roundAmount(`${cents}e-2`, currency),
        unitCost: costCents === null ? undefined : roundAmount(`${costCents}e-2`, currency),
      }));
      const { rows } = await read(
        catalogueCsv(
          services.map((each) => ({
            ...each,
            unitCost: each.unitCost ?? null,
            photoIds: each.photoIds ?? [],
          })),
          locale,
          currency,
        ),
        { currency },
      );
      expect(rows.map(({ line, settings, ...row }) => ({ ...row, ...settings }))).toEqual(services);
    }),
    SEEDED,
  );
});

const exported = catalogueCsv(
  [{ ...SERVICE_DEFAULTS, name: 'DJ', unitPrice: '4500.00', minQuantity: 3 }],
  'en-US',
  'MXN',
);

it('warns when an export comes back under another currency', async () => {
  expect((await read(exported, { currency: 'USD' })).rows[0].note).toContain('“4500.00 MXN”');
});

it('names a setting that was edited into something unreadable', async () => {
  expect((await read(exported.replace(',No', ',Maybe'))).rows[0].problem).toBe('“Maybe” should be Yes or No');
  expect((await read(exported.replace(',3,', ',0,'))).rows[0].problem).toContain('“0”');
});

it('reads an export of 0.1.0, which says nothing of guests', async () => {
  const old =
    'Name,Price,Currency,Unit,Description,Preselected,Required,Fixed quantity,Minimum quantity,Archived\nDJ,1.00,MXN,,,No,Yes,No,,No';
  const { rows } = await read(old);
  expect(rows[0].settings).toMatchObject({ required: true });
  expect(rows[0].settings).not.toHaveProperty('perHeads');
});
