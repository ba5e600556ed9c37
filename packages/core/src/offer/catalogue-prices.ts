import { type Amount, sameAmount } from '../money/amount';
import { convertAmount, type Exchange } from '../money/exchange';
import type { Service } from '../records/kinds';
import { settleOffer } from './change';
import { lineFromService } from './create';
import type { Line, Offer } from './offer';

export interface Catalogue {
  currency: string;
  services: Service[];
}

type Money = Pick<Offer, 'currency' | 'exchange'>;

/** The price that a line shares with its service. On a measured line that is the rate. */
export const listedPriceOf = (line: Line) => line.measure?.rate ?? line.unitPrice;

const withListedPrice = (line: Line, price: Amount): Line =>
  line.measure ? { ...line, measure: { ...line.measure, rate: price } } : { ...line, unitPrice: price };

/** A service's price and cost in an offer's currency. Each is missing where there is none, or no rate. */
function listing(service: Service | undefined, from: string, { currency, exchange }: Money) {
  const converted = (amount: Amount | null | undefined) =>
    amount ? convertAmount(amount, from, currency, exchange) : undefined;
  return { price: converted(service?.unitPrice), cost: converted(service?.unitCost) };
}

function listingsIn({ currency, services }: Catalogue) {
  const byId = new Map<string | null, Service>(services.map((service) => [service.id, service]));
  return (line: Line, money: Money) => listing(byId.get(line.serviceId), currency, money);
}

/** A new line for a service, or nothing where the offer is in another currency and has no rate for it. */
export function lineAtCataloguePrice(service: Service, id: string, catalogueCurrency: string, offer: Money) {
  const { price, cost = null } = listing(service, catalogueCurrency, offer);
  return price === undefined
    ? undefined
    : lineFromService({ ...service, unitPrice: price, unitCost: cost }, id, offer.currency);
}

/** The offer at the catalogue's prices and costs of today. Lines whose price the provider chose stay. */
export function atTodaysPrices(offer: Offer, catalogue: Catalogue): Offer {
  const listed = listingsIn(catalogue);
  const lines = offer.lines.map((line) => {
    const { price, cost = line.unitCost } = listed(line, offer);
    return price && !line.priceOverridden ? { ...withListedPrice(line, price), unitCost: cost } : line;
  });
  return settleOffer({ ...offer, lines });
}

/**
 * The offer in a currency, or at a corrected rate. Amounts that came from the catalogue are taken from it again,
 * so that roundings do not pile up.
 */
export function inCurrency(offer: Offer, currency: string, exchange: Exchange, catalogue: Catalogue): Offer {
  const listed = listingsIn(catalogue);
  function convert(amount: Amount, listedBefore?: Amount, listedAfter?: Amount) {
    if (listedBefore && listedAfter && sameAmount(amount, listedBefore)) return listedAfter;
    const converted = convertAmount(amount, offer.currency, currency, exchange);
    if (converted === undefined)
      throw new Error(`The rate is not between ${offer.currency} and ${currency}.`);
    return converted;
  }

  return settleOffer({
    ...offer,
    currency,
    exchange: currency === catalogue.currency ? null : exchange,
    discountAmount: offer.discountAmount && convert(offer.discountAmount),
    lines: offer.lines.map((line) => {
      const [before, after] = [listed(line, offer), listed(line, { currency, exchange })];
      return {
        ...withListedPrice(line, convert(listedPriceOf(line), before.price, after.price)),
        unitCost: line.unitCost && convert(line.unitCost, before.cost, after.cost),
      };
    }),
  });
}
