import { readFile } from 'node:fs/promises';
import { PASSWORD } from '@sales-proposal/server/testing';
import { expect, test as base } from './server';

/** The provider's hands and eyes. It finds controls by their accessible names, and counts its taps. */
export function appOn(page, serverUrl) {
  const byRole = (role) => (name) => page.getByRole(role, { name, exact: true });
  const app = {
    page,
    taps: 0,
    button: byRole('button'),
    field: byRole('textbox'),
    radio: byRole('radio'),
    checkbox: byRole('checkbox'),
    heading: byRole('heading'),
    sheet: () => page.getByRole('dialog').last(),
    text: (text) =>
      page
        .getByText(text, { exact: true })
        .filter({ visible: true })
        .and(page.locator(':not([aria-hidden="true"] *)')),
    sees: (text) => expect(app.text(text).first()).toBeVisible(),

    async tap(control) {
      app.taps++;
      await (control.click ? control : app.button(control).last()).click();
    },
    openTab: (name) => app.tap(byRole('tab')(name)),
    flip: (name) => app.tap(page.getByRole('switch', { name })),
    choose: (group, option) =>
      app.tap(
        page.getByRole('radiogroup', { name: group }).getByRole('radio', { name: option, exact: true }),
      ),
    async fill(values) {
      for (const [name, value] of Object.entries(values)) await app.field(name).fill(value);
    },
    async expectError(name, message) {
      await expect(app.field(name)).toHaveAccessibleDescription(message);
      await expect(app.field(name)).toHaveAttribute('aria-invalid', 'true');
    },
    async fromMenu(menu, item) {
      await app.tap(menu);
      await app.tap(app.sheet().getByText(item, { exact: true }));
    },
    async giveFile(control, name, mimeType, buffer) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap(control)]);
      await chooser.setFiles({ name, mimeType, buffer: Buffer.from(buffer) });
    },
    async download(start) {
      const [download] = await Promise.all([page.waitForEvent('download'), start()]);
      return readFile(await download.path(), 'utf8');
    },
    clipboard: () => page.evaluate(() => navigator.clipboard.readText()),
    notifications: () => page.evaluate(() => window.raised.map(({ title }) => title)),

    /** Opens the app already signed in, and waits for its first sync. */
    async openAs({ token, providerId, email }) {
      await page.goto(`${serverUrl}/health`);
      await page.evaluate((session) => localStorage.setItem('session', JSON.stringify(session)), {
        token,
        providerId,
        email,
      });
      await page.goto(`${serverUrl}/app`);
      await expect(page.getByRole('tablist')).toBeVisible();
    },
    /** Closes the app without warning and opens it again. */
    async reopen(path = '') {
      await page.goto('about:blank');
      await page.goto(`${serverUrl}/app${path}`);
    },
    async authenticate(how, email) {
      await app.tap(how);
      await app.fill({ 'E-mail': email, Password: PASSWORD });
      await app.tap(how);
    },
    async goOffline() {
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      await page.context().setOffline(true);
    },
    goOnline: () => page.context().setOffline(false),

    async startProposal(client = 'Hacienda Norte', title = 'Garden wedding') {
      await app.tap('New proposal');
      await app.fill({ 'Client name': client });
      await app.tap('Describe the project');
      await app.fill({ Title: title });
      await app.tap('Choose services');
    },
    async tickServices(...names) {
      for (const name of names) await app.tap(page.getByRole('checkbox', { name, checked: false }));
    },
    line: byRole('group'),
    /** Shows a line's controls, unless they already show. */
    async openLine(name) {
      const row = app.line(name).locator('[aria-expanded]');
      if ((await row.getAttribute('aria-expanded')) === 'false') await app.tap(row);
    },
    async lineMenu(name, item) {
      await app.openLine(name);
      await app.fromMenu(app.line(name).getByRole('button', { name: /^(Actions for|Acciones de) / }), item);
    },
    editLine: (name) => app.lineMenu(name, 'Edit line'),
    async finishProposal() {
      await app.tap(/^Review /);
      await app.tap(/^(Finish|Update) /);
      await expect(app.button('Copy link')).toBeVisible();
    },
    async copyLink() {
      await app.tap('Copy link');
      await app.sees(/^Link copied/);
      return app.clipboard();
    },
  };
  return app;
}

/** Records the notifications that the app raises, and still raises them. */
function recordNotifications() {
  window.raised = [];
  window.Notification = class extends Notification {
    constructor(...parameters) {
      super(...parameters);
      window.raised.push(this);
    }
  };
}

export const test = base.extend({
  permissions: [['clipboard-read', 'clipboard-write', 'notifications'], { option: true }],
  app: async ({ page, server }, use) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.stack));
    await page.addInitScript(recordNotifications);
    await use(appOn(page, server.url));
    expect(crashes).toEqual([]);
  },
  /** A private browser, with nothing of the provider's in it. */
  client: async ({ browser }, use) => {
    const context = await browser.newContext();
    await use(await context.newPage());
    await context.close();
  },
});

export const CATERING = [
  {
    name: 'Three-course menu',
    unitPrice: '485',
    unitLabel: 'per guest',
    required: true,
    description: 'Con café de olla',
  },
  { name: 'Open bar', unitPrice: '260', unitLabel: 'per guest', defaultSelected: true },
  { name: 'Dessert table', unitPrice: '6500', unitLabel: 'per event', defaultSelected: true },
  { name: 'Late-night tacos', unitPrice: '95', unitLabel: 'per guest' },
];

/** Exactly these services: an import alone would tie those priced per guest to the headcount. */
export const stock = (provider, services = CATERING) =>
  provider.post('/services/import', {
    services: services.map((service) => ({ perHeads: null, ...service })),
  });

/** Waits until what the server gives for a path matches. Lists are matched by their items. */
export const onServer = (provider, path) =>
  expect.poll(() => provider.get(path).then((reply) => reply.items ?? reply), { timeout: 40_000 });

export { expect, line } from './server';
