import { formatMoney, joinParts, type Service } from '@sales-proposal/core';
import { memo } from 'react';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { ListPhoto } from '@/components/images/Photo';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { SwipeAction } from '@/components/ui/SwipeAction';
import { Text } from '@/components/ui/Text';
import { GUTTER } from '@/constants/theme';
import { raiseShield, useShield } from '@/lib/feedback/shield';
import { useProvider } from '@/stores/account';
import { setArchived } from './service-actions';

interface RowProps {
  service: Service;
  onPress: (service: Service) => unknown;
  onLongPress?: (service: Service) => void;
  checked?: boolean;
  /** Once any service has a photo, every row has a frame, so that the names line up. */
  hasFrame?: boolean;
}

export const ServiceRow = memo(function ServiceRow({
  service,
  checked,
  hasFrame,
  onPress,
  onLongPress,
}: RowProps) {
  const { currency } = useProvider();
  const flag = service.required ? t('offer.required') : service.defaultSelected && t('offer.preselected');
  return (
    <ListRow
      title={service.name}
      detail={joinParts([service.unitLabel, flag])}
      value={<Text variant="figure">{formatMoney(service.unitPrice, currency)}</Text>}
      checked={checked}
      leading={hasFrame && <ListPhoto id={service.photoIds[0] ?? null} style={styles.photo} />}
      onPress={() => onPress(service)}
      onLongPress={onLongPress && (() => onLongPress(service))}
      style={styles.row}
    />
  );
});

const ignore = () => {};

export const ActiveRow = memo(function ActiveRow(props: RowProps) {
  return (
    <SwipeAction
      icon="archive"
      label={t('catalogue.archive')}
      onSwipe={() => setArchived([props.service], true)}
    >
      {(isSwiping) => <ServiceRow {...props} {...(isSwiping && { onPress: ignore, onLongPress: ignore })} />}
    </SwipeAction>
  );
});

/** Runs an action after which another row stands under the finger. */
function shiftingRows(action: () => Promise<unknown>) {
  raiseShield();
  return action().finally(raiseShield);
}

const useShieldedStyle = () => useShield((shield) => shield.raised) && styles.shielded;

export function ArchivedRow(props: RowProps) {
  const { service } = props;
  const shielded = useShieldedStyle();
  return (
    <Row gap={0} style={[styles.withButtons, shielded]}>
      <ServiceRow {...props} />
      <Chip
        label={t('catalogue.restore')}
        aria-label={`${t('catalogue.restore')} ${service.name}`}
        onPress={() => shiftingRows(() => setArchived([service], false))}
      />
    </Row>
  );
}

interface ReorderProps {
  name: string;
  isFirst: boolean;
  isLast: boolean;
  /** Keeps clear of the edges of a card. */
  isInset?: boolean;
  onMove: (way: 'top' | 'up' | 'down') => Promise<unknown>;
}

export function ReorderRow({ name, isFirst, isLast, isInset, onMove }: ReorderProps) {
  const move = (way: Parameters<typeof onMove>[0]) => () => shiftingRows(() => onMove(way));
  const shielded = useShieldedStyle();
  return (
    <Row gap={0} style={[styles.reorder, isInset && [styles.inset, styles.withButtons], shielded]}>
      <Text grow variant="strong">
        {name}
      </Text>
      <IconButton
        icon="chevrons-up"
        label={`${t('common.moveToTop')}: ${name}`}
        disabled={isFirst}
        onPress={move('top')}
      />
      <IconButton
        icon="arrow-up"
        label={`${t('common.moveUp')}: ${name}`}
        disabled={isFirst}
        onPress={move('up')}
      />
      <IconButton
        icon="arrow-down"
        label={`${t('common.moveDown')}: ${name}`}
        disabled={isLast}
        onPress={move('down')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, paddingHorizontal: GUTTER, minHeight: 60 },
  reorder: { paddingVertical: 8 },
  inset: { paddingLeft: GUTTER },
  photo: { width: 44, height: 44 },
  shielded: { pointerEvents: 'none' },
  withButtons: { paddingRight: 10 },
});
