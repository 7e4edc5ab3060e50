import { formatClock, groupBy, HOUR } from '@lailo/transit';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMinute } from '../../hooks/useClock.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Card, SectionTitle, Stack, Text } from '../../kit/index.ts';
import { gap, themed } from '../../theme/index.ts';
import { DepartedFold } from '../pairs/index.ts';
import { MinuteCell } from './MinuteCell.tsx';
import type { ShownDay } from './shown-day.ts';

/** A row of minutes for each hour, as on the board at a stop. Today's past hours fold away. */
export function HourGrid({ day: { departures }, footnotes, isToday }: ShownDay): ReactElement {
  const { t } = useWords();
  const styles = useStyles();
  const now = useMinute();
  const [unfolded, setUnfolded] = useState(false);

  const next = isToday ? departures.find(({ at }) => at >= now) : undefined;
  const folded = next ? departures.findIndex(({ at }) => at >= now - (now % HOUR)) : 0;
  const hours = groupBy(departures.slice(unfolded ? 0 : folded), ({ at }) => at - (at % HOUR));
  const setsDownOnly = departures.every(
    ({ call, pattern }) => call.boarding === 'alightOnly' || call.order === pattern.calls.length,
  );
  const somePublished = departures.some(({ estimated }) => !estimated);

  return (
    <Stack space="sm">
      <SectionTitle>{t(setsDownOnly ? 'timetable.arrivals' : 'timetable.departures')}</SectionTitle>
      <Card>
        {folded > 0 && (
          <DepartedFold count={folded} open={unfolded} onToggle={() => setUnfolded(!unfolded)} />
        )}
        {[...hours].map(([hour, within]) => (
          <View key={hour} style={styles.row}>
            <View aria-hidden style={styles.hour}>
              <Text variant="heading">{formatClock(hour).slice(0, 2)}</Text>
            </View>
            <View style={styles.minutes}>
              {within.map((departure) => (
                <MinuteCell
                  key={`${departure.pattern.id} ${departure.at}`}
                  departure={departure}
                  mark={footnotes.get(departure.pattern.id)?.mark}
                  markEstimate={somePublished}
                  isToday={isToday}
                  isNext={departure === next}
                  isPast={isToday && departure.at < now}
                />
              ))}
            </View>
          </View>
        ))}
      </Card>
    </Stack>
  );
}

const useStyles = themed((palette) => ({
  row: { flexDirection: 'row' },
  hour: { padding: gap.md, backgroundColor: palette.well },
  minutes: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', padding: 2, paddingLeft: gap.xs },
}));
