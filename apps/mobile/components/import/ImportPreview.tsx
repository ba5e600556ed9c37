import { formatRate, isZero, type PriceList } from '@sales-proposal/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardSlice } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { TopBar } from '@/components/ui/Headers';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import type { PriceListImport } from '@/hooks/use-price-list';
import { planImport, type PlannedRow } from '@/lib/catalogue/import-plan';
import { toast } from '@/lib/feedback/toasts';
import { toggled } from '@/lib/toggled';
import { useProvider } from '@/stores/account';
import { useServices } from '@/stores/catalogue';
import { ColumnMapping } from './ColumnMapping';
import { ImportRow } from './ImportRow';
import { ImportStatus } from './ImportStatus';

export function ImportPreview({
  importer,
  list,
  onDone,
}: {
  importer: PriceListImport;
  list: PriceList;
  onDone: () => void;
}) {
  const { t } = useTranslation();
  const { currency, taxRate, taxLabel } = useProvider();
  // Held still, so that the plan does not shift while the import itself arrives.
  const [catalogue] = useState(useServices());
  const [removesTax, setRemovesTax] = useState(false);
  const [onlyDoubtful, setOnlyDoubtful] = useState(false);
  const [flips, setFlips] = useState({ list, indexes: new Set<number>() });

  const rows = useMemo(
    () => planImport(list, catalogue, currency, removesTax ? taxRate : null),
    [list, catalogue, currency, removesTax, taxRate],
  );
  const flipped = flips.list === list ? flips.indexes : new Set<number>();
  // A row with a note starts unticked, and any other readable row ticked.
  const isTaken = (row: PlannedRow) => Boolean(row.note) === flipped.has(row.index);
  const taken = rows.filter(isTaken).flatMap((row) => row.service ?? []);
  const doubtful = rows.filter((row) => row.problem ?? row.note);
  const shown = onlyDoubtful && doubtful.length > 0 ? doubtful : rows;

  async function confirmImport() {
    const result = await importer.importServices(taken);
    if (!result) return;
    toast(t('import.done', result));
    onDone();
  }

  const views = [
    { value: false, label: t('import.allRows', { count: rows.length }) },
    { value: true, label: t('import.doubtful', { count: doubtful.length }) },
  ];
  const header = (
    <Column gap={12} style={styles.header}>
      <ColumnMapping list={list} onRemap={importer.remap} />
      {taxRate && !isZero(taxRate) && (
        <SwitchRow
          label={t('import.includeTax', { label: taxLabel })}
          hint={t('import.includeTaxHint', { rate: formatRate(taxRate) })}
          value={removesTax}
          onChange={setRemovesTax}
        />
      )}
      {taken.length < rows.length && (
        <Notice kind="warning" message={t('import.leftOut', { count: rows.length - taken.length })} />
      )}
      {doubtful.length > 0 && (
        <ChoiceChips
          label={t('import.rows')}
          options={views}
          value={onlyDoubtful}
          onChange={setOnlyDoubtful}
        />
      )}
    </Column>
  );
  const footer =
    list.skipped.length > 0 ? (
      <Section title={t('import.skipped')}>
        <Text variant="small">
          {list.skipped.map(({ line, text }) => `${t('import.row', { number: line })} · ${text}`).join('\n')}
        </Text>
      </Section>
    ) : null;

  return (
    <Screen
      footer={
        <>
          <ImportStatus importer={importer} />
          <PillButton
            label={t('import.confirm', { count: taken.length })}
            disabled={taken.length === 0 || importer.progress !== null}
            onPress={confirmImport}
          />
        </>
      }
    >
      <TopBar title={t('import.preview')} onBack={importer.startOver} />
      <ScreenList
        data={shown}
        keyExtractor={(row) => String(row.index)}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === shown.length - 1}>
            <ImportRow
              row={item}
              taken={isTaken(item)}
              onToggle={() => setFlips({ list, indexes: toggled(flipped, item.index) })}
            />
          </CardSlice>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 10 }, footer: { paddingTop: 18 } });
