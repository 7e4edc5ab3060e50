import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { HourGrid } from './HourGrid.tsx';
import type { Minute } from './MinuteCell.tsx';
import type { ShownDay } from './shown-day.ts';

/** A day's trips by the hour. Each minute opens its trip. */
export function TripGrid({ day: { departures }, footnotes, isToday }: ShownDay): ReactElement {
  const { t, say, sentence } = useWords();
  const { navigate } = useNavigation();
  const setsDownOnly = departures.every(
    ({ call, pattern }) => call.boarding === 'alightOnly' || call.order === pattern.calls.length,
  );
  // Where every time is an estimate, one note says so.
  const somePublished = departures.some(({ estimated }) => !estimated);

  const minutes = departures.map((departure): Minute => {
    const { at, trip, date, pattern, call, estimated, mayNotRun } = departure;
    const mark = footnotes.get(pattern.id)?.mark;
    return {
      at,
      mark,
      mayNotRun,
      estimated: estimated && somePublished,
      spoken: sentence(
        mark && say(pattern.name),
        mark && t('common.towards', { place: say(pattern.headsign) }),
        estimated && t('arrivals.estimated'),
        mayNotRun && t('timetable.mayNotRun'),
      ),
      open: () =>
        navigate('Trip', {
          routeId: pattern.routeId,
          trip,
          date: isToday ? date : undefined,
          boardOrder: call.order,
        }),
    };
  });
  const title = t(setsDownOnly ? 'timetable.arrivals' : 'timetable.departures');
  return <HourGrid title={title} minutes={minutes} isToday={isToday} />;
}
