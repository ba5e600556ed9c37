import { addDays, dayOf, daysBetween, formatDate, LIMITS } from '@sales-proposal/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { DateField } from '@/components/ui/DateField';
import { FieldError } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { ScreenScroll } from '@/components/ui/Screen';
import { currentLocale } from '@/lib/i18n';
import { workspace } from '@/stores/account';
import { useWizard, useWizardState } from '@/stores/wizard';
import { WizardField } from './WizardField';

const USUAL_DAYS = [7, 15, 30];

function Validity() {
  const { t } = useTranslation();
  const { update } = useWizard();
  const validUntil = useWizardState(({ content }) => content.validUntil);
  const today = dayOf(
    workspace().now(),
    useWizardState(({ content }) => content.timeZone),
  );
  const error = useWizardState(({ problems }) => problems.validUntil);
  const eventDate = useWizardState(({ content }) => content.eventDate);
  const [picking, setPicking] = useState(false);
  const days = daysBetween(today, validUntil);
  const preset = !picking && USUAL_DAYS.includes(days) ? days : null;

  function choose(choice: number | null) {
    setPicking(choice === null);
    if (choice !== null) update({ validUntil: addDays(today, choice) });
  }

  const options = [
    ...USUAL_DAYS.map((count) => ({ value: count, label: t('time.days', { count }) })),
    { value: null, label: t('common.pickDate') },
  ];
  return (
    <ChoiceChips
      label={`${t('columns.validUntil')} · ${formatDate(validUntil, currentLocale(), 'medium')}`}
      options={options}
      value={preset}
      onChange={choose}
    >
      {preset === null && (
        <DateField
          label={t('wizard.lastDay')}
          value={validUntil}
          earliest={today}
          onChange={(date) => update({ validUntil: date })}
        />
      )}
      <FieldError message={error} />
      {eventDate && eventDate < validUntil && (
        <Notice
          kind="warning"
          message={t(eventDate < today ? 'wizard.eventPassed' : 'wizard.validAfterEvent')}
        />
      )}
    </ChoiceChips>
  );
}

export function ProjectStep() {
  const { t } = useTranslation();
  const { update, store } = useWizard();
  const eventDate = useWizardState(({ content }) => content.eventDate);
  return (
    <ScreenScroll>
      <WizardField
        name="title"
        next="location"
        label={t('columns.title')}
        placeholder={t('wizard.titlePlaceholder')}
        limit={LIMITS.title}
        autoFocus={!store.getState().content.title}
      />
      <DateField
        label={t('columns.eventDate')}
        value={eventDate}
        onChange={(date) => update({ eventDate: date })}
        trailing={
          eventDate && (
            <IconButton
              kind="bare"
              icon="x"
              label={t('wizard.clearDate')}
              onPress={() => update({ eventDate: null })}
            />
          )
        }
      />
      <WizardField
        name="location"
        next="notes"
        label={t('wizard.location')}
        placeholder={t('common.optional')}
        limit={LIMITS.location}
      />
      <Validity />
      <WizardField name="notes" label={t('wizard.notes')} limit={LIMITS.notes} multiline />
      <WizardField name="terms" label={t('wizard.terms')} limit={LIMITS.terms} multiline />
    </ScreenScroll>
  );
}
