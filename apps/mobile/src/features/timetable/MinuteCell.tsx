import { formatClock } from '@lailo/transit';
import type { StopDay } from '@lailo/transit/timetable';
import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { Icon, Text, Touchable } from '../../kit/index.ts';
import { corner, gap, themed } from '../../theme/index.ts';

interface MinuteCellProps {
  departure: StopDay['departures'][number];
  /** Its variant's footnote. */
  mark: string | undefined;
  /** Off where every time is an estimate, and one note says so. */
  markEstimate: boolean;
  isToday: boolean;
  isNext: boolean;
  isPast: boolean;
}

/** One departure in the grid. It opens its trip. */
export const MinuteCell = memo(function MinuteCell({
  departure: { at, trip, date, pattern, call, estimated, mayNotRun },
  mark,
  markEstimate,
  isToday,
  isNext,
  isPast,
}: MinuteCellProps): ReactElement {
  const { t, say, sentence } = useWords();
  const styles = useStyles();
  const { navigate } = useNavigation();
  const highlight = isNext ? 'onBrand' : undefined;
  return (
    <Touchable
      aria-label={sentence(
        formatClock(at),
        mark && say(pattern.name),
        mark && t('common.towards', { place: say(pattern.headsign) }),
        estimated && t('arrivals.estimated'),
        mayNotRun && t('timetable.mayNotRun'),
        isNext && t('timetable.nextUp'),
      )}
      onPress={() =>
        navigate('Trip', {
          routeId: pattern.routeId,
          trip,
          date: isToday ? date : undefined,
          boardOrder: call.order,
        })
      }
    >
      <View style={[styles.cell, isNext && styles.next]}>
        {estimated && markEstimate && (
          <Text variant="tag" colour={highlight ?? 'muted'}>
            {t('timetable.estimatedMark')}
          </Text>
        )}
        <Text bold={!isPast} colour={highlight ?? (isPast ? 'muted' : 'text')}>
          {formatClock(at).slice(3)}
        </Text>
        {!!mark && (
          <Text variant="tag" colour={highlight ?? 'brand'} style={styles.mark}>
            {mark}
          </Text>
        )}
        {mayNotRun && <Icon glyph={TriangleAlert} size={12} colour={highlight ?? 'soon'} />}
      </View>
    </Touchable>
  );
});

const useStyles = themed((palette) => ({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1,
    minHeight: 34,
    // Room for a mark on the right, so that minutes line up with or without one.
    minWidth: 46,
    paddingLeft: 13,
    borderRadius: corner.badge,
  },
  next: { backgroundColor: palette.brand },
  mark: { marginBottom: gap.sm },
}));
