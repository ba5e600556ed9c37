import {
  type Agreement,
  type Authorisation,
  type Line,
  type Proposal,
  type SignedLine,
  statusAt,
  tallyFacts,
} from '@sales-proposal/core';
import { refuseMissing } from '../changes/deletions';
import type { Write } from '../changes/write';
import type { Context, ProviderContext } from '../context';
import { toRow } from '../database/tables';
import { upsert } from '../database/upsert';

const selectProposals = ({ db, providerId }: ProviderContext) =>
  db.selectFrom('proposals').selectAll().where('providerId', '=', providerId);
type ProposalQuery = ReturnType<typeof selectProposals>;

/** Adds the fields that depend on the clock and the settings, and so are never stored. */
const withDerived = (proposal: Omit<Proposal, 'status' | 'url'>, { now, publicUrl }: Context): Proposal => ({
  ...proposal,
  status: statusAt(proposal, now()),
  url: proposal.sentAt && `${publicUrl()}/p/${proposal.publicToken}`,
});

async function loadAuthorisations({ db, providerId }: ProviderContext, proposalIds: string[]) {
  const rows =
    proposalIds.length === 0
      ? []
      : await db
          .selectFrom('authorisations')
          .selectAll()
          .where('providerId', '=', providerId)
          .where('proposalId', 'in', proposalIds)
          .execute();
  return new Map<string, Authorisation>(
    rows.map(({ providerId, ...row }) => [
      row.proposalId,
      {
        ...row,
        agreement: JSON.parse(row.agreement) as Agreement,
        selectedLinesJson: JSON.parse(row.selectedLinesJson) as SignedLine[],
      },
    ]),
  );
}

export async function loadProposals(
  context: ProviderContext,
  narrow: (query: ProposalQuery) => ProposalQuery,
) {
  const rows = await narrow(selectProposals(context)).execute();
  const authorisations = await loadAuthorisations(
    context,
    rows.filter((row) => row.authorisedAt).map((row) => row.id),
  );
  return rows.map(({ seq, stage, datedAt, totalHundredths, ...row }) =>
    withDerived(
      {
        ...row,
        taxIncluded: Boolean(row.taxIncluded),
        lines: JSON.parse(row.lines) as Line[],
        authorisation: authorisations.get(row.id) ?? null,
      },
      context,
    ),
  );
}

export const findProposal = async (context: ProviderContext, id: string) =>
  (await loadProposals(context, (query) => query.where('id', '=', id)))[0];

export const loadProposal = async (context: ProviderContext, id: string) =>
  (await findProposal(context, id)) ?? refuseMissing(context, 'proposal', id);

export async function saveProposal(write: Write, proposal: Proposal): Promise<Proposal> {
  const { status, url, authorisation, ...stored } = proposal;
  await upsert(write.db, 'proposals', [{ ...toRow(stored), ...tallyFacts(proposal), seq: write.seq }]);
  return withDerived(proposal, write);
}
