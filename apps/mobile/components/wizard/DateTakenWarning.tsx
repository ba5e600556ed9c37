import { type CalendarDate, isolate } from '@sales-proposal/core';
import { t } from 'i18next';
import { Notice } from '@/components/ui/Notice';
import { useHolderOf } from '@/hooks/dashboard';
import { useWizard, useWizardState } from '@/stores/wizard';

/** Names the deal that already holds the day. A revision or an amendment does not clash with its own deal. */
export function DateTakenWarning({ day }: { day: CalendarDate }) {
  const { id } = useWizard();
  const followedId = useWizardState(({ offer }) => offer.replaces ?? offer.amends);
  const holder = useHolderOf(day, followedId ?? id).data;
  if (holder?.eventDate !== day) return null;
  const isSigned = holder.booking === 'signed';
  const names = { name: isolate(holder.clientName), title: isolate(holder.title) };
  return (
    <Notice
      kind={isSigned ? 'warning' : 'info'}
      icon="calendar"
      message={t(isSigned ? 'agenda.takenBy' : 'agenda.offeredTo', names)}
    />
  );
}
