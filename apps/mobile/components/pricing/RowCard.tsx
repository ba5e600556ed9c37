import { type Amount, formatMoney } from '@sales-proposal/core';
import { t } from 'i18next';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useWizardState } from '@/stores/wizard';

interface Props {
  title: string;
  /** What it comes to. A brand's defaults have no amounts. */
  amount: Amount | undefined;
  onRemove?: () => void;
}

/** One withholding or one payment, with its fields. */
export function RowCard({ title, amount, onRemove, children }: PropsWithChildren<Props>) {
  const money = useWizardState(
    ({ offer }) => amount && offer.lines.length > 0 && formatMoney(amount, offer.currency),
  );
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Row gap={4} style={styles.head}>
        <Row grow wrap spread>
          <Text variant="strong">{title}</Text>
          {money && <Text variant="mono">{money}</Text>}
        </Row>
        {onRemove && (
          <IconButton
            kind="bare"
            icon="trash-2"
            label={t('pricing.remove', { name: title })}
            style={styles.remove}
            onPress={onRemove}
          />
        )}
      </Row>
      {children}
    </Card>
  );
}

/** Two fields side by side, which stack where there is no room. */
export function FieldPair({ wide, narrow }: { wide: ReactNode; narrow: ReactNode }) {
  return (
    <Row wrap gap={10} style={styles.pair}>
      <Column style={styles.wide}>{wide}</Column>
      {narrow && <Column style={styles.narrow}>{narrow}</Column>}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, gap: 10 },
  head: { minHeight: 24 },
  remove: { marginVertical: -10, marginRight: -10 },
  pair: { alignItems: 'flex-start', rowGap: 10 },
  wide: { flexGrow: 3, flexBasis: 160 },
  narrow: { flexGrow: 1, flexBasis: 100 },
});
