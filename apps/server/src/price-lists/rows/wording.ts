// The words that people put around a price, in a cell or in a chat line.

const EACH = String.raw`c\/u|cada un[oa]|p\/p|p\.p\.?|pp|each|ea|apiece|hourly|daily`;
const PER = String.raw`(?:por|per|x|cada|la|el|an?) |p?\/ ?`;
const MEASURE = String.raw`(?:\d{1,4} ?)?(?:(?:square|sq\.?|linear) )?\p{L}{1,20}[23²³]?`;
const QUALIFIER = String.raw`(?: (?:extra|adicional|cuadrados?|c[uú]bicos?|lineal(?:es)?))?`;
// After an article only these are units: "$500 la hora", but not "$500 el sábado".
const COMMON_MEASURE =
  /^(hora|hr|d[ií]a|noche|mes|persona|invitado|pax|pieza|pza|pz|unidad|evento|turno|paquete|juego|rebanada|porci[oó]n|ml|lt|kilo|kg|litro|metro|m[2²3³]|docena|ciento|orden|charola|hour|day|night|month|person|guest|head|piece|unit|event|dozen|pound)s?(?![\p{L}\d])/iu;

const LEADING_UNIT = new RegExp(String.raw`^(?:${EACH}|(${PER})(${MEASURE}${QUALIFIER}))(?![\p{L}\d])`, 'iu');

export const STARTING_FROM = /(?<!\p{L})(desde|a partir de|from|starting (?:at|from)):? ?$/iu;

export const RANGE_JOINER = /^ ?(?:[-–—~]|a|to|hasta) ?$/i;

/** Splits "por persona, mínimo 50" into the unit and the rest. */
export function takeUnit(text: string): { unit: string; rest: string } {
  const [phrase, per = '', measure = ''] = LEADING_UNIT.exec(text) ?? [];
  if (!phrase || (/^(la|el|an?) /i.test(per) && !COMMON_MEASURE.test(measure)))
    return { unit: '', rest: text };
  return { unit: per.includes('/') ? measure : phrase, rest: text.slice(phrase.length).trim() };
}

/** Like `takeUnit`, but right after a price a measure alone is a unit too: "$35 pza", though not "$900 hora extra". */
export function takeUnitAfterPrice(text: string): { unit: string; rest: string } {
  const [measure] = COMMON_MEASURE.exec(text) ?? [];
  const rest = text.slice(measure?.length).replace(/^\./, '').trim();
  const standsAlone =
    measure && !/s$/i.test(measure.replace(/^mes$/i, '')) && /^($|[(,;–—-]|m[ií]n)/i.test(rest);
  return standsAlone ? { unit: measure, rest } : takeUnit(text);
}

/** "4 horas" and "hasta 100 personas" say how much of something, and name nothing. */
export function isAmountOnly(text: string): boolean {
  const measure = /^(?:(?:hasta|para|de|up to|for) )?\d+(?: ?(?:a|to|-) ?\d+)? ?(\p{L}+)\.?$/iu.exec(
    text,
  )?.[1];
  return measure !== undefined && COMMON_MEASURE.test(measure);
}

export const startsWithMeasure = (text: string) => COMMON_MEASURE.test(text);

export function looksLikeUnit(text: string): boolean {
  return text !== '' && (takeUnit(text).rest === '' || COMMON_MEASURE.exec(text)?.[0] === text);
}
