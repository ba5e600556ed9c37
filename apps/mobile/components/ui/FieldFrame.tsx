import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useSpoken } from '@/hooks/use-spoken';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function FieldFrame({
  focused,
  invalid,
  children,
}: PropsWithChildren<{ focused?: boolean; invalid?: boolean }>) {
  const palette = usePalette();
  const borderColor = invalid ? palette.error : focused ? palette.text : palette.border;
  return (
    <Row gap={10} style={[styles.frame, { borderColor, backgroundColor: palette.card }]}>
      {children}
    </Row>
  );
}

export function FieldError({ message, id }: { message: string | undefined; id?: string }) {
  useSpoken(message);
  if (!message) return null;
  return (
    <Row gap={6} role="alert">
      <Icon name="alert-circle" size={14} tone="error" />
      <Text id={id} variant="small" tone="error">
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 48, borderRadius: RADIUS.field, borderWidth: 1, paddingLeft: 14 },
});
