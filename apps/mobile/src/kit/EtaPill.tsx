import { formatClock, type ArrivalDisplay } from '@lailo/transit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../i18n/useWords.ts';
import { corner, gap, tones, usePalette, type Colour, type Tone } from '../theme/index.ts';
import { Text } from './Text.tsx';
import { useTextScale } from './TextWindow.tsx';

const READING_WIDTH = 56;
const READING_HEIGHT = 30;
const ENDS_WIDTH = 20;
const SOON_MINUTES = 3;

export function useEtaPillWidth(): number {
  return READING_WIDTH * useTextScale() + ENDS_WIDTH;
}

export function toneOfArrival(arrival: ArrivalDisplay): Tone {
  if (arrival.staleSeconds !== null) return 'plain';
  if (arrival.kind === 'arriving') return 'urgent';
  if (arrival.kind === 'minutes') return arrival.minutes <= SOON_MINUTES ? 'soon' : 'brand';
  return 'plain';
}

function Reading({ arrival, colour }: { arrival: ArrivalDisplay; colour: Colour }): ReactElement {
  const { t } = useWords();
  const text = { colour, centred: true };
  switch (arrival.kind) {
    case 'minutes':
      return (
        <Text variant={arrival.minutes < 100 ? 'time' : 'heading'} {...text}>
          {arrival.minutes}
          <Text variant="tag" {...text}>{` ${t('arrivals.minuteUnit')}`}</Text>
        </Text>
      );
    case 'scheduled':
      return (
        <>
          <Text variant="control" {...text} style={styles.clock}>
            {formatClock(arrival.at)}
          </Text>
          <Text {...text} style={styles.basis}>
            {t(arrival.estimated ? 'arrivals.estimated' : 'arrivals.scheduled')}
          </Text>
        </>
      );
    case 'unknown':
      return <Text {...text}>—</Text>;
    case 'arriving':
      return (
        <Text variant="control" {...text}>
          {t('arrivals.arriving')}
        </Text>
      );
    default:
      return (
        <Text variant="tag" {...text} style={styles.status}>
          {t(`arrivals.${arrival.kind}`)}
        </Text>
      );
  }
}

interface EtaPillProps {
  arrival: ArrivalDisplay;
  /** Leaves the pill blank until the first answer, since a dash would say that there is none. */
  loading?: boolean;
}

/** Always the same width, so that a column of them lines up. */
export function EtaPill({ arrival, loading = false }: EtaPillProps): ReactElement {
  const { ink, fill } = tones[toneOfArrival(arrival)];
  const palette = usePalette();
  // The edge shows only on a highlighted row, whose tint is close to an idle pill's.
  const look = {
    width: useEtaPillWidth(),
    minHeight: READING_HEIGHT * useTextScale() + gap.sm,
    backgroundColor: palette[fill],
    borderColor: palette.card,
  };
  return (
    <View testID="eta" style={[styles.pill, look]}>
      {!(loading && arrival.kind === 'unknown') && <Reading arrival={arrival} colour={ink} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderWidth: 1,
    borderRadius: corner.pill,
  },
  clock: { lineHeight: 17 },
  basis: { fontSize: 11, lineHeight: 13 },
  status: { lineHeight: 14 },
});
