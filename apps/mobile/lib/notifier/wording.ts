import { formatMoney } from '@sales-proposal/core';
import { t } from 'i18next';
import type { Announcement } from './notifier';

export function describeAnnouncement({ event, proposal }: Announcement) {
  const { clientName: client, title, currency } = proposal.offer;
  return event.type === 'authorised'
    ? {
        title: t('notifications.signed', { client }),
        body: `${title} · ${formatMoney(proposal.breakdown.total, currency)}`,
      }
    : { title: t('notifications.opened', { client }), body: title };
}
