import { t } from 'i18next';
import { useState } from 'react';
import { View } from 'react-native';
import { RowsCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useSpoken } from '@/hooks/use-spoken';
import { useStack } from '@/hooks/use-stack';
import { keyOf } from '@/lib/notifier/notifier';
import { countNews, describeAnnouncement } from '@/lib/notifier/wording';
import { seeNews, useNotifications } from '@/stores/notifications';
import { Confetti } from './Confetti';

const ICONS = {
  authorised: { name: 'award', tone: 'authorised' },
  replied: { name: 'message-square', tone: 'viewed' },
  opened: { name: 'eye', tone: 'viewed' },
} as const;
const AT_FIRST = 3;

/** What clients have done that the provider has not seen yet, signatures first. */
export function NewsCard() {
  const navigation = useStack();
  const news = useNotifications((state) => state.unseen);
  const [showsAll, setShowsAll] = useState(false);
  const counts = countNews(news);
  useSpoken(counts);
  if (news.length === 0) return null;

  const shown = showsAll ? news : news.slice(0, AT_FIRST);
  return (
    <View role="alert">
      <Section
        title={counts}
        aside={<Chip icon="check" label={t('notifications.seen')} onPress={() => seeNews()} />}
      >
        <RowsCard>
          {shown.map((item) => {
            const { title, body } = describeAnnouncement(item);
            return (
              <ListRow
                key={keyOf(item)}
                title={title}
                detail={body}
                leading={<Icon {...ICONS[item.event.type]} />}
                trailing={<Icon name="chevron-right" />}
                onPress={() => navigation.navigate('Detail', { id: item.proposal.id })}
              />
            );
          })}
          {shown.length < news.length && (
            <ListRow
              tone="secondary"
              title={t('notifications.showMore', { count: news.length - shown.length })}
              trailing={<Icon name="chevron-down" />}
              onPress={() => setShowsAll(true)}
            />
          )}
        </RowsCard>
      </Section>
      {news[0]?.event.type === 'authorised' && <Confetti />}
    </View>
  );
}
