import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER, TOUCH } from '@/constants/theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** A stack screen's header. Its children stand on the right. A null `onBack` leaves the button out. */
export function TopBar({
  title,
  onBack,
  children,
}: PropsWithChildren<{ title: string; onBack?: (() => unknown) | null }>) {
  const navigation = useNavigation();
  return (
    <Row gap={4} style={styles.bar}>
      <Row style={styles.side}>
        {onBack !== null && (
          <IconButton
            icon="chevron-left"
            label={t('common.back')}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
      </Row>
      <Text variant="heading" role="heading" centred>
        {title}
      </Text>
      <Row gap={0} style={[styles.side, styles.end]}>
        {children}
      </Row>
    </Row>
  );
}

/** A tab's header: a mono line over a large title. Its children stand on the right. */
export function LargeTitle({
  overline,
  title,
  children,
}: PropsWithChildren<{ overline: string; title: string }>) {
  return (
    <Column style={styles.large}>
      <Text variant="label" numberOfLines={1}>
        {overline}
      </Text>
      <Row spread wrap>
        <Text variant="display" role="heading">
          {title}
        </Text>
        <Row gap={2}>{children}</Row>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: GUTTER - 4, paddingVertical: 8, minHeight: 60 },
  side: { flex: 1, minWidth: TOUCH },
  end: { justifyContent: 'flex-end' },
  large: { paddingLeft: GUTTER, paddingRight: GUTTER - 4, paddingTop: GUTTER, paddingBottom: 2 },
});
