import {ServerError} from '@/sync';
import {worker} from '@/sync/worker';

beforeEach(() => jest.useFakeTimers({now: 0}));
afterEach(() => jest.useRealTimers());

function failingWith(error) {
  const tries = [];
  const running = worker(async () => {
    tries.push(Date.now());
    throw error;
  });
  running.start();
  return {tries, running};
}

test('failures back off up to half a minute, however much new work comes', async () => {
  const {tries, running} = failingWith(new ServerError('unreachable'));
  for (let second = 0; second < 300; second++) {
    running.wake();
    await jest.advanceTimersByTimeAsync(1000);
  }
  expect(tries.length).toBeGreaterThan(10);
  tries.slice(1).forEach((at, place) => {
    const longest = Math.min(1000 * 2 ** place, 30_000);
    expect(at - tries[place]).toBeGreaterThanOrEqual(longest / 2 - 1);
    expect(at - tries[place]).toBeLessThanOrEqual(longest);
  });
  running.hurry();
  expect(tries.at(-1)).toBe(Date.now());
});

test('nothing cuts short a wait that the server asked for', async () => {
  const {tries, running} = failingWith(new ServerError('tooManyRequests', {status: 429, retryAfterMs: 90_000}));
  await jest.advanceTimersByTimeAsync(1000);
  running.hurry();
  await jest.advanceTimersByTimeAsync(100_000);
  expect(tries).toEqual([0, 90_000]);
  running.stop();
  expect(jest.getTimerCount()).toBe(0);
});
