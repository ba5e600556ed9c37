// What a provider does without a connection. Each action takes only the choices that the screens offer.
import { randomUUID } from 'node:crypto';
import {
  addDays,
  allowedActions,
  currentVersion,
  duplicateOffer,
  followedIdOf,
  statusAt,
  whyNotNext,
} from '@sales-proposal/core';
import { aLine } from '@sales-proposal/core/testing';
import { compact, omit, pick } from 'es-toolkit';
import { findDeal } from '@/lib/proposals/deal';
import { discardUnfinishedEdit } from '@/lib/proposals/editing';
import { addDraft, deleteDraft, findProposals } from '@/lib/proposals/moves';
import { beginNextVersion, followInstead, keepRefusedEdit } from '@/lib/proposals/next-version';
import { findRivals, settleRivals } from '@/lib/proposals/rivals';
import { isFixable } from '@/lib/sync/change';
import { retryStuck } from '@/lib/sync/push';
import { deleteAnyway, discardRefused, keepAsNewRecord, settleFields } from '@/lib/sync/refused';
import { aService } from '../sync/setup';
import { gistOf, MARKED_FIELDS, marksOf } from './model';

/** A new version starts with the notes of the one that it follows. */
const madeAt = ({ createdAt, sentAt, validUntil, replaces }) =>
  `${createdAt} ${sentAt} ${validUntil} ${!replaces}`;

/** Ids are random, so choices are made in an order that does not depend on them. */
export const inOrderOf = (field, records) =>
  records.toSorted((a, b) => a[field].localeCompare(b[field]) || madeAt(a).localeCompare(madeAt(b)));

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
  if (action === 'renew') world.model.askedToDelete.set(original.id, gistOf(original));
}

export async function nextVersion(action, world, phone) {
  const shown = await proposalOffering(action, world, phone);
  const [proposal] = shown ? await findProposals(phone, [shown.id]) : [];
  const id = proposal && (await beginNextVersion(phone, proposal));
  await openAndType(world, phone, id);
  return id;
}

/** Takes a way forward for a draft whose deal has moved on without it. */
async function followAnother(world, phone) {
  const { random, model } = world;
  const following = (await phone.proposals()).filter((each) => !each.sentAt && followedIdOf(each));
  const shown = random.pick(inOrderOf('notes', following));
  const { versions, drafts } = shown ? await findDeal(phone, shown.id) : { drafts: [] };
  const draft = drafts.find(({ id }) => id === shown.id);
  if (!draft || !whyNotNext(draft.offer, versions)) return;
  const mark = model.newMark();
  const marked = { ...draft, offer: withMark(draft.offer, mark) };
  await followInstead(phone, marked, random.chance(0.7) ? currentVersion(versions) : undefined);
  model.owedMarks.add(mark);
  model.askedToDelete.set(draft.id, gistOf(shown));
}

/** Sets one field of each record, in one save. */
async function saveField(kind, records, world, phone) {
  const field = world.random.pick(MARKED_FIELDS[kind]);
  const changes = records.map(({ id }) => ({
    kind,
    action: 'update',
    id,
    label: '',
    body: { [field]: newText(world) },
  }));
  await phone.queue(changes);
  for (const shown of records) world.model.gaveUpFields(pick(shown, [field]));
  for (const { body } of changes) world.model.savedFields(body);
}

function askedToDelete({ model }, shown) {
  model.askedToDelete.set(shown.id, gistOf(shown));
  model.gaveUpContent(shown);
  model.gaveUpFields(shown);
}

async function shownRecord(phone, { kind, id }) {
  if (kind === 'provider') return phone.provider();
  return (await (kind === 'service' ? phone.services() : phone.proposals())).find(
    (record) => record.id === id,
  );
}

async function settleRefused(world, phone) {
  const { random, model } = world;
  const entry = random.pick((await phone.entries()).filter(({ refusal }) => refusal));
  if (!entry) return;
  const { kind, id, body } = entry.change;
  const shown = await shownRecord(phone, entry.change);
  const settle = (how, ...more) => phone.write((transaction) => how(transaction, entry, ...more));
  const insists = random.chance(0.6);

  if (insists && entry.refusal.code === 'keeps_failing') return retryStuck(phone, [id]);
  if (insists && shown && entry.refusal.code === 'changed_since') {
    await settle(deleteAnyway, phone.providerId);
    return askedToDelete(world, shown);
  }
  if (body && shown && kind !== 'proposal' && !isFixable(entry)) {
    const own = Object.keys(body).filter(() => random.chance(0.5));
    await settle(settleFields, own, shown);
    return [pick(shown, own), omit(body, own)].forEach(model.gaveUpFields);
  }
  if (insists && body && !isFixable(entry))
    return kind === 'proposal' ? keepRefusedEdit(phone, entry) : settle(keepAsNewRecord);
  await settle(discardRefused);
  model.gaveUpContent(body);
  model.gaveUpFields(body);
  if (body) return;
  model.spared.add(id);
  model.shown.cancellations.delete(id);
}

async function chooseVersion(world, phone) {
  const { random, model } = world;
  const copy = random.pick(
    inOrderOf(
      'notes',
      (await phone.proposals()).filter((each) => each.conflictsWith),
    ),
  );
  const rivals = copy && (await findRivals(phone, copy.id));
  if (rivals?.copy.id !== copy?.id || !rivals) return;
  // The choice is made on the proposal's screen.
  phone.wizard = null;
  const keep = random.pick(['original', 'both', ...(rivals.canTakeCopy ? ['copy'] : [])]);
  const mark = model.newMark();
  await settleRivals(
    phone,
    { ...rivals, copy: { ...rivals.copy, offer: withMark(rivals.copy.offer, mark) } },
    keep,
  );
  if (keep !== 'both') model.askedToDelete.set(copy.id, gistOf(copy));
  if (keep !== 'both') model.gaveUpContent(rivals[keep === 'copy' ? 'original' : 'copy'].offer);
  if (keep !== 'original') [model.owedMarks, model.finishedMarks].forEach((marks) => marks.add(mark));
}

export const PROVIDER_ACTIONS = {
  newDraft: (world, phone) => openAndType(world, phone, randomUUID()),
  edit: async (world, phone) => openAndType(world, phone, (await proposalOffering('edit', world, phone))?.id),
  resume: async (world, phone) => openAndType(world, phone, (await someUnfinishedEdit(world, phone))?.id),
  type: (world, phone) =>
    phone.wizard ? saveInWizard(world, phone, world.random.chance(0.3)) : PROVIDER_ACTIONS.edit(world, phone),
  duplicate: (world, phone) => copy('duplicate', world, phone),
  renew: (world, phone) => copy('renew', world, phone),
  revise: (world, phone) => nextVersion('revise', world, phone),
  amend: (world, phone) => nextVersion('amend', world, phone),
  followAnother,

  async deleteDraft(world, phone) {
    const draft = await proposalOffering('delete', world, phone);
    if (!draft) return;
    const waiting = (await phone.entries()).filter(
      ({ change, refusal }) => change.id === draft.id && !refusal,
    );
    await deleteDraft(phone, draft);
    askedToDelete(world, draft);
    waiting.forEach(({ change }) => world.model.gaveUpContent(change.body));
  },

  async discardEdit(world, phone) {
    const edit = await someUnfinishedEdit(world, phone);
    if (!edit) return;
    phone.wizard = null;
    await discardUnfinishedEdit(phone, edit.id);
    world.model.gaveUpContent(edit);
  },

  editBrand: async (world, phone) => saveField('provider', [await phone.provider()], world, phone),
  editService: async (world, phone) =>
    saveField('service', compact([await someService(world, phone)]), world, phone),
  reprice: async (world, phone) =>
    saveField('service', inOrderOf('name', await phone.services()), world, phone),

  async addService(world, phone) {
    const fields = { name: newText(world) };
    await phone.change('service', 'create', randomUUID(), aService(fields));
    world.model.savedFields(fields);
  },

  async deleteService(world, phone) {
    const service = await someService(world, phone);
    if (!service) return;
    await phone.change('service', 'delete', service.id);
    askedToDelete(world, service);
  },

  settleRefused,
  chooseVersion,
};
