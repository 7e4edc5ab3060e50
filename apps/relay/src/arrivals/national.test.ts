import { etasSchema, vehiclesSchema } from '@lailo/contract';
import { nationalSnapshotDir } from '@lailo/dev/stack/index.ts';
import { allRoutes } from '@lailo/network';
import { readRows } from '@lailo/tdx';
import { ESTIMATES, POSITIONS, STOP_EVENTS, alertsQuery } from '@lailo/tdx/live';
import { MINUTE, REGIONS, SECOND, dueAt, groupBy } from '@lailo/transit';
import { alertsOfRoute, readEtas, readVehicles } from '@lailo/transit/arrivals';
import { describe, expect, it } from 'vitest';
import { BundleService } from '../bundle/bundle.service.ts';
import { recorded } from '../testing/recordings.ts';
import { sharedStack } from '../testing/stack.ts';
import { ArrivalsService } from './arrivals.service.ts';
import { RouteCatalog } from './route-catalog.ts';

const sourceTime = (row) => Date.parse(row.SrcTransTime ?? row.SrcUpdateTime);
const inService = (row, now) =>
  row.DutyStatus !== 2 && row.BusStatus !== 99 && now - Date.parse(row.GPSTime) <= 5 * MINUTE;

describe.skipIf(!nationalSnapshotDir)('the whole country', () => {
  const stack = sharedStack({ snapshotDir: nationalSnapshotDir });
  const factsOf = (routeId) => stack.relay.get(RouteCatalog).get(routeId);

  /** Each recorded answer, split by the routes that still exist. No row may be unreadable. */
  async function* byRoute(feed, { row: schema }, part) {
    for (const { rows: all, fetchedAt } of recorded(feed, part)) {
      for (const [routeId, rows] of groupBy(all, (row) => row.RouteUID)) {
        const reports = readRows(rows, schema);
        expect(reports.length).toBe(rows.length);
        const facts = await factsOf(routeId);
        if (facts) yield { facts, rows, reports, fetchedAt };
      }
    }
  }

  it.each(REGIONS)('shows arrivals and buses in %s', async (region) => {
    const routes = await allRoutes(stack.relay.get(BundleService));
    for (const { id } of routes.filter((route) => route.region === region)) {
      // Gives the simulator time to load the city.
      await stack.relay.get(ArrivalsService).live(await factsOf(id));
      const etas = etasSchema.parse(await stack.json(`/eta?route=${id}`));
      const vehicles = vehiclesSchema.parse(await stack.json(`/vehicles?route=${id}`));
      if (vehicles.length > 0 && etas.some((eta) => eta.status === 'normal' && eta.seconds)) return;
    }
    expect.unreachable('No route has a bus on the road');
  });

  it('reads every recorded estimate', async () => {
    let checked = 0;
    for await (const { facts, rows, reports, fetchedAt } of byRoute('N1', ESTIMATES)) {
      const etas = etasSchema.parse(readEtas(facts, reports, fetchedAt));
      const poles = new Set(facts.patterns.flatMap(({ calls }) => calls.map((c) => c.stopId)));
      const calls = groupBy(
        rows.filter((row) => poles.has(row.StopUID)).sort((a, b) => sourceTime(b) - sourceTime(a)),
        (row) => [row.SubRouteUID, row.Direction, row.StopUID, row.StopSequence].join(),
      );
      const expected = [...calls.values()]
        .filter(([row]) => row.EstimateTime !== undefined)
        .map(([row]) => [
          sourceTime(row) + row.EstimateTime * SECOND,
          row.PlateNumb,
          row.StopStatus,
        ]);
      const shown = etas
        .filter(({ seconds }) => seconds !== null)
        .map((eta) => [dueAt(eta), eta.plate, Number(eta.status === 'notDeparted')]);
      expect(shown.sort()).toEqual(expected.sort());
      checked += shown.length;
    }
    expect(checked).toBeGreaterThan(150);
  });

  it("drops the estimate that lingers behind coach 0968's last A bus", async () => {
    const { value } = await byRoute('N1', ESTIMATES, '0968').next();
    const etas = readEtas(value.facts, value.reports, value.fetchedAt);
    const at = (stopId) => etas.find((eta) => eta.stopId === stopId);
    expect(at('THB300192')).toMatchObject({ status: 'passed', seconds: null });
    expect(at('THB300194')).toMatchObject({ status: 'normal', seconds: 42, plate: 'KKA-3656' });
  });

  it('puts every recorded stop event in service at its stop, and no other', async () => {
    let checked = 0;
    for await (const { facts, rows, reports, fetchedAt } of byRoute('A2', STOP_EVENTS)) {
      const poles = new Set(facts.patterns.flatMap(({ calls }) => calls.map((c) => c.stopId)));
      const expected = rows
        .filter((row) => inService(row, fetchedAt) && poles.has(row.StopUID))
        .map((row) => [row.PlateNumb, row.StopUID, row.A2EventType === 1].join());
      const shown = readVehicles(facts.layout, [], reports, fetchedAt).map((bus) => {
        const { calls } = facts.patterns.find(({ id }) => id === bus.patternId);
        return [bus.plate, calls[bus.nearStopOrder - 1].stopId, bus.atStop].join();
      });
      expect(shown.sort()).toEqual(expected.sort());
      checked += shown.length;
    }
    expect(checked).toBeGreaterThan(40_000);
  });

  it('shows every recorded position in service, whatever the age of its stop event', async () => {
    const events = recorded('A2', '1960');
    const tally = { inService: 0, shown: 0, ghosts: 0 };
    for await (const { facts, rows, reports, fetchedAt } of byRoute('A1', POSITIONS)) {
      const beside = events.find((answer) => Math.abs(answer.fetchedAt - fetchedAt) < 20 * SECOND);
      const stopEvents = readRows(beside?.rows ?? [], STOP_EVENTS.row);
      const vehicles = readVehicles(facts.layout, reports, stopEvents, fetchedAt);
      const plates = vehiclesSchema.parse(vehicles).map(({ plate }) => plate);
      const serving = (list) =>
        list.filter((row) => inService(row, fetchedAt)).map((row) => row.PlateNumb);
      const anywhere = serving([...rows, ...(beside?.rows ?? [])]);
      tally.inService += serving(rows).length;
      tally.shown += serving(rows).filter((plate) => plates.includes(plate)).length;
      tally.ghosts += plates.filter((plate) => !anywhere.includes(plate)).length;
    }
    console.log(tally);
    expect(tally.ghosts).toBe(0);
    expect(tally.shown / tally.inService).toBeGreaterThan(0.99);
  });

  it('gives the recorded detour to coach 8129 alone', async () => {
    const [{ rows, fetchedAt }] = recorded('Alert', 'InterCity');
    const reports = readRows(rows, alertsQuery('InterCity').row);
    const alertsOf = ({ route, patterns }) => alertsOfRoute(reports, route, patterns, fetchedAt);
    expect(alertsOf(await factsOf('THB8129'))).toMatchObject([{ id: '36748' }]);
    expect(alertsOf(await factsOf('THB1960'))).toEqual([]);
  });
});
