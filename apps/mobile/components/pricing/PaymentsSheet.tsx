import { balanceRate, formatRate, LIMITS, type Schedule } from '@sales-proposal/core';
import { t } from 'i18next';
import { Chip } from '@/components/ui/Chip';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FieldError } from '@/components/ui/FieldFrame';
import { Suffix } from '@/components/ui/FormField';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { settingOf } from '@/lib/proposals/wizard-steps';
import { percentText } from '@/lib/typed-fields';
import { useWizard, useWizardState } from '@/stores/wizard';
import { InstalmentRow } from './InstalmentRow';
import { RowCard } from './RowCard';
import { readPercent, TypedField } from './typed-inputs';

/** Each by its name: the deposit, and the payments between it and the balance. */
const PRESETS: Record<string, string[]> = {
  '': [],
  '30/70': ['0.3'],
  '50/50': ['0.5'],
  '30/40/30': ['0.3', '0.4'],
};

function presetOf(schedule: Schedule) {
  const { depositRate, instalments } = schedule;
  if (!depositRate) return instalments.length === 0 ? '' : null;
  const rates = [depositRate, ...instalments.map(({ rate }) => rate), balanceRate(schedule)];
  return rates
    .filter((rate) => rate !== '0')
    .map(percentText)
    .join('/');
}

export function PaymentsSheet() {
  const { dispatch, moveMistyped } = useWizard();
  const offer = useWizardState((state) => state.offer);
  const { schedule, deposit } = useWizardState(({ breakdown }) => breakdown);
  const problem = useWizardState(({ problems }) => problems.instalments);
  const { instalments } = offer;
  const balance = schedule.find(({ kind }) => kind === 'balance');
  const hasRoom = instalments.length < LIMITS.instalments;

  function takePreset(name: string | null) {
    if (name === presetOf(offer)) return;
    const [depositRate = null, ...later] = PRESETS[name ?? ''] ?? [];
    const pricing = { depositRate, instalments: later.map((rate) => ({ label: null, rate, dueDate: null })) };
    dispatch({ type: 'setPricing', pricing });
    moveMistyped((path) => (settingOf(path) === 'payments' ? null : path));
  }

  /** Only a payment of its own can have a date. */
  function dateBalance(rate: string) {
    const label = t('pricing.balance', { lng: offer.locale });
    const dated = { label, rate, dueDate: null, daysFromEvent: -7 };
    dispatch({ type: 'setPricing', pricing: { instalments: [...instalments, dated] } });
  }

  return (
    <>
      <ChoiceChips
        label={t('pricing.split')}
        options={Object.keys(PRESETS).map((value) => ({ value, label: value || t('pricing.onePayment') }))}
        value={presetOf(offer)}
        onChange={takePreset}
      />
      <RowCard title={t('pricing.deposit')} amount={offer.depositRate ? deposit : undefined}>
        <TypedField
          hideLabel
          label={t('common.asPercent', { label: t('pricing.deposit') })}
          hint={t('pricing.depositHint')}
          placeholder={t('common.none')}
          inputMode="decimal"
          selectTextOnFocus
          trailing={<Suffix text="%" />}
          typed={{
            path: 'depositRate',
            value: offer.depositRate,
            show: percentText,
            read: readPercent,
            set: (rate) => ({ type: 'setDeposit', rate }),
          }}
        />
      </RowCard>
      {instalments.map((instalment, index) => (
        <InstalmentRow key={`${index}/${instalments.length}`} instalment={instalment} index={index} />
      ))}
      {balance && (
        <RowCard title={`${t('pricing.balance')} · ${formatRate(balance.rate)}`} amount={balance.amount}>
          {hasRoom && (
            <Row>
              <Chip
                icon="calendar"
                label={t('pricing.dateBalance')}
                onPress={() => dateBalance(balance.rate)}
              />
            </Row>
          )}
        </RowCard>
      )}
      <FieldError message={problem} />
      {hasRoom && (
        <Row>
          <Chip
            icon="plus"
            label={t('pricing.addPayment')}
            onPress={() => dispatch({ type: 'addInstalment' })}
          />
        </Row>
      )}
      <Text variant="small">{t('pricing.paymentsHint')}</Text>
    </>
  );
}
