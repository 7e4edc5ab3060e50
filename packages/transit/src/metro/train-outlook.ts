import { serviceDateOf } from '../service-days.ts';
import { instantAt, MINUTE, type Instant } from '../time.ts';
import { headwayBetween, LONGEST_HEADWAY_MINUTES, type Headway, type Trains } from './train-day.ts';

const LAST_TRAIN_WARNING_MINUTES = 30;
const TRAINS_AHEAD = 4;
const LATE_EVENING_MINUTES = 23 * 60;

export type TrainOutlook =
  | { state: 'notStarted' | 'ended' }
  | {
      state: 'running';
      /** By the timetable, where there is one. */
      next: number | null;
      headway: Headway | null;
      /** Given once the last train is near. */
      minutesToLast: number | null;
    };

function minutesIntoDay(now: Instant): number {
  return Math.floor((now - instantAt(serviceDateOf(now))) / MINUTE);
}

function headwayAt(minutes: number, { departures, bands }: Trains): Headway | null {
  const coming = departures.filter((each) => each >= minutes).slice(0, TRAINS_AHEAD);
  const [next] = coming;
  if (!next) return bands.find(({ start, end }) => start <= minutes && minutes < end) ?? null;
  return next - minutes <= LONGEST_HEADWAY_MINUTES ? headwayBetween(coming) : null;
}

/** Where today's trains stand at `now`. */
export function trainOutlook(trains: Trains, now: Instant): TrainOutlook {
  const { first, last, departures } = trains;
  const minutes = minutesIntoDay(now);
  if (minutes < first) return { state: 'notStarted' };
  if (minutes > last) return { state: 'ended' };

  return {
    state: 'running',
    next: departures.find((each) => each >= minutes) ?? null,
    headway: headwayAt(minutes, trains),
    minutesToLast: last - minutes <= LAST_TRAIN_WARNING_MINUTES ? last - minutes : null,
  };
}

/** From 23:00 to the end of the service day, when riders ask whether trains still run. */
export function isLateEvening(now: Instant): boolean {
  return minutesIntoDay(now) >= LATE_EVENING_MINUTES;
}

/** The earliest and latest of the last trains still to leave: one time if they agree, or none. */
export function lastTrainsLeft(today: readonly Trains[], now: Instant): number[] {
  const lasts = today.map(({ last }) => last).filter((last) => last >= minutesIntoDay(now));
  return lasts.length > 0 ? [...new Set([Math.min(...lasts), Math.max(...lasts)])] : [];
}
