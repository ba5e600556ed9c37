import { randomUUID } from 'node:crypto';
import { DEFAULT_BRAND, LINE_DEFAULTS, templateOf } from '@sales-proposal/core';
import { aLine, anOffer } from '@sales-proposal/core/testing';
import { expect, test } from 'vitest';
import { readRecords } from '@/lib/database/records';
import { writeSetting } from '@/lib/database/settings';
import { readTyping } from '@/lib/database/wizards';
import { aService, serverWithPhones } from '@/testing/sync/setup';
import { templateStart } from './templates';

const server = await serverWithPhones();

test('a template is there before any sync, reaches another phone, and is renamed and deleted from either', async () => {
  const { account, phone } = await server.provider();
  const other = await server.syncedPhone(account);
  const templatesOn = (each) => each.read((sql) => readRecords(sql, 'template', account.providerId));
  const [id, content] = [randomUUID(), templateOf(anOffer({ serviceRate: '0.1' }), 'Wedding')];
  await phone.change('template', 'create', id, content);
  expect(await templatesOn(phone)).toMatchObject([content]);

  await phone.sync();
  await other.sync();
  await other.change('template', 'update', id, { name: 'Large wedding' });
  await other.sync();
  await phone.sync();
  expect(await templatesOn(phone)).toMatchObject([{ ...content, name: 'Large wedding' }]);

  await phone.change('template', 'delete', id);
  await phone.sync();
  await other.sync();
  expect(await templatesOn(other)).toEqual([]);
});

test('a start leaves out deleted and archived services, and keeps terms that were typed', () => {
  const lines = ['kept', 'archived', 'deleted', null].map((serviceId) => aLine({ serviceId }));
  const template = templateOf(anOffer({ lines, notes: 'Welcome', terms: 'Usual' }), 'Wedding');
  const services = [aService({ id: 'kept' }), aService({ id: 'archived', archived: true })];
  const { withoutGone, gone } = templateStart(template, {
    offer: anOffer({ lines: [], terms: 'Typed' }),
    brand: DEFAULT_BRAND,
    catalogue: { currency: 'MXN', services },
  });
  expect(gone.map(({ serviceId }) => serviceId)).toEqual(['archived', 'deleted']);
  expect(withoutGone).toMatchObject({
    notes: 'Welcome',
    terms: 'Typed',
    lines: [{ unitPrice: '2500.00' }, { unitPrice: '485.00' }],
  });
  expect(withoutGone.lines[0].id).not.toBe(lines[0].id);
});

test('a line that an earlier release left in an open sheet gains the fields added since', async () => {
  const { phone } = await server.provider();
  const line = { id: randomUUID(), nameSnapshot: '', unitPrice: '' };
  await phone.write((sql) => writeSetting(sql, 'typing/old', { sheet: { kind: 'line', line, values: {} } }));
  expect((await phone.read((sql) => readTyping(sql, 'old'))).sheet.line).toEqual({
    ...LINE_DEFAULTS,
    ...line,
  });
});
