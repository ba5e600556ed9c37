import { formatInstant, type Instant, type Proposal } from '@sales-proposal/core';
import { type PropsWithChildren, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Pending, Skeleton } from '@/components/ui/Pending';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { useEvents } from '@/hooks/queries';
import { currentLocale } from '@/lib/i18n';
import { logFailure } from '@/lib/log';
import { groupIntoVisits } from '@/lib/proposals/timeline';
import { pullEvents } from '@/lib/sync/pull-events';
import { useProvider, workspace } from '@/stores/account';
import { useSync } from '@/stores/sync';

const PAGE = 150;

const LOOKS = {
  opened: ['eye', 'viewed'],
  reviewed: ['search', 'secondary'],
  added: ['plus-circle', 'authorised'],
  removed: ['minus-circle', 'cancelled'],
  quantity: ['hash', 'secondary'],
  headcount: ['users', 'secondary'],
  question: ['message-square', 'viewed'],
  change: ['message-square', 'viewed'],
  decline: ['thumbs-down', 'cancelled'],
  renew: ['refresh-cw', 'expired'],
  late: ['clock', 'expired'],
  signed: ['check-circle', 'authorised'],
  created: ['file-text', 'secondary'],
  shared: ['send', 'sent'],
  cancelled: ['x-circle', 'cancelled'],
} satisfies Record<string, [IconName, Tone]>;

interface EntryProps {
  kind: keyof typeof LOOKS;
  at: Instant;
  names?: string[];
  quantity?: number | null;
}

function Entry({ kind, at, names = [], quantity }: EntryProps) {
  const { t } = useTranslation();
  const { timeZone } = useProvider();
  const [icon, tone] = LOOKS[kind];
  return (
    <Row gap={10}>
      <Icon name={icon} size={16} tone={tone} />
      <Text grow>{t(`timeline.${kind}`, { names: names.join(' · '), quantity })}</Text>
      <Text variant="small" style={styles.time}>
        {formatInstant(at, timeZone, currentLocale(), 'time')}
      </Text>
    </Row>
  );
}

function Day({ at, children }: PropsWithChildren<{ at: Instant }>) {
  const { timeZone } = useProvider();
  return (
    <Column gap={6}>
      <Text variant="label">{formatInstant(at, timeZone, currentLocale(), 'medium')}</Text>
      {children}
    </Column>
  );
}

function Milestone({ kind, at }: { kind: EntryProps['kind']; at: Instant | null }) {
  if (!at) return null;
  return (
    <Day at={at}>
      <Entry kind={kind} at={at} />
    </Day>
  );
}

/** Stands in for the events that the phone lacks, and fetches them: at once, and again after each sync. */
function MissingEvents({ proposal: { id, eventCount } }: { proposal: Proposal }) {
  const { t } = useTranslation();
  const syncedAt = useSync((sync) => sync.syncedAt);
  const isOffline = useSync((sync) => sync.trouble === 'offline');
  const [failed, setFailed] = useState(false);
  const load = useCallback(
    () =>
      pullEvents(workspace(), { id, eventCount }).catch((error: unknown) => {
        logFailure('Reading events', error);
        setFailed(true);
      }),
    [id, eventCount],
  );
  useEffect(() => void load(), [load, syncedAt]);

  if (isOffline) return <Text variant="small">{t('timeline.connectForMore')}</Text>;
  if (!failed) return <Skeleton heights={[44]} />;
  return (
    <Notice kind="warning" message={t('timeline.notLoaded')}>
      <Chip slow label={t('common.retry')} onPress={load} />
    </Notice>
  );
}

export function Timeline({ proposal }: { proposal: Proposal }) {
  const { t } = useTranslation();
  const { timeZone } = useProvider();
  const [limit, setLimit] = useState(PAGE);
  const events = useEvents(proposal.id, limit);
  if (!events.data) return <Pending query={events} heights={[110]} />;

  return (
    <Card>
      {(events.data[0]?.position ?? 0) < proposal.eventCount && <MissingEvents proposal={proposal} />}
      {proposal.status === 'sent' && proposal.eventCount === 0 && (
        <Text variant="small">{t('timeline.notOpened')}</Text>
      )}
      <Milestone kind="cancelled" at={proposal.cancelledAt} />
      {groupIntoVisits(events.data, timeZone).map(({ startedAt, happenings }, visit) => (
        <Day key={visit} at={startedAt}>
          {happenings.map((happening, index) => (
            <Entry key={index} {...happening} />
          ))}
        </Day>
      ))}
      {(events.data.at(-1)?.position ?? 1) > 1 && (
        <Chip label={t('timeline.earlier')} onPress={() => setLimit(limit + PAGE)} />
      )}
      <Milestone kind="shared" at={proposal.sentAt} />
      <Milestone kind="created" at={proposal.createdAt} />
    </Card>
  );
}

const styles = StyleSheet.create({ time: { flexShrink: 0 } });
