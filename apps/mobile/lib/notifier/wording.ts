import { formatMoney, isolate, joinParts, type Proposal, truncate } from '@sales-proposal/core';
import { countBy, uniq } from 'es-toolkit';
import { t } from 'i18next';
import { REPLY_SHOWN } from '@/lib/database/deal-facts';
import { NEWS_TYPES } from '@/lib/database/news';
import type { Announcement } from './notifier';

export const quoted = (message: string) => message && `“${isolate(message)}”`;

export const describeReply = (
  { kind, reason, message }: NonNullable<Proposal['lastReply']>,
  name: string,
) => ({
  title: t(`needs.${kind}`, { name }),
  reason: reason && t(`loss.${reason}`),
  quote: quoted(message),
});

export function describeAnnouncement({ event, proposal }: Announcement) {
  const { clientName: client, title, currency } = proposal.offer;
  if (event.type === 'replied' && proposal.lastReply) {
    const { message } = proposal.lastReply;
    const start = truncate(message, REPLY_SHOWN);
    const reply = describeReply(
      { ...proposal.lastReply, message: start === message ? start : `${start}…` },
      client,
    );
    return { title: reply.title, body: joinParts([title, reply.reason, reply.quote]) };
  }
  return {
    title: t(`notifications.${event.type}`, { client }),
    body:
      event.type === 'authorised' ? `${title} · ${formatMoney(proposal.breakdown.total, currency)}` : title,
  };
}

/** Such as "3 signatures · 1 first open". */
export function countNews(news: Announcement[]) {
  const counts = countBy(news, ({ event }) => event.type);
  return NEWS_TYPES.flatMap((type) =>
    counts[type] ? t(`notifications.${type}Count`, { count: counts[type] }) : [],
  ).join(' · ');
}

const NAMES_IN_SUMMARY = 3;

/** One item in full, or several as their counts and the first of their clients. */
export function sumUp(news: Announcement[]) {
  const [first, second] = news;
  if (first && !second) return describeAnnouncement(first);
  const clients = uniq(news.map(({ proposal }) => proposal.offer.clientName));
  const body = clients.slice(0, NAMES_IN_SUMMARY).join(', ') + (clients.length > NAMES_IN_SUMMARY ? '…' : '');
  return { title: countNews(news), body };
}
