import { formatClock, MINUTE, type Instant } from '@lailo/transit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption, Text, type TextProps } from '../../kit/index.ts';
import { gap } from '../../theme/index.ts';
import { colourOfTimes } from './wording.ts';

interface TrainTimeProps extends Pick<TextProps, 'variant' | 'bold'> {
  expectedAt: Instant;
  delay: number | undefined;
  cancelled: boolean;
  /** Outside the rider's part of the run. */
  faded?: boolean;
}

/** When a train is expected. A late one has its scheduled time struck out underneath. */
export function TrainTime({
  expectedAt,
  delay,
  cancelled,
  faded = false,
  ...text
}: TrainTimeProps): ReactElement {
  return (
    <View style={styles.times}>
      <Text
        {...text}
        colour={colourOfTimes(delay, cancelled || faded)}
        style={cancelled && styles.struck}
      >
        {formatClock(expectedAt)}
      </Text>
      {!!delay && (
        <Caption style={styles.struck}>{formatClock(expectedAt - delay * MINUTE)}</Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  times: { alignItems: 'center', paddingVertical: gap.xs },
  struck: { textDecorationLine: 'line-through' },
});
