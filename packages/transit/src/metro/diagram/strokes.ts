import { minBy } from '../../collections.ts';
import type { Platform } from '../network.ts';
import { lengthOf, pointAlong, segmentsOf, type Point, type Segment } from './geometry.ts';
import { GRID, type Side, type Waypoint } from './notation.ts';

/** Between stations that no plan foresaw. */
const SPARE_SPACING = 4 * GRID;

export interface Spot {
  platform: Platform;
  at: Point;
  side: Side;
}

export interface Stroke {
  path: Point[];
  spots: Spot[];
}

interface Pin {
  /** Its index among the waypoints, and in the course. */
  waypoint: number;
  call: number;
  sides: Side[];
}

/** An anchor that the course lacks is only a bend. */
function pinsOf(waypoints: readonly Waypoint[], course: readonly Platform[]): Pin[] {
  const codes = course.map(({ code }) => code);
  const pins: Pin[] = [];
  waypoints.forEach(({ anchor }, waypoint) => {
    if (!anchor) return;
    const call = codes.indexOf(anchor.code, (pins.at(-1)?.call ?? -1) + 1);
    if (call >= 0) pins.push({ waypoint, call, sides: anchor.sides });
  });
  return pins;
}

/** From the start of `path`, leaving its end for the next station. */
function spread(platforms: readonly Platform[], path: Point[], sides: Side[]): Spot[] {
  const length = segmentsOf(path).reduce((total, segment) => total + lengthOf(segment), 0);
  return platforms.map((platform, index) => ({
    platform,
    at: index === 0 ? path[0]! : pointAlong(path, (length * index) / platforms.length),
    side: sides[index % sides.length]!,
  }));
}

function carryOn(platforms: readonly Platform[], end: Segment, side: Side): Spot[] {
  return platforms.map((platform, index) => ({
    platform,
    at: pointAlong(end, lengthOf(end) + (index + 1) * SPARE_SPACING),
    side,
  }));
}

/** Lays the course that suits the waypoints along them. An extension carries straight on. */
export function layStroke(
  waypoints: Waypoint[],
  courses: readonly Platform[][],
  isBranch: boolean,
): Stroke | undefined {
  const course = minBy(courses, (each) => -pinsOf(waypoints, each).length) ?? [];
  const pins = pinsOf(waypoints, course);
  if (pins.length < 2) return undefined;

  const [first, last] = [pins[0]!, pins.at(-1)!];
  const path = waypoints.slice(first.waypoint, last.waypoint + 1);
  const planned = pins.flatMap(({ call, waypoint, sides }, index) => {
    const next = pins[index + 1] ?? { call: call + 1, waypoint };
    return spread(
      course.slice(call, next.call),
      waypoints.slice(waypoint, next.waypoint + 1),
      sides,
    );
  });
  // What comes before a branch is the trunk, which is drawn already.
  const earlier = isBranch ? [] : course.slice(0, first.call).reverse();
  const before = carryOn(earlier, [path[1]!, path[0]!], first.sides[0]!).reverse();
  const after = carryOn(course.slice(last.call + 1), [path.at(-2)!, path.at(-1)!], last.sides[0]!);
  const spots = [...before, ...planned, ...after];
  return { path: [spots[0]!.at, ...path.slice(1, -1), spots.at(-1)!.at], spots };
}

/** A plain row, for a line or a branch that has no plan yet. */
export function layRow(course: readonly Platform[], start: Point): Stroke {
  const end = { x: start.x + course.length * SPARE_SPACING, y: start.y };
  const spots = spread(course, [start, end], ['s', 'n']);
  return { path: [start, spots.at(-1)!.at], spots };
}
