import {
  type Amount,
  formatInstant,
  formatMoney,
  isZero,
  joinParts,
  onlyExtends,
  type Proposal,
  sumAmounts,
} from '@sales-proposal/core';
import { t } from 'i18next';
import { RowsCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useStack } from '@/hooks/use-stack';
import { currentLocale } from '@/lib/i18n';
import type { Deal } from '@/lib/proposals/deal';
import { useProvider } from '@/stores/account';

/** "$1,200.00 less" */
export function describeDifference(before: Amount, after: Amount, currency: string) {
  const difference = sumAmounts([after, `-${before}`], currency);
  if (isZero(difference)) return t('deal.sameTotal');
  const amount = formatMoney(difference.replace('-', ''), currency);
  return t(difference.startsWith('-') ? 'deal.less' : 'deal.more', { amount });
}

/** "Version 2", or what a draft will be. A first draft has no name. */
export function versionName({ sentAt, version, offer }: Proposal) {
  if (sentAt) return t('deal.version', { version });
  return offer.amends ? t('deal.amendment') : offer.replaces && t('deal.revision');
}

/** A replaced version is stored as cancelled, which is not what became of it. */
export function VersionStatus({ proposal, bare }: { proposal: Proposal; bare?: boolean }) {
  if (proposal.replacedBy) return <StatusChip status="draft" label={t('deal.replaced')} bare={bare} />;
  return <StatusChip status={proposal.status} bare={bare} />;
}

export function Versions({ deal: { versions, drafts }, shownId }: { deal: Deal; shownId: string }) {
  const navigation = useStack();
  const { timeZone } = useProvider();

  function detailOf({ offer, sentAt }: Proposal) {
    const replaced = versions.find(({ id }) => id === offer.replaces);
    const kind = replaced && onlyExtends(offer, replaced.offer) ? 'extension' : offer.amends && 'amendment';
    const about = sentAt
      ? joinParts([kind && t(`deal.${kind}`), formatInstant(sentAt, timeZone, currentLocale(), 'medium')])
      : t('deal.notShared');
    return offer.versionNote ? `${about}\n“${offer.versionNote}”` : about;
  }

  return (
    <>
      <RowsCard>
        {[...versions, ...drafts].reverse().map((proposal) => {
          const { id, offer, breakdown } = proposal;
          return (
            <ListRow
              key={id}
              title={versionName(proposal) ?? ''}
              detail={detailOf(proposal)}
              aria-current={id === shownId}
              value={
                <>
                  <Text variant="mono">{formatMoney(breakdown.total, offer.currency)}</Text>
                  <VersionStatus proposal={proposal} bare />
                </>
              }
              trailing={<Icon name={id === shownId ? 'check' : 'chevron-right'} size={16} />}
              onPress={() => navigation.navigate('Detail', { id, tab: 'services' })}
            />
          );
        })}
      </RowsCard>
      {versions.length + drafts.length === 1 && <Text variant="small">{t('deal.onlyVersion')}</Text>}
    </>
  );
}
