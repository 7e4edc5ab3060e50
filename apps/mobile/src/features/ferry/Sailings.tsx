import { allHolidays, scheduleOfRoute } from '@lailo/network';
import { bandsDuring, scheduleOfPattern, serviceDateOf, servicePeriod } from '@lailo/transit';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useBundled } from '../../hooks/useBundled.ts';
import { useMinute } from '../../hooks/useClock.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Banner, Inline, Tag, Text } from '../../kit/index.ts';
import { gap } from '../../theme/index.ts';
import { FirstAndLast } from '../timetable/FirstAndLast.tsx';
import { minutesApart } from '../timetable/wording.ts';

interface SailingsProps {
  routeId: string;
  patternId: string;
}

/** Today's hours of a crossing and how often it sails, all of which are only customary. */
export function Sailings({ routeId, patternId }: SailingsProps): ReactElement | null {
  const { t } = useWords();
  const now = useMinute();
  const schedule = useBundled(scheduleOfRoute, [routeId]);
  const holidays = useBundled(allHolidays, []);
  if (!schedule || !holidays) return null;

  const { bands } = scheduleOfPattern(schedule, { id: patternId });
  const [today] = bandsDuring(servicePeriod(serviceDateOf(now)), bands, holidays);
  if (!today) return null;
  return (
    <>
      <FirstAndLast mode="ferry" first={today.from} last={today.to}>
        <Inline accessible wrap style={styles.headway}>
          <Text>{t('ferry.every', { minutes: minutesApart(today.band) })}</Text>
          <Tag label={t('arrivals.estimated')} />
          {now < today.from && <Tag tone="soon" label={t('ferry.notStarted')} />}
          {now > today.to && <Tag tone="lastBus" label={t('ferry.ended')} />}
        </Inline>
      </FirstAndLast>
      <Banner glyph={Wind} message={t('ferry.note')} />
    </>
  );
}

const styles = StyleSheet.create({
  headway: { paddingHorizontal: gap.lg, paddingVertical: gap.md },
});
