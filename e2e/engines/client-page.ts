import { expect } from '../support/server';
import type { Browser } from './browser';

/** All that these tests know of the page's markup. */
const line = (index) => `[data-line="${index}"]`;
const SELECTORS = {
  tick: (index) => `${line(index)} .tick`,
  quantity: (index) => `${line(index)} .stepper input`,
  ticks: '[data-line] .tick',
  headcount: '[data-headcount] input',
  none: '.none .tick',
  photo: '.photo',
  shownPhoto: 'dialog [aria-live]',
  nextPhoto: 'dialog [aria-label^=Next]',
  closePhotos: 'dialog [aria-label=Close]',
  total: '[data-total]',
  name: '#signerName',
  email: '#signerEmail',
  pad: 'canvas',
  submit: 'form [type=submit]',
  readySubmit: 'form [type=submit]:not([aria-disabled])',
  changes: 'form .callout',
  openReply: '[data-reply]',
  askForChange: '.sheet [value=change]',
  message: '#message',
  send: '.sheet [type=submit]',
};
const MIDDLE = [[0.5, 0.5]];
const SQUIGGLE = [
  [0.1, 0.5],
  [0.3, 0.25],
  [0.6, 0.6],
];

/** The client's page, worked with real mouse and key events. Lines go by their position. */
export function clientPage(browser: Browser) {
  const read = (selector, property) =>
    browser.evaluate((css, name) => document.querySelector(css)?.[name] ?? null, selector, property);

  /** Scrolls to an element, and turns fractions of it into places on the screen. */
  async function pointsOn(selector, fractions = MIDDLE) {
    await expect.poll(() => read(selector, 'isConnected'), { message: selector }).toBe(true);
    const box = await browser.evaluate((css) => {
      const element = document.querySelector(css);
      element.scrollIntoView({ block: 'center', behavior: 'instant' });
      return element.getBoundingClientRect().toJSON();
    }, selector);
    return fractions.map(([x, y]) => ({
      x: Math.round(box.x + x * box.width),
      y: Math.round(box.y + y * box.height),
    }));
  }

  const tap = async (selector) => browser.drag(await pointsOn(selector));
  async function typeInto(selector, text) {
    await tap(selector);
    await browser.type(text);
  }

  /** Retried as a whole, since a script that runs while the page is being swapped fails. */
  const untilAt = (url) =>
    expect(async () =>
      expect(await browser.evaluate(() => [location.href, document.readyState])).toEqual([url, 'complete']),
    ).toPass();

  return {
    open: (url) => browser.open(url),
    text: () => read('body', 'innerText'),
    total: () => read(SELECTORS.total, 'textContent'),
    quantity: (index) => read(SELECTORS.quantity(index), 'value'),
    canSign: async () => Boolean(await read(SELECTORS.submit, 'isConnected')),
    ticks: () =>
      browser.evaluate(
        (css) => [...document.querySelectorAll(css)].map((box) => box.checked),
        SELECTORS.ticks,
      ),

    toggle: (index) => tap(SELECTORS.tick(index)),
    /** Comes to the field from another one, types, and leaves it. */
    async typeQuantity(index, text) {
      await tap(SELECTORS.name);
      await typeInto(SELECTORS.quantity(index), text);
      await tap(SELECTORS.name);
    },
    headcount: () => read(SELECTORS.headcount, 'value'),
    typeHeadcount: (text) => typeInto(SELECTORS.headcount, text),
    hasNone: () => read(SELECTORS.none, 'checked'),
    chooseNone: () => tap(SELECTORS.none),
    openPhotos: () => tap(SELECTORS.photo),
    nextPhoto: () => tap(SELECTORS.nextPhoto),
    closePhotos: () => tap(SELECTORS.closePhotos),
    shownPhoto: () => read(SELECTORS.shownPhoto, 'textContent'),
    async askForChange(text) {
      await tap(SELECTORS.openReply);
      await tap(SELECTORS.askForChange);
      await typeInto(SELECTORS.message, text);
      await tap(SELECTORS.send);
    },
    async fillInForm() {
      await typeInto(SELECTORS.name, 'Hacienda Norte');
      await typeInto(SELECTORS.email, 'firma@example.com');
      await browser.drag(await pointsOn(SELECTORS.pad, SQUIGGLE));
    },
    submit: () => tap(SELECTORS.readySubmit),
    /** The second tap comes the instant that changes are shown, the worst moment, however slow the machine is. */
    async submitTwice() {
      await browser.evaluate(
        (changes, submit) => {
          new MutationObserver((_, observer) => {
            if (!document.querySelector(changes)) return;
            observer.disconnect();
            document.querySelector(submit).click();
          }).observe(document.body, { childList: true, subtree: true });
        },
        SELECTORS.changes,
        SELECTORS.submit,
      );
      await tap(SELECTORS.readySubmit);
    },
    untilReady: () => pointsOn(SELECTORS.readySubmit),

    /** Leaves for another page of the server, and comes back once `meanwhile` is done. */
    async leaveAndGoBack(meanwhile = async () => {}) {
      const url = await browser.evaluate(() => location.href);
      const elsewhere = new URL('/', url).href;
      await browser.leaveFor(elsewhere);
      await untilAt(elsewhere);
      await meanwhile();
      await browser.back();
      await untilAt(url);
    },
  };
}
