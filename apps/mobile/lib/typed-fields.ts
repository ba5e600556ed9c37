import {
  type Amount,
  failsWith,
  formatAmount,
  type Parsed,
  parsePercent,
  parsePrice,
  type Rate,
  rateAsPercent,
} from '@sales-proposal/core';
import { z } from 'zod';

// Form fields hold text as it was typed. These schemas read it into the values that core's schemas describe.

export const typed = <Result>(parse: (text: string) => Parsed<Result>) =>
  z.string().transform((text, context): Result => {
    const result = parse(text);
    if (result.problem === undefined) return result;
    context.issues.push({ code: 'custom', input: text, params: { problem: result.problem } });
    return z.NEVER;
  });

export const typedPrice = (currency: string) =>
  typed((text) => parsePrice(text, currency)).transform(({ amount }) => amount);

/** Nothing typed is null. */
export const typedOptionalPrice = (currency: string) =>
  typed<{ amount: Amount | null }>((text) =>
    text.trim() ? parsePrice(text, currency) : { amount: null },
  ).transform(({ amount }) => amount);

export const priceText = (amount: Amount | null | undefined, currency: string) =>
  amount ? formatAmount(amount, currency) : '';

export const typedPercent = typed(parsePercent).transform(({ rate }) => rate);

export const percentText = (rate: Rate | null) => (rate === null ? '' : rateAsPercent(rate));

/** Nothing typed is null. */
export const typedWholeNumber = <Value extends number | null>(schema: z.ZodType<Value>) =>
  z
    .string()
    .trim()
    .refine((text) => /^\d*$/.test(text), failsWith('not_whole'))
    .transform((text): unknown => (text === '' ? null : Number(text)))
    .pipe(schema);
