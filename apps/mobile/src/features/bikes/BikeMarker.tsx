import { displayBikes, type BikeCounts } from '@lailo/transit/bikes';
import Ban from 'lucide-react-native/icons/ban';
import Bike from 'lucide-react-native/icons/bike';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useClock } from '../../hooks/useClock.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Icon, Text } from '../../kit/index.ts';
import { corner, themed, tones, usePalette } from '../../theme/index.ts';

const LOOKS = {
  ready: tones.sign,
  full: tones.sign,
  empty: { ink: 'arriving', fill: 'card' },
  closed: tones.plain,
  unknown: tones.plain,
} as const;

interface BikeMarkerProps {
  counts: BikeCounts | undefined;
  selected: boolean;
}

export function BikeMarker({ counts, selected }: BikeMarkerProps): ReactElement {
  const styles = useStyles();
  const { t } = useWords();
  const { state, staleMinutes } = useClock((now) => displayBikes(counts, now));
  const stale = staleMinutes !== null;
  const { ink, fill } = stale ? tones.plain : LOOKS[state];
  return (
    <View
      style={[styles.pill, { backgroundColor: usePalette()[fill] }, selected && styles.selected]}
    >
      <Icon glyph={Bike} size={14} colour={ink} />
      {state === 'closed' ? (
        <Icon glyph={Ban} size={12} colour={ink} />
      ) : (
        <Text variant="tag" colour={ink} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {counts?.bikes ?? '—'}
          {state === 'full' && ` ${t('nearby.bikes.fullMark')}`}
        </Text>
      )}
      {stale && <Icon glyph={Clock} size={12} colour={ink} />}
    </View>
  );
}

const useStyles = themed((palette) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    minHeight: 24,
    paddingHorizontal: 6,
    borderRadius: corner.round,
    borderWidth: 1.5,
    borderColor: palette.card,
    boxShadow: `0 1px 3px ${palette.shadow}`,
  },
  selected: { minHeight: 30, paddingHorizontal: 8, borderWidth: 3, borderColor: palette.brand },
}));
