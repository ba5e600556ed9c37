import { readPdf } from '../../apps/server/src/testing/pdf-text';
import { expect, line, test } from '../support/server';
import {
  button,
  expectAccessibleAndContained,
  sign,
  signedPdf,
  SIGNER,
  thanks,
  tick,
  total,
  watchFaults,
} from './client';

test.use({ viewport: { width: 320, height: 568 } });

async function publish(provider, fields) {
  const { id } = await provider.post('/proposals', fields);
  return provider.post(`/proposals/${id}/share`);
}
const repriced = ({ lines: [menu, ...others] }, unitPrice) => [{ ...menu, unitPrice }, ...others];
const notice = (page) => page.getByRole('region', { name: /Version \d/ });

test('a revision says what changed since the version last opened, and the old page cannot sign', async ({
  page,
  context,
  provider,
}) => {
  const first = await provider.shared();
  const faults = watchFaults(page);
  await page.goto(first.url);
  await page.keyboard.press('Tab');
  await expect.poll(async () => (await provider.reload(first)).status).toBe('viewed');
  await expect(notice(page)).toHaveCount(0);
  const unseen = await publish(provider, { replaces: first.id, lines: repriced(first, '950') });
  const third = await publish(provider, {
    replaces: unseen.id,
    lines: repriced(first, '900'),
    versionNote: '<i>As we spoke</i>',
  });
  const changes =
    /<i>As we spoke<\/i>.*Menu: the price was \$1,000\.00 and is now \$900\.00.*The total was \$1,740\.00 and is now \$1,624\.00/;

  const other = await context.newPage();
  await other.goto(first.url);
  await expect(notice(other)).toContainText(changes);
  await expectAccessibleAndContained(other);
  const told = await notice(other).textContent();
  await tick(other, 'Bar').uncheck();
  await expect.poll(async () => (await provider.reload(third)).total).toBe('1044.00');
  await other.reload();
  await expect(notice(other)).toHaveText(told);
  await other.close();

  await sign(page);
  await expect(page.getByRole('alert')).toContainText(changes);
  await expect(page.getByRole('banner')).toContainText('Proposal 0001 · Version 3');
  expect((await provider.reload(third)).authorisation).toBeNull();
  await button(page, 'Confirm').click();
  await expect(page.getByRole('main')).toContainText('0001 · Version 3');
  expect((await provider.reload(third)).authorisation.totalAtSigning).toBe('1624.00');
  expect((await provider.reload(first)).authorisation).toBeNull();
  expect(faults).toEqual([]);
});

test("an amendment follows the client's choices against what was signed, and only the signer's PDF is signed", async ({
  page,
  browser,
  server,
  provider,
}) => {
  const first = await provider.shared();
  await server.visit(first).sign();
  const amendment = await publish(provider, {
    amends: first.id,
    lines: [...first.lines, line('Cake', '200'), line('Band', '900', { preselected: false })],
  });
  await page.goto(amendment.url);
  await expect(notice(page).getByRole('listitem')).toHaveText(['New service: Cake, for $200.00']);
  await expect(notice(page)).toContainText(
    'You signed for $1,740.00. The total is now $1,972.00 (+$232.00).',
  );
  await expectAccessibleAndContained(page);

  await tick(page, 'Bar').uncheck();
  await expect(page.locator('form')).toContainText('Bar: no longer in your selection');
  await expect(page.locator('form')).toContainText('The total is now $1,392.00 (−$348.00).');
  await expect(page.getByText(/^−\$348\.00/)).toHaveCSS('white-space', 'nowrap');
  const open = await page.request.get(
    await page.getByRole('link', { name: 'PDF' }).evaluate((link) => link.href),
  );
  expect(open.headers()['content-type']).toBe('application/pdf');
  await sign(page);
  await expect(thanks(page)).toBeVisible();
  await expect(total(page)).toHaveText('$1,392.00');

  const stranger = await browser.newPage();
  await stranger.goto(amendment.url);
  const [own, anyones] = await Promise.all(
    [page, stranger].map(
      async (each) => (await readPdf(await signedPdf(each).evaluate((link) => link.href))).text,
    ),
  );
  expect(own).toContain(SIGNER.email);
  expect(anyones).toContain(SIGNER.name);
  expect(anyones).not.toContain(SIGNER.email);
  await stranger.goto(first.url);
  await expect(stranger.getByText('A later version was signed')).toBeVisible();
  await stranger.close();
});
