import type { LatLon } from '../geo.ts';
import type { NoServiceReason } from '../live.ts';
import type { Direction } from '../network.ts';
import { MINUTE, type Instant } from '../time.ts';

/** One row of a live feed. Each city leaves out different fields. */
export interface Report {
  routeId: string;
  subRouteId?: string | undefined;
  /** The vehicle's at present, which can differ from the stop's. */
  direction?: Direction | undefined;
  /** The source's own time. */
  at: Instant;
}

export interface CallReport extends Report {
  stopId: string;
  sequence?: number | undefined;
}

export interface ReportedBus {
  /** Counts from the report's `at`. */
  seconds: number;
  plate?: string | undefined;
  last: boolean;
}

export type StopState = 'running' | 'notDeparted' | NoServiceReason;

export interface EstimateReport extends CallReport {
  state: StopState;
  /** Tracked when the state is `running`; a forecast when it is `notDeparted`. */
  buses: readonly ReportedBus[];
  nextDeparture?: Instant | undefined;
}

export interface VehicleReport extends Report {
  plate: string;
  onDuty: boolean;
}

export interface PositionReport extends VehicleReport, LatLon {}

/** A bus entered a stop, or left it. */
export interface StopEventReport extends VehicleReport, CallReport {
  atStop: boolean;
}

const LINGERING_AFTER = 5 * MINUTE;

/** Feeds keep rows for up to two hours after they stop being true. */
export function isCurrent(report: Report, fetchedAt: Instant): boolean {
  return Math.abs(fetchedAt - report.at) <= LINGERING_AFTER;
}
