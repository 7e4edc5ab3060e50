import type { RailKind } from '../network.ts';
import { HOUR, MINUTE, type Instant } from '../time.ts';
import { rideOn, type Ride, type Timetable, type Visit } from './timetable.ts';
import type { RailPair, Train } from './train.ts';

/** Time to cross to another platform, and on TRA to absorb an everyday delay. */
export const SAFE_CHANGE: Record<RailKind, number> = { tra: 8 * MINUTE, thsr: 5 * MINUTE };
export const LONGEST_WAIT = 2 * HOUR;
/** A change that saves less isn't worth leaving a seat for. */
export const LEAST_SAVING = 10 * MINUTE;

export interface Change {
  first: Ride;
  second: Ride;
}

/** The first of a station's visits to leave at `time` or later. */
function indexLeavingFrom(visits: readonly Visit[], time: Instant): number {
  let [low, high] = [0, visits.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (visits[middle]!.call.departure < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The change from one departure that arrives first, made where there is most time for it. */
function bestChange(
  timetable: Timetable,
  { train, index: board }: Visit,
  arrivals: ReadonlyMap<Train, Visit>,
  { kind, from, to }: RailPair,
): Change | undefined {
  let best: Change | undefined;
  let [bestArrival, bestWait] = [Infinity, 0];

  for (let alight = board + 1; alight < train.calls.length; alight++) {
    const { stationId, arrival, cancelled } = train.calls[alight]!;
    if (cancelled || stationId === to || stationId === from || arrival >= bestArrival) break;

    const visits = timetable.visitsAt(stationId);
    for (let at = indexLeavingFrom(visits, arrival + SAFE_CHANGE[kind]); at < visits.length; at++) {
      const onward = visits[at]!;
      const wait = onward.call.departure - arrival;
      if (wait > LONGEST_WAIT || onward.call.departure >= bestArrival) break;

      const end = arrivals.get(onward.train);
      if (!end || end.index <= onward.index || onward.train === train) continue;
      if ((end.call.arrival - bestArrival || bestWait - wait) >= 0) continue;
      const second = rideOn(onward.train, onward.index, end.index);
      if (second.cancelled) continue;
      best = { first: rideOn(train, board, alight), second };
      [bestArrival, bestWait] = [second.arrival, wait];
    }
  }
  return best;
}

/** Journeys with one change that nothing leaving as late can match, in order of departure. */
export function findChanges(timetable: Timetable, pair: RailPair, direct: Ride[]): Change[] {
  const isOpen = ({ train, call }: Visit): boolean => !train.summary.chartered && !call.cancelled;
  const ends = timetable.visitsAt(pair.to).filter(isOpen);
  const arrivals = new Map(ends.map((visit) => [visit.train, visit]));
  const rivals = direct.filter((ride) => !ride.cancelled && !ride.train.summary.chartered);

  const latestFirst = timetable
    .visitsAt(pair.from)
    .filter(isOpen)
    .flatMap((start) => bestChange(timetable, start, arrivals, pair) ?? [])
    .sort((a, b) => b.first.departure - a.first.departure || a.second.arrival - b.second.arrival);

  const changes: Change[] = [];
  for (const change of latestFirst) {
    const [{ departure }, { arrival }] = [change.first, change.second];
    const isAsGood = (ride: Ride): boolean =>
      ride.departure >= departure && ride.arrival < arrival + LEAST_SAVING;
    const nextArrival = changes[0]?.second.arrival ?? Infinity;
    if (arrival < nextArrival && !rivals.some(isAsGood)) changes.unshift(change);
  }
  return withoutDetours(changes, rivals);
}

/** In a gap between trains, even a journey half way round the island is unbeaten. */
function withoutDetours(changes: Change[], direct: Ride[]): Change[] {
  const lengthOf = ({ first, second }: Change): number => second.arrival - first.departure;
  const shortest = Math.min(
    ...changes.map(lengthOf),
    ...direct.map((ride) => ride.arrival - ride.departure),
  );
  return changes.filter((change) => lengthOf(change) <= 2 * shortest + HOUR / 2);
}
