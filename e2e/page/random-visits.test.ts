import { SEEDED } from '@sales-proposal/core/testing';
import fc from 'fast-check';
import { expect, line, test } from '../support/server';
import { button, fillIn, quantity, thanks, total } from './client';

const VISITS = 8;
const LINES = [
  line('Menu', '485', { required: true, quantity: 60, minQuantity: 50, maxQuantity: 200 }),
  line('Bar', '260.50'),
  line('Cake', '900', { preselected: false }),
  line('DJ', '9000', { groupName: 'Music' }),
  line('Band', '24000', { groupName: 'Music', preselected: false }),
  line('Tables', '350', { perHeads: 10 }),
  line('Floor', '0', { unitLabel: 'm²', measure: { amount: '12.5', rate: '380' } }),
  line('Candles', '45', { groupName: 'Lights', groupAllowsNone: true, perHeads: 4 }),
  line('Lanterns', '700', { groupName: 'Lights', preselected: false }),
];
const HEADCOUNT = { label: 'Guests', value: 100, min: 50, max: 200 };

const name = fc.constantFrom(...LINES.map((each) => each.nameSnapshot));
const anyNumber = fc.oneof(name, fc.constant(HEADCOUNT.label));
const stepOf = (action, fields = {}) => fc.record({ action: fc.constant(action), ...fields });
const anyStep = fc.oneof(
  stepOf('tick', { name: fc.oneof({ arbitrary: name, weight: 4 }, fc.constant('None of these')) }),
  stepOf('step', { name: anyNumber, way: fc.constantFrom('Increase', 'Decrease') }),
  stepOf('type', { name: anyNumber, text: fc.constantFrom('105', '80', '40', '2.50', '2,5', '0', '201') }),
  stepOf('reload'),
  stepOf('back'),
  stepOf('pause'),
  stepOf('recount', { value: fc.constantFrom(75, 121) }),
  stepOf('edit', {
    name,
    change: fc.constantFrom(
      { unitPrice: '1234.56' },
      { quantity: 75 },
      { preselected: true },
      { unitLabel: 'each' },
    ),
  }),
);

/** What a person would read off the screen. The script's own state plays no part. */
const readScreen = (page) =>
  page.evaluate(() => ({
    total: document.querySelector('[data-total]').textContent.replace(/[$,]/g, ''),
    headcount: Number(document.querySelector('[data-headcount] input').value),
    lines: [...document.querySelectorAll('[data-line]')]
      .filter((row) => row.querySelector('.tick').checked)
      .map((row) => {
        const [, written = 1] = / (\d+) ×/.exec(row.querySelector('.line-price').textContent) ?? [];
        const count = row.querySelector('[role=spinbutton]')?.value ?? written;
        return `${row.querySelector('.line-name').textContent} × ${count}`;
      }),
  }));

function actionsFor({ page, server, provider, proposal }) {
  const ifShown = async (control, use) => (await control.count()) > 0 && use(control);
  /** The page may reload itself on coming back to an edited proposal. */
  async function settle() {
    const { revision } = await provider.reload(proposal);
    await page.waitForFunction(
      (wanted) =>
        document.readyState === 'complete' &&
        JSON.parse(document.getElementById('data').text).proposal.revision === wanted,
      revision,
    );
    // The page puts its controls right in a task of its own.
    await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
  }
  return {
    tick: ({ name }) => page.getByLabel(name, { exact: true }).click({ force: true }),
    step: ({ name, way }) =>
      ifShown(button(page, `${way} ${name}`), (control) => control.click({ force: true })),
    type: ({ name, text }) =>
      ifShown(quantity(page, name), async (field) => {
        await field.blur();
        await field.click({ force: true });
        await page.keyboard.type(text);
        await expect(field).toHaveValue(text);
      }),
    pause: () => page.waitForTimeout(900),
    reload: () => page.reload().then(settle),
    async back() {
      await page.goto(`${server.url}/health`);
      await page.goBack({ waitUntil: 'commit' });
      await settle();
    },
    async recount({ value }) {
      const current = await provider.reload(proposal);
      const headcount = { ...HEADCOUNT, value };
      await provider.put(`/proposals/${proposal.id}`, { ...current, headcount, status: proposal.status });
    },
    async edit({ name, change }) {
      const current = await provider.reload(proposal);
      const lines = current.lines.map((each) => (each.nameSnapshot === name ? { ...each, ...change } : each));
      await provider.put(`/proposals/${proposal.id}`, { ...current, lines, status: proposal.status });
    },
  };
}

/** An impatient second tap, which lands just as the page says that the proposal changed. */
const tapAgainOnNotice = (page) =>
  page.evaluate(() => {
    const form = document.querySelector('form');
    new MutationObserver((_changes, observer) => {
      if (!form.querySelector('.callout')) return;
      observer.disconnect();
      form.querySelector('[type=submit]').click();
    }).observe(form, { childList: true, subtree: true });
  });

/** Reads the screen and taps Authorise. */
async function confirm(page) {
  const screen = await readScreen(page);
  await button(page, /authorise/i).click();
  await expect(button(page, 'Sending')).toHaveCount(0);
  return screen;
}

test('whatever is signed is what the screen showed at the last deliberate confirmation', async ({
  page,
  server,
}) => {
  await page.setViewportSize({ width: 390, height: 2600 });

  async function visit(steps) {
    const provider = await server.signUp();
    const proposal = await provider.shared({ lines: LINES, headcount: HEADCOUNT, discountAmount: '2000' });
    const actions = actionsFor({ page, server, provider, proposal });
    await page.goto(proposal.url);
    for (const step of steps) await actions[step.action](step);
    await fillIn(page);
    await button(page, 'Use my typed name').click({ force: true });
    await tapAgainOnNotice(page);

    let screen = await confirm(page);
    // Once more for mistyped quantities, and once for the provider's edits.
    for (let again = 0; again < 2 && (await thanks(page).count()) === 0; again++) {
      for (const field of await page.locator('[role=spinbutton][aria-invalid]').elementHandles())
        await field.fill('55');
      screen = await confirm(page);
    }

    await expect(thanks(page)).toBeVisible();
    const { totalAtSigning, selectedLinesJson, agreement } = (await provider.reload(proposal)).authorisation;
    expect({
      total: totalAtSigning,
      headcount: agreement.clientHeadcount,
      lines: selectedLinesJson.map((each) => `${each.nameSnapshot} × ${each.quantity}`),
    }).toEqual(screen);
    await expect(total(page)).toHaveAttribute('data-total', screen.total);
  }

  await fc.assert(fc.asyncProperty(fc.array(anyStep, { minLength: 6, maxLength: 12 }), visit), {
    ...SEEDED,
    numRuns: VISITS,
    endOnFailure: true,
  });
});
