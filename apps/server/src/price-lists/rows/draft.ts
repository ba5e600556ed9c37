import {
  type Amount,
  type BrandTax,
  describeProblem,
  type Locale,
  type PriceList,
  type PriceListQuery,
  type PriceListQuestion,
  type PriceListSettings,
  type ProblemCode,
  type SheetPicture,
  truncate,
} from '@sales-proposal/core';
import type { TextLine } from '../sheet';
import type { StatedTax } from './tax';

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
  category?: string;
  unitCost?: Amount;
  minQuantity?: number;
  table?: number;
  /** What the list says of this price's tax, if anything. */
  tax?: StatedTax;
  listedPrice?: Amount;
  settings?: PriceListSettings;
  problem?: Remark;
  note?: Remark;
}

export interface Reading {
  drafts: Draft[];
  skipped: (TextLine & { isHeader?: boolean })[];
  table?: Pick<PriceList, 'columns' | 'mapping'>;
  picture: SheetPicture;
  questions: PriceListQuestion[];
  /** The prices come from a column headed as costs, for want of any other. */
  readsCosts?: boolean;
}

export interface ReadOptions {
  currency: string;
  locale: Locale;
  /** Left out for a brand with no tax rate. */
  tax?: BrandTax;
  chosen: PriceListQuery;
}

const QUOTED_LENGTH = 60;

export function excerpt(value: string, length = QUOTED_LENGTH): string {
  const start = truncate(value, length);
  return start === value ? value : `${start}…`;
}

/** Puts the value before a sentence that was written for a form's field. */
export const aboutValue = (value: string, sentence: string) => `“${excerpt(value)}”: ${sentence}`;

export function describeRemark({ code, value, line }: Remark, locale: Locale): string {
  const sentence = describeProblem(code, locale, line);
  return /^(row|answer)_/.test(code)
    ? sentence.replace('{value}', () => excerpt(value))
    : aboutValue(value, sentence);
}
