import { fold, groupOf, type LineContent, roundAmount, sameAmount, type Service } from '@sales-proposal/core';

type Offer = 'required' | 'preselected' | 'optional' | 'group';

export function offerOf(line: LineContent): Offer {
  if (line.required) return 'required';
  if (line.groupName) return 'group';
  return line.preselected ? 'preselected' : 'optional';
}

export const flagsFor = (offer: Exclude<Offer, 'group'>) => ({
  required: offer === 'required',
  preselected: offer !== 'optional',
  groupName: null,
});

export const changeLine = (lines: LineContent[], id: string, changes: Partial<LineContent>) =>
  lines.map((line) => (line.id === id ? { ...line, ...changes } : line));

export const insertLine = (lines: LineContent[], line: LineContent, index: number) => [
  ...lines.slice(0, index),
  line,
  ...lines.slice(index),
];

export const withoutLine = (lines: LineContent[], id: string) => lines.filter((line) => line.id !== id);

export function moveLine(lines: LineContent[], id: string, index: number) {
  const moved = lines.find((line) => line.id === id);
  return moved ? insertLine(withoutLine(lines, id), moved, index) : lines;
}

export const groupNames = (lines: LineContent[]) => [
  ...new Set(lines.flatMap((line) => groupOf(line) ?? [])),
];

/** Puts a line in a choose-one group, matching an existing name loosely. A group's first line is its default. */
export function joinGroup(lines: LineContent[], id: string, name: string) {
  const existing = groupNames(withoutLine(lines, id)).find((group) => fold(group) === fold(name));
  return changeLine(lines, id, { required: false, groupName: existing ?? name, preselected: !existing });
}

export const makeGroupDefault = (lines: LineContent[], { id, groupName }: LineContent) =>
  lines.map((line) => (groupOf(line) === groupName ? { ...line, preselected: line.id === id } : line));

/** Price lists write one unit in many ways: "por persona", "x persona", "p/p". */
const unitOf = ({ unitLabel }: LineContent) =>
  fold(unitLabel ?? '')
    .replace(/^(p\/?p|pax)$/, 'persona')
    .replace(/^((por|per|x) |p?\/ ?)|s$/g, '');

/** The lines in the same unit as this one that have another quantity. */
export function sameUnitLines(lines: LineContent[], line: LineContent) {
  const unit = unitOf(line);
  return unit ? lines.filter((other) => other.quantity !== line.quantity && unitOf(other) === unit) : [];
}

/** The lines whose service has another price in the catalogue today, each with that price. */
export function outdatedPrices(lines: LineContent[], services: Service[], currency: string) {
  const prices = new Map(services.map((service) => [service.id, roundAmount(service.unitPrice, currency)]));
  return lines.flatMap((line) => {
    const today = prices.get(line.serviceId ?? '');
    return today && !sameAmount(today, line.unitPrice) ? [{ line, today }] : [];
  });
}
