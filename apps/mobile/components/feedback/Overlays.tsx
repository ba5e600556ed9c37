import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/sheets/Sheet';
import { Column } from '@/components/ui/Stack';
import { useSheets } from '@/lib/feedback/sheets';
import { useShield } from '@/lib/feedback/shield';
import { useToast } from '@/lib/feedback/toasts';
import { ToastView } from './ToastView';

function Shield() {
  return useShield((shield) => shield.raised) && <View collapsable={false} style={styles.shield} />;
}

/** Draws the open sheets and the current toast over the screens. */
export function Overlays({ children }: PropsWithChildren) {
  const sheets = useSheets((state) => state.stack);
  const toast = useToast((state) => state.current);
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
        <Sheet key={sheet.id} {...sheet} />
      ))}
      {toast && <ToastView key={toast.id} {...toast} />}
    </>
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 110 },
});
