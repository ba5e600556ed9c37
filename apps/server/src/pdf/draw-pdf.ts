import {
  formatDate,
  formatInstant,
  formatMoney,
  formatNumber,
  joinParts,
  LOGO_BACKINGS,
  paintOf,
} from '@sales-proposal/core';
import pdfmake from 'pdfmake';
import type { Content, TDocumentDefinitions } from 'pdfmake/interfaces';
import { figures, type Sheet } from './figures';
import { FONT_FILES } from './fonts';
import { MUTED, prose, RULED, SECTION_GAP, small, text } from './parts';
import type { PdfContent } from './proposal-pdf';
import { wordsIn } from './words';

pdfmake.setFonts(FONT_FILES);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) =>
  Object.values(FONT_FILES).some(({ normal, bold }) => path === normal || path === bold),
);

const MARGIN = 48;
const PAGE_WIDTHS = { LETTER: 612, A4: 595.28 };
const LABEL_WIDTH = 145;
const LOGO_BOX: [number, number] = [110, 52];

function logoCell({ logo, brand }: PdfContent) {
  if (!logo) return [];
  const isOnDark = brand.logoShape?.backing === 'dark';
  const image = { image: logo, fit: LOGO_BOX, ...(isOnDark && { fillColor: LOGO_BACKINGS.dark }) };
  return [{ width: 'auto', table: { body: [[image]] }, layout: 'noBorders' }];
}

function letterhead(content: PdfContent, { say, color, width }: Sheet): Content[] {
  const { businessName, legalName, taxId, address, contactPhone, contactEmail } = content.brand;
  const business = [
    text(businessName, { bold: true, fontSize: 14, color }),
    ...small(joinParts([legalName, taxId && say('taxId', { id: taxId })])),
    ...small(address),
    ...small(joinParts([contactPhone, contactEmail])),
  ];
  return [
    { columns: [...logoCell(content), { width: width - LOGO_BOX[0] - 24, stack: business }], columnGap: 14 },
    { canvas: [{ type: 'rect', x: 0, y: 12, w: width, h: 2, color: content.brand.primaryColor }] },
  ];
}

const referenceOf = ({ number, version }: PdfContent, { say }: Sheet) =>
  number === null
    ? say('proposal')
    : `${say('proposal')} ${formatNumber(number)} · ${say('version', { n: version })}`;

function facts(rows: [label: string, value: string | null][], width: number): Content[] {
  const body = rows.flatMap(([label, value]) =>
    value ? [[text(label, { color: MUTED }), text(value)]] : [],
  );
  const layout = { ...RULED, hLineWidth: () => 0, paddingTop: () => 1, paddingBottom: () => 1 };
  return body.length > 0
    ? [{ table: { widths: [LABEL_WIDTH, width - LABEL_WIDTH], body }, layout, margin: [0, 8, 0, 0] }]
    : [];
}

function opening(content: PdfContent, sheet: Sheet): Content[] {
  const { offer, say, width } = sheet;
  const { amendedTotal, headcount, eventDate, locale } = offer;
  return [
    text(joinParts([referenceOf(content, sheet), content.mark && say(content.mark)]), {
      color: MUTED,
      margin: SECTION_GAP,
    }),
    text(offer.title || say('proposal'), { bold: true, fontSize: 20 }),
    ...small(amendedTotal && say('amends', { amount: formatMoney(amendedTotal, offer.currency) })),
    ...facts(
      [
        [say('client'), joinParts([offer.clientName, offer.clientCompany])],
        [say('eventDate'), eventDate && formatDate(eventDate, locale)],
        [say('location'), offer.location],
        [headcount?.label ?? '', content.headcount === null ? null : String(content.headcount)],
        [say('validUntil'), content.signing ? null : formatDate(offer.validUntil, locale)],
      ],
      width,
    ),
    ...[offer.versionNote, offer.notes].flatMap((note) =>
      note ? text(note, { margin: [0, 12, 0, 0] }) : [],
    ),
  ];
}

function closing({ signing, url }: PdfContent, { offer, say, color, width }: Sheet): Content[] {
  const heading = (words: string) => text(words, { bold: true, fontSize: 11, color });
  if (url) {
    const invitation = [heading(say('signOnline')), text(url, { link: url, fontSize: 9 })];
    const columns = [
      { width: 84, qr: url, fit: 84 },
      { width: width - 98, stack: invitation },
    ];
    return [{ unbreakable: true, stack: [{ columns, columnGap: 14 }], margin: SECTION_GAP }];
  }
  if (!signing) return [];

  const time = (instant: string | null) =>
    instant && formatInstant(instant, offer.timeZone, offer.locale, 'record');
  const stack = [
    heading(say('signedBy')),
    ...(signing.signatureSvg ? [{ svg: signing.signatureSvg, width: 200 }] : []),
    text(joinParts([signing.signerName, signing.signerEmail]), { bold: true }),
    ...small(signing.signatureSvg ? null : say('signatureKept')),
    ...facts(
      [
        [say('sent'), time(signing.sentAt)],
        [say('opened'), time(signing.firstViewedAt)],
        [say('signed'), `${time(signing.signedAt)} (${offer.timeZone})`],
      ],
      width,
    ),
    text(say('fingerprint'), { color: MUTED, margin: [0, 8, 0, 0] }),
    text(signing.fingerprint, { fontSize: 9 }),
  ];
  return [{ unbreakable: true, stack, margin: SECTION_GAP }];
}

export async function drawPdf(content: PdfContent): Promise<Uint8Array> {
  const { offer, breakdown, brand, paper, mark } = content;
  const say = wordsIn(offer.locale);
  const width = PAGE_WIDTHS[paper] - 2 * MARGIN;
  const sheet = { offer, breakdown, say, width, color: paintOf(brand.primaryColor).edge };
  const reference = referenceOf(content, sheet);

  const document: TDocumentDefinitions = {
    pageSize: paper,
    pageMargins: [MARGIN, MARGIN, MARGIN, MARGIN + 8],
    language: offer.locale,
    // The library would name itself in the last two.
    info: {
      title: offer.title,
      author: brand.businessName,
      creator: brand.businessName,
      producer: brand.businessName,
    },
    defaultStyle: { font: 'latin', fontSize: 10, color: '#1A1A1A' },
    ...(mark === 'draft' && { watermark: { text: say('draft').toUpperCase(), opacity: 0.06, bold: true } }),
    footer: (page, pages) =>
      text(joinParts([reference, mark && say(mark), say('page', { page, pages })]), {
        fontSize: 8,
        color: MUTED,
        margin: [MARGIN, 16, MARGIN, 0],
      }),
    content: [
      ...letterhead(content, sheet),
      ...opening(content, sheet),
      ...figures(sheet),
      ...prose(say('terms'), offer.terms, sheet),
      ...prose(say('howToPay'), content.paymentDetails, sheet),
      ...closing(content, sheet),
    ],
  };
  return pdfmake.createPdf(document).getBuffer();
}
