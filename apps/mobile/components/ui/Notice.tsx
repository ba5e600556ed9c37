import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, statusTint } from '@/constants/theme';
import { PaletteContext, usePalette } from '@/hooks/use-palette';
import { useSpoken } from '@/hooks/use-spoken';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

const TONES = { info: 'draft', warning: 'expired', error: 'cancelled' } as const;

interface Props {
  message: string;
  kind?: keyof typeof TONES;
  icon?: IconName;
}

/** A message within a screen. Its children are the chips that act on it. */
export function Notice({
  message,
  kind = 'info',
  icon = 'alert-circle',
  children,
}: PropsWithChildren<Props>) {
  const palette = usePalette();
  useSpoken(kind === 'error' ? message : undefined);
  return (
    <Row wrap style={[styles.notice, { backgroundColor: statusTint(TONES[kind], palette) }]}>
      <Row gap={10} role={kind === 'error' ? 'alert' : 'status'} style={styles.message}>
        <Icon name={icon} size={16} tone={TONES[kind]} />
        <Text variant="small" tone="text">
          {message}
        </Text>
      </Row>
      <PaletteContext value={{ ...palette, control: palette.dark ? palette.page : palette.card }}>
        {/* Together, so that one action is never left alone on the next line. */}
        {children && (
          <Row wrap style={styles.actions}>
            {children}
          </Row>
        )}
      </PaletteContext>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: RADIUS.field,
    paddingHorizontal: 12,
    paddingVertical: 2,
    justifyContent: 'flex-end',
  },
  message: { flexGrow: 1, flexBasis: 170, paddingVertical: 9 },
  actions: { flexShrink: 1, justifyContent: 'flex-end' },
});
