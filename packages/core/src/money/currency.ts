import withoutCents from '../reference/currencies-without-cents.json' with { type: 'json' };
import symbols from '../reference/currency-symbols.json' with { type: 'json' };

const WITHOUT_CENTS = /* @__PURE__ */ new Set(withoutCents);

/** ISO 4217's minor unit, capped at 2. */
export const currencyDigits = (currency: string) => (WITHOUT_CENTS.has(currency) ? 0 : 2);

export const currencySymbol = (currency: string) => (symbols as Record<string, string>)[currency] ?? currency;
