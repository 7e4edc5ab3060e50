import {
  DAY,
  MINUTE,
  MINUTES_PER_DAY,
  daysReaching,
  instantAt,
  runsOn,
  type CalendarDay,
  type Instant,
  type LocalDate,
} from '@lailo/transit';
import type { Course, Network } from '../network/network.ts';
import { FIRST_CALL_ONLY } from '../network/profiles.ts';
import { HeadwayLane, type Band } from './headway-lane.ts';
import type { Lane } from './lane.ts';
import { tripLanes, type Run } from './trip-lanes.ts';

/** Until the next noon, for whoever steps off a night coach. */
const HORIZON = 1.5 * MINUTES_PER_DAY;

/** What runs on one date, with the end of the evening before and the morning after. */
export interface Timetable {
  network: Network;
  midnight: Instant;
  /** For each course. */
  lanes: Lane[][];
}

function lanesOf(course: Course, days: readonly CalendarDay[], midnight: Instant): Lane[] {
  const { profileOf } = course;
  const runs: Run[] = [];
  const bands: Band[] = [];
  const typical = profileOf(FIRST_CALL_ONLY);
  const matters = (start: number, end: number, profile: Int16Array): boolean =>
    start < HORIZON && end + profile.at(-1)! >= 0;

  for (const day of days) {
    const shift = (day.start - midnight) / MINUTE;
    for (const { service, offsets, joinsAt = 0, departure: stated } of course.timing.trips) {
      if (!runsOn(service, day)) continue;
      const [departure, profile] = [stated + shift, profileOf(offsets)];
      if (matters(departure, departure, profile))
        runs.push({ departure, profile, offsets, joinsAt });
    }
    for (const band of course.timing.bands) {
      const [start, end] = [band.start + shift, band.end + shift];
      if (!runsOn(band.service, day) || !matters(start, end, typical)) continue;
      const headway = Math.round((band.minMinutes + band.maxMinutes) / 2);
      bands.push({ start, end, headway });
    }
  }
  return [...tripLanes(runs), ...(bands.length > 0 ? [new HeadwayLane(bands, typical)] : [])];
}

export function timetableOn(network: Network, date: LocalDate): Timetable {
  const midnight = instantAt(date);
  const days = daysReaching({ from: midnight, to: midnight + 2 * DAY }, network.holidays);
  const lanes = network.courses.map((course) => lanesOf(course, days, midnight));
  return { network, midnight, lanes };
}
