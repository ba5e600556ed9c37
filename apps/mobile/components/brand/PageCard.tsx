import { type PropsWithChildren, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/components/images/Photo';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

interface Props {
  icon: IconName;
  title: string;
  /** What it is for, shown until it is filled. */
  hint: string;
  /** What it holds. Empty until it is filled. */
  summary: string;
  /** Takes the icon's place. */
  photoId?: string | null;
  /** Keeps the card open, so that no error hides in it. */
  hasError?: boolean;
}

/** One concern of the client's page. It opens in place, so that the preview stays in sight. */
export function PageCard({
  icon,
  title,
  hint,
  summary,
  photoId,
  hasError,
  children,
}: PropsWithChildren<Props>) {
  const palette = usePalette();
  const [open, setOpen] = useState(false);
  if (hasError && !open) setOpen(true);
  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={open} haptic="select" style={styles.head} onPress={() => setOpen(!open)}>
        {photoId ? (
          <Photo id={photoId} style={styles.tile} />
        ) : (
          <View style={[styles.tile, { backgroundColor: summary ? palette.action : palette.control }]}>
            <Icon name={icon} tone={summary ? 'onAction' : 'text'} />
          </View>
        )}
        <Column grow gap={1}>
          <Text variant="strong">{title}</Text>
          <Text variant="small" numberOfLines={summary && !open ? 1 : undefined}>
            {(!open && summary.replace(/\s+/g, ' ')) || hint}
          </Text>
        </Column>
        <Icon name={open ? 'chevron-up' : summary ? 'chevron-down' : 'plus'} tone="secondary" />
      </Touchable>
      {open && <View style={styles.fields}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  head: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12, paddingRight: 16 },
  tile: {
    width: 42,
    height: 42,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fields: { padding: 12, paddingTop: 4, paddingBottom: 16, gap: 14 },
});
