import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, type RefObject, use, useLayoutEffect, useRef } from 'react';
import {
  FlatList,
  type FlatListProps,
  RefreshControl,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastView } from '@/components/feedback/ToastView';
import { GUTTER } from '@/constants/theme';
import { useDockedToast } from '@/hooks/use-docked-toast';
import { usePalette } from '@/hooks/use-palette';
import { raiseShield } from '@/lib/feedback/shield';
import { KeyboardAwareScrollView, KeyboardStickyView } from '@/lib/platform/keyboard';

/** The pinned button rides on the keyboard, and the focused field with its error must clear both. */
const ABOVE_PINNED_BUTTON = 130;
const ABOVE_FLOATING_BUTTON = 88;

interface Props {
  /** Pinned at the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** Floats over the content, above the tab bar. */
  floating?: ReactNode;
}

/** A toast takes room of its own between the content and the buttons, so it covers neither. */
export function Screen({ footer, floating, children }: PropsWithChildren<Props>) {
  const { page: backgroundColor, hairline: borderColor } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const tabBar = use(BottomTabBarHeightContext) ?? 0;
  const toast = useDockedToast();
  const hasFooter = Boolean(footer);
  useLayoutEffect(() => {
    if (!hasFooter) return;
    raiseShield();
    return raiseShield;
  }, [hasFooter]);
  return (
    <View role="main" style={[styles.screen, { backgroundColor, paddingTop: top }]}>
      <View style={styles.screen}>
        {children}
        {floating && <View style={[styles.floating, { bottom: (toast ? 0 : tabBar) + 14 }]}>{floating}</View>}
      </View>
      {(hasFooter || toast) && (
        <KeyboardStickyView
          offset={{ opened: tabBar || bottom }}
          style={{ backgroundColor, paddingBottom: tabBar || bottom }}
        >
          {toast && <ToastView key={toast.id} {...toast} />}
          {footer && <View style={[styles.footer, { borderColor }]}>{footer}</View>}
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** Leaves room under the last row for the home bar, or for the tab bar and the floating button. */
function useContentStyle() {
  const tabBar = use(BottomTabBarHeightContext);
  const { bottom } = useSafeAreaInsets();
  return [
    styles.content,
    { paddingBottom: tabBar === undefined ? bottom + 24 : tabBar + ABOVE_FLOATING_BUTTON },
  ];
}

/** Scrolls the focused field clear of the keyboard. */
export const FormScroll = (props: ScrollViewProps) => (
  <KeyboardAwareScrollView
    {...props}
    bottomOffset={ABOVE_PINNED_BUTTON}
    keyboardShouldPersistTaps="handled"
  />
);

export function ScreenScroll({ centred, children }: PropsWithChildren<{ centred?: boolean }>) {
  return (
    <FormScroll contentContainerStyle={[useContentStyle(), styles.spaced, centred && styles.centred]}>
      {children}
    </FormScroll>
  );
}

/** A search or filter then refills the rows that exist instead of building new ones. */
const byPosition = (_item: unknown, index: number) => String(index);

/** FlatList takes this prop, though its types leave it out. */
const REDRAWS_CHANGED_ROWS_ONLY = { strictMode: true };

interface ListProps<Item> extends FlatListProps<Item> {
  /** The search or filter that the rows answer. When it changes, the list returns to its top. */
  resultsFor?: string;
  ref?: RefObject<FlatList<Item> | null>;
}

export function ScreenList<Item>({ resultsFor, ref, onRefresh, refreshing, ...props }: ListProps<Item>) {
  const own = useRef<FlatList<Item>>(null);
  const list = ref ?? own;
  const shownFor = useRef(resultsFor);
  useLayoutEffect(() => {
    if (shownFor.current !== resultsFor) list.current?.scrollToOffset({ offset: 0, animated: false });
    shownFor.current = resultsFor;
  }, [list, resultsFor]);
  return (
    <FlatList
      ref={list}
      {...REDRAWS_CHANGED_ROWS_ONLY}
      keyExtractor={byPosition}
      renderScrollComponent={FormScroll}
      // A list makes this control itself only for its default scroll view.
      refreshControl={
        onRefresh ? <RefreshControl refreshing={Boolean(refreshing)} onRefresh={onRefresh} /> : undefined
      }
      contentContainerStyle={useContentStyle()}
      windowSize={4}
      {...props}
    />
  );
}

/** Content that stays put above a scrolling list. */
export function ScreenHead({ children }: PropsWithChildren) {
  return <View style={styles.head}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { paddingHorizontal: GUTTER, paddingTop: 4 },
  head: { paddingHorizontal: GUTTER, paddingBottom: 6, gap: 6 },
  centred: { flexGrow: 1, justifyContent: 'center' },
  spaced: { gap: 18 },
  footer: { borderTopWidth: 1, padding: GUTTER, paddingTop: 12, gap: 8 },
  floating: { position: 'absolute', right: GUTTER },
});
