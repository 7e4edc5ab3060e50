import { formatClock, groupBy, HOUR } from '@lailo/transit';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMinute } from '../../hooks/useClock.ts';
import { Card, SectionTitle, Stack, Text } from '../../kit/index.ts';
import { gap, themed } from '../../theme/index.ts';
import { DepartedFold } from '../pairs/index.ts';
import { MinuteCell, type Minute } from './MinuteCell.tsx';

interface HourGridProps {
  title: string;
  minutes: Minute[];
  isToday: boolean;
}

/** A row of minutes for each hour, as on the board at a stop. Today's past hours fold away. */
export function HourGrid({ title, minutes, isToday }: HourGridProps): ReactElement {
  const styles = useStyles();
  const now = useMinute();
  const [unfolded, setUnfolded] = useState(false);

  const next = isToday ? minutes.find(({ at }) => at >= now) : undefined;
  const folded = next ? minutes.findIndex(({ at }) => at >= now - (now % HOUR)) : 0;
  const hours = groupBy(minutes.slice(unfolded ? 0 : folded), ({ at }) => at - (at % HOUR));

  return (
    <Stack space="sm">
      <SectionTitle>{title}</SectionTitle>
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
              {within.map((minute, index) => (
                <MinuteCell
                  key={index}
                  minute={minute}
                  isNext={minute === next}
                  isPast={isToday && minute.at < now}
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
