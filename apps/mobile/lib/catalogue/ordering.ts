import { fold, SORT_ORDER_STEP } from '@sales-proposal/core';
import { compact, intersection, union, uniq } from 'es-toolkit';

interface Filed {
  category: string | null;
}

/** The categories that have services, as the provider ordered them. The others follow, by their first service. */
export function categoriesOf(services: Filed[], categoryOrder: string[]) {
  const present = uniq(compact(services.map(({ category }) => category)));
  return union(intersection(categoryOrder, present), present);
}

/** Services section by section, with those of no category last. Within a section they keep their order. */
export function inSections<S extends Filed>(services: S[], categoryOrder: string[]): S[] {
  const sections = new Map([...categoriesOf(services, categoryOrder), null].map((name) => [name, [] as S[]]));
  for (const service of services) sections.get(service.category)?.push(service);
  return [...sections.values()].flat();
}

/** A typed name that differs from a category's only in case or accents means that category. */
export const categoryNamed = (typed: string | null, categories: string[]) =>
  typed === null || categories.includes(typed)
    ? typed
    : (categories.find((name) => fold(name) === fold(typed)) ?? typed);

/** The services whose `sortOrder` must change to put one after another, or first. Nearly always that is just the one. */
export function placeAfter<S extends { id: string; sortOrder: number }>(
  ordered: S[],
  id: string,
  afterId: string | null,
): S[] {
  const moved = ordered.find((service) => service.id === id);
  if (!moved) return [];
  const others = ordered.filter((service) => service !== moved);
  const place = others.findIndex((service) => service.id === afterId) + 1;

  const below = others[place - 1]?.sortOrder ?? (others[0]?.sortOrder ?? 0) - 2 * SORT_ORDER_STEP;
  const above = others[place]?.sortOrder ?? below + 2 * SORT_ORDER_STEP;
  if (above - below > 1) return [{ ...moved, sortOrder: Math.floor((below + above) / 2) }];

  // The gap is used up, so those that follow make room, as far as they need to.
  const changed: S[] = [];
  for (const service of [moved, ...others.slice(place)]) {
    const sortOrder = below + changed.length + 1;
    if (service !== moved && service.sortOrder >= sortOrder) break;
    changed.push({ ...service, sortOrder });
  }
  return changed;
}
