import { formatClock, type Instant } from '@lailo/transit';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { Icon, Text, Touchable, useTextScale } from '../../kit/index.ts';
import { corner, gap, themed, TOUCH_SIZE } from '../../theme/index.ts';

export interface Minute {
  at: Instant;
  /** Its variant's footnote. */
  mark?: string | undefined;
  estimated?: boolean;
  mayNotRun?: boolean;
  /** Its marks in words, read out after the time. */
  spoken?: string;
  open?(): void;
}

interface MinuteCellProps {
  minute: Minute;
  isNext: boolean;
  isPast: boolean;
}

export const MinuteCell = memo(function MinuteCell({
  minute: { at, mark, estimated, mayNotRun, spoken, open },
  isNext,
  isPast,
}: MinuteCellProps): ReactElement {
  const { t, sentence } = useWords();
  const styles = useStyles();
  const highlight = isNext ? 'onBrand' : undefined;
  const label = sentence(formatClock(at), spoken, isNext && t('timetable.nextUp'));
  const scale = useTextScale();
  // Room for a mark on the right, so that minutes line up with or without one.
  const room = { minWidth: 46 * scale, paddingLeft: 13 * scale };
  const face = (
    <View style={[styles.cell, room, isNext && styles.next]}>
      {estimated && (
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
  );
  return open ? (
    <Touchable aria-label={label} onPress={open}>
      {face}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.still}>
      {face}
    </View>
  );
});

const useStyles = themed((palette) => ({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1,
    marginVertical: 5,
    paddingVertical: 6,
    paddingRight: gap.xs,
    borderRadius: corner.badge,
  },
  still: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
  next: { backgroundColor: palette.brand },
  mark: { marginBottom: gap.sm },
}));
