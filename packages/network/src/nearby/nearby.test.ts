import { nationalSnapshotDir, prepareNetwork } from '@lailo/dev/stack/index.ts';
import { distanceMetres, groupBy } from '@lailo/transit';
import { isInTaiwan } from '@lailo/transit/nearby';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { allCities, allStations, servicesAtStops, stopsWhere } from '../index.ts';
import { openBundleFile } from '../node/index.ts';
import { bikeCitiesAround, cityAt, surroundingsOf } from './index.ts';

const MAIN_STATION = { lat: 25.0468, lon: 121.5172 };
const SLOW = 600_000;

let bundle;
let busStops;

beforeAll(async () => {
  bundle = openBundleFile((await prepareNetwork(nationalSnapshotDir)).bundlePath);
  busStops = [...(await stopsWhere(bundle, "kind = 'bus'")).values()];
  return () => bundle.close();
}, SLOW);

/** Points up to a kilometre from a stop, as many in each city as in any other. */
function seededPoints(count) {
  const cities = [...groupBy(busStops, ({ city }) => city).values()];
  expect(cities).toHaveLength(22);
  const offset = fc.integer({ min: -700, max: 700 });
  const draws = fc.sample(fc.tuple(fc.nat(), offset, offset), {
    seed: 6,
    numRuns: count,
    unbiased: true,
  });
  return draws.map(([pick, north, east], index) => {
    const stops = cities[index % cities.length];
    const { lat, lon } = stops[pick % stops.length];
    return { lat: lat + north / 1e5, lon: lon + east / 1e5 };
  });
}

const bikeCities = async (point) =>
  (await bikeCitiesAround(bundle, point, 500)).map(({ code }) => code);

test('equals a brute-force haversine at 1,000 points', { timeout: SLOW }, async () => {
  const everything = [
    ...busStops.map(({ id, lat, lon }) => ({ key: `stop ${id}`, lat, lon })),
    ...(await allStations(bundle)).map(({ kind, id, lat, lon }) => ({
      key: `${kind} ${id}`,
      lat,
      lon,
    })),
  ];
  const radii = new Set();
  for (const point of seededPoints(1000)) {
    const within = (all, metres) => all.filter((each) => distanceMetres(point, each) <= metres);
    const far = within(everything, 1000);
    const near = within(far, 500);
    const found = await surroundingsOf(bundle, point, true);

    const keysOf = (all) => all.map(({ key }) => key).sort();
    expect(keysOf(found.entries)).toEqual(keysOf(near.length > 0 ? near : far));
    const distances = found.entries.map((entry) => distanceMetres(point, entry));
    expect(found.entries.map(({ metres }) => metres)).toEqual(distances.sort((a, b) => a - b));
    radii.add(found.metres);
  }
  expect(radii).toEqual(new Set([500, 1000]));
});

test('looks no further than 500 m unasked', async () => {
  const yushan = { lat: 23.47, lon: 120.957 };
  expect(await surroundingsOf(bundle, yushan)).toMatchObject({ metres: 500, entries: [] });
});

test('each stop has its own routes', async () => {
  const { entries } = await surroundingsOf(bundle, MAIN_STATION);
  const stops = entries.filter(({ kind }) => kind === 'stop');
  expect(stops.length).toBeGreaterThan(3);
  for (const { stop, services } of stops) {
    expect(services).toEqual(await servicesAtStops(bundle, [stop.id]));
  }
});

test('the main station shows once for the metro, with its lines, and once for each railway', async () => {
  const { entries } = await surroundingsOf(bundle, MAIN_STATION);
  const stations = entries.filter(({ kind }) => kind === 'station');
  expect(stations.map(({ station }) => station.kind).sort()).toEqual(['metro', 'thsr', 'tra']);
  expect(stations[0].lines.map(({ line }) => line.code).sort()).toEqual(['A', 'BL', 'R']);
});

test('every stop counts as being in Taiwan', () => {
  expect(busStops.filter((stop) => !isInTaiwan(stop))).toEqual([]);
});

test("a city's centre is in that city, and Tokyo in none", async () => {
  for (const city of await allCities(bundle)) expect(await cityAt(bundle, city)).toBe(city.code);
  expect(await cityAt(bundle, { lat: 35.68, lon: 139.77 })).toBeUndefined();
});

test("Tamsui is in New Taipei, though Taipei's centre is nearer", async () => {
  expect(await cityAt(bundle, { lat: 25.168, lon: 121.4456 })).toBe('NewTaipei');
});

test('bikes come from both cities near a border, and from none where TDX has none', async () => {
  expect(await bikeCities({ lat: 25.063, lon: 121.507 })).toEqual(['Taipei', 'NewTaipei']);
  expect(await bikeCities({ lat: 25.0412, lon: 121.5652 })).toEqual(['Taipei']);
  expect(await bikeCities({ lat: 23.5679, lon: 119.5666 })).toEqual([]);
});

describe.skipIf(!process.env.SNAPSHOT_DIR)('on the whole country', () => {
  test('Taipei Main Station is a short list of stops, not a row for each route', async () => {
    const { entries } = await surroundingsOf(bundle, MAIN_STATION);
    expect(entries.length).toBeLessThan(35);
    expect(entries.flatMap(({ services = [] }) => services).length).toBeGreaterThan(300);
  });
});
