import {
  fold,
  inLanguage,
  type Line,
  lineFromService,
  type Locale,
  type Offer,
  type Service,
  settleOffer,
  templateOf,
} from '@sales-proposal/core';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { STARTER_CATEGORIES, STARTER_SERVICES, type StarterRules } from '@/locales/starter-services';
import { STARTER_TEMPLATES } from '@/locales/starter-templates';

export type Trade = keyof typeof STARTER_SERVICES;
export const TRADES = Object.keys(STARTER_SERVICES) as Trade[];

export const starterServices = (locale: Locale) =>
  TRADES.flatMap((trade) =>
    STARTER_SERVICES[trade].map(([unit, name, description, given], index) => {
      const rules: StarterRules = given;
      return {
        key: `${trade}${index}`,
        trade,
        name: inLanguage(name, locale),
        description: inLanguage(description, locale),
        unitLabel: t(`units.${unit}`, { lng: locale }),
        category: inLanguage(STARTER_CATEGORIES[rules.category], locale),
        perHeads: rules.perHeads ?? null,
        rules,
      };
    }),
  );

const isPackage = ({ as }: StarterRules) => as === 'package' || as === 'recommended';

/** `groupName` is null where the provider offers only one of the packages, which is then simply required. */
function offered(line: Line, rules: StarterRules, groupName: string | null): Line {
  const { as, measure } = rules;
  const isRecommended = as === 'recommended';
  return {
    ...line,
    ...(isPackage(rules) && groupName
      ? { required: false, groupName, preselected: isRecommended, recommended: isRecommended }
      : { required: as === 'required' || isPackage(rules), preselected: as !== 'optional' }),
    ...(measure && { measure: { amount: measure, rate: line.unitPrice }, perHeads: null, minQuantity: null }),
  };
}

/** A trade's template, made of those of its starters that the catalogue holds. `blank` brings the brand's settings. */
export function starterTemplate(trade: Trade, blank: Offer, services: Service[]) {
  const { locale, currency } = blank;
  const { name, packages, headcount, pricing } = STARTER_TEMPLATES[trade];
  const held = starterServices(locale).flatMap((starter) => {
    const service = services.find((each) => !each.archived && fold(each.name) === fold(starter.name));
    return service && starter.trade === trade ? { service, rules: starter.rules } : [];
  });
  const hasChoice = held.filter(({ rules }) => isPackage(rules)).length > 1;
  const groupName = packages && hasChoice ? inLanguage(packages, locale) : null;
  const lines = held.map(({ service, rules }) =>
    offered(lineFromService(service, randomUUID(), currency), rules, groupName),
  );
  const counted = headcount && lines.some(({ perHeads }) => perHeads);
  const offer = settleOffer({
    ...blank,
    ...pricing,
    headcount: counted ? { ...headcount, label: inLanguage(headcount.label, locale) } : null,
    // Left open, so that the template follows the brand's.
    notes: null,
    terms: null,
    lines,
  });
  return templateOf(offer, inLanguage(name, locale));
}
