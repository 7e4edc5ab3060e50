import type { City } from '@lailo/transit';
import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Earth from 'lucide-react-native/icons/earth';
import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDevice } from '../../hooks/useDevice.ts';
import { askForLocation, openLocationSettings } from '../../hooks/usePosition.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Button, Card, Chip, EmptyState, Inline } from '../../kit/index.ts';
import { setPreferences } from '../../storage/preferences.ts';
import { gap } from '../../theme/index.ts';
import { PlaceRow } from '../places/PlaceRow.tsx';
import { useSavedPlaces } from '../places/store.ts';
import { CitySheet } from './CitySheet.tsx';
import type { NamedPoint } from './useOpenNearby.ts';
import type { Obstacle } from './useViewpoint.ts';

/** The first way forward is the main one. */
const PROMPTS = {
  askable: { glyph: Locate, ways: ['ask', 'search', 'places', 'city'] },
  denied: { glyph: LocateOff, ways: ['search', 'places', 'city', 'settings'] },
  unavailable: { glyph: LocateOff, ways: ['city', 'search', 'places'] },
  locating: { glyph: Locate, ways: ['city', 'search', 'places'] },
  abroad: { glyph: Earth, ways: ['city', 'search', 'places'] },
} as const;

interface WherePromptProps {
  obstacle: Obstacle;
  onPlace(place: NamedPoint): void;
  /** Points of it that are off the screen. */
  hidden: number;
}

/** Other ways to say where, when the phone can't. */
export function WherePrompt({ obstacle, onPlace, hidden }: WherePromptProps): ReactElement {
  const { t, say } = useWords();
  const { navigate } = useNavigation();
  const { location } = useDevice();
  const places = useSavedPlaces();
  const [pickingCity, setPickingCity] = useState(false);

  const controls = {
    ask: { glyph: Locate, label: t('nearby.useLocation'), onPress: () => askForLocation(location) },
    settings: {
      glyph: Locate,
      label: t('nearby.allowLocation'),
      onPress: () => openLocationSettings(location),
    },
    city: { glyph: MapIcon, label: t('nearby.pickCity'), onPress: () => setPickingCity(true) },
    search: {
      glyph: Search,
      label: t('common.tabs.Search'),
      onPress: () => navigate('Tabs', { screen: 'Search' }),
    },
    places: {
      glyph: Bookmark,
      label: t('places.title'),
      onPress: () => navigate('Tabs', { screen: 'Favourites' }),
    },
  };
  const [main, ...others] = PROMPTS[obstacle].ways;

  function pick(city: City): void {
    setPreferences({ city: city.code });
    onPlace({ ...city, name: say(city.name) });
  }

  return (
    <ScrollView contentContainerStyle={{ paddingBottom: hidden + gap.lg }}>
      <EmptyState glyph={PROMPTS[obstacle].glyph} message={t(`nearby.prompts.${obstacle}`)}>
        <Button {...controls[main]} />
      </EmptyState>
      <Inline wrap style={styles.others}>
        {others.map((way) => (
          <Chip key={way} {...controls[way]} />
        ))}
      </Inline>
      {places.length > 0 && (
        <Card style={styles.places}>
          {places.map((place) => (
            <PlaceRow key={place.id} place={place} onPress={onPlace} />
          ))}
        </Card>
      )}
      {pickingCity && <CitySheet onPick={pick} onClose={() => setPickingCity(false)} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  others: { justifyContent: 'center', marginHorizontal: gap.lg },
  places: { marginTop: gap.md, marginHorizontal: gap.lg },
});
