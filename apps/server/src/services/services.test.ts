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
    lineage: expect.any(Object),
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

  it('tells one name apart by its category, or by its id', async () => {
    const provider = await server.signUp();
    const dj = (fields) => ({ name: 'DJ', unitPrice: '1', ...fields });
    await provider.post('/services', dj({ category: 'XV' }));
    await provider.post('/services', dj());
    const last = await provider.post('/services', dj());
    const services = [
      dj({ category: 'Bodas', unitPrice: '2' }),
      dj({ category: 'xv', unitPrice: '3' }),
      dj({ id: last.id, unitPrice: '4' }),
      dj({ category: 'Bautizos', unitPrice: '5' }),
    ];
    expect(await provider.post('/services/import', { services })).toEqual({ created: 1, updated: 3 });
    expect(
      (await provider.get('/services')).items.map(({ category, unitPrice }) => [category, unitPrice]),
    ).toEqual([
      ['xv', '3.00'],
      ['Bodas', '2.00'],
      [null, '4.00'],
      ['Bautizos', '5.00'],
    ]);

    await provider.delete(`/services/${last.id}`);
    expect(await provider.send('POST', '/services/import', { services })).toMatchObject({ status: 409 });
  });

  it('is undone whole, but for what was edited since', async () => {
    const provider = await server.signUp();
    const menu = await provider.post('/services', { name: 'Menú', unitPrice: '485', archived: true });
    const bar = await provider.post('/services', { name: 'Bar', unitPrice: '260' });
    const changes = [
      {
        id: menu.id,
        before: { unitPrice: '485', archived: true },
        after: { name: 'Menú', unitPrice: '500', archived: false },
      },
      { id: bar.id, before: { unitPrice: '260' }, after: { name: 'Bar', unitPrice: '280' } },
      { id: crypto.randomUUID(), before: null, after: { name: 'DJ', unitPrice: '4500' } },
      { id: crypto.randomUUID(), before: null, after: { name: 'Carpa', unitPrice: '900' } },
    ];
    await provider.post('/services/import', { services: changes.map(({ id, after }) => ({ id, ...after })) });
    await provider.put(`/services/${bar.id}`, { unitPrice: '300' });
    await provider.put(`/services/${changes[3].id}`, { description: 'Blanca' });
    const { cursor } = await provider.get('/changes');

    expect(await provider.post('/services/import/undo', { changes })).toEqual({
      removed: 1,
      restored: 1,
      kept: 2,
    });
    expect((await provider.get('/services')).items).toMatchObject([
      { ...menu, lineage: {} },
      { unitPrice: '300.00' },
      { name: 'Carpa' },
    ]);
    expect(await provider.get(`/changes?since=${cursor}`)).toMatchObject({
      services: [{ ...menu, lineage: {} }],
      deleted: [{ id: changes[2].id }],
    });
    expect(await provider.post('/services/import/undo', { changes })).toEqual({
      removed: 0,
      restored: 0,
      kept: 2,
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
    expect((await provider.get('/changes?limit=600')).remaining).toBe(20);
    expect(new Set(pages.flatMap((page) => page.services.map((service) => service.name)))).toEqual(
      new Set(names),
    );
  });
});

it('ties a new service that is priced by the person to the headcount, and leaves every stated rule alone', async () => {
  const provider = await server.signUp();
  await provider.post('/services', { name: 'Untied', unitPrice: '1', unitLabel: 'por persona' });
  const rows = [
    ...['p/p', 'P.P.', 'por persona', 'x persona', 'persona', 'per guest', 'pax'].map((unitLabel) => ({
      name: unitLabel,
      unitLabel,
    })),
    ...['50 personas', 'por hora', 'c/u'].map((unitLabel) => ({ name: unitLabel, unitLabel })),
    { name: 'Exported', unitLabel: 'por persona', perHeads: null },
    { name: 'Fixed', unitLabel: 'por persona', quantityFixed: true },
  ].map((row) => ({ ...row, id: randomUUID(), unitPrice: '100' }));
  await provider.post('/services/import', {
    services: [...rows, { name: 'Untied', unitPrice: '2', unitLabel: 'p/p' }],
  });

  const tied = (await provider.get('/services')).items.filter(({ perHeads }) => perHeads === 1);
  expect(tied.map(({ id }) => id)).toEqual(rows.slice(0, 7).map(({ id }) => id));
  const changes = rows.map(({ id, ...after }) => ({ id, before: null, after }));
  expect(await provider.post('/services/import/undo', { changes })).toMatchObject({ removed: 12, kept: 0 });
});
