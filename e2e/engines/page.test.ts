import { uploadPhoto } from '../page/images';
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

  test('a typed quantity replaces the old one, and a slip never becomes another number', async ({
    engine,
    provider,
  }) => {
    const proposal = await provider.shared({
      lines: [line('Chairs', '10', { quantity: 60, minQuantity: 50, maxQuantity: 200 })],
    });
    const page = clientPage(engine);
    await page.open(proposal.url);
    await page.fillInForm();
    for (const slip of ['40', '2.50', '62,5']) {
      await page.typeQuantity(0, slip);
      await expect.poll(page.text).toContain('from 50 to 200');
      await page.submit();
      expect(await page.quantity(0)).toBe(slip);
      expect(await page.total()).toBe('$696.00');
    }
    for (const [typed, total] of [
      ['80', '$928.00'],
      ['105', '$1,218.00'],
    ]) {
      await page.typeQuantity(0, typed);
      await expect.poll(page.total).toBe(total);
      expect(await page.quantity(0)).toBe(typed);
    }
    await page.submit();
    await expect.poll(page.text).toContain('Thank you');
    expect((await provider.reload(proposal)).authorisation.totalAtSigning).toBe('1218.00');
  });

  test('a double tap does not sign a raised price, and a later tap does', async ({ engine, provider }) => {
    const proposal = await provider.shared();
    const page = clientPage(engine);
    await page.open(proposal.url);
    await page.fillInForm();
    const [menu, bar] = proposal.lines;
    await provider.put(`/proposals/${proposal.id}`, {
      ...proposal,
      lines: [{ ...menu, unitPrice: '2000' }, bar],
    });
    await page.submitTwice();
    await expect.poll(page.total).toBe('$2,900.00');
    await page.untilReady();
    expect((await provider.reload(proposal)).authorisation).toBeNull();

    await page.submit();
    await expect.poll(page.text).toContain('Thank you');
    expect((await provider.reload(proposal)).authorisation.totalAtSigning).toBe('2900.00');
  });

  test('after Back, the ticks, the total and what is signed agree', async ({ engine, provider }) => {
    const proposal = await provider.shared({
      lines: [line('Menu', '1000'), line('Bar', '500'), line('Cake', '200', { preselected: false })],
    });
    const page = clientPage(engine);
    await page.open(proposal.url);
    await page.toggle(1);
    await page.toggle(2);
    await page.leaveAndGoBack();
    await expect.poll(page.total).toBe('$1,392.00');
    await page.fillInForm();
    expect(await page.ticks()).toEqual([true, false, true]);
    await page.submit();
    await expect.poll(page.text).toContain('Thank you');
    expect((await provider.reload(proposal)).authorisation.totalAtSigning).toBe('1392.00');
  });

  test('the headcount and an emptied group outlast Back, and photos open', async ({ engine, provider }) => {
    const photoIds = [await uploadPhoto(provider, 'red'), await uploadPhoto(provider, 'blue')];
    const proposal = await provider.shared({
      taxRate: null,
      headcount: { label: 'Guests', value: 100, min: 50, max: 200 },
      lines: [
        line('Menu', '10', { perHeads: 1, photoIds }),
        line('DJ', '9000', { groupName: 'Music', groupAllowsNone: true }),
      ],
    });
    const page = clientPage(engine);
    await page.open(proposal.url);
    await page.typeHeadcount('120');
    await page.chooseNone();
    await expect.poll(page.total).toBe('$1,200.00');

    await page.openPhotos();
    await page.nextPhoto();
    await expect.poll(page.shownPhoto).toBe('Photo 2 of 2');
    await page.closePhotos();
    await expect.poll(page.shownPhoto).toBeNull();

    await page.leaveAndGoBack();
    await expect
      .poll(async () => [await page.headcount(), await page.hasNone(), await page.total()])
      .toEqual(['120', true, '$1,200.00']);
  });

  test('a client asks for a change', async ({ engine, provider }) => {
    const proposal = await provider.shared();
    const page = clientPage(engine);
    await page.open(proposal.url);
    await page.askForChange('No bar');
    await expect.poll(page.text).toContain('has your message');
    expect((await provider.reload(proposal)).lastReply).toMatchObject({ kind: 'change', message: 'No bar' });
  });

  test('Back brings no form back on a cancelled proposal', async ({ engine, provider }) => {
    const proposal = await provider.shared();
    const page = clientPage(engine);
    await page.open(proposal.url);
    await page.leaveAndGoBack(() => provider.post(`/proposals/${proposal.id}/cancel`));
    await expect.poll(page.text).toContain('This proposal is no longer available');
    expect(await page.canSign()).toBe(false);
  });
});
