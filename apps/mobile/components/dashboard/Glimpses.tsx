// The Dashboard's short sections. Each shows its first few rows, and leads to a screen with all of them.
import { type CalendarDate, joinParts } from '@sales-proposal/core';
import { t } from 'i18next';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CardSlice } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { GUTTER, TOUCH } from '@/constants/theme';
import { useStack } from '@/hooks/use-stack';
import type { Booking } from '@/lib/database/agenda';
import type { FoundClient } from '@/lib/database/clients';
import type { Needs } from '@/lib/database/needs-you';
import { useProvider } from '@/stores/account';
import { BookingRow } from './BookingRow';
import { amountIn } from './ProposalRow';
import { NeedRow } from './NeedRow';

interface Props<Item> {
  title: string;
  link?: { label: string; screen: 'NeedsYou' | 'Agenda' } | false;
  rows: Item[];
  children: (row: Item) => ReactNode;
}

function Glimpse<Item extends { id: string }>({ title, link, rows, children: draw }: Props<Item>) {
  const navigation = useStack();
  const aside = link && (
    <Touchable haptic="select" style={styles.link} onPress={() => navigation.navigate(link.screen)}>
      <Text variant="label" tone="text">
        {link.label}
      </Text>
      <Icon name="chevron-right" size={14} />
    </Touchable>
  );
  return (
    <Column style={aside ? styles.linked : null}>
      <Section title={title} aside={aside}>
        <Column>
          {rows.map((row, index) => (
            <CardSlice key={row.id} first={index === 0} last={index + 1 === rows.length}>
              {draw(row)}
            </CardSlice>
          ))}
        </Column>
      </Section>
    </Column>
  );
}

export const NeedsYou = memo(function NeedsYou({ needs, today }: { needs: Needs; today: CalendarDate }) {
  const { due, resting } = needs;
  if (due + resting === 0) return null;
  const rows = needs.rows.slice(0, due);
  const label =
    due > rows.length ? t('needs.seeAll', { count: due }) : t('needs.resting', { count: resting });
  return (
    <Glimpse
      title={t('needs.title')}
      link={due + resting > rows.length && { label, screen: 'NeedsYou' }}
      rows={rows}
    >
      {(need) => <NeedRow need={need} today={today} />}
    </Glimpse>
  );
});

export const ComingUp = memo(function ComingUp({ rows }: { rows: Booking[] }) {
  if (rows.length === 0) return null;
  return (
    <Glimpse title={t('agenda.comingUp')} link={{ label: t('agenda.title'), screen: 'Agenda' }} rows={rows}>
      {(row) => <BookingRow row={row} />}
    </Glimpse>
  );
});

export const FoundClients = memo(function FoundClients({ rows }: { rows: FoundClient[] }) {
  const navigation = useStack();
  const main = useProvider().currency;
  if (rows.length === 0) return null;
  return (
    <Glimpse title={t('clients.title')} rows={rows}>
      {({ id, name, company, deals, totals }) => (
        <ListRow
          title={name}
          detail={joinParts([
            company,
            t('clients.deals', { count: deals }),
            ...totals.map(({ total, currency }) =>
              t('clients.wonAmount', { amount: amountIn(total, currency, main) }),
            ),
          ])}
          leading={<Icon name="user" />}
          trailing={<Icon name="chevron-right" />}
          style={styles.client}
          onPress={() => navigation.navigate('Client', { id })}
        />
      )}
    </Glimpse>
  );
});

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: TOUCH },
  // The link's target reaches into the gap above it, so that its heading is hardly taller than a plain one.
  linked: { marginTop: -12 },
  client: { paddingHorizontal: GUTTER },
});
