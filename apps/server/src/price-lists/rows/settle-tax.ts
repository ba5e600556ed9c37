import {
  describeProblem,
  exceedsPriceLimit,
  formatMoney,
  formatPriceChange,
  TAX_ANSWERS,
  toBrandTax,
} from '@sales-proposal/core';
import { remarksOf } from './check-rows';
import type { Draft, Reading, ReadOptions } from './draft';
import { statedTax } from './tax';

/** Asks about prices whose tax differs from the brand's setting, and applies the answer. */
export function settleTax(reading: Reading, { tax, chosen, currency, locale }: ReadOptions): Reading {
  if (!tax) return reading;
  const other = tax.isIncluded ? 'excluded' : 'included';
  const isListOther = remarksOf(reading).some((remark) => statedTax(remark) === other);
  const differingPrice = ({ price, tax: stated, settings }: Draft) =>
    !settings && (stated ? stated === other : isListOther) ? price.amount : null;
  const [sample] = reading.drafts.flatMap((draft) => differingPrice(draft) ?? []);
  if (!sample) return reading;

  const drafts = reading.drafts.map((draft): Draft => {
    const listedPrice = differingPrice(draft);
    if (listedPrice === null || chosen.tax === TAX_ANSWERS.keep) return draft;
    if (chosen.tax === undefined)
      return { ...draft, note: draft.note ?? { code: 'row_tax_open', value: '' } };
    const amount = toBrandTax(listedPrice, tax, currency);
    if (exceedsPriceLimit(amount)) return { ...draft, problem: { code: 'price_too_large', value: amount } };
    return { ...draft, listedPrice, price: { ...draft.price, amount } };
  });

  const way = tax.isIncluded ? 'in' : 'out';
  const question = {
    kind: 'tax' as const,
    text: describeProblem(`ask_tax_${way}`, locale),
    picture: reading.picture,
    options: [
      {
        value: TAX_ANSWERS.convert,
        label: describeProblem(`answer_tax_${way}`, locale),
        samples: [formatPriceChange(sample, toBrandTax(sample, tax, currency), currency)],
      },
      {
        value: TAX_ANSWERS.keep,
        label: describeProblem('answer_tax_keep', locale),
        samples: [formatMoney(sample, currency)],
      },
    ],
    answer: chosen.tax ?? null,
  };
  return { ...reading, drafts, questions: [...reading.questions, question] };
}
