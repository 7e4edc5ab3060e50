import { itinerariesSchema } from '@lailo/contract/plan';
import { nationalSnapshotDir, prepareNetwork } from '@lailo/dev/stack/index.ts';
import { openBundleFile } from '@lailo/network/node';
import { readWholeNetwork } from '@lailo/network/plan';
import { Planner, buildNetwork } from '@lailo/planner';
import {
  MINUTE,
  bandsDuring,
  departuresDuring,
  distanceMetres,
  groupBy,
  instantAt,
} from '@lailo/transit';
import { reachedAt } from '@lailo/transit/plan';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';

describe.skipIf(!nationalSnapshotDir)('on the whole country', () => {
  let source, planner, stops, patterns, trips, bands;

  beforeAll(async () => {
    const bundle = openBundleFile((await prepareNetwork(nationalSnapshotDir)).bundlePath);
    source = await readWholeNetwork(bundle);
    bundle.close();
    const network = buildNetwork(source);
    [planner, stops] = [new Planner(network), network.stops];
    patterns = new Map(source.patterns.map((pattern) => [pattern.id, pattern]));
    trips = groupBy(source.schedule.trips, (trip) => trip.patternId);
    bands = groupBy(source.schedule.bands, (band) => band.patternId);
  });

  function isInTimetable({ depTime, arrTime, options: [{ patternId, fromOrder, toOrder }] }) {
    const tripsAt = (order, time) => {
      const period = { from: Date.parse(time), to: Date.parse(time) + MINUTE };
      const pattern = patterns.get(patternId);
      return departuresDuring(period, pattern, order, trips.get(patternId), source.holidays).map(
        ({ trip }) => trip,
      );
    };
    return tripsAt(fromOrder, depTime).some((trip) => tripsAt(toOrder, arrTime).includes(trip));
  }

  function isInBand({ mode, depTime, options: [{ patternId, fromOrder }] }) {
    const { runSeconds } = patterns.get(patternId).calls[fromOrder - 1];
    const setOut = Date.parse(depTime) - runSeconds * 1000;
    const to = (mode === 'metro' ? Date.parse(depTime) : setOut) + MINUTE;
    return (
      bandsDuring({ from: setOut - MINUTE, to }, bands.get(patternId), source.holidays).length > 0
    );
  }

  function checkRide(leg) {
    for (const { patternId, fromOrder, toOrder } of leg.options) {
      const { calls } = patterns.get(patternId);
      const [on, off] = [calls[fromOrder - 1], calls[toOrder - 1]];
      expect([on.stop.id, off.stop.id]).toEqual([leg.fromStop, leg.toStop]);
      expect(fromOrder).toBeLessThan(toOrder);
      expect(on.boarding).not.toBe('alightOnly');
      expect(off.boarding).not.toBe('boardOnly');
    }
    const [{ patternId }] = leg.options;
    if (!trips.has(patternId) && !bands.has(patternId)) expect(leg.estimated).toBe(true);
    else expect(leg).toSatisfy(leg.basis === 'timetable' ? isInTimetable : isInBand);
  }

  function checkItinerary({ legs }, { origin, destination, departAt }) {
    let [at, time] = [origin, departAt];
    for (const leg of legs) {
      expect(distanceMetres(at, leg.from)).toBe(0);
      expect(reachedAt(leg)).toBeGreaterThanOrEqual(time);
      expect(Date.parse(leg.depTime)).toBeGreaterThanOrEqual(reachedAt(leg));
      expect(leg.durationMin).toBeGreaterThanOrEqual(0);
      if (leg.mode !== 'walk') checkRide(leg);
      else expect(distanceMetres(leg.from, leg.to)).toBeLessThanOrEqual(70 * leg.durationMin);
      [at, time] = [leg.to, Date.parse(leg.arrTime)];
    }
    expect(distanceMetres(at, destination)).toBe(0);
  }

  test('every leg of 1,000 plans can be ridden in order', { timeout: 600_000 }, () => {
    const byCity = groupBy(stops, (stop) => stop.city);
    const draws = fc.sample(fc.noBias(fc.tuple(fc.nat(), fc.nat(), fc.nat())), {
      seed: 7,
      numRuns: 1000,
    });
    let answered = 0;
    draws.forEach(([from, to, minute], index) => {
      const origin = stops[from % stops.length];
      const choices = index % 2 ? stops : byCity.get(origin.city);
      const departAt = instantAt('2027-01-08', minute % (2 * 24 * 60));
      const query = { origin, destination: choices[to % choices.length], departAt };
      const itineraries = itinerariesSchema.max(5).parse(planner.plan(query));
      for (const itinerary of itineraries) checkItinerary(itinerary, query);
      if (itineraries.length > 0) answered++;
    });
    expect(answered).toBeGreaterThan(850);
  });

  test.each([
    ['TRTC-BL12', 'TRTC-R03', 'R'],
    ['TRTC-BL07', 'TRTC-BR17', 'BL BR'],
    ['TRTC-R28', 'TRTC-BR01', 'R BR'],
    ['KRTC-R16', 'KRTC-O2', 'R O'],
  ])('from %s to %s a local takes %s', (from, to, lines) => {
    const [origin, destination] = [from, to].map((id) => stops.find((stop) => stop.id === id));
    const [best] = planner.plan({ origin, destination, departAt: instantAt('2027-01-07', 480) });
    expect(best.legs.map((leg) => leg.options[0].line.code).join(' ')).toBe(lines);
  });
});
