// What a phone does over its connection.
import { expect } from 'vitest';
import { ApiError } from '@/lib/api/api-error';
import { cancelProposal, shareProposal } from '@/lib/proposals/moves';
import { extendProposal } from '@/lib/proposals/next-version';
import { pull } from '@/lib/sync/pull';
import { push } from '@/lib/sync/push';
import { Killed } from '../expo-sqlite';
import { marksOf } from './model';
import { nextVersion, proposalOffering } from './provider-actions';

/** A failed call and a killed app are part of the story. Any other error is a fault. */
export function expectedFailure(error) {
  if (!(error instanceof ApiError || error instanceof Killed)) throw error;
}

export async function shareAsSeen({ model }, phone, seen) {
  if (!seen) return;
  const shared = await shareProposal(phone, seen.id);
  const owed = marksOf(seen).filter((mark) => model.owedMarks.has(mark));
  expect(marksOf(shared.offer), 'a link was shared without what the provider saw').toEqual(
    expect.arrayContaining(owed),
  );
}

export const ONLINE_ACTIONS = {
  async sync(_world, phone) {
    await push(phone).catch(expectedFailure);
    await pull(phone);
  },
  /** As the app does when it is left open, which is how it finds a write that keeps failing. */
  async keepTrying(_world, phone) {
    for (let tries = 0; tries < 3; tries++) await push(phone).catch(expectedFailure);
  },
  share: async (world, phone) => shareAsSeen(world, phone, await proposalOffering('share', world, phone)),
  async publish(world, phone) {
    const id = (await nextVersion('amend', world, phone)) ?? (await nextVersion('revise', world, phone));
    if (id) await shareAsSeen(world, phone, await phone.proposal(id));
  },
  async extend(world, phone) {
    const proposal = await proposalOffering('extend', world, phone);
    if (proposal) await extendProposal(phone, proposal.id);
  },
  async cancel(world, phone) {
    const proposal = await proposalOffering('cancel', world, phone);
    if (proposal) await cancelProposal(phone, proposal.id);
  },
};
