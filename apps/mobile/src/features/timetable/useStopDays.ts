import { groupBy, serviceDateOf, type Call } from '@lailo/transit';
import { correctTrips } from '@lailo/transit/coach';
import {
  dayKinds,
  footnotesFor,
  stopDay,
  waysThrough,
  type DayKind,
  type Footnote,
  type StopDay,
} from '@lailo/transit/timetable';
import { useMemo } from 'react';
import { useClock } from '../../hooks/useClock.ts';
import { useCorrections } from './useCoachData.ts';
import type { Timetabled } from './useTimetabled.ts';

interface StopDays {
  today: StopDay;
  kinds: DayKind[];
  /** The other variants that call here, by pattern id. */
  footnotes: Map<string, Footnote>;
}

export function useStopDays(timetabled: Timetabled, call: Call, withOthers: boolean): StopDays {
  const date = useClock(serviceDateOf);
  const corrections = useCorrections([timetabled.route]);
  return useMemo(() => {
    const { pattern, patterns, schedule, holidays } = timetabled;
    const calling = waysThrough({ pattern, call }, patterns);
    const footnotes = footnotesFor(calling.map((way) => way.pattern));
    const ways = calling.filter((way) => withOthers || !footnotes.has(way.pattern.id));
    const standing = groupBy(schedule.trips, (trip) => trip.patternId);
    const trips = ways.flatMap((way) =>
      correctTrips(way.pattern, standing.get(way.pattern.id) ?? [], corrections),
    );
    return {
      today: stopDay(date, ways, { ...schedule, trips }, holidays),
      kinds: dayKinds(ways, schedule),
      footnotes,
    };
  }, [timetabled, call, withOthers, date, corrections]);
}
