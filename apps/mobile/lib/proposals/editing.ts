import {
  closedReason,
  type EditBase,
  type Instant,
  type Offer,
  type OfferChange,
  type ProblemCode,
  type Proposal,
} from '@sales-proposal/core';
import { omit } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import type { Sql } from '@/lib/database/sql';
import { readListed } from '@/lib/database/proposal-list';
import { readEntries, removeEntries } from '@/lib/database/queue';
import { readProposals } from '@/lib/database/records';
import {
  readTyping,
  readWizards,
  removeAbandonedTyping,
  removeWizard,
  saveTyping,
  saveWizard,
  type WizardRow,
} from '@/lib/database/wizards';
import { hasUnsentImages } from '@/lib/images/copies';
import { baseRevision, NO_REVISION, proposalCreation, proposalEdit } from '@/lib/sync/change';
import { offerAfter } from '@/lib/sync/kinds';
import type { Transaction, Workspace } from '@/lib/workspace';
import { keptEdit } from './deal';
import { holdsText, NO_TYPING, type Typing } from './typing';

export interface WizardContent {
  offer: Offer;
  step: number;
  typing: Typing;
}

/** The server lets an edit reach an opened page only if it began before the page was opened. */
function baseStatus(proposal: Proposal | undefined): EditBase['status'] {
  if (proposal?.firstViewedAt) return 'viewed';
  return proposal?.sentAt ? 'sent' : 'draft';
}

/** The next save replaces the last queued one, so it must start from that one, even if a refusal hides it. */
async function lastQueuedSave(sql: Sql, id: string) {
  const change = (await readEntries(sql, 'proposal', [id])).at(-1)?.change;
  return change?.kind === 'proposal' && 'body' in change ? change : undefined;
}

/** Where a wizard starts. There is no offer for a proposal that is yet to be made. */
async function startWizard(sql: Sql, providerId: string, id: string, now: Instant) {
  const [proposal] = await readProposals(sql, providerId, [id]);
  const [earlier] = await readWizards(sql, 'proposalId', [id]);
  const queued = await lastQueuedSave(sql, id);
  const fresh = {
    proposalId: id,
    step: proposal && !proposal.sentAt ? (earlier?.step ?? 0) : 0,
    revision: queued ? baseRevision(queued) : (proposal?.revision ?? 1),
    status: baseStatus(proposal),
    content: null,
  };
  const row: WizardRow = { ...(earlier?.content ? earlier : fresh), session: randomUUID() };
  const resumes = earlier && (earlier.content !== null || row.status === 'draft');
  const typing = resumes ? await readTyping(sql, earlier.session) : NO_TYPING;
  if (proposal) await saveWizard(sql, row);
  await saveTyping(sql, row.session, typing);
  await removeAbandonedTyping(sql);
  const unsent = row.content ?? queued?.body;
  return { row, typing, offer: unsent ? offerAfter(unsent, proposal, now) : proposal?.offer };
}

/** Moves a wizard whose proposal takes no more edits into a new draft, which supersedes its queued saves. */
async function continueInNewDraft(
  transaction: Transaction,
  workspace: Workspace,
  row: WizardRow,
  edit: OfferChange,
) {
  const offer = await keptEdit(transaction, workspace, row.proposalId, edit);
  const entries = await readEntries(transaction, 'proposal', [row.proposalId]);
  await removeEntries(
    transaction,
    entries.filter(({ change, sent, refusal }) => change.action === 'update' && (refusal !== null || !sent)),
  );
  transaction.touch('proposal', [row.proposalId]);
  const moved: WizardRow = { ...row, proposalId: randomUUID(), revision: 1, status: 'draft', content: null };
  await transaction.queue([
    proposalCreation(moved.proposalId, { ...offer, duplicateOf: row.proposalId, conflictsWith: null }),
  ]);
  await saveWizard(transaction, moved);
  return { row: moved, offer };
}

/**
 * Begins or resumes editing a proposal, or a new one from `blank` if there is none by that id.
 * A draft's saves go to the queue. A sent proposal's stay on the phone until the edit is finished.
 */
export async function beginEditing(workspace: Workspace, id: string, blank: Offer) {
  const start = await workspace.write((transaction) =>
    startWizard(transaction, workspace.providerId, id, workspace.now()),
  );
  const { session, step, status } = start.row;
  let last = { row: start.row, offer: start.offer ?? blank, isMade: start.offer !== undefined };
  // The stored row is missing before the first save, and after another phone has deleted the proposal.
  const storedRow = async (sql: Sql) => (await readWizards(sql, 'session', [session]))[0];

  /** Gives the proposal's id, which changes if a conflict has moved this edit into a copy. */
  async function save({ offer, step, typing }: WizardContent, { finish } = { finish: false }) {
    last = await workspace.write(async (transaction) => {
      const stored = await storedRow(transaction);
      const before = stored ?? (last.isMade ? { ...last.row, revision: NO_REVISION } : last.row);
      const { proposalId, revision, status } = before;
      const isMade = last.isMade || stored !== undefined;
      const edited = offer !== last.offer || before.content !== null;
      const heldBack = status !== 'draft' && !finish;

      if (edited && !heldBack) {
        const body = proposalId === id ? offer : { ...omit(offer, ['conflictsWith']), duplicateOf: id };
        await transaction.queue([
          isMade ? proposalEdit(proposalId, body, { revision, status }) : proposalCreation(proposalId, body),
        ]);
      }
      const row = { ...before, step, content: heldBack && (edited || holdsText(typing)) ? offer : null };
      await saveWizard(transaction, row);
      await saveTyping(transaction, session, typing);
      transaction.touch('proposal', [proposalId]);
      return { row, offer, isMade: isMade || edited };
    });
    return last.row.proposalId;
  }

  /** Why this edit can no longer land, if its proposal has been deleted or closed meanwhile. */
  const obstacle = () =>
    workspace.read(async (sql): Promise<ProblemCode | null> => {
      if (!last.isMade) return null;
      const { proposalId } = (await storedRow(sql)) ?? last.row;
      const listed = await readListed(sql, proposalId, workspace.now());
      return listed ? closedReason(listed) : 'deleted';
    });

  /** Gives the new draft's offer, which may now revise or amend the proposal. */
  async function moveToNewDraft({ offer }: WizardContent) {
    const moved = await workspace.write(async (transaction) =>
      continueInNewDraft(transaction, workspace, (await storedRow(transaction)) ?? last.row, offer),
    );
    last = { ...moved, isMade: true };
    return moved.offer;
  }

  const { typing } = start;
  return { offer: last.offer, step, typing, isSent: status !== 'draft', save, obstacle, moveToNewDraft };
}

export type Editing = Awaited<ReturnType<typeof beginEditing>>;

export const discardUnfinishedEdit = (workspace: Workspace, id: string) =>
  workspace.write(async (transaction) => {
    await removeWizard(transaction, id);
    await removeAbandonedTyping(transaction);
    transaction.touch('proposal', [id]);
  });

/** Gives the new draft's id, if there was an unfinished edit to keep. */
export const keepUnfinishedEditAsDraft = (workspace: Workspace, id: string) =>
  workspace.write(async (transaction) => {
    const [row] = await readWizards(transaction, 'proposalId', [id]);
    return row?.content
      ? (await continueInNewDraft(transaction, workspace, row, row.content)).row.proposalId
      : undefined;
  });

/** Whether the phone holds anything that the server does not: a change, a record that it lost, an image, an unfinished edit or a wizard's loose text. */
export async function hasUnsentWork(sql: Sql) {
  const found = await sql.all`
    SELECT 1 FROM queue UNION ALL SELECT 1 FROM confirmed WHERE doubt IN ('lost', 'refused') UNION ALL
    SELECT 1 FROM wizards WHERE content IS NOT NULL OR 'typing/' || session IN (SELECT name FROM settings) LIMIT 1`;
  return found.length > 0 || hasUnsentImages(sql);
}
