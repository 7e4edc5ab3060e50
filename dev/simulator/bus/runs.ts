import {
  HOUR,
  MINUTE,
  SECOND,
  daysReaching,
  groupBy,
  minBy,
  runsOn,
  serviceDateOf,
  servicePeriod,
  uniqueBy,
  type CalendarDay,
  type Instant,
} from '@lailo/transit';
import { scatter } from '../scatter.ts';
import type { Pattern, Route, Run, Series } from './model.ts';

const PLATE_LETTERS = ['KKA', 'EAL', 'KKB', 'EAA', 'FAD', 'KKC', 'FAE', 'KAA'];
const MOST_SECONDS_LATE = 90;
/** The Highway Bureau keeps a bus's last report this long. */
export const LINGER = 2 * HOUR;

/** No two departures of a pattern in one day share a plate, as 37 and 10,000 are coprime. */
export function plateFor({ keys, index }: Pattern, minute: number): string {
  const digits = (scatter(`${keys.RouteUID} ${index}`, 10_000) + Math.abs(minute) * 37) % 10_000;
  return `${PLATE_LETTERS[index % PLATE_LETTERS.length]}-${String(digits).padStart(4, '0')}`;
}

function runOf(pattern: Pattern, { offsets }: Series, day: CalendarDay, minute: number): Run {
  const plate = plateFor(pattern, minute);
  const id = `${day.date} ${plate}`;
  const start = day.start + minute * MINUTE + scatter(id, MOST_SECONDS_LATE) * SECOND;
  return { id, plate, pattern, start, offsets, trackedFrom: start, isLast: false };
}

/** The runs of the service day that holds `at`, and earlier ones that may still be reporting. */
export function scheduledRuns(route: Route, at: Instant): Run[] {
  const today = servicePeriod(serviceDateOf(at));
  // TDX's bus schedules carry no holiday flags.
  const days = daysReaching(today, new Set());
  const runs: Run[] = [];
  for (const pattern of route.patterns) {
    for (const series of pattern.series) {
      const from = Math.min(today.from, at - LINGER - (series.offsets.at(-1) ?? 0) * SECOND);
      for (const day of days.filter((candidate) => runsOn(series.service, candidate))) {
        for (let minute = series.first; minute <= series.last; minute += series.every) {
          const due = day.start + minute * MINUTE;
          if (due >= from && due < today.to)
            runs.push(runOf(pattern, series, day, Math.round(minute)));
        }
      }
    }
  }

  const distinct = uniqueBy(runs, ({ id }) => id);
  for (const oneWay of groupBy(distinct, ({ pattern }) => pattern.direction).values()) {
    const last = minBy(oneWay, ({ start }) => -start);
    if (last) last.isLast = true;
  }
  return distinct;
}
