import { inLanguage, type Locale } from '@sales-proposal/core/locale';
import { ACCOUNT_TEXTS } from './account';
import { BRAND_TEXTS } from './brand';
import { CATALOGUE_TEXTS } from './catalogue';
import { COMMON_TEXTS } from './common';
import { DASHBOARD_TEXTS } from './dashboard';
import { DEAL_TEXTS } from './deal';
import { IMAGE_TEXTS } from './images';
import { IMPORT_TEXTS } from './import';
import type { Pairs } from './pair';
import { PROPOSAL_TEXTS } from './proposal';
import { REVIEW_TEXTS } from './review';
import { SERVICES_TEXTS } from './services';
import { SYNC_TEXTS } from './sync';
import { WIZARD_TEXTS } from './wizard';

export const ALL_TEXTS = {
  ...COMMON_TEXTS,
  ...ACCOUNT_TEXTS,
  ...BRAND_TEXTS,
  ...CATALOGUE_TEXTS,
  ...IMAGE_TEXTS,
  ...IMPORT_TEXTS,
  ...WIZARD_TEXTS,
  ...REVIEW_TEXTS,
  ...SERVICES_TEXTS,
  ...PROPOSAL_TEXTS,
  ...DEAL_TEXTS,
  ...DASHBOARD_TEXTS,
  ...SYNC_TEXTS,
};

export type Texts = { [Group in keyof typeof ALL_TEXTS]: Record<keyof (typeof ALL_TEXTS)[Group], string> };

// Not es-toolkit's, which would join the browser's first script whole.
const mapValues = <From, To>(record: Record<string, From>, change: (value: From) => To) =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, change(value)]));

/** i18next would also fill a "{{title}}" that a user typed into a name, so blanks start with what nobody can type. */
export const BLANK_START = '\0{{';

export const textsIn = (locale: Locale) =>
  mapValues(ALL_TEXTS as Pairs, (group) =>
    mapValues(group, (pair) => inLanguage(pair, locale).replace(/{{/g, BLANK_START)),
  );
