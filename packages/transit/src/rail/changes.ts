import { groupBy } from '../collections.ts';
import type { RailKind } from '../network.ts';
import { HOUR, MINUTE, type Instant } from '../time.ts';
import { rideOn, type Ride, type Timetable, type Visit } from './timetable.ts';
import {
  FILTER_NAMES,
  TRAIN_FILTERS,
  type RailPair,
  type Train,
  type TrainFilter,
  type TrainSummary,
} from './train.ts';

/** Time to cross to another platform, and on TRA to absorb an everyday delay. */
const SAFE_CHANGE: Record<RailKind, number> = { tra: 8 * MINUTE, thsr: 5 * MINUTE };
const LONGEST_WAIT = 2 * HOUR;
/** A change that saves less isn't worth leaving a seat for. */
const LEAST_SAVING = 10 * MINUTE;
/** Two trains are joined where they first meet, unless a later station gives this much more time. */
const ROOMIER_BY = 4 * MINUTE;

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

/** The change from one departure that arrives first. */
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
      if (end.call.arrival > bestArrival) continue;
      if (end.call.arrival === bestArrival && wait < bestWait + ROOMIER_BY) continue;
      const second = rideOn(onward.train, onward.index, end.index);
      if (second.cancelled) continue;
      best = { first: rideOn(train, board, alight), second };
      [bestArrival, bestWait] = [second.arrival, wait];
    }
  }
  return best;
}

/** Journeys with one change that nothing leaving as late can match, in order of departure. */
export function findChanges(
  timetable: Timetable,
  pair: RailPair,
  direct: Ride[],
  suits: (train: TrainSummary) => boolean = () => true,
): Change[] {
  const isWanted = ({ summary }: Train): boolean => !summary.chartered && suits(summary);
  const isOpen = ({ train, call }: Visit): boolean => isWanted(train) && !call.cancelled;
  const ends = timetable.visitsAt(pair.to).filter(isOpen);
  if (ends.length === 0) return [];
  const arrivals = new Map(ends.map((visit) => [visit.train, visit]));
  const rivals = direct.filter((ride) => !ride.cancelled && isWanted(ride.train));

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

/** The changes that are worth making only to a rider whose filter rules out better ones. */
export function findFallbacks(
  timetable: Timetable,
  pair: RailPair,
  direct: Ride[],
  best: Change[],
): (Change & { filters: TrainFilter[] })[] {
  const trainsOf = ({ first, second }: Change): string =>
    [first.departure, first.train.summary.trainNo, second.train.summary.trainNo].join();
  const known = new Set(best.map(trainsOf));
  const found = FILTER_NAMES.flatMap((filter) =>
    findChanges(timetable, pair, direct, TRAIN_FILTERS[filter])
      .filter((change) => !known.has(trainsOf(change)))
      .map((change) => ({ change, filter })),
  );
  return [...groupBy(found, ({ change }) => trainsOf(change)).values()].map((same) => ({
    ...same[0].change,
    filters: same.map(({ filter }) => filter),
  }));
}
