import { formatDate } from '@sales-proposal/core';
import { t } from 'i18next';
import { BookingRow } from '@/components/dashboard/BookingRow';
import { GroupedSlice } from '@/components/dashboard/GroupedSlice';
import { EmptyState } from '@/components/ui/EmptyState';
import { TopBar } from '@/components/ui/Headers';
import { Pending } from '@/components/ui/Pending';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { useAgenda } from '@/hooks/dashboard';
import { usePaging } from '@/hooks/use-paging';
import type { Booking } from '@/lib/database/agenda';
import { currentLocale } from '@/lib/i18n';

const monthOf = ({ eventDate }: Booking) => eventDate.slice(0, 7);
const nameMonth = (month: string) => formatDate(`${month}-01`, currentLocale(), 'monthAndYear');

export function AgendaScreen() {
  const { limit, moreAfter } = usePaging();
  const query = useAgenda(limit);

  return (
    <Screen>
      <TopBar title={t('agenda.title')} />
      <ScreenList
        data={query.data}
        ListEmptyComponent={
          query.data ? (
            <EmptyState icon="calendar" title={t('agenda.none')} text={t('agenda.noneText')} />
          ) : (
            <Pending query={query} heights={[220]} />
          )
        }
        renderItem={({ item, index }) => (
          <GroupedSlice rows={query.data} index={index} groupOf={monthOf} headingOf={nameMonth}>
            <BookingRow row={item} />
            {moreAfter(index, query)}
          </GroupedSlice>
        )}
      />
    </Screen>
  );
}
