import { t } from 'i18next';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { PriceListImport } from '@/hooks/use-price-list';
import { useSync } from '@/stores/sync';

export function ImportStatus({ importer: { progress, failure } }: { importer: PriceListImport }) {
  const offline = useSync((sync) => sync.trouble === 'offline');
  if (progress) return <ProgressBar {...progress} />;
  if (failure) return <Notice kind="error" message={failure} />;
  return offline && <Notice kind="warning" icon="wifi-off" message={t('import.connect')} />;
}
