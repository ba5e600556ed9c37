import { type CalendarDate, dayOf, daysBetween } from '@sales-proposal/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { handOverLink } from '@/components/proposal/sharing';
import { showMenu } from '@/components/sheets/menu';
import { RowsCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { useStack } from '@/hooks/use-stack';
import type { Need as FollowUp, ReminderReason } from '@/lib/database/needs-you';
import { useProvider } from '@/stores/account';
import { addMark } from '@/stores/marks';
import { findProposal } from '@/stores/proposals';

const SNOOZE_DAYS = [1, 3, 7];

function FollowUpRow({ entry, today }: { entry: FollowUp; today: CalendarDate }) {
  const { t } = useTranslation();
  const navigation = useStack();
  const { timeZone } = useProvider();
  const { id, title, clientName: name } = entry;
  const reason = entry.reason as ReminderReason;
  const daysLeft = daysBetween(today, entry.validUntil);
  const why =
    reason === 'expiring'
      ? t(daysLeft > 0 ? 'followUp.expiring' : 'followUp.expiresToday', { count: daysLeft })
      : t(`followUp.${reason}`, { days: daysBetween(dayOf(entry.since, timeZone), today) });

  async function remind() {
    const proposal = await findProposal(id);
    if (proposal) await handOverLink(proposal, navigation, reason);
  }

  const snooze = () =>
    showMenu(
      { title: t('followUp.snoozeFor') },
      SNOOZE_DAYS.map((count) => ({
        label: t('time.days', { count }),
        onPress: () => findProposal(id).then((proposal) => proposal && addMark(proposal, 'snoozed', count)),
      })),
    );

  return (
    <Row gap={0} style={styles.row}>
      <ListRow
        title={title}
        detail={`${name} · ${why}`}
        style={styles.text}
        onPress={() => navigation.navigate('Detail', { id })}
      />
      <IconButton kind="bare" icon="clock" label={t('followUp.snooze', { name })} onPress={snooze} />
      <IconButton kind="main" icon="send" label={t('followUp.remind', { name })} onPress={remind} />
    </Row>
  );
}

export function FollowUps({ entries, today }: { entries: FollowUp[]; today: CalendarDate }) {
  const { t } = useTranslation();
  if (entries.length === 0) return null;
  return (
    <Section title={t('followUp.title')}>
      <RowsCard>
        {entries.map((entry) => (
          <FollowUpRow key={entry.id} entry={entry} today={today} />
        ))}
      </RowsCard>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { marginRight: -6 }, text: { flex: 1 } });
