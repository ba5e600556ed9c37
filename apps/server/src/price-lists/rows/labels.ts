// Words that stand where a service's name would, and name something else.
import { fold } from '@sales-proposal/core';
import { statedTax } from './tax';

const TOTAL =
  /^(sub[ -]?|gran |grand |importe |costo |precio |suma )?total(es|s)?( (general|neto|final|a pagar|due|(con|sin|mas) iva|mxn|usd)| (de|del|of|for) .*)?$|^suma?$|^sub[ -]?total\b/;
const TAX = /^(i\.?v\.?a\.?|vat|(sales )?tax|impuestos?)( ?\(?[\d.,]+ ?%\)?)?$/;
const PAYMENT =
  /\b(anticipo|para reservar|\d+ (pagos|mensualidades|payments)|(se )?apart(a|as|an|ar|e|o|amos|ado|alo|ala)|(down ?payment|retainer))\b|^((un|el|a|the|security|refundable) )?(deposito|deposit|enganche|saldo|balance|descuento|discount)($| (de|del|en|por|para|of|to|due|is|required|reembolsable)\b(?! (agua|gas|basura|water)))|\b(compra|pedido|consumo|orden) minim[oa]\b|\bminimum (order|spend)\b/;
const DETAIL =
  /^(tel(efono)?\.?|cel(ular)?|phone|whatsapp|fax|c\.? ?p\.?|zip|rfc|cuenta|clabe|folio|fecha|date|vigencia|actualizado|updated|pagina|page|ano|year|tipo de cambio|t\.? ?c\.?|exchange rate|dolar|margen|margin|utilidad|ganancia|factor|capacidad|capacity|duracion|duration|horas|hours|(no\.? de |numero de )?(invitados|personas)|guests|cantidad|quantity|(precios?|prices?|costos?|costs?)( (normal|regular|anterior|actual|especial|promo\w*|oferta|de lista))?|antes|ahora|was|now)$/;

const label = (text: string) => fold(text).replace(/ ?:$|(?: ?:)? · .*/, '');

/** Why a name is no service's: it sums others up, or gives a term of payment or a fact about the list. */
export function whyNoService(name: string): 'row_total' | 'row_terms' | undefined {
  const words = label(name);
  if (TOTAL.test(words) || TAX.test(words)) return 'row_total';
  return DETAIL.test(words) || PAYMENT.test(words.replace(/\(.*/, '')) ? 'row_terms' : undefined;
}

/** "Precios 2027" and "Todo más IVA" speak of the list, so they are neither services nor categories. */
export const speaksOfList = (text: string) =>
  /\b(precios|tarifas|costos|prices|price list|rates|costs)\b/i.test(text) || statedTax(text) !== undefined;

export const isCapitals = (text: string) =>
  /\p{Lu}{2}/u.test(text) && !/\p{Ll}{2}/u.test(text.replace(/\(.*/, ''));
