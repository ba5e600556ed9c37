// What a provider does without a connection. Each action takes only the choices that the screens offer.
import { randomUUID } from 'node:crypto';
import { addDays, allowedActions, duplicateOffer, statusAt } from '@sales-proposal/core';
import { aLine } from '@sales-proposal/core/testing';
import { discardUnfinishedEdit } from '@/lib/proposals/editing';
import { addDraft, deleteDraft } from '@/lib/proposals/moves';
import { isFixable } from '@/lib/sync/change';
import { discardRefused, keepAsNewDraft } from '@/lib/sync/refused';
import { aService } from '../sync/setup';
import { MARKED_FIELDS, marksOf } from './model';

/** Ids are random, so choices are made in an order that does not depend on them. */
export const inOrderOf = (field, records) => records.toSorted((a, b) => a[field].localeCompare(b[field]));

export async function proposalOffering(action, { random }, phone) {
  const offering = (await phone.proposals()).filter((proposal) =>
    allowedActions({ ...proposal, status: statusAt(proposal, phone.now()) }).includes(action),
  );
  return random.pick(inOrderOf('notes', offering));
}

const someService = async ({ random }, phone) => random.pick(inOrderOf('name', await phone.services()));

async function someUnfinishedEdit({ random }, phone) {
  const rows = (await phone.rows('wizards')).filter((row) => row.content);
  return random.pick(
    inOrderOf(
      'notes',
      rows.map((row) => ({ ...JSON.parse(row.content), id: row.proposalId })),
    ),
  );
}

/** Now and then too long for any field, so that the server refuses it. */
const newText = ({ random, model }) => model.newMark().padEnd(random.chance(0.06) ? 8001 : 0, '!');

const withMark = (content, mark) => ({ ...content, notes: [...marksOf(content), mark].join(' ') });

async function saveInWizard(world, phone, finish) {
  const { random, model } = world;
  const { wizard } = phone;
  const mark = model.newMark();
  const lines = wizard.offer.lines.length > 0 ? wizard.offer.lines : [aLine({ required: true }), aLine()];
  const content = {
    ...withMark(wizard.offer, mark),
    clientName: 'Hacienda Norte',
    title: newText(world),
    validUntil: addDays(phone.now().slice(0, 10), random.pick([1, 15, 15])),
    lines: lines.map((line) => ({ ...line, unitPrice: `${1 + random.below(5000)}.00` })),
  };
  if (finish) phone.wizard = null;
  await wizard.type(content, { finish });
  model.owedMarks.add(mark);
  if (finish && wizard.isSent) model.finishedMarks.add(mark);
}

async function openAndType(world, phone, id) {
  if (!id) return;
  phone.wizard = await phone.openWizard(id);
  if (world.random.chance(0.85)) await saveInWizard(world, phone, world.random.chance(0.5));
}

async function copy(action, world, phone) {
  const original = await proposalOffering(action, world, phone);
  if (!original) return;
  const mark = world.model.newMark();
  const content = duplicateOffer(original, {
    brand: await phone.provider(),
    now: phone.now(),
    newId: randomUUID,
  });
  await addDraft(phone, withMark(content, mark), action === 'renew' ? original : undefined);
  world.model.owedMarks.add(mark);
  if (action === 'renew') world.model.askedToDelete.add(original.id);
}

async function saveField(kind, id, world, phone) {
  if (!id) return;
  const fields = { [world.random.pick(MARKED_FIELDS[kind])]: newText(world) };
  await phone.change(kind, 'update', id, fields);
  world.model.savedFields(phone.name, id, fields);
}

export const PROVIDER_ACTIONS = {
  newDraft: (world, phone) => openAndType(world, phone, randomUUID()),
  edit: async (world, phone) => openAndType(world, phone, (await proposalOffering('edit', world, phone))?.id),
  resume: async (world, phone) => openAndType(world, phone, (await someUnfinishedEdit(world, phone))?.id),
  type: (world, phone) =>
    phone.wizard ? saveInWizard(world, phone, world.random.chance(0.3)) : PROVIDER_ACTIONS.edit(world, phone),
  duplicate: (world, phone) => copy('duplicate', world, phone),
  renew: (world, phone) => copy('renew', world, phone),

  async deleteDraft(world, phone) {
    const draft = await proposalOffering('delete', world, phone);
    if (!draft) return;
    const waiting = (await phone.entries()).filter(
      ({ change, refusal }) => change.id === draft.id && !refusal,
    );
    await deleteDraft(phone, draft);
    world.model.askedToDelete.add(draft.id);
    [draft, ...waiting.map(({ change }) => change.body)].forEach(world.model.gaveUpContent);
  },

  async discardEdit(world, phone) {
    const edit = await someUnfinishedEdit(world, phone);
    if (!edit) return;
    phone.wizard = null;
    await discardUnfinishedEdit(phone, edit.id);
    world.model.gaveUpContent(edit);
  },

  editBrand: (world, phone) => saveField('provider', phone.providerId, world, phone),
  editService: async (world, phone) =>
    saveField('service', (await someService(world, phone))?.id, world, phone),

  async addService(world, phone) {
    const [id, fields] = [randomUUID(), { name: newText(world) }];
    await phone.change('service', 'create', id, aService(fields));
    world.model.savedFields(phone.name, id, fields);
  },

  async deleteService(world, phone) {
    const service = await someService(world, phone);
    if (!service) return;
    await phone.change('service', 'delete', service.id);
    world.model.askedToDelete.add(service.id);
    world.model.gaveUpFields(phone.name, service.id, MARKED_FIELDS.service);
  },

  async settleRefused({ random, model }, phone) {
    const entry = random.pick((await phone.entries()).filter(({ refusal }) => refusal));
    if (!entry) return;
    const { kind, id, body } = entry.change;
    if (kind === 'proposal' && body && !isFixable(entry) && random.chance(0.7))
      return phone.write((transaction) => keepAsNewDraft(transaction, entry));
    await phone.write((transaction) => discardRefused(transaction, entry));
    model.gaveUpContent(body);
    model.gaveUpFields(phone.name, id, Object.keys(body ?? {}));
  },
};
