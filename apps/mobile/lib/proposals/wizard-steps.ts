import {
  offerProblems,
  describeFields,
  type Instant,
  type Offer,
  offerSchema,
  sharingProblems,
} from '@sales-proposal/core';
import { findKey } from 'es-toolkit';
import { currentLocale } from '@/lib/i18n';
import { linePath, type Typing } from './typing';

export const STEPS = ['client', 'project', 'services', 'review'] as const;
export type StepName = (typeof STEPS)[number];

// The zone is not typed here, and a phone's engine may not know every valid name.
const typedOfferSchema = offerSchema.omit({ timeZone: true });

/** Review's sheets, each with the fields that it holds. */
const SETTINGS = {
  discount: /^discount/,
  service: /^service(Rate|Label)/,
  tax: /^tax/,
  withholdings: /^withholdings/,
  payments: /^(depositRate|instalments)/,
};
export type Setting = keyof typeof SETTINGS;

export const settingOf = (field: string) => findKey(SETTINGS, (fields) => fields.test(field));

/** The step that shows a field, given its path, such as `title` or a `linePath`. */
export function stepOf(field: string) {
  if (field.startsWith('client')) return STEPS.indexOf('client');
  if (/^(lines|headcount)/.test(field)) return STEPS.indexOf('services');
  return STEPS.indexOf(settingOf(field) || field === 'versionNote' ? 'review' : 'project');
}

/** A message for each field that stands between this offer and a client, by the same rules as the server's. */
export function findProblems(offer: Offer, { mistyped }: Typing, now: Instant) {
  const byPosition = describeFields(
    { ...sharingProblems(offer, now), ...offerProblems(offer) },
    currentLocale(),
  );
  for (const issue of typedOfferSchema.safeParse(offer).error?.issues ?? [])
    byPosition[issue.path.join('.')] = issue.message;

  const problems: Record<string, string> = {};
  for (const [path, message] of Object.entries(byPosition)) {
    const [list, position, field] = path.split('.');
    const line = list === 'lines' && offer.lines[Number(position)];
    problems[line && field ? linePath(line.id, field) : path] = message;
  }
  for (const [path, entry] of Object.entries(mistyped)) if (entry) problems[path] = entry.message;
  return problems;
}
