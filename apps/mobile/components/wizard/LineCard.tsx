import { formatMoney, type Line } from '@sales-proposal/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Tick } from '@/components/ui/Tick';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, TOUCH } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { offeringOf, sameUnitLines } from '@/lib/proposals/lines';
import { useWizard, useWizardState } from '@/stores/wizard';
import { chooseOffer, editLine, openLineMenu, removeLine } from './line-actions';
import { LineQuantity } from './LineQuantity';

function SameQuantityOffer({ line }: { line: Line }) {
  const { t } = useTranslation();
  const { dispatch } = useWizard();
  const count = useWizardState(({ offer }) => sameUnitLines(offer.lines, line).length);
  if (count === 0) return null;

  const { quantity, unitLabel: unit } = line;
  const apply = () => dispatch({ type: 'copyQuantityToSameUnit', line });
  return <Chip icon="copy" label={t('line.sameQuantity', { count, quantity, unit })} onPress={apply} />;
}

interface Props {
  id: string;
  /** This is the line whose quantity was last set. */
  offersQuantity: boolean;
  onQuantitySet: (id: string) => void;
  onMove: () => void;
}

/** Follows only its own line, so that one change redraws one card however long the proposal is. */
export const LineCard = memo(function LineCard({ id, offersQuantity, onQuantitySet, onMove }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const wizard = useWizard();
  const currency = useWizardState(({ offer }) => offer.currency);
  const priced = useWizardState(
    useShallow(({ breakdown }) => breakdown.lines.find((each) => each.line.id === id)),
  );
  if (!priced) return null;
  const { line, selected, amount } = priced;

  const name = line.nameSnapshot;
  const price = formatMoney(line.unitPrice, currency);
  const offer = t(`offer.${offeringOf(line)}`, { name: line.groupName });

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <Row gap={0} style={styles.heading}>
        <Touchable
          role="checkbox"
          aria-checked
          aria-label={name}
          haptic="select"
          style={styles.tick}
          onPress={() => removeLine(wizard, line)}
        >
          <Tick checked />
        </Touchable>
        <ListRow
          title={name}
          detail={line.unitLabel}
          style={styles.name}
          onPress={() => editLine(wizard, line)}
          value={
            <Text variant="figure" tone={selected ? 'text' : 'secondary'}>
              {formatMoney(amount, currency)}
            </Text>
          }
        />
        <IconButton
          kind="bare"
          icon="more-vertical"
          label={t('common.actionsFor', { name })}
          onPress={() => openLineMenu(wizard, line, onMove)}
        />
      </Row>
      <LineQuantity line={line} onSet={() => onQuantitySet(id)}>
        <Touchable
          aria-label={`${t('common.priceOf', { name })}: ${price}`}
          onPress={() => editLine(wizard, line, { startAtPrice: true })}
          style={[styles.control, styles.price, { backgroundColor: palette.control }]}
        >
          <Text variant="mono">{price}</Text>
        </Touchable>
        <Touchable
          aria-label={`${t('line.offeredAs', { name })}: ${offer}`}
          onPress={() => chooseOffer(wizard, line)}
          style={[styles.control, styles.offer]}
        >
          <Text variant="small" numberOfLines={2}>
            {offer}
          </Text>
          <Icon name="chevron-down" size={14} tone="secondary" />
        </Touchable>
      </LineQuantity>
      {offersQuantity && <SameQuantityOffer line={line} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: 12, paddingHorizontal: 12, gap: 4, marginBottom: 8 },
  heading: { marginHorizontal: -12, marginBottom: -6 },
  tick: { padding: 12 },
  name: { flex: 1 },
  control: { minHeight: TOUCH, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 2 },
  price: { borderRadius: RADIUS.control, paddingHorizontal: 9 },
  offer: { marginLeft: 'auto' },
});
