import AxeBuilder from '@axe-core/playwright';
import { expect } from '../support/server';

export const SIGNER = { name: 'Hacienda Norte', email: 'firma@example.com' };
const SQUIGGLE = [
  [0.1, 0.5],
  [0.3, 0.25],
  [0.6, 0.6],
];

export const total = (page) => page.locator('[data-total]');
export const tick = (page, name) => page.getByRole('checkbox', { name, exact: true });
export const quantity = (page, name) => page.getByRole('spinbutton', { name });
export const button = (page, name) => page.getByRole('button', { name });
export const signedPdf = (page) => page.getByRole('link', { name: /signed PDF|PDF firmado/ });
export const nameField = (page) => page.getByLabel(/^(Full name|Nombre completo)$/);
export const emailField = (page) => page.getByLabel(/^(E-mail|Correo electrónico)$/);
export const pad = (page) => page.getByRole('img', { name: /^(Signature|Firma)$/ });
export const thanks = (page) => page.getByRole('heading', { name: /^(Thank you|Gracias)/ });
export const submit = (page) => button(page, /authorise|autorizar/i).click();

/** Turns fractions of the pad into places on the screen. */
export async function onPad(page, points) {
  await pad(page).evaluate((canvas) => canvas.scrollIntoView({ block: 'nearest' }));
  const box = await pad(page).boundingBox();
  return points.map(([x, y]) => ({ x: box.x + x * box.width, y: box.y + y * box.height }));
}

export async function draw(page, points = SQUIGGLE) {
  const [first, ...rest] = await onPad(page, points);
  await page.mouse.move(first.x, first.y);
  await page.mouse.down();
  for (const { x, y } of rest) await page.mouse.move(x, y);
  await page.mouse.up();
}

export async function fillIn(page, { name = SIGNER.name, email = SIGNER.email } = {}) {
  await nameField(page).fill(name);
  await emailField(page).fill(email);
}

export async function sign(page, signer?) {
  await fillIn(page, signer);
  await draw(page);
  await submit(page);
}

/** Collects script errors and whatever the Content-Security-Policy blocks. */
export function watchFaults(page) {
  const faults = [];
  page.on('pageerror', (error) => faults.push(error.message));
  page.on(
    'console',
    (message) => /Content.Security.Policy/i.test(message.text()) && faults.push(message.text()),
  );
  return faults;
}

export async function expectAccessibleAndContained(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ rules: { 'target-size': { enabled: true } } })
    .analyze();
  expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth - innerWidth)).toBeLessThanOrEqual(0);
}
