import { Modal, StyleSheet, View } from 'react-native';
import { COLUMN_WIDTH } from '@/constants/theme';
import type { SheetLayerProps } from './SheetLayer';

/** A dialog, which holds the keyboard's focus and closes on Escape. */
export function SheetLayer({ label, onDismiss, children }: SheetLayerProps) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      <View style={styles.column}>
        <div className="sheet-layer">{children}</div>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
