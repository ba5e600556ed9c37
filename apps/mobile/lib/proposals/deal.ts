import {
  addDays,
  asOf,
  asSuccessor,
  currentVersion,
  dayOf,
  DEFAULT_BRAND,
  followedIdOf,
  type Offer,
  type OfferChange,
  type Proposal,
} from '@sales-proposal/core';
import { sortBy, uniq, without } from 'es-toolkit';
import { readProposals, readProvider } from '@/lib/database/records';
import type { Sql } from '@/lib/database/sql';
import { offerAfter } from '@/lib/sync/kinds';
import type { Workspace } from '@/lib/workspace';

type Account = Pick<Workspace, 'providerId' | 'now'>;

export interface Deal {
  /** The shared versions, first to last. */
  versions: Proposal[];
  /** The revisions and amendments that are not shared yet. */
  drafts: Proposal[];
}

/** The deal that a proposal is a version of, or would be once shared. A first draft's is empty. */
export async function readDeal(sql: Sql, { providerId, now }: Account, id: string): Promise<Deal> {
  const read = async (ids: string[]) =>
    (await readProposals(sql, providerId, ids)).map((proposal) => asOf(proposal, now()));
  const [own] = await read([id]);
  const followedId = own && !own.sentAt && followedIdOf(own.offer);
  const [shared] = followedId ? await read([followedId]) : [own];
  if (!shared?.sentAt) return { versions: [], drafts: [] };

  const dealId = shared.deal?.id ?? shared.id;
  const rows = await sql.all<{ id: string }>`
    SELECT id FROM summaries WHERE follows IS NOT NULL AND dealId = ${dealId}
    UNION ALL SELECT id FROM summaries INDEXED BY summariesFollowingDrafts WHERE follows IS NOT NULL AND stage = 'draft'`;
  const otherIds = without(uniq([dealId, ...rows.map((row) => row.id)]), shared.id);
  const found = [shared, ...(otherIds.length > 0 ? await read(otherIds) : [])];
  const versions = sortBy(
    found.filter(({ sentAt }) => sentAt),
    ['version', 'sentAt'],
  );
  const drafts = found.filter(
    ({ sentAt, cancelledAt, offer }) =>
      !sentAt && !cancelledAt && versions.some((version) => version.id === followedIdOf(offer)),
  );
  return { versions, drafts: sortBy(drafts, ['createdAt']) };
}

export const findDeal = (workspace: Workspace, id: string) =>
  workspace.read((sql) => readDeal(sql, workspace, id));

export const nextVersionNumber = ({ versions }: Deal) => (versions.at(-1)?.version ?? 0) + 1;

/** The brand's usual validity, counted from today or from a later day. */
export async function freshValidity(sql: Sql, { now }: Account, { timeZone }: Offer, from = '') {
  const today = dayOf(now(), timeZone);
  const { defaultValidityDays } = (await readProvider(sql)) ?? DEFAULT_BRAND;
  return addDays(from > today ? from : today, defaultValidityDays);
}

/** What an edit that its proposal no longer takes becomes as a draft: the deal's next version, where it can have one. */
export async function keptEdit(sql: Sql, account: Account, id: string, edit: OfferChange): Promise<Offer> {
  const [proposal] = await readProposals(sql, account.providerId, [id]);
  const offer = offerAfter(edit, proposal, account.now());
  if (!proposal?.sentAt) return offer;
  const hasLapsed = offer.validUntil < dayOf(account.now(), offer.timeZone);
  const validUntil = hasLapsed ? await freshValidity(sql, account, offer) : offer.validUntil;
  const { versions } = await readDeal(sql, account, id);
  return asSuccessor(
    { ...offer, validUntil, holdsClientChoices: false, versionNote: null },
    currentVersion(versions),
  );
}

export const readHighestNumber = async (sql: Sql) =>
  (await sql.all<{ number: number | null }>`SELECT max(number) AS number FROM summaries`)[0]?.number ?? 0;
