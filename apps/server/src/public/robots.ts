import { isbot } from 'isbot';

// isbot also lists plain HTTP clients, but a program that reports events through the API means them.
const PREVIEW_OR_CRAWLER = /bot|crawl|spider|preview|scan|whatsapp|facebook|meta-|google|https?:/i;

export const isRobot = (userAgent = '') => PREVIEW_OR_CRAWLER.test(userAgent) && isbot(userAgent);
