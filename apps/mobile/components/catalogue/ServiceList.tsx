import type { Service } from '@sales-proposal/core';
import { t } from 'i18next';
import { useCallback } from 'react';
import type { ListRenderItem } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenList } from '@/components/ui/Screen';
import { useStack } from '@/hooks/use-stack';
import { moveService } from '@/stores/catalogue';
import { endsOfSection, SectionedRow } from './SectionedRow';
import { ActiveRow, ArchivedRow, ReorderRow, ServiceRow } from './ServiceRows';

export type CatalogueView = 'active' | 'archived' | 'reorder';

interface Props {
  services: Service[];
  view: CatalogueView;
  search: string;
  /** Null unless the provider is selecting several. */
  selection: ReadonlySet<string> | null;
  hasPhotos: boolean;
  onToggle: (service: Service) => void;
  onCategoryMenu: (category: string | null) => unknown;
}

/** A service moves within its section. */
function ServiceToReorder({
  service,
  services,
  index,
}: {
  service: Service;
  services: Service[];
  index: number;
}) {
  const neighbour = (step: number) => {
    const other = services[index + step];
    return other?.category === service.category ? other.id : null;
  };
  return (
    <ReorderRow
      isInset
      name={service.name}
      {...endsOfSection(services, index)}
      onMove={(way) => moveService(service.id, { top: null, up: neighbour(-2), down: neighbour(1) }[way])}
    />
  );
}

export function ServiceList(props: Props) {
  const { services, view, search, selection, hasPhotos, onToggle, onCategoryMenu } = props;
  const navigation = useStack();
  const edit = useCallback(({ id }: Service) => navigation.navigate('ServiceEditor', { id }), [navigation]);
  const onMenu = view === 'active' ? onCategoryMenu : undefined;

  const renderItem = useCallback<ListRenderItem<Service>>(
    ({ item: service, index }) => {
      function row() {
        if (selection)
          return <ServiceRow service={service} checked={selection.has(service.id)} onPress={onToggle} />;
        if (view === 'reorder')
          return <ServiceToReorder service={service} services={services} index={index} />;
        return service.archived ? (
          <ArchivedRow service={service} onPress={edit} />
        ) : (
          <ActiveRow service={service} hasFrame={hasPhotos} onPress={edit} onLongPress={onToggle} />
        );
      }
      return (
        <SectionedRow services={services} index={index} onMenu={onMenu}>
          {row()}
        </SectionedRow>
      );
    },
    [services, view, selection, hasPhotos, edit, onToggle, onMenu],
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
