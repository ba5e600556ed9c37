import { aProposal, NOW } from '@sales-proposal/core/testing';
import { expect, test } from 'vitest';
import { inOrderOfImportance } from './notifier';

function signature(id, { amends = null, ...history } = {}) {
  const proposal = aProposal();
  return {
    event: { type: 'authorised', occurredAt: NOW },
    proposal: { ...proposal, id, authorisedAt: NOW, ...history, offer: { ...proposal.offer, amends } },
  };
}

test("a signature is no news once its amendment is signed, since its total is no longer the deal's", () => {
  const [first, amendment] = [signature('first'), signature('second', { amends: 'first' })];
  expect(inOrderOfImportance([first])).toEqual([first]);
  expect(inOrderOfImportance([first, amendment])).toEqual([amendment]);
  expect(inOrderOfImportance([signature('first', { amendedBy: 'second' })])).toEqual([]);
});
