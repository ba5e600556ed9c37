import { brandTaxOf, formatRate } from '@sales-proposal/core';
import { t } from 'i18next';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { CardSlice } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { TopBar } from '@/components/ui/Headers';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import type { PriceListImport, Source } from '@/hooks/use-price-list';
import { planImport, type PlannedRow } from '@/lib/catalogue/import-plan';
import { toast, undo } from '@/lib/feedback/toasts';
import { problemText } from '@/lib/i18n';
import { useProvider } from '@/stores/account';
import { useServices } from '@/stores/catalogue';
import { undoLastImport } from '@/stores/imports';
import { ColumnMapping } from './ColumnMapping';
import { ImportRow } from './ImportRow';
import { ImportStatus } from './ImportStatus';
import { askCorrection } from './RowCorrection';

const SKIPPED_SHOWN = 30;

interface Props {
  importer: PriceListImport;
  source: Source;
  onDone: () => void;
}

export function ImportPreview({ importer, source, onDone }: Props) {
  const { list } = source;
  const { review, setReview } = importer;
  const provider = useProvider();
  // Held still, so that the plan does not shift while the import itself arrives.
  const [catalogue] = useState(useServices());
  const [onlyDoubtful, setOnlyDoubtful] = useState(false);

  const rows = useMemo(() => {
    const problems = {
      name_repeated: problemText('name_repeated'),
      price_too_large: problemText('price_too_large'),
    };
    return planImport(list, review, catalogue, {
      currency: provider.currency,
      tax: brandTaxOf(provider),
      problems,
    });
  }, [list, review, catalogue, provider]);
  const ticked = rows.filter(({ isTicked }) => isTicked);
  const doubtful = rows.filter((row) => row.problem ?? row.note);
  const noted = doubtful.filter(({ problem, isTicked }) => !problem && !isTicked);
  const shown = onlyDoubtful && doubtful.length > 0 ? doubtful : rows;
  const tax = list.questions?.some(({ kind }) => kind === 'tax') ? undefined : brandTaxOf(provider);

  const tick = (some: PlannedRow[], isTicked: boolean) =>
    setReview((now) => ({
      ...now,
      ticks: new Map([...now.ticks, ...some.map(({ key }) => [key, isTicked] as const)]),
    }));

  async function correct(row: PlannedRow) {
    const changes = await askCorrection(row);
    if (!changes) return;
    setReview((now) => ({
      ...now,
      corrections: new Map(now.corrections).set(row.key, { ...now.corrections.get(row.key), ...changes }),
    }));
    tick([row], true);
  }

  async function confirmImport() {
    const result = await importer.importRows(ticked);
    if (!result) return;
    toast(t('import.done', result), undo(undoLastImport));
    onDone();
  }

  const views = [
    { value: false, label: t('import.allRows', { count: rows.length }) },
    { value: true, label: t('import.doubtful', { count: doubtful.length }) },
  ];
  const header = (
    <Column gap={12} style={styles.header}>
      <ColumnMapping source={source} onRemap={importer.remap} />
      {tax && (
        <SwitchRow
          label={t(tax.isIncluded ? 'import.excludeTax' : 'import.includeTax', { label: provider.taxLabel })}
          hint={t(tax.isIncluded ? 'import.excludeTaxHint' : 'import.includeTaxHint', {
            rate: formatRate(tax.rate),
          })}
          value={review.convertsTax}
          onChange={(convertsTax) => setReview((now) => ({ ...now, convertsTax }))}
        />
      )}
      {list.notes && <Notice icon="eye-off" message={list.notes.join('\n')} />}
      {ticked.length < rows.length && (
        <Notice kind="warning" message={t('import.leftOut', { count: rows.length - ticked.length })}>
          {onlyDoubtful && noted.length > 1 && (
            <Chip label={t('import.tickNoted', { count: noted.length })} onPress={() => tick(noted, true)} />
          )}
        </Notice>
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
  const skipped = list.skipped
    .slice(0, SKIPPED_SHOWN)
    .map(({ line, text }) => `${t('import.row', { number: line })} · ${text}`);
  if (list.skipped.length > skipped.length)
    skipped.push(t('import.more', { count: list.skipped.length - skipped.length }));
  const footer =
    skipped.length > 0 ? (
      <Section title={t('import.skipped')}>
        <Text variant="small">{skipped.join('\n')}</Text>
      </Section>
    ) : null;

  return (
    <Screen
      footer={
        <>
          <ImportStatus importer={importer} />
          <PillButton
            label={t('import.confirm', { count: ticked.length })}
            disabled={ticked.length === 0 || importer.progress !== null}
            onPress={confirmImport}
          />
        </>
      }
    >
      <TopBar title={t('import.preview')} onBack={() => importer.setIsOpen(false)} />
      <ScreenList
        data={shown}
        keyExtractor={(row) => row.key}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === shown.length - 1}>
            <ImportRow
              row={item}
              onToggle={() => tick([item], !item.isTicked)}
              onCorrect={() => correct(item)}
            />
          </CardSlice>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 10 }, footer: { paddingTop: 18 } });
