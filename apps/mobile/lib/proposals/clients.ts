import { fold, type Offer, type Proposal } from '@sales-proposal/core';
import { proposalsOfSameClient } from '@/lib/database/proposal-list';
import type { Workspace } from '@/lib/workspace';
import { findProposals } from './moves';

type Contact = 'clientEmail' | 'clientPhone' | 'clientCompany';
export type Client = Pick<Offer, 'clientName' | Contact>;

const PROPOSALS_CONSULTED = 20;

const clientWith = (clientName: string, contact: (field: Contact) => string | null | undefined): Client => ({
  clientName,
  clientEmail: contact('clientEmail') ?? null,
  clientPhone: contact('clientPhone') ?? null,
  clientCompany: contact('clientCompany') ?? null,
});

const given = (text: string | null | undefined) => (text?.trim() ? text : undefined);

/** A proposal's client, each contact taken from the latest of their proposals that has it. */
export async function knownClient(workspace: Workspace, latest: Proposal, exceptId: string) {
  const ids = await workspace.read((sql) =>
    proposalsOfSameClient(sql, latest.id, exceptId, PROPOSALS_CONSULTED),
  );
  const proposals = await findProposals(workspace, ids);
  return clientWith(latest.offer.clientName, (field) =>
    proposals.map(({ offer }) => offer[field]).find(given),
  );
}

const mayBeSame = (before: Client, picked: Client) =>
  (['clientName', 'clientCompany'] as const).every((field) =>
    ['', fold(picked[field] ?? '')].includes(fold(before[field] ?? '')),
  );

/** Contacts typed over `untyped` stay. Those that it held give way, and go altogether if they are someone else's. */
export const fillClient = (current: Client, picked: Client, untyped: Client) =>
  clientWith(picked.clientName, (field) =>
    current[field] !== untyped[field] && given(current[field])
      ? current[field]
      : (picked[field] ?? (mayBeSame(untyped, picked) ? given(current[field]) : null)),
  );
