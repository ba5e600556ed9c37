import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/sheets/confirm';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pending } from '@/components/ui/Pending';
import { PillButton } from '@/components/ui/PillButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useQueue } from '@/hooks/queries';
import type { Stack } from '@/hooks/use-stack';
import { describeRefusal } from '@/lib/describe-error';
import { type Entry, isFixable } from '@/lib/sync/change';
import { useAccount } from '@/stores/account';
import { discardChange, keepChangeAsDraft, syncNow } from '@/stores/sync';

interface Props {
  navigation: Stack;
  onClose: () => void;
}

function WaysOut({ entry, navigation, onClose }: Props & { entry: Entry }) {
  const { t } = useTranslation();
  const { kind, id } = entry.change;

  function fix() {
    onClose();
    if (kind === 'provider') navigation.navigate('Brand');
    else navigation.navigate(kind === 'service' ? 'ServiceEditor' : 'Wizard', { id });
  }

  async function keep() {
    const draftId = await keepChangeAsDraft(entry);
    onClose();
    if (draftId) navigation.navigate('Detail', { id: draftId });
  }

  async function discard() {
    const question = {
      title: t('sync.discardTitle'),
      text: t('sync.discardText'),
      yes: t('common.discard'),
      destructive: true,
    };
    if (await confirm(question)) await discardChange(entry);
  }

  return (
    <Row wrap>
      {isFixable(entry) && <Chip label={t('sync.fix')} onPress={fix} />}
      {!isFixable(entry) && kind === 'proposal' && 'body' in entry.change && (
        <Chip label={t('sync.keepAsDraft')} onPress={keep} />
      )}
      <Chip label={t('common.discard')} onPress={discard} />
    </Row>
  );
}

export function QueueSheet(props: Props) {
  const { t } = useTranslation();
  const queue = useQueue();
  const waiting = useAccount((account) => account.waiting);
  if (!queue.data) return <Pending query={queue} heights={[56, 56]} />;
  if (queue.data.length === 0) return <EmptyState icon="check" title={t('sync.allSent')} />;

  return (
    <>
      {queue.data.map((entry) => (
        <Column key={entry.position} gap={2}>
          <Text variant="label">{`${t(`sync.${entry.change.kind}`)} · ${t(`sync.${entry.change.action}`)}`}</Text>
          {entry.change.label !== '' && (
            <Text variant="strong" numberOfLines={2}>
              {entry.change.label}
            </Text>
          )}
          {entry.refusal && (
            <>
              <Text variant="small" tone="error">
                {describeRefusal(entry.refusal)}
              </Text>
              <WaysOut entry={entry} {...props} />
            </>
          )}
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
