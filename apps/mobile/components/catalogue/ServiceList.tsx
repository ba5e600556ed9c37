import type { Service } from '@sales-proposal/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItem } from 'react-native';
import { CardSlice } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenList } from '@/components/ui/Screen';
import { useStack } from '@/hooks/use-stack';
import { ActiveRow, ArchivedRow, ReorderRow, ServiceRow } from './ServiceRows';

export type CatalogueView = 'active' | 'archived' | 'reorder';

interface Props {
  services: Service[];
  view: CatalogueView;
  search: string;
  /** Null unless the provider is selecting several. */
  selection: ReadonlySet<string> | null;
  onToggle: (service: Service) => void;
}

export function ServiceList({ services, view, search, selection, onToggle }: Props) {
  const { t } = useTranslation();
  const navigation = useStack();
  const edit = useCallback(({ id }: Service) => navigation.navigate('ServiceEditor', { id }), [navigation]);
  const reordering = view === 'reorder' ? services : null;
  const count = services.length;

  const renderItem = useCallback<ListRenderItem<Service>>(
    ({ item: service, index }) => {
      function row() {
        if (selection)
          return <ServiceRow service={service} checked={selection.has(service.id)} onPress={onToggle} />;
        if (reordering) return <ReorderRow service={service} index={index} list={reordering} />;
        return service.archived ? (
          <ArchivedRow service={service} onPress={edit} />
        ) : (
          <ActiveRow service={service} onPress={edit} onLongPress={onToggle} />
        );
      }
      return (
        <CardSlice first={index === 0} last={index === count - 1}>
          {row()}
        </CardSlice>
      );
    },
    [selection, reordering, count, edit, onToggle],
  );

  const isSearch = search !== '';
  const whyNone = isSearch ? 'noMatch' : view === 'archived' ? 'noneArchived' : 'noneActive';
  return (
    <ScreenList
      data={services}
      resultsFor={JSON.stringify([view === 'archived', search])}
      renderItem={renderItem}
      ListEmptyComponent={
        <EmptyState
          icon={isSearch ? 'search' : 'archive'}
          title={t(`catalogue.${whyNone}`)}
          text={t(`catalogue.${whyNone}Text`)}
        />
      }
    />
  );
}
