import { formatMoney, sameAmount } from '@sales-proposal/core';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { GUTTER } from '@/constants/theme';
import type { PlannedRow } from '@/lib/catalogue/import-plan';
import { useProvider } from '@/stores/account';

export function ImportRow({
  row,
  taken,
  onToggle,
}: {
  row: PlannedRow;
  taken: boolean;
  onToggle: () => void;
}) {
  const { currency } = useProvider();
  const money = (amount: string) => formatMoney(amount, currency);
  const { service, unitPrice: listed, withTaxAgain, currentPrice } = row;

  if (!service || listed === null) {
    return (
      <Column gap={2} style={[styles.row, styles.refused]}>
        <Text variant="strong" tone="secondary" numberOfLines={3}>
          {[t('import.row', { number: row.line }), row.name].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="small" tone="error">
          {row.problem}
        </Text>
      </Column>
    );
  }

  const effect =
    currentPrice === undefined ? t('import.isNew') : t('import.updates', { price: money(currentPrice) });
  const rounding =
    withTaxAgain &&
    !sameAmount(withTaxAgain, listed) &&
    t('import.rounding', { listed: money(listed), again: money(withTaxAgain) });
  return (
    <Column style={styles.row}>
      <ListRow
        title={row.name}
        detail={[[row.unitLabel, effect].filter(Boolean).join(' · '), row.description]
          .filter(Boolean)
          .join('\n')}
        checked={taken}
        onPress={onToggle}
        value={
          <>
            <Text variant="figure">{money(service.unitPrice)}</Text>
            {withTaxAgain && (
              <Text variant="small">{t('import.withTax', { price: money(withTaxAgain) })}</Text>
            )}
          </>
        }
      />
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
  row: { paddingHorizontal: GUTTER },
  refused: { paddingVertical: 10 },
  warning: { paddingBottom: 10 },
});
