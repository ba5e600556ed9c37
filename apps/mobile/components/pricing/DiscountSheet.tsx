import {
  type Amount,
  discountForTotal,
  formatMoney,
  isZero,
  parsePrice,
  sameAmount,
  totalWithDiscount,
} from '@sales-proposal/core';
import { t } from 'i18next';
import { useState } from 'react';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Field } from '@/components/ui/Field';
import { priceInput } from '@/components/ui/FormField';
import { type Reading, useTypedValue } from '@/components/wizard/use-typed-value';
import { priceText } from '@/lib/typed-fields';
import { useWizard, useWizardState, type WizardState } from '@/stores/wizard';
import { RateChoice, readParsed, TypedField } from './typed-inputs';

const PRESETS = ['5', '10', '15'];

/** The ways to state a discount, each named by the path of its field. */
const WAYS = ['discountRate', 'discountAmount', 'discountTotal'] as const;
type Way = (typeof WAYS)[number];

const wayInUse = ({ offer, typing }: WizardState): Way =>
  WAYS.find((way) => typing.mistyped[way]) ?? (offer.discountAmount ? 'discountAmount' : 'discountRate');

const setAmount = (amount: Amount | null) =>
  ({ type: 'setDiscount', amount: isZero(amount) ? null : amount }) as const;

const readAmount = (text: string, currency: string): Reading<Amount | null> =>
  text.trim()
    ? readParsed(parsePrice(text, currency), ({ amount }) => (isZero(amount) ? null : amount))
    : { value: null };

function AmountOff({ autoFocus }: { autoFocus: boolean }) {
  const { currency, discountAmount } = useWizardState(({ offer }) => offer);
  return (
    <TypedField
      {...priceInput(currency)}
      autoFocus={autoFocus}
      label={t('pricing.amountOff')}
      hint={t('pricing.amountOffHint')}
      typed={{
        path: 'discountAmount',
        value: discountAmount,
        show: (amount) => priceText(amount ?? undefined, currency),
        read: (text) => readAmount(text, currency),
        set: setAmount,
      }}
    />
  );
}

/** The field shows a total, and what it saves is the amount off that leads there. */
function TotalToReach({ autoFocus }: { autoFocus: boolean }) {
  const offer = useWizardState((state) => state.offer);
  const { subtotal, total } = useWizardState((state) => state.breakdown);
  const { currency } = offer;

  function read(text: string): Reading<Amount | null> {
    const target = readAmount(text, currency);
    if ('message' in target || !text.trim()) return target;
    const discount = discountForTotal(offer, subtotal, target.value ?? '0');
    if (discount !== undefined) return { value: isZero(discount) ? null : discount };
    const full = formatMoney(totalWithDiscount(offer, subtotal, null), currency);
    return { message: t('pricing.totalTooHigh', { total: full }) };
  }

  const { input } = useTypedValue({
    path: 'discountTotal',
    value: offer.discountAmount,
    show: () => priceText(total, currency),
    read,
    set: setAmount,
  });
  const typed = parsePrice(input.value, currency);
  const isMissed = !typed.problem && offer.discountAmount !== null && !sameAmount(typed.amount, total);
  return (
    <Field
      {...priceInput(currency)}
      {...input}
      autoFocus={autoFocus}
      label={t('pricing.totalToReach')}
      hint={t(isMissed ? 'pricing.nearestTotal' : 'pricing.totalHint', {
        total: formatMoney(total, currency),
      })}
    />
  );
}

export function DiscountSheet() {
  const { store, dispatch, keepMistyped } = useWizard();
  const [first] = useState(wayInUse(store.getState()));
  const [way, setWay] = useState(first);
  const discountRate = useWizardState(({ offer }) => offer.discountRate);

  function change(next: Way) {
    if (next === way) return;
    const { offer, breakdown } = store.getState();
    keepMistyped(way, null);
    // Each way shows the discount that is in force: a rate carries on as its amount, and an amount is no rate.
    if (next === 'discountRate') dispatch({ type: 'setDiscount', rate: offer.discountRate });
    else dispatch(setAmount(breakdown.discount));
    setWay(next);
  }

  return (
    <>
      <ChoiceChips
        label={t('pricing.discountBy')}
        options={WAYS.map((value) => ({ value, label: t(`pricing.${value}`) }))}
        value={way}
        onChange={change}
      />
      {way === 'discountRate' && (
        <RateChoice
          label={t('pricing.discount')}
          presets={PRESETS}
          path="discountRate"
          value={discountRate}
          set={(rate) => ({ type: 'setDiscount', rate })}
        />
      )}
      {way === 'discountAmount' && <AmountOff autoFocus={way !== first} />}
      {way === 'discountTotal' && <TotalToReach autoFocus={way !== first} />}
    </>
  );
}
