import type { Proposal } from '@sales-proposal/core';
import { t } from 'i18next';
import { exportFile } from '@/lib/platform/files';
import { calendarFile } from '@/lib/proposals/calendar-file';
import { workspace } from '@/stores/account';

export async function addToCalendar(signed: Proposal) {
  const day = signed.offer.eventDate;
  if (day)
    await exportFile(
      `${t('agenda.fileName')}-${day}.ics`,
      'calendar',
      calendarFile(signed, day, workspace().now()),
    );
}
