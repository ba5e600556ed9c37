import {
  describeIssue,
  LIMITS,
  type Locale,
  type PriceListRow,
  serviceContentSchema,
  serviceIdentity,
  truncate,
} from '@sales-proposal/core';
import { declaresForeignCurrency } from './currency-marks';
import { aboutValue, describeRemark, type Draft, type Reading, type ReadOptions, type Remark } from './draft';
import { whyNoService } from './labels';
import { cutName } from './tidy';

const TEXT_FIELDS = ['name', 'unitLabel', 'description', 'category'] as const;
const UNUSUAL_CHARACTER = /[^ -~\u00a1-\u024f]/;

function rowProblem({ name, source, price, problem, settings }: Draft): Remark | undefined {
  // Every row of an export is a service, whatever its name.
  const code = !settings && (price.amount !== null || problem) && whyNoService(name || source);
  if (code) return { code, value: name || source };
  if (problem) return problem;
  if (!name) return { code: 'row_no_name', value: source };
  return price.amount === null ? (price.problem ?? { code: 'row_no_price', value: name }) : undefined;
}

/** Applies the catalogue's own rules, so that no row that passes here can fail the import. */
function textProblem(draft: Draft, locale: Locale): string | undefined {
  for (const field of TEXT_FIELDS) {
    const text = draft[field] ?? '';
    const mayFail = UNUSUAL_CHARACTER.test(text) || (field === 'unitLabel' && text.length > LIMITS.unitLabel);
    const issue = mayFail && serviceContentSchema.shape[field].safeParse(text).error?.issues[0];
    if (issue) return aboutValue(text, describeIssue(issue, locale));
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
function currencyNote(remarks: string[], currency: string): Remark | undefined {
  const value = remarks.find((text) => declaresForeignCurrency(text, currency));
  return value === undefined ? undefined : { code: 'row_other_currency', value };
}

/** What the list says outside its priced rows and its headers. */
export const remarksOf = ({ drafts, skipped }: Reading) => [
  ...skipped.filter(({ isHeader }) => !isHeader).map(({ text }) => text),
  ...drafts
    .filter(({ price, problem }) => price.amount === null && !problem)
    .map(({ name, source }) => name || source),
];

/** Categories that differ only by a year are one category at two dates. */
const identity = ({ name, category = '', settings }: Draft) =>
  serviceIdentity({ name, category: settings ? category : category.replace(/\b20\d\d\b/, '') });

/** A second row of one name is left out. If its price differs, either could be the one in force. */
function markRepeats(drafts: Draft[]): void {
  const firsts = new Map<string, Draft>();
  for (const draft of drafts.filter(({ problem }) => !problem)) {
    const key = identity(draft);
    const first = firsts.get(key);
    if (!first) firsts.set(key, draft);
    else {
      draft.problem = { code: 'row_repeated', value: draft.name, line: first.line };
      if (first.price.amount !== draft.price.amount)
        first.note ??= { code: 'row_other_price', value: first.name, line: draft.line };
    }
  }
}

/** A long name continues in the description. Names that differ only past the cut are numbered. */
function fitTexts(drafts: Draft[]): void {
  const cuts = new Map<string, number>();
  for (const draft of drafts) {
    let [name, rest] = cutName(draft.name);
    if (rest) {
      const key = identity({ ...draft, name });
      const number = (cuts.get(key) ?? 0) + 1;
      cuts.set(key, number);
      if (number > 1) {
        [name, rest] = cutName(draft.name, LIMITS.name - ` (${number})`.length);
        name += ` (${number})`;
      }
      draft.name = name;
      draft.description = `${rest}\n${draft.description}`.trim();
    }
    draft.category &&= cutName(draft.category)[0];
    const whole = draft.description;
    if (whole.length > LIMITS.description) draft.description = truncate(whole, LIMITS.description);
    if (draft.description !== whole)
      draft.note ??= { code: 'row_description_cut', value: '', line: LIMITS.description };
  }
}

/** Gives each draft its verdict: a problem, a note or neither. */
export function checkRows(reading: Reading, { currency, locale }: ReadOptions): PriceListRow[] {
  const listNote = currencyNote(remarksOf(reading), currency);
  const decimalMarks = new Set(reading.drafts.map(({ price }) => decimalMark(price.typed)));

  for (const draft of reading.drafts) draft.problem = rowProblem(draft);
  markRepeats(reading.drafts);
  fitTexts(reading.drafts);

  return reading.drafts.map((draft) => {
    const problem = draft.problem ? describeRemark(draft.problem, locale) : textProblem(draft, locale);
    const note = draft.price.note ?? draft.note ?? listNote ?? thousandsNote(draft, decimalMarks);
    return {
      line: draft.line,
      table: draft.table || undefined,
      name: draft.name,
      unitPrice: draft.price.amount,
      unitLabel: draft.unitLabel || null,
      description: draft.description || null,
      category: draft.category || undefined,
      unitCost: draft.unitCost,
      minQuantity: draft.minQuantity,
      listedPrice: draft.listedPrice,
      problem,
      note: note && !problem ? describeRemark(note, locale) : undefined,
      settings: draft.settings,
    };
  });
}
