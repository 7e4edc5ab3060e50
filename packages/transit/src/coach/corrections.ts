import { groupBy, minBy } from '../collections.ts';
import type { Direction, Pattern } from '../network.ts';
import type { Trip } from '../schedule.ts';
import type { DateRange } from '../service-days.ts';
import type { LocalDate } from '../time.ts';
import { placeTimes, timedCalls, type StopTime, type TripTimes } from '../timetable/trip-times.ts';
import { alignCalls, stopIdsOf, subRouteKey } from './stop-lists.ts';

/** What one operator says it runs on one sub-route on one date. */
export interface DailyListing {
  date: LocalDate;
  routeId: string;
  subRouteId: string;
  direction: Direction;
  operatorId: string | null;
  trips: StopTime[][];
}

/** The trips of a listing that follow one pattern. Their offsets go with `stopIds`. */
export interface Correction {
  date: LocalDate;
  patternId: string;
  operatorId: string | null;
  stopIds: string[];
  trips: TripTimes[];
}

/** Gives each trip to the pattern that holds most of its stop ids, the operator's own on a tie. */
export function correctionsOf(listing: DailyListing, patterns: readonly Pattern[]): Correction[] {
  const { date, operatorId } = listing;
  const isOwn = (pattern: Pattern): number =>
    Number(pattern.operatorIds.some((id) => id === operatorId));
  const candidates = patterns
    .filter((pattern) => subRouteKey(pattern) === subRouteKey(listing))
    .sort((a, b) => isOwn(b) - isOwn(a));
  const placed = listing.trips.flatMap((times) => {
    const tries = candidates.map((pattern) => ({
      pattern,
      trip: placeTimes(times, pattern.calls),
    }));
    const best = minBy(tries, ({ trip }) => -timedCalls(trip));
    return best && timedCalls(best.trip) > 0 ? [best] : [];
  });
  return [...groupBy(placed, ({ pattern }) => pattern)].map(([pattern, own]) => ({
    date,
    patternId: pattern.id,
    operatorId,
    stopIds: stopIdsOf(pattern),
    trips: own.map(({ trip }) => trip),
  }));
}

function listedTrips(correction: Correction, pattern: Pattern, standing: readonly Trip[]): Trip[] {
  const { date, operatorId } = correction;
  const indexes = alignCalls(pattern.calls, correction.stopIds);
  const twins = groupBy(standing, (trip) => trip.departure);
  const added: DateRange[] = [[date, date]];
  return correction.trips
    .map(({ departure, offsets }) => ({
      patternId: pattern.id,
      operatorId,
      service: {
        weekdays: 0,
        holidays: null,
        added,
        cancelled: [],
        // The day's timetable lists flagged trips too, so it settles no doubt.
        doubtful: twins.get(departure)?.flatMap((twin) => twin.service.doubtful) ?? [],
      },
      departure,
      offsets: indexes.map((index) => offsets[index] ?? null),
    }))
    .filter((trip) => timedCalls(trip) > 0);
}

function cancelledOn(date: LocalDate, trip: Trip): Trip {
  const cancelled: DateRange[] = [...trip.service.cancelled, [date, date]];
  return { ...trip, service: { ...trip.service, cancelled } };
}

/**
 * A pattern's trips, with each operator's list for a date in place of its standing ones. Without
 * a list nothing changes, since that is also how a dead source looks.
 */
export function correctTrips(
  pattern: Pattern,
  standing: readonly Trip[],
  corrections: readonly Correction[],
): Trip[] {
  let kept = standing;
  const added: Trip[] = [];
  for (const correction of corrections) {
    if (correction.patternId !== pattern.id) continue;
    const listed = listedTrips(correction, pattern, standing);
    if (listed.length === 0) continue;
    const isOwn = (trip: Trip): boolean => trip.operatorId === correction.operatorId;
    const isReplaced = standing.some(isOwn) ? isOwn : () => true;
    kept = kept.map((trip) => (isReplaced(trip) ? cancelledOn(correction.date, trip) : trip));
    added.push(...listed);
  }
  return [...kept, ...added];
}
