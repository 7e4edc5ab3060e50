import { prepareNetwork } from '@lailo/dev/stack/network.ts';
import { allRoutes, patternsWhere, scheduleWhere, stopsWithin } from '@lailo/network';
import { openBundleFile } from '@lailo/network/node';
import { searchNetwork } from '@lailo/network/search';
import { BUS_DATASETS } from '@lailo/tdx/static';
import { REGIONS, distanceMetres } from '@lailo/transit';
import { beforeAll, describe, expect, test } from 'vitest';
import { Snapshot } from './snapshot/snapshot.ts';

describe.skipIf(!process.env.SNAPSHOT_DIR)('the whole country', { timeout: 120_000 }, () => {
  let bundle, snapshot, routes, patterns;
  beforeAll(async () => {
    const { bundlePath, snapshotDir } = await prepareNetwork(process.env.SNAPSHOT_DIR);
    snapshot = new Snapshot(snapshotDir);
    bundle = openBundleFile(bundlePath);
    routes = await allRoutes(bundle);
    patterns = await patternsWhere(bundle, 'TRUE');
    return () => bundle.close();
  }, 600_000);

  test('has every bus route, each with stops', () => {
    const listed = REGIONS.flatMap((region) => snapshot.rows(BUS_DATASETS.routes(region)));
    const withStops = new Set(patterns.map((pattern) => pattern.routeId));
    expect(listed.length).toBeGreaterThan(3400);
    expect(listed.filter(({ id }) => !withStops.has(id))).toEqual([]);
  });

  test('keeps every time of every coach trip', async () => {
    const published = snapshot
      .rows(BUS_DATASETS.schedules('InterCity'))
      .flatMap(({ trips }) => trips);
    const { trips } = await scheduleWhere(bundle, "routes.mode = 'coach'");
    const kept = trips.map(({ departure, offsets }) =>
      offsets.flatMap((offset) => (offset === null ? [] : (departure + offset) % 1440)).join(),
    );
    expect(kept.sort()).toEqual(
      published.map(({ times }) => times.map((time) => time.minutes).join()).sort(),
    );
  });

  test('has run times that never go back', () => {
    const goesBack = ({ calls }) =>
      calls.some((call, index) => call.runSeconds < (calls[index - 1]?.runSeconds ?? 0));
    expect(
      patterns.filter((pattern) => goesBack(pattern) || !pattern.calls.at(-1).runSeconds),
    ).toEqual([]);
  });

  test('puts every pole within a short walk of its stop', () => {
    const stops = new Map(
      patterns.flatMap(({ calls }) => calls.map((call) => [call.stopId, call.stop])),
    );
    const strays = REGIONS.flatMap((region) =>
      snapshot
        .rows(BUS_DATASETS.sequences(region))
        .flatMap((sequence) => (sequence.stops.length > 1 ? sequence.stops : []))
        .filter((pole) => distanceMetres(pole, stops.get(pole.id)) > 250),
    );
    expect(strays).toEqual([]);
  });

  test('has trains on every metro pattern', async () => {
    const { trips, bands } = await scheduleWhere(bundle, "routes.mode = 'metro'");
    const metro = await patternsWhere(bundle, "routes.mode = 'metro'");
    expect(new Set([...trips, ...bands].map((entry) => entry.patternId))).toEqual(
      new Set(metro.map(({ id }) => id)),
    );
  });

  test('reads as a short list of stops at Taipei Main Station', async () => {
    const { length } = await stopsWithin(bundle, { lat: 25.0468, lon: 121.5171 }, 300);
    expect(length).toSatisfy((count) => count > 5 && count < 16);
  });

  test('finds each route by its own name in its own city', async () => {
    for (const { id, name, region } of routes) {
      const { routes: found } = await searchNetwork(
        bundle,
        name.zh,
        region === 'InterCity' ? {} : { city: region },
      );
      expect(
        found.map((route) => route.id),
        name.zh,
      ).toContain(id);
    }
  });

  test('finds the five routes called 307 before any longer name', async () => {
    const found = (await searchNetwork(bundle, '307')).routes;
    expect(found[0].id).toBe('TPE16111');
    expect(found.slice(0, 6).map(({ name }) => name.zh)).toEqual([
      ...Array(5).fill('307'),
      '307西藏三民',
    ]);
  });
});
