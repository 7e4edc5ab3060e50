import { findMetroStation } from '@lailo/network/metro';
import { calendarDay, instantAt, serviceDateOf, type Call } from '@lailo/transit';
import { headwayAllDay, trainDayKinds, trainsOn, type Trains } from '@lailo/transit/metro';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState, type ReactElement } from 'react';
import { useBundled } from '../../hooks/useBundled.ts';
import { useClock } from '../../hooks/useClock.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Caption, Chip, ChipBar, EmptyState } from '../../kit/index.ts';
import { DayChips, kindChosen, type DayChoice } from './DayChips.tsx';
import { FirstAndLast } from './FirstAndLast.tsx';
import { HourGrid } from './HourGrid.tsx';
import type { Timetabled } from './useTimetabled.ts';
import { wordHeadway } from './wording.ts';

function TrainTimes({ trains, isToday }: { trains: Trains; isToday: boolean }): ReactElement {
  const words = useWords();
  const { t } = words;
  const date = useClock(serviceDateOf);
  const minutes = trains.departures.map((minute) => ({ at: instantAt(date, minute) }));
  const headway = headwayAllDay(trains);
  return (
    <>
      <FirstAndLast first={instantAt(date, trains.first)} last={instantAt(date, trains.last)} />
      {minutes.length > 0 ? (
        <HourGrid title={t('timetable.departures')} minutes={minutes} isToday={isToday} />
      ) : (
        <Caption centred>
          {headway ? wordHeadway(words, headway) : t('timetable.hoursOnly')}
        </Caption>
      )}
    </>
  );
}

interface PlatformTimetableProps {
  timetabled: Timetabled;
  call: Call;
}

/** Metro trains start and end the day all along the line, so only a station's own times are true. */
export function PlatformTimetable({
  timetabled: { pattern, holidays },
  call,
}: PlatformTimetableProps): ReactElement | null {
  const { t, say, dotted } = useWords();
  const today = calendarDay(useClock(serviceDateOf), holidays);
  const station = useBundled(findMetroStation, [call.stopId]);
  const [day, setDay] = useState<DayChoice>('today');
  const [way, setWay] = useState<string>();
  if (station === undefined) return null;

  const all = station?.trains.filter(({ platformId }) => platformId === call.stopId) ?? [];
  const kinds = trainDayKinds(all);
  const kind = kindChosen(kinds, day);
  const running = kind?.trains ?? trainsOn(today, all);
  const wayOf = ({ headsign, express }: Trains): string =>
    dotted(t('common.towards', { place: say(headsign) }), express && t('timetable.express'));
  const shown =
    running.find((trains) => wayOf(trains) === way) ??
    running.find(({ headsign }) => headsign.zh === pattern.headsign.zh) ??
    running[0];

  return (
    <>
      <DayChips kinds={kinds} chosen={kind} onChoose={setDay} />
      <ChipBar>
        {running.map((trains) => (
          <Chip
            key={wayOf(trains)}
            label={wayOf(trains)}
            selected={trains === shown}
            onPress={() => setWay(wayOf(trains))}
          />
        ))}
      </ChipBar>
      {shown ? (
        <TrainTimes trains={shown} isToday={!kind} />
      ) : (
        <EmptyState glyph={CalendarOff} message={t('timetable.noneAtStation')} />
      )}
    </>
  );
}
