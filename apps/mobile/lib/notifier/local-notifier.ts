import { t } from 'i18next';
import { claimNews, type NewsItem, readUnannounced } from '@/lib/database/news';
import { logged } from '@/lib/log';
import { requestPermission, showNotification } from '@/lib/platform/notifications';
import { findProposals } from '@/lib/proposals/moves';
import { pullEvents } from '@/lib/sync/pull-events';
import type { Workspace } from '@/lib/workspace';
import { createAnnouncer, inOrderOfImportance, type Notifier } from './notifier';
import { describeAnnouncement } from './wording';

const proposalsOf = (workspace: Workspace, items: NewsItem[]) =>
  findProposals(workspace, [...new Set(items.map(({ proposalId }) => proposalId))]);

export async function announcementsOf(workspace: Workspace, items: NewsItem[]) {
  const proposals = await proposalsOf(workspace, items);
  return inOrderOfImportance(
    proposals.flatMap((proposal) =>
      items.filter(({ proposalId }) => proposalId === proposal.id).map((event) => ({ event, proposal })),
    ),
  );
}

/** The proposals with news whose timelines the phone now holds. The others wait for the next check. */
async function readyToAnnounce(workspace: Workspace) {
  const items = await workspace.read(readUnannounced);
  if (items.length === 0) return [];
  const fetched = (await proposalsOf(workspace, items)).map((proposal) =>
    pullEvents(workspace, proposal).then(() => [proposal.id], logged<string[]>('Reading events', [])),
  );
  return (await Promise.all(fetched)).flat();
}

/**
 * Raises device notifications from what polling finds. Call `check` after each reading of the change feed. It needs no
 * screen or store, and ends when all is raised, so a background task can run it too.
 */
export function createLocalNotifier(workspace: Workspace): Notifier & { check(): Promise<void> } {
  const { announce, onEvent, setEnabled, isEnabled } = createAnnouncer();

  return {
    onEvent,
    setEnabled,
    register: async () =>
      (await requestPermission(t('notifications.channel'))) === 'granted' ? 'local' : null,
    async check() {
      const ids = await readyToAnnounce(workspace);
      if (ids.length === 0) return;
      const claimed = await workspace.write((transaction) =>
        claimNews(transaction, ids, { seen: !isEnabled() }),
      );
      const announcements = await announcementsOf(workspace, claimed);
      announcements.forEach(announce);
      // The last one raised lies on top. Where the device shows none, the app itself still tells.
      for (const announcement of announcements.reverse()) {
        if (!isEnabled()) return;
        const content = { ...describeAnnouncement(announcement), proposalId: announcement.proposal.id };
        await showNotification(content).catch(logged('Raising a notification'));
      }
    },
  };
}
