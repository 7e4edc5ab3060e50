import { prepareNetwork } from '@lailo/dev/stack/network.ts';
import { findStop } from '@lailo/network';
import { openBundleFile } from '@lailo/network/node';
import { MINUTE } from '@lailo/transit';
import { itineraryOf, legSpan } from '@lailo/transit/plan';
import { afterAll, expect, test } from 'vitest';
import { fakeTripService } from '../../../../../test/fakes/trip-service.ts';
import { planTrip } from './plan-trip.ts';

const bundle = openBundleFile((await prepareNetwork()).bundlePath);
afterAll(() => bundle.close());

const departAt = Date.parse('2027-01-07T08:00:00+08:00');
const [zhongyi, zhuwei] = await Promise.all(
  ['TRTC-R24', 'TRTC-R26'].map((id) => findStop(bundle, id)),
);
const northOf = ({ lat, lon }, metres) => ({
  name: { zh: '家', en: 'Home' },
  lat: lat + metres / 111_195,
  lon,
});
const trip = { from: northOf(zhongyi, 180), to: northOf(zhuwei, 100), departAt };

test('sends only stop ids and a time, and adds the first and last walks itself', async () => {
  const ride = { mode: 'metro', ...legSpan(zhongyi, zhuwei, departAt + 8 * MINUTE, 5), waitMin: 5 };
  const trips = fakeTripService({ itineraries: [itineraryOf([ride])] });
  const { itineraries } = await planTrip({ bundle, trips }, trip);

  expect(trips.sent).toEqual([
    {
      origin: { stopId: 'TRTC-R24' },
      destination: { stopId: 'TRTC-R26' },
      departAt: '2027-01-07T08:03:00+08:00',
    },
  ]);
  expect(itineraries).toMatchObject([
    { depTime: '2027-01-07T08:00:00+08:00', totalMin: 15, walkMin: 5 },
  ]);
});

test.each([
  ['samePlace', { to: northOf(zhongyi, 190) }],
  ['noStopNearOrigin', { from: northOf(zhongyi, 60_000) }],
  ['noStopNearDestination', { to: northOf(zhongyi, 60_000) }],
])('tells %s without asking', async (problem, changes) => {
  const trips = fakeTripService();
  expect(await planTrip({ bundle, trips }, { ...trip, ...changes })).toBe(problem);
  expect(trips.sent).toEqual([]);
});

test('two places by one stop are a walk', async () => {
  const plan = await planTrip({ bundle, trips: fakeTripService() }, { ...trip, to: zhongyi });
  expect(plan.itineraries).toMatchObject([{ legs: [{ mode: 'walk', durationMin: 3 }] }]);
});

test('neighbours whose nearest stops differ are a walk, not a ride between those stops', async () => {
  const guandu = await findStop(bundle, 'TRTC-R25');
  const along = (share) => ({
    name: { zh: '家', en: 'Home' },
    lat: zhongyi.lat + share * (guandu.lat - zhongyi.lat),
    lon: zhongyi.lon + share * (guandu.lon - zhongyi.lon),
  });
  const short = { from: along(0.4), to: along(0.6), departAt };
  const plan = await planTrip({ bundle, trips: fakeTripService() }, short);
  expect(plan.itineraries).toMatchObject([{ legs: [{ mode: 'walk' }] }]);
});

test('where nothing runs, a walk of up to 50 minutes is still a way', async () => {
  const plan = await planTrip({ bundle, trips: fakeTripService() }, trip);
  expect(plan.itineraries).toMatchObject([{ legs: [{ mode: 'walk' }] }]);
});

test('tells no way from no answer', async () => {
  const far = { ...trip, to: await findStop(bundle, 'TRTC-R10') };
  expect(await planTrip({ bundle, trips: fakeTripService() }, far)).toBe('noWay');
  const trips = fakeTripService({ failure: new Error('timed out') });
  await expect(planTrip({ bundle, trips }, trip)).rejects.toThrow('timed out');
});
