import { z } from 'zod';
import type { PublicLine } from '../offer/offer';
import * as field from '../schemas/fields';
import type { Choice } from '../selection/selection';

const paymentSchema = z.object({
  kind: z.enum(['deposit', 'instalment', 'balance']),
  label: z.string().nullable(),
  rate: z.string(),
  dueDate: field.calendarDate.nullable(),
  amount: field.amount,
});
export type Payment = z.infer<typeof paymentSchema>;

export const totalsSchema = z.object({
  subtotal: field.amount,
  discount: field.amount,
  service: field.amount,
  net: field.amount,
  tax: field.amount,
  withheld: field.amount,
  withheldEach: z.array(field.amount).describe('The amount of each of the withholdings, in their order.'),
  total: field.amount.describe('What the client pays and signs.'),
  deposit: field.amount,
  schedule: z.array(paymentSchema).describe('The payments, which sum to the total.'),
});
export type Totals = z.infer<typeof totalsSchema>;

/** A line with the client's choice. `amount` is what it comes to at that quantity, chosen or not. */
export interface PricedLine<L extends PublicLine = PublicLine> extends Choice {
  line: L;
  amount: string;
}

/** Every figure of an offer at one selection. */
export interface Breakdown<L extends PublicLine = PublicLine> extends Totals {
  lines: PricedLine<L>[];
}
