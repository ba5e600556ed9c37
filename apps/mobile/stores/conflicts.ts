// What the provider can do about a change that was not accepted, a second version, or what the server had lost.
import { keepRefusedEdit } from '@/lib/proposals/next-version';
import { type Rivals, type Side, settleRivals } from '@/lib/proposals/rivals';
import type { Entry, Fields } from '@/lib/sync/change';
import { retryStuck } from '@/lib/sync/push';
import { deleteAnyway, discardRefused, keepAsNewRecord, settleFields } from '@/lib/sync/refused';
import { discardUnrecovered, dropNotes, type RecoveryNote } from '@/lib/sync/send-back';
import { workspace } from './account';
import { syncNow } from './sync';

export const discardChange = (entry: Entry) =>
  workspace().write((transaction) => discardRefused(transaction, entry));

export const keepChangeAsDraft = (entry: Entry) => keepRefusedEdit(workspace(), entry);

export const keepChangeAsRecord = (entry: Entry) =>
  workspace().write((transaction) => keepAsNewRecord(transaction, entry));

export const chooseFields = (entry: Entry, own: string[], shown: Fields) =>
  workspace().write((transaction) => settleFields(transaction, entry, own, shown));

export const deleteRefused = (entry: Entry) =>
  workspace().write((transaction) => deleteAnyway(transaction, entry, workspace().providerId));

export const tryAgain = ({ change }: Entry) => retryStuck(workspace(), [change.id]).then(syncNow);

export const chooseVersion = (rivals: Rivals, keep: Side | 'both') => settleRivals(workspace(), rivals, keep);

/** Whether another device's change to a proposal has come before one that this phone sent. */
export const wasOvertakenHere = (id: string) => workspace().lastRefusals.has(id);

export const forgetRecovery = (notes: RecoveryNote[]) =>
  workspace().write((transaction) => dropNotes(transaction, notes));

export const discardLostCopy = (note: RecoveryNote) =>
  workspace().write((transaction) => discardUnrecovered(transaction, note));
