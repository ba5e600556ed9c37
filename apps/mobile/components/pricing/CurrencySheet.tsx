import {
  CURRENCY_CODES,
  currencyName,
  type Exchange,
  formatMoney,
  inCurrency,
  initialSelection,
  listedPriceOf,
  type Offer,
  parseExchangeRate,
  price,
} from '@sales-proposal/core';
import { t } from 'i18next';
import { useState } from 'react';
import { pickFromList } from '@/components/sheets/SearchList';
import { SheetForm } from '@/components/sheets/SheetForm';
import { Card, Hairline } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Suffix } from '@/components/ui/FormField';
import { IconButton } from '@/components/ui/IconButton';
import { LedgerLine } from '@/components/ui/LedgerLine';
import { Section } from '@/components/ui/Section';
import { showSheet } from '@/lib/feedback/sheets';
import { currentLocale, problemText } from '@/lib/i18n';
import { currentCatalogue } from '@/stores/catalogue';
import type { Wizard } from '@/stores/wizard';

const LIKELIEST_FIRST = [...new Set(['MXN', 'USD', 'EUR', ...CURRENCY_CODES])];

/** Rates are usually quoted for one unit of these, in this order. */
const QUOTED_FIRST = ['EUR', 'GBP', 'USD', 'CAD'];

export const describeCurrency = (code: string) => `${code} · ${currencyName(code, currentLocale())}`;

export const describeExchange = ({ base, rate, quote }: Exchange) => `1 ${base} = ${rate} ${quote}`;

export const pickCurrency = (current: string) =>
  pickFromList(
    t('brand.currency'),
    LIKELIEST_FIRST.map((value) => ({ value, label: describeCurrency(value) })),
    current,
  );

/** The rate between two currencies that the offer already has, or an empty one the usual way round. */
function startingRate({ exchange }: Offer, picked: string, other: string): Exchange {
  if (exchange && [picked, other].every((code) => code === exchange.base || code === exchange.quote))
    return exchange;
  const base = QUOTED_FIRST.find((code) => code === picked || code === other) ?? picked;
  return { base, quote: base === picked ? other : picked, rate: '' };
}

function Conversion({ before, after }: { before: Offer; after: Offer }) {
  const from = (amount: string) => `${formatMoney(amount, before.currency)} ${before.currency}`;
  const totalOf = (offer: Offer) => price(offer, initialSelection(offer)).total;
  return (
    <Section title={t('pricing.pricesIn', { currency: after.currency })}>
      <Card>
        <LedgerLine
          strong
          label={t('proposal.total')}
          detail={from(totalOf(before))}
          value={formatMoney(totalOf(after), after.currency)}
        />
        <Hairline />
        {after.lines.map((line, index) => (
          <LedgerLine
            key={line.id}
            label={line.nameSnapshot}
            detail={from(listedPriceOf(before.lines[index] ?? line))}
            value={formatMoney(listedPriceOf(line), after.currency)}
          />
        ))}
      </Card>
    </Section>
  );
}

interface Props {
  wizard: Wizard;
  currency: string;
  start: Exchange;
  onDone: () => void;
}

function RateForm({ wizard, currency, start, onDone }: Props) {
  const { offer } = wizard.store.getState();
  const catalogue = currentCatalogue();
  const [{ base, quote, rate: text }, setTyped] = useState(start);
  const [error, setError] = useState<string>();
  const parsed = parseExchangeRate(text);
  const exchange = parsed.problem ? null : { base, quote, rate: parsed.rate };

  function type(typed: Exchange) {
    setTyped(typed);
    setError(undefined);
  }

  function convert() {
    const refusal = exchange
      ? wizard.tryEdit({ type: 'convert', currency, exchange, catalogue })
      : problemText('exchange_rate_invalid');
    if (refusal) setError(refusal);
    else onDone();
  }

  return (
    <SheetForm hasChanges={text !== start.rate} submitLabel={t('pricing.convert')} onSubmit={convert}>
      <Field
        autoFocus
        selectTextOnFocus
        inputMode="decimal"
        label={t('pricing.worthOf', { base, quote })}
        hint={t('pricing.exchangeHint')}
        value={text}
        error={error}
        onChangeText={(rate) => type({ base, quote, rate })}
        leading={<Suffix text={`1 ${base} =`} />}
        trailing={
          <>
            <Suffix text={quote} />
            <IconButton
              kind="bare"
              icon="repeat"
              label={t('pricing.swap')}
              onPress={() => type({ base: quote, quote: base, rate: text })}
            />
          </>
        }
      />
      {exchange && <Conversion before={offer} after={inCurrency(offer, currency, exchange, catalogue)} />}
    </SheetForm>
  );
}

/** Picking the currency that the proposal already has corrects its rate to the catalogue's. */
export async function changeCurrency(wizard: Wizard) {
  const { offer } = wizard.store.getState();
  const currency = await pickCurrency(offer.currency);
  const other = currency === offer.currency ? currentCatalogue().currency : offer.currency;
  if (!currency || currency === other) return;
  await showSheet({ title: t('pricing.exchange'), tall: true }, (close) => (
    <RateForm
      wizard={wizard}
      currency={currency}
      start={startingRate(offer, currency, other)}
      onDone={() => close()}
    />
  ));
}
