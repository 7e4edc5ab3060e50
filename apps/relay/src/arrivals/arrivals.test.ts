import { etasSchema, vehiclesSchema } from '@lailo/contract';
import { WEEKDAY_MORNING } from '@lailo/dev/stack/index.ts';
import { allRoutes, patternsOfRoute, servicesAtStops } from '@lailo/network';
import { HOUR, MINUTE, SECOND, callKey, dueAt } from '@lailo/transit';
import { firstValueFrom } from 'rxjs';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { BundleService } from '../bundle/bundle.service.ts';
import { TAIPEI_307, ownStack, sharedStack } from '../testing/stack.ts';
import { ArrivalsService } from './arrivals.service.ts';

const OUTBOUND = `route=${TAIPEI_307}&dir=0`;
const stack = sharedStack();
let bundle, calls, midway;

beforeAll(async () => {
  bundle = stack.relay.get(BundleService);
  ({ calls } = (await patternsOfRoute(bundle, TAIPEI_307)).find((each) => each.direction === 0));
  const { stopId } = calls.find(({ stop }) => /[臺台]北車站/.test(stop.name.zh));
  midway = { routeId: TAIPEI_307, direction: 0, stopId };
});

beforeEach(async () => {
  await stack.control.reset();
  stack.clock.advance(MINUTE);
});

const etaMidway = async () =>
  (await stack.json(`/eta?${OUTBOUND}`)).find(({ stopId }) => stopId === midway.stopId);

describe('/eta', () => {
  it('gives every call of a direction, in order', async () => {
    const etas = etasSchema.parse(await stack.json(`/eta?${OUTBOUND}`));
    expect(etas.map(({ stopId }) => stopId)).toEqual(calls.map(({ stopId }) => stopId));
    expect(etas.filter(({ seconds }) => seconds !== null).length).toBeGreaterThan(40);
  });

  it('says when the bus is due', async () => {
    const due = stack.clock.now() + 290 * SECOND;
    await stack.control.setEta({ ...midway, seconds: 290 });
    expect(Math.abs(dueAt(await etaMidway()) - due)).toBeLessThan(10 * SECOND);
  });

  it.each([
    ['lastBus', { status: 'lastBus' }],
    ['skipped', { status: 'noService', reason: 'skipped', seconds: null }],
  ])('passes on the status %s', async (status, expected) => {
    await stack.control.setStatus({ ...midway, status });
    expect(await etaMidway()).toMatchObject(expected);
  });

  it('gives every route at the whole stop for one of its poles, whatever else is asked', async () => {
    const services = await servicesAtStops(bundle, [midway.stopId]);
    const etas = await stack.json(`/eta?stop=gone,${midway.stopId}`);
    expect(services.length).toBeGreaterThan(1);
    expect(etas.map(callKey).sort()).toEqual(
      services.map((service) => callKey({ ...service, routeId: service.route.id })).sort(),
    );
  });

  it('asks TDX once for a crowd', async () => {
    await Promise.all(Array.from({ length: 30 }, () => stack.json(`/eta?${OUTBOUND}`)));
    expect((await stack.control.usage()).calls).toBe(1);
  });

  it('shows the first departure before service starts', async () => {
    const early = await ownStack({ now: WEEKDAY_MORNING - 4.5 * HOUR });
    const [first] = await early.json(`/eta?${OUTBOUND}`);
    expect(first).toMatchObject({ status: 'notDeparted', seconds: null });
    expect(first.scheduled.at).toMatch(/^2027-01-07T05:/);
  });

  it.each(['', 'route=a&stop=b', 'route=a&dir=2', `stop=${Array(101).fill('a')}`])(
    'refuses the query %#',
    async (query) => {
      expect((await stack.json(`/eta?${query}`)).code).toBe('invalid_request');
    },
  );
});

describe('/vehicles', () => {
  it('gives the plated buses of a direction, until they go off duty', async () => {
    const vehicles = vehiclesSchema.parse(await stack.json(`/vehicles?${OUTBOUND}`));
    expect(new Set(vehicles.map(({ direction }) => direction))).toEqual(new Set([0]));
    const [, { plate }, { plate: other }] = vehicles;

    await stack.control.goOffDuty({ routeId: TAIPEI_307, plate });
    stack.clock.advance(MINUTE);
    const plates = (await stack.json(`/vehicles?${OUTBOUND}`)).map((vehicle) => vehicle.plate);
    expect(plates).toContain(other);
    expect(plates).not.toContain(plate);
  });
});

describe('/alerts', () => {
  it('gives an alert to the routes that it concerns, from one call for each region', async () => {
    const routes = await allRoutes(bundle);
    const alerts = await Promise.all(routes.map(({ id }) => stack.json(`/alerts?route=${id}`)));
    const concerned = alerts.filter((list) => list.some(({ title }) => title));
    expect(concerned.length).toBeGreaterThan(0);
    expect(concerned.length).toBeLessThan(routes.length / 2);
    expect((await stack.control.usage()).calls).toBe(21);
  });
});

it.each(['metro', 'ferry'])('answers made-up ids and a %s without asking TDX', async (mode) => {
  const { id } = (await allRoutes(bundle)).find((route) => route.mode === mode);
  const [{ calls: stations }] = await patternsOfRoute(bundle, id);
  const paths = ['eta', 'vehicles', 'alerts']
    .flatMap((name) => [`/${name}?route=TPE0`, `/${name}?route=${id}`])
    .concat(`/eta?stop=TPE0,${stations[0].stopId}`);
  for (const path of paths) expect(await stack.json(path)).toEqual([]);
  expect((await stack.control.usage()).calls).toBe(0);
});

it('polls a held route until its last holder lets go', async () => {
  const arrivals = stack.relay.get(ArrivalsService);
  const [one, other] = [{ routeId: TAIPEI_307 }, { routeId: TAIPEI_307 }];
  arrivals.hold(one);
  arrivals.hold(other);
  const first = await firstValueFrom(arrivals.updates$);
  expect(first.vehicles.length).toBeGreaterThan(0);

  arrivals.release(one);
  arrivals.release(one);
  stack.clock.advance(20 * SECOND);
  expect((await firstValueFrom(arrivals.updates$)).fetchedAt).toBeGreaterThan(first.fetchedAt);

  arrivals.release(other);
  expect(await (await stack.get('/metrics')).text()).toContain('lailo_held_routes 0');
});
