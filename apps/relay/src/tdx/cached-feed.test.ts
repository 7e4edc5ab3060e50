import { afterEach, describe, expect, it, vi } from 'vitest';
import { CachedFeed } from './cached-feed.ts';
import { PATIENCE } from './slot.ts';

const TTL = 60_000;

function setUp({ slowdown = 1, max = 10 } = {}) {
  const clock = { time: 1e6, now: () => clock.time };
  let loads = 0;
  const load = vi.fn(async () => ++loads);
  const feed = new CachedFeed({ ttl: TTL, max, load }, clock, () => slowdown);
  return { clock, load, feed };
}

afterEach(() => vi.useRealTimers());

describe('a cached feed', () => {
  it('loads once for all who ask together', async () => {
    const { feed, load } = setUp();
    const [first, second] = await Promise.all([feed.get('a'), feed.get('a')]);
    expect(first).toBe(second);
    expect(load).toHaveBeenCalledOnce();
  });

  it.each([
    [TTL - 1, 1, 1],
    [TTL, 1, 2],
    [-1, 1, 2],
    [2 * TTL, 3, 1],
  ])('after %i ms, slowed %i times, has loaded %i times', async (jump, slowdown, loads) => {
    const { feed, clock } = setUp({ slowdown });
    await feed.get('a');
    clock.time += jump;
    expect((await feed.get('a')).value).toBe(loads);
  });

  it('keeps the last value and its time through a failure', async () => {
    const { feed, clock, load } = setUp();
    const before = await feed.get('a');
    clock.time += TTL;
    load.mockRejectedValueOnce(new Error('down'));
    expect(await feed.get('a')).toBe(before);
  });

  it('remembers a failure for a moment, then recovers', async () => {
    const { feed, clock, load } = setUp();
    load.mockRejectedValueOnce(new Error('down'));
    await expect(feed.get('a')).rejects.toThrow('down');
    await expect(feed.get('a')).rejects.toThrow('down');
    clock.time += 5000;
    expect((await feed.get('a')).value).toBe(1);
  });

  it('answers with the old value while a slow load goes on', async () => {
    vi.useFakeTimers();
    const { feed, clock, load } = setUp();
    const before = await feed.get('a');
    clock.time += TTL;
    load.mockReturnValueOnce(new Promise(() => undefined));
    const answer = feed.get('a');
    await vi.advanceTimersByTimeAsync(PATIENCE);
    expect(await answer).toBe(before);
  });

  it('loads nothing for a payer who is out of points, and holds that against no other', async () => {
    const feed = new CachedFeed({ ttl: TTL, max: 1, load: async () => 1 }, Date, (payer) =>
      payer === 'spent' ? Infinity : 1,
    );
    await expect(feed.get('a', 'spent')).rejects.toMatchObject({ code: 'source_unavailable' });
    expect(await feed.get('a', 'other')).toBe(await feed.get('a', 'spent'));
  });

  it('keeps no more keys than it may', async () => {
    const { feed } = setUp({ max: 1 });
    await feed.get('a');
    await feed.get('b');
    expect((await feed.get('a')).value).toBe(3);
  });
});
