import { groupBy } from '../collections.ts';
import { MINUTE, type Instant } from '../time.ts';
import type { PairTimetable, RailTrain } from './answers.ts';
import type { Seats } from './seats.ts';
import { isLive, standingOf, type Standing } from './standing.ts';
import { TRAIN_FILTERS, type TrainFilter } from './train.ts';

/** With less time than this, a rider can't count on the next train. */
const TIGHT_CHANGE_MINUTES = 4;

/** One row of the train list: a direct train, or a first train and a change. */
export interface Journey extends Standing {
  id: string;
  train: RailTrain;
  change: { train: RailTrain; waitMinutes: number; atRisk: boolean } | undefined;
  expectedArrival: Instant;
  /** By the timetable. */
  minutes: number;
  cancelled: boolean;
  seats: Seats | undefined;
  fastest: boolean;
  last: boolean;
}

function toJourney(
  [train, onward]: readonly [RailTrain, RailTrain?],
  answer: PairTimetable,
  now: Instant,
): Journey {
  const arrivalOf = (leg: RailTrain): Instant =>
    Date.parse(leg.arrivesAt) + (standingOf(leg, answer, now).delay ?? 0) * MINUTE;
  function changeTo(next: RailTrain): Journey['change'] {
    const wait = (standingOf(next, answer, now).expectedAt - arrivalOf(train)) / MINUTE;
    return { train: next, waitMinutes: Math.max(wait, 0), atRisk: wait < TIGHT_CHANGE_MINUTES };
  }
  const final = onward ?? train;
  return {
    ...standingOf(train, answer, now),
    id: [train.date, train.trainNo, onward?.trainNo].join(),
    train,
    change: onward && changeTo(onward),
    expectedArrival: arrivalOf(final),
    minutes: (Date.parse(final.arrivesAt) - Date.parse(train.departsAt)) / MINUTE,
    cancelled: train.cancelled || final.cancelled,
    seats: isLive(answer, now) ? train.seats : undefined,
    fastest: false,
    last: false,
  };
}

/** One that an ordinary ticket can be bought for. */
function isOpen({ cancelled, train }: Journey): boolean {
  return !cancelled && !train.chartered;
}

/** The day's journeys that pass every filter, in order of departure. */
export function listJourneys(
  answer: PairTimetable,
  filters: readonly TrainFilter[],
  now: Instant,
): Journey[] {
  const fallbacks = answer.fallbacks.filter((each) =>
    each.filters.some((name) => filters.includes(name)),
  );
  const all = [
    ...answer.trains.map((train) => toJourney([train], answer, now)),
    ...[...answer.connections, ...fallbacks].map(({ first, second }) =>
      toJourney([first, second], answer, now),
    ),
  ].sort((a, b) => Date.parse(a.train.departsAt) - Date.parse(b.train.departsAt));

  // After midnight, the train that set out yesterday is that night's last.
  for (const ofDay of groupBy(all.filter(isOpen), ({ train }) => train.date).values()) {
    ofDay.at(-1)!.last = true;
  }

  const passes = (train: RailTrain): boolean => filters.every((name) => TRAIN_FILTERS[name](train));
  const listed = all.filter(({ train, change }) => passes(train) && passes(change?.train ?? train));

  const toCome = listed.filter((journey) => isOpen(journey) && !journey.left);
  const shortest = Math.min(...toCome.map(({ minutes }) => minutes));
  const fastest = toCome.filter(({ minutes }) => minutes === shortest);
  // The mark would say nothing if most trains had it.
  if (fastest.length <= toCome.length / 2) fastest.forEach((journey) => (journey.fastest = true));
  return listed;
}

export function nextJourney(answer: PairTimetable, now: Instant): Journey | undefined {
  return listJourneys(answer, [], now).find((journey) => isOpen(journey) && !journey.left);
}
