import { distanceMetres } from '@lailo/transit';
import { walkMinutes } from '@lailo/transit/plan';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { EARLIEST, MAX_RIDES, Raptor, goalAt, timetableOn } from '../index.ts';
import { DAILY, THURSDAY, line, networkOf, stopAt } from '../testing/town.ts';

const STOPS = 24;
const [WEDNESDAY_BIT, THURSDAY_BIT] = [1 << 3, 1 << 4];
const MARGINS = { first: { bus: 0, coach: 0 }, later: { bus: 2, coach: 6 } };

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const listOf = (item, minLength, maxLength = minLength) =>
  fc.noBias(fc.array(item, { minLength, maxLength, size: 'max' }));

const services = fc
  .constantFrom(THURSDAY_BIT, WEDNESDAY_BIT, WEDNESDAY_BIT | THURSDAY_BIT)
  .map((weekdays) => ({ ...DAILY, weekdays }));
/** Some are yesterday's, past midnight. */
const startTimes = fc.oneof(between(0, 300), between(0, 300), between(1400, 1600));

const worlds = fc.record({
  places: listOf(fc.tuple(between(0, 4500), between(0, 2500)), STOPS),
  ways: listOf(
    fc.record({
      mode: fc.constantFrom('bus', 'coach'),
      calls: listOf(between(0, STOPS - 1), 2, 5),
      rules: listOf(fc.constantFrom('both', 'both', 'both', 'boardOnly', 'alightOnly'), 5),
      trips: listOf(fc.tuple(services, startTimes, listOf(between(0, 25), 5)), 1, 12),
      bands: listOf(fc.tuple(services, startTimes, between(0, 200), between(2, 30)), 0, 2),
    }),
    6,
    16,
  ),
  from: between(0, STOPS - 1),
  to: between(0, STOPS - 1),
  departure: between(0, 120),
});

function toLine({ mode, calls, rules, trips, bands }, id, stops) {
  const built = line(
    id,
    calls.map((stop) => stops[stop]),
    { mode },
  );
  built.pattern.calls.forEach((call, index) => (call.boarding = rules[index]));
  built.trips = trips.map(([service, departure, hops]) => {
    const offsets = calls.map((_, call) => hops.slice(0, call).reduce((a, b) => a + b, 0));
    return { patternId: id, service, departure, offsets };
  });
  built.bands = bands.map(([service, start, length, every]) => {
    return {
      patternId: id,
      service,
      start,
      end: start + length,
      minMinutes: every,
      maxMinutes: every,
    };
  });
  return built;
}

/** The times at every call of each vehicle that can be caught at `call` from `ready` on. */
function* catchable({ pattern, trips, bands }, call, ready) {
  for (const [bit, shift] of [
    [WEDNESDAY_BIT, -1440],
    [THURSDAY_BIT, 0],
  ]) {
    const runs = ({ service }) => service.weekdays & bit;
    for (const { departure, offsets } of trips.filter(runs)) {
      const times = offsets.map((offset) => shift + departure + offset);
      if (times[call] >= ready) yield times;
    }
    for (const { start, end, minMinutes } of bands.filter(runs)) {
      const [first, last] = [start, end].map((time) => shift + time + 10 * call);
      const boards = Math.min(last, Math.max(first, ready + Math.ceil(minMinutes / 2)));
      if (boards >= ready) yield pattern.calls.map((_, other) => boards + 10 * (other - call));
    }
  }
}

/** Dijkstra over (stop, rides taken), on the lines as they were generated. */
function dijkstra(lines, stops, origin, destination, departure) {
  const near = (place, metres) => stops.filter((stop) => distanceMetres(place, stop) <= metres);
  const walks = (place, metres, time, rides) =>
    near(place, metres).map((stop) => ({ stop, rides, time: time + walkMinutes(place, stop) }));
  const queue = walks(origin, 900, departure, 0);
  const settled = new Set();
  let best = Infinity;

  while (queue.length > 0) {
    const { stop, rides, time } = queue.sort((a, b) => b.time - a.time).pop();
    if (time >= best) break;
    if (rides === MAX_RIDES || settled.has(`${stop.id} ${rides}`)) continue;
    settled.add(`${stop.id} ${rides}`);
    for (const each of lines) {
      const { calls } = each.pattern;
      const ready = time + MARGINS[rides === 0 ? 'first' : 'later'][each.route.mode];
      calls.forEach((on, call) => {
        if (on.stop !== stop || on.boarding === 'alightOnly') return;
        const vehicles = [...catchable(each, call, ready)];
        for (const off of calls.slice(call + 1).filter((later) => later.boarding !== 'boardOnly')) {
          const arrival = Math.min(...vehicles.map((times) => times[off.order - 1]));
          queue.push(...walks(off.stop, 400, arrival, rides + 1));
          if (distanceMetres(off.stop, destination) > 900) continue;
          best = Math.min(best, arrival + walkMinutes(off.stop, destination));
        }
      });
    }
  }
  return best;
}

test('the earliest arrival equals that of a plain Dijkstra', { timeout: 60_000 }, () => {
  const ridesNeeded = new Set();
  fc.assert(
    fc.property(worlds, ({ places, ways, from, to, departure }) => {
      const stops = places.map(([north, east], index) => stopAt(`s${index}`, north, east));
      const lines = ways.map((way, index) => toLine(way, `line${index}`, stops));
      const network = networkOf(lines);
      const rounds = new Raptor(network).search({
        timetable: timetableOn(network, THURSDAY),
        starts: network.around(stops[from]),
        goal: goalAt(network, network.around(stops[to])),
        departure,
        arriveBy: Infinity,
        maxRides: MAX_RIDES,
        taste: EARLIEST,
      });
      ridesNeeded.add(rounds.findLastIndex((findings) => findings.length > 0) + 1);
      const arrival = Math.min(...rounds.flat().map((finding) => finding.arrival));
      expect(arrival).toBe(dijkstra(lines, stops, stops[from], stops[to], departure));
    }),
    { seed: 7, numRuns: 1000 },
  );
  expect([...ridesNeeded]).toEqual(expect.arrayContaining([0, 1, 2, 3, 4]));
});
