import { describe, expect, it } from 'vitest';
import { line } from '../testing';
import { LOGO } from '../testing/examples';
import { readPdf } from '../testing/pdf-text';
import { serverForFile } from '../testing/use-server';

const server = await serverForFile();
const provider = await server.signUp({
  legalName: 'Banquetes del Sol, S.A. de C.V.',
  taxId: 'BSO010101AB1',
  paymentDetails: 'Transfer to the usual account',
});
await provider.put('/provider/logo', LOGO);

const ownCopy = ({ id }, { token } = provider) => readPdf(`${server.url}/proposals/${id}/pdf`, token);
const publicCopy = ({ url }, query = '') => readPdf(`${url}/pdf${query}`);
const amountsIn = (text) => new Set(text.match(/\$[\d,]+\.\d\d/g));
const textOf = (html) => html.replace(/<(script|style)\b.*?<\/\1>|<[^>]*>/gs, ' ');

const PRICING = {
  headcount: { label: 'Guests', value: 150, min: 80, max: 200 },
  ...{ discountAmount: '100', serviceRate: '0.1', depositRate: '0.3' },
  withholdings: [{ label: 'IVA', rate: '2/3', of: 'tax' }],
  instalments: [{ rate: '0.4', dueDate: '2027-04-12' }],
};
const longLines = (count) =>
  Array.from({ length: count }, (_, index) =>
    line(`Item ${index} ${'with a long name '.repeat(4)}`.trim(), `${1000 + index}.37`, {
      section: `Section ${Math.floor(index / 40)}`,
      descriptionSnapshot: `${'Words that go on. '.repeat(26)}End of ${index}.`,
      perHeads: index % 3 === 0 ? 10 : null,
      preselected: index % 7 !== 6,
    }),
  );

describe.each(['en-US', 'es-MX'])('in %s', (locale) => {
  it.each([1, 100])("has exactly the page's amounts with %i lines, open and signed", async (count) => {
    const sent = await provider.shared({ ...PRICING, locale, lines: longLines(count) });
    for (const isSigned of [false, true]) {
      if (isSigned) await server.visit(sent).sign({ headcount: 150 });
      const onPage = amountsIn(textOf((await server.visit(sent).page()).body));
      expect(onPage.size).toBeGreaterThan(count);
      expect(amountsIn((await publicCopy(sent)).text)).toEqual(onPage);
    }
  });
});

it('splits no row, and repeats the heading on each page', async () => {
  const { pages } = await publicCopy(await provider.shared({ ...PRICING, lines: longLines(100) }));
  expect(pages.length).toBeGreaterThan(5);
  for (const page of pages.map((text) => text.replace(/\s+/g, ' ')).filter((text) => text.includes('Item'))) {
    const numbers = (pattern) => [...page.matchAll(pattern)].map(([, number]) => number);
    expect(numbers(/End of (\d+)/g)).toEqual(numbers(/Item (\d+)/g));
    expect(page).toMatch(/(Section \d|Options not taken).*Item/);
  }
});

it('names the business, the number and the link, sets apart what is not taken, and holds nothing private', async () => {
  const sent = await provider.shared({
    clientEmail: 'private@example.com',
    privateNotes: 'private note',
    terms: 'Half in advance.',
    lines: [line('Menu', '1000', { unitCost: '654.32' }), line('Bar', '500', { preselected: false })],
  });
  const { text, bytes, headers, info } = await publicCopy(sent);
  const reference = `${sent.number}`.padStart(4, '0');

  expect(text).toMatch(
    new RegExp(
      `Banquetes del Sol.*BSO010101AB1.*Proposal ${reference} · Version 1.*Menu.*Total.*not taken.*Bar.*Half in advance`,
    ),
  );
  expect(text).toContain(sent.url);
  expect(text).not.toMatch(/private|654\.32|usual account/);
  expect(headers.get('content-disposition')).toBe(`inline; filename="Proposal-${reference}-v1.pdf"`);
  expect(bytes.toString('latin1') + info()).not.toMatch(/sales.?proposal|pdfmake|pdfkit/i);
});

it("gives the signature and e-mail to the provider and the signer's own key, and to nobody else", async () => {
  const copyKey = 'k'.repeat(32);
  const sent = await provider.shared();
  await server.visit(sent).open();
  await server.visit(sent).sign({ copyKey });
  await server.visit(sent).sign({ copyKey: 'x'.repeat(32), signerName: 'Too Late' });
  const { fingerprint } = (await provider.reload(sent)).authorisation;

  const copies = [await ownCopy(sent), await publicCopy(sent, `?copy=${copyKey}`)];
  const others = [
    await publicCopy(sent),
    await publicCopy(sent, `?copy=${'x'.repeat(32)}`),
    await publicCopy(sent, '?copy='),
  ];
  for (const { text } of [...copies, ...others])
    expect(text).toMatch(
      new RegExp(`usual account.*Signed by.*Sent .*First opened .*America/Mexico_City.*${fingerprint}`),
    );
  for (const { text } of copies) expect(text).toContain('firma@example.com');
  for (const { text } of others) expect(text).toMatch(/^(?!.*firma@).*The signature is in the business/);
});

it('draws a signed one from the agreement, whatever the business is called later', async () => {
  const renamed = await server.signUp({ taxId: 'OLD010101AB1' });
  const sent = await renamed.shared();
  await server.visit(sent).sign();
  await renamed.put('/provider', { businessName: 'Another name', taxId: 'NEW010101AB1', taxRate: '0.08' });
  expect((await publicCopy(sent)).text).toMatch(
    /^(?!.*(Another|NEW01)).*Banquetes del Sol.*OLD010101AB1.*1,740\.00/,
  );
});

it("tells an amendment's client to subtract what they have paid", async () => {
  const first = await provider.shared({ depositRate: '0.5' });
  await server.visit(first).sign();
  const { id } = await provider.post('/proposals', { amends: first.id });
  expect((await ownCopy({ id })).text).toContain('Subtract anything you already paid');
  expect((await ownCopy(first)).text).not.toContain('Subtract');
});

it('marks a draft, an empty one too, and gives a closed link none', async () => {
  const [draft, cancelled, expired] = [
    await provider.post('/proposals'),
    await provider.shared(),
    await provider.shared(),
  ];
  await provider.post(`/proposals/${cancelled.id}/cancel`);
  expect((await ownCopy(draft)).text).toContain('Proposal · Draft');
  expect((await ownCopy(cancelled)).text).toMatch(/^(?!.*http).*Cancelled/);

  server.clock.advanceDays(20);
  for (const url of [cancelled.url, expired.url, `${server.url}/p/${draft.publicToken}`])
    expect((await publicCopy({ url })).status).toBe(410);
});

it.each([
  ['₹1 ₡2 ₲3 ₦4', '₹1 ₡2 ₲3 ₦4'],
  ['林美 Núñez さくら 김민준 Ωμέγα Łódź', '林美 Núñez さくら 김민준 Ωμέγα Łódź'],
  ['Lulú 🎉 y Cía', 'Lulú 🎉 y Cía'],
  ['Aa \u{13000}\u200f Bb', 'Aa \ufffd Bb'],
  ['<b>{n}</b> \\ (x)', '<b>{n}</b> \\ (x)'],
])('prints %s as %s', async (typed, printed) => {
  const sent = await provider.shared({ clientName: typed, lines: [line(typed, '485')] });
  const { text } = await publicCopy(sent);
  expect(text).toContain(`Client ${printed} `);
  expect(text).toContain(`${printed} $485.00`);
});

// Poppler reads right-to-left text back by where it stands on the page.
it.each(['دار الورد', 'דוד בן יוסף'])('sets the words of %s from right to left', async (clientName) => {
  const { text } = await publicCopy(await provider.shared({ clientName }));
  expect(text.normalize('NFKC')).toContain(clientName);
});

it('keeps every word of texts at their limits', async () => {
  // Letters that the link's random token cannot hold.
  const sent = await provider.shared({
    title: 'Ж'.repeat(120),
    terms: `${'Clause after clause. '.repeat(370)}Last clause.`,
    lines: [
      line('Menu', '999999999.99', { quantity: 800, descriptionSnapshot: `${'ñu\n'.repeat(160)}Last.` }),
    ],
  });
  const { text } = await publicCopy(sent);
  expect([text.match(/Ж/g).length, text.match(/after/g).length, text.match(/ñu/g).length]).toEqual([
    120, 370, 160,
  ]);
  expect(text).toMatch(/\$799,999,999,992\.00.*Last\..*Last clause\./);
});

it.each([
  ['America/Mexico_City', 'letter'],
  ['Europe/Madrid', 'A4'],
])('uses the paper of a business in %s', async (timeZone, paper) => {
  const local = await server.signUp({ timeZone });
  expect((await ownCopy(await local.draft(), local)).info()).toContain(`(${paper})`);
});
