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
import { isEqual, uniq } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { categoriesOf, inSections, placeAfter } from '@/lib/catalogue/ordering';
import { currentProvider, useAccount, workspace } from './account';

type NewService = Pick<ServiceContent, 'name' | 'unitPrice'> & Partial<ServiceContent>;

/** The catalogue, section by section. */
export function useServices() {
  const services = useAccount((account) => account.services);
  const order = useAccount(useShallow((account) => account.provider?.categoryOrder ?? []));
  return useMemo(() => inSections(services, order), [services, order]);
}

export const currentCategories = () =>
  categoriesOf(useAccount.getState().services, currentProvider().categoryOrder);

export const servicesIn = (category: string | null) =>
  useAccount.getState().services.filter((service) => service.category === category);

/** The order belongs to the brand, so moving a section rewrites none of its services. */
export async function orderCategories(names: string[]) {
  const categoryOrder = names.slice(0, LIMITS.categories);
  const { id, categoryOrder: before } = currentProvider();
  if (isEqual(before, categoryOrder)) return;
  await workspace().queue([{ kind: 'provider', action: 'update', id, label: '', body: { categoryOrder } }]);
}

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

/** Begins from the photos that the service has by now, since choosing others takes a while. */
export async function changePhotos(id: string, change: (held: string[]) => string[]) {
  const service = findService(id);
  if (service)
    await updateServices([service], ({ photoIds }) => ({
      photoIds: uniq(change(photoIds)).slice(0, LIMITS.photos),
    }));
}

/** Saves a form that was opened on `seen`. */
export const editService = (seen: Service, body: Partial<ServiceContent>) =>
  workspace().queue([{ kind: 'service', action: 'update', id: seen.id, label: seen.name, body, seen }]);

export const deleteService = (seen: Service) =>
  workspace().queue([{ kind: 'service', action: 'delete', id: seen.id, label: seen.name, seen }]);

/** Moves a service to just after another, or to the top of its section. */
export async function moveService(id: string, afterId: string | null) {
  // A section that was never ordered stands where its first service does, and must not move with it.
  await orderCategories(currentCategories());
  await updateServices(placeAfter(useAccount.getState().services, id, afterId), ({ sortOrder }) => ({
    sortOrder,
  }));
}

export async function duplicateService(service: Service) {
  const suffix = t('catalogue.copySuffix');
  const name = `${truncate(service.name, LIMITS.name - suffix.length - 1)} ${suffix}`;
  const [id = ''] = await addServices([{ ...pickFields(service, serviceContentSchema.shape), name }]);
  await moveService(id, service.id);
  return id;
}
