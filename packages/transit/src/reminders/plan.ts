import type { Direction, Pattern, Route } from '../network.ts';
import type { Schedule } from '../schedule.ts';
import type { Holidays } from '../service-days.ts';
import { SECOND, type Instant } from '../time.ts';
import { COUNTDOWN_LIFE, REMINDER_LIFE, type Lead, type ReminderType } from './model.ts';
import { callIn, placeOn, type Place } from './place.ts';
import { tappedTrip, type TappedTrip } from './tapped-trip.ts';

export const WATCH_KINDS = ['reminder', 'countdown'] as const;
/** Both follow a bus in the same way. A reminder fires ahead of it; a countdown ends with it. */
export type WatchKind = (typeof WATCH_KINDS)[number];

/** What a rider asks for. Stops are named by `Stop.id`. */
export interface Wish {
  type: ReminderType;
  direction: Direction;
  stopId: string;
  visit?: number | undefined;
  boardStopId?: string | undefined;
  boardVisit?: number | undefined;
  leadMin?: Lead | undefined;
  plate?: string | undefined;
  patternId?: string | undefined;
  departure?: string | undefined;
  following?: boolean | undefined;
}

/** A wish laid on the network. */
export interface Plan extends Pick<Wish, 'type' | 'leadMin' | 'plate' | 'following'> {
  kind: WatchKind;
  route: Route;
  target: Place;
  /** Where an alighting rider gets on, if known. */
  boarding: Place | undefined;
  trip: TappedTrip | undefined;
}

export interface Line {
  route: Route;
  patterns: readonly Pattern[];
  schedule: Schedule;
  holidays: Holidays;
}

function comesAfter(boarding: Place, target: Place): boolean {
  return boarding.ways.some(
    ({ pattern, call }) => call.order < (callIn(pattern, target)?.order ?? 0),
  );
}

/** Undefined when the route doesn't call at those stops, in that direction and order. */
export function planWatch(kind: WatchKind, wish: Wish, line: Line): Plan | undefined {
  const { type, leadMin, plate, following, patternId, departure } = wish;
  const placeOf = (id: string, visit = 1): Place | undefined =>
    placeOn(line.patterns, wish.direction, { stop: { id }, visit });

  const boardStopId = type === 'alight' ? wish.boardStopId : undefined;
  const boarding = boardStopId ? placeOf(boardStopId, wish.boardVisit) : undefined;
  let target = placeOf(wish.stopId, wish.visit);
  // A rider who names no visit means the one that a loop makes after the boarding stop.
  if (boarding && target && !wish.visit && !comesAfter(boarding, target)) {
    target = placeOf(wish.stopId, 2);
  }
  if (!target || (boardStopId && !(boarding && comesAfter(boarding, target)))) return undefined;

  const tap = { patternId, boarding: boarding ?? target, target };
  const trip =
    departure && (type === 'board' || boarding)
      ? tappedTrip({ ...tap, leavesAt: Date.parse(departure) }, line.schedule, line.holidays)
      : undefined;
  return { kind, type, leadMin, plate, following, route: line.route, target, boarding, trip };
}

/** An alighting reminder lasts for the whole ride, even one that takes twice its time. */
export function expiryOf({ kind, type, target }: Plan, now: Instant): Instant {
  if (kind === 'countdown') return now + COUNTDOWN_LIFE;
  const longestRun = Math.max(...target.ways.map(({ call }) => call.runSeconds)) * SECOND;
  return now + REMINDER_LIFE + (type === 'alight' ? 2 * longestRun : 0);
}
