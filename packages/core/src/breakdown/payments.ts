import type { CalendarDate } from '../dates/calendar';
import { fill, inLanguage, type Locale, type Pair } from '../locale';
import { isZero } from '../money/amount';
import { formatMoney, formatRate } from '../money/format';
import type { PublicOffer } from '../offer/offer';
import { isolate } from '../text/isolate';
import type { Payment, Totals } from './schema';

const WORDS = {
  deposit: ['Deposit', 'Anticipo'],
  instalment: ['Payment {n}', 'Pago {n}'],
  balance: ['Balance', 'Saldo'],
  onSigning: ['On signing', 'Al firmar'],
  onTheDay: ['On the day of the event', 'El día del evento'],
  dayBefore: ['The day before the event', 'Un día antes del evento'],
  dayAfter: ['The day after the event', 'Un día después del evento'],
  daysBefore: ['{n} days before the event', '{n} días antes del evento'],
  daysAfter: ['{n} days after the event', '{n} días después del evento'],
} satisfies Record<string, Pair>;

export interface PaymentRow {
  kind: Payment['kind'];
  /** "Deposit · 30%", "Payment 2 · 40%", or the provider's own label with its rate. */
  label: string;
  /** "On signing", a date, or days from an event that has no date yet. Null when nothing was said. */
  when: string | null;
  value: string;
}

/**
 * The schedule, ready to show. It is empty when the offer names no payment.
 * `writeDate` is the caller's, as the page's script has no room for `formatDate`.
 */
export function paymentRows(
  offer: Pick<PublicOffer, 'currency' | 'instalments'>,
  { schedule }: Pick<Totals, 'schedule'>,
  locale: Locale,
  writeDate: (date: CalendarDate, locale: Locale) => string,
): PaymentRow[] {
  if (schedule.every(({ kind }) => kind === 'balance')) return [];
  const say = (word: keyof typeof WORDS, n = 0) => fill(inLanguage(WORDS[word], locale), { n });
  const instalments = offer.instalments.filter(({ rate }) => !isZero(rate));
  const firstInstalment = schedule.findIndex(({ kind }) => kind === 'instalment');

  function whenDue({ kind, dueDate }: Payment, index: number) {
    if (kind === 'deposit') return say('onSigning');
    if (dueDate) return writeDate(dueDate, locale);
    const days = kind === 'instalment' ? instalments[index - firstInstalment]?.daysFromEvent : undefined;
    if (days === undefined) return null;
    if (days === 0) return say('onTheDay');
    const count = Math.abs(days);
    return say(`${count === 1 ? 'day' : 'days'}${days < 0 ? 'Before' : 'After'}`, count);
  }

  return schedule.map((payment, index) => ({
    kind: payment.kind,
    label: `${isolate(payment.label ?? say(payment.kind, index + 1))} · ${formatRate(payment.rate)}`,
    when: whenDue(payment, index),
    value: formatMoney(payment.amount, offer.currency),
  }));
}
