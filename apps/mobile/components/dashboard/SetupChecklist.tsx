import { t } from 'i18next';
import { HeroCard, RowsCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { useStack } from '@/hooks/use-stack';
import { useServices } from '@/stores/catalogue';

export function SetupChecklist({ onNewProposal }: { onNewProposal: () => void }) {
  const navigation = useStack();
  const hasService = useServices().length > 0;
  const steps = [
    { name: 'brand', done: true, open: () => navigation.navigate('Brand') },
    { name: 'service', done: hasService, open: () => navigation.navigate('Tabs', { screen: 'Catalogue' }) },
    { name: 'proposal', done: false, open: onNewProposal },
  ] as const;

  return (
    <>
      <HeroCard>
        <Text variant="label">{t('dashboard.setup')}</Text>
        <Text variant="display">{t('dashboard.stepsLeft', { count: hasService ? 1 : 2 })}</Text>
        <Segments label={t('dashboard.setup')} filled={hasService ? 2 : 1} count={steps.length} />
      </HeroCard>
      <RowsCard>
        {steps.map(({ name, done, open }) => (
          <ListRow
            key={name}
            title={t(`dashboard.${name}Step`)}
            detail={
              done
                ? t('common.done')
                : t(name === 'service' ? 'dashboard.serviceStepHint' : 'dashboard.proposalStepHint')
            }
            leading={
              <Icon
                name={done ? 'check-circle' : 'circle'}
                size={22}
                tone={done ? 'authorised' : 'secondary'}
              />
            }
            trailing={<Icon name="chevron-right" />}
            onPress={open}
          />
        ))}
      </RowsCard>
    </>
  );
}
