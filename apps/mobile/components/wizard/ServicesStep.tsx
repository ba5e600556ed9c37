import { foldAll, formatUnitPrice, lineFromService, searchMatcher, type Service } from '@sales-proposal/core';
import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldError } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { PillButton } from '@/components/ui/PillButton';
import { ScreenHead, ScreenList } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useHasEarlierProposal } from '@/hooks/queries';
import { useServiceSearch } from '@/hooks/use-service-search';
import { dismissToast } from '@/lib/feedback/toasts';
import { servicesRows } from '@/lib/proposals/lines';
import { lineAt } from '@/lib/proposals/typing';
import { useProvider } from '@/stores/account';
import { useServices } from '@/stores/catalogue';
import { useWizard, useWizardState, type WizardState } from '@/stores/wizard';
import { addOneOffLine, editLine, startFromEarlier } from './line-actions';
import { LineCard } from './LineCard';

function problemWithLines({ problems, offer }: WizardState) {
  const [field, message] = Object.entries(problems).find(([path]) => path.startsWith('lines')) ?? [];
  const line = field && lineAt(offer, field);
  return line ? `${line.nameSnapshot}: ${message}` : message;
}

function StartFromEarlier({ currency }: { currency: string }) {
  const { t } = useTranslation();
  const wizard = useWizard();
  if (!useHasEarlierProposal(currency, wizard.id).data) return null;
  return (
    <Chip
      icon="clock"
      label={t('wizard.fromEarlier')}
      style={styles.earlier}
      onPress={() => startFromEarlier(wizard)}
    />
  );
}

export function ServicesStep() {
  const { t } = useTranslation();
  const wizard = useWizard();
  const services = useServices();
  const catalogueCurrency = useProvider().currency;
  const currency = useWizardState(({ offer }) => offer.currency);
  const problem = useWizardState(problemWithLines);
  const [search, setSearch] = useState('');
  const [lastQuantitySet, setLastQuantitySet] = useState<string>();
  // A service opens in place when ticked, so that the list does not reshuffle under the thumb. Other lines stand on top.
  const [inPlace, setInPlace] = useState<ReadonlyMap<string, string>>(new Map());
  const gather = useCallback(() => setInPlace(new Map()), []);
  // An Undo for a removed line must not outlive this step.
  useEffect(() => dismissToast, []);

  const active = useMemo(() => services.filter((service) => !service.archived), [services]);
  const found = useServiceSearch(active, search);
  const matches = searchMatcher(search);
  const lineIds = useWizardState(
    useShallow(({ offer }) =>
      offer.lines
        .filter((line) => !search || matches(foldAll(line.nameSnapshot, line.descriptionSnapshot)))
        .map((line) => line.id),
    ),
  );
  const used = new Set(useWizardState(useShallow(({ offer }) => offer.lines.map((line) => line.serviceId))));
  const rows = servicesRows({ lineIds, services: found, used, inPlace });

  function add(service: Service) {
    const line = lineFromService(service, randomUUID(), currency);
    // A price is never carried from one currency to another.
    if (currency !== catalogueCurrency) return void editLine(wizard, { ...line, unitPrice: '' });
    // The proposal lists its lines in the order in which they stand on this screen.
    const following = new Set(active.slice(active.indexOf(service)).map(({ id }) => inPlace.get(id)));
    const { lines } = wizard.store.getState().offer;
    const place = lines.findIndex(({ id }) => following.has(id));
    wizard.dispatch({ type: 'addLine', line, index: place < 0 ? lines.length : place });
    setInPlace(new Map(inPlace).set(service.id, line.id));
  }

  function addOneOff() {
    void addOneOffLine(wizard, search);
    setSearch('');
    gather();
  }

  return (
    <>
      <ScreenHead>
        <Row gap={2} style={styles.tools}>
          <Column grow style={styles.search}>
            <SearchField label={t('catalogue.search')} value={search} onChangeText={setSearch} />
          </Column>
          <IconButton icon="plus" label={t('wizard.oneOff')} onPress={addOneOff} />
        </Row>
        <FieldError message={problem} />
      </ScreenHead>
      <ScreenList
        data={rows}
        initialNumToRender={lineIds.length > 5 ? 5 : 10}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        ListHeaderComponent={used.size === 0 && !search ? <StartFromEarlier currency={currency} /> : null}
        ListEmptyComponent={
          <EmptyState
            icon="layers"
            title={t(search ? 'catalogue.noMatch' : 'wizard.noServices')}
            text={t('wizard.oneOffHint')}
          >
            <PillButton kind="quiet" icon="plus" label={t('line.new')} onPress={addOneOff} />
          </EmptyState>
        }
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <LineCard
              id={item}
              offersQuantity={item === lastQuantitySet}
              onQuantitySet={setLastQuantitySet}
              onMove={gather}
            />
          ) : (
            <Card style={styles.option}>
              <ListRow
                checked={false}
                title={item.name}
                haptic="select"
                value={
                  <Text variant="small">
                    {formatUnitPrice(item.unitPrice, item.unitLabel, catalogueCurrency)}
                  </Text>
                }
                onPress={() => add(item)}
              />
            </Card>
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  tools: { marginRight: -4 },
  search: { marginRight: 2 },
  earlier: { alignSelf: 'flex-start', marginBottom: 6, marginTop: -4 },
  option: { paddingVertical: 0, paddingHorizontal: 12, marginBottom: 8 },
});
