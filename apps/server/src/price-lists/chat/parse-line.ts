import { withoutTaxWords } from '../rows/tax';
import { STARTING_FROM, takeUnit, takeUnitAfterPrice } from '../rows/wording';
import { EVIDENCE, findFigures } from './figures';
import { plainLine } from './plain-line';

export interface ChatLine {
  name: string;
  /** The price as it was written, or nothing. */
  price: string;
  unit: string;
  description: string;
  doubt?: 'row_several_prices' | 'row_price_unsure';
}

// Lines whose numbers are a phone, an account or a date.
const NOT_AN_OFFER =
  /^(tel|tel[eé]fono|cel|celular|whats(app)?|phone|informes|contacto|clabe|cuenta|fecha|date|vigencia|v[aá]lid[oa]?s?)\b|\b(lista|list|precios|prices|tarifas|rates|paquetes|cat[aá]logo|temporada)\b.*\b20\d\d\b/i;
// Words that lead from the name to its price.
const LEAD_IN = /(\(| (a|en|de|por|entre|at|for|between) |[ ,|]([Pp]recio|[Cc]osto?|[Pp]rice):? ?)$/;
const SENTENCE_BEFORE =
  /\b(con|son|es|hasta|(mayor|menor)(es)? (a|de)|m[aá]s de|ahorra\w*|with|is|over|under|save|up to) (s[oó]lo |only |just )?$/i;
const SENTENCE_AFTER = /^ (de|del|menos|m[aá]s(?! i\.?v\.?a)|off|less|more|to)(?!\p{L})/iu;
const JOINERS = ' :=|,;–—-';

function trimJoiners(text: string): string {
  const characters = [...text];
  const isKept = (character: string) => !JOINERS.includes(character);
  return characters.slice(characters.findIndex(isKept), characters.findLastIndex(isKept) + 1).join('');
}

/** Reads what follows a price: its unit, then any other words. */
function readTail(tail: string, isNamed: boolean): { unit: string; words: string } {
  const unwrap = (text: string) => trimJoiners(text.replace(/^[).]+/, '')).replace(/^\(([^()]*)\)\.?$/, '$1');
  const { unit, rest } = (isNamed ? takeUnitAfterPrice : takeUnit)(unwrap(withoutTaxWords(tail)));
  return { unit, words: unwrap(rest) };
}

function isUnsure(before: string, figure: string, after: string, evidence: number): boolean {
  const mayBeMinus = /(^| )[-−]$/.test(before);
  // "$4 500", "$4, 500", "$500/600", "$500 o 600", "$800 a 2 mil", and "$45OO" typed with letters.
  const mayRunOn =
    /\d \d/.test(figure) || /^[.,]? \d{3}(?! ?\p{L})|^([-–]| ?\/ ?| (or?|a|to) )\d|^[Oo]+\b/u.test(after);
  // With nothing to set it apart, the 10 of "Mesa para 10" and the 2027 of "Bodas 2027" may belong to the name.
  const mayBeName =
    evidence === EVIDENCE.endsLine &&
    (/^(\d\d?|20[2-4]\d)$/.test(figure) || /(\d|\b(para|for|de|hasta)) $/i.test(before));
  const mayBeGrouped = /\d $/.test(before) && /^\d{3}(?!\d)/.test(figure);
  // "2 mil 800" is 2,800, and "3 x $50" is the price of three.
  const mayBePart = /\b(mil|\d+ ?(k|mil|x|×|por|for)) $/i.test(before);
  // In "Reserva con $500" and "$200 de descuento" the figure belongs to a sentence, not to a service.
  const isInSentence = SENTENCE_BEFORE.test(before) || SENTENCE_AFTER.test(after);
  return (
    isInSentence ||
    mayBePart ||
    evidence === EVIDENCE.amidWords ||
    mayBeMinus ||
    mayRunOn ||
    mayBeName ||
    mayBeGrouped
  );
}

/** Takes a line such as "• *Barra libre* $260 por persona, 5 horas" apart. */
export function parseChatLine(text: string): ChatLine {
  const line = plainLine(text);
  const figures = findFigures(line);
  const needed = NOT_AN_OFFER.test(line) ? EVIDENCE.currency : EVIDENCE.amidWords;
  const strongest = Math.max(needed, ...figures.map(({ evidence }) => evidence));
  const [figure, rival] = figures.filter(({ evidence }) => evidence === strongest);
  if (!figure) return { name: trimJoiners(line), price: '', unit: '', description: '' };

  const [before, written, after] = [
    line.slice(0, figure.start),
    line.slice(figure.start, figure.end),
    line.slice(figure.end),
  ];
  const starting = STARTING_FROM.exec(before)?.[1];
  const name = trimJoiners(before.replace(STARTING_FROM, '').replace(LEAD_IN, ''));
  const price = starting ? `${starting} ${written}` : written;
  if (rival) return { name, price, unit: '', description: '', doubt: 'row_several_prices' };

  const { unit, words } = readTail(after, name !== '');
  return {
    // The price may come first: "$900 mesero".
    ...(name ? { name, description: words } : { name: words, description: '' }),
    price,
    unit,
    ...(isUnsure(before, written, after, figure.evidence) && { doubt: 'row_price_unsure' }),
  };
}
