import { CITY_CODES, REGIONS, distanceMetres, groupBy } from '@lailo/transit';
import { expect, test } from 'vitest';
import { Network } from '../simulator/bus/network.ts';
import { Snapshot } from '../simulator/snapshot.ts';
import { prepareSample } from '../stack/network.ts';
import { PLACES } from '../panel/places.ts';
import { readDepartures } from './services.ts';

const network = new Network(new Snapshot(await prepareSample()));
const callsOf = (routes) => routes.flatMap((route) => route.patterns).flatMap(({ calls }) => calls);

test('reads departures as single times and series', () => {
  expect(readDepartures('06:00-07:10/30 23:40')).toEqual([360, 390, 420, 1420]);
});

test('no generated stop id names two places', () => {
  const calls = callsOf(REGIONS.flatMap((region) => network.routesIn(region)));
  const clashes = [...groupBy(calls, ({ keys }) => keys.StopUID).values()].filter(
    ([first, ...others]) => others.some(({ lat, lon }) => lat !== first.lat || lon !== first.lon),
  );
  expect(clashes).toEqual([]);
});

test('buses stop on the right of the road', () => {
  const calls = callsOf([network.route('TPE16111')]);
  const [eastbound, westbound] = calls.filter(({ keys }) => keys.StopName.Zh_tw === '南京龍江路口');
  expect(eastbound.lat).toBeLessThan(westbound.lat);
});

test.each(CITY_CODES)("the panel's place in %s is a short walk from that city's buses", (city) => {
  const walks = callsOf(network.routesIn(city)).map((call) => distanceMetres(call, PLACES[city]));
  expect(Math.min(...walks)).toBeLessThan(300);
});
