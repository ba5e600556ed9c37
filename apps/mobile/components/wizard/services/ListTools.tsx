import { t } from 'i18next';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { Column, Row } from '@/components/ui/Stack';

export type Filter = 'all' | 'chosen' | { section: string };

interface Props {
  /** Null where the list is too short to need chips. */
  sections: string[] | null;
  chosen: number;
  filter: Filter;
  search: string;
  onFilter: (filter: Filter) => void;
  onSearch: (search: string) => void;
  onAdd: () => void;
}

/** One row, which holds the chips or the search field. */
export function ListTools({ sections, chosen, filter, search, onFilter, onSearch, onAdd }: Props) {
  const [wantsSearch, setSearching] = useState(false);
  const isSearching = wantsSearch || search !== '';
  function toggleSearch() {
    setSearching(!isSearching);
    onSearch('');
  }

  return (
    <Row gap={2} style={[styles.tools, sections && styles.withToggle]}>
      {sections && (
        <IconButton
          icon={isSearching ? 'chevron-left' : 'search'}
          label={t(isSearching ? 'sections.closeSearch' : 'common.search')}
          onPress={toggleSearch}
        />
      )}
      {sections && !isSearching ? (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t('sections.show')}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.chips}
        >
          <Chip label={t('sections.all')} selected={filter === 'all'} onPress={() => onFilter('all')} />
          <Chip
            label={t('sections.chosen', { count: chosen })}
            selected={filter === 'chosen'}
            onPress={() => onFilter('chosen')}
          />
          {sections.map((section) => (
            <Chip
              key={section}
              label={section}
              selected={typeof filter === 'object' && filter.section === section}
              onPress={() => onFilter({ section })}
            />
          ))}
        </ScrollView>
      ) : (
        <Column grow style={styles.search}>
          <SearchField
            label={t('catalogue.search')}
            value={search}
            onChangeText={onSearch}
            autoFocus={wantsSearch}
          />
        </Column>
      )}
      <IconButton icon="plus" label={t('wizard.oneOff')} onPress={onAdd} />
    </Row>
  );
}

const styles = StyleSheet.create({
  tools: { marginRight: -4, minHeight: 48 },
  withToggle: { marginLeft: -4 },
  chips: { gap: 6 },
  search: { marginRight: 2 },
});
