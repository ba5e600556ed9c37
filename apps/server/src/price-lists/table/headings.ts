import { fold } from '@sales-proposal/core';
import type { Cell } from '../sheet';

const MAX_HEADING_LENGTH = 60;

/** "Precio_Unitario ($)" and "precioUnitario $" both give "precio unitario $". */
export function headingWords(cell: Cell = ''): string {
  if (typeof cell === 'number' || cell.length > MAX_HEADING_LENGTH) return '';
  return fold(cell.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'))
    .replace(/[^\p{L}\d$%]+/gu, ' ')
    .trim();
}

/** How well a heading fits a field: the points of the first pattern that matches, or none. */
const ranking = (ranks: [RegExp, number][]) => (words: string) =>
  ranks.find(([pattern]) => pattern.test(words))?.[1] ?? 0;

const THING = '(servicio|service|producto|product|concepto|articulo|item|paquete|package|platillo|trabajo)s?';

export const nameRank = ranking([
  [
    /\b(id|sku|codigo|code|clave|no|num|numero|number|tipo|type|categoria|category|precio|price|costo|cost)\b/,
    0,
  ],
  [/^(nombre|name)$/, 5],
  [new RegExp(`^((nombre( del?)?|name of) )?${THING}(( o| or)? ${THING})?( name| title)?$`), 4],
  [/^(titulo|title|menu|actividad|material|equipo)$/, 4],
  [/\b(descripcion|description)\b|^(detalle|partida)$/, 1],
  [new RegExp(`^(nombre|name|${THING})\\b`), 2],
]);

export const isPlainNameHeading = (words: string) => nameRank(words) >= 4;

const PRICE_WORD =
  /\b(precios?|prices?|pricing|costos?|costes?|costs?|tarifas?|rates?|fees?|honorarios|cuota|importe|monto|amount|(sub)?total|valor|inversion|pvp|p ?u|p unit(ario)?|unitprice|menudeo|mayoreo|retail|wholesale)\b|^(\$|mxn|usd|eur|pesos|venta|renta|publico|unitario)$/;
const LINE_TOTAL = /\b((sub)?total|importe|amount|monto|extended)\b/;
const PER_UNIT = /\b(unit|unitario|unitprice|p ?u|c u|each)\b/;

export const isLineTotalHeading = (words: string) => LINE_TOTAL.test(words) && !PER_UNIT.test(words);

const kindOfPrice = ranking([
  [
    /%|\b(date|fecha|(tax|vat|exchange) (rate|amount)|(importe|monto) (del? )?iva|lista de precios|price list)\b/,
    0,
  ],
  [/\b(compra|purchase|proveedor|supplier|vendor|interno|compare|anterior|antes|old|was|msrp)\b/, 1],
  [
    /\b(mayoreo|mayorista|wholesale|distribuidor|minimo|minimum|promo\w*|oferta|descuento|discount\w*|rebajado)\b/,
    3,
  ],
  // "Costo" is what many Mexican providers call their price, so it loses only to a word for a selling price.
  [/\bcost[oe]?s?\b.*\b(publico|cliente|venta)\b/, 7],
  [/\bcost[oe]?s?\b.*\b(unit|unitario|por|per)\b|\bunit cost\b/, 5],
  [/\bcost[oe]?s?\b/, 4],
  // In a shop's export this is the promotion, but beside a cost it is the selling price.
  [/\bsale price\b/, 6],
  [PER_UNIT, 10],
  [/\b(venta|selling|sales|pvp)\b/, 10],
  [/^(precio|price)s?$/, 9],
  [/\b(publico|cliente|regular|normal|lista|list|menudeo|retail)\b/, 8],
  [/./, 7],
]);

export function priceRank(words: string): number {
  if (!PRICE_WORD.test(words)) return 0;
  const rank = isLineTotalHeading(words) ? Math.min(kindOfPrice(words), 2) : kindOfPrice(words);
  // Catalogue prices are before tax.
  return rank > 0 && /\b(con|with|incl\w*) (iva|tax|vat)\b|\biva incluido\b/.test(words) ? rank - 0.5 : rank;
}

export const isPlainPriceHeading = (words: string) =>
  priceRank(words) > 0 && (!words.includes(' ') || /\b(unit|unitario|por|per|venta)\b/.test(words));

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
