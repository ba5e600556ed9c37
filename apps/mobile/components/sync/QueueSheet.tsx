import { t } from 'i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pending } from '@/components/ui/Pending';
import { PillButton } from '@/components/ui/PillButton';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useQueue } from '@/hooks/queries';
import { useAccount } from '@/stores/account';
import { syncNow } from '@/stores/sync';
import { RefusedChange, type SheetProps } from './RefusedChange';

export function QueueSheet(props: SheetProps) {
  const queue = useQueue();
  const waiting = useAccount((account) => account.waiting);
  if (!queue.data) return <Pending query={queue} heights={[56, 56]} />;
  if (queue.data.length === 0) return <EmptyState icon="check" title={t('sync.allSent')} />;

  return (
    <>
      {queue.data.map((entry) => (
        <Column key={entry.key} gap={entry.refusal ? 6 : 2}>
          <Text variant="label">{`${t(`sync.${entry.change.kind}`)} · ${t(`sync.${entry.change.action}`)}`}</Text>
          {entry.change.label !== '' && (
            <Text variant="strong" numberOfLines={2}>
              {entry.change.label}
            </Text>
          )}
          {entry.refusal && <RefusedChange entry={entry} refusal={entry.refusal} {...props} />}
        </Column>
      ))}
      {waiting > 0 && (
        <>
          <Text tone="secondary">{t('sync.safeHere', { count: waiting })}</Text>
          <PillButton kind="quiet" icon="refresh-cw" label={t('sync.tryNow')} onPress={syncNow} />
        </>
      )}
    </>
  );
}
