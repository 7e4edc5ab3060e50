import { displayArrival, type ArrivalDisplay, type Call } from '@lailo/transit';
import { stationCode } from '@lailo/transit/metro';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClock } from '../../hooks/useClock.ts';
import { useWords } from '../../i18n/useWords.ts';
import {
  Badge,
  Caption,
  EtaPill,
  RouteLine,
  Stack,
  Text,
  Touchable,
  useLargeText,
  useNarrowerThan,
  useTextScale,
} from '../../kit/index.ts';
import { gap, themed, typeScale } from '../../theme/index.ts';
import { speakArrival, wordStaleness } from '../arrivals/wording.ts';
import { callIdOf } from '../reminders/sheet/place.ts';
import { useArmedAt } from '../reminders/store.ts';
import { wordPromise } from '../reminders/wording.ts';
import { ApproachingBuses } from './ApproachingBuses.tsx';
import { CallTags } from './CallTags.tsx';
import type { DiagramRow } from './useRouteDiagram.ts';

const ROOM_FOR_TAG_AND_PLATE = 350;

interface CallRowProps extends DiagramRow {
  onPress(call: Call): void;
}

/** Each refresh brings a new ETA, but the row is redrawn only when it reads differently. */
export function CallRow({ eta, ...row }: CallRowProps): ReactElement {
  return <DrawnRow {...row} arrival={useClock((now) => displayArrival(eta, now))} />;
}

const DrawnRow = memo(function DrawnRow(
  row: Omit<CallRowProps, 'eta'> & { arrival: ArrivalDisplay },
): ReactElement {
  const { route, pattern, call, colour, selected, arrival } = row;
  const styles = useStyles();
  const words = useWords();
  const { t, say } = words;
  const scale = useTextScale();
  // A stale ETA's age takes this room, so that the row doesn't grow under a thumb.
  const roomForAge = typeScale.caption.lineHeight * scale;
  const air = gap.xs * scale;
  const cramped = useNarrowerThan(ROOM_FOR_TAG_AND_PLATE);
  const stacked = useLargeText();
  const armed = useArmedAt(callIdOf(row));

  const isMetro = route.mode === 'metro';
  const [first, last] = [call.order === 1, call.order === pattern.calls.length];
  const plates = row.approaching.split(' ').filter(Boolean);
  const notes = [
    call.boarding !== 'both' && t(`common.boarding.${call.boarding}`),
    row.otherVariant && t('route.nextIs', { variant: say(row.otherVariant) }),
  ];
  const caption = words.dotted(...notes);
  const age = wordStaleness(words, arrival);
  const tagged = arrival.lastBus && row.tagsLastBus;
  // On the bus, the tag travels down the line without changing any row's height.
  const tagOnBus = tagged && !selected && !age && !cramped && plates.length > 0;
  const lastBus = tagged && !tagOnBus;
  const label = words.sentence(
    say(call.stop.name),
    isMetro ? stationCode(call.stopId) : speakArrival(words, arrival),
    ...notes,
    armed && wordPromise(words, armed),
    ...plates.map((plate) => t('route.busApproaching', { plate })),
  );
  const name = (
    <Text bold={selected} style={[styles.name, stacked && styles.aboveReading]}>
      {say(call.stop.name)}
    </Text>
  );
  const reading = isMetro ? (
    <Badge label={stationCode(call.stopId)} fill={colour} />
  ) : (
    <EtaPill arrival={arrival} loading={row.loading} />
  );

  return (
    <Touchable aria-label={label} onPress={() => row.onPress(call)} style={styles.row}>
      {selected && <View testID="rider-stop" style={styles.highlight} />}
      {!stacked && reading}
      <RouteLine
        above={first ? undefined : colour}
        below={last ? undefined : colour}
        selected={selected}
      />
      <Stack grow style={{ paddingVertical: air + (age ? 0 : roomForAge / 2) }}>
        {stacked && name}
        {stacked || lastBus || armed ? (
          <CallTags lastBus={lastBus} armed={armed}>
            {stacked ? reading : name}
          </CallTags>
        ) : (
          name
        )}
        {!!caption && <Caption>{caption}</Caption>}
        {!!age && <Caption>{age}</Caption>}
      </Stack>
      {plates.length > 0 && (
        <ApproachingBuses plates={plates} lastBus={tagOnBus} markerOnly={!!age} />
      )}
    </Touchable>
  );
});

const useStyles = themed((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm,
    minHeight: 58,
    paddingHorizontal: gap.md,
  },
  highlight: { ...StyleSheet.absoluteFill, backgroundColor: palette.soon, opacity: 0.1 },
  name: { lineHeight: 20 },
  aboveReading: { marginBottom: gap.xs },
}));
