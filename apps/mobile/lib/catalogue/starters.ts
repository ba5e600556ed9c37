import type { Locale } from '@sales-proposal/core';
import { t } from 'i18next';
import { inLanguage } from '@/locales/pair';
import { STARTER_SERVICES } from '@/locales/starter-services';

export type Trade = keyof typeof STARTER_SERVICES;
export const TRADES = Object.keys(STARTER_SERVICES) as Trade[];

export const starterServices = (locale: Locale) =>
  TRADES.flatMap((trade) =>
    STARTER_SERVICES[trade].map(([unit, name, description], index) => ({
      key: `${trade}${index}`,
      trade,
      name: inLanguage(name, locale),
      description: inLanguage(description, locale),
      unitLabel: t(`units.${unit}`, { lng: locale }),
    })),
  );
