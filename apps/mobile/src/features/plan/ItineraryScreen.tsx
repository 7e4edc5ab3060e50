import { dateOf } from '@lailo/transit';
import type { Itinerary } from '@lailo/transit/plan';
import type { ReactElement } from 'react';
import { useClock } from '../../hooks/useClock.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Header, Screen, ScreenScroll } from '../../kit/index.ts';
import type { ScreenProps } from '../../navigation.tsx';
import { ItineraryMap } from './itinerary/ItineraryMap.tsx';
import { Timeline } from './itinerary/Timeline.tsx';
import { wordDay, wordSpan, wordTransfers } from './wording.ts';

export interface ItineraryParams {
  itinerary: Itinerary;
  /** Which leg shows live arrivals. */
  liveLeg: number | undefined;
}

export function ItineraryScreen({ route }: ScreenProps<'Itinerary'>): ReactElement {
  const words = useWords();
  const today = useClock(dateOf);
  const { itinerary, liveLeg } = route.params;
  const day = wordDay(words, dateOf(Date.parse(itinerary.depTime)), today);
  return (
    <Screen
      head={
        <>
          <Header
            title={words.duration(itinerary.totalMin)}
            subtitle={words.dotted(
              `${day} ${wordSpan(itinerary)}`,
              wordTransfers(words, itinerary),
            )}
          />
          <ItineraryMap legs={itinerary.legs} />
        </>
      }
    >
      <ScreenScroll>
        <Timeline itinerary={itinerary} liveLeg={liveLeg} />
      </ScreenScroll>
    </Screen>
  );
}
