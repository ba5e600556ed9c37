import { t } from 'i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { PillButton } from '@/components/ui/PillButton';
import { useStack } from '@/hooks/use-stack';

export function EmptyCatalogue() {
  const navigation = useStack();
  return (
    <EmptyState icon="grid" title={t('catalogue.emptyTitle')} text={t('catalogue.emptyText')}>
      <PillButton
        icon="plus"
        label={t('catalogue.add')}
        onPress={() => navigation.navigate('ServiceEditor')}
      />
      <PillButton
        kind="quiet"
        icon="list"
        label={t('catalogue.starters')}
        onPress={() => navigation.navigate('Starters')}
      />
      <PillButton
        kind="quiet"
        icon="download"
        label={t('catalogue.import')}
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}
