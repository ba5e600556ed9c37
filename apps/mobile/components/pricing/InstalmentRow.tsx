import { dayOf, type Instalment, isZero, LIMITS, snapshotSchema } from '@sales-proposal/core';
import { t } from 'i18next';
import { z } from 'zod';
import { showMenu } from '@/components/sheets/menu';
import { DateField } from '@/components/ui/DateField';
import { PickerField } from '@/components/ui/PickerField';
import { Text } from '@/components/ui/Text';
import { percentText, typedWholeNumber } from '@/lib/typed-fields';
import { workspace } from '@/stores/account';
import { useWizard, useWizardState } from '@/stores/wizard';
import { FieldPair, RowCard } from './RowCard';
import {
  NameField,
  readBy,
  readNeededPercent,
  ShareField,
  showText,
  TypedField,
  useRowRemoval,
} from './typed-inputs';

const labelSchema = snapshotSchema.shape.instalments.unwrap().element.shape.label;
const daysSchema = typedWholeNumber(z.int().min(1).max(LIMITS.daysFromEvent));

const TIMINGS = ['undated', 'beforeEvent', 'onEvent', 'afterEvent', 'onDate'] as const;
type Timing = (typeof TIMINGS)[number];

function timingOf({ dueDate, daysFromEvent }: Instalment): Timing {
  if (dueDate) return 'onDate';
  if (daysFromEvent === undefined) return 'undated';
  if (daysFromEvent === 0) return 'onEvent';
  return daysFromEvent < 0 ? 'beforeEvent' : 'afterEvent';
}

export function InstalmentRow({ instalment, index }: { instalment: Instalment; index: number }) {
  const { dispatch, keepMistyped } = useWizard();
  const remove = useRowRemoval('instalments');
  const offer = useWizardState((state) => state.offer);
  const place = [offer.depositRate, ...offer.instalments.slice(0, index).map(({ rate }) => rate)].filter(
    (rate) => !isZero(rate),
  ).length;
  const payment = useWizardState(({ breakdown }) =>
    isZero(instalment.rate) ? undefined : breakdown.schedule[place],
  );

  const name = t('pricing.paymentNumber', { number: place + 1 });
  const path = (field: keyof Instalment) => `instalments.${index}.${field}`;
  const change = (changes: Partial<Instalment>) => ({ type: 'changeInstalment', index, changes }) as const;
  const today = dayOf(workspace().now(), offer.timeZone);
  const timing = timingOf(instalment);
  const days = Math.abs(instalment.daysFromEvent ?? 0) || 30;
  // A brand's defaults have no lines, and serve every date.
  const isProposal = offer.lines.length > 0;

  function setTiming(next: Timing) {
    keepMistyped(path('daysFromEvent'), null);
    const fromEvent: Partial<Record<Timing, number>> = { beforeEvent: -days, onEvent: 0, afterEvent: days };
    const dueDate = next === 'onDate' ? (payment?.dueDate ?? offer.eventDate ?? today) : null;
    dispatch(change({ dueDate, daysFromEvent: fromEvent[next] }));
  }

  const chooseTiming = () =>
    showMenu(
      { title: t('pricing.due') },
      TIMINGS.filter((choice) => isProposal || choice !== 'onDate').map((choice) => ({
        label: t(`pricing.${choice}`),
        selected: choice === timing,
        onPress: () => setTiming(choice),
      })),
    );

  return (
    <RowCard title={name} amount={payment?.amount} onRemove={() => remove(index)}>
      <FieldPair
        wide={
          <NameField
            name={name}
            placeholder={t('common.optional')}
            typed={{
              path: path('label'),
              value: instalment.label,
              show: showText,
              read: readBy(labelSchema),
              set: (label) => change({ label }),
            }}
          />
        }
        narrow={
          <ShareField
            name={name}
            typed={{
              path: path('rate'),
              value: instalment.rate,
              show: percentText,
              read: readNeededPercent,
              set: (rate) => change({ rate }),
            }}
          />
        }
      />
      <FieldPair
        wide={<PickerField label={t('pricing.due')} value={t(`pricing.${timing}`)} onPress={chooseTiming} />}
        narrow={
          (timing === 'beforeEvent' || timing === 'afterEvent') && (
            <TypedField
              label={t('pricing.days')}
              aria-label={t('pricing.daysOf', { name })}
              inputMode="numeric"
              selectTextOnFocus
              typed={{
                path: path('daysFromEvent'),
                value: days,
                show: String,
                read: readBy(daysSchema),
                set: (count) => change({ daysFromEvent: timing === 'beforeEvent' ? -count : count }),
              }}
            />
          )
        }
      />
      {timing === 'onDate' && (
        <DateField
          label={t('pricing.dateOf', { name })}
          value={instalment.dueDate}
          onChange={(dueDate) => dispatch(change({ dueDate }))}
        />
      )}
      {payment?.dueDate && payment.dueDate < today && (
        <Text variant="small" tone="expired">
          {t('pricing.duePassed')}
        </Text>
      )}
    </RowCard>
  );
}
