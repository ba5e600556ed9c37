import { t } from 'i18next';
import { View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { EmptyState } from './EmptyState';
import { PillButton } from './PillButton';
import { Column } from './Stack';

export function Skeleton({ heights }: { heights: number[] }) {
  const backgroundColor = usePalette().control;
  return (
    <Column gap={10} role="progressbar" aria-label={t('common.loading')}>
      {heights.map((height, index) => (
        <View key={index} style={{ height, backgroundColor, borderRadius: RADIUS.card }} />
      ))}
    </Column>
  );
}

/** Stands in for a query's content: a skeleton while it loads, and a way to retry if it failed. */
export function Pending({
  query,
  heights,
}: {
  query: { isError: boolean; refetch: () => unknown };
  heights: number[];
}) {
  if (!query.isError) return <Skeleton heights={heights} />;
  return (
    <EmptyState icon="alert-triangle" title={t('errors.notLoaded')}>
      <PillButton kind="quiet" label={t('common.retry')} onPress={() => query.refetch()} />
    </EmptyState>
  );
}
