import { formatInstant, type Instant } from '@sales-proposal/core';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { currentLocale } from '@/lib/i18n';
import { useProvider } from '@/stores/account';

const LOOKS = {
  opened: ['eye', 'viewed'],
  reviewed: ['search', 'text'],
  added: ['plus-circle', 'authorised'],
  removed: ['minus-circle', 'cancelled'],
  quantity: ['hash', 'text'],
  headcount: ['users', 'text'],
  question: ['message-square', 'viewed'],
  change: ['message-square', 'viewed'],
  decline: ['thumbs-down', 'cancelled'],
  renew: ['refresh-cw', 'expired'],
  late: ['clock', 'expired'],
  signed: ['check-circle', 'authorised'],
  created: ['file-text', 'text'],
  shared: ['send', 'sent'],
  extended: ['calendar', 'sent'],
  cancelled: ['x-circle', 'cancelled'],
  reminded: ['bell', 'text'],
  snoozed: ['moon', 'text'],
  answered: ['corner-up-left', 'text'],
} satisfies Record<string, [IconName, Tone]>;

export interface Happening {
  kind: keyof typeof LOOKS;
  at: Instant;
  title: string;
  detail?: string | null;
}

export function TimelineEntry({ kind, at, title, detail }: Happening) {
  const { timeZone } = useProvider();
  const [icon, tone] = LOOKS[kind];
  return (
    <Row gap={10}>
      <View style={[styles.tile, { backgroundColor: usePalette().control }]}>
        <Icon name={icon} size={16} tone={tone} />
      </View>
      <Column grow gap={1}>
        <Text>{title}</Text>
        {detail ? (
          <Text variant="small" selectable>
            {detail}
          </Text>
        ) : null}
      </Column>
      <Text variant="small" style={styles.time}>
        {formatInstant(at, timeZone, currentLocale(), 'time')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 8, borderRadius: RADIUS.control, alignSelf: 'flex-start' },
  time: { flexShrink: 0 },
});
