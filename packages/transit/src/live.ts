import type { LatLon } from './geo.ts';
import type { Direction, StopService } from './network.ts';
import { SECOND, type Instant } from './time.ts';

export const ETA_STATUSES = ['normal', 'notDeparted', 'passed', 'noService', 'lastBus'] as const;
export type EtaStatus = (typeof ETA_STATUSES)[number];

export const NO_SERVICE_REASONS = ['skipped', 'ended', 'dayOff'] as const;
export type NoServiceReason = (typeof NO_SERVICE_REASONS)[number];

export interface ComingBus {
  seconds: number;
  plate?: string | undefined;
  patternId?: string | undefined;
}

/** The next arrival at one call of a route direction. */
export interface Eta {
  routeId: string;
  direction: Direction;
  /** The StopUID that the direction's first pattern to call at the stop uses there. */
  stopId: string;
  /** See `Call.visit`. Absent on the first. */
  visit?: number | undefined;
  /** Counts from `updatedAt`. With `notDeparted` it is a forecast, not a tracked bus. */
  seconds: number | null;
  status: EtaStatus;
  /** The source's own time. */
  updatedAt: string;
  /** Why the status is `noService`, where known. */
  reason?: NoServiceReason | undefined;
  plate?: string | undefined;
  patternId?: string | undefined;
  /** The bus after the next one. */
  following?: ComingBus | undefined;
  /** The next departure by the timetable, given when no bus is tracked. */
  scheduled?: { at: string; estimated: boolean; last: boolean } | undefined;
}

export interface Vehicle extends LatLon {
  plate: string;
  routeId: string;
  direction: Direction;
  patternId: string;
  /** The `Call.order`, in its own pattern, of the stop that it is at or last left. */
  nearStopOrder: number;
  atStop: boolean;
  updatedAt: string;
}

export interface ServiceAlert {
  id: string;
  title: string;
  description: string;
  url?: string | undefined;
}

/** When the bus is due, or undefined without an estimate. */
export function dueAt(eta: Pick<Eta, 'seconds' | 'updatedAt'>): Instant | undefined {
  return eta.seconds === null ? undefined : Date.parse(eta.updatedAt) + eta.seconds * SECOND;
}

/** Names the call that an `Eta` or a `StopService` belongs to. */
export function callKey(
  call: Pick<Eta, 'routeId' | 'direction' | 'stopId' | 'visit'> | StopService,
): string {
  const routeId = 'routeId' in call ? call.routeId : call.route.id;
  return `${routeId} ${call.direction} ${call.stopId} ${call.visit ?? 1}`;
}
