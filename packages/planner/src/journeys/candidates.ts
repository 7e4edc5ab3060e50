import { minBy, uniqueBy } from '@lailo/transit';
import { goalAt } from '../search/goal.ts';
import type { Finding, Raptor } from '../search/raptor.ts';
import { EARLIEST, LITTLE_WALKING, ORDINARY, ridingOnly, type Taste } from '../search/taste.ts';
import type { Minute } from '../timetable/lane.ts';
import { burdenOf, withoutNeedlessRides } from './burden.ts';
import { journeyBy, waitsOutTheNight, type Enquiry, type Journey } from './journey.ts';
import { minutesAboard } from './ride.ts';

const LONGEST_PLAIN_WALK = 45;
const FINDINGS_PER_ROUND = 6;
/** Past this a trip crosses the country, and each further search would take in all of it. */
const LOCAL_MINUTES = 180;
/** How much later than the earliest a journey may end: these minutes, and a share of its length. */
const LATENESS = { minutes: 30, share: 0.25 };

function tastesUnlike({ stages }: Journey): Taste[] {
  const mainRoute = minBy(stages, ({ ride }) => -minutesAboard(ride))?.ride.course.route;
  return [
    LITTLE_WALKING,
    ridingOnly(({ mode }) => mode === 'metro'),
    ridingOnly(({ mode }) => mode !== 'metro'),
    ridingOnly((route) => route !== mainRoute),
  ];
}

/** Every journey worth weighing, from a search for each kind of rider. */
export function findCandidates(raptor: Raptor, enquiry: Enquiry): Journey[] {
  const { timetable, departure } = enquiry;
  const { around, courses } = timetable.network;
  const starts = around(enquiry.origin);
  const goal = goalAt(timetable.network, around(enquiry.destination));
  const routesOf = ({ hops }: Finding): string =>
    hops.map((hop) => courses[hop.course]!.route.id).join();

  const find = (taste: Taste, arriveBy: Minute): Journey[] =>
    raptor
      .search({ timetable, starts, goal, departure, arriveBy, taste })
      .flatMap((findings) => uniqueBy(findings, routesOf).slice(0, FINDINGS_PER_ROUND))
      .map(({ hops }) => withoutNeedlessRides(enquiry, journeyBy(enquiry, hops)!))
      .filter((journey) => !waitsOutTheNight(enquiry, journey));

  const candidates = find(EARLIEST, Infinity);
  const walk = journeyBy(enquiry, [])!;
  if (walk.lastWalk <= LONGEST_PLAIN_WALK) candidates.push(walk);
  if (candidates.length === 0) return [];

  const minutes = Math.min(...candidates.map((journey) => journey.arrival)) - departure;
  const arriveBy = departure + minutes * (1 + LATENESS.share) + LATENESS.minutes;
  candidates.push(...find(ORDINARY, arriveBy));
  const others = minutes <= LOCAL_MINUTES ? tastesUnlike(minBy(candidates, burdenOf)!) : [];
  return [...candidates, ...others.flatMap((taste) => find(taste, arriveBy))];
}
