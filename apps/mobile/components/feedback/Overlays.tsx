import { type PropsWithChildren, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Sheet } from '@/components/sheets/Sheet';
import { Column } from '@/components/ui/Stack';
import { useSpoken } from '@/hooks/use-spoken';
import { useSheets } from '@/lib/feedback/sheets';
import { useShield } from '@/lib/feedback/shield';
import { dismissToast, useToast } from '@/lib/feedback/toasts';
import { ToastView } from './ToastView';

function Shield() {
  return useShield((shield) => shield.raised) && <View collapsable={false} style={styles.shield} />;
}

/** Reads the current toast out and ends it in time, wherever it is drawn. */
function useCurrentToast() {
  const toast = useToast((state) => state.current);
  useSpoken(toast?.message);
  useEffect(() => {
    if (!toast || toast.kind === 'waiting') return;
    const timer = setTimeout(dismissToast, toast.kind === 'success' && !toast.action ? 3000 : 7000);
    return () => clearTimeout(timer);
  }, [toast]);
  return toast;
}

/** Draws the open sheets over the screens, and a toast above them. With no sheet open, the screen draws the toast. */
export function Overlays({ children }: PropsWithChildren) {
  const sheets = useSheets((state) => state.stack);
  const toast = useCurrentToast();
  const { top } = useSafeAreaInsets();
  return (
    <>
      <Column
        grow
        collapsable={false}
        importantForAccessibility={sheets.length > 0 ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </Column>
      <Shield />
      {sheets.map((sheet) => (
        <Sheet key={sheet.id} {...sheet}>
          {toast && sheet === sheets.at(-1) && (
            <View style={[styles.aboveSheets, { top }]}>
              <ToastView key={toast.id} {...toast} />
            </View>
          )}
        </Sheet>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  aboveSheets: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  shield: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 110 },
});
