import { formatMoney } from '@sales-proposal/core';
import { t } from 'i18next';
import type { Announcement } from './notifier';

export function describeAnnouncement({ event, proposal }: Announcement) {
  const { clientName: client, title, total, currency } = proposal;
  return event.type === 'authorised'
    ? { title: t('notifications.signed', { client }), body: `${title} · ${formatMoney(total, currency)}` }
    : { title: t('notifications.opened', { client }), body: title };
}
