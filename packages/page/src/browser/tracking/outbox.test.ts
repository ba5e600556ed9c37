import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createOutbox, QUIET_MS } from './outbox';

const OPENED = { type: 'opened' };
const viewed = (lineId) => ({ type: 'line_viewed', lineId });
const chose = (lineId, quantity = 1) => ({ type: 'selection_changed', lineId, selected: true, quantity });

function anOutbox(...replies) {
  const reports = [];
  const save = vi.fn();
  const send = async (events) => {
    reports.push(events);
    return replies.shift() ?? 204;
  };
  return { ...createOutbox({ unsent: [], send, save }), reports, save };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('reports a long run of taps once, even when a line is viewed meanwhile', async () => {
  const { add, reports } = anOutbox();
  for (let quantity = 2; quantity <= 9; quantity++) {
    add(chose('a', quantity));
    if (quantity === 3) add(viewed('b'));
    await vi.advanceTimersByTimeAsync(QUIET_MS - 1);
  }
  await vi.runAllTimersAsync();
  expect(reports).toEqual([[viewed('b'), chose('a', 9)]]);
});

it('keeps the last pick of a group last', async () => {
  const { add, reports } = anOutbox();
  for (const lineId of ['a', 'b', 'a']) add(chose(lineId));
  await vi.runAllTimersAsync();
  expect(reports).toEqual([[chose('b'), chose('a')]]);
});

it('keeps an event through no answer, 429 and 503 until it lands', async () => {
  const { add, reports, save } = anOutbox(0, 429, 503);
  add(OPENED);
  await vi.advanceTimersByTimeAsync(0);
  expect(save).toHaveBeenLastCalledWith([OPENED]);
  await vi.runAllTimersAsync();
  expect(reports).toEqual(Array(4).fill([OPENED]));
  expect(save).toHaveBeenLastCalledWith([]);
});

it('lets no later choice overtake a slow report', async () => {
  let answer;
  const { add, reports } = anOutbox(new Promise((resolve) => (answer = resolve)));
  add(chose('a', 2));
  await vi.runAllTimersAsync();
  add(chose('a', 3));
  await vi.runAllTimersAsync();
  expect(reports).toHaveLength(1);
  answer(204);
  await vi.runAllTimersAsync();
  expect(reports).toEqual([[chose('a', 2)], [chose('a', 3)]]);
});

it.each([
  ['drops a refused report and carries on', 400, [[OPENED], [viewed('a')]]],
  ['falls silent once the link is gone', 410, [[OPENED]]],
])('%s', async (_name, status, expected) => {
  const { add, reports } = anOutbox(status);
  add(OPENED);
  await vi.runAllTimersAsync();
  add(viewed('a'));
  await vi.runAllTimersAsync();
  expect(reports).toEqual(expected);
});
