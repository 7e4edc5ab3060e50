import type { Footnote, StopDay } from '@lailo/transit/timetable';

/** What each part of a stop's timetable draws from. */
export interface ShownDay {
  day: StopDay;
  footnotes: ReadonlyMap<string, Footnote>;
  isToday: boolean;
}
