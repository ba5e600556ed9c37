import { foldAll, searchMatcher } from '@sales-proposal/core';
import { t } from 'i18next';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { CardSlice } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldError } from '@/components/ui/FieldFrame';
import { PillButton } from '@/components/ui/PillButton';
import { ScreenHead, ScreenList } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { useServiceSearch } from '@/hooks/use-service-search';
import { raiseShield } from '@/lib/feedback/shield';
import { dismissToast } from '@/lib/feedback/toasts';
import { servicesRows, type ServicesRow, type Slot } from '@/lib/proposals/line-layout';
import { HEADCOUNT_PATH, lineAt } from '@/lib/proposals/typing';
import { useWizard, useWizardState, type WizardState } from '@/stores/wizard';
import { HeadcountCard } from './services/HeadcountCard';
import { addOneOffLine, tickSlots } from './services/line-actions';
import { LineRow } from './services/LineRow';
import { type Filter, ListTools } from './services/ListTools';
import { SectionHeading } from './services/SectionHeading';
import { StartFromEarlier } from './services/StartFromEarlier';
import { UntickedRow } from './services/UntickedRow';
import { useLayout } from './services/use-layout';
import { RevealContext, useReveal } from './services/use-reveal';

/** A list of no more rows than this, in one section, needs no chips. */
const SHORT_LIST = 8;

/** What stops the step. A missing headcount is shown on its own card. */
function LinesProblem({ onFind }: { onFind: (name: string) => void }) {
  const [message, name] = useWizardState(
    useShallow(({ problems, offer }) => {
      const [path, text] =
        Object.entries(problems).find(([each]) => each.startsWith('lines') && !each.endsWith('perHeads')) ??
        [];
      return [text, path && lineAt(offer, path)?.nameSnapshot];
    }),
  );
  if (!name) return <FieldError message={message} />;
  return (
    <Row>
      <Column grow>
        <FieldError message={`${name}: ${message ?? ''}`} />
      </Column>
      <Chip label={t('sections.show')} onPress={() => onFind(name)} />
    </Row>
  );
}

const usesHeadcount = ({ offer, typing }: WizardState) =>
  offer.headcount !== null ||
  HEADCOUNT_PATH in typing.mistyped ||
  offer.lines.some(({ perHeads }) => perHeads);

export function ServicesStep() {
  const wizard = useWizard();
  const { services, slots, lines } = useLayout();
  const { list, frame, onScroll, reveal } = useReveal<ServicesRow>();
  const showsHeadcount = useWizardState(usesHeadcount) || services.some(({ perHeads }) => perHeads);
  const [search, setSearch] = useState('');
  const [wantedFilter, setFilter] = useState<Filter>('all');
  const [openId, setOpenId] = useState<string | null>(null);
  // An Undo for a removed line must not outlive this step.
  useEffect(() => dismissToast, []);

  const sections = useMemo(() => [...new Set(slots.flatMap(({ section }) => section ?? []))], [slots]);
  const filter =
    typeof wantedFilter === 'object' && !sections.includes(wantedFilter.section) ? 'all' : wantedFilter;
  const section = typeof filter === 'object' ? filter.section : null;

  const foundServices = useServiceSearch(services, search);
  const matches = searchMatcher(search);
  const foundLines = useWizardState(
    useShallow(({ offer }) =>
      offer.lines
        .filter((line) => !search || matches(foldAll(line.nameSnapshot, line.descriptionSnapshot)))
        .map(({ id }) => id),
    ),
  );
  const rows = useMemo(() => {
    const found = new Set([...foundLines, ...foundServices.map(({ id }) => id)]);
    return servicesRows(
      slots,
      lines,
      (slot, lineId) =>
        found.has(lineId ?? slot.key) &&
        (filter === 'chosen' ? lineId !== undefined : filter === 'all' || slot.section === filter.section),
    );
  }, [slots, lines, foundLines, foundServices, filter]);

  const tick = useCallback(
    (ticked: Slot[]) => {
      const [line, ...others] = tickSlots(wizard, ticked, slots);
      // A line that needs its quantity typed opens at once.
      if (!line || others.length > 0 || line.perHeads || (line.quantityFixed && !line.measure)) return;
      raiseShield();
      setOpenId(line.id);
    },
    [wizard, slots],
  );

  function find(text: string) {
    setFilter('all');
    setSearch(text);
  }

  function addOneOff() {
    void addOneOffLine(wizard, search, section);
    setSearch('');
  }

  const renderRow = ({ item }: { item: ServicesRow }) =>
    item.kind === 'heading' ? (
      <SectionHeading
        name={item.section}
        title={item.section ?? t(sections.length > 0 ? 'sections.unnamed' : 'sections.only')}
        unticked={item.unticked.length}
        onAddAll={() => tick(item.unticked)}
      />
    ) : (
      <CardSlice first={item.first} last={item.last}>
        {item.lineId ? (
          <LineRow id={item.lineId} isOpen={item.lineId === openId} onOpen={setOpenId} />
        ) : (
          <UntickedRow slot={item.slot} onTick={tick} />
        )}
      </CardSlice>
    );

  return (
    <>
      <ScreenHead>
        <ListTools
          sections={sections.length > 1 || slots.length > SHORT_LIST ? sections : null}
          chosen={lines.length}
          filter={filter}
          search={search}
          onFilter={setFilter}
          onSearch={find}
          onAdd={addOneOff}
        />
        <LinesProblem onFind={find} />
      </ScreenHead>
      <View ref={frame} collapsable={false} style={styles.frame}>
        <RevealContext value={reveal}>
          <ScreenList
            ref={list}
            onScroll={onScroll}
            data={rows}
            resultsFor={JSON.stringify([search, filter])}
            keyExtractor={({ key }) => key}
            ListHeaderComponent={
              <>
                {showsHeadcount && <HeadcountCard />}
                {lines.length === 0 && !search && <StartFromEarlier />}
              </>
            }
            ListEmptyComponent={
              <EmptyState
                icon="layers"
                title={t(
                  search
                    ? 'catalogue.noMatch'
                    : filter === 'chosen'
                      ? 'sections.noneChosen'
                      : 'wizard.noServices',
                )}
                text={t('wizard.oneOffHint')}
              >
                <PillButton kind="quiet" icon="plus" label={t('line.new')} onPress={addOneOff} />
              </EmptyState>
            }
            renderItem={renderRow}
          />
        </RevealContext>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
