import { dateOf, formatClock, MINUTE, type RailKind } from '@lailo/transit';
import type { ExpectedCall } from '@lailo/transit/rail';
import { useNavigation } from '@react-navigation/native';
import TrainFront from 'lucide-react-native/icons/train-front';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClock } from '../../../hooks/useClock.ts';
import { useWords } from '../../../i18n/useWords.ts';
import {
  Inline,
  ROUTE_LINE_WIDTH,
  RouteLine,
  Text,
  Touchable,
  useLargeText,
  VehicleMarker,
} from '../../../kit/index.ts';
import { gap, usePalette } from '../../../theme/index.ts';
import { Marks } from '../Marks.tsx';
import { TrainTime } from '../TrainTime.tsx';
import { useStationNames } from '../useStations.ts';
import { marks } from '../wording.ts';

export type Stretch = 'ridden' | 'other' | 'none';

interface TrainCallRowProps extends ExpectedCall {
  kind: RailKind;
  above: Stretch;
  below: Stretch;
  rider: 'board' | 'alight' | false;
  train: 'at' | 'heading' | false;
}

export const TrainCallRow = memo(function TrainCallRow(call: TrainCallRowProps): ReactElement {
  const { kind, stationId, above, below, rider, train, delay, cancelled } = call;
  const { t, sentence } = useWords();
  const { navigate } = useNavigation();
  const palette = usePalette();
  const station = useStationNames()(kind, stationId);

  const arriving = rider === 'alight' || below === 'none';
  const time = arriving ? call.arrival : call.departure;
  const tomorrow = useClock((now) => dateOf(time) > dateOf(now));
  const ridden = above === 'ridden' || below === 'ridden';
  const lineColours = { ridden: palette.brand, other: palette.rule, none: undefined };
  const scheduled = delay > 0 && t('rail.scheduled', { time: formatClock(time - delay * MINUTE) });
  const tags = marks(
    rider && { label: t(`rail.train.${rider}`), tone: 'sign' },
    tomorrow && { label: t('pairs.nextDay'), tone: 'lastBus' },
    cancelled && { label: t('rail.cancelled'), tone: 'urgent' },
  );

  return (
    <Touchable
      aria-label={sentence(
        station,
        t(arriving ? 'rail.arrives' : 'rail.departs', { time: formatClock(time) }),
        scheduled,
        ...tags.map((mark) => mark.label),
        train && t(`rail.train.${train}`, { station }),
      )}
      onPress={() => navigate('RailStation', { kind, stationId })}
      style={styles.row}
    >
      <RouteLine above={lineColours[above]} below={lineColours[below]} selected={!!rider} />
      <Inline grow space="md" wrap={useLargeText()} style={styles.call}>
        <Inline wrap style={styles.station}>
          <Text bold={!!rider} colour={ridden ? 'text' : 'muted'}>
            {station}
          </Text>
          <Marks marks={tags} />
        </Inline>
        <TrainTime
          bold={ridden}
          faded={!ridden}
          expectedAt={time}
          delay={delay}
          cancelled={cancelled}
        />
      </Inline>
      {train && (
        <View testID="train-position" style={[styles.marker, styles[train]]}>
          <VehicleMarker glyph={TrainFront} />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.md,
    minHeight: 50,
    paddingHorizontal: gap.md,
  },
  call: { justifyContent: 'flex-end' },
  station: { flexGrow: 1, flexShrink: 1 },
  marker: { position: 'absolute', left: gap.md, marginTop: -ROUTE_LINE_WIDTH / 2 },
  at: { top: '50%' },
  heading: { top: 0 },
});
