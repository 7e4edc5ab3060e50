import { OUTAGE_KINDS } from '@lailo/dev/stack/index.ts';
import { DAY, MINUTE, SECOND } from '@lailo/transit';
import { describe, expect, it } from 'vitest';
import { ArrivalsService } from '../arrivals/arrivals.service.ts';
import { PATIENTLY, TAIPEI_307, ownStack } from '../testing/stack.ts';
import { PointsMeter } from './points-meter.ts';

const ETA = `/eta?route=${TAIPEI_307}&dir=0`;
const trackedIn = (etas) => etas.filter(({ status, seconds }) => status === 'normal' && seconds);

describe('when TDX fails', () => {
  it.each(OUTAGE_KINDS)('%s: the last value keeps its true age, then recovers', async (kind) => {
    const { json, control, clock } = await ownStack();
    const before = trackedIn(await json(ETA));
    expect(before.length).toBeGreaterThan(0);

    await control.startOutage(kind, 6 * SECOND);
    clock.advance(MINUTE);
    expect(trackedIn(await json(ETA))).toEqual(before);

    await control.endOutage();
    const updatedAt = async () => {
      clock.advance(5 * SECOND);
      return trackedIn(await json(ETA))[0].updatedAt;
    };
    await expect.poll(updatedAt, PATIENTLY).not.toBe(before[0].updatedAt);
  });

  it('and nothing is cached, the relay says so', async () => {
    const { get, control } = await ownStack();
    await control.startOutage('serverError');
    const response = await get(ETA);
    expect([response.status, response.headers.get('cache-control')]).toEqual([502, 'no-store']);
    expect((await response.json()).code).toBe('source_unavailable');
  });

  it('and the relay is stopped during a request, that request is still answered', async () => {
    const { json, control, clock, relay, stopRelay } = await ownStack();
    const before = await json(ETA);
    await control.startOutage('slow');
    clock.advance(MINUTE);
    const received = new Promise((resolve) => relay.getHttpServer().once('request', resolve));
    const answer = json(ETA);
    await received;
    await stopRelay();
    expect(await answer).toEqual(before);
  });
});

describe('points', () => {
  it("run out for one eager caller's day, but not for reminders or for tomorrow", async () => {
    // Enough for about 20 calls a day.
    const { json, control, clock, relay } = await ownStack({
      settings: { TDX_MONTHLY_POINTS: 0.35 },
    });
    const calls = async () => (await control.usage()).calls;
    for (let round = 0; round < 150; round++) {
      clock.advance(6 * MINUTE);
      await json(ETA);
    }
    const spent = await calls();
    expect(spent).toBeLessThan(18);

    clock.advance(MINUTE);
    await relay.get(ArrivalsService).live(TAIPEI_307);
    expect(await calls()).toBe(spent + 3);

    clock.advance(DAY / 2);
    expect(trackedIn(await json(ETA)).length).toBeGreaterThan(0);
  });

  it('spent survive a restart', async () => {
    const first = await ownStack();
    await first.json(ETA);
    const { calls, bytes } = await first.control.usage();
    await first.stopRelay();

    const second = await ownStack({ settings: { DATABASE_URL: first.databaseUrl } });
    expect(second.relay.get(PointsMeter).spentThisMonth).toBeCloseTo(
      calls / 1500 + bytes / 150e6,
      9,
    );
  });
});
