import { t } from 'i18next';
import { firstEventOfType } from '@/lib/database/events';
import { markAnnounced, readUnannounced } from '@/lib/database/news';
import { logged } from '@/lib/log';
import { requestPermission, showNotification } from '@/lib/platform/notifications';
import { findProposals } from '@/lib/proposals/moves';
import { pullEvents } from '@/lib/sync/pull-events';
import type { Workspace } from '@/lib/workspace';
import { createAnnouncer, type Notifier } from './notifier';
import { describeAnnouncement } from './wording';

/** Raises device notifications from what polling finds. Call `check` after each reading of the change feed. */
export function createLocalNotifier(workspace: Workspace): Notifier & { check(): Promise<void> } {
  const { announce, onEvent, setEnabled } = createAnnouncer();

  onEvent((announcement) => {
    // Where the device shows no notifications, the app's own toast and the timeline still tell.
    showNotification({ ...describeAnnouncement(announcement), proposalId: announcement.proposal.id }).catch(
      logged('Raising a notification'),
    );
  });

  return {
    onEvent,
    setEnabled,
    register: async () =>
      (await requestPermission(t('notifications.channel'))) === 'granted' ? 'local' : null,
    async check() {
      for (const item of await workspace.read(readUnannounced)) {
        const [proposal] = await findProposals(workspace, [item.proposalId]);
        if (proposal) await pullEvents(workspace, proposal);
        const event = await workspace.write(async (transaction) => {
          await markAnnounced(transaction, item);
          return firstEventOfType(transaction, item.proposalId, item.type);
        });
        if (proposal && event) announce({ event, proposal });
      }
    },
  };
}
