import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { useWords } from '../../i18n/useWords.ts';
import {
  Button,
  EmptyState,
  Header,
  Screen,
  ScreenScroll,
  SettingsButton,
} from '../../kit/index.ts';
import { StarredCoaches, useHasStarredCoaches } from '../coach/StarredCoaches.tsx';
import { SavedPlacesSection } from '../places/SavedPlacesSection.tsx';
import { useSavedPlaces } from '../places/store.ts';
import { StarredRailPairs, useHasStarredRailPairs } from '../rail/StarredRailPairs.tsx';
import { useReminderCards } from '../reminders/ReminderCards.tsx';
import { FavouriteCards } from './FavouriteCards.tsx';
import { useFavouriteBoard } from './useFavouriteBoard.ts';

function NothingYet(): ReactElement {
  const { t } = useWords();
  const { navigate } = useNavigation();
  return (
    <EmptyState glyph={Star} message={t('favourites.empty')}>
      <Button
        glyph={Search}
        label={t('favourites.findOne')}
        onPress={() => navigate('Tabs', { screen: 'Search' })}
      />
      <Button
        look="quiet"
        label={t('favourites.seeNearby')}
        onPress={() => navigate('Tabs', { screen: 'Nearby' })}
      />
    </EmptyState>
  );
}

export function FavouritesScreen(): ReactElement {
  const { t } = useWords();
  const scroller = useAnimatedRef<ScrollView>();
  const board = useFavouriteBoard();

  const sections = [
    ...useReminderCards(),
    board.entries.length > 0 && <FavouriteCards key="stops" board={board} scroller={scroller} />,
    useHasStarredCoaches() && <StarredCoaches key="coaches" />,
    useHasStarredRailPairs() && <StarredRailPairs key="rail" />,
    useSavedPlaces().length > 0 && <SavedPlacesSection key="places" />,
  ].filter(Boolean);

  return (
    <Screen>
      <Header tab title={t('common.tabs.Favourites')}>
        <SettingsButton />
      </Header>
      <ScreenScroll ref={scroller} refresh={board.etas.refresh}>
        {sections.length > 0 ? sections : <NothingYet />}
      </ScreenScroll>
    </Screen>
  );
}
