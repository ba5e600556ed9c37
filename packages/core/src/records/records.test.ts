import { expect, it } from 'vitest';
import { z } from 'zod';
import {
  changeOffer,
  defaultsOf,
  FORMAT,
  fromFlat,
  inputForm,
  isPublic,
  offerChangeSchema,
  publicForm,
  readEvent,
  toFlat,
  upgrade,
  withFormat,
} from '..';
import { aLine, anOffer, aProposal, NOW } from '../testing';

const schema = z.object({
  name: isPublic(z.string().trim().max(3)),
  cost: z.string().nullable().default(null),
  tags: isPublic(z.array(z.string()).default([])),
});

it('derives the defaults, the input and the public part from one declaration', () => {
  expect(defaultsOf(schema)).toEqual({ cost: null, tags: [] });
  expect(inputForm(schema).parse({ name: ' DJ ' })).toEqual({ name: 'DJ' });
  expect(Object.keys(publicForm(schema).shape)).toEqual(['name', 'tags']);
});

it('reads stored JSON by its types, with defaults for new fields and typed text left whole', () => {
  expect(upgrade('service', schema, { name: 'Too long ', later: 1 })).toEqual({
    name: 'Too long ',
    cost: null,
    tags: [],
  });
  expect(() => upgrade('service', schema, { name: 7 })).toThrow(z.ZodError);
});

it.each([
  [
    { taxIncluded: true, taxRate: null },
    { pricesIncludeTax: true, taxRate: null },
  ],
  [
    { taxIncluded: true, taxRate: '0.16' },
    { pricesIncludeTax: false, taxRate: '0.16' },
  ],
  [{ taxRate: '0.16' }, { pricesIncludeTax: false, taxRate: '0.16' }],
  [{ title: 'Boda' }, { title: 'Boda' }],
  [withFormat({ pricesIncludeTax: true, taxRate: '0.16' }), { pricesIncludeTax: true, taxRate: '0.16' }],
  [{ format: FORMAT + 1, title: 'Boda', later: 1 }, { title: 'Boda' }],
])('upgrades the change %j to %j', (stored, change) => {
  expect(upgrade('proposal', offerChangeSchema, stored)).toEqual(change);
});

it('passes over an event of a later type', () => {
  const { id } = aProposal();
  const event = { id, proposalId: id, position: 1, sessionId: 's', occurredAt: NOW, lineId: null };
  expect(readEvent({ ...event, type: 'teleported' })).toBeUndefined();
  expect(readEvent({ ...event, type: 'opened' })).toMatchObject({ type: 'opened', position: 1 });
});

it('carries a proposal through its flat record unchanged', () => {
  const proposal = aProposal({
    headcount: { label: 'Guests', value: 20, min: 10, max: 30 },
    lines: [aLine({ perHeads: 3, unitCost: '1.00' }), aLine({ preselected: false })],
  });
  const [{ id }] = proposal.offer.lines;
  const edited = { ...proposal, reviewedLineIds: [id], resetAtRevision: { [id]: 2, headcount: 3 } };
  expect(fromFlat(JSON.parse(JSON.stringify(toFlat(edited))))).toEqual(edited);
});

it('keeps the fields that a save leaves out, on a line too', () => {
  const offer = anOffer({ serviceRate: '0.1', lines: [aLine({ section: 'Food', unitCost: '200.00' })] });
  const [{ id }] = offer.lines;
  const change = { title: 'New', lines: [{ id, nameSnapshot: 'Menu', unitPrice: '500.00' }] };
  expect(changeOffer(offer, change, null)).toMatchObject({
    title: 'New',
    serviceRate: '0.1',
    lines: [{ nameSnapshot: 'Menu', unitPrice: '500.00', section: 'Food', unitCost: '200.00' }],
  });
});
