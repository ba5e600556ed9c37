import {
  brandSchema,
  deletionCovers,
  descendsFrom,
  field,
  joinLineages,
  knowsEditOf,
  LIMITS,
  type Lineage,
  lineageField,
  type LostVersion,
  PLAIN_KINDS,
  type PlainKind,
  pricingProblems,
  providerSchema,
  type Recovered,
  type RecoveryOutcome,
  toFlat,
  upgrade,
  type Version,
} from '@sales-proposal/core';
import { attempt } from 'es-toolkit';
import { refuseIfFull } from '../changes/account-limit';
import { deleteRecord, findDeletion, removeDeletion } from '../changes/deletions';
import type { Write } from '../changes/write';
import { Refusal } from '../http/refusal';
import { findProposal, loadProposals } from '../proposals/store';
import { loadProvider, saveBrand } from '../provider/store';
import { findRecord, saveRecord } from '../records/store';
import { recoverProposal } from './recover-proposal';

type Listed = PlainKind | 'proposal';

const returningBrandSchema = brandSchema.extend({
  businessName: field.text(LIMITS.name),
  lineage: lineageField,
});

const findAny = async (write: Write, kind: Listed, id: string) =>
  kind === 'proposal'
    ? findProposal(write, id).then((proposal) => proposal && toFlat(proposal))
    : findRecord(write, kind, id);

/** What to do with a phone's copy of a record that is its content and no more. */
function compare(stored?: Lineage, returning?: Lineage): RecoveryOutcome {
  if (knowsEditOf(stored, returning)) return 'known';
  return knowsEditOf(returning, stored) ? 'recovered' : 'differs';
}

async function recoverBrand(write: Write, { id, record }: LostVersion) {
  const [, brand] = attempt(() => returningBrandSchema.parse(upgrade('provider', providerSchema, record)));
  if (!brand || id !== write.providerId || Object.keys(pricingProblems(brand)).length > 0) return 'refused';
  const { lineage } = await loadProvider(write);
  const outcome = compare(lineage, brand.lineage);
  if (outcome === 'recovered') await saveBrand(write, brand, joinLineages(brand.lineage, lineage));
  return outcome;
}

async function recoverPlain(write: Write, kind: PlainKind, { id, record }: LostVersion) {
  const schema = PLAIN_KINDS[kind].record;
  const [, returning] = attempt(() => schema.parse(upgrade(kind, schema, record)));
  if (returning?.id !== id || returning.providerId !== write.providerId) return 'refused';

  const [stored, deletion] = [await findRecord(write, kind, id), await findDeletion(write, kind, id)];
  if (deletion && deletionCovers(deletion, returning)) return 'known';
  const outcome = stored ? compare(stored.lineage, returning.lineage) : 'recovered';
  if (outcome !== 'recovered') return outcome;
  if (!stored) await refuseIfFull(write, kind);
  await removeDeletion(write, kind, id);
  await saveRecord(write, kind, returning, joinLineages(returning.lineage, stored?.lineage ?? deletion));
  return outcome;
}

async function recoverDeletion(write: Write, kind: Listed, id: string, deletion: Lineage) {
  const [stored, known] = [await findAny(write, kind, id), await findDeletion(write, kind, id)];
  if (stored ? !deletionCovers(deletion, stored) : known && descendsFrom(known, deletion)) return 'known';
  // Noted even where the record itself was lost, so that another phone's older copy does not bring it back.
  await removeDeletion(write, kind, id);
  await deleteRecord(write, kind, { id, lineage: joinLineages(deletion, stored?.lineage ?? known) });
  return stored ? 'recovered' : 'known';
}

function recoverOne(write: Write, item: LostVersion): Promise<RecoveryOutcome> {
  const { kind, id, deletion } = item;
  if (kind === 'provider') return recoverBrand(write, item);
  if (deletion) return recoverDeletion(write, kind, id, deletion);
  return kind === 'proposal' ? recoverProposal(write, item) : recoverPlain(write, kind, item);
}

async function versionOf(write: Write, { kind, id }: Version): Promise<Version> {
  if (kind === 'provider') return { kind, id: write.providerId, record: await loadProvider(write) };
  const record = await findAny(write, kind, id);
  return record ? { kind, id, record } : { kind, id, deletion: await findDeletion(write, kind, id) };
}

/** The second versions and agreements that this recovery made. The phone gives up its copy, so it must hold these too. */
async function setApart(write: Write, lost: LostVersion[]): Promise<Recovered[]> {
  const ids = new Set<string | null>(lost.map(({ id }) => id));
  const saved = await loadProposals(write, (query) => query.where('seq', '=', write.seq));
  return saved
    .filter(({ id, offer, replacedBy }) => !ids.has(id) && ids.has(offer.duplicateOf) && !replacedBy)
    .map((proposal) => ({ outcome: 'known', kind: 'proposal', id: proposal.id, record: toFlat(proposal) }));
}

/** Takes back what a phone holds and this database has lost. Sending the same again changes nothing. */
export async function recover(write: Write, lost: LostVersion[]) {
  const items: Recovered[] = [];
  for (const item of lost) {
    const outcome = await recoverOne(write, item).catch((error: unknown) => {
      if (error instanceof Refusal) return 'refused' as const;
      throw error;
    });
    items.push({ outcome, ...(await versionOf(write, item)) });
  }
  return { items: [...items, ...(await setApart(write, lost))] };
}
