import { randomUUID } from 'node:crypto';
import {
  type Authorisation,
  choose,
  chooseExactly,
  chosenLines,
  exceedsTotalLimit,
  groupOf,
  lineTotal,
  pickFields,
  type Proposal,
  publicProposal,
  type Receipt,
  receiptSchema,
  sameAmount,
  signedLineSchema,
  type Signing,
  totalsOf,
  drawSignature,
  wasResetSince,
} from '@sales-proposal/core';
import type { Write } from '../changes/write';
import { toRow } from '../database/tables';
import { Refusal } from '../http/refusal';
import { keyedHash } from '../tokens';
import { saveWithEvents } from './event-log';

/** Shows the proposal as it now stands, with the visitor's choices kept wherever they are still allowed. */
function askAgain(proposal: Proposal, signing: Signing): Refusal {
  const wanted = new Map(signing.lines.map(({ id, quantity }) => [id, quantity]));
  const lines = proposal.lines.reduce((current, line) => {
    const { id, quantity, clientSelected } = line;
    // The visitor has not seen this line as it is now, so what they sent for it is no choice.
    if (wasResetSince(line, signing.revision))
      return choose(current, { lineId: id, selected: clientSelected, quantity }) ?? current;
    const change = { lineId: id, selected: wanted.has(id) };
    return choose(current, { ...change, quantity: wanted.get(id) }) ?? choose(current, change) ?? current;
  }, proposal.lines);
  const shown = publicProposal({ ...proposal, lines });
  return new Refusal(409, 'proposal_changed', {
    body: { lines: shown.lines, total: totalsOf(shown).total, revision: shown.revision, proposal: shown },
  });
}

function buildAuthorisation(
  write: Write,
  signed: Proposal,
  signing: Signing,
  address: string,
): Authorisation {
  const { lines, ...terms } = publicProposal(signed);
  const totals = totalsOf(signed);
  return {
    id: randomUUID(),
    proposalId: signed.id,
    signerName: signing.signerName,
    signerEmail: signing.signerEmail,
    signatureSvg: drawSignature(signing.strokes),
    selectedLinesJson: chosenLines(lines).map((line) =>
      pickFields(
        { ...line, groupName: groupOf(line), lineTotal: lineTotal(line, signed.currency) },
        signedLineSchema.shape,
      ),
    ),
    agreement: { businessName: write.provider.businessName, ...terms, ...totals },
    totalAtSigning: totals.total,
    ipHash: keyedHash(write.secret, `address ${address}`),
    signedAt: write.now(),
  };
}

const listed = (lines: Signing['lines']) =>
  lines
    .map(({ id, quantity }) => `${id} ${quantity}`)
    .sort()
    .join();

/** True for a retry of the very signing that is on record. */
const isOnRecord = (signing: Signing, record: Authorisation) =>
  signing.signerName === record.signerName &&
  signing.signerEmail === record.signerEmail &&
  drawSignature(signing.strokes) === record.signatureSvg &&
  listed(signing.lines) === listed(record.selectedLinesJson) &&
  sameAmount(signing.expectedTotal, record.totalAtSigning);

/** Runs under the provider's lock, so of many signings at once the first wins and the others get its receipt. */
export async function authoriseProposal(
  write: Write,
  proposal: Proposal,
  signing: Signing,
  address: string,
): Promise<{ receipt: Receipt; isKept: boolean }> {
  const first = proposal.authorisation;
  if (first) return { receipt: pickFields(first, receiptSchema.shape), isKept: isOnRecord(signing, first) };
  if (signing.revision !== proposal.revision) throw askAgain(proposal, signing);

  const lines = chooseExactly(proposal.lines, signing.lines);
  if (!lines) throw new Refusal(400, 'invalid', { fields: { lines: 'choice_not_allowed' } });
  const signed = { ...proposal, lines, authorisedAt: write.now() };
  const authorisation = buildAuthorisation(write, signed, signing, address);
  if (exceedsTotalLimit(authorisation.agreement))
    throw new Refusal(400, 'invalid', { fields: { lines: 'total_too_large' } });
  if (!sameAmount(authorisation.totalAtSigning, signing.expectedTotal)) throw askAgain(proposal, signing);

  await write.db
    .insertInto('authorisations')
    .values({ ...toRow(authorisation), providerId: write.providerId })
    .execute();
  await saveWithEvents(write, signed, signing.sessionId, [{ type: 'authorised' }]);
  return { receipt: pickFields(authorisation, receiptSchema.shape), isKept: true };
}
