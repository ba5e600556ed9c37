import { type CalendarDate, dayOf, daysBetween, isolate, joinParts } from '@sales-proposal/core';
import { t } from 'i18next';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { GUTTER, RADIUS } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useStack } from '@/hooks/use-stack';
import type { Need, Reason } from '@/lib/database/needs-you';
import { currentProvider } from '@/stores/account';
import { wake } from '@/stores/marks';
import { actionOf, actOn, backOn, offerSnooze } from './need-actions';

const ICONS: Record<Reason, IconName> = {
  reply: 'message-square',
  returned: 'rotate-ccw',
  expiring: 'alert-circle',
  unsigned: 'eye',
  unopened: 'mail',
};

/** In a narrower window the words need the icon's room. */
const SHOWS_ICON_FROM = 380;

function wordsOf(need: Need, today: CalendarDate) {
  const { title, reason, openCount, replyKind, replyText, restsUntil } = need;
  const name = isolate(need.clientName);
  const daysLeft = daysBetween(today, need.validUntil);
  const daysSince = () => daysBetween(dayOf(need.since, currentProvider().timeZone), today);
  const about = (...why: (string | false)[]) =>
    joinParts([title, ...(restsUntil ? [backOn(restsUntil)] : why)]);

  switch (reason) {
    case 'reply':
      return {
        title: t(`needs.${replyKind ?? 'question'}`, { name }),
        detail: replyText && !restsUntil ? `“${isolate(replyText)}”` : about(),
      };
    case 'returned':
      return {
        title: t('needs.returned', { name }),
        detail: about(t('needs.expired', { count: Math.max(1, -daysLeft) })),
      };
    case 'expiring':
      return {
        title: name,
        detail: about(
          openCount > 0 && t('needs.opened', { count: openCount }),
          t(daysLeft > 0 ? 'needs.expiring' : 'needs.expiresToday', { count: daysLeft }),
        ),
      };
    default:
      return { title: name, detail: about(t(`needs.${reason}`, { days: daysSince() })) };
  }
}

export const NeedRow = memo(function NeedRow({ need, today }: { need: Need; today: CalendarDate }) {
  const navigation = useStack();
  const backgroundColor = usePalette().control;
  const hasIcon = useWindowDimensions().width >= SHOWS_ICON_FROM;
  const { id, clientName: name, restsUntil } = need;
  const action = restsUntil ? 'wake' : actionOf(need);

  return (
    <Row wrap gap={0} style={styles.row}>
      <ListRow
        {...wordsOf(need, today)}
        leading={
          hasIcon && (
            <View style={[styles.tile, { backgroundColor }]}>
              <Icon name={restsUntil ? 'moon' : ICONS[need.reason]} size={16} />
            </View>
          )
        }
        style={styles.words}
        onPress={() => navigation.navigate('Detail', { id })}
      />
      <Row gap={0} style={[styles.buttons, restsUntil ? styles.alone : null]}>
        <Chip
          main={action !== 'remind' && action !== 'wake'}
          label={t(`needs.${action}`)}
          aria-label={`${t(`needs.${action}`)}: ${name}`}
          onPress={() => (restsUntil ? wake(id, need.title) : actOn(need, navigation))}
        />
        {!restsUntil && (
          <IconButton
            kind="bare"
            icon="clock"
            label={t('needs.snooze', { name })}
            onPress={() => offerSnooze(need)}
          />
        )}
      </Row>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingLeft: GUTTER - 4 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 158, gap: 10, paddingRight: 8 },
  tile: { padding: 8, borderRadius: RADIUS.control },
  buttons: { marginLeft: 'auto' },
  alone: { paddingRight: GUTTER - 4 },
});
