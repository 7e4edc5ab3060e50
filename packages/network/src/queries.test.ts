import { prepareNetwork } from '@lailo/dev/stack/network.ts';
import { CITY_CODES, distanceMetres } from '@lailo/transit';
import { beforeAll, expect, test, vi } from 'vitest';
import {
  allCities,
  findRoute,
  findStop,
  oncePerBundle,
  patternsOfRoute,
  patternsWhere,
  servicesAtStops,
  stationsWithin,
  stopsById,
  stopsWhere,
  stopsWithin,
} from './index.ts';
import { openBundleFile } from './node/index.ts';

const TAIPEI_MAIN = { lat: 25.0468, lon: 121.5171 };

let bundle;
beforeAll(async () => {
  bundle = openBundleFile((await prepareNetwork()).bundlePath);
  return () => bundle.close();
});

test('cities come in their usual order', async () => {
  expect((await allCities(bundle)).map(({ code }) => code)).toEqual(CITY_CODES);
});

test('an unknown id finds nothing and spoils no batch', async () => {
  expect(await findRoute(bundle, "TPE'; --")).toBeNull();
  expect(await findStop(bundle, '')).toBeNull();
  expect([...(await stopsById(bundle, ['gone', 'TPE15250'])).keys()]).toEqual(['TPE15250']);
});

test('each service at a stop points at its own call', async () => {
  const patterns = new Map((await patternsWhere(bundle, 'TRUE')).map((each) => [each.id, each]));
  const services = await servicesAtStops(bundle, ['TPE15250', 'TPE15315']);
  expect(services.length).toBeGreaterThan(2);
  for (const { patternId, order, stop, stopId, visit } of services) {
    expect(patterns.get(patternId).calls[order - 1]).toMatchObject({ stop, stopId, visit });
  }
});

test('a loop leaves from its first stop and terminates there on its second visit', async () => {
  const [{ calls }] = await patternsOfRoute(bundle, 'KLRT-C');
  const services = await servicesAtStops(bundle, [calls[0].stopId]);
  expect(services.filter(({ direction }) => direction === 0)).toMatchObject([
    { visit: 1, terminates: false },
    { visit: 2, terminates: true },
  ]);
});

test.each([100, 500, 5000])(
  'the stops within %i m are those that a full scan finds',
  async (radius) => {
    const scanned = [...(await stopsWhere(bundle, 'TRUE')).values()]
      .map((stop) => distanceMetres(TAIPEI_MAIN, stop))
      .filter((metres) => metres <= radius)
      .sort((a, b) => a - b);
    expect(scanned).not.toEqual([]);
    expect((await stopsWithin(bundle, TAIPEI_MAIN, radius)).map(({ metres }) => metres)).toEqual(
      scanned,
    );
  },
);

test('Taipei Main Station has a station of each kind', async () => {
  const near = await stationsWithin(bundle, TAIPEI_MAIN, 300);
  expect(near.map(({ station }) => station.kind).sort()).toEqual(['metro', 'thsr', 'tra']);
});

test('a table is read once, but a failed read is tried again', async () => {
  const read = vi.fn().mockRejectedValueOnce(new Error('busy')).mockResolvedValue('rows');
  const cached = oncePerBundle(read);
  await expect(cached(bundle)).rejects.toThrow('busy');
  expect([await cached(bundle), await cached(bundle)]).toEqual(['rows', 'rows']);
  expect(read).toHaveBeenCalledTimes(2);
});
