import type { NearbyEntry, StationEntry } from '@lailo/transit/nearby';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon } from '../../kit/index.ts';
import { corner, themed, usePalette } from '../../theme/index.ts';
import { BikeMarker } from '../bikes/BikeMarker.tsx';
import { MODE_GLYPHS } from '../places/mode-glyphs.ts';

/** A bus-stop sign, centred on the stop, with its pole below. */
function StopMarker({ selected }: { selected: boolean }): ReactElement {
  const { brand, card, sign } = usePalette();
  const width = selected ? 30 : 20;
  return (
    <Svg width={width} height={width * 1.8} viewBox="-10 -18 20 36">
      <Path d="M0 8V16" stroke={brand} strokeWidth={2.5} strokeLinecap="round" />
      <Circle
        r={8}
        fill={selected ? sign : card}
        stroke={brand}
        strokeWidth={selected ? 2.5 : 3.5}
      />
    </Svg>
  );
}

function StationMarker({
  entry,
  selected,
}: {
  entry: StationEntry;
  selected: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.station, selected && styles.selected]}>
      <Icon
        glyph={MODE_GLYPHS[entry.station.kind]}
        size={selected ? 18 : 14}
        colour={selected ? 'onSign' : 'card'}
      />
    </View>
  );
}

export const EntryMarker = memo(function EntryMarker({
  entry,
  selected,
}: {
  entry: NearbyEntry;
  selected: boolean;
}): ReactElement {
  switch (entry.kind) {
    case 'stop':
      return <StopMarker selected={selected} />;
    case 'station':
      return <StationMarker entry={entry} selected={selected} />;
    case 'bikes':
      return <BikeMarker counts={entry.counts} selected={selected} />;
  }
});

export function RiderMarker(): ReactElement {
  const { rider, card } = usePalette();
  return (
    <Svg width={32} height={32} viewBox="-16 -16 32 32">
      <Circle r={16} fill={rider} opacity={0.16} />
      <Circle r={7} fill={rider} stroke={card} strokeWidth={2.5} />
    </Svg>
  );
}

/** Where distances are measured from, when that isn't the rider. */
export function CentreMarker(): ReactElement {
  return <Icon glyph={Plus} size={22} />;
}

const useStyles = themed((palette) => ({
  station: {
    padding: 3,
    borderRadius: corner.badge,
    borderWidth: 1.5,
    borderColor: palette.card,
    backgroundColor: palette.rail,
  },
  selected: { borderWidth: 3, borderColor: palette.brand, backgroundColor: palette.sign },
}));
