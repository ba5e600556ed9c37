import type { Service } from '@sales-proposal/core';
import { sortBy } from 'es-toolkit';

/** Where a line stands on the client's page. */
export interface Standing {
  id: string;
  serviceId: string | null;
  section: string | null;
}

/** A place in the Services list. It shows its line, or its service while that is unticked. */
export interface Slot {
  /** The service's id, or the line's where it has no service to itself. */
  key: string;
  section: string | null;
  service?: Service;
}

function bySlotKey(lines: Standing[]) {
  const keyed = new Map<string, Standing>();
  for (const line of lines)
    keyed.set(line.serviceId && !keyed.has(line.serviceId) ? line.serviceId : line.id, line);
  return keyed;
}

/** A section that holds one category's services under another name was renamed, and the rest of them follow. */
function renamedCategories(lines: Standing[], services: ReadonlyMap<string | null, Service>) {
  const categories = new Set([...services.values()].map(({ category }) => category));
  const sections = new Set(lines.map(({ section }) => section));
  const renamed = new Map<string | null, string | null>();
  for (const section of sections) {
    const [only, ...others] = new Set(
      lines.flatMap((line) => (line.section === section && services.get(line.serviceId)?.category) || []),
    );
    if (only && others.length === 0 && !categories.has(section) && !sections.has(only))
      renamed.set(only, section);
  }
  return renamed;
}

/** The proposal's sections, then the catalogue's other categories. In each, the lines stand above the services. */
export function layOut(lines: Standing[], services: Service[]): Slot[] {
  const byId = new Map<string | null, Service>(services.map((service) => [service.id, service]));
  const keyed = bySlotKey(lines);
  const renamed = renamedCategories(lines, byId);
  const slots = [
    ...[...keyed].map(([key, { section }]) => ({ key, section, service: byId.get(key) })),
    ...services
      .filter(({ id }) => !keyed.has(id))
      .map((service) => ({
        key: service.id,
        section: renamed.get(service.category) ?? service.category,
        service,
      })),
  ];
  const named = slots.flatMap(({ section }) => section ?? []);
  const order = new Set([...lines.map(({ section }) => section), ...named, null]);
  const ranks = new Map([...order].map((section, rank) => [section, rank]));
  return sortBy(slots, [({ section }) => ranks.get(section)]);
}

/** Whether the slots still show these lines in their order and sections. While they do, no row needs to move. */
export function holdsLines(slots: Slot[], lines: Standing[]) {
  const keyed = bySlotKey(lines);
  const filled = slots.filter(({ key }) => keyed.has(key));
  return (
    filled.length === lines.length &&
    filled.every(
      ({ key, section }, index) => keyed.get(key) === lines[index] && lines[index]?.section === section,
    )
  );
}

/** The ids of the lines in the order of their slots. */
export function orderIn(slots: Slot[], lines: Standing[]) {
  const keyed = bySlotKey(lines);
  return slots.flatMap(({ key }) => keyed.get(key)?.id ?? []);
}

export type ServicesRow =
  | { kind: 'heading'; key: string; section: string | null; unticked: Slot[] }
  | { kind: 'slot'; key: string; slot: Slot; lineId?: string; first: boolean; last: boolean };

/** The list's rows: the slots that `shows` lets through, under their sections' headings. */
export function servicesRows(
  slots: Slot[],
  lines: Standing[],
  shows: (slot: Slot, lineId?: string) => boolean,
) {
  const keyed = bySlotKey(lines);
  const shown = slots.filter((slot) => {
    const lineId = keyed.get(slot.key)?.id;
    return (lineId ?? slot.service) && shows(slot, lineId);
  });
  const rows: ServicesRow[] = [];
  let unticked: Slot[] = [];
  shown.forEach((slot, index) => {
    const { key, section } = slot;
    const lineId = keyed.get(key)?.id;
    const [first, last] = [shown[index - 1]?.section !== section, shown[index + 1]?.section !== section];
    if (first)
      rows.push({ kind: 'heading', key: `section ${section ?? ''}`, section, unticked: (unticked = []) });
    if (!lineId) unticked.push(slot);
    rows.push({ kind: 'slot', key, slot, lineId, first, last });
  });
  return rows;
}
