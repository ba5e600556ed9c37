import Big from 'big.js';
import { z } from 'zod';
import { isZero, roundAmount } from '../money/amount';
import type { Json, UpgradeStep } from './upgrade';

/** `taxIncluded` only printed a label, and only with no tax rate. Beside a rate its successor would move the total. */
function renameTaxIncluded({ taxIncluded, ...stored }: Json): Json {
  const hasRate = typeof stored.taxRate === 'string' && !isZero(stored.taxRate);
  if (hasRate) return { ...stored, pricesIncludeTax: false };
  return taxIncluded === undefined ? stored : { ...stored, pricesIncludeTax: taxIncluded };
}

const text = z.string();
const signedFiguresSchema = z.object({
  ...{ currency: text, subtotal: text, discount: text, total: text, deposit: text },
  depositRate: text.nullable(),
});

/** The figures that the first format left unsaid follow from those that were signed. None of those is touched. */
function completeFigures(stored: Json): Json {
  const { currency, subtotal, discount, total, deposit, depositRate } = signedFiguresSchema.parse(stored);
  const less = (amount: string, part: string) => roundAmount(new Big(amount).minus(part), currency);
  const rest = new Big(1).minus(depositRate ?? 0).toFixed();
  const schedule = [
    { kind: 'deposit', rate: depositRate, amount: deposit },
    { kind: 'balance', rate: rest, amount: less(total, deposit) },
  ];
  return {
    ...stored,
    service: roundAmount('0', currency),
    net: less(subtotal, discount),
    withheld: roundAmount('0', currency),
    withheldEach: [],
    schedule: schedule
      .filter(({ rate }) => !isZero(rate))
      .map((due) => ({ ...due, label: null, dueDate: null })),
  };
}

/** A logo had no id. Server and phone each make the same one from its random file name, or its address. */
export function firstFormatLogoId(logo: string) {
  const name = [...logo.slice(logo.lastIndexOf('/') + 1)].slice(0, 16);
  const digits = name.map((letter) => letter.charCodeAt(0).toString(16)).join('');
  return digits.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

const nameLogo = (stored: Json): Json =>
  typeof stored.logoUrl === 'string' ? { logoId: firstFormatLogoId(stored.logoUrl), ...stored } : stored;

export const fromFirstFormat: UpgradeStep = {
  provider: (stored) => nameLogo(renameTaxIncluded(stored)),
  proposal: renameTaxIncluded,
  agreement: (stored) => completeFigures(renameTaxIncluded(stored)),
};
