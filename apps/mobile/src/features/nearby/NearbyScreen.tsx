import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Inline, SettingsButton, Stack, Wordmark } from '../../kit/index.ts';
import type { TabParams } from '../../navigation.tsx';
import { gap } from '../../theme/index.ts';
import { MapAndList } from './MapAndList.tsx';
import type { NamedPoint } from './useOpenNearby.ts';
import { useViewpoint } from './useViewpoint.ts';

export type NearbyParams = { place: NamedPoint } | undefined;

export function NearbyScreen({ route }: BottomTabScreenProps<TabParams, 'Nearby'>): ReactElement {
  const { top } = useSafeAreaInsets();
  const viewpoint = useViewpoint(route.params?.place);
  const [height, setHeight] = useState(0);
  return (
    <Stack grow style={{ paddingTop: top }}>
      <Inline style={styles.header}>
        <Wordmark />
        <SettingsButton />
      </Inline>
      <Stack
        grow
        // A screen that is out of sight can measure nothing, and must keep its place.
        onLayout={({ nativeEvent: { layout } }) => setHeight((last) => layout.height || last)}
      >
        {height > 0 && <MapAndList viewpoint={viewpoint} height={height} />}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: {
    justifyContent: 'space-between',
    paddingLeft: gap.lg,
    paddingRight: gap.xs,
    paddingVertical: gap.xs,
  },
});
