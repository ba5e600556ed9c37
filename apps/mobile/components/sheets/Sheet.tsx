import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { t } from 'i18next';
import { type ComponentProps, type PropsWithChildren, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InSheetContext } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MOTION_MS, RADIUS } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useUnloadGuard } from '@/hooks/use-unload-guard';
import { markChanges, type OpenSheet } from '@/lib/feedback/sheets';
import { closeAfterAsking } from './confirm';
import { UnsavedContext } from './SheetForm';
import { SheetLayer } from './SheetLayer';

const TALL = ['92%'];
const MOTION = { duration: MOTION_MS };

// The library labels its parts in English only, so they are hidden from screen readers, who have the Close button.
const Backdrop = (props: ComponentProps<typeof BottomSheetBackdrop>) => (
  <View aria-hidden style={StyleSheet.absoluteFill}>
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole="none"
    />
  </View>
);

function Handle() {
  return <View style={[styles.handle, { backgroundColor: usePalette().border }]} />;
}

function Surface() {
  return <View style={[StyleSheet.absoluteFill, styles.surface, { backgroundColor: usePalette().card }]} />;
}

/** Its children are drawn over it, within its layer. */
export function Sheet({ children, ...sheet }: PropsWithChildren<OpenSheet>) {
  const { id, title, titleIsTyped, tall, content, hasChanges = false, dismiss } = sheet;
  const { top, bottom } = useSafeAreaInsets();
  const setHasChanges = useCallback((changed: boolean) => markChanges(id, changed), [id]);
  const backdrop = useCallback<typeof Backdrop>(
    (props) => <Backdrop {...props} pressBehavior={hasChanges ? 'none' : 'close'} />,
    [hasChanges],
  );

  const close = () => closeAfterAsking(sheet);
  useUnloadGuard(hasChanges);

  const body = (
    <InSheetContext value>
      <Row>
        <Text grow variant={titleIsTyped ? 'title' : 'heading'} role="heading" numberOfLines={3}>
          {title}
        </Text>
        <IconButton icon="x" label={t('common.close')} onPress={close} />
      </Row>
      <UnsavedContext value={setHasChanges}>{content}</UnsavedContext>
    </InSheetContext>
  );

  return (
    <SheetLayer label={title} onDismiss={close}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose={!hasChanges}
        enableContentPanningGesture={false}
        enableDynamicSizing={!tall}
        snapPoints={tall ? TALL : undefined}
        topInset={top + 12}
        keyboardBehavior={tall ? 'extend' : 'interactive'}
        keyboardBlurBehavior="restore"
        animationConfigs={MOTION}
        backdropComponent={backdrop}
        backgroundComponent={Surface}
        handleComponent={Handle}
        onClose={dismiss}
      >
        {tall ? (
          <View style={[styles.body, styles.tall, { paddingBottom: bottom }]}>{body}</View>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.body, { paddingBottom: bottom + 20 }]}>{body}</View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
      {children}
    </SheetLayer>
  );
}

const styles = StyleSheet.create({
  surface: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handle: { alignSelf: 'center', width: 38, height: 4, borderRadius: 2, marginTop: 10, marginBottom: 8 },
  body: { paddingHorizontal: 20, gap: 14 },
  tall: { flex: 1 },
});
