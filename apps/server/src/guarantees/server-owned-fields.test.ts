import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { line } from '../testing';
import { serverForFile } from '../testing/use-server';

const server = await serverForFile();
const provider = await server.signUp();

const LONG_AGO = '2020-01-01T00:00:00.000Z';
const FORGED = {
  ...Object.fromEntries(['subtotal', 'discount', 'tax', 'total', 'deposit'].map((name) => [name, '1.00'])),
  ...Object.fromEntries(
    ['createdAt', 'sentAt', 'firstViewedAt', 'authorisedAt', 'cancelledAt', 'expiresAt'].map((name) => [
      name,
      LONG_AGO,
    ]),
  ),
  publicToken: 'x'.repeat(32),
  providerId: randomUUID(),
  authorisation: { signerName: 'Nobody' },
  openCount: 7,
};

function expectNothingForged(proposal) {
  for (const [name, value] of Object.entries(FORGED)) expect(proposal[name], name).not.toEqual(value);
}

it("lets no provider's request set a total, a status, a link token or the client's choices", async () => {
  const lines = [line('Menu', '1000', { clientSelected: false, clientQuantity: 9 })];
  const created = await provider.draft({ ...FORGED, status: 'authorised', revision: 9, lines });
  await provider.put(`/proposals/${created.id}`, { ...created, ...FORGED, status: 'authorised', lines });
  const edited = await provider.reload(created);

  for (const proposal of [created, edited]) {
    expectNothingForged(proposal);
    expect(proposal).toMatchObject({ status: 'draft', total: '1160.00', publicToken: created.publicToken });
  }
  expect([created.revision, edited.revision]).toEqual([1, 2]);
});

it("lets no visitor's request set a price, a total or the signature's markup", async () => {
  const sent = await provider.shared();
  const cheap = { ...FORGED, unitPrice: '1.00', lineTotal: '1.00', taxRate: '0', discountRate: '0.99' };
  const lines = sent.lines.map(({ id }) => ({ id, quantity: 1, ...cheap }));
  const visitor = server.visit(sent);

  await visitor.report([
    { type: 'selection_changed', lineId: lines[0].id, selected: true, quantity: 2, ...cheap },
  ]);
  expect((await provider.reload(sent)).total).toBe('2900.00');
  expect((await visitor.sign({ ...cheap, lines, expectedTotal: '2.00' })).status).toBe(409);
  await visitor.sign({
    ...cheap,
    lines,
    totalAtSigning: '2.00',
    signedAt: LONG_AGO,
    signatureSvg: '<script>',
  });

  const signed = await provider.reload(sent);
  expectNothingForged(signed);
  expect(signed.authorisation).toMatchObject({
    totalAtSigning: '1740.00',
    signedAt: signed.authorisedAt,
    signatureSvg: expect.not.stringContaining('script'),
    selectedLinesJson: [{ unitPrice: '1000.00' }, { unitPrice: '500.00' }],
  });
});
