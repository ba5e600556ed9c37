import { closedReason, type Proposal } from '@sales-proposal/core';
import { t } from 'i18next';
import { confirmDiscard } from '@/components/sheets/confirm';
import { ReviewChanges } from '@/components/sync/SyncNotice';
import { TwoVersions } from '@/components/sync/TwoVersions';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { useKeepLabel } from '@/hooks/deal';
import { useStack } from '@/hooks/use-stack';
import type { ListedProposal } from '@/lib/database/proposal-list';
import { discardEdit, keepEditAsDraft } from '@/stores/proposals';
import { useSync } from '@/stores/sync';

function UnfinishedEdit({ proposal }: { proposal: Proposal }) {
  const navigation = useStack();
  const keepLabel = useKeepLabel(proposal.id);
  const isClosed = closedReason(proposal) !== null;

  async function carryOn() {
    const id = isClosed ? await keepEditAsDraft(proposal) : proposal.id;
    if (id) navigation.navigate('Wizard', { id });
  }

  return (
    <Notice kind="warning" icon="edit-2" message={t(isClosed ? 'wizard.tooLate' : 'proposal.unfinishedText')}>
      <Chip label={isClosed ? keepLabel : t('proposal.resume')} onPress={carryOn} />
      <Chip
        label={t('common.discard')}
        onPress={async () => (await confirmDiscard()) && discardEdit(proposal)}
      />
    </Notice>
  );
}

/** Tells where this phone's copy of a proposal differs from what the client would see. */
export function ProposalNotices({ proposal }: { proposal: Proposal & ListedProposal }) {
  const cutOff = useSync((sync) => sync.trouble !== null);
  return (
    <>
      <TwoVersions id={proposal.id} />
      {proposal.syncMark === 'refused' && (
        <Notice kind="error" message={t('sync.refused', { count: 1 })}>
          <ReviewChanges />
        </Notice>
      )}
      {proposal.syncMark === 'waiting' && cutOff && (
        <Notice icon="cloud-off" message={t('proposal.waiting')} />
      )}
      {proposal.status === 'expired' && !proposal.sentAt && (
        <Notice kind="warning" icon="clock" message={t('proposal.draftExpired')} />
      )}
      {proposal.hasUnfinishedEdit === 1 && <UnfinishedEdit proposal={proposal} />}
    </>
  );
}
