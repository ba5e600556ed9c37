import { t } from 'i18next';
import { create } from 'zustand';
import { markSeen, readUnseen } from '@/lib/database/news';
import { buzz } from '@/lib/feedback/haptics';
import { closeToast, toast, useToast } from '@/lib/feedback/toasts';
import { logged } from '@/lib/log';
import { announcementsOf } from '@/lib/notifier/local-notifier';
import { type Announcement, inOrderOfImportance, type Notifier } from '@/lib/notifier/notifier';
import { sumUp } from '@/lib/notifier/wording';
import { onForeground } from '@/lib/platform/foreground';
import {
  clearNotifications,
  listenForTaps,
  type Permission,
  readPermission,
} from '@/lib/platform/notifications';
import type { Workspace } from '@/lib/workspace';
import { currentProvider, useAccount, workspace } from './account';

interface NotificationState {
  /** Null until the device has said. */
  permission: Permission | null;
  /** The proposal whose notification was tapped, until the navigator has opened it. */
  tapped: string | null;
  /** News stays until its proposal is opened or it is marked as seen. The most important comes first. */
  unseen: Announcement[];
}

/** What the screen in view shows by itself: the list of news, or one proposal. */
interface InView {
  listsNews?: boolean;
  proposalId?: string;
}

export const useNotifications = create<NotificationState>(() => ({
  permission: null,
  tapped: null,
  unseen: [],
}));

let connected: Notifier | undefined;
let inView: InView = {};
let lastToastId: number | undefined;

const open = (tapped: string) => useNotifications.setState({ tapped });

/** On a device where notifications do not work at all, the app runs as if they had been refused. */
const notePermission = async (answer: Promise<Permission>) =>
  useNotifications.setState({
    permission: await answer.catch(logged<Permission>('Reading the permission', 'denied')),
  });

export const listenForNotificationTaps = () => listenForTaps(open).catch(logged('Listening for taps'));

const addUnseen = (news: Announcement[]) =>
  useNotifications.setState(({ unseen }) => ({ unseen: inOrderOfImportance([...news, ...unseen]) }));

/** Marks the news of one proposal as seen, or all of it. */
export async function seeNews(proposalId?: string) {
  const { unseen } = useNotifications.getState();
  const ids = unseen.map(({ proposal }) => proposal.id).filter((id) => !proposalId || id === proposalId);
  if (ids.length === 0) return;
  useNotifications.setState({ unseen: unseen.filter(({ proposal }) => !ids.includes(proposal.id)) });
  await workspace()
    .write((transaction) => markSeen(transaction, ids))
    .catch(logged('Marking news as seen'));
}

export function noteInView(shown: InView) {
  inView = shown;
  if (shown.listsNews) closeToast(lastToastId);
  if (shown.proposalId) void seeNews(shown.proposalId);
}

/** Each toast sums up all that is unseen, so a later item never hides an earlier one. */
function tellInApp(announcement: Announcement) {
  addUnseen([announcement]);
  if (inView.listsNews) return buzz('success');

  const { unseen } = useNotifications.getState();
  const [{ event, proposal } = announcement] = unseen;
  const { title, body } = sumUp(unseen);
  toast(`${title}\n${body}`, {
    kind: event.type === 'authorised' ? 'celebration' : 'info',
    action:
      proposal.id === inView.proposalId
        ? undefined
        : { label: t('common.view'), onPress: () => open(proposal.id) },
  });
  lastToastId = useToast.getState().current?.id;
  if (inView.proposalId) void seeNews(inView.proposalId);
}

/** Lets a Notifier speak to the provider, as far as their switch allows, until the function that it gives is called. */
export function connectNotifier(notifier: Notifier) {
  connected = notifier;
  const followSwitch = () => notifier.setEnabled(useAccount.getState().provider?.notifyOnEvents ?? true);
  followSwitch();
  void notePermission(readPermission());

  const stops = [
    notifier.onEvent(tellInApp),
    useAccount.subscribe(followSwitch),
    onForeground(() => void notePermission(readPermission())),
  ];
  return () => {
    stops.forEach((stop) => stop());
    notifier.setEnabled(false);
    // Nothing of this account may show to the next one.
    useNotifications.setState({ tapped: null, unseen: [] });
    void clearNotifications().catch(logged('Clearing notifications'));
  };
}

/** Shows what was announced before a restart or in the background, until the function that it gives is called. */
export function recallUnseenNews(opened: Workspace) {
  let stopped = false;
  const recall = async () => {
    const news = await announcementsOf(opened, await opened.read(readUnseen));
    if (stopped) return;
    addUnseen(news);
    noteInView(inView);
  };
  const tryToRecall = () => void recall().catch(logged('Reading the news'));
  tryToRecall();
  const stopListening = onForeground(tryToRecall);
  return () => {
    stopped = true;
    stopListening();
  };
}

/** Asked at the first share, when the reason for it is plain, or from the banner of a phone that has shared nothing. */
export async function askToNotify() {
  if (connected && currentProvider().notifyOnEvents && useNotifications.getState().permission !== 'denied') {
    await notePermission(connected.register().then((token) => (token ? 'granted' : 'denied')));
  }
}
