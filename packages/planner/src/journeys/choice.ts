import { minBy } from '@lailo/transit';
import { MAX_ITINERARIES } from '@lailo/transit/plan';
import { burdenOf } from './burden.ts';
import { minutesOnFoot, type Enquiry, type Journey } from './journey.ts';
import { isOdd, withoutOddities } from './oddities.ts';
import { ridesAsGood } from './options.ts';
import { minutesAboard } from './ride.ts';

/** Minutes by which one journey must beat another before anyone cares. */
const WORTH_MINUTES = 4;
const LEAST_LEEWAY = 16;
const LEEWAY_SHARE = 0.35;

function hasAnEdge(journey: Journey, over: Journey): boolean {
  const extraRides = journey.stages.length - over.stages.length;
  const worth = WORTH_MINUTES * (1 + extraRides);
  return (
    extraRides < 0 ||
    journey.arrival <= over.arrival - worth ||
    minutesOnFoot(journey) <= minutesOnFoot(over) - worth
  );
}

/** Whether most of a journey's time aboard is on the given routes. */
function mostlyRides({ stages }: Journey, routeIds: ReadonlySet<string>): boolean {
  const balance = stages.reduce(
    (sum, { ride }) => sum + minutesAboard(ride) * (routeIds.has(ride.course.route.id) ? 1 : -1),
    0,
  );
  return balance >= 0;
}

/** The few journeys that really differ, the one that most riders would take first. */
export function chooseJourneys(enquiry: Enquiry, candidates: readonly Journey[]): Journey[] {
  const { timetable } = enquiry;
  const ranked = withoutOddities(enquiry, candidates).sort((a, b) => burdenOf(a) - burdenOf(b));
  const [best] = ranked;
  if (!best) return [];
  const leeway = Math.max(LEAST_LEEWAY, LEEWAY_SHARE * (best.arrival - best.departure));
  const within = (minutes: number): Journey[] =>
    ranked.filter((journey) => burdenOf(journey) <= burdenOf(best) + minutes);

  // A rider with one thing in mind puts up with more for it.
  const bearable = within(1.5 * leeway);
  const champions = [
    minBy(bearable, (journey) => journey.arrival)!,
    minBy(bearable, (journey) => Math.max(1, journey.stages.length))!,
    minBy(bearable, minutesOnFoot)!,
    ranked.find((journey) => !isOdd(enquiry, journey)) ?? best,
  ];

  const chosen: { journey: Journey; routeIds: Set<string> }[] = [];
  function take(journey: Journey): void {
    const rides = journey.stages.flatMap((_, index) => ridesAsGood(timetable, journey, index));
    chosen.push({ journey, routeIds: new Set(rides.map((ride) => ride.course.route.id)) });
  }
  const standsOut = (journey: Journey): boolean =>
    chosen.every((other) => hasAnEdge(journey, other.journey));
  const goesAnotherWay = (journey: Journey): boolean =>
    best.stages.length > 0 &&
    journey.stages.length <= Math.max(2, best.stages.length) &&
    chosen.every(({ routeIds }) => !mostlyRides(journey, routeIds));

  for (const journey of [best, ...champions]) if (standsOut(journey)) take(journey);
  for (const journey of within(leeway)) {
    if (chosen.length === MAX_ITINERARIES) break;
    if (standsOut(journey) || goesAnotherWay(journey)) take(journey);
  }
  return ranked.filter((journey) => chosen.some((choice) => choice.journey === journey));
}
