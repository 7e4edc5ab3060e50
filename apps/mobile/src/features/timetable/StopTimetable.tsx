import type { Call } from '@lailo/transit';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { Banner, Caption, Card, EmptyState, SwitchRow } from '../../kit/index.ts';
import { DayChips, kindChosen, type DayChoice } from './DayChips.tsx';
import { FirstAndLast } from './FirstAndLast.tsx';
import { Headways } from './Headways.tsx';
import { Legend } from './Legend.tsx';
import { TripGrid } from './TripGrid.tsx';
import { useStopDays } from './useStopDays.ts';
import type { Timetabled } from './useTimetabled.ts';

interface StopTimetableProps {
  timetabled: Timetabled;
  call: Call;
}

/** The times at one stop, today or on each kind of day. */
export function StopTimetable({ timetabled, call }: StopTimetableProps): ReactElement {
  const { t } = useWords();
  const [withOthers, setWithOthers] = useState(true);
  const { today, kinds, footnotes } = useStopDays(timetabled, call, withOthers);
  const [choice, setChoice] = useState<DayChoice>('today');
  const kind = kindChosen(kinds, choice);
  const day = kind?.day ?? today;
  const shown = { day, footnotes, isToday: !kind };

  return (
    <>
      <DayChips kinds={kinds} chosen={kind} onChoose={setChoice} />
      {day.span ? (
        <FirstAndLast {...day.span} />
      ) : (
        <EmptyState glyph={CalendarOff} message={t('timetable.noService')} />
      )}
      {day.estimated && <Banner glyph={Info} tone="plain" message={t('timetable.estimatedNote')} />}
      {day.bands.length > 0 && <Headways {...shown} />}
      {day.departures.length > 0 && <TripGrid {...shown} />}
      {day.span && day.bands.length + day.departures.length === 0 && (
        <Caption centred>{t('timetable.hoursOnly')}</Caption>
      )}
      <Legend {...shown} />
      {footnotes.size > 0 && (
        <Card>
          <SwitchRow
            title={t('timetable.otherVariants')}
            value={withOthers}
            onChange={setWithOthers}
          />
        </Card>
      )}
    </>
  );
}
