import { fold } from '@sales-proposal/core';
import type { Cell } from '../sheet';

const MAX_HEADING_LENGTH = 60;

/** "Precio_Unitario ($)" and "precioUnitario $" both give "precio unitario $". */
export function headingWords(cell: Cell = ''): string {
  if (typeof cell === 'number') return String(cell);
  if (cell.length > MAX_HEADING_LENGTH) return '';
  return fold(cell.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'))
    .replace(/[^\p{L}\d$%]+/gu, ' ')
    .trim();
}

/** How well a heading fits a field: the points of the first pattern that matches, or none. */
const ranking = (ranks: [RegExp, number][]) => (words: string) =>
  ranks.find(([pattern]) => pattern.test(words))?.[1] ?? 0;

const THING =
  '(servicio|service|producto|product|concepto|articulo|item|paquete|package|platillo|trabajo|tratamiento)s?';

export const nameRank = ranking([
  [
    /\b(id|sku|codigo|code|clave|no|num|numero|number|tipo|type|categoria|category|precio|price|costo|cost)\b/,
    0,
  ],
  [/^(nombre|name)$/, 5],
  [new RegExp(`^((nombre( del?)?|name of) )?${THING}(( o| or)? ${THING})?( name| title)?$`), 4],
  [/^(titulo|title|menu|actividad|material|equipo)$/, 4],
  [/\b(descripcion|description|descrip)\b|^(detalle|partida)$/, 1],
  [new RegExp(`^(nombre|name|${THING})\\b`), 2],
]);

export const isPlainNameHeading = (words: string) => nameRank(words) >= 4;

const PRICE_WORD =
  /\b(precios?|prices?|pricing|costos?|costes?|costs?|tarifas?|rates?|fees?|honorarios|cuota|importe|monto|amount|(sub)?total|valor|inversion|pvp|p ?u|p unit(ario)?|p (venta|publico|lista)|unitprice|menudeo|mayoreo|retail|wholesale)\b|^(\$|mxn|usd|eur|pesos|publico|unitario|compra|(con|sin|mas) iva|(venta|renta|alquiler|rental)( (por|per|x) \w+| diaria| mensual)?|(por|per) (persona|person|hora|hour|dia|day|pieza|evento))$/;
const FIGURES_ABOUT_PRICES =
  /%|\b(date|fecha|(tax|vat|exchange) (rate|amount)|(importe|monto|total) (del? )?(iva|piezas|unidades|horas)|tipo de cambio|ganancia|utilidad|margen|margin|profit|markup|diferencia|aumento|incremento)\b/;
const OTHER_FIGURES =
  /\b(cantidad|cant|quantity|qty|unidades|units|piezas|pzas?|stock|existencias?|inventario|inventory|disponibles?|id|sku|codigo|code|clave|cod|ref|referencia|ean|upc|barcode|folio|no|num|numero|number|item|partida|orden|order|position|peso|weight|grams|kg|largo|ancho|alto|length|width|height|volumen|medidas?|tamano|talla|size|duracion|duration|tiempo|time|minutos|minutes|min|horas|hours|dias|days|personas|invitados|pax|guests|capacidad|capacity|minim[oa]|minimum|maxim[oa]|ano|year|iva|tax|vat|impuestos?|descuento|discount|comision|calorias|calories|rating|activo|active|published|telefono|phone)\b/;
const PER_UNIT = /\b(unit|unitario|unitprice|p ?u|c u|each)\b/;

/**
 * What a heading says of the figures under it. `cost` is also what many Mexican providers call their only price,
 * `special` is for some buyers or dates only, and `bygone` is never what a client pays today.
 */
export type FigureKind = 'price' | 'cost' | 'special' | 'total' | 'purchase' | 'bygone' | 'other' | 'unknown';

const KINDS_OF_PRICE: [RegExp, FigureKind][] = [
  [/\b(compare|anterior|antes(?! del? (iva|imp))|viejo|old|previous|was|msrp)\b/, 'bygone'],
  [/\b(compra|purchase|proveedor|supplier|vendor|interno|adquisicion)\b/, 'purchase'],
  [
    /\b(mayoreo|mayorista|wholesale|distribuidor|minimo|minimum|promo\w*|oferta|descuento|discount\w*|rebajado)\b/,
    'special',
  ],
  [/\b(publico|cliente|venta)\b/, 'price'],
];

export function figureKind(words: string): FigureKind {
  if (FIGURES_ABOUT_PRICES.test(words)) return 'other';
  // "50 personas" and "4 horas" head prices, where "Personas" and "Horas" head counts.
  if (!PRICE_WORD.test(words))
    return OTHER_FIGURES.test(words) && !/(^| )\d+( |$)/.test(words) ? 'other' : 'unknown';
  const kind = KINDS_OF_PRICE.find(([pattern]) => pattern.test(words))?.[1];
  if (kind && kind !== 'price') return kind;
  if (/\b((sub)?total|importe|amount|monto|extended)\b/.test(words) && !PER_UNIT.test(words)) return 'total';
  return kind ?? (/\bcost[oe]?s?\b/.test(words) ? 'cost' : 'price');
}

export const isPriceKind = (kind: FigureKind) => kind !== 'other' && kind !== 'unknown';

export const isPriceHeading = (words: string) =>
  isPriceKind(figureKind(words)) && !/\b(lista de precios|price list)\b/.test(words);

export const isPlainPriceHeading = (words: string) =>
  isPriceHeading(words) &&
  (!words.includes(' ') || /\b(unit|unitario|por|per|venta|iva|20\d\d)\b/.test(words));

export const isProfitHeading = (words: string) =>
  /\b(ganancia|utilidad|margen|margin|profit|markup)\b/.test(words);

export const unitRank = ranking([
  [/^(unidad|unit)( de (medida|venta|cobro)| of measure| label| type)?$|^(u ?m|uom|udm|unid|und|ud)$/, 2],
  [/^(medida|presentacion|por|per|se cobra por|cobro)$/, 1],
]);

export const descriptionRank = ranking([
  [/\b(seo|sat|meta|familia|categoria|category|purchase)\b/, 0],
  [/^(descripcion corta|short description)$/, 4],
  [/^(descripcion|description)$/, 3],
  [/\b(descripcion|description)\b|^(desc|detalles?|details?|(que )?incluye|includes)$/, 2],
  [/^(notas?|notes?|observaciones|comentarios|comments)$/, 1],
]);

export const isQuantityHeading = (words: string) =>
  /^(cantidad|cant|quantity|qty|unidades|units|piezas)$/.test(words);

export const isCurrencyHeading = (words: string) => /^(moneda|divisa|currency)$/.test(words);

export const isCategoryHeading = (words: string) =>
  /^((product )?categor(ia|y|ias|ies)( del? (producto|servicio))?|familia|rubro|seccion|section|grupo|group|departamento)$/.test(
    words,
  );

export const isMinimumHeading = (words: string) =>
  /^((cantidad|pedido|compra) minim[oa]|minim[oa]( de (personas|piezas|invitados))?|min(imum)? (quantity|qty|order)|minimum)$/.test(
    words,
  );

/** These count what one price covers, so "50" under "Personas" reads as "50 personas". */
export const isCountHeading = (words: string) =>
  /^((no|num|numero) (de )?)?(personas|invitados|comensales|pax|guests|people|horas|hours|minutos|minutes|dias|days)$/.test(
    words,
  );

export const isSizeHeading = (words: string) =>
  isCountHeading(words) ||
  /^(medidas?|tamano|talla|size|presentacion|capacidad|capacity|duracion|duration|variante?|modalidad|option1 value)$/.test(
    words,
  );

export const isCodeHeading = (words: string) =>
  /\b(sku|codigo|code|clave|cod|ref|referencia|modelo|model)\b/.test(words);

/** Words about a service that are not its name. */
export const isAttributeHeading = (words: string) =>
  unitRank(words) > 0 ||
  descriptionRank(words) > 0 ||
  isCategoryHeading(words) ||
  isSizeHeading(words) ||
  isCurrencyHeading(words) ||
  /\b(proveedor|supplier|vendor|marca|brand|tipo|type|color|estado|status)\b/.test(words);

/** "Paquete" and "Equipo" may head a column or name a service. These words only head. */
export const namesNoService = (words: string) =>
  isCountHeading(words) ||
  /^(servicios|services|productos?|products?|conceptos?|nombre|name|paquetes|packages|items?|articulos?)$/.test(
    words,
  );
