import { nationalSnapshotDir, prepareNetwork } from '@lailo/dev/stack/index.ts';
import { openBundleFile } from '@lailo/network/node';
import { readRows } from '@lailo/tdx';
import { ESTIMATES } from '@lailo/tdx/live';
import { groupBy } from '@lailo/transit';
import { readEtas } from '@lailo/transit/arrivals';
import { beforeAll, describe, expect, it } from 'vitest';
import { recorded } from '../testing/recordings.ts';
import { RouteCatalog } from './route-catalog.ts';

const RECORDED_AT = '2026-10-21T23:31:35+08:00';

/** The city's own feed, which TDX passes on, gives a status as a negative estimate. */
function asTdxRow({ RouteID, StopID, EstimateTime }) {
  return {
    RouteUID: `TPE${RouteID}`,
    StopUID: `TPE${StopID}`,
    EstimateTime: Number(EstimateTime),
    StopStatus: Math.max(0, -EstimateTime),
    UpdateTime: RECORDED_AT,
  };
}

describe.skipIf(!nationalSnapshotDir)('all Taipei at 23:31, with no plate or last-bus flag', () => {
  const ways = new Map();
  beforeAll(async () => {
    const bundle = openBundleFile((await prepareNetwork(nationalSnapshotDir)).bundlePath);
    const catalog = new RouteCatalog(bundle);
    const [{ BusInfo }] = recorded('taipei-city-feed', 'Time_whole-city_2026-10-21T2331')[0].rows;
    const reports = readRows(BusInfo.map(asTdxRow), ESTIMATES.row);
    for (const [routeId, own] of groupBy(reports, (report) => report.routeId)) {
      const facts = await catalog.get(routeId);
      const etas = facts ? readEtas(facts, own, Date.parse(RECORDED_AT)) : [];
      groupBy(etas, (eta) => `${routeId} ${eta.direction}`).forEach((way, id) => ways.set(id, way));
    }
    bundle.close();
  }, 600_000);

  const count = (way, status) => way.filter((eta) => eta.status === status).length;

  it.each([0, 1])('marks the last 307 in direction %i, and not those ahead of it', (direction) => {
    const way = ways.get(`TPE16111 ${direction}`);
    expect(way.find(({ seconds }) => seconds !== null).status).toBe('lastBus');
    expect(count(way, 'normal')).toBeGreaterThan(count(way, 'lastBus'));
  });

  it('marks one on most ways that still have a bus', () => {
    const running = [...ways.values()].filter((way) => way.some(({ seconds }) => seconds !== null));
    const marked = running.filter((way) => count(way, 'lastBus') > 0);
    expect(marked.length / running.length).toBeGreaterThan(0.8);
  });
});
