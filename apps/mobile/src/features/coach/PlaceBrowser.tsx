import type { CoachPlace, ListedPlace } from '@lailo/transit/coach';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { Button, Inline, ScreenScroll } from '../../kit/index.ts';
import { PlaceChips } from './PlaceChips.tsx';
import { PlaceRows } from './PlaceRows.tsx';

const BUSIEST = 16;

interface PlaceBrowserProps {
  places: ListedPlace[];
  onPick(place: CoachPlace): void;
}

function ofKind(kind: CoachPlace['kind'], places: ListedPlace[]): CoachPlace[] {
  return places.filter(({ place }) => place.kind === kind).map(({ place }) => place);
}

/** Picking without typing: a city, then all of it or one of its towns, terminals or stops. */
export function PlaceBrowser({ places, onPick }: PlaceBrowserProps): ReactElement {
  const { t, say } = useWords();
  const [city, setCity] = useState<CoachPlace>();
  if (!city) {
    return (
      <ScreenScroll>
        <PlaceChips
          title={t('coach.kinds.city')}
          places={ofKind('city', places)}
          onPick={setCity}
        />
        <PlaceRows kind="terminal" places={places} limit={BUSIEST} onPick={onPick} />
      </ScreenScroll>
    );
  }

  const within = places.filter(({ place }) => place.city === city.city);
  return (
    <ScreenScroll key={city.city}>
      <Inline wrap>
        <Button
          look="quiet"
          glyph={ChevronLeft}
          label={t('coach.allCities')}
          onPress={() => setCity(undefined)}
        />

        <Button
          label={t('coach.wholeCity', { city: say(city.name) })}
          onPress={() => onPick(city)}
          style={styles.whole}
        />
      </Inline>
      <PlaceChips title={t('coach.kinds.town')} places={ofKind('town', within)} onPick={onPick} />
      <PlaceRows kind="terminal" places={within} onPick={onPick} />
      <PlaceRows kind="stop" places={within} limit={BUSIEST} onPick={onPick} />
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({ whole: { flexGrow: 1, flexShrink: 1 } });
