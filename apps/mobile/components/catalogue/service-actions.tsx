import { catalogueCsv, type Service } from '@sales-proposal/core';
import { t } from 'i18next';
import { confirm } from '@/components/sheets/confirm';
import { showSheet } from '@/lib/feedback/sheets';
import { toast, undo } from '@/lib/feedback/toasts';
import { currentLocale } from '@/lib/i18n';
import { exportFile } from '@/lib/platform/files';
import { currentProvider } from '@/stores/account';
import { deleteService, updateServices } from '@/stores/catalogue';
import { RepriceSheet } from './RepriceSheet';

export async function setArchived(services: Service[], archived: boolean) {
  await updateServices(services, () => ({ archived }));
  toast(
    t(archived ? 'catalogue.didArchive' : 'catalogue.didRestore', { count: services.length }),
    undo(() => updateServices(services, () => ({ archived: !archived }))),
  );
}

/** Says whether the prices were changed. */
export async function reprice(services: Service[]) {
  const repriced = await showSheet<Service[]>({ title: t('catalogue.reprice'), tall: true }, (close) => (
    <RepriceSheet services={services} onApply={close} />
  ));
  if (!repriced) return false;
  const setPrices = (priced: Service[]) => updateServices(priced, ({ unitPrice }) => ({ unitPrice }));
  await setPrices(repriced);
  toast(
    t('catalogue.didReprice', { count: services.length }),
    undo(() => setPrices(services)),
  );
  return true;
}

/** Says whether the service was deleted. */
export async function deleteAfterAsking(service: Service) {
  const question = {
    title: t('catalogue.deleteTitle'),
    text: t('catalogue.deleteText', { name: service.name }),
    yes: t('common.delete'),
  };
  if (!(await confirm({ ...question, destructive: true }))) return false;
  await deleteService(service);
  toast(t('catalogue.didDelete'));
  return true;
}

export const exportCatalogue = (services: Service[]) =>
  exportFile(
    `${t('catalogue.fileName')}.csv`,
    'csv',
    catalogueCsv(services, currentLocale(), currentProvider().currency),
  );
