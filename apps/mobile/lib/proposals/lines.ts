import {
  fold,
  groupOf,
  LIMITS,
  type Line,
  quantityRange,
  roundAmount,
  sameAmount,
  type Service,
} from '@sales-proposal/core';

export type Offering = 'required' | 'preselected' | 'optional' | 'group';

export function offeringOf(line: Line): Offering {
  if (line.required) return 'required';
  if (line.groupName) return 'group';
  return line.preselected ? 'preselected' : 'optional';
}

const hasRange = (line: Line) => line.minQuantity !== null || line.maxQuantity !== null;

/** The quantities that the provider may set. A range binds only where the client may change the quantity. */
export const providerRange = (line: Line) =>
  hasRange(line) && !line.quantityFixed ? quantityRange(line) : { min: 1, max: LIMITS.quantity };

/** With no range, a required line is fixed and any other is free. Crossing over spells out which this one was. */
function withRequired(line: Line, required: boolean): Line {
  if (required === line.required || line.quantityFixed || hasRange(line)) return { ...line, required };
  return required ? { ...line, required, minQuantity: 1 } : { ...line, required, quantityFixed: true };
}

export const offerLine = (lines: Line[], id: string, as: Exclude<Offering, 'group'>) =>
  lines.map((line) =>
    line.id === id
      ? { ...withRequired(line, as === 'required'), preselected: as !== 'optional', groupName: null }
      : line,
  );

export const changeLine = (lines: Line[], id: string, changes: Partial<Line>) =>
  lines.map((line) => (line.id === id ? { ...line, ...changes } : line));

export const insertLine = (lines: Line[], line: Line, index: number) => [
  ...lines.slice(0, index),
  line,
  ...lines.slice(index),
];

export const withoutLine = (lines: Line[], id: string) => lines.filter((line) => line.id !== id);

export function moveLine(lines: Line[], id: string, index: number) {
  const moved = lines.find((line) => line.id === id);
  return moved ? insertLine(withoutLine(lines, id), moved, index) : lines;
}

export const groupNames = (lines: Line[]) => [...new Set(lines.flatMap((line) => groupOf(line) ?? []))];

/** Puts a line in a choose-one group, matching an existing name loosely. A group's first line is its default. */
export function joinGroup(lines: Line[], id: string, name: string) {
  if (lines.some((line) => line.id === id && groupOf(line) === name)) return lines;
  const existing = groupNames(withoutLine(lines, id)).find((group) => fold(group) === fold(name));
  return changeLine(offerLine(lines, id, existing ? 'optional' : 'preselected'), id, {
    groupName: existing ?? name,
  });
}

export const makeGroupDefault = (lines: Line[], { id, groupName }: Line) =>
  lines.map((line) => (groupOf(line) === groupName ? { ...line, preselected: line.id === id } : line));

/** Price lists write one unit in many ways: "por persona", "x persona", "p/p". */
const unitOf = ({ unitLabel }: Line) =>
  fold(unitLabel ?? '')
    .replace(/^(p\/?p|pax)$/, 'persona')
    .replace(/^((por|per|x) |p?\/ ?)|s$/g, '');

/** The lines in the same unit as this one that have another quantity. */
export function sameUnitLines(lines: Line[], line: Line) {
  const unit = unitOf(line);
  return unit ? lines.filter((other) => other.quantity !== line.quantity && unitOf(other) === unit) : [];
}

/** The lines whose service has another price in the catalogue today, each with that price. Overrides stay. */
export function outdatedPrices(lines: Line[], services: Service[], currency: string) {
  const prices = new Map(services.map((service) => [service.id, roundAmount(service.unitPrice, currency)]));
  return lines.flatMap((line) => {
    const today = prices.get(line.serviceId ?? '');
    return today && !line.priceOverridden && !sameAmount(today, line.unitPrice) ? [{ line, today }] : [];
  });
}

interface Listing {
  lineIds: string[];
  services: Service[];
  /** The services that have a line. */
  used: ReadonlySet<string | null>;
  /** By service, the line that stands in its place. */
  inPlace: ReadonlyMap<string, string>;
}

/** The rows of the Services step, each a line's id or an unticked service. Lines with no place stand on top. */
export function servicesRows({ lineIds, services, used, inPlace }: Listing) {
  const unplaced = new Set(lineIds);
  const below = services.flatMap((service): (Service | string)[] => {
    if (!used.has(service.id)) return [service];
    const lineId = inPlace.get(service.id);
    return lineId && unplaced.delete(lineId) ? [lineId] : [];
  });
  return [...unplaced, ...below];
}
