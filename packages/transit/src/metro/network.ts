import { groupBy, minBy, uniqueBy } from '../collections.ts';
import { distanceMetres, type LatLon } from '../geo.ts';
import type { Pattern, Route, Stop } from '../network.ts';
import type { Name } from '../text.ts';
import { METRO_SYSTEM_IDS, type MetroSystemId } from './systems.ts';

/** Beyond this, a station is no longer the rider's. */
const NEAREST_STATION_METRES = 3000;

export interface MetroLine {
  /** Its route's id. */
  id: string;
  systemId: MetroSystemId;
  name: Name;
  code: string;
  colour: string;
}

/** One line's part of a station. */
export interface Platform {
  id: string;
  code: string;
  line: MetroLine;
  stop: Stop;
  /** Expresses call here. */
  express: boolean;
}

export interface LineCourses {
  line: MetroLine;
  /** The longest way along the line, then each way that takes a branch. */
  courses: Platform[][];
}

export interface MetroNetwork {
  lines: LineCourses[];
  /** By stop id. An interchange has several. */
  platformsAt: ReadonlyMap<string, Platform[]>;
}

/** `BL12` from `TRTC-BL12`. */
export function stationCode(platformId: string): string {
  return platformId.slice(platformId.lastIndexOf('-') + 1);
}

function coursesOf(
  line: MetroLine,
  patterns: readonly Pattern[],
  expressIds: readonly string[],
): Platform[][] {
  const reached = new Set<string>();
  return patterns
    .filter(({ routeId, direction }) => routeId === line.id && direction === 0)
    .map(({ calls }) =>
      calls.map(({ stopId: id, stop }) => ({
        id,
        code: stationCode(id),
        line,
        stop,
        express: expressIds.includes(id),
      })),
    )
    .filter((course) => {
      const before = reached.size;
      for (const { id } of course) reached.add(id);
      return reached.size > before;
    });
}

export function metroNetworkOf(
  routes: Iterable<Route>,
  patterns: readonly Pattern[],
  expressIds: readonly string[],
): MetroNetwork {
  const lines = [...routes].flatMap(({ id, name, line: livery, operators }) => {
    const systemId = METRO_SYSTEM_IDS.find((each) => each === operators[0]?.id);
    if (!livery || !systemId) return [];
    const line = { id, systemId, name, ...livery };
    return [{ line, courses: coursesOf(line, patterns, expressIds) }];
  });
  return { lines, platformsAt: groupBy(platformsOf(lines), ({ stop }) => stop.id) };
}

export function platformsOf(lines: readonly LineCourses[]): Platform[] {
  return uniqueBy(
    lines.flatMap(({ courses }) => courses.flat()),
    ({ id }) => id,
  );
}

export function linesOfSystem({ lines }: MetroNetwork, systemId: MetroSystemId): LineCourses[] {
  return lines.filter(({ line }) => line.systemId === systemId);
}

/** The main course whole, then each branch from its junction on. */
export function sectionsOf({ courses }: LineCourses): Platform[][] {
  return courses.map((course, index) => {
    const earlier = new Set(courses.slice(0, index).flatMap((each) => each.map(({ id }) => id)));
    return course.slice(Math.max(0, course.findIndex(({ id }) => !earlier.has(id)) - 1));
  });
}

export function nearestPlatform({ lines }: MetroNetwork, position: LatLon): Platform | undefined {
  const metresTo = ({ stop }: Platform): number => distanceMetres(position, stop);
  const nearest = minBy(platformsOf(lines), metresTo);
  return nearest && metresTo(nearest) <= NEAREST_STATION_METRES ? nearest : undefined;
}
