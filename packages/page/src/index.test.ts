import { createHash } from 'node:crypto';
import { brotliCompressSync, constants } from 'node:zlib';
import { freezeAgreement, readAgreement } from '@sales-proposal/core';
import { aLine, aProposal, NOW, SEEDED } from '@sales-proposal/core/testing';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  renderExpiredPage,
  renderNoticePage,
  renderPreviewPage,
  renderProposalPage,
  renderSignedPage,
} from '.';
import { contentSecurityPolicy } from './policy';
import { aBrand, aPublicProposal, LINK } from './testing/samples';

const proposalPage = (fields = {}, brand = {}, link = {}) =>
  renderProposalPage({ brand: aBrand(brand), proposal: aPublicProposal(fields), ...LINK, ...link });

function signedPage(fields = {}, page = {}) {
  const frozen = freezeAgreement(
    { ...aProposal({ locale: 'en-US', ...fields }), businessName: 'Cocina del Sol' },
    { signerName: 'Hacienda Norte', signedAt: NOW },
  );
  return renderSignedPage({ brand: aBrand(), agreement: readAgreement(frozen), ...LINK, ...page });
}

const withoutCode = (html) => html.replace(/<(script|style)\b.*?<\/\1>/gs, '');
const textOf = (html) => withoutCode(html).replace(/(<[^>]*>|\s)+/g, ' ');

describe('the proposal page', () => {
  it('shows a ledger that adds up before any script runs', () => {
    const lines = [aLine({ unitPrice: '1000.00', quantity: 2 }), aLine({ preselected: false })];
    expect(
      textOf(proposalPage({ lines, taxRate: '0.16', discountRate: '0.1', depositRate: '0.5' })),
    ).toContain(
      'Subtotal $2,000.00 Discount 10% −$200.00 IVA 16% $288.00 Total · MXN $2,088.00 Deposit 50% $1,044.00',
    );
  });

  it('speaks Spanish, dates and included tax too', () => {
    const html = proposalPage({ locale: 'es-MX', pricesIncludeTax: true, eventDate: '2027-03-20' });
    expect(html).toContain('<html lang="es-MX">');
    expect(textOf(html)).toMatch(/20 de marzo de 2027.*IVA incluido.*Autorizar/);
  });

  it.each([1, 3, 30])('holds its first paint only for a row that is among its %i lines', (length) => {
    const html = withoutCode(proposalPage({ lines: Array.from({ length }, () => aLine()) }));
    const [, id] = html.match(/<link rel="expect" href="#(\w+)"/);
    expect(html.split(` id="${id}"`)).toHaveLength(2);
  });

  it('puts the terms above the signature', () => {
    expect(textOf(proposalPage({ terms: 'Half in advance.' }))).toMatch(/Terms Half in advance\..*Signature/);
  });

  it('previews in a chat with the business, title and logo, and no price or client', () => {
    const previewImageUrl = 'https://example.com/i/logo.jpg';
    const tags = proposalPage({}, {}, { previewImageUrl })
      .match(/<meta property="og:[^>]*>/g)
      .join('');
    expect(tags).toContain('"og:title" content="Garden wedding · Banquetes del Sol"');
    expect(tags).toContain(`"og:image" content="${previewImageUrl}"`);
    expect(tags).not.toMatch(/485|Hacienda/);
    expect(proposalPage()).not.toContain('og:image');
  });

  it.each([
    [{ contactPhone: '+52 442 123 4567' }, ['https://wa.me/524421234567', 'tel:+524421234567']],
    [{ contactPhone: '+52 442 123 4567', contactWhatsApp: false }, ['tel:+524421234567']],
    [{ contactPhone: '442 123 4567' }, ['tel:4421234567']],
    [{ contactEmail: 'hola?cc=x@example.com' }, ['mailto:hola%3Fcc%3Dx@example.com']],
    [{}, []],
  ])('links the contact details %j', (brand, links) => {
    const found = [
      ...withoutCode(proposalPage({}, brand))
        .replace(/<template.*<\/template>/s, '')
        .matchAll(/<a [^>]*href="([^#/"][^"]*)"/g),
    ];
    expect(found.map(([, href]) => href)).toEqual(links);
  });
});

it('keeps a revision of ten described lines, with the longest note, within 40 kB', () => {
  const words = fc.sample(fc.lorem({ maxCount: 1 }), { ...SEEDED, numRuns: 500, unbiased: true });
  const take = (count) => words.splice(0, count).join(' ');
  const lines = Array.from({ length: 10 }, () =>
    aLine({ nameSnapshot: take(3), descriptionSnapshot: take(20) }),
  );
  const before = aPublicProposal({ locale: 'es-MX', lines });
  const after = aPublicProposal({
    locale: 'es-MX',
    lines: lines.map((line, at) => ({ ...line, unitPrice: `${400 + at * 37}.00` })),
    versionNote: take(250).slice(0, 1000),
  });
  const html = renderProposalPage({ brand: aBrand(), proposal: after, revised: { before, after }, ...LINK });
  expect(textOf(html)).toContain(after.versionNote.trim());
  const params = { [constants.BROTLI_PARAM_QUALITY]: 5 };
  expect(brotliCompressSync(html, { params }).length).toBeLessThan(40_000);
});

it("records the signing in the proposal's time zone, under the business name of that day", () => {
  const text = textOf(signedPage({ lines: [aLine({ quantity: 120, unitLabel: 'per guest' })] }));
  expect(text).toContain('Three-course menu $58,200.00 120 × $485 per guest');
  expect(text).toMatch(
    /Issued by Cocina del Sol Signed by Hacienda Norte Signed on January 7, 2027.*12:00 PM/,
  );
});

it("tells the event's date from the signing's", () => {
  expect(textOf(signedPage({ locale: 'es-MX', eventDate: '2027-03-20' }))).toMatch(
    /Fecha de firma 7 de enero.*Fecha del evento o de inicio 20 de marzo/,
  );
});

it('numbers the record, and offers WhatsApp only with a number that it can use', () => {
  const withPhone = (contactPhone) =>
    signedPage({}, { number: 42, version: 2, brand: aBrand({ contactPhone }) });
  expect(textOf(withPhone(null))).toContain('Proposal 0042 · Version 2');
  expect(withPhone('442 123 4567')).not.toContain('wa.me');
  expect(
    new URL(withPhone('+52 442 123 4567').match(/https:\/\/wa.me\/524421234567\?[^"]*/)[0]).searchParams.get(
      'text',
    ),
  ).toBe(
    `Hello. Proposal 0042 · Garden wedding is authorised for $485.00, signed by Hacienda Norte. ${LINK.url}`,
  );
});

it('names the signer before the lines, so never alone on a last printed page, and each group', () => {
  expect(textOf(signedPage({ lines: [aLine({ groupName: 'Banquet' })] }))).toMatch(
    /Signed by Hacienda Norte.* Banquet Three-course menu/,
  );
});

describe('how to pay', () => {
  const CLABE = '999180000000012346';

  it("gives the first payment, the proposal's number and the CLABE to copy", () => {
    const html = signedPage({ depositRate: '0.3' }, { number: 42, paymentDetails: `CLABE ${CLABE}` });
    expect(textOf(html)).toMatch(
      /How to pay Deposit · 30% · On signing \$145\.50.*Reference 0042 CLABE 999 180 00000001234 6 Copy/,
    );
    expect(html).toContain(`data-copy="${CLABE}"`);
  });

  it('asks for the total where there is no schedule, and offers no mistyped CLABE', () => {
    const html = signedPage({}, { paymentDetails: CLABE.replace('123', '132') });
    expect(textOf(html)).toContain('Amount due $485.00');
    expect(withoutCode(html)).not.toContain('data-copy');
  });

  it('asks for nothing once a signed amendment stands in for the agreement', () => {
    const text = textOf(signedPage({}, { paymentDetails: CLABE, isAmended: true }));
    expect(text).toContain('A later version was signed');
    expect(text).not.toContain('How to pay');
  });

  it('says before an amendment is signed that its payments are not on top of earlier ones', () => {
    const page = (fields) => textOf(proposalPage({ depositRate: '0.5', ...fields }));
    expect(page({ amendedTotal: '400.00' })).toMatch(
      /Payments .*Subtract anything you already paid\. Deposit/,
    );
    expect(page({})).not.toContain('already paid');
  });

  it('reminds only the signer of an amendment of what was already paid', () => {
    const page = (fields) => textOf(signedPage(fields, { paymentDetails: CLABE }));
    expect(page({ amendedTotal: '400.00' })).toContain('Subtract anything you already paid');
    expect(page({})).not.toContain('already paid');
  });
});

it("shows the proposal's cover at its focal point, and no frame for a photo that has not arrived", () => {
  const images = { own: { width: 900, height: 600, sources: [{ width: 900, url: '/i/own.webp' }] } };
  const brand = aBrand({ coverId: 'usual', galleryIds: ['late'] });
  const proposal = aPublicProposal({
    coverId: 'own',
    coverFocus: { x: 0.25, y: 1 },
    lines: [aLine({ photoIds: ['late'] })],
  });
  const html = renderProposalPage({ brand, proposal, images, ...LINK });
  expect(withoutCode(html).match(/<img[^>]*>|class="photo"|Our work/g)).toEqual([
    '<img alt src="/i/own.webp"/>',
  ]);
  expect(html).toContain('--focus:25% 100%');
});

it("isolates a user's right-to-left text from the figures beside it", () => {
  const lines = [aLine({ unitLabel: 'לאורח', groupName: 'תפריט', quantity: 2, minQuantity: 2 })];
  const text = textOf(proposalPage({ lines, taxLabel: 'ضريبة', taxRate: '0.15', clientName: 'שרה' }));
  expect(text).toContain('\u2068ضريبة\u2069 15%');
  expect(text.replace(/\u2068[^\u2068\u2069]*\u2069/g, '')).not.toMatch(/[\u0590-\u06ff]/);
});

it('previews a draft that has no title, client or lines yet', () => {
  const proposal = aPublicProposal({ title: '', clientName: '', lines: [] });
  expect(textOf(renderPreviewPage({ brand: aBrand(), proposal }))).toMatch(
    /Proposal No services yet.*\$0\.00.*Valid until/,
  );
});

it('says in both languages that a proposal is gone, but not when the server merely failed', () => {
  expect(textOf(renderNoticePage('unavailable'))).toMatch(
    /Esta propuesta ya no está disponible.*This proposal is no longer available/,
  );
  expect(textOf(renderNoticePage('retry'))).toMatch(/vuelve a cargarla.*reload it/);
  expect(renderNoticePage('retry')).not.toContain('no longer');
});

it.each([
  ['proposal', proposalPage(), aBrand()],
  ['signed', signedPage(), aBrand()],
  ['expired', renderExpiredPage({ brand: aBrand(), proposal: aPublicProposal(), ...LINK }), aBrand()],
  ['notice', renderNoticePage('retry'), null],
])('allows the %s page its own code by hash alone', (_kind, html, brand) => {
  const policy = contentSecurityPolicy(brand && { brand, offer: aPublicProposal() });
  const blocks = [...html.matchAll(/<(script|style)(?: type="module")?>(.*?)<\/\1>/gs)];
  expect(blocks).not.toHaveLength(0);
  for (const [, , code] of blocks)
    expect(policy).toContain(createHash('sha256').update(code).digest('base64'));
  expect(policy).toMatch(/^default-src 'none';.*frame-ancestors 'none'/);
  expect(policy).not.toContain('unsafe');
  expect(withoutCode(html)).not.toMatch(/ (style|on\w+)=/);
});
