import {
  type Amount,
  brandTaxOf,
  changeByRate,
  formatMoney,
  formatPriceChange,
  isTiedWhenAdded,
  joinParts,
  sameAmount,
} from '@sales-proposal/core';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Column, Row } from '@/components/ui/Stack';
import { NO_VALUE, Text } from '@/components/ui/Text';
import { GUTTER } from '@/constants/theme';
import type { PlannedRow } from '@/lib/catalogue/import-plan';
import { useProvider } from '@/stores/account';
import { FIELD_LABELS } from './ColumnMapping';

const LABELS = { ...FIELD_LABELS, minQuantity: 'import.minimum' } as const;

/** What a row would do: its values for a new service, and old → new for each one that it changes. */
function describe({ fields, existing }: PlannedRow, unitPrice: Amount, currency: string): string[] {
  const show = (name: keyof typeof LABELS, value?: string | number | null) =>
    name === 'unitCost' && value ? formatMoney(String(value), currency) : String(value ?? NO_VALUE);
  if (!existing) {
    const figures = (['unitCost', 'minQuantity'] as const)
      .filter((name) => fields[name])
      .map((name) => `${t(LABELS[name])} ${show(name, fields[name])}`);
    return [
      joinParts([
        t('import.isNew'),
        fields.category,
        fields.unitLabel,
        isTiedWhenAdded(fields) && t('basis.tied'),
        ...figures,
      ]),
      fields.description ?? '',
    ];
  }

  const changes = (['name', 'category', 'unitLabel', 'unitCost', 'minQuantity', 'description'] as const)
    .map((name) => ({
      label: t(LABELS[name]),
      from: show(name, existing[name]),
      to: show(name, fields[name] === undefined ? existing[name] : fields[name]),
    }))
    .filter(({ from, to }) => from !== to)
    .map((change) => t('import.change', change));
  if (!sameAmount(existing.unitPrice, unitPrice))
    changes.unshift(formatPriceChange(existing.unitPrice, unitPrice, currency));
  if (existing.archived !== (fields.archived ?? false))
    changes.push(t(existing.archived ? 'import.restores' : 'import.archives'));
  // An export may also change settings that are not listed here.
  const effect = changes.length > 0 || 'required' in fields ? t('import.updates') : t('import.unchanged');
  return [joinParts([effect, existing.category]), ...changes];
}

interface Props {
  row: PlannedRow;
  onToggle: () => void;
  onCorrect: () => unknown;
}

export function ImportRow({ row, onToggle, onCorrect }: Props) {
  const provider = useProvider();
  const { currency } = provider;
  const money = (amount: Amount) => formatMoney(amount, currency);
  const { name, unitPrice } = row.fields;
  const place = t('import.row', { number: row.line });
  const correct = (
    <IconButton
      kind="bare"
      icon="edit-2"
      label={t('import.correct', { name: name || place })}
      onPress={onCorrect}
    />
  );

  if (row.problem !== undefined || !unitPrice) {
    return (
      <Row gap={0} style={styles.row}>
        <Column gap={2} style={[styles.grow, styles.refused]}>
          <Text variant="strong" tone="secondary" numberOfLines={3}>
            {joinParts([place, name])}
          </Text>
          <Text variant="small" tone="error">
            {row.problem}
          </Text>
        </Column>
        {correct}
      </Row>
    );
  }

  const tax = brandTaxOf(provider);
  const { listedPrice } = row;
  // With the tax added again, the price can miss the listed one by a cent.
  const again =
    listedPrice && tax && !tax.isIncluded ? changeByRate(unitPrice, tax.rate, currency) : undefined;
  const rounding =
    again &&
    listedPrice &&
    !sameAmount(again, listedPrice) &&
    t('import.rounding', { listed: money(listedPrice), again: money(again) });
  const otherPrice = again
    ? t('import.withTax', { price: money(again) })
    : listedPrice && t('import.beforeTax', { price: money(listedPrice) });
  return (
    <Column style={styles.row}>
      <Row gap={0}>
        <ListRow
          style={styles.grow}
          title={name}
          detail={describe(row, unitPrice, currency).filter(Boolean).join('\n')}
          checked={row.isTicked}
          onPress={onToggle}
          value={
            <>
              <Text variant="figure">{money(unitPrice)}</Text>
              {otherPrice && <Text variant="small">{otherPrice}</Text>}
            </>
          }
        />
        {correct}
      </Row>
      {[row.note, rounding].map(
        (warning) =>
          warning && (
            <Text key={warning} variant="small" tone="expired" style={styles.warning}>
              {warning}
            </Text>
          ),
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: GUTTER, paddingRight: 2 },
  grow: { flex: 1 },
  refused: { paddingVertical: 10 },
  warning: { paddingBottom: 10, paddingRight: GUTTER },
});
