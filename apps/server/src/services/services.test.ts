import { randomUUID } from 'node:crypto';
import { serviceSchema } from '@sales-proposal/core';
import { describe, expect, it } from 'vitest';
import { serverForFile } from '../testing/use-server';

const server = await serverForFile();

it('adds, changes and deletes a service, and a deletion wins', async () => {
  const provider = await server.signUp();
  const input = { id: randomUUID(), name: 'Photo session', unitPrice: '2500', unitLabel: 'per hour' };
  const service = await provider.post('/services', input);
  expect(serviceSchema.strict().parse(service)).toMatchObject({ unitPrice: '2500.00', archived: false });
  await provider.post('/services', input);
  expect((await provider.get('/services')).items).toEqual([service]);

  expect(await provider.put(`/services/${service.id}`, { archived: true })).toEqual({
    ...service,
    archived: true,
  });
  await provider.delete(`/services/${service.id}`);
  expect(await provider.send('PUT', `/services/${service.id}`, { name: 'Back' })).toMatchObject({
    status: 404,
    body: { code: 'deleted' },
  });
  expect(await provider.send('POST', '/services', input)).toMatchObject({
    status: 409,
    body: { code: 'deleted' },
  });
});

it.each([
  { name: '' },
  { unitPrice: '-1' },
  { unitPrice: '1.005' },
  { unitPrice: '1e3' },
  { unitPrice: '1000000000' },
  { description: 'x'.repeat(501) },
])('refuses a service with %j', async (fields) => {
  const { status, body } = await (
    await server.signUp()
  ).send('POST', '/services', { name: 'Menu', unitPrice: '1', ...fields });
  expect([status, Object.keys(body.fields)]).toEqual([400, Object.keys(fields)]);
});

describe('an import', () => {
  it('updates services of the same name and keeps what it does not mention', async () => {
    const provider = await server.signUp();
    const menu = await provider.post('/services', {
      name: 'Menú',
      unitPrice: '485',
      description: 'Three courses',
      required: true,
    });
    const services = [
      { name: 'MENU', unitPrice: '500' },
      { name: 'Bar', unitPrice: '260' },
    ];
    expect(await provider.post('/services/import', { services })).toEqual({ created: 1, updated: 1 });
    expect(await provider.get(`/services/${menu.id}`)).toMatchObject({
      unitPrice: '500.00',
      description: 'Three courses',
      required: true,
    });
  });

  it('stores nothing when a name repeats', async () => {
    const provider = await server.signUp();
    const { body } = await provider.send('POST', '/services/import', {
      services: ['Bar', 'DJ', 'bar'].map((name) => ({ name, unitPrice: '1' })),
    });
    expect(body.fields).toEqual({ 'services.2.name': 'The same name appears twice' });
    expect((await provider.get('/services')).items).toEqual([]);
  });

  it('comes back whole and in order through the paged list and the paged feed', async () => {
    const provider = await server.signUp();
    const names = Array.from({ length: 620 }, (_, index) => `Service ${index}`);
    await provider.post('/services/import', { services: names.map((name) => ({ name, unitPrice: '1' })) });

    const listed = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await provider.get(`/services?cursor=${cursor}`);
      listed.push(...page.items.map((service) => service.name));
      cursor = page.nextCursor;
    }
    expect(listed).toEqual(names);

    const pages = [await provider.get('/changes')];
    while (pages.at(-1).remaining > 0)
      pages.push(await provider.get(`/changes?since=${pages.at(-1).cursor}`));
    expect(pages.map((page) => page.remaining)).toEqual([370, 120, 0]);
    expect(new Set(pages.flatMap((page) => page.services.map((service) => service.name)))).toEqual(
      new Set(names),
    );
  });
});
