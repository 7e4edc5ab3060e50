import { isTimetabled } from '@lailo/transit/timetable';
import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState, type ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import {
  Button,
  Card,
  EmptyState,
  Header,
  routeTitle,
  Screen,
  ScreenScroll,
} from '../../kit/index.ts';
import type { ScreenProps } from '../../navigation.tsx';
import { GoneScreen } from '../arrivals/GoneScreen.tsx';
import { CallField } from './CallField.tsx';
import { FaresButton } from './FaresButton.tsx';
import { OperatorContacts } from './OperatorContacts.tsx';
import { PlatformTimetable } from './PlatformTimetable.tsx';
import { StopTimetable } from './StopTimetable.tsx';
import { useTimetabled } from './useTimetabled.ts';

export function TimetableScreen({ route: { params } }: ScreenProps<'Timetable'>): ReactElement {
  const { t, say, dotted } = useWords();
  const { goBack } = useNavigation();
  const timetabled = useTimetabled(params.routeId, params.patternId);
  const [order, setOrder] = useState(params.order ?? 1);
  if (timetabled === undefined) return <Screen />;
  if (!timetabled) return <GoneScreen title={t('timetable.title')} message={t('route.gone')} />;

  const { route, pattern, patterns, schedule } = timetabled;
  const call = pattern.calls[order - 1] ?? pattern.calls[0]!;
  const isMetro = route.mode === 'metro';
  const Times = isMetro ? PlatformTimetable : StopTimetable;
  const towards = !isMetro && t('common.towards', { place: say(pattern.headsign) });
  return (
    <Screen
      head={
        <Header {...routeTitle(say(route.name))} subtitle={dotted(t('timetable.title'), towards)}>
          <FaresButton route={route} pattern={pattern} boardOrder={call.order} />
        </Header>
      }
    >
      <ScreenScroll>
        {isMetro || isTimetabled(pattern.direction, patterns, schedule) ? (
          <>
            <Card>
              <CallField
                label={t('timetable.stop')}
                question={t('timetable.chooseStop')}
                calls={pattern.calls}
                value={call}
                onChange={(chosen) => setOrder(chosen.order)}
              />
            </Card>
            <Times timetabled={timetabled} call={call} />
          </>
        ) : (
          <EmptyState glyph={CalendarOff} message={t('timetable.none')}>
            <Button label={t('timetable.seeRoute')} onPress={goBack} />
          </EmptyState>
        )}
        <OperatorContacts operators={route.operators} />
      </ScreenScroll>
    </Screen>
  );
}
