import {
  type Amount,
  describeProblem,
  type Locale,
  type PriceList,
  type PriceListSettings,
  type ProblemCode,
  truncate,
} from '@sales-proposal/core';
import type { TextLine } from '../sheet';

/** Something to tell the provider about a value, before it is put into their language. */
export interface Remark {
  code: ProblemCode;
  value: string;
  line?: number;
}

export interface PriceReading {
  amount: Amount | null;
  /** The price as it was written, unless it came as a workbook's number. */
  typed?: string;
  unit?: string;
  problem?: Remark;
  note?: Remark;
}

/** A table's row or a chat line as its reader understood it, before the checks that both share. */
export interface Draft {
  line: number;
  source: string;
  name: string;
  price: PriceReading;
  unitLabel: string;
  description: string;
  settings?: PriceListSettings;
  problem?: Remark;
  note?: Remark;
}

export interface Reading {
  drafts: Draft[];
  skipped: (TextLine & { isHeader?: boolean })[];
  table?: Pick<PriceList, 'columns' | 'mapping'>;
}

const QUOTED_LENGTH = 60;

function excerpt(value: string): string {
  const start = truncate(value, QUOTED_LENGTH);
  return start === value ? value : `${start}…`;
}

/** Puts the value before a sentence that was written for a form's field. */
export const aboutValue = (value: string, sentence: string) => `“${excerpt(value)}”: ${sentence}`;

export function describeRemark({ code, value, line }: Remark, locale: Locale): string {
  const sentence = describeProblem(code, locale, line);
  return code.startsWith('row_')
    ? sentence.replace('{value}', () => excerpt(value))
    : aboutValue(value, sentence);
}
