import {
  formatDate,
  formatInstant,
  initialSelection,
  joinParts,
  onlyExtends,
  price,
  type Proposal,
} from '@sales-proposal/core';
import { compact, groupBy, orderBy } from 'es-toolkit';
import { t } from 'i18next';
import { useCallback, useEffect, useState } from 'react';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Pending, Skeleton } from '@/components/ui/Pending';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useEvents } from '@/hooks/queries';
import { currentLocale } from '@/lib/i18n';
import { logFailure } from '@/lib/log';
import { quoted } from '@/lib/notifier/wording';
import type { Deal } from '@/lib/proposals/deal';
import { type ClientAct, groupIntoVisits } from '@/lib/proposals/timeline';
import { pullEvents } from '@/lib/sync/pull-events';
import { useProvider, workspace } from '@/stores/account';
import { useMarks } from '@/stores/marks';
import { useSync } from '@/stores/sync';
import { type Happening, TimelineEntry } from './TimelineEntry';
import { describeDifference } from './Versions';

const PAGE = 150;

const clientDid = ({ kind, at, names, quantity, reply }: ClientAct): Happening => ({
  kind,
  at,
  title: t(`timeline.${kind}`, { names: names.join(' · '), quantity }),
  detail: reply && joinParts([reply.reason && t(`loss.${reply.reason}`), quoted(reply.message)]),
});

/** How a version reached the client, beside the one that it follows. */
function sending({ offer, version }: Proposal, before: Proposal | undefined): Omit<Happening, 'at'> {
  if (!before) return { kind: 'shared', title: t('timeline.shared') };
  if (offer.replaces && onlyExtends(offer, before.offer)) {
    const date = formatDate(offer.validUntil, currentLocale(), 'medium');
    return { kind: 'extended', title: t('timeline.extended', { date }) };
  }
  const { total } = price(offer, initialSelection(offer));
  return {
    kind: 'shared',
    title: t('timeline.sentVersion', { version }),
    detail: joinParts([
      t(offer.replaces ? 'timeline.sameLink' : 'deal.amendment'),
      describeDifference(before.breakdown.total, total, offer.currency),
    ]),
  };
}

function beginnings(proposal: Proposal, before: Proposal | undefined): Happening[] {
  const { createdAt, sentAt } = proposal;
  return compact([
    !(before && sentAt) && ({ kind: 'created', at: createdAt, title: t('timeline.created') } as const),
    sentAt ? { ...sending(proposal, before), at: sentAt } : null,
  ]);
}

function ending({ cancelledAt: at, replacedBy, lostReason, lostNote }: Proposal): Happening[] {
  const detail = joinParts([lostReason && t(`loss.${lostReason}`), lostNote]);
  return at && !replacedBy ? [{ kind: 'cancelled', at, title: t('timeline.cancelled'), detail }] : [];
}

/** Stands in for the events that the phone lacks, and fetches them: at once, and again after each sync. */
function MissingEvents({ proposal: { id, eventCount } }: { proposal: Proposal }) {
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

function VersionActivity({ proposal, deal }: { proposal: Proposal; deal: Deal }) {
  const { id, offer, version, sentAt } = proposal;
  const { timeZone } = useProvider();
  const [limit, setLimit] = useState(PAGE);
  const events = useEvents(id, limit);
  const marks = useMarks([id]).data ?? [];
  if (!events.data) return <Pending query={events} heights={[110]} />;

  const before = deal.versions.find((each) => each.id === (offer.replaces ?? offer.amends));
  const visits = groupIntoVisits(events.data, timeZone).reverse();
  const oldestFirst = [
    ...beginnings(proposal, before),
    ...visits.flatMap(({ happenings }) => happenings.map(clientDid)),
    ...marks.map(({ type, at }) => ({ kind: type, at, title: t(`timeline.${type}`) })),
    ...ending(proposal),
  ];
  const days = groupBy(orderBy(oldestFirst.reverse(), ['at'], ['desc']), ({ at }) =>
    formatInstant(at, timeZone, currentLocale(), 'medium'),
  );
  const name = deal.versions.length > 1 && sentAt !== null && t('deal.version', { version });

  return (
    <Card>
      {(events.data[0]?.position ?? 0) < proposal.eventCount && <MissingEvents proposal={proposal} />}
      {proposal.status === 'sent' && proposal.eventCount === 0 && (
        <Text variant="small">{t('timeline.notOpened')}</Text>
      )}
      {Object.entries(days).map(([day, happenings]) => (
        <Column key={day} gap={10}>
          <Text variant="label">{joinParts([day, name])}</Text>
          {happenings.map((happening, index) => (
            <TimelineEntry key={index} {...happening} />
          ))}
        </Column>
      ))}
      {(events.data.at(-1)?.position ?? 1) > 1 && (
        <Chip label={t('timeline.earlier')} onPress={() => setLimit(limit + PAGE)} />
      )}
    </Card>
  );
}

/** All that happened in a deal up to one of its versions, newest first. */
export function Timeline({ proposal, deal }: { proposal: Proposal; deal: Deal }) {
  const earlier = deal.versions.filter(({ version }) => !proposal.sentAt || version < proposal.version);
  return [proposal, ...earlier.reverse()].map((version) => (
    <VersionActivity key={version.id} proposal={version} deal={deal} />
  ));
}
