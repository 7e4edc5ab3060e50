import { describe, expect, it, vi } from 'vitest';
import { FRESH_FOR, RegionFeed } from './region-feed.ts';

const routeIds = Array.from({ length: 200 }, (_, index) => `R${index}`);
const RIDER = { purpose: 'riders', caller: 1 };

function setUp(slowdown = () => 1) {
  const clock = { time: 1e9, now: () => clock.time };
  const load = vi.fn(async (ids = routeIds) => ids.map((routeId) => ({ routeId, at: clock.time })));
  const source = { routeIds, load, slowdown, wholeIsCheaper: (wanted) => wanted > 75 };
  const feed = new RegionFeed(source, clock);
  const ask = (ids, payer = RIDER) => Promise.all(ids.map((id) => feed.refresh(id, payer)));
  const asked = () => load.mock.calls.map(([ids]) => ids ?? 'all');
  return { clock, load, feed, ask, asked };
}

describe("a region's feed", () => {
  it('makes one call for riders who ask together, 25 routes at a time', async () => {
    const { ask, asked } = setUp();
    await ask([...routeIds.slice(0, 30), 'R0', 'R0']);
    await ask(['R1']);
    expect(asked().map((ids) => ids.length)).toEqual([25, 5]);
  });

  it('renews every watched route in one round, and forgets those nobody asks for', async () => {
    const { ask, asked, clock } = setUp();
    await ask(['R0']);
    clock.time += 5000;
    await ask(['R1']);
    clock.time += FRESH_FOR;
    await ask(['R0']);
    await ask(['R1']);
    clock.time += 10 * FRESH_FOR;
    await ask(['R0']);
    expect(asked()).toEqual([['R0'], ['R1'], ['R0', 'R1'], ['R0']]);
  });

  it('takes the whole region once that is cheaper, which serves every route', async () => {
    const { ask, asked, feed } = setUp();
    await ask(routeIds.slice(0, 80));
    await ask(['R199']);
    expect(asked()).toEqual(['all']);
    expect(feed.latest('R199').value).toMatchObject([{ routeId: 'R199' }]);
  });

  it('costs a few calls when one caller goes through every route in turn', async () => {
    const { ask, asked } = setUp();
    for (const routeId of routeIds) await ask([routeId]);
    expect(asked()).toEqual([['R0'], ['R1'], ['R2'], ['R3'], 'all']);
  });

  it('asks again when the clock is set back', async () => {
    const { ask, load, clock } = setUp();
    await ask(['R0']);
    clock.time -= 1000;
    await ask(['R0']);
    expect(load).toHaveBeenCalledTimes(2);
  });

  it("renews no route of a payer who is short of points at another's expense", async () => {
    const other = { purpose: 'reminders', caller: 2 };
    const { ask, load, clock } = setUp((payer) => (payer === RIDER ? 10 : 1));
    await ask(['R0']);
    await ask(['R2'], other);
    clock.time += FRESH_FOR;
    await Promise.all([ask(['R0', 'R2']), ask(['R1'], other)]);
    expect(load.mock.calls.slice(2)).toEqual([[['R1', 'R2'], other]]);
  });

  it('has rows for a rider whose call was overtaken by one for the whole region', async () => {
    const { ask, load, feed } = setUp();
    const answers = [];
    load.mockImplementation(() => new Promise((resolve) => answers.push(resolve)));
    const seen = ask(['R0']).then(() => feed.latest('R0')?.value);
    await vi.waitFor(() => expect(answers).toHaveLength(1));
    void ask(routeIds);
    await vi.waitFor(() => expect(answers).toHaveLength(2));
    answers[0]([{ routeId: 'R0' }]);
    setTimeout(() => answers[1]([{ routeId: 'R0' }]));
    expect(await seen).toEqual([{ routeId: 'R0' }]);
  });

  it('does not let a slow answer replace a newer one', async () => {
    const { ask, load, clock, feed } = setUp();
    let answerSlowly;
    load.mockReturnValueOnce(new Promise((resolve) => (answerSlowly = resolve)));
    const slow = ask(['R0']);
    await vi.waitFor(() => expect(load).toHaveBeenCalled());
    clock.time += FRESH_FOR;
    await ask(['R1']);
    answerSlowly([{ routeId: 'R0', at: 0 }]);
    await slow;
    expect(feed.latest('R0').value).toEqual([{ routeId: 'R0', at: clock.time }]);
  });
});
