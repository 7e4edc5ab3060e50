import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { nationalSnapshotDir, prepareNetwork } from '@lailo/dev/stack/index.ts';
import { openBundleFile } from '@lailo/network/node';
import { planDoorToDoor, readWholeNetwork } from '@lailo/network/plan';
import { Planner, buildNetwork } from '@lailo/planner';
import { distanceMetres, instantAt } from '@lailo/transit';
import { isClear, isRide } from '@lailo/transit/plan';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';

const KILOMETRES = [0.3, 2, 6, 15, 40, 400];

function publicBuildings() {
  return ['schools', 'post-offices', 'libraries', 'markets', 'emergency-hospitals']
    .map((kind) => readFileSync(join(nationalSnapshotDir, `geo/landmarks/${kind}.geojson.gz`)))
    .flatMap((bytes) => JSON.parse(gunzipSync(bytes)).features)
    .map(({ geometry: { coordinates } }) => ({ lon: coordinates[0], lat: coordinates[1] }));
}

/** As many trips round the corner as across the island, from 06:00 to midnight. */
function drawTrips(places, numRuns) {
  const draw = fc.noBias(fc.tuple(fc.nat(), fc.nat(), fc.integer({ min: 360, max: 1439 })));
  return fc.sample(draw, { seed: 7, numRuns }).flatMap(([start, end, minute], index) => {
    const from = places[start % places.length];
    const [least, most] = KILOMETRES.slice(index % (KILOMETRES.length - 1)).map((km) => km * 1000);
    const ends = places.filter((to) => {
      const metres = distanceMetres(from, to);
      return metres > least && metres <= most;
    });
    const to = ends[end % ends.length];
    return to ? { from, to, departAt: instantAt('2027-01-07', minute) } : [];
  });
}

const metresOf = ({ from, to }) => distanceMetres(from, to);

describe.skipIf(!nationalSnapshotDir)('between public buildings all over the country', () => {
  let barriers, patterns;
  const answers = [];

  beforeAll(async () => {
    const bundle = openBundleFile((await prepareNetwork(nationalSnapshotDir)).bundlePath);
    const source = await readWholeNetwork(bundle);
    const planner = new Planner(buildNetwork(source));
    barriers = source.barriers;
    patterns = new Map(source.patterns.map((pattern) => [pattern.id, pattern]));
    for (const trip of drawTrips(publicBuildings(), 1000)) {
      const { itineraries } = await planDoorToDoor(bundle, trip, async (ask) => planner.plan(ask));
      if (itineraries) answers.push({ straight: metresOf(trip), itineraries });
    }
    bundle.close();
  }, 600_000);

  const passedBy = ({ options: [{ patternId, fromOrder, toOrder }] }) =>
    patterns
      .get(patternId)
      .calls.slice(fromOrder, toOrder - 1)
      .flatMap(({ stop, boarding }) => (boarding === 'both' ? stop : []));

  const FOLLIES = {
    'rides for under 300 m of open street': ({ rides }) =>
      rides.some((ride) => metresOf(ride) < 300 && isClear(barriers, ride.from, ride.to)),
    'has a bus do over 110 km/h': ({ rides }) =>
      rides.some((ride) => metresOf(ride) > (110_000 / 60) * (ride.durationMin + 3)),
    'waits over two hours to change': ({ rides }) =>
      rides.slice(1).some(({ waitMin }) => waitMin > 120),
    'rides 2 km past the stop where it could have changed': ({ rides }) =>
      rides
        .slice(1)
        .some((ride, before) =>
          passedBy(ride).some(
            (stop) =>
              distanceMetres(stop, ride.from) > 2000 &&
              passedBy(rides[before]).some((other) => distanceMetres(stop, other) < 50),
          ),
        ),
    'walks as far as the whole way, and rides too': ({ walkMin, straight }) =>
      walkMin > 20 && 64 * walkMin >= straight,
    'spends two hours going three times the distance': ({ legs, totalMin, straight }) =>
      totalMin > 120 && legs.reduce((sum, leg) => sum + metresOf(leg), 0) > 3 * straight + 2000,
  };

  test.each(Object.keys(FOLLIES))('nothing that is offered %s', (folly) => {
    const offered = answers.flatMap(({ straight, itineraries }) =>
      itineraries.map((each) => ({ ...each, straight, rides: each.legs.filter(isRide) })),
    );
    const foolish = offered
      .filter(({ lastResort, rides }) => !lastResort && rides.length > 0)
      .filter(FOLLIES[folly])
      .map(({ rides }) => rides.map(({ from, to }) => `${from.name.zh}→${to.name.zh}`).join(' '));
    expect(foolish).toEqual([]);
  });

  test('nine trips in ten have more than a last resort', () => {
    const served = answers.filter(({ itineraries: [best] }) => !best.lastResort);
    expect(served.length).toBeGreaterThan(900);
  });
});
