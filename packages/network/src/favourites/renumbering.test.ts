import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { buildBundle } from '@lailo/data';
import { nationalSnapshotDir } from '@lailo/dev/stack/paths.ts';
import { allRoutes, patternsWhere } from '@lailo/network';
import { openBundleFile } from '@lailo/network/node';
import { groupBy, uniqueBy } from '@lailo/transit';
import { markRoute, starredRoute, starredStop } from '@lailo/transit/favourites';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { relinkFavourites } from './index.ts';

const OLDER = 'tdx-recordings/bus/older-static/StopOfRoute_Kaohsiung_2023-09.json.gz';
const NEWER = 'tdx/v2/Bus/StopOfRoute/City/Kaohsiung.json.gz';

/** A bundle of one city from its stop lists alone. */
async function bundleOf(file, snapshotDir) {
  const lists = JSON.parse(gunzipSync(readFileSync(join(nationalSnapshotDir, file))).toString());
  const datasets = { StopOfRoute: lists, Route: uniqueBy(lists, (list) => list.RouteUID) };
  for (const [name, rows] of Object.entries(datasets)) {
    const path = join(snapshotDir, `tdx/v2/Bus/${name}/City/Kaohsiung.json.gz`);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, gzipSync(JSON.stringify(rows)));
  }
  await buildBundle({ snapshotDir, outFile: `${snapshotDir}.db` });
  return openBundleFile(`${snapshotDir}.db`);
}

/** Each call, named by its route and its neighbours: a way to tell it that relinking doesn't use. */
async function callsOf(bundle) {
  const routes = new Map((await allRoutes(bundle)).map((route) => [route.id, route]));
  const calls = (await patternsWhere(bundle, "routes.mode = 'bus'")).flatMap(
    ({ routeId, direction, headsign, calls }) =>
      calls.map(({ stop }, index) => {
        const route = { ...markRoute(routes.get(routeId), direction), headsign };
        const names = [route, calls[index - 1]?.stop, stop, calls[index + 1]?.stop];
        return { route, stop, name: names.map((each) => each?.name.zh).join() };
      }),
  );
  return groupBy(calls, ({ name }) => name);
}

describe.skipIf(!process.env.SNAPSHOT_DIR)('across the renumbering of Kaohsiung', () => {
  let folder, newer, kept;

  beforeAll(async () => {
    folder = mkdtempSync(join(tmpdir(), 'lailo-relink-'));
    const older = await bundleOf(OLDER, join(folder, 'older'));
    newer = await bundleOf(NEWER, join(folder, 'newer'));
    const [before, after] = [await callsOf(older), await callsOf(newer)];
    kept = [...before].flatMap(([name, [was]]) =>
      after.has(name) ? { was, now: after.get(name) } : [],
    );
  }, 300_000);

  afterAll(() => rmSync(folder, { recursive: true }));

  async function score(calls, star, isRight) {
    const relinked = await relinkFavourites(
      newer,
      calls.map(({ was }) => star(was)),
    );
    const outcomes = groupBy(calls.keys(), (index) => {
      if (calls[index].now.some((now) => isRight(relinked[index], now))) return 'right';
      return relinked[index].stop.id === calls[index].was.stop.id ? 'gone' : 'other';
    });
    const share = (outcome) => (outcomes.get(outcome)?.length ?? 0) / calls.length;
    return { right: share('right'), other: share('other') };
  }

  it('finds favourite stops again', async () => {
    const stops = uniqueBy(kept, ({ was }) => was.stop.id);
    expect(stops.length).toBeGreaterThan(3000);
    expect(stops.filter(({ was, now }) => was.stop.id === now[0].stop.id)).toEqual([]);
    const { right, other } = await score(
      stops,
      ({ stop }) => starredStop(stop),
      ({ refId }, { stop }) => refId === stop.id,
    );
    expect(right).toBeGreaterThan(0.97);
    expect(other).toBeLessThan(0.02);
  }, 120_000);

  it('finds favourite routes again, with their direction and stop', async () => {
    const { right, other } = await score(
      kept,
      ({ route, stop }) => starredRoute(route, stop),
      ({ refId, direction, stop }, now) =>
        refId === now.route.id && direction === now.route.direction && stop.id === now.stop.id,
    );
    expect(right).toBeGreaterThan(0.995);
    expect(other).toBeLessThan(0.005);
  }, 120_000);
});
