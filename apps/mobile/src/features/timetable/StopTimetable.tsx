import type { Call } from '@lailo/transit';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { Banner, Caption, Card, Chip, ChipBar, EmptyState, SwitchRow } from '../../kit/index.ts';
import { FirstAndLast } from './FirstAndLast.tsx';
import { Headways } from './Headways.tsx';
import { HourGrid } from './HourGrid.tsx';
import { Legend } from './Legend.tsx';
import { useStopDays } from './useStopDays.ts';
import type { Timetabled } from './useTimetabled.ts';
import { wordWeekdays } from './wording.ts';

interface StopTimetableProps {
  timetabled: Timetabled;
  call: Call;
}

/** The times at one stop, today or on each kind of day. */
export function StopTimetable({ timetabled, call }: StopTimetableProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const [withOthers, setWithOthers] = useState(true);
  const { today, kinds, footnotes } = useStopDays(timetabled, call, withOthers);
  // One weekday stands for its kind, since another stop can group the week differently.
  const [choice, setChoice] = useState<number | 'holidays' | 'today'>('today');
  const kind = kinds.find(({ weekdays }) =>
    choice === 'holidays' ? weekdays.length === 0 : weekdays.some((day) => day === choice),
  );
  const day = kind?.day ?? today;
  const shown = { day, footnotes, isToday: !kind };

  return (
    <>
      <ChipBar>
        <Chip label={t('pairs.today')} selected={!kind} onPress={() => setChoice('today')} />
        {kinds.map(({ weekdays }) => (
          <Chip
            key={weekdays.join()}
            label={wordWeekdays(words, weekdays)}
            selected={weekdays === kind?.weekdays}
            onPress={() => setChoice(weekdays[0] ?? 'holidays')}
          />
        ))}
      </ChipBar>
      {day.span ? (
        <FirstAndLast {...day.span} />
      ) : (
        <EmptyState glyph={CalendarOff} message={t('timetable.noService')} />
      )}
      {day.estimated && <Banner glyph={Info} tone="plain" message={t('timetable.estimatedNote')} />}
      {day.bands.length > 0 && <Headways {...shown} />}
      {day.departures.length > 0 && <HourGrid {...shown} />}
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
