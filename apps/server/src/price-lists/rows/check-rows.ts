import {
  describeIssue,
  fold,
  type Locale,
  type PriceListRow,
  serviceContentSchema,
} from '@sales-proposal/core';
import { declaresForeignCurrency } from './currency-marks';
import { aboutValue, describeRemark, type Draft, type Reading, type Remark } from './draft';

const TEXT_FIELDS = ['name', 'unitLabel', 'description'] as const;

const TOTAL =
  /^(sub[ -]?|gran |grand |importe |costo |precio |suma )?total(es|s)?( (general|neto|final|a pagar|due|(con|sin|mas) iva|mxn|usd))?$|^suma?$/;
const TAX = /^(i\.?v\.?a\.?|vat|(sales )?tax|impuestos?)( ?\(?[\d.,]+ ?%\)?)?$/;

function isTotalsRow({ name, source, settings }: Draft): boolean {
  // Every row of an export is a service, whatever its name.
  if (settings) return false;
  const label = fold(name || source).replace(/ ?(:$|:? · .*)/, '');
  return TOTAL.test(label) || TAX.test(label);
}

function rowProblem(draft: Draft, earlierLine: number | undefined): Remark | undefined {
  const { name, source, price } = draft;
  if (isTotalsRow(draft)) return { code: 'row_total', value: name || source };
  if (draft.problem) return draft.problem;
  if (!name) return { code: 'row_no_name', value: source };
  if (price.amount === null) return price.problem ?? { code: 'row_no_price', value: name };
  return earlierLine === undefined ? undefined : { code: 'row_repeated', value: name, line: earlierLine };
}

/** Applies the catalogue's own rules, so that no row that passes here can fail the import. */
function textProblem(draft: Draft, locale: Locale): string | undefined {
  for (const field of TEXT_FIELDS) {
    const issue = serviceContentSchema.shape[field].safeParse(draft[field]).error?.issues[0];
    if (issue) return aboutValue(draft[field], describeIssue(issue, locale));
  }
  return undefined;
}

const decimalMark = (typed = '') => /([.,])(\d{1,2}|\d{4,})\D*$/.exec(typed)?.[1];

/** "1.125" is 1125 by the rule for typed prices, which is doubtful in a list that also has "12.50". */
function thousandsNote(
  { price: { typed = '' } }: Draft,
  decimalMarks: Set<string | undefined>,
): Remark | undefined {
  const mark = /^\D*\d{1,3}([.,])\d{3}\D*$/.exec(typed)?.[1];
  return mark && decimalMarks.has(mark) ? { code: 'row_read_as_thousands', value: typed } : undefined;
}

/** A title or a closing remark can put the whole list in another currency. */
function currencyNote({ drafts, skipped }: Reading, currency: string): Remark | undefined {
  const titles = skipped.filter(({ isHeader }) => !isHeader).map(({ text }) => text);
  const remarks = drafts.filter(({ price }) => price.amount === null).map(({ name }) => name);
  const value = [...titles, ...remarks].find((text) => declaresForeignCurrency(text, currency));
  return value === undefined ? undefined : { code: 'row_other_currency', value };
}

/** Gives each draft its verdict: a problem, a note or neither. */
export function checkRows(reading: Reading, currency: string, locale: Locale): PriceListRow[] {
  const { drafts } = reading;
  const listNote = currencyNote(reading, currency);
  const decimalMarks = new Set(drafts.map(({ price }) => decimalMark(price.typed)));
  const takenNames = new Map<string, number>();

  return drafts.map((draft) => {
    const key = fold(draft.name);
    const remark = rowProblem(draft, takenNames.get(key));
    const problem = remark ? describeRemark(remark, locale) : textProblem(draft, locale);
    const note = draft.price.note ?? draft.note ?? listNote ?? thousandsNote(draft, decimalMarks);
    if (!problem) takenNames.set(key, draft.line);
    return {
      line: draft.line,
      name: draft.name,
      unitPrice: draft.price.amount,
      unitLabel: draft.unitLabel || null,
      description: draft.description || null,
      ...(problem ? { problem } : note && { note: describeRemark(note, locale) }),
      ...(draft.settings && { settings: draft.settings }),
    };
  });
}
