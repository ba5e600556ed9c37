import { randomUUID } from 'node:crypto';
import { choose, initialSelection, ledgerRows, paymentRows, price, formatDate } from '@sales-proposal/core';
import { aLine, anOffer, SEEDED } from '@sales-proposal/core/testing';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverWithPhones } from '@/testing/sync/setup';
import { applyEdit } from './pricing-actions';
import { NO_TYPING } from './typing';

const server = await serverWithPhones();

const start = (fields) => ({ offer: anOffer(fields), typing: NO_TYPING });
const edit = (draft, action) => applyEdit(draft, action, 'en-US');
const rates = ({ offer }) => [offer.depositRate, ...offer.instalments.map(({ rate }) => rate)];
const instalments = (...shares) => shares.map((rate) => ({ label: null, rate, dueDate: null }));

test('an amount off that the subtotal falls below waits as text, and returns when it fits', () => {
  const [small, large] = [aLine({ unitPrice: '100.00' }), aLine({ unitPrice: '9000.00' })];
  const without = edit(start({ lines: [small, large], discountAmount: '5000.00' }), {
    type: 'removeLine',
    id: large.id,
  });
  expect(without).toMatchObject({
    offer: { lines: [small], discountAmount: null },
    typing: {
      mistyped: { discountAmount: { text: '5,000.00', message: 'The discount is more than the subtotal' } },
    },
  });
  const undone = edit(without, { type: 'addLines', lines: [large], order: [small.id, large.id] });
  expect([undone.offer.discountAmount, undone.typing]).toEqual(['5000.00', NO_TYPING]);
  expect(edit(undone, { type: 'setDiscount', amount: '9100.01' })).toEqual({
    refusal: 'The discount is more than the subtotal',
  });
});

test('the last payment of a full schedule gives and takes', () => {
  const full = start({ depositRate: '0.3', instalments: instalments('0.4', '0.3') });
  expect(rates(edit(full, { type: 'setDeposit', rate: '0.5' }))).toEqual(['0.5', '0.4', '0.1']);
  expect(rates(edit(full, { type: 'addInstalment' }))).toEqual(['0.3', '0.4', '0.15', '0.15']);
  expect(edit(full, { type: 'setDeposit', rate: '0.7' }).refusal).toBe(
    'The payments add up to more than 100%',
  );
});

test('an offer that came with a problem can still be edited', () => {
  const faulty = start({ depositRate: '0.9', instalments: instalments('0.4') });
  expect(edit(faulty, { type: 'setDetails', details: { title: 'New' } }).offer.title).toBe('New');
});

const decimal = (max, digits) =>
  fc.integer({ min: 1, max }).map((whole) => (whole / 10 ** digits).toFixed(digits));
const rate = fc.integer({ min: 1, max: 6000 }).map((whole) => String(whole / 10_000));
const someLine = fc
  .record({
    unitPrice: decimal(999_999, 2),
    preselected: fc.boolean(),
    basis: fc.oneof(
      fc.record({ quantity: fc.integer({ min: 1, max: 30 }) }),
      fc.record({ perHeads: fc.integer({ min: 1, max: 15 }) }),
      fc.record({ measure: fc.record({ amount: decimal(99_999, 3), rate: decimal(99_999, 2) }) }),
    ),
  })
  .map(({ basis, ...fields }) => aLine({ ...fields, ...basis }));
const withholding = fc.record({
  label: fc.constant('ISR'),
  rate: fc.oneof(rate, fc.constant('2/3')),
  of: fc.constantFrom('net', 'tax'),
});
const action = (type, fields) => fc.record({ type: fc.constant(type), ...fields });
const someAction = fc.oneof(
  action('setDiscount', { amount: decimal(999_999, 2) }),
  action('setDiscount', { rate }),
  action('setDeposit', { rate }),
  action('addInstalment', {}),
  action('changeInstalment', { index: fc.nat(1), changes: fc.record({ rate, daysFromEvent: fc.nat(60) }) }),
  action('setPricing', { pricing: fc.record({ serviceRate: rate }) }),
  action('setPricing', { pricing: fc.record({ taxRate: rate, pricesIncludeTax: fc.boolean() }) }),
  action('setPricing', { pricing: fc.record({ withholdings: fc.array(withholding, { maxLength: 3 }) }) }),
  action('convert', { currency: fc.constantFrom('USD', 'CLP'), rate: decimal(99_999, 3) }),
  action('removeLine', { place: fc.nat(5) }),
);

/** Fills in what an action needs to know of the offer. */
const aimedAt = ({ currency, lines }, { rate, place, ...given }) =>
  given.type === 'convert'
    ? {
        ...given,
        exchange: { base: given.currency, quote: currency, rate },
        catalogue: { currency: 'MXN', services: [] },
      }
    : { ...given, rate, id: lines.slice(1)[place]?.id };

test('whatever the wizard lets through, the server accepts, and app, page and server agree to the cent', async () => {
  const { account, phone } = await server.provider();
  const lines = fc.array(someLine, { minLength: 1, maxLength: 6 });
  const actions = fc.array(someAction, { minLength: 4, maxLength: 14 });
  const property = fc.asyncProperty(
    lines,
    actions,
    fc.integer({ min: 1, max: 300 }),
    async (drawn, edits, heads) => {
      const wizard = await phone.openWizard(randomUUID());
      const first = { ...drawn[0], preselected: true };
      let draft = {
        offer: {
          ...wizard.offer,
          ...{ clientName: 'Hacienda Norte', eventDate: '2030-06-12', lines: [first, ...drawn.slice(1)] },
          headcount: { label: 'Guests', value: 150, min: 1, max: 300 },
        },
        typing: NO_TYPING,
      };
      for (const each of [{ type: 'setDetails', details: { title: 'Job' } }, ...edits]) {
        const next = edit(draft, aimedAt(draft.offer, each));
        if (!next.refusal) draft = next;
      }
      const { offer } = draft;
      await wizard.finish(offer);
      await phone.sync();
      expect(await phone.entries()).toEqual([]);

      const sent = await account.post(`/proposals/${wizard.id}/share`);
      const visitor = server.visit(sent);
      await visitor.report([{ type: 'selection_changed', headcount: heads }]);
      const { lines: priced, ...inApp } = price(
        offer,
        choose(offer, initialSelection(offer), { headcount: heads }),
      );
      const onServer = await account.reload(sent);
      expect(onServer).toMatchObject(inApp);

      const shown = (await visitor.page()).body
        .replace(/<(script|style)\b.*?<\/\1>/gs, '')
        .replace(/&nbsp;/g, '\u00a0');
      for (const { value } of [
        ...ledgerRows(offer, inApp, 'en-US'),
        ...paymentRows(offer, inApp, 'en-US', formatDate),
      ])
        expect(shown).toContain(value);

      const chosen = priced.flatMap(({ line, selected, quantity }) =>
        selected ? { id: line.id, quantity } : [],
      );
      expect(
        (await visitor.sign({ lines: chosen, headcount: heads, expectedTotal: inApp.total })).status,
      ).toBe(200);
      await phone.sync();
      expect(await phone.proposal(wizard.id)).toMatchObject({ status: 'authorised', ...inApp });
    },
  );
  await fc.assert(property, { ...SEEDED, numRuns: 30 });
});
