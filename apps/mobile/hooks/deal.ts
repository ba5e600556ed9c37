import { useIsFocused } from '@react-navigation/native';
import { currentVersion } from '@sales-proposal/core';
import { useTranslation } from 'react-i18next';
import { findDeal } from '@/lib/proposals/deal';
import { workspace } from '@/stores/account';
import { useLive } from './use-live';

const useDealQuery = (id: string, subscribed?: boolean) =>
  useLive(['deal', id], { proposal: 'all' }, () => findDeal(workspace(), id), subscribed);

/** The deal of a proposal on screen, once it is read. */
export function useDeal(id: string) {
  const query = useDealQuery(id, useIsFocused());
  return query.isPlaceholderData ? undefined : query.data;
}

/** Names what an edit becomes when its proposal no longer takes it. */
export function useKeepLabel(id: string) {
  const { t } = useTranslation();
  const versions = useDealQuery(id).data?.versions ?? [];
  const target = versions.some((version) => version.id === id) && currentVersion(versions);
  if (!target) return t('sync.keepAsDraft');
  return t(target.authorisedAt ? 'deal.keepAsAmendment' : 'deal.keepAsRevision');
}
