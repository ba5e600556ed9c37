import { formatInstant, type Instant, type Proposal } from '@sales-proposal/core';
import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Pending } from '@/components/ui/Pending';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { useEvents } from '@/hooks/queries';
import { currentLocale } from '@/lib/i18n';
import { groupIntoVisits } from '@/lib/proposals/timeline';
import { useProvider } from '@/stores/account';
import { useSync } from '@/stores/sync';

const PAGE = 150;

const LOOKS = {
  opened: ['eye', 'viewed'],
  reviewed: ['search', 'secondary'],
  added: ['plus-circle', 'authorised'],
  removed: ['minus-circle', 'cancelled'],
  quantity: ['hash', 'secondary'],
  signed: ['check-circle', 'authorised'],
  created: ['file-text', 'secondary'],
  shared: ['send', 'sent'],
  cancelled: ['x-circle', 'cancelled'],
} satisfies Record<string, [IconName, Tone]>;

function Entry({
  kind,
  names = [],
  quantity,
}: {
  kind: keyof typeof LOOKS;
  names?: string[];
  quantity?: number | null;
}) {
  const { t } = useTranslation();
  const [icon, tone] = LOOKS[kind];
  return (
    <Row gap={10}>
      <Icon name={icon} size={16} tone={tone} />
      <Text>{t(`timeline.${kind}`, { names: names.join(' · '), quantity })}</Text>
    </Row>
  );
}

function Moment({ at, children }: PropsWithChildren<{ at: Instant | null }>) {
  const { timeZone } = useProvider();
  if (!at) return null;
  return (
    <Column gap={6}>
      <Text variant="label">{formatInstant(at, timeZone, currentLocale())}</Text>
      {children}
    </Column>
  );
}

export function Timeline({ proposal }: { proposal: Proposal }) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE);
  const events = useEvents(proposal, limit);
  const cutOff = useSync((sync) => sync.trouble !== null);
  if (!events.data) return <Pending query={events} heights={[110]} />;

  return (
    <Card>
      {cutOff && (events.data[0]?.position ?? 0) < proposal.eventCount && (
        <Text variant="small">{t('timeline.connectForMore')}</Text>
      )}
      {proposal.status === 'sent' && proposal.eventCount === 0 && (
        <Text variant="small">{t('timeline.notOpened')}</Text>
      )}
      <Moment at={proposal.cancelledAt}>
        <Entry kind="cancelled" />
      </Moment>
      {groupIntoVisits(events.data).map(({ sessionId, startedAt, happenings }) => (
        <Moment key={sessionId} at={startedAt}>
          {happenings.map((happening, index) => (
            <Entry key={index} {...happening} />
          ))}
        </Moment>
      ))}
      {(events.data.at(-1)?.position ?? 1) > 1 && (
        <Chip label={t('timeline.earlier')} onPress={() => setLimit(limit + PAGE)} />
      )}
      <Moment at={proposal.sentAt}>
        <Entry kind="shared" />
      </Moment>
      <Moment at={proposal.createdAt}>
        <Entry kind="created" />
      </Moment>
    </Card>
  );
}
