import { t } from 'i18next';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useStack } from '@/hooks/use-stack';
import { showSheet } from '@/lib/feedback/sheets';
import { currentLocale } from '@/lib/i18n';
import { formatInstant, joinParts } from '@sales-proposal/core';
import { useAccount, useProvider } from '@/stores/account';
import { useSync } from '@/stores/sync';
import { QueueSheet } from './QueueSheet';

export function ReviewChanges() {
  const navigation = useStack();
  const open = () =>
    showSheet({ title: t('sync.title') }, (close) => (
      <QueueSheet navigation={navigation} onClose={() => close()} />
    ));
  return <Chip label={t('sync.review')} onPress={open} />;
}

function ConnectionNotice({ offersReview }: { offersReview: boolean }) {
  const { timeZone } = useProvider();
  const trouble = useSync((sync) => sync.trouble);
  const progress = useSync((sync) => sync.progress);
  const syncedAt = useSync((sync) => sync.trouble && sync.syncedAt);
  const waiting = useAccount((account) => account.waiting);

  if (!trouble)
    return (
      progress && (
        <ProgressBar label={t('sync.progress', { ...progress })} fraction={progress.done / progress.total} />
      )
    );

  const state = joinParts([t(`sync.${trouble}`), waiting > 0 && t('sync.waiting', { count: waiting })]);
  const since = syncedAt
    ? `\n${t('sync.lastSynced', { time: formatInstant(syncedAt, timeZone, currentLocale(), 'dayAndTime') })}`
    : '';
  return (
    <Notice icon="cloud-off" message={state + since}>
      {waiting > 0 && offersReview && <ReviewChanges />}
    </Notice>
  );
}

/** Says nothing while all is well. Otherwise: what was refused, what waits, and how old the phone's copy is. */
export function SyncNotice() {
  const refused = useAccount((account) => account.refused);
  return (
    <>
      {refused > 0 && (
        <Notice kind="error" message={t('sync.refused', { count: refused })}>
          <ReviewChanges />
        </Notice>
      )}
      <ConnectionNotice offersReview={refused === 0} />
    </>
  );
}
