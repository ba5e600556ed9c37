import { type MarkContent, markOn, type Proposal } from '@sales-proposal/core';
import { randomUUID } from 'expo-crypto';
import { useLive } from '@/hooks/use-live';
import { readMarks } from '@/lib/database/marks';
import { proposalLabel } from '@/lib/sync/change';
import { workspace } from './account';

/** The marks on some proposals, such as a deal's versions, newest first. */
export const useMarks = (proposalIds: string[]) =>
  useLive(['marks', proposalIds], { mark: 'all' }, () =>
    workspace().read((sql) => readMarks(sql, proposalIds)),
  );

const removeMarks = (ids: string[], label: string) =>
  workspace().queue(ids.map((id) => ({ kind: 'mark', action: 'delete', id, label })));

/** Notes what the provider did, which rests the proposal on all their phones. Gives the way to undo it. */
export async function addMark(proposal: Proposal, type: MarkContent['type'], days?: number) {
  const [id, label] = [randomUUID(), proposalLabel(proposal.offer)];
  const body = markOn(proposal, type, workspace().now(), days);
  await workspace().queue([{ kind: 'mark', action: 'create', id, label, body }]);
  return { until: body.until, remove: () => removeMarks([id], label) };
}

/** Ends a proposal's rest. A snooze goes, while a reminder or an answer stays in its timeline. */
export const wake = (proposalId: string, label: string) =>
  workspace().write(async (transaction) => {
    const now = workspace().now();
    const resting = (await readMarks(transaction, [proposalId])).filter(({ until }) => until > now);
    await transaction.queue(
      resting.map(({ id, type, at }) =>
        type === 'snoozed'
          ? { kind: 'mark', action: 'delete', id, label }
          : { kind: 'mark', action: 'update', id, label, body: { until: at } },
      ),
    );
  });
