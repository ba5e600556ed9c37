import { dayOf, daysBetween, formatInstant, type Instant } from '@sales-proposal/core';
import { t } from 'i18next';
import { currentLocale } from './i18n';

const MINUTE_MS = 60_000;

export function formatDuration(ms: number) {
  const minutes = Math.max(1, Math.round(ms / MINUTE_MS));
  if (minutes < 60) return t('time.minutes', { count: minutes });
  const hours = Math.round(minutes / 60);
  return hours < 24 ? t('time.hours', { count: hours }) : t('time.days', { count: Math.round(hours / 24) });
}

export function formatAgo(instant: Instant, now: Instant, timeZone: string) {
  const ms = Date.parse(now) - Date.parse(instant);
  if (ms < MINUTE_MS) return t('time.justNow');
  const days = ms < 6 * 60 * MINUTE_MS ? 0 : daysBetween(dayOf(instant, timeZone), dayOf(now, timeZone));
  if (days === 1) return t('time.yesterday');
  if (days >= 7) return formatInstant(instant, timeZone, currentLocale(), days < 300 ? 'short' : 'medium');
  return t('time.ago', { duration: days === 0 ? formatDuration(ms) : t('time.days', { count: days }) });
}
