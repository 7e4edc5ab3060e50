import { calendarDay, instantAt, mayNotRunOn, timeAtCall, type Call } from '@lailo/transit';
import { nearestEnds, reminderFor } from '@lailo/transit/coach';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import RouteGlyph from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useMinute } from '../../hooks/useClock.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Banner, Chip, ChipBar, ScreenControls } from '../../kit/index.ts';
import { remindOfRide } from './remind.ts';
import type { TripParams } from './TripScreen.tsx';
import type { Timetabled } from './useTimetabled.ts';

type TripActionsProps = TripParams & { timetabled: Timetabled };

function ReminderChip(props: TripActionsProps): ReactElement | null {
  const { trip, date, boardOrder, alightOrder } = props;
  const { route, pattern } = props.timetabled;
  const { t } = useWords();
  const now = useMinute();
  const ends = nearestEnds(pattern.calls, boardOrder, alightOrder);
  if (!date || route.mode === 'metro' || ends?.board.order !== boardOrder) return null;

  const timeAt = ({ order }: Call): number =>
    instantAt(date, timeAtCall(trip, pattern.calls, order).minutes);
  const departure = timeAt(ends.board);
  const type = reminderFor(departure, timeAt(ends.alight), now);
  if (!type) return null;
  const ride = { pattern, board: ends.board, alight: alightOrder ? ends.alight : undefined };
  return (
    <Chip
      glyph={Bell}
      label={t(`timetable.remind.${type}`)}
      onPress={() => remindOfRide(type, ride, departure)}
    />
  );
}

export function TripActions(props: TripActionsProps): ReactElement {
  const { routeId, trip, date, boardOrder } = props;
  const { pattern, holidays } = props.timetabled;
  const { t } = useWords();
  const { navigate } = useNavigation();

  function openRoute(): void {
    const { stopId, visit } = pattern.calls[boardOrder - 1] ?? {};
    const { direction, id: patternId } = pattern;
    navigate('Route', { routeId, direction, patternId, stopId, visit });
  }

  return (
    <ScreenControls>
      <ChipBar>
        <ReminderChip {...props} />
        <Chip glyph={RouteGlyph} label={t('timetable.seeRoute')} onPress={openRoute} />
      </ChipBar>
      {!!date && mayNotRunOn(trip.service, calendarDay(date, holidays)) && (
        <Banner glyph={TriangleAlert} message={t('timetable.mayNotRunNote')} />
      )}
    </ScreenControls>
  );
}
