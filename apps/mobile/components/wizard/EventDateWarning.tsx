import { dayOf } from '@sales-proposal/core';
import { t } from 'i18next';
import { Notice } from '@/components/ui/Notice';
import { workspace } from '@/stores/account';
import { useWizardState } from '@/stores/wizard';

/** Warns of an event that is over or, unless `onlyIfPassed`, that could be over before the client signs. */
export function EventDateWarning({ onlyIfPassed }: { onlyIfPassed?: boolean }) {
  const warning = useWizardState(({ offer: { eventDate, validUntil, timeZone } }) => {
    if (!eventDate) return null;
    if (eventDate < dayOf(workspace().now(), timeZone)) return 'eventPassed';
    return eventDate < validUntil && !onlyIfPassed ? 'validAfterEvent' : null;
  });
  return warning && <Notice kind="warning" message={t(`wizard.${warning}`)} />;
}
