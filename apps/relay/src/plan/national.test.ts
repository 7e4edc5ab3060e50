import { itinerariesSchema } from '@lailo/contract/plan';
import { nationalSnapshotDir, prepareNetwork } from '@lailo/dev/stack/index.ts';
import { findStop } from '@lailo/network';
import { openBundleFile } from '@lailo/network/node';
import { planDoorToDoor, readWholeNetwork } from '@lailo/network/plan';
import { Planner, buildNetwork } from '@lailo/planner';
import {
  MINUTE,
  bandsDuring,
  departuresDuring,
  distanceMetres,
  groupBy,
  instantAt,
  parseClock,
  timeAtCall,
} from '@lailo/transit';
import { findWalk, isClear, isRide, reachedAt } from '@lailo/transit/plan';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';

describe.skipIf(!nationalSnapshotDir)('on the whole country', () => {
  let bundle, source, planner, stops, patterns, trips, bands;

  beforeAll(async () => {
    bundle = openBundleFile((await prepareNetwork(nationalSnapshotDir)).bundlePath);
    source = await readWholeNetwork(bundle);
    const network = buildNetwork(source);
    [planner, stops] = [new Planner(network), network.stops];
    patterns = new Map(source.patterns.map((pattern) => [pattern.id, pattern]));
    trips = groupBy(source.schedule.trips, (trip) => trip.patternId);
    bands = groupBy(source.schedule.bands, (band) => band.patternId);
    return () => bundle.close();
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

  /** Its trip is timetabled earlier, and up to there at over 60 km/h from stop to stop. */
  function isHeldToTopSpeed({ estimated, arrTime, options: [{ patternId, toOrder }] }) {
    const pattern = patterns.get(patternId);
    const calls = pattern.calls.slice(0, toOrder);
    const period = { from: Date.parse(arrTime) - 120 * MINUTE, to: Date.parse(arrTime) + MINUTE };
    const speeds = ({ trip }) => {
      let km = 0;
      const leads = calls.map(({ stop, order }, at) => {
        km += distanceMetres(calls[at - 1]?.stop ?? stop, stop) / 1000;
        return km - timeAtCall(trip, pattern.calls, order).minutes;
      });
      return leads.some((lead, at) => lead - Math.min(...leads.slice(0, at)) > 3);
    };
    const earlier = departuresDuring(
      period,
      pattern,
      toOrder,
      trips.get(patternId),
      source.holidays,
    );
    return estimated && earlier.some(speeds);
  }

  function isInBand({ depTime, options: [{ patternId, fromOrder }] }) {
    const { runSeconds } = patterns.get(patternId).calls[fromOrder - 1];
    const setOut = Date.parse(depTime) - runSeconds * 1000;
    const to = setOut + MINUTE;
    return (
      bandsDuring({ from: setOut - MINUTE, to }, bands.get(patternId), source.holidays).length > 0
    );
  }

  /** A station at or before the boarding one lists a train that would be there at that time. */
  function isOpeningTrain({ depTime, options: [{ patternId, fromOrder }] }) {
    const calls = patterns.get(patternId).calls.slice(0, fromOrder);
    const minute = parseClock(depTime.slice(11, 16));
    return source.firstTrains.some((trains) => {
      const call =
        trains.patternId === patternId && calls.find((at) => at.stopId === trains.poleId);
      const left = call && minute - (calls.at(-1).runSeconds - call.runSeconds) / 60;
      return call && trains.departures.some((time) => Math.abs(time - left) <= 1);
    });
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
    else if (leg.basis !== 'timetable') expect(leg).toSatisfy(isInBand);
    else
      expect(leg).toSatisfy(
        (ride) => isOpeningTrain(ride) || isInTimetable(ride) || isHeldToTopSpeed(ride),
      );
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

  async function fromDoorToDoor(from, to, clock = '08:00') {
    const trip = { from, to, departAt: instantAt('2027-01-07', parseClock(clock)) };
    return (await planDoorToDoor(bundle, trip, async (query) => planner.plan(query))).itineraries;
  }

  test('no trip across town walks through a barrier, or rides where walking does as well', async () => {
    const aside = fc.integer({ min: -150, max: 150 }).map((steps) => steps / 10_000);
    const draw = fc.noBias(fc.tuple(fc.nat(stops.length - 1), aside, aside));
    const isShutIn = (place) => {
      const near = stops.filter(
        (stop) => Math.abs(stop.lat - place.lat) < 0.03 && distanceMetres(stop, place) <= 3000,
      );
      return near.length > 0 && !near.some((stop) => findWalk(source.barriers, place, stop));
    };
    let [ridden, walkedRound, shutIn] = [0, 0, 0];
    for (const [stop, north, east] of fc.sample(draw, { seed: 7, numRuns: 300 })) {
      const from = { lat: stops[stop].lat + 0.001, lon: stops[stop].lon };
      const to = { lat: from.lat + north, lon: from.lon + east };
      if (isShutIn(from) || isShutIn(to)) {
        shutIn++;
        continue;
      }
      const onFoot = findWalk(source.barriers, from, to)?.minutes ?? Infinity;
      const found = (await fromDoorToDoor(from, to)) ?? [];
      const routes = found.map(({ legs }) => legs.flatMap((leg) => leg.routeId ?? []).join());
      expect(routes).toEqual([...new Set(routes)]);
      for (const { walkMin, totalMin } of found.filter(({ legs }) => legs.some(isRide))) {
        expect(walkMin).toBeLessThan(onFoot);
        expect(totalMin).toBeLessThan(1.5 * onFoot);
        ridden++;
      }
      for (const walk of found.flatMap(({ legs }) => legs.filter((leg) => !isRide(leg)))) {
        const way = [walk.from, ...(walk.via ?? []), walk.to];
        expect(way.slice(1).every((end, at) => isClear(source.barriers, way[at], end))).toBe(true);
        if (walk.via) walkedRound++;
      }
    }
    expect(Math.min(ridden, walkedRound)).toBeGreaterThan(10);
    // Such a place ignores the barriers, so it has to be rare.
    expect(shutIn).toBeLessThanOrEqual(3);
  });

  test('a long walk leads where the buses go far round, but not across a bay', async () => {
    const leadsOnFoot = async (from, to) => !(await fromDoorToDoor(from, to))[0].legs.some(isRide);
    const named = (zh, city) => stops.find((stop) => stop.name.zh === zh && stop.city === city);
    expect(
      await leadsOnFoot(named('大西村', 'MiaoliCounty'), named('造橋國中', 'MiaoliCounty')),
    ).toBe(true);
    expect(
      await leadsOnFoot(named('馬公總站', 'PenghuCounty'), named('風櫃牌樓站', 'PenghuCounty')),
    ).toBe(false);
  });

  const ferriesOf = ({ legs }) =>
    legs.flatMap(({ options }) => (options?.[0].mode === 'ferry' ? options[0].name.en : []));

  test.each([
    ['Cijin Ferry', { lat: 22.62, lon: 120.2815 }, { lat: 22.6125, lon: 120.2685 }],
    ['Bali Ferry', { lat: 25.1697, lon: 121.4405 }, { lat: 25.159, lon: 121.4355 }],
  ])('a local takes the %s, and nobody walks', async (ferry, from, to) => {
    expect(ferriesOf((await fromDoorToDoor(from, to))[0])).toEqual([ferry]);
    expect(findWalk(source.barriers, from, to)).toBeUndefined();
  });

  test.each([
    ['KRTC-R16', 'KRTC-R10', '05:50', '06:00'],
    ['KRTC-R16', 'KRTC-R10', '06:05', '06:15'],
    ['TRTC-R10', 'TRTC-R28', '05:50', '06:00'],
  ])(
    'from %s to %s at %s the train is the timetable’s %s, to a minute',
    async (from, to, clock, leaves) => {
      const [origin, destination] = await Promise.all([from, to].map((id) => findStop(bundle, id)));
      const found = planner.plan({
        origin,
        destination,
        departAt: instantAt('2027-01-07', parseClock(clock)),
      });
      const train = found.map(({ legs }) => legs[0]).find(({ mode }) => mode === 'metro');
      const error = parseClock(train.depTime.slice(11, 16)) - parseClock(leaves);
      expect(Math.abs(error)).toBeLessThanOrEqual(1);
    },
  );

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
