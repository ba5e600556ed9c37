import puppeteer from 'puppeteer-core';
import { findFirefox } from '../../scripts/lib/engines';
import type { Browser } from './browser';

/** Puppeteer's profile switches off updates and telemetry. Without names or a proxy, nothing else can call out. */
const LOOPBACK_ONLY = { 'network.dns.disabled': true, 'network.proxy.type': 0, 'network.trr.mode': 5 };

/** Firefox speaks WebDriver BiDi itself, so it needs no driver program. */
export async function launchFirefox(): Promise<Browser> {
  const firefox = await puppeteer.launch({
    browser: 'firefox',
    executablePath: findFirefox(),
    extraPrefsFirefox: LOOPBACK_ONLY,
    defaultViewport: { width: 390, height: 844 },
    timeout: 0,
  });
  let [page] = await firefox.pages();

  return {
    // In a new tab, since Puppeteer loses track of loading in one that has gone Back.
    async open(url) {
      const earlier = page;
      page = await firefox.newPage();
      await earlier.close();
      await page.goto(url, { timeout: 0 });
    },
    leaveFor: (url) => page.evaluate((to) => void setTimeout(() => location.assign(to)), url),
    back: () => page.evaluate(() => void setTimeout(() => history.back())),
    evaluate: (script, ...values) => page.evaluate(script, ...values),
    async drag([first, ...rest]) {
      await page.mouse.move(first.x, first.y);
      await page.mouse.down();
      for (const { x, y } of rest) await page.mouse.move(x, y);
      await page.mouse.up();
    },
    type: (text) => page.keyboard.type(text),
    close: () => firefox.close(),
  };
}
