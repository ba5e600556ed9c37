import { expect, it } from 'vitest';
import { line, STROKES } from '../testing';
import { serverForFile } from '../testing/use-server';

const server = await serverForFile();
const provider = await server.signUp({ businessName: 'Fiestas Lulú 🎉' });

it('keeps all that the client agreed to, and no later event changes it', async () => {
  const sent = await provider.shared({ terms: 'Half in advance.' });
  const [menu, bar] = sent.lines;
  const visitor = server.visit(sent);
  const { body } = await visitor.sign({
    signerName: '林美 Núñez',
    lines: [{ id: menu.id, quantity: 2 }],
    expectedTotal: '2320',
    strokes: [...STROKES, [[600, 50]]],
  });
  expect(body).toEqual({ signerName: '林美 Núñez', totalAtSigning: '2320.00', signedAt: expect.any(String) });
  await visitor.report([{ type: 'selection_changed', lineId: bar.id, selected: true, quantity: 9 }]);

  expect(await provider.reload(sent)).toMatchObject({
    status: 'authorised',
    total: '2320.00',
    authorisation: {
      signerEmail: 'firma@example.com',
      signatureSvg: expect.stringContaining('M100 200L300 120L520 260h0M600 50h0'),
      selectedLinesJson: [{ nameSnapshot: 'Menu', unitPrice: '1000.00', quantity: 2, lineTotal: '2000.00' }],
      agreement: {
        businessName: 'Fiestas Lulú 🎉',
        title: 'Garden wedding',
        terms: 'Half in advance.',
        tax: '320.00',
      },
    },
  });
});

it.each([
  [{ strokes: [] }, 'Please sign'],
  [
    {
      strokes: [
        [
          [5, 5],
          [5, 5],
        ],
      ],
    },
    'Please sign',
  ],
  [
    {
      strokes: [
        [
          [5, 5],
          [1001, 5],
        ],
      ],
    },
    'Must be 1000 or less',
  ],
  [{ signerName: ' A ' }, 'Use at least 2 characters'],
  [{ signerEmail: 'firma@' }, 'Enter an e-mail address such as name@example.com'],
  [{ lines: [] }, 'Choose at least one service'],
])('saves nothing for %j', async (fields, message) => {
  const sent = await provider.shared();
  expect(await server.visit(sent).sign(fields)).toMatchObject({ status: 400, body: { message } });
  expect(await provider.reload(sent)).toEqual(sent);
});

it('enforces required lines, ranges and choose-one groups', async () => {
  const sent = await provider.shared({
    taxRate: null,
    lines: [
      line('Travel', '1', { required: true }),
      line('Basic', '10', { groupName: 'Package', maxQuantity: 2 }),
      line('Premium', '100', { groupName: 'Package' }),
    ],
  });
  const sign = async (expectedTotal, ...quantities) => {
    const lines = sent.lines
      .map(({ id }, index) => ({ id, quantity: quantities[index] }))
      .filter((each) => each.quantity);
    return (await server.visit(sent).sign({ lines, expectedTotal })).status;
  };
  expect([
    await sign('10', 0, 1, 0),
    await sign('12', 2, 1, 0),
    await sign('31', 1, 3, 0),
    await sign('1', 1, 0, 0),
    await sign('111', 1, 1, 1),
  ]).toEqual(Array(5).fill(400));
  expect(await sign('101', 1, 0, 1)).toBe(200);
});

it('asks again when the total or the revision is not what the client saw', async () => {
  const sent = await provider.shared({ clientEmail: 'private@example.com' });
  const visitor = server.visit(sent);
  expect(await visitor.sign({ expectedTotal: '1.00' })).toMatchObject({
    status: 409,
    body: { total: '1740.00', revision: 1 },
  });

  const [menu, bar] = sent.lines;
  await provider.put(`/proposals/${sent.id}`, { ...sent, lines: [{ ...menu, unitPrice: '2000' }, bar] });
  const lines = [
    { id: menu.id, quantity: 2 },
    { id: bar.id, quantity: 1 },
  ];
  const { status, body } = await visitor.sign({ lines, expectedTotal: '2900.00' });
  expect({ status, ...body }).toMatchObject({
    status: 409,
    total: '5220.00',
    revision: 2,
    lines: [{ unitPrice: '2000.00', clientQuantity: 2 }, {}],
  });
  expect(JSON.stringify(body)).not.toContain('private@example.com');
  expect((await visitor.sign({ lines, expectedTotal: body.total, revision: body.revision })).status).toBe(
    200,
  );
});

it("asks again with the provider's corrected quantity, not the one on the stale page", async () => {
  const sent = await provider.shared({
    taxRate: null,
    lines: [line('Menu', '485', { quantity: 100 }), line('Bar', '500')],
  });
  const [menu, bar] = sent.lines;
  await provider.put(`/proposals/${sent.id}`, { ...sent, lines: [{ ...menu, quantity: 150 }, bar] });
  const { body } = await server
    .visit(sent)
    .sign({ lines: [{ id: menu.id, quantity: 100 }], expectedTotal: '48500' });
  expect(body).toMatchObject({
    total: '72750.00',
    lines: [{ clientQuantity: 150 }, { clientSelected: false }],
  });
});

it('gives every repeat the first result', async () => {
  const sent = await provider.shared();
  const replies = await Promise.all([server.visit(sent).sign(), server.visit(sent).sign()]);
  replies.push(await server.visit(sent).sign({ signerName: 'Somebody else' }));
  expect(replies.map((reply) => reply.body)).toEqual(
    Array(3).fill({ ...replies[0].body, signerName: 'Hacienda Norte' }),
  );
  expect((await provider.get(`/proposals/${sent.id}/events`)).items).toMatchObject([{ type: 'authorised' }]);
});

it('tells a retry of the signing on record from any other', async () => {
  const sent = await provider.shared({ lines: [line('Menu', '500'), line('Bar', '500')] });
  const [menu, bar] = sent.lines.map(({ id }) => ({ lines: [{ id, quantity: 1 }], expectedTotal: '580' }));
  const outcomes = [];
  for (const fields of [
    menu,
    menu,
    bar,
    { ...menu, signerName: 'Somebody else' },
    { ...menu, signerEmail: 'otra@example.com' },
    { ...menu, strokes: [...STROKES, ...STROKES] },
  ])
    outcomes.push((await server.visit(sent).sign(fields)).headers.get('signing-outcome'));
  expect(outcomes).toEqual(['kept', 'kept', ...Array(4).fill('discarded')]);
});

it('records the group that each line was chosen from', async () => {
  const sent = await provider.shared({
    lines: [
      line('Basic', '10', { groupName: 'Package' }),
      line('Travel', '1', { groupName: 'Package', required: true }),
    ],
  });
  await server.visit(sent).sign();
  expect((await provider.reload(sent)).authorisation.selectedLinesJson).toMatchObject([
    { groupName: 'Package' },
    { groupName: null },
  ]);
});

it('signs through the last second of validity in Mexico City, and the signed page outlives it', async () => {
  server.clock.stopAt('2027-03-21T05:59:59Z');
  const own = await server.signUp();
  const [inTime, late] = [
    server.visit(await own.shared({ validUntil: '2027-03-20' })),
    server.visit(await own.shared({ validUntil: '2027-03-20' })),
  ];
  expect([(await inTime.sign()).status, (await late.page()).status]).toEqual([200, 200]);
  server.clock.stopAt('2027-03-21T06:00:00Z');
  expect(
    [await late.sign(), await late.open(), await late.page(), await inTime.page()].map(
      (reply) => reply.status,
    ),
  ).toEqual([410, 410, 410, 200]);
});
