import { EVERY_DAY } from '@lailo/tdx/static';
import { distanceMetres, parseClock, type Direction } from '@lailo/transit';
import type { PatternDraft, Pole, RouteWithPatterns, SiteDraft } from '../drafts.ts';
import { traceCourse } from '../geometry/course.ts';
import { patternIds } from '../pattern-ids.ts';
import { FERRIES, type Ferry, type Pier } from './crossings.ts';
import { placeOfPier } from './pier-names.ts';

const PIER_TO_STOP_METRES = 1000;

function poleOf([id, zh, en, lat, lon]: Pier): Pole {
  return { id: `FERRY-${id}`, name: { zh, en }, lat, lon, signId: null, city: null, heading: null };
}

function siteOf({ id, name, lat, lon, city, heading }: Pole): SiteDraft {
  return { kind: 'ferry', name, stops: [{ id, poleIds: [id], lat, lon, city, heading }] };
}

function routeOf({ name, city, piers, minutes, every, hours }: Ferry): RouteWithPatterns {
  const [near, far] = [poleOf(piers[0]), poleOf(piers[1])];
  const [start, end] = [parseClock(hours[0])!, parseClock(hours[1])!];
  const nextId = patternIds();
  const crossing = (direction: Direction, from: Pole, to: Pole): PatternDraft => ({
    id: nextId(far.id, direction),
    subRouteId: far.id,
    direction,
    name,
    headsign: placeOfPier(to.name),
    description: null,
    operatorIds: [],
    calls: [from, to].map((pole, index) => ({ pole, sequence: index + 1, boarding: 'both' })),
    course: traceCourse([from, to], []),
    runSeconds: [0, minutes * 60],
    trips: [],
    bands: [
      { service: EVERY_DAY, operatorId: null, start, end, minMinutes: every, maxMinutes: every },
    ],
    hours: [],
  });
  return {
    id: far.id,
    region: city,
    mode: 'ferry',
    road: null,
    name,
    origin: placeOfPier(near.name),
    destination: placeOfPier(far.name),
    operators: [],
    line: null,
    patterns: [crossing(0, near, far), crossing(1, far, near)],
  };
}

/** The ferries that can be reached from one of `sites`, with a site for each of their piers. */
export function draftFerries(sites: readonly SiteDraft[]): {
  ferries: RouteWithPatterns[];
  piers: SiteDraft[];
} {
  const stops = sites.flatMap((site) => site.stops);
  const isReached = (pier: Pole): boolean =>
    stops.some((stop) => distanceMetres(stop, pier) <= PIER_TO_STOP_METRES);
  const reached = FERRIES.filter(({ piers }) => piers.map(poleOf).some(isReached));
  return {
    ferries: reached.map(routeOf),
    piers: reached.flatMap(({ piers }) => piers.map(poleOf).map(siteOf)),
  };
}
