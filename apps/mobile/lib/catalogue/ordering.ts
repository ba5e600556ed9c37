import { SORT_ORDER_STEP } from '@sales-proposal/core';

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
