import { expect, line, test } from '../support/server';
import { button, draw, emailField, fillIn, nameField, onPad, pad, SIGNER, submit, thanks } from './client';

const across = (y) => [0.2, 0.5, 0.8].map((x) => [x, y]);
const near = ([x, y]) => [expect.closeTo(x * 1000, -1), expect.closeTo(y * 400, -1)];

async function drawWithFinger(page, points) {
  const touchscreen = await page.context().newCDPSession(page);
  for (const [at, point] of (await onPad(page, points)).entries())
    await touchscreen.send('Input.dispatchTouchEvent', {
      type: at ? 'touchMove' : 'touchStart',
      touchPoints: [point],
    });
  await touchscreen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

const hasInkAt = (page, point) =>
  pad(page).evaluate(
    (canvas, [x, y]) =>
      canvas.getContext('2d').getImageData(x * canvas.width, y * canvas.height, 1, 1).data[3] > 0,
    point,
  );

async function acceptedStrokes(page, send = submit) {
  const [request] = await Promise.all([page.waitForRequest('**/authorise'), send(page)]);
  await expect(thanks(page)).toBeVisible();
  return request.postDataJSON().strokes;
}

test.beforeEach(async ({ page, provider }) => {
  await page.goto((await provider.shared({ lines: [line('Menu', '1000', { quantityFixed: true })] })).url);
});

test('a signature outlasts the keyboard and a rotation, with the ink under the finger', async ({ page }) => {
  await fillIn(page);
  await drawWithFinger(page, across(0.3));
  await page.setViewportSize({ width: 390, height: 500 });
  await page.setViewportSize({ width: 844, height: 390 });
  await drawWithFinger(page, across(0.6));
  expect(await Promise.all([0.3, 0.45, 0.6].map((y) => hasInkAt(page, [0.5, y])))).toEqual([
    true,
    false,
    true,
  ]);
  expect(await acceptedStrokes(page)).toEqual([across(0.3).map(near), across(0.6).map(near)]);
});

test('touching the pad closes the keyboard and does not scroll', async ({ page }) => {
  await emailField(page).focus();
  await onPad(page, []);
  const before = await page.evaluate(() => scrollY);
  await drawWithFinger(
    page,
    [0.1, 0.5, 0.9].map((y) => [0.5, y]),
  );
  await expect(emailField(page)).not.toBeFocused();
  expect(await page.evaluate(() => scrollY)).toBe(before);
  expect(await hasInkAt(page, [0.5, 0.8])).toBe(true);
});

test('a dot alone is no signature, but is kept beside a line', async ({ page }) => {
  await fillIn(page);
  await drawWithFinger(page, [[0.9, 0.2]]);
  await submit(page);
  await expect(page.getByText('Please sign')).toBeVisible();
  await draw(page, across(0.5));
  expect(await hasInkAt(page, [0.9, 0.2])).toBe(true);
  expect(await acceptedStrokes(page)).toEqual([[near([0.9, 0.2])], across(0.5).map(near)]);
});

test('Clear empties the pad', async ({ page }) => {
  await fillIn(page);
  await draw(page, across(0.5));
  await button(page, 'Clear').click();
  expect(await hasInkAt(page, [0.5, 0.5])).toBe(false);
  await submit(page);
  await expect(page.getByText('Please sign')).toBeVisible();
});

test('a pen that runs off the pad stops at its edge', async ({ page, context }) => {
  await fillIn(page);
  const [start, end] = await onPad(
    page,
    [0.5, -0.3].map((y) => [0.5, y]),
  );
  const tablet = await context.newCDPSession(page);
  for (const [type, point] of Object.entries({ mousePressed: start, mouseMoved: end, mouseReleased: end }))
    await tablet.send('Input.dispatchMouseEvent', {
      type,
      ...point,
      button: 'left',
      clickCount: 1,
      pointerType: 'pen',
    });
  expect(await acceptedStrokes(page)).toEqual([[near([0.5, 0.5]), near([0.5, 0])]]);
});

for (const name of ['林美 Núñez', 'Ñíñí '.repeat(16).trim()]) {
  test(`the keyboard alone signs as ${name.slice(0, 9)}`, async ({ page }) => {
    async function tabTo(target) {
      await expect(async () => {
        await page.keyboard.press('Tab');
        expect(await target.evaluate((element) => element === document.activeElement)).toBe(true);
      }).toPass({ intervals: [0], timeout: 15_000 });
    }
    await tabTo(page.getByLabel('Full name'));
    await page.keyboard.insertText(name);
    await tabTo(emailField(page));
    await page.keyboard.type(SIGNER.email);
    await tabTo(button(page, 'Use my typed name'));
    await page.keyboard.press('Enter');
    await expect(pad(page)).toHaveAccessibleDescription('Your signature is in the box');
    await tabTo(button(page, 'Authorise'));
    const strokes = await acceptedStrokes(page, () => page.keyboard.press('Enter'));
    expect(strokes.length).toBeGreaterThan(4);
  });
}

test('an attempt to scroll from the pad is no signature', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await fillIn(page);
  for (const end of [-0.2, 0.1]) {
    await drawWithFinger(page, [
      [0.5, 0.9],
      [0.5, 0.5],
      [0.54, end],
    ]);
    expect(await hasInkAt(page, [0.5, 0.7])).toBe(end > 0);
    await submit(page);
    await expect(page.getByText('Please sign')).toBeVisible();
  }
  await drawWithFinger(page, across(0.5));
  expect(await acceptedStrokes(page)).toHaveLength(2);
});

test('a typed signature follows a corrected name', async ({ page }) => {
  const ink = () => pad(page).evaluate((canvas) => canvas.toDataURL());
  await fillIn(page);
  await button(page, 'Use my typed name').click();
  const right = await ink();
  await nameField(page).fill('Hacinda Nrote');
  await button(page, 'Use my typed name').click();
  expect(await ink()).not.toBe(right);
  await nameField(page).fill(SIGNER.name);
  expect(await ink()).toBe(right);
});
