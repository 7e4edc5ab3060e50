import { hasLiveFeed, type Call, type Pattern, type Route, type Stop } from '@lailo/transit';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { memo, type ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { Header, IconButton, routeTitle, useLargeText } from '../../kit/index.ts';
import { FavouriteRouteButton } from '../favourites/FavouriteButtons.tsx';
import { useRouteSummary } from './useRouteSummary.ts';

interface RouteHeaderProps {
  route: Route;
  patterns: Pattern[];
  shown: Pattern;
  /** Where a star would follow the route. */
  stop: Stop;
  riderCall: Call | undefined;
  onMap: boolean;
  onShowMap(onMap: boolean): void;
}

export const RouteHeader = memo(function RouteHeader({
  route,
  patterns,
  shown: { id: patternId, direction },
  stop,
  riderCall,
  onMap,
  onShowMap,
}: RouteHeaderProps): ReactElement {
  const { t, say } = useWords();
  const { navigate } = useNavigation();
  const { title, detail } = routeTitle(say(route.name));
  const subtitle = useRouteSummary(route, patterns, direction, riderCall);
  const largeText = useLargeText();
  return (
    <Header title={title} {...(!largeText && { detail, subtitle })}>
      <IconButton
        glyph={onMap ? List : MapIcon}
        label={t(onMap ? 'route.showList' : 'route.showMap')}
        onPress={() => onShowMap(!onMap)}
      />
      <IconButton
        glyph={CalendarClock}
        label={t('route.timetable')}
        onPress={() =>
          navigate('Timetable', { routeId: route.id, patternId, order: riderCall?.order })
        }
      />
      {hasLiveFeed(route) && (
        <FavouriteRouteButton route={route} direction={direction} stop={stop} />
      )}
    </Header>
  );
});
