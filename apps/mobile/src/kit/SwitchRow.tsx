import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { corner, themed } from '../theme/index.ts';
import { Row, type RowProps } from './Row.tsx';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<RowProps, 'title' | 'caption' | 'leading' | 'disabled'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View style={[styles.thumb, value && styles.thumbOn, slide]} />
        </View>
      }
    />
  );
}

const useStyles = themed((palette) => ({
  track: {
    width: 30 + THUMB_TRAVEL,
    padding: 3,
    borderRadius: corner.round,
    backgroundColor: palette.rule,
  },
  trackOn: { backgroundColor: palette.brand },
  thumb: { width: 24, height: 24, borderRadius: corner.round, backgroundColor: palette.muted },
  thumbOn: { backgroundColor: palette.onBrand },
}));
