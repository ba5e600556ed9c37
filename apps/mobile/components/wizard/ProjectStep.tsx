import { addDays, dayOf, daysBetween, formatDate, LIMITS } from '@sales-proposal/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { DateField } from '@/components/ui/DateField';
import { FieldError } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenScroll } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { currentLocale } from '@/lib/i18n';
import { workspace } from '@/stores/account';
import { useWizard, useWizardState } from '@/stores/wizard';
import { EventDateWarning } from './EventDateWarning';
import { WizardField } from './WizardField';

const USUAL_DAYS = [7, 15, 30];

function Validity() {
  const { t } = useTranslation();
  const { dispatch } = useWizard();
  const setValidity = (validUntil: string) => dispatch({ type: 'setDetails', details: { validUntil } });
  const validUntil = useWizardState(({ offer }) => offer.validUntil);
  const today = dayOf(
    workspace().now(),
    useWizardState(({ offer }) => offer.timeZone),
  );
  const error = useWizardState(({ problems }) => problems.validUntil);
  const [picking, setPicking] = useState(false);
  const days = daysBetween(today, validUntil);
  const preset = !picking && USUAL_DAYS.includes(days) ? days : null;

  function choose(choice: number | null) {
    setPicking(choice === null);
    if (choice !== null) setValidity(addDays(today, choice));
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
        <DateField label={t('wizard.lastDay')} value={validUntil} earliest={today} onChange={setValidity} />
      )}
      <FieldError message={error} />
      <EventDateWarning />
    </ChoiceChips>
  );
}

function PrivateNotes() {
  const { t } = useTranslation();
  const [hadNotes] = useState(Boolean(useWizard().store.getState().offer.privateNotes));
  const [isWanted, setWanted] = useState(false);
  if (hadNotes || isWanted)
    return (
      <WizardField
        name="privateNotes"
        label={t('costs.privateNotes')}
        limit={LIMITS.notes}
        autoFocus={isWanted}
        multiline
      />
    );
  return (
    <Row>
      <Chip icon="lock" label={t('costs.addPrivateNotes')} onPress={() => setWanted(true)} />
    </Row>
  );
}

export function ProjectStep() {
  const { t } = useTranslation();
  const { dispatch, store } = useWizard();
  const setEventDate = (date: string | null) =>
    dispatch({ type: 'setDetails', details: { eventDate: date } });
  const eventDate = useWizardState(({ offer }) => offer.eventDate);
  return (
    <ScreenScroll>
      <WizardField
        name="title"
        next="location"
        label={t('columns.title')}
        placeholder={t('wizard.titlePlaceholder')}
        limit={LIMITS.title}
        autoFocus={!store.getState().offer.title}
      />
      <DateField
        label={t('columns.eventDate')}
        value={eventDate}
        onChange={setEventDate}
        trailing={
          eventDate && (
            <IconButton
              kind="bare"
              icon="x"
              label={t('wizard.clearDate')}
              onPress={() => setEventDate(null)}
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
      <PrivateNotes />
    </ScreenScroll>
  );
}
