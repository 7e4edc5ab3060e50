import type { Point } from './geometry.ts';

/** Points to one step of the grid. */
export const GRID = 24;

/** Which way each side of a station lies from it. */
export const SIDES = {
  e: { x: 1, y: 0 },
  w: { x: -1, y: 0 },
  n: { x: 0, y: -1 },
  s: { x: 0, y: 1 },
  ne: { x: 1, y: -1 },
  se: { x: 1, y: 1 },
  nw: { x: -1, y: -1 },
  sw: { x: -1, y: 1 },
} as const;
export type Side = keyof typeof SIDES;

export interface LinePlan {
  /** Where the line's name is written: `x,y`. */
  title: string;
  /**
   * The line and then its branches, in direction 0. `4,-2` is a bend and `BL12:0,0:ne` a station
   * with the side for its name. The stations up to the next one named are spaced evenly and use the
   * same side, or take turns with `n/s`.
   */
  strokes: string[];
}

export interface DiagramPlan {
  /** The platform and zoom that the diagram opens on for a rider who is elsewhere. */
  hub: string;
  zoom: number;
  /** By route id. It may hold other systems' lines. */
  lines: Record<string, LinePlan>;
  /** Platforms of different names that are signed as a change on foot. */
  walks: [string, string][];
}

export interface Waypoint extends Point {
  /** Absent at a bend. */
  anchor?: { code: string; sides: Side[] };
}

export function readPoint(text: string): Point {
  const [x = NaN, y = NaN] = text.split(',').map((steps) => Number(steps) * GRID);
  return { x, y };
}

export function readStroke(stroke: string): Waypoint[] {
  return stroke.split(/\s+/).map((word) => {
    const [code = '', point, sides = ''] = word.split(':');
    return point
      ? { ...readPoint(point), anchor: { code, sides: sides.split('/') as Side[] } }
      : readPoint(word);
  });
}
