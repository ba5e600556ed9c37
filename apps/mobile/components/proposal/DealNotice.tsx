import { currentVersion, followedIdOf, type Proposal, whyNotNext } from '@sales-proposal/core';
import { t } from 'i18next';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { useStack } from '@/hooks/use-stack';
import { problemText } from '@/lib/i18n';
import type { Deal } from '@/lib/proposals/deal';

/** Tells where a proposal is not the last word in its deal. */
export function DealNotice({ proposal, deal }: { proposal: Proposal; deal: Deal }) {
  const navigation = useStack();
  const { id, offer, sentAt, cancelledAt } = proposal;

  if (!sentAt) {
    const followed = deal.versions.find((version) => version.id === followedIdOf(offer));
    if (!followed || cancelledAt) return null;
    const obstacle = whyNotNext(offer, deal.versions);
    if (obstacle)
      return <Notice kind="warning" message={t('deal.movedOn', { why: problemText(obstacle) })} />;
    const { version } = followed;
    return (
      <Notice icon="info" message={t(offer.replaces ? 'deal.stillLive' : 'deal.stillSigned', { version })} />
    );
  }

  const draft = deal.drafts.filter((each) => followedIdOf(each.offer) === id).at(-1);
  const latest = currentVersion(deal.versions) ?? deal.versions.at(-1);
  const later = latest && latest.version > proposal.version ? latest : undefined;
  return (
    <>
      {later && (
        <Notice icon="layers" message={t('deal.earlierVersion')}>
          <Chip
            label={t('deal.openVersion', { version: later.version })}
            onPress={() => navigation.navigate('Detail', { id: later.id })}
          />
        </Notice>
      )}
      {draft && (
        <Notice kind="warning" icon="edit-2" message={t('deal.draftWaits')}>
          <Chip label={t('deal.openDraft')} onPress={() => navigation.navigate('Detail', { id: draft.id })} />
        </Notice>
      )}
    </>
  );
}
