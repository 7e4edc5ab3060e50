import Ship from 'lucide-react-native/icons/ship';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corner, themed } from '../theme/index.ts';
import { Icon } from './Icon.tsx';

/** A ferry has no number, so its name goes in the words beside it. */
export function FerryBadge(): ReactElement {
  return (
    <View style={useStyles().badge}>
      <Icon glyph={Ship} size={20} colour="card" />
    </View>
  );
}

const useStyles = themed((palette) => ({
  badge: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.badge,
    backgroundColor: palette.rail,
  },
}));
