import { LIMITS } from '@sales-proposal/core';
import { t } from 'i18next';
import type { Reading } from '../use-typed-value';

/** Reads a stepper's text, for a line's quantity and for the headcount. */
export function readCount(
  text: string,
  range: { min: number; max: number },
  outsideRange: string,
): Reading<number> {
  const value = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  if (value < 1 || value > LIMITS.quantity)
    return { message: t('common.wholeQuantity', { max: LIMITS.quantity }) };
  return value < range.min || value > range.max ? { message: outsideRange } : { value };
}
