import { addDays, CENTRE, dayOf, daysBetween, formatDate, LIMITS } from '@sales-proposal/core';
import { t } from 'i18next';
import { useState } from 'react';
import { FocusPicker } from '@/components/brand/FocusPicker';
import { PhotoPicker } from '@/components/images/PhotoPicker';
import { AfterFirstFrame } from '@/components/ui/AfterFirstFrame';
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
import { DateTakenWarning } from './DateTakenWarning';
import { EventDateWarning } from './EventDateWarning';
import { WizardField } from './WizardField';

const USUAL_DAYS = [7, 15, 30];

function Validity() {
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

/** What few proposals need is one chip each until it is used. */
function Extras() {
  const { dispatch, store } = useWizard();
  const coverId = useWizardState(({ offer }) => offer.coverId);
  const focus = useWizardState(({ offer }) => offer.coverFocus);
  const [hadNotes] = useState(Boolean(store.getState().offer.privateNotes));
  const [wantsNotes, setWantsNotes] = useState(false);
  const [wantsCover, setWantsCover] = useState(coverId !== null);
  const showsNotes = hadNotes || wantsNotes;
  return (
    <>
      {wantsCover && (
        <PhotoPicker
          label={t('extras.cover')}
          hint={t('extras.coverHint')}
          ids={coverId ? [coverId] : []}
          most={1}
          onChange={([id = null]) =>
            dispatch({ type: 'setDetails', details: { coverId: id, coverFocus: CENTRE } })
          }
        />
      )}
      <FocusPicker
        id={coverId}
        focus={focus}
        onChange={(coverFocus) => dispatch({ type: 'setDetails', details: { coverFocus } })}
      />
      {showsNotes && (
        <WizardField
          name="privateNotes"
          label={t('extras.privateNotes')}
          limit={LIMITS.notes}
          autoFocus={wantsNotes}
          multiline
        />
      )}
      <Row wrap>
        {!wantsCover && (
          <Chip icon="image" label={t('extras.addCover')} onPress={() => setWantsCover(true)} />
        )}
        {!showsNotes && (
          <Chip icon="lock" label={t('extras.addPrivateNotes')} onPress={() => setWantsNotes(true)} />
        )}
      </Row>
    </>
  );
}

export function ProjectStep() {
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
      {eventDate && <DateTakenWarning day={eventDate} />}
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
      <AfterFirstFrame>
        <Extras />
      </AfterFirstFrame>
    </ScreenScroll>
  );
}
