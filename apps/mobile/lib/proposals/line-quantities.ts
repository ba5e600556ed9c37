import {
  type Headcount,
  isPerPerson,
  LIMITS,
  type Line,
  listedPriceOf,
  plainUnit,
  quantityRange,
} from '@sales-proposal/core';

export const hasRange = (line: Line) => line.minQuantity !== null || line.maxQuantity !== null;

/** The quantities that the provider may set. A range binds only where the client may change the quantity. */
export const providerRange = (line: Line) =>
  hasRange(line) && !line.quantityFixed ? quantityRange(line) : { min: 1, max: LIMITS.quantity };

const unitOf = ({ unitLabel }: Line) => plainUnit(unitLabel);

/** The counted lines in the same unit as this one that have another quantity. */
export function sameUnitLines(lines: Line[], line: Line) {
  const unit = unitOf(line);
  return lines.filter(
    (other) =>
      unit && !other.measure && !other.perHeads && other.quantity !== line.quantity && unitOf(other) === unit,
  );
}

/** Priced by the person, yet counted for only one. */
export const isForOnePerson = (line: Line) =>
  isPerPerson(line.unitLabel) && line.quantity === 1 && !line.perHeads && !line.measure;

export const withMeasure = (line: Line, amount: string): Line => ({
  ...line,
  measure: { amount, rate: listedPriceOf(line) },
  perHeads: null,
  minQuantity: null,
  maxQuantity: null,
});

const LENGTH_AREA_OR_VOLUME =
  /^((m|mt|ft|yd)[23²³]|m|mt|sq\.? ?(m|ft)|(square |cubic |linear )?(metre|meter|foot)|metro( \w+)?)$/;

/** Metres are measured, not counted, unless the service has a rule for its quantity. */
export const measuredIfDue = (line: Line) =>
  LENGTH_AREA_OR_VOLUME.test(unitOf(line)) && !line.perHeads && !hasRange(line)
    ? withMeasure(line, '1')
    : line;

/** Without the headcount, a line stays at the quantity that it had reached. */
export const untied = (line: Line): Line =>
  line.perHeads
    ? { ...line, perHeads: null, quantityFixed: true, minQuantity: null, maxQuantity: null }
    : line;

/** The values that the provider may type. Until the client has a range, there is no bound. */
export const headcountRange = (headcount: Headcount | null) =>
  headcount && headcount.min < headcount.max
    ? { min: headcount.min, max: headcount.max }
    : { min: 1, max: LIMITS.quantity };

export const withHeads = (headcount: Headcount | null, value: number, label: string): Headcount =>
  headcount && headcount.min < headcount.max
    ? { ...headcount, value }
    : { label: headcount?.label ?? label, value, min: value, max: value };
