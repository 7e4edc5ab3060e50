import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { gap, usePalette } from '../theme/index.ts';

/** The dashed line that leads the eye from a name to its value. */
export function Leader(): ReactElement {
  // iOS can't dash one side of a border.
  return (
    <View aria-hidden style={styles.leader}>
      <Svg width="100%" height={2} style={StyleSheet.absoluteFill}>
        <Line x1={0} x2="100%" y1={1} y2={1} stroke={usePalette().rule} strokeDasharray="3 3" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ leader: { flex: 1, minWidth: gap.sm, height: 2 } });
