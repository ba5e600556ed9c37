import { fold } from './fold';

/** Price lists write one unit in many ways: "por persona", "x persona", "p/p". */
export const plainUnit = (unitLabel?: string | null) =>
  fold(unitLabel ?? '')
    .replace(/^(p[/.]?p\.?|(por |per |x )?pax)$/, 'persona')
    .replace(/^((por|per|x|el|la|cada|an?) |p?\/ ?)|s$/g, '');

export const isPerPerson = (unitLabel?: string | null) =>
  /^(persona|person|invitado|guest|comensal|head|cabeza)$/.test(plainUnit(unitLabel));

/** An imported service that is priced by the person follows the headcount, unless its row gives a rule for the quantity. */
export const isTiedWhenAdded = (row: { unitLabel?: string | null; quantityFixed?: boolean }) =>
  isPerPerson(row.unitLabel) && row.quantityFixed === undefined;
