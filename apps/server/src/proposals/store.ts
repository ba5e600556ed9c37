import { afterWrite, asOf, fromFlat, type Proposal, tallyFacts, toStored } from '@sales-proposal/core';
import { refuseMissing } from '../changes/deletions';
import type { Write } from '../changes/write';
import type { Context, ProviderContext } from '../context';
import { upsert } from '../database/upsert';
import { mapInSlices } from '../heavy-work/slices';
import { sealOf } from '../recovery/seal';

const selectProposals = ({ db, providerId }: ProviderContext) =>
  db
    .selectFrom('proposals')
    .select((proposal) => [
      'record',
      proposal
        .selectFrom('authorisations')
        .select('authorisations.record')
        .whereRef('authorisations.providerId', '=', 'proposals.providerId')
        .whereRef('proposalId', '=', 'proposals.id')
        .as('authorisation'),
    ])
    .where('providerId', '=', providerId);
type ProposalQuery = ReturnType<typeof selectProposals>;

/** Adds the fields that depend on the clock and the settings, and so are never stored. */
const withDerived = (proposal: Proposal, { now, publicUrl, secret }: Context): Proposal => ({
  ...asOf(proposal, now()),
  url: proposal.sentAt && !proposal.replacedBy ? `${publicUrl()}/p/${proposal.publicToken}` : null,
  seal: sealOf(secret, proposal),
});

export async function loadProposals(
  context: ProviderContext,
  narrow: (query: ProposalQuery) => ProposalQuery,
) {
  const rows = await narrow(selectProposals(context)).execute();
  return mapInSlices(rows, ({ record, authorisation }) =>
    withDerived(
      fromFlat({ ...JSON.parse(record), authorisation: JSON.parse(authorisation ?? 'null') as unknown }),
      context,
    ),
  );
}

export const findProposal = async (context: ProviderContext, id: string) =>
  (await loadProposals(context, (query) => query.where('id', '=', id)))[0];

export const loadProposal = async (context: ProviderContext, id: string) =>
  (await findProposal(context, id)) ?? refuseMissing(context, 'proposal', id);

export async function saveProposal(write: Write, changed: Proposal): Promise<Proposal> {
  const proposal = { ...changed, lineage: afterWrite(changed.lineage, write.name) };
  const { id, providerId, publicToken, createdAt, expiresAt, number, sentAt, deal } = proposal;
  await upsert(write.db, 'proposals', [
    {
      ...{ id, providerId, publicToken, createdAt, expiresAt, number },
      dealId: sentAt && (deal?.id ?? id),
      ...tallyFacts(proposal),
      seq: write.seq,
      record: JSON.stringify(toStored(proposal)),
    },
  ]);
  return withDerived(proposal, write);
}

/** The highest number that the provider has given a deal, or 0. */
export async function highestNumber({ db, providerId }: ProviderContext) {
  const { highest } = await db
    .selectFrom('proposals')
    .select((row) => row.fn.max<number | null>('number').as('highest'))
    .where('providerId', '=', providerId)
    .executeTakeFirstOrThrow();
  return highest ?? 0;
}
