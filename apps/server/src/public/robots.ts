import { isbot } from 'isbot';

// isbot also lists plain HTTP clients, but a program that reports events through the API means them.
const PREVIEW_OR_CRAWLER = /bot|crawl|spider|preview|scan|whatsapp|facebook|meta-|google|https?:/i;

// In-app browsers append the phone's maker and carrier, which may be called anything: "FBCR/Google Fi".
const IN_APP_DETAILS = /\[FB.*|\bInstagram \d.*/;

export function isRobot(userAgent = '') {
  const browser = userAgent.replace(IN_APP_DETAILS, '');
  return PREVIEW_OR_CRAWLER.test(browser) && isbot(browser);
}
