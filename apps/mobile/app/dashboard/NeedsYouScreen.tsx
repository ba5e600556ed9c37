import { t } from 'i18next';
import { NeedRow } from '@/components/dashboard/NeedRow';
import { GroupedSlice } from '@/components/dashboard/GroupedSlice';
import { EmptyState } from '@/components/ui/EmptyState';
import { TopBar } from '@/components/ui/Headers';
import { Pending } from '@/components/ui/Pending';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { useNeeds } from '@/hooks/dashboard';
import { usePaging } from '@/hooks/use-paging';
import type { Need } from '@/lib/database/needs-you';

const byId = ({ id }: Need) => id;

export function NeedsYouScreen() {
  const { limit, moreAfter } = usePaging();
  const query = useNeeds(limit);
  const { rows, due = 0, resting = 0, today = '' } = query.data ?? {};
  const groupOf = ({ restsUntil }: Need) =>
    restsUntil ? t('needs.resting', { count: resting }) : t('needs.waiting', { count: due });

  return (
    <Screen>
      <TopBar title={t('needs.title')} />
      <ScreenList
        data={rows}
        keyExtractor={byId}
        ListEmptyComponent={
          rows ? (
            <EmptyState icon="check" title={t('needs.none')} text={t('needs.noneText')} />
          ) : (
            <Pending query={query} heights={[220]} />
          )
        }
        renderItem={({ item, index }) => (
          <GroupedSlice rows={rows} index={index} groupOf={groupOf}>
            <NeedRow need={item} today={today} />
            {moreAfter(index, query)}
          </GroupedSlice>
        )}
      />
    </Screen>
  );
}
