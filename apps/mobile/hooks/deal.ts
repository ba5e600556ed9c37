import { currentVersion } from '@sales-proposal/core';
import { t } from 'i18next';
import { findDeal } from '@/lib/proposals/deal';
import { workspace } from '@/stores/account';
import { useLive } from './use-live';

const useDealQuery = (id: string) =>
  useLive(['deal', id], { proposal: 'all' }, () => findDeal(workspace(), id));

/** The deal of a proposal on screen, once it is read. */
export function useDeal(id: string) {
  const query = useDealQuery(id);
  return query.isPlaceholderData ? undefined : query.data;
}

/** Names what an edit becomes when its proposal no longer takes it. */
export function useKeepLabel(id: string) {
  const versions = useDealQuery(id).data?.versions ?? [];
  const target = versions.some((version) => version.id === id) && currentVersion(versions);
  if (!target) return t('sync.keepAsDraft');
  return t(target.authorisedAt ? 'deal.keepAsAmendment' : 'deal.keepAsRevision');
}
