import {
  type Breakdown,
  chosenLines,
  formatDate,
  formatMoney,
  groupOf,
  joinParts,
  ledgerRows,
  lineInWords,
  paymentRows,
  type PricedLine,
  type PublicOffer,
  sectionsOf,
} from '@sales-proposal/core';
import type { Content, TableCell } from 'pdfmake/interfaces';
import { MUTED, RULED, SECTION_GAP, small, text } from './parts';
import type { Say } from './words';

export interface Sheet {
  offer: PublicOffer;
  breakdown: Breakdown;
  say: Say;
  /** The brand's colour, dark enough to read on white. */
  color: string;
  /** Between the margins, in points. */
  width: number;
}

/** Room for the largest amount. */
const AMOUNT_WIDTH = 130;
/** A row is never split, so it must fit a page. */
const MOST_DESCRIPTION_LINES = 25;

const figure = (value: string, look = {}) => text(value, { alignment: 'right', ...look });

function table({ color, width }: Sheet, [left, right]: [string, string], rows: TableCell[][]): Content {
  const heading = { bold: true, fontSize: 11, color };
  return {
    table: {
      headerRows: 1,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      widths: [width - AMOUNT_WIDTH, AMOUNT_WIDTH],
      body: [[text(left, heading), figure(right, heading)], ...rows],
    },
    layout: RULED,
    margin: SECTION_GAP,
  };
}

function lineRow({ offer }: Sheet, priced: PricedLine): TableCell[] {
  const { nameSnapshot, descriptionSnapshot } = priced.line;
  const description = descriptionSnapshot?.split(/\s*[\r\n]\s*/) ?? [];
  return [
    [
      text(nameSnapshot, { bold: true }),
      ...small(joinParts([groupOf(priced.line), lineInWords(priced, offer, offer.locale)])),
      ...small(description.join(description.length > MOST_DESCRIPTION_LINES ? ' ' : '\n')),
    ],
    figure(formatMoney(priced.amount, offer.currency)),
  ];
}

function ledger({ offer, breakdown, width }: Sheet): Content {
  const rows = ledgerRows(offer, breakdown, offer.locale).map(({ kind, label, value, note }) => {
    const look = kind === 'total' ? { bold: true, fontSize: 12 } : {};
    return [
      [text(kind === 'total' ? `${label} · ${offer.currency}` : label, look), ...small(note)],
      figure(value, look),
    ];
  });
  const indent = width * 0.35;
  const [left, right] = [width - indent - AMOUNT_WIDTH - 20, AMOUNT_WIDTH + 20];
  return {
    unbreakable: true,
    stack: [{ table: { widths: [left, right], body: rows }, layout: RULED }],
    margin: [indent, 12, 0, 0],
  };
}

/** The chosen lines by section, the ledger, the payments, and then the options that were left. */
export function figures(sheet: Sheet): Content[] {
  const { offer, breakdown, say } = sheet;
  const sections = sectionsOf(chosenLines(breakdown.lines), offer.currency);
  const payments = paymentRows(offer, breakdown, offer.locale, formatDate).map(({ label, when, value }) => [
    [text(label), ...small(when)],
    figure(value),
  ]);
  const left = breakdown.lines.filter(({ selected }) => !selected).map((priced) => lineRow(sheet, priced));

  return [
    ...sections.map(({ name, subtotal, lines }) =>
      table(
        sheet,
        [
          name ?? say('services'),
          sections.length > 1 ? formatMoney(subtotal, offer.currency) : say('amount'),
        ],
        lines.map((priced) => lineRow(sheet, priced)),
      ),
    ),
    ledger(sheet),
    ...(payments.length > 0 ? [table(sheet, [say('payments'), say('amount')], payments)] : []),
    ...small(payments.length > 0 && offer.amendedTotal !== null ? say('lessPaid') : null),
    ...(left.length > 0
      ? [table({ ...sheet, color: MUTED }, [say('notTaken'), say('notInTotal')], left)]
      : []),
  ];
}
