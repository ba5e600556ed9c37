import { randomUUID } from 'node:crypto';
import {
  type Agreement,
  businessDetailsSchema,
  choiceOn,
  choose,
  chooseExactly,
  drawSignature,
  exceedsTotalLimit,
  freezeAgreement,
  HEADCOUNT,
  pickFields,
  type Proposal,
  publicProposal,
  type Receipt,
  receiptSchema,
  sameAmount,
  type SelectionChange,
  type Signing,
  stateSelection,
  wasResetSince,
  withSelection,
} from '@sales-proposal/core';
import { isEqual, sortBy } from 'es-toolkit';
import type { Write } from '../changes/write';
import { Refusal, refuseProblems } from '../http/refusal';
import { loadProposal, saveProposal } from '../proposals/store';
import { hashToken, keyedHash } from '../tokens';
import { saveWithEvents } from './event-log';
import { fingerprintOf } from './fingerprint';
import { unavailable } from './links';

/** What to try of a visitor's choices, in order. A choice that an edit has reset since they saw it is none. */
function choicesToKeep(proposal: Proposal, { lines, headcount, revision }: Signing): SelectionChange[] {
  const wanted = new Map(lines.map(({ id, quantity }) => [id, quantity]));
  const isUnseen = (key: string) => wasResetSince(proposal.resetAtRevision[key], revision);
  return [
    ...(headcount && !isUnseen(HEADCOUNT) ? [{ headcount }] : []),
    ...proposal.offer.lines.flatMap((line) => {
      const { id: lineId, quantity } = line;
      if (isUnseen(lineId))
        return { lineId, selected: choiceOn(proposal.selection, line).selected, quantity };
      const tick = { lineId, selected: wanted.has(lineId) };
      return [tick, { ...tick, quantity: wanted.get(lineId) }];
    }),
  ];
}

/** Shows the proposal as it now stands, with the visitor's choices kept wherever they are still allowed. */
function askAgain(proposal: Proposal, signing: Signing): Refusal {
  const selection = choicesToKeep(proposal, signing).reduce(
    (current, change) => choose(proposal.offer, current, change) ?? current,
    proposal.selection,
  );
  const asked = withSelection(proposal, selection);
  const shown = publicProposal(asked);
  return new Refusal(409, 'proposal_changed', {
    body: { lines: shown.lines, total: asked.breakdown.total, revision: shown.revision, proposal: shown },
  });
}

/** True for a retry of the very signing that is on record. */
const isOnRecord = (signing: Signing, { frozen, offer, selection }: Agreement) =>
  signing.signerName === frozen.signerName &&
  signing.signerEmail === frozen.signerEmail &&
  drawSignature(signing.strokes) === frozen.signatureSvg &&
  isEqual(sortBy(signing.lines, ['id']), sortBy(stateSelection(offer, selection).lines, ['id'])) &&
  sameAmount(signing.expectedTotal, frozen.totalAtSigning);

/** Runs under the provider's lock, so of many signings at once the first wins and the others get its receipt. */
export async function authoriseProposal(
  write: Write,
  { proposal, signing, address }: { proposal: Proposal; signing: Signing; address: string },
): Promise<{ receipt: Receipt; isKept: boolean }> {
  if (proposal.status === 'expired') throw unavailable();
  const first = proposal.agreement;
  if (first)
    return { receipt: pickFields(first.frozen, receiptSchema.shape), isKept: isOnRecord(signing, first) };
  if (signing.revision !== proposal.revision) throw askAgain(proposal, signing);

  const selection = chooseExactly(proposal.offer, proposal.selection, signing);
  if (!selection) throw new Refusal(400, 'invalid', { fields: { lines: 'choice_not_allowed' } });
  const signed = { ...withSelection(proposal, selection), authorisedAt: write.now() };
  if (exceedsTotalLimit(signed.breakdown)) refuseProblems({ lines: 'total_too_large' });
  if (!sameAmount(signed.breakdown.total, signing.expectedTotal)) throw askAgain(proposal, signing);

  const frozen = freezeAgreement(
    {
      ...signed,
      businessName: write.provider.businessName,
      businessDetails: pickFields(write.provider, businessDetailsSchema.shape),
    },
    {
      id: randomUUID(),
      signerName: signing.signerName,
      signerEmail: signing.signerEmail,
      signatureSvg: drawSignature(signing.strokes),
      ipHash: keyedHash(write.secret, `address ${address}`),
      ...(signing.copyKey && { copyKeyHash: hashToken(signing.copyKey) }),
      signedAt: write.now(),
    },
  );
  await write.db
    .insertInto('authorisations')
    .values({
      providerId: write.providerId,
      proposalId: proposal.id,
      record: JSON.stringify({ ...frozen, fingerprint: fingerprintOf(frozen) }),
    })
    .execute();
  await saveWithEvents(write, {
    proposal: signed,
    sessionId: signing.sessionId,
    happenings: [{ type: 'authorised' }],
  });
  const { amends } = proposal.offer;
  if (amends) await saveProposal(write, { ...(await loadProposal(write, amends)), amendedBy: proposal.id });
  return { receipt: pickFields(frozen, receiptSchema.shape), isKept: true };
}
