import {
  LIMITS,
  pickFields,
  type Service,
  type ServiceContent,
  serviceContentSchema,
  SERVICE_DEFAULTS,
  SORT_ORDER_STEP,
  truncate,
} from '@sales-proposal/core';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { placeAfter } from '@/lib/catalogue/ordering';
import { currentProvider, useAccount, workspace } from './account';

type NewService = Pick<ServiceContent, 'name' | 'unitPrice'> & Partial<ServiceContent>;

export const useServices = () => useAccount((account) => account.services);

export const currentCatalogue = () => ({
  currency: currentProvider().currency,
  services: useAccount.getState().services,
});

export const findService = (id: string | null | undefined) =>
  useAccount.getState().services.find((service) => service.id === id);

/** Adds services at the end of the catalogue, and gives their ids. */
export async function addServices(inputs: NewService[]) {
  const last = useAccount.getState().services.at(-1)?.sortOrder ?? 0;
  const changes = inputs.map((input, index) => ({
    kind: 'service' as const,
    action: 'create' as const,
    id: randomUUID(),
    label: input.name,
    body: { ...SERVICE_DEFAULTS, ...input, sortOrder: last + SORT_ORDER_STEP * (index + 1) },
  }));
  await workspace().queue(changes);
  return changes.map((change) => change.id);
}

export const updateServices = <S extends Service>(
  services: S[],
  changesOf: (service: S) => Partial<ServiceContent>,
) =>
  workspace().queue(
    services.map((service) => ({
      kind: 'service',
      action: 'update',
      id: service.id,
      label: service.name,
      body: changesOf(service),
    })),
  );

export const deleteService = ({ id, name }: Service) =>
  workspace().queue([{ kind: 'service', action: 'delete', id, label: name }]);

/** Moves a service to just after another, or to the top. */
export const moveService = (id: string, afterId: string | null) =>
  updateServices(placeAfter(useAccount.getState().services, id, afterId), ({ sortOrder }) => ({ sortOrder }));

export async function duplicateService(service: Service) {
  const suffix = t('catalogue.copySuffix');
  const name = `${truncate(service.name, LIMITS.name - suffix.length - 1)} ${suffix}`;
  const [id = ''] = await addServices([{ ...pickFields(service, serviceContentSchema.shape), name }]);
  await moveService(id, service.id);
  return id;
}
