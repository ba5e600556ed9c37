import { isSuperseded, type Proposal } from '@sales-proposal/core';
import { orderBy, uniqBy } from 'es-toolkit';
import { NEWS_TYPES, type NewsItem } from '@/lib/database/news';

/** A first open, a reply or an authorisation, with the proposal that it happened to. */
export interface Announcement {
  event: Pick<NewsItem, 'type' | 'occurredAt'>;
  proposal: Proposal;
}

export const keyOf = ({ event, proposal }: Announcement) =>
  `${proposal.id} ${event.type} ${event.occurredAt}`;

/** A proposal holds only its last reply. The timeline has the others. */
const isLatestReply = ({ event, proposal }: Announcement) =>
  event.type !== 'replied' || event.occurredAt === proposal.lastReply?.at;

/** A later version of its deal stands in for this one. A proposal that was read earlier does not know that yet. */
const hasLaterVersion = ({ proposal }: Announcement, news: Announcement[]) =>
  isSuperseded(proposal) ||
  news.some(
    ({ proposal: { offer, authorisedAt } }) =>
      offer.replaces === proposal.id || (authorisedAt && offer.amends === proposal.id),
  );

/** Each once, by kind and then the latest first. An opening is no news beside anything else that its client did. */
export function inOrderOfImportance(news: Announcement[]) {
  const wentFurther = new Set(
    news.flatMap(({ event, proposal }) => (event.type === 'opened' ? [] : proposal.id)),
  );
  return orderBy(
    uniqBy(news, keyOf)
      .filter(({ event, proposal }) => event.type !== 'opened' || !wentFurther.has(proposal.id))
      .filter((item) => isLatestReply(item) && !hasLaterVersion(item, news)),
    [({ event }) => NEWS_TYPES.indexOf(event.type), ({ event }) => event.occurredAt],
    ['asc', 'desc'],
  );
}

type AnnouncementHandler = (announcement: Announcement) => void;

export interface Notifier {
  /** Asks for permission, and gives the token by which this device is reached, or null if it was refused. */
  register(): Promise<string | null>;
  /** Gives a function that stops the handler. */
  onEvent(handler: AnnouncementHandler): () => void;
  setEnabled(enabled: boolean): void;
}

/** The part that every Notifier shares: its handlers and its switch. */
export function createAnnouncer() {
  const handlers = new Set<AnnouncementHandler>();
  let enabled = true;
  return {
    announce: (announcement: Announcement) => {
      if (enabled) handlers.forEach((handler) => handler(announcement));
    },
    onEvent: (handler: AnnouncementHandler) => {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    isEnabled: () => enabled,
    setEnabled: (value: boolean) => {
      enabled = value;
    },
  };
}
