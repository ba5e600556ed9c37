import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { foldAll, searchMatcher } from '@sales-proposal/core';
import { t } from 'i18next';
import { useState } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { showSheet } from '@/lib/feedback/sheets';

interface Option {
  value: string;
  label: string;
  detail?: string;
}

interface Props {
  options: Option[];
  selected?: string;
  onPick: (value: string) => void;
}

/** The content of a tall sheet: a search field over the options that match it. */
export function SearchList({
  options,
  selected,
  onPick,
  search,
  onSearch,
}: Props & { search: string; onSearch: (text: string) => void }) {
  return (
    <>
      <SearchField label={t('common.search')} value={search} onChangeText={onSearch} />
      <BottomSheetFlatList
        data={options}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<EmptyState icon="search" title={t('common.nothingFound')} />}
        renderItem={({ item }) => (
          <ListRow
            title={item.label}
            detail={item.detail}
            haptic="select"
            trailing={item.value === selected && <Icon name="check" size={20} />}
            onPress={() => onPick(item.value)}
          />
        )}
      />
    </>
  );
}

function FixedOptions({ options, ...props }: Props) {
  const [search, setSearch] = useState('');
  const matches = searchMatcher(search);
  return (
    <SearchList
      {...props}
      search={search}
      onSearch={setSearch}
      options={options.filter(({ label, detail = '' }) => matches(foldAll(label, detail)))}
    />
  );
}

export const pickFromList = (title: string, options: Option[], selected: string) =>
  showSheet<string>({ title, tall: true }, (close) => (
    <FixedOptions options={options} selected={selected} onPick={close} />
  ));
