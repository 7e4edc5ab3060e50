import { groupBy } from '../collections.ts';
import type { RailKind } from '../network.ts';
import { HOUR, MINUTE } from '../time.ts';
import { indexLeavingFrom, lastLegsTo, type LastLeg } from './last-legs.ts';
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

/** The change from one departure that arrives first. */
function bestChange(
  { train, index: board }: Visit,
  lastLegs: ReadonlyMap<string, LastLeg[]>,
  { kind, from, to }: RailPair,
): Change | undefined {
  let best: { alight: number; leg: LastLeg; wait: number } | undefined;
  let bestArrival = Infinity;
  const leastWait = SAFE_CHANGE[kind];

  for (let alight = board + 1; alight < train.calls.length; alight++) {
    const { stationId, arrival, cancelled } = train.calls[alight]!;
    if (cancelled || stationId === to || stationId === from || arrival >= bestArrival) break;

    const legs = lastLegs.get(stationId) ?? [];
    for (let at = indexLeavingFrom(legs, arrival + leastWait); at < legs.length; at++) {
      const leg = legs[at]!;
      const { end, departure } = leg;
      if (end.call.arrival > bestArrival) break;

      const wait = departure - arrival;
      if (wait < leastWait || wait > LONGEST_WAIT || end.train === train) continue;
      if (best && end.call.arrival === bestArrival && wait < best.wait + ROOMIER_BY) continue;
      best = { alight, leg, wait };
      bestArrival = end.call.arrival;
    }
  }
  if (!best) return undefined;
  const { alight, leg } = best;
  return {
    first: rideOn(train, board, alight),
    second: rideOn(leg.end.train, leg.board, leg.end.index),
  };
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
  const lastLegs = lastLegsTo(timetable.visitsAt(pair.to).filter(isOpen));
  const rivals = direct.filter((ride) => !ride.cancelled && isWanted(ride.train));

  const latestFirst = timetable
    .visitsAt(pair.from)
    .filter(isOpen)
    .flatMap((start) => bestChange(start, lastLegs, pair) ?? [])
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
