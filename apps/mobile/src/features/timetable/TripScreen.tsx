import { formatMinutes, timeAtCall, type Call, type LocalDate, type Trip } from '@lailo/transit';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import {
  Header,
  PinnedHead,
  routeTitle,
  Screen,
  useLargeText,
  useListPadding,
  useOpeningRow,
} from '../../kit/index.ts';
import type { ScreenProps } from '../../navigation.tsx';
import { gap } from '../../theme/index.ts';
import { GoneScreen } from '../arrivals/GoneScreen.tsx';
import { FaresButton } from './FaresButton.tsx';
import { OperatorContacts } from './OperatorContacts.tsx';
import { TripActions } from './TripActions.tsx';
import { TripCall } from './TripCall.tsx';
import { useTimetabled } from './useTimetabled.ts';

export interface TripParams {
  routeId: string;
  /** Passed whole, since today's timetable can hold trips that the bundle lacks. */
  trip: Trip;
  /** The day whose timetable holds it. Absent for a kind of day. */
  date?: LocalDate | undefined;
  boardOrder: number;
  alightOrder?: number | undefined;
}

/** About how many calls a small phone shows without scrolling. */
const CALLS_IN_VIEW = 7;

/** One trip's time at each of its calls. */
export function TripScreen({ route: { params } }: ScreenProps<'Trip'>): ReactElement {
  const { t, say, dotted, day } = useWords();
  const padding = useListPadding();
  const { routeId, trip, date, boardOrder, alightOrder } = params;
  const timetabled = useTimetabled(routeId, trip.patternId);
  const withOneBefore = boardOrder > CALLS_IN_VIEW ? boardOrder - 2 : 0;
  const opening = useOpeningRow<Call>(useLargeText() ? boardOrder - 1 : withOneBefore);
  if (timetabled === undefined) return <Screen />;
  if (!timetabled) return <GoneScreen title={t('timetable.title')} message={t('route.gone')} />;

  const { route, pattern } = timetabled;
  const time = formatMinutes(timeAtCall(trip, pattern.calls, boardOrder).minutes);
  return (
    <Screen>
      <PinnedHead>
        <Header
          {...routeTitle(say(route.mode === 'coach' ? pattern.name : route.name))}
          subtitle={dotted(
            date && day(date),
            t('timetable.trip', { time }),
            t('common.towards', { place: say(pattern.headsign) }),
          )}
        >
          <FaresButton
            route={route}
            pattern={pattern}
            boardOrder={boardOrder}
            alightOrder={alightOrder}
          />
        </Header>
        <TripActions {...params} timetabled={timetabled} />
      </PinnedHead>
      <FlashList
        data={pattern.calls}
        keyExtractor={({ order }) => String(order)}
        {...opening}
        contentContainerStyle={padding}
        renderItem={({ item }) => <TripCall {...params} timetabled={timetabled} call={item} />}
        ListFooterComponent={<OperatorContacts operators={route.operators} />}
        ListFooterComponentStyle={styles.footer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: gap.lg } });
