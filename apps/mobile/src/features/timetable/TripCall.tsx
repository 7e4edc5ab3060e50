import { formatMinutes, MINUTES_PER_DAY, timeAtCall, type Call } from '@lailo/transit';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import {
  Caption,
  CardSlice,
  Inline,
  Leader,
  RouteLine,
  Stack,
  Text,
  Touchable,
  useLargeText,
} from '../../kit/index.ts';
import { gap, usePalette } from '../../theme/index.ts';
import type { TripParams } from './TripScreen.tsx';
import type { Timetabled } from './useTimetabled.ts';

interface TripCallProps extends TripParams {
  timetabled: Timetabled;
  call: Call;
}

/** A stop on the route line, which is coloured along the rider's part of the trip. */
export function TripCall({
  timetabled: { route, pattern },
  trip,
  call,
  boardOrder,
  alightOrder,
}: TripCallProps): ReactElement {
  const { t, say, dotted, sentence } = useWords();
  const { navigate } = useNavigation();
  const { brand, rule } = usePalette();
  const stacked = useLargeText();
  const { order, stop, boarding } = call;
  const [first, last] = [order === 1, order === pattern.calls.length];
  const isEnd = order === boardOrder || order === alightOrder;
  const isRidden = (from: number, to: number): boolean =>
    from >= boardOrder && to <= (alightOrder ?? Infinity);
  const lineFrom = (from: number): string =>
    isRidden(from, from + 1) ? (route.line?.colour ?? brand) : rule;

  const { minutes, estimated } = timeAtCall(trip, pattern.calls, order);
  const restriction = boarding !== 'both' && t(`common.boarding.${boarding}`);
  const note = dotted(
    minutes >= MINUTES_PER_DAY && t('pairs.nextDay'),
    estimated && t('arrivals.estimated'),
  );
  const colour = isRidden(order, order) ? 'text' : 'muted';

  return (
    <CardSlice first={first} last={last} ruled={false}>
      <Touchable
        aria-label={sentence(say(stop.name), restriction, formatMinutes(minutes), note)}
        onPress={() =>
          stop.kind === 'metro'
            ? navigate('MetroStation', { stationId: stop.id })
            : navigate('Stop', { stopId: call.stopId })
        }
        style={styles.call}
      >
        <RouteLine
          above={first ? undefined : lineFrom(order - 1)}
          below={last ? undefined : lineFrom(order)}
          selected={isEnd}
        />
        <Inline grow wrap={stacked}>
          <Stack style={stacked ? styles.aboveTime : styles.name}>
            <Text bold={isEnd} colour={colour}>
              {say(stop.name)}
            </Text>
            {restriction && <Caption>{restriction}</Caption>}
          </Stack>
          {!stacked && <Leader />}
          <Stack style={stacked ? styles.underName : styles.time}>
            <Text variant={isEnd ? 'time' : 'heading'} colour={colour}>
              {formatMinutes(minutes)}
            </Text>
            {!!note && <Caption>{note}</Caption>}
          </Stack>
        </Inline>
      </Touchable>
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  call: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm,
    minHeight: 56,
    paddingHorizontal: gap.md,
  },
  name: { flexShrink: 1, paddingVertical: gap.sm },
  aboveTime: { width: '100%', paddingTop: gap.md },
  underName: { paddingBottom: gap.md },
  time: { alignItems: 'flex-end' },
});
