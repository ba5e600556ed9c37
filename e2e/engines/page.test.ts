import { expect, line } from '../support/server';
import { inEachEngine } from './browser';
import { clientPage } from './client-page';

inEachEngine((test) => {
  test('a client chooses and signs', async ({ engine, provider }) => {
    const proposal = await provider.shared({
      lines: [line('Menu', '1000'), line('Bar', '500'), line('Cake', '200', { preselected: false })],
    });
    const page = clientPage(engine);
    await page.open(proposal.url);
    await page.toggle(1);
    await page.toggle(2);
    await expect.poll(page.total).toBe('$1,392.00');
    await page.fillInForm();
    await page.submit();

    await expect.poll(page.text).toContain('Thank you, Hacienda Norte');
    expect((await provider.reload(proposal)).authorisation).toMatchObject({
      signerEmail: 'firma@example.com',
      totalAtSigning: '1392.00',
    });
  });
});
