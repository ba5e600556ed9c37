import { expect, test } from 'vitest';
import { groupIntoVisits } from './timeline';

const timesOf = (...events) =>
  groupIntoVisits(
    events.map(([type, occurredAt]) => ({ sessionId: 'one tab', type, occurredAt })).reverse(),
    'America/Mexico_City',
  ).map(({ happenings }) => happenings.map(({ kind, at }) => [kind, at]));

test('a signature from a tab that stayed open has its own date', () => {
  const [opened, reviewed, signed] = ['2027-01-07T18:00:00Z', '2027-01-07T18:05:00Z', '2027-01-11T16:00:00Z'];
  expect(timesOf(['opened', opened], ['line_viewed', reviewed], ['authorised', signed])).toEqual([
    [['signed', signed]],
    [
      ['opened', opened],
      ['reviewed', reviewed],
    ],
  ]);
});

test("a visit ends at the provider's midnight", () => {
  expect(timesOf(['opened', '2027-01-08T05:58:00Z'], ['authorised', '2027-01-08T06:01:00Z'])).toHaveLength(2);
});
