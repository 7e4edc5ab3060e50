import type { Direction, Instant, LatLon, Region, Service } from '@lailo/transit';
import type { RouteKeys, StopKeys } from './records.ts';

export interface Call extends LatLon {
  keys: StopKeys;
}

/** Departures from `first` to `last`, in minutes after midnight. A single trip has them equal. */
export interface Series {
  service: Service;
  first: number;
  last: number;
  every: number;
  /** Seconds from the first call to each call. */
  offsets: number[];
}

export interface Pattern {
  /** Its place among the route's patterns. */
  index: number;
  keys: RouteKeys;
  direction: Direction;
  operatorId: string | undefined;
  calls: Call[];
  /** Typical seconds from the first call to each call. */
  offsets: number[];
  series: Series[];
}

export interface Route {
  id: string;
  region: Region;
  patterns: Pattern[];
}

/** One bus on one trip. */
export interface Run {
  /** Unlike the plate, it does not come round again the next day. */
  id: string;
  plate: string;
  pattern: Pattern;
  /** When it is at its first call. */
  start: Instant;
  offsets: number[];
  /** When its on-board unit starts to report. */
  trackedFrom: Instant;
  isLast: boolean;
  /** Placed through the control API. */
  steered?: boolean;
  /** The trip's reported start, which moving the bus does not change. */
  setOutAt?: Instant;
  offDutyAt?: Instant;
}

export const STOP_STATUS = { normal: 0, notDeparted: 1, skipped: 2, ended: 3, dayOff: 4 } as const;
export type StopStatus = keyof typeof STOP_STATUS;

/** A route at one moment. Its N1, A1 and A2 rows all come from this, so they agree. */
export interface Scene {
  route: Route;
  at: Instant;
  /** The service day's runs, with those of the day before that may still be on the road. */
  runs: Run[];
  statuses?: ReadonlyMap<Call, StopStatus>;
}
