import { formatClock } from '@lailo/transit';
import { arrivalOf, type Ride } from '@lailo/transit/coach';
import type { Words } from '../../i18n/useWords.ts';
import { wordHeadway, wordSpell } from '../timetable/wording.ts';
import { wordOperators } from './wording.ts';

export function wordDuration({ t, duration }: Words, ride: Ride): string {
  const length = duration(ride.minutes);
  const estimated = ride.departureEstimated || ride.arrivalEstimated;
  return estimated ? t('coach.about', { duration: length }) : length;
}

export function wordBasis({ t }: Words, ride: Ride): string {
  return t(ride.departureEstimated ? 'arrivals.estimated' : 'arrivals.scheduled');
}

export function speakRide(words: Words, ride: Ride): string {
  const { t, say } = words;
  const { leg, band, departsAt, lastDepartsAt } = ride;
  const [from, to] = [say(leg.board.stop.name), say(leg.alight.stop.name)];
  const time = band ? wordSpell(departsAt, lastDepartsAt) : formatClock(departsAt);
  return words.sentence(
    say(leg.pattern.name),
    wordOperators(words, leg),
    t('coach.leaves', { time, stop: from }),
    band
      ? words.sentence(wordHeadway(words, band), t('common.towards', { place: to }))
      : t('coach.arrives', { time: formatClock(arrivalOf(ride)), stop: to }),
    wordDuration(words, ride),
    ride.mayNotRun && t('timetable.mayNotRun'),
  );
}
