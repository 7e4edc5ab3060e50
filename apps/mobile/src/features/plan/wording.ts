import { addDays, dateOf, formatClock, type Instant, type LocalDate } from '@lailo/transit';
import { isRide, type Itinerary, type Leg, type LiveBus, type RideLeg } from '@lailo/transit/plan';
import type { Words } from '../../i18n/useWords.ts';
import type { TripEnd } from './trip.ts';

export function clockOf(time: string): string {
  return formatClock(Date.parse(time));
}

export function wordEnd({ t, say }: Words, end: TripEnd): string {
  return end === 'here' ? t('plan.here') : say(end.name);
}

export function wordDay({ t, day }: Words, date: LocalDate, today: LocalDate): string {
  if (date === today) return t('pairs.today');
  return date === addDays(today, 1) ? t('plan.tomorrow') : day(date);
}

export function wordDeparture(words: Words, at: Instant | undefined, today: LocalDate): string {
  if (at === undefined) return words.t('plan.leaveNow');
  return words.t('plan.leaveAt', { day: wordDay(words, dateOf(at), today), time: formatClock(at) });
}

export function wordSpan({ depTime, arrTime }: Itinerary): string {
  return `${clockOf(depTime)} – ${clockOf(arrTime)}`;
}

export function wordTransfers({ t }: Words, { legs, transfers }: Itinerary): string {
  if (!legs.some(isRide)) return t('plan.onFoot');
  return transfers === 0 ? t('plan.direct') : t('plan.transfers', { count: transfers });
}

/** A leg as a screen reader says it. */
export function speakLeg({ t, say, duration }: Words, leg: Leg): string {
  if (!isRide(leg)) return t('plan.walk', { duration: duration(leg.durationMin) });
  const routes = leg.options.map(({ name }) => say(name)).join(` ${t('plan.or')} `);
  const [{ mode }] = leg.options;
  return mode === 'ferry' ? routes : `${t(`common.modes.${mode}`)} ${routes}`;
}

/** Where and when a ride is boarded, and how well that is known. */
export function wordBoarding({ t, say }: Words, ride: RideLeg): string {
  const stop = say(ride.from.name);
  if (ride.basis === 'assumed') return t('plan.boarding.assumed', { stop });
  const minutes = ride.headwayMin;
  if (minutes) return t('plan.boarding.every', { stop, minutes, context: ride.options[0].mode });
  const time = clockOf(ride.depTime);
  return t(`plan.boarding.${ride.estimated ? 'estimated' : 'scheduled'}`, { stop, time });
}

export function wordLiveBus(
  { t, say }: Words,
  ride: RideLeg,
  { routeId, minutes }: LiveBus,
): string {
  const route = say(ride.options.find((option) => option.routeId === routeId)!.name);
  return minutes === 0 ? t('plan.liveArriving', { route }) : t('plan.liveIn', { route, minutes });
}
