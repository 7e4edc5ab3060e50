import { findStop, servicesAtStops, stopsOfSite } from '@lailo/network';
import { expect, test } from 'vitest';
import { build, busFiles } from '../testing/build.ts';
import { sequence, stop } from '../testing/records.ts';

/** A route through `middle` on a road that runs east, or west when `way` is -1. */
function through(routeId, middle, way = 1) {
  const end = (side) => stop(`${routeId}/${side}`, `端點${side}`, 1000 * side);
  return sequence(routeId, [end(-way), middle, end(way)]);
}

test('poles join by name and side of the road, across cities and coaches', async () => {
  const { bundle } = await build(
    busFiles('Taipei', {
      StopOfRoute: [
        through('TPE1', stop('TPE100', '臺北車站（忠孝）', 0)),
        through('TPE2', stop('TPE99', '臺北車站（忠孝）|Taipei Main Sta.', 60)),
        through('TPE3', stop('TPE200', '臺北車站（忠孝）', 0, 15), -1),
        through('TPE4', stop('TPE300', '行政院', 5)),
      ],
    }),
    busFiles('InterCity', { StopOfRoute: [through('THB5', stop('THB500', '台北車站(忠孝)', 90))] }),
  );
  const eastbound = await findStop(bundle, 'THB500');
  const services = await servicesAtStops(bundle, ['TPE100']);

  expect(eastbound.name).toEqual({ zh: '臺北車站（忠孝）', en: 'Taipei Main Sta.' });
  expect(services.map(({ route }) => route.id)).toEqual(['TPE1', 'TPE2', 'THB5']);
  expect(await stopsOfSite(bundle, eastbound.siteId)).toMatchObject([
    { id: 'TPE99', heading: 'E' },
    { id: 'TPE200', heading: 'W' },
  ]);
});

test('namesakes far apart are separate sites, even under one station id', async () => {
  const school = (id, north) => stop(id, '中山國小', 0, north, { StationID: '7' });
  const StopOfRoute = [through('TPE1', school('TPE10', 0)), through('TPE2', school('TPE20', 900))];
  const { bundle } = await build(busFiles('Taipei', { StopOfRoute }));
  expect((await findStop(bundle, 'TPE10')).siteId).not.toBe(
    (await findStop(bundle, 'TPE20')).siteId,
  );
});

test("a bus station's bays are one stop", async () => {
  const StopOfRoute = [1, 2, 3, 4, 5, 6, 7, 8].map((n) => {
    const bay = stop(`THB${n}0`, '轉運站', n < 7 ? 0 : 70, 0, { StationID: n < 7 ? 'A' : 'B' });
    return sequence(`THB${n}`, [bay, stop(`THB${n}1`, `終點${n}`, n < 7 ? 5000 : -5000)]);
  });
  const { bundle } = await build(busFiles('InterCity', { StopOfRoute }));
  expect(await servicesAtStops(bundle, ['THB80'])).toHaveLength(8);
});

test('a stated bearing wins, and a pole that serves both ways has no heading', async () => {
  const shared = stop('TPE20', '山村', 300);
  const { bundle } = await build(
    busFiles('Taipei', {
      StopOfRoute: [
        through('TPE1', stop('TPE10', '巷口', 0)),
        through('TPE2', shared),
        through('TPE3', shared, -1),
      ],
      Stop: [
        { StopUID: 'TPE10', Bearing: 'NE' },
        { StopUID: 'TPE20', Bearing: 'E' },
      ],
    }),
  );
  expect((await findStop(bundle, 'TPE10')).heading).toBe('NE');
  expect((await findStop(bundle, 'TPE20')).heading).toBeNull();
});
