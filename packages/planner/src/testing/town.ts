import { instantAt, parseClock } from '@lailo/transit';
import { Planner, buildNetwork } from '../index.ts';

export const THURSDAY = '2027-01-07';
export const DAILY = { weekdays: 127, holidays: null, added: [], cancelled: [], doubtful: [] };

const METRES_PER_DEGREE = 111_195;

export function stopAt(id, north, east = 0, kind = 'bus') {
  const lat = 24 + north / METRES_PER_DEGREE;
  const lon = 121 + east / METRES_PER_DEGREE / Math.cos((24 * Math.PI) / 180);
  return { id, kind, name: { zh: id, en: id }, lat, lon, city: 'Taipei' };
}

/**
 * One pattern. `at` lists departures and `every` is `[minutes, first, last]`. Calls are `hop`
 * minutes apart.
 */
export function line(id, stops, { at = [], every, hop = 10, service = DAILY, ...more } = {}) {
  const { mode = 'bus', routeId = id, direction = 0, boarding = {}, offsets = [0] } = more;
  const name = { zh: routeId, en: routeId };
  const operators = [{ id: more.operator ?? 'operator' }];
  const [minutes, first = '06:00', last = '23:00'] = every ?? [];
  const band = { start: parseClock(first), end: parseClock(last) };
  return {
    route: { id: routeId, mode, name, region: 'Kaohsiung', operators, line: null, road: more.road },
    pattern: {
      ...{ id, routeId, direction, subRouteId: routeId, name, headsign: stops.at(-1).name },
      calls: stops.map((stop, index) => ({
        order: index + 1,
        stop,
        stopId: stop.id,
        visit: 1,
        boarding: boarding[stop.id] ?? 'both',
        runSeconds: index * hop * 60,
      })),
    },
    trips: at.map((time) => ({ patternId: id, service, departure: parseClock(time), offsets })),
    bands: every
      ? [{ patternId: id, service, ...band, minMinutes: minutes, maxMinutes: minutes }]
      : [],
  };
}

export function networkOf(lines, { holidays = [], barriers = [], firstTrains = [] } = {}) {
  const routes = new Map(lines.map(({ route }) => [route.id, route]));
  return buildNetwork({
    routes: [...routes.values()],
    patterns: lines.map(({ pattern }) => pattern),
    schedule: {
      trips: lines.flatMap(({ trips }) => trips),
      bands: lines.flatMap(({ bands }) => bands),
      hours: [],
    },
    holidays: new Set(holidays),
    barriers: new Set(barriers),
    firstTrains,
  });
}

export function plan(
  lines,
  origin,
  destination,
  time = '08:00',
  { date = THURSDAY, ...more } = {},
) {
  const departAt = instantAt(date, parseClock(time));
  return new Planner(networkOf(lines, more)).plan({ origin, destination, departAt });
}

/** `walk 307/262 walk` for each itinerary. */
export function outlines(itineraries) {
  const outline = (leg) => leg.options?.map((option) => option.routeId).join('/') ?? 'walk';
  return itineraries.map(({ legs }) => legs.map(outline).join(' '));
}
