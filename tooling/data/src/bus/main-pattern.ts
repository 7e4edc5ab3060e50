import { foldText, type Name, type Service } from '@lailo/transit';
import type { PatternDraft } from '../drafts.ts';
import { sum } from '../numbers.ts';

type Ranked = Pick<PatternDraft, 'name' | 'direction' | 'calls' | 'trips' | 'bands'>;

function daysAWeek({ weekdays }: Service): number {
  return weekdays.toString(2).replaceAll('0', '').length;
}

function tripsAWeek({ trips, bands }: Ranked): number {
  return sum([
    ...trips.map((trip) => daysAWeek(trip.service)),
    ...bands.map((band) => (daysAWeek(band.service) * (band.end - band.start)) / band.maxMinutes),
  ]);
}

/** A variant must run this many times as often as the plainly named pattern to displace it. */
const PLAIN_NAME_WEIGHT = 5;

/** Orders patterns by direction, each starting with the one that riders mean by the route's name. */
export function mainFirst<Each extends Ranked>(patterns: readonly Each[], routeName: Name): Each[] {
  const weightOf = (pattern: Each): number => {
    const plain = foldText(pattern.name.zh) === foldText(routeName.zh);
    return (1 + tripsAWeek(pattern)) * (plain ? PLAIN_NAME_WEIGHT : 1);
  };
  return patterns.toSorted(
    (a, b) =>
      a.direction - b.direction || weightOf(b) - weightOf(a) || b.calls.length - a.calls.length,
  );
}
