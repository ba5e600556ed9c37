import { PERIODS } from '@sales-proposal/core';
import { t } from 'i18next';
import { showMenu } from '@/components/sheets/menu';
import { Chip } from '@/components/ui/Chip';
import { usePeriod } from '@/stores/dashboard';

export function PeriodChip() {
  const current = usePeriod((state) => state.period);
  const choose = () =>
    showMenu(
      { title: t('period.title') },
      PERIODS.map((period) => ({
        label: t(`period.${period}`),
        selected: period === current,
        onPress: () => usePeriod.setState({ period }),
      })),
    );
  return (
    <Chip
      opensSheet
      label={t(`period.${current}`)}
      aria-label={`${t('period.title')}: ${t(`period.${current}`)}`}
      onPress={choose}
    />
  );
}
