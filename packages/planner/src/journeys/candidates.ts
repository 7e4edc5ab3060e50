import { minBy, uniqueBy } from '@lailo/transit';
import { goalAt } from '../search/goal.ts';
import type { Finding, Raptor } from '../search/raptor.ts';
import { EARLIEST, LITTLE_WALKING, ORDINARY, ridingOnly, type Taste } from '../search/taste.ts';
import { MAX_RIDES } from '../search/trail.ts';
import type { Minute } from '../timetable/lane.ts';
import { burdenOf } from './burden.ts';
import { journeyBy, waitsOutTheNight, type Enquiry, type Journey } from './journey.ts';
import { withoutNeedlessRides } from './needless-rides.ts';
import { isOdd } from './oddities.ts';
import { minutesAboard } from './ride.ts';

const FINDINGS_PER_ROUND = 6;
/** With more, each search for variety would take in the whole country. */
const VARIETY_RIDES = 4;
/** How much later than the earliest a journey may end: these minutes, and a share of its length. */
const LATENESS = { minutes: 30, share: 0.25 };

function tastesUnlike(enquiry: Enquiry, journey: Journey): Taste[] {
  const { stages } = journey;
  const mainRoute = minBy(stages, ({ ride }) => -minutesAboard(ride))?.ride.course.route;
  const takesMetro = stages.some(({ ride }) => ride.course.route.mode === 'metro');
  return [
    LITTLE_WALKING,
    ridingOnly(({ mode }) => mode === 'metro'),
    ridingOnly((route) => route !== mainRoute),
    ...(takesMetro ? [ridingOnly(({ mode }) => mode !== 'metro')] : []),
    ...(isOdd(enquiry, journey) ? [ridingOnly(({ road }) => road !== 'freeway')] : []),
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

  const find = (taste: Taste, arriveBy: Minute, maxRides: number): Journey[] =>
    raptor
      .search({ timetable, starts, goal, departure, arriveBy, maxRides, taste })
      .flatMap((findings) => uniqueBy(findings, routesOf).slice(0, FINDINGS_PER_ROUND))
      .map(({ hops }) => withoutNeedlessRides(enquiry, journeyBy(enquiry, hops)!))
      .filter((journey) => !waitsOutTheNight(enquiry, journey));

  const candidates = find(EARLIEST, Infinity, MAX_RIDES);
  const walk = journeyBy(enquiry, []);
  if (walk) candidates.push(walk);
  if (candidates.length === 0) return [];

  const minutes = Math.min(...candidates.map((journey) => journey.arrival)) - departure;
  const arriveBy = departure + minutes * (1 + LATENESS.share) + LATENESS.minutes;
  const mostRides = Math.max(1, ...candidates.map(({ stages }) => stages.length));
  candidates.push(...find(ORDINARY, arriveBy, mostRides));

  const best = minBy(candidates, burdenOf)!;
  const oneMore = best.stages.length + 1;
  if (oneMore > VARIETY_RIDES) return candidates;
  const tastes = tastesUnlike(enquiry, best);
  return [...candidates, ...tastes.flatMap((taste) => find(taste, arriveBy, oneMore))];
}
