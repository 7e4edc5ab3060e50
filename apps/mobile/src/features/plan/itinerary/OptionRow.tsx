import { displayArrival, hasLiveFeed } from '@lailo/transit';
import type { RideLeg, RideOption } from '@lailo/transit/plan';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClock } from '../../../hooks/useClock.ts';
import { useWords } from '../../../i18n/useWords.ts';
import {
  EtaPill,
  IconButton,
  Inline,
  RouteBadge,
  Text,
  Touchable,
  useLargeText,
} from '../../../kit/index.ts';
import { gap } from '../../../theme/index.ts';
import { speakArrival } from '../../arrivals/wording.ts';
import { openReminderSheet } from '../../reminders/open-sheet.ts';
import { useArmedAt } from '../../reminders/store.ts';
import type { RideEtas } from '../useRideEtas.ts';

interface OptionProps {
  ride: RideLeg;
  option: RideOption;
}

function RideBell({ ride, option }: OptionProps): ReactElement {
  const { t, say } = useWords();
  const { routeId, direction, patternId, visit } = option;
  const boarding = { routeId, direction, stopId: ride.fromStop, visit };
  const alighting = { routeId, direction, stopId: ride.toStop };
  // A loop can call twice where the ride ends.
  const armed = [
    useArmedAt(boarding),
    useArmedAt({ ...alighting, visit: 1 }),
    useArmedAt({ ...alighting, visit: 2 }),
  ].some(Boolean);
  // A bus without a published time is followed live. A metro or ferry has only the plan to go by.
  const byTime = !hasLiveFeed(option) || (option === ride.options[0] && !ride.estimated);
  const departure = byTime ? Date.parse(ride.depTime) : undefined;
  return (
    <IconButton
      glyph={armed ? BellRing : Bell}
      size={20}
      colour="brand"
      label={t(armed ? 'reminders.bellArmed' : 'reminders.bell', { route: say(option.name) })}
      onPress={() =>
        openReminderSheet({ ...boarding, patternId, departure, alightStopId: ride.toStop })
      }
    />
  );
}

/** One route that makes a ride. It opens that route at the boarding stop. */
export function OptionRow({
  ride,
  option,
  live,
}: OptionProps & { live: RideEtas | undefined }): ReactElement {
  const words = useWords();
  const { t, say } = words;
  const { navigate } = useNavigation();
  const arrival = useClock((now) => displayArrival(live?.etaOf(ride, option), now));
  const { routeId, direction, patternId, visit } = option;
  const towards = t('common.towards', { place: say(option.headsign) });
  const isBus = hasLiveFeed(option);
  const stacked = useLargeText();

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={words.sentence(say(option.name), towards, live && speakArrival(words, arrival))}
        onPress={() =>
          navigate('Route', { routeId, direction, patternId, stopId: ride.fromStop, visit })
        }
        style={styles.route}
      >
        <Inline wrap={stacked}>
          <Inline grow={!stacked} wrap={stacked || !!live} style={stacked && styles.abovePill}>
            <RouteBadge route={option} />
            <Text>{words.dotted(!isBus && say(option.name), towards)}</Text>
          </Inline>
          {live && <EtaPill arrival={arrival} loading={live.status === 'loading'} />}
        </Inline>
      </Touchable>
      {(isBus || option === ride.options[0]) && <RideBell ride={ride} option={option} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  abovePill: { width: '100%' },
  route: { flex: 1, paddingVertical: gap.xs },
});
