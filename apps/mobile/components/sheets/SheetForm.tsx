import { createContext, type PropsWithChildren, use, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { PillButton } from '@/components/ui/PillButton';
import { FormScroll } from '@/components/ui/Screen';

/** How a form tells its sheet that closing would lose something. */
export const UnsavedContext = createContext((_hasChanges: boolean) => {});

export function useUnsaved(hasChanges: boolean) {
  const reportUnsaved = use(UnsavedContext);
  useEffect(() => reportUnsaved(hasChanges), [reportUnsaved, hasChanges]);
}

interface Props {
  hasChanges: boolean;
  submitLabel: string;
  onSubmit: () => unknown;
  busy?: boolean;
  destructive?: boolean;
}

/** The content of a tall sheet: fields that scroll above a pinned button. */
export function SheetForm({
  hasChanges,
  submitLabel,
  onSubmit,
  busy,
  destructive,
  children,
}: PropsWithChildren<Props>) {
  useUnsaved(hasChanges);
  return (
    <>
      <FormScroll contentContainerStyle={styles.fields}>{children}</FormScroll>
      <PillButton
        kind={destructive ? 'danger' : 'main'}
        busy={busy}
        label={submitLabel}
        onPress={onSubmit}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({ fields: { gap: 14 }, button: { marginBottom: 16 } });
