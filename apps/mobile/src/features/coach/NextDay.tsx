import type { LocalDate } from '@lailo/transit';
import { firstRideAfter, isTimed, type Corridor } from '@lailo/transit/coach';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Moon from 'lucide-react-native/icons/moon';
import { useMemo, type ReactElement } from 'react';
import { useMinute } from '../../hooks/useClock.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Button, EmptyState, SectionTitle, Stack } from '../../kit/index.ts';
import { RideCard } from './RideCard.tsx';
import { wordDay } from './wording.ts';

interface NextDayProps {
  corridor: Corridor;
  after: LocalDate;
  /** The day had coaches, and they have all left. */
  allGone: boolean;
  onDate(date: LocalDate): void;
}

/** For a day with nothing left: the first coach that the rider can still take. */
export function NextDay({ corridor, after, allGone, onDate }: NextDayProps): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const now = useMinute();
  const first = useMemo(() => firstRideAfter(after, corridor), [after, corridor]);
  if (!corridor.legs.some(isTimed)) return null;

  const day = first && wordDay(words, first.date, now);
  return (
    <Stack space="sm">
      <EmptyState
        glyph={allGone ? Moon : CalendarOff}
        message={t(allGone ? 'coach.allGone' : 'coach.noneThatDay')}
      />
      {first && (
        <>
          <SectionTitle>{t('coach.firstOn', { day })}</SectionTitle>
          <RideCard ride={first.ride} />
          <Button
            look="secondary"
            label={t('coach.seeDay', { day })}
            onPress={() => onDate(first.date)}
          />
        </>
      )}
    </Stack>
  );
}
