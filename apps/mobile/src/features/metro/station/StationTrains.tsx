import type { MetroStation } from '@lailo/network/metro';
import { calendarDay, serviceDateOf, type Holidays } from '@lailo/transit';
import { trainDayKinds, trainsOn, type TrainDayKind } from '@lailo/transit/metro';
import { useMemo, useState, type ReactElement } from 'react';
import { useClock } from '../../../hooks/useClock.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { Caption, Chip, ChipBar } from '../../../kit/index.ts';
import { wordWeekdays } from '../../timetable/wording.ts';
import { PlatformCard } from './PlatformCard.tsx';

interface StationTrainsProps {
  station: MetroStation;
  holidays: Holidays;
}

/** Each line's trains, today or on another kind of day. */
export function StationTrains({ station, holidays }: StationTrainsProps): ReactElement {
  const words = useWords();
  const date = useClock(serviceDateOf);
  const kinds = useMemo(() => trainDayKinds(station.trains), [station]);
  const [chosen, choose] = useState<TrainDayKind>();
  const trains = chosen?.trains ?? trainsOn(calendarDay(date, holidays), station.trains);
  return (
    <>
      {kinds.length > 1 && (
        <ChipBar>
          {[undefined, ...kinds].map((kind, index) => (
            <Chip
              key={index}
              role="radio"
              label={kind ? wordWeekdays(words, kind.weekdays) : words.t('metro.station.today')}
              selected={kind === chosen}
              onPress={() => choose(kind)}
            />
          ))}
        </ChipBar>
      )}
      {station.platforms.map((platform) => (
        <PlatformCard
          key={platform.id}
          platform={platform}
          trains={trains.filter(({ platformId }) => platformId === platform.id)}
          isToday={!chosen}
        />
      ))}
      <Caption centred>{words.t('metro.station.note')}</Caption>
    </>
  );
}
