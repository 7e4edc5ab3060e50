import type { RideLeg, RideOption } from '@lailo/transit/plan';
import Ship from 'lucide-react-native/icons/ship';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, RouteBadge } from '../../kit/index.ts';
import { corner, themed } from '../../theme/index.ts';

export function RideBadge({ ride, option }: { ride: RideLeg; option: RideOption }): ReactElement {
  const styles = useStyles();
  if (!ride.ferry) return <RouteBadge route={option} />;
  return (
    <View style={styles.ferry}>
      <Icon glyph={Ship} size={20} colour="card" />
    </View>
  );
}

const useStyles = themed((palette) => ({
  ferry: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.badge,
    backgroundColor: palette.rail,
  },
}));
