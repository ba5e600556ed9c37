import { t } from 'i18next';
import { memo, useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useCardColors } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PillButton } from '@/components/ui/PillButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS, TOUCH } from '@/constants/theme';
import { buzz } from '@/lib/feedback/haptics';
import { showSheet } from '@/lib/feedback/sheets';
import { canStep, type OutlineRow, outlineOf, placesFrom, stepped } from '@/lib/proposals/line-outline';
import { useWizard, useWizardState, type Wizard, WizardContext } from '@/stores/wizard';
import { sectionsIn } from './selectors';

interface RowProps extends Omit<OutlineRow, 'key'> {
  id: string;
  canRise: boolean;
  canSink: boolean;
}

const OrderRow = memo(function OrderRow({ id, kind, name, canRise, canSink }: RowProps) {
  const { store, dispatch } = useWizard();
  const colors = useCardColors();
  const title = name ?? t('sections.unnamed');
  const step = (by: -1 | 1) =>
    dispatch({
      type: 'placeLines',
      places: placesFrom(stepped(outlineOf(sectionsIn(store.getState())), id, by)),
    });
  return (
    <Row gap={0} style={kind === 'line' ? [styles.line, colors] : styles.section}>
      {kind === 'line' && (
        <Sortable.Handle>
          <Column testID={`handle ${title}`} style={styles.handle}>
            <Icon name="menu" tone="secondary" />
          </Column>
        </Sortable.Handle>
      )}
      <Text grow variant={kind === 'line' ? 'strong' : 'label'} numberOfLines={2}>
        {title}
      </Text>
      <IconButton
        kind="bare"
        icon="arrow-up"
        label={`${t('common.moveUp')}: ${title}`}
        disabled={!canRise}
        onPress={() => step(-1)}
      />
      <IconButton
        kind="bare"
        icon="arrow-down"
        label={`${t('common.moveDown')}: ${title}`}
        disabled={!canSink}
        onPress={() => step(1)}
      />
    </Row>
  );
});

function OrderSheet() {
  const { dispatch } = useWizard();
  const scroll = useAnimatedRef<Animated.ScrollView>();
  const sections = useWizardState(sectionsIn);
  const outline = useMemo(() => outlineOf(sections), [sections]);
  const renderItem = useCallback(
    ({ item: { key, ...entry } }: { item: OutlineRow }) => (
      <OrderRow {...entry} id={key} canRise={canStep(outline, key, -1)} canSink={canStep(outline, key, 1)} />
    ),
    [outline],
  );
  return (
    <Animated.ScrollView ref={scroll}>
      <Sortable.Grid
        customHandle
        data={outline}
        renderItem={renderItem}
        rowGap={4}
        scrollableRef={scroll}
        overDrag="vertical"
        activeItemScale={1}
        enableActiveItemSnap={false}
        itemEntering={null}
        itemExiting={null}
        dragActivationDelay={0}
        // A quick pull on a handle is a drag too, never a scroll.
        dragActivationFailOffset={Infinity}
        onDragStart={() => buzz('select')}
        onDragEnd={({ data }) => dispatch({ type: 'placeLines', places: placesFrom(data) })}
      />
    </Animated.ScrollView>
  );
}

export const reorderLines = (wizard: Wizard) =>
  showSheet({ title: t('sections.order'), tall: true }, (close) => (
    <WizardContext value={wizard}>
      <Text variant="small">{t('sections.orderHint')}</Text>
      <OrderSheet />
      <PillButton label={t('common.done')} onPress={() => close()} style={styles.done} />
    </WizardContext>
  ));

const styles = StyleSheet.create({
  line: { borderWidth: 1, borderRadius: RADIUS.field },
  section: { paddingHorizontal: 1 },
  handle: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
  done: { marginBottom: 16 },
});
