import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { startScheduler } from './scheduler';

vi.spyOn(console, 'warn').mockReturnValue();
beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function started(outcome) {
  const times = [];
  const sync = vi.fn(outcome);
  const scheduler = startScheduler(() => {
    times.push(performance.now());
    return sync();
  });
  return { ...scheduler, sync, waits: () => times.slice(1).map((time, index) => time - times[index]) };
}

test('polls at once, and then at a steady pace', async () => {
  const { waits } = started(async () => true);
  await vi.advanceTimersByTimeAsync(7500);
  expect(waits()).toEqual([2500, 2500, 2500]);
});

test.each([
  ['fails', async () => false],
  ['throws', () => Promise.reject(new Error('Disk full'))],
])('backs off to six seconds while the sync %s, and never gives up', async (_, outcome) => {
  const { waits } = started(outcome);
  await vi.advanceTimersByTimeAsync(3_600_000);
  expect(waits().length).toBeGreaterThan(120);
  waits().forEach((wait, index) => {
    const longest = [1000, 2000, 4000][index] ?? 6000;
    expect(wait).toBeGreaterThanOrEqual(0.75 * longest);
    expect(wait).toBeLessThanOrEqual(longest);
  });
});

test('a regained connection ends the backoff', async () => {
  const { sync, retryNow } = started(async () => false);
  await vi.advanceTimersByTimeAsync(120_000);
  sync.mockClear().mockResolvedValue(true);
  await retryNow();
  await vi.advanceTimersByTimeAsync(2500);
  expect(sync).toHaveBeenCalledTimes(2);
});

test('steady typing is sent soon, and not at each key', async () => {
  const { waits, changeWasMade } = started(async () => true);
  await vi.advanceTimersByTimeAsync(0);
  for (let keys = 0; keys < 16; keys++) {
    changeWasMade();
    await vi.advanceTimersByTimeAsync(100);
  }
  expect(waits()).toEqual([800, 800]);
});

test('typing does not cut a backoff short', async () => {
  const { sync, changeWasMade } = started(async () => false);
  for (let tries = 0; tries < 5; tries++) await vi.advanceTimersToNextTimerAsync();
  changeWasMade();
  await vi.advanceTimersByTimeAsync(4000);
  expect(sync).toHaveBeenCalledTimes(5);
});

test('never runs twice at once', async () => {
  const { sync, retryNow, changeWasMade } = started(() => new Promise(() => {}));
  await vi.advanceTimersByTimeAsync(0);
  void retryNow();
  changeWasMade();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(sync).toHaveBeenCalledOnce();
});

test('once stopped, nothing starts it', async () => {
  const { sync, stop, retryNow, changeWasMade } = started(async () => true);
  const running = retryNow();
  stop();
  await running;
  await retryNow();
  changeWasMade();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(sync).toHaveBeenCalledOnce();
});
