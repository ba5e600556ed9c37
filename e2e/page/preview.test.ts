import { fromFlat, publicProposal } from '@sales-proposal/core';
import { renderPreviewPage } from '@sales-proposal/page';
import { expect, test } from '../support/server';
import { button, nameField, tick, total, watchFaults } from './client';

test('the preview works offline in a sandbox, and saves, signs and opens nothing', async ({
  page,
  context,
  provider,
}) => {
  const title = '</script><b>Garden</b> wedding';
  const brand = await provider.put('/provider', { contactPhone: '+52 442 123 4567' });
  const html = renderPreviewPage({
    brand,
    proposal: publicProposal(fromFlat(await provider.draft({ title, notes: 'See example.com' }))),
  });
  const faults = watchFaults(page);
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  await context.setOffline(true);
  await page.setContent('<iframe sandbox="allow-scripts" width="360" height="600"></iframe>');
  await page.locator('iframe').evaluate((frame, srcdoc) => void (frame.srcdoc = srcdoc), html);

  const preview = page.frameLocator('iframe');
  await tick(preview, 'Bar').uncheck();
  await button(preview, 'Increase Menu').click();
  await expect(total(preview)).toHaveText('$2,320.00');
  await preview.getByRole('link', { name: 'Authorise' }).click();
  await expect(preview.getByText('This is a preview')).toBeInViewport();
  await expect(nameField(preview)).toBeDisabled();
  await expect(button(preview, 'Authorise')).toBeDisabled();
  await preview.getByText('WhatsApp').click();
  await preview.getByRole('link', { name: 'example.com' }).click();

  await expect(preview.getByRole('heading', { level: 1 })).toHaveText(title);
  expect([...requests, ...faults]).toEqual([]);
});
