import { expect, it } from 'vitest';
import { serverForFile } from '../testing/use-server';

const server = await serverForFile();

it('has no acceptance rate until something is sent', async () => {
  const provider = await server.signUp();
  await provider.post(`/proposals/${(await provider.draft()).id}/cancel`);
  expect(await provider.get('/dashboard')).toMatchObject({
    acceptanceRate: null,
    statuses: { cancelled: { count: 1 } },
  });
});

it('counts by status, follows expiry and never adds one currency to another', async () => {
  const provider = await server.signUp();
  await provider.draft();
  await provider.shared();
  await provider.shared({ currency: 'USD', taxRate: null });
  await server.visit(await provider.shared()).sign();

  expect(await provider.get('/dashboard')).toMatchObject({
    currency: 'MXN',
    acceptanceRate: 1 / 3,
    statuses: {
      draft: { count: 1 },
      sent: { count: 2, total: '1740.00' },
      viewed: { count: 0, total: '0.00' },
      authorised: { count: 1, total: '1740.00' },
    },
    otherCurrencies: [{ currency: 'USD', statuses: { sent: { count: 1, total: '1500.00' } } }],
  });
  server.clock.advanceDays(17);
  expect(await provider.get('/dashboard')).toMatchObject({
    acceptanceRate: 1 / 3,
    statuses: { expired: { count: 3 }, authorised: { count: 1 } },
  });
});
