import { randomBytes, randomUUID } from 'node:crypto';
import { allRoutes, allStations, patternsOfRoute } from '@lailo/network';
import { DAY, MINUTE, SECOND, STALE_AFTER, uniqueBy } from '@lailo/transit';
import { filter, firstValueFrom } from 'rxjs';
import { describe, expect, it } from 'vitest';
import { ArrivalsService } from '../arrivals/arrivals.service.ts';
import { BundleService } from '../bundle/bundle.service.ts';
import { AT_STATION, BOARD } from '../reminders/testing/scene.ts';
import { PATIENTLY, TAIPEI_307, ownStack } from '../testing/stack.ts';
import { PointsMeter } from './points-meter.ts';

const ETA = `/eta?route=${TAIPEI_307}&dir=0`;
/** Stacks start at 08:00 with 25 days of the month left, so this is 120 calls a day. */
const settings = { TDX_MONTHLY_POINTS: 2, TRUST_PROXY: 'loopback' };

async function setUp() {
  const stack = await ownStack({ settings });
  const calls = async () => (await stack.control.usage()).calls;

  function callerAt(host) {
    const from = { 'x-forwarded-for': `192.0.2.${host}` };
    const json = async (path, { headers, ...init } = {}) =>
      (await stack.get(path, { ...init, headers: { ...from, ...headers } })).json();
    return {
      json,
      arm: (wish) =>
        json(`/reminders/${randomUUID()}`, {
          method: 'PUT',
          headers: {
            authorization: `Bearer ${randomBytes(32).toString('hex')}`,
            'content-type': 'application/json',
          },
          body: JSON.stringify({ ...BOARD, ...wish, channel: { kind: 'stream' } }),
        }),
      async ageOfArrivals() {
        const { updatedAt } = (await json(ETA)).find(({ seconds }) => seconds);
        return stack.clock.now() - Date.parse(updatedAt);
      },
    };
  }
  const isRationed = async () =>
    /fault="rationed"/.test(await (await stack.get('/metrics')).text());
  return { ...stack, bundle: stack.relay.get(BundleService), calls, callerAt, isRationed };
}

describe('an eager caller', () => {
  const HABITS = {
    async 'refreshes without a pause'(eager, { clock }) {
      for (let round = 0; round < 80; round++) {
        await Promise.all([eager.json(ETA), eager.json(`/vehicles?route=${TAIPEI_307}`)]);
        clock.advance(20 * SECOND);
      }
    },
    async 'asks for every fare'(eager, { bundle }) {
      const stations = (await allStations(bundle)).filter(({ kind }) => kind === 'tra');
      const pairs = ['1020', '1080', '4400'].flatMap((from) =>
        stations.slice(0, 25).map(({ id }) => `from=${from}&to=${id}`),
      );
      await Promise.all(pairs.map((pair) => eager.json(`/rail/fares?kind=tra&${pair}`)));
    },
    async 'arms reminders in every city'(eager, { bundle, clock, control, relay, callerAt }) {
      await control.setEta({ ...AT_STATION, seconds: 1200 });
      const buses = (await allRoutes(bundle)).filter(({ mode }) => mode === 'bus');
      for (const { id: routeId } of uniqueBy(buses, ({ region }) => region)) {
        const [{ direction, calls }] = await patternsOfRoute(bundle, routeId);
        await eager.arm({ routeId, direction, stopId: calls.at(-1).stopId });
      }
      expect(await callerAt(3).arm()).toMatchObject({ state: 'armed' });
      const next = clock.now() + 20 * SECOND;
      clock.set(next);
      await firstValueFrom(
        relay.get(ArrivalsService).updates$.pipe(filter(({ fetchedAt }) => fetchedAt >= next)),
      );
    },
  };

  it.each(Object.keys(HABITS))("who %s leaves the others' data fresh", async (habit) => {
    const stack = await setUp();
    const [eager, other] = [stack.callerAt(1), stack.callerAt(2)];
    await HABITS[habit](eager, stack);
    await expect.poll(stack.isRationed, PATIENTLY).toBe(true);
    expect(await stack.calls()).toBeLessThanOrEqual(32);

    stack.clock.advance(2 * MINUTE);
    expect(await other.ageOfArrivals()).toBeLessThan(STALE_AFTER);
    expect(await other.json('/rail/fares?kind=tra&from=1000&to=3300')).not.toEqual([]);
    // It may be a carrier's address, so it still gets all that the others keep fresh.
    expect(await eager.ageOfArrivals()).toBeLessThan(STALE_AFTER);
  });
});

describe('points', () => {
  it("run out for a crowd's day, but not for reminders or for tomorrow", async () => {
    const { callerAt, calls, clock } = await setUp();
    for (let host = 1; host <= 150; host++) {
      clock.advance(6 * MINUTE);
      await callerAt(host).json(ETA);
    }
    const spent = await calls();
    expect(spent).toBeLessThanOrEqual(96);

    clock.advance(MINUTE);
    await callerAt(151).arm();
    expect(await calls()).toBe(spent + 3);

    clock.advance(DAY / 2);
    expect(await callerAt(1).ageOfArrivals()).toBeLessThan(STALE_AFTER);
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
