import type { Service } from '@sales-proposal/core';
import { t } from 'i18next';
import { useCallback, useMemo, useState } from 'react';
import { reorderCategories, showCategoryMenu } from '@/components/catalogue/category-actions';
import { EmptyCatalogue } from '@/components/catalogue/EmptyCatalogue';
import { SelectionBar } from '@/components/catalogue/SelectionBar';
import { exportCatalogue } from '@/components/catalogue/service-actions';
import { type CatalogueView, ServiceList } from '@/components/catalogue/ServiceList';
import { UploadNotice } from '@/components/images/UploadNotice';
import { showMenu } from '@/components/sheets/menu';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { Chip } from '@/components/ui/Chip';
import { LargeTitle } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { PillButton } from '@/components/ui/PillButton';
import { Screen, ScreenHead, ScreenScroll } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Row } from '@/components/ui/Stack';
import { useServiceSearch } from '@/hooks/use-service-search';
import { useStack } from '@/hooks/use-stack';
import { toggled } from '@/lib/toggled';
import { currentCategories, servicesIn, useServices } from '@/stores/catalogue';

export function CatalogueScreen() {
  const navigation = useStack();
  const services = useServices();
  const [search, setSearch] = useState('');
  const [view, setView] = useState<CatalogueView>('active');
  const [selection, setSelection] = useState<ReadonlySet<string> | null>(null);

  const [active, archived] = useMemo(
    () => [services.filter((each) => !each.archived), services.filter((each) => each.archived)],
    [services],
  );
  const shown = useServiceSearch(view === 'archived' ? archived : active, search);
  const toggle = useCallback(({ id }: Service) => setSelection((current) => toggled(current, id)), []);
  const hasPhotos = useMemo(() => active.some(({ photoIds }) => photoIds.length > 0), [active]);
  const openCategoryMenu = useCallback(
    (category: string | null) =>
      showCategoryMenu(category, () => {
        const ids = servicesIn(category).flatMap(({ id, archived }) => (archived ? [] : id));
        setSelection((current) => new Set([...(current ?? []), ...ids]));
      }),
    [],
  );
  const isBrowsing = !selection && view !== 'reorder';

  function browse() {
    setView('active');
    setSelection(null);
  }

  const openMenu = () =>
    showMenu({ title: t('catalogue.title') }, [
      view === 'active' &&
        active.length > 0 && {
          icon: 'check-square',
          label: t('catalogue.select'),
          detail: t('catalogue.selectHint'),
          onPress: () => setSelection(new Set()),
        },
      active.length > 0 && {
        icon: 'image',
        label: t('servicePhotos.title'),
        detail: t('servicePhotos.menuHint'),
        onPress: () => navigation.navigate('ServicePhotos'),
      },
      active.length > 1 && { icon: 'move', label: t('catalogue.reorder'), onPress: () => setView('reorder') },
      currentCategories().length > 1 && {
        icon: 'folder',
        label: t('categories.reorder'),
        onPress: reorderCategories,
      },
      { icon: 'list', label: t('catalogue.starters'), onPress: () => navigation.navigate('Starters') },
      { icon: 'upload', label: t('common.exportCsv'), onPress: () => exportCatalogue(services) },
    ]);

  const isEmpty = services.length === 0;
  return (
    <Screen
      floating={
        isBrowsing &&
        !isEmpty && (
          <PillButton
            icon="plus"
            label={t('catalogue.add')}
            onPress={() => navigation.navigate('ServiceEditor')}
          />
        )
      }
    >
      <LargeTitle
        title={t('catalogue.title')}
        overline={
          selection
            ? t('catalogue.selected', { count: selection.size })
            : t('catalogue.count', { count: active.length })
        }
      >
        {!isBrowsing && <Chip label={t('common.done')} onPress={browse} />}
        {isBrowsing && !isEmpty && (
          <>
            <IconButton
              icon="download"
              label={t('catalogue.import')}
              onPress={() => navigation.navigate('Import')}
            />
            <IconButton icon="more-horizontal" label={t('common.moreActions')} onPress={openMenu} />
          </>
        )}
      </LargeTitle>
      <ScreenHead>
        <SyncNotice />
        <UploadNotice />
        {!isEmpty && <SearchField label={t('catalogue.search')} value={search} onChangeText={setSearch} />}
        {selection && (
          <SelectionBar
            selected={active.filter(({ id }) => selection.has(id))}
            onSelectAll={() => setSelection(new Set([...selection, ...shown.map(({ id }) => id)]))}
            onDone={browse}
          />
        )}
        {isBrowsing && !isEmpty && (
          <Row wrap role="radiogroup" aria-label={t('catalogue.title')}>
            <Chip
              label={t('catalogue.active', { count: active.length })}
              selected={view === 'active'}
              onPress={() => setView('active')}
            />
            <Chip
              label={t('catalogue.archived', { count: archived.length })}
              selected={view === 'archived'}
              onPress={() => setView('archived')}
            />
          </Row>
        )}
      </ScreenHead>
      {isEmpty ? (
        <ScreenScroll>
          <EmptyCatalogue />
        </ScreenScroll>
      ) : (
        <ServiceList
          services={shown}
          view={view}
          search={search}
          selection={selection}
          hasPhotos={hasPhotos}
          onToggle={toggle}
          onCategoryMenu={openCategoryMenu}
        />
      )}
    </Screen>
  );
}
