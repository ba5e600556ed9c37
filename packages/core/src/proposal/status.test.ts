import { describe, expect, it } from 'vitest';
import { allowedActions, offerProblems, editRefusal, sharingProblems, statusAt, STATUSES } from '..';
import { aLine, aProposal, NOW, anOffer } from '../testing';

describe('status', () => {
  const proposal = aProposal({ validUntil: '2027-03-20' });
  const [lastSecond, nextSecond] = ['2027-03-21T05:59:59.000Z', '2027-03-21T06:00:00.000Z'];

  it.each([
    [{}, 'draft', 'expired'],
    [{ sentAt: NOW }, 'sent', 'expired'],
    [{ sentAt: NOW, firstViewedAt: NOW }, 'viewed', 'expired'],
    [{ sentAt: NOW, authorisedAt: NOW }, 'authorised', 'authorised'],
    [{ cancelledAt: NOW }, 'cancelled', 'cancelled'],
  ])('with %j is %s through the last second of validity, then %s', (milestones, before, after) => {
    expect(statusAt({ ...proposal, ...milestones }, lastSecond)).toBe(before);
    expect(statusAt({ ...proposal, ...milestones }, nextSecond)).toBe(after);
  });

  it('offers Edit only while draft or sent, and never Delete once shared', () => {
    const offering = (action) =>
      STATUSES.filter((status) =>
        allowedActions({ status, sentAt: status === 'draft' ? null : NOW }).includes(action),
      );
    expect(offering('edit')).toEqual(['draft', 'sent']);
    expect(offering('delete')).toEqual(['draft']);
  });
});

it.each([
  ['draft', null, 'draft', 3, null],
  ['expired', null, 'draft', 3, null],
  ['viewed', NOW, 'sent', 3, null],
  ['viewed', NOW, 'viewed', 3, 'proposal_viewed'],
  ['sent', NOW, 'sent', 2, 'revision_conflict'],
  ['sent', NOW, 'draft', 3, 'proposal_shared'],
  ['expired', NOW, 'sent', 3, 'proposal_expired'],
  ['authorised', NOW, 'sent', 3, 'proposal_authorised'],
  ['cancelled', null, 'draft', 3, 'proposal_cancelled'],
])(
  'an edit to a %s proposal (sent %s) begun while %s at revision %i gets %s',
  (status, sentAt, baseStatus, revision, refusal) => {
    expect(editRefusal({ status, sentAt, revision: 3 }, { status: baseStatus, revision })).toBe(refusal);
  },
);

it('names everything that a draft lacks for sharing', () => {
  expect(sharingProblems(anOffer(), NOW)).toEqual({});
  expect(
    sharingProblems(
      anOffer({
        clientName: ' ',
        clientEmail: 'eventos@',
        title: '',
        validUntil: '2027-01-06',
        lines: [],
      }),
      NOW,
    ),
  ).toEqual({
    clientName: 'client_name_missing',
    clientEmail: 'email_invalid',
    title: 'title_missing',
    validUntil: 'validity_passed',
    lines: 'lines_missing',
  });
});

it('refuses repeated lines, cents in yen and too large a total', () => {
  const line = aLine({ unitPrice: '999999998.50', quantity: 9999 });
  expect(offerProblems(anOffer({ currency: 'JPY', lines: [line, { ...line, unitPrice: '1' }] }))).toEqual({
    'lines.0.unitPrice': 'price_no_cents',
    'lines.1.id': 'id_repeated',
    lines: 'total_too_large',
  });
});
