import type { Proposal, ViewEvent } from '@sales-proposal/core';

/** A first open or an authorisation, with the proposal that it happened to. */
export interface Announcement {
  event: ViewEvent;
  proposal: Proposal;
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
    setEnabled: (value: boolean) => {
      enabled = value;
    },
  };
}
