import {
  isOverForToday,
  type Call,
  type Direction,
  type Pattern,
  type Route,
  type Variant,
} from '@lailo/transit';
import type { Wanted } from '@lailo/transit/route-diagram';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LiveBanner, PinnedHead, Screen, ScreenControls, useLargeText } from '../../kit/index.ts';
import { corner, gap, themed } from '../../theme/index.ts';
import { OutdatedBanner } from '../arrivals/OutdatedBanner.tsx';
import { UpdatedAgo } from '../arrivals/UpdatedAgo.tsx';
import { openReminderSheet } from '../reminders/open-sheet.ts';
import { FirstBusBanner } from '../timetable/FirstBusBanner.tsx';
import { RouteAlerts } from './RouteAlerts.tsx';
import { RouteHeader } from './RouteHeader.tsx';
import { RouteMap } from './RouteMap.tsx';
import { RouteSummary } from './RouteSummary.tsx';
import { StopList } from './StopList.tsx';
import { useRouteDiagram } from './useRouteDiagram.ts';
import { WayPicker } from './WayPicker.tsx';

interface RouteDetailProps {
  route: Route;
  patterns: Pattern[];
  variant: Variant;
  wanted: Wanted;
  onChoose(direction: Direction, patternId?: string): void;
}

export function RouteDetail({
  route,
  patterns,
  variant,
  wanted,
  onChoose,
}: RouteDetailProps): ReactElement {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const [onMap, setOnMap] = useState(false);
  const diagram = useRouteDiagram(route, patterns, variant, wanted);
  const { id: patternId, direction } = variant.pattern;
  const outdated = diagram.live?.status === 'ready' && !diagram.rows.some(({ eta }) => eta);
  const largeText = useLargeText();

  const openCall = useCallback(
    ({ stop, stopId, visit }: Call) => {
      if (route.mode === 'metro') navigate('MetroStation', { stationId: stop.id });
      else openReminderSheet({ routeId: route.id, direction, patternId, stopId, visit });
    },
    [direction, navigate, patternId, route],
  );

  const summary = largeText ? (
    <RouteSummary
      route={route}
      patterns={patterns}
      direction={direction}
      riderCall={diagram.riderCall}
    />
  ) : null;

  return (
    <Screen>
      <PinnedHead>
        <RouteHeader
          route={route}
          patterns={patterns}
          shown={variant.pattern}
          stop={diagram.openingCall.stop}
          riderCall={diagram.riderCall}
          onMap={onMap}
          onShowMap={setOnMap}
        />
        <ScreenControls>
          <WayPicker patterns={patterns} variant={variant} onChoose={onChoose} />
          {diagram.live && <LiveBanner live={diagram.live} />}
          {outdated && <OutdatedBanner />}
          {isOverForToday(diagram.rows[diagram.openingCall.order - 1]?.eta) && (
            <FirstBusBanner pattern={diagram.pattern} call={diagram.openingCall} />
          )}
          {diagram.live && <RouteAlerts routeId={route.id} />}
        </ScreenControls>
      </PinnedHead>
      <View style={styles.frame}>
        {onMap ? (
          <RouteMap key={patternId} diagram={diagram} onCallPress={openCall} />
        ) : (
          <StopList key={patternId} diagram={diagram} onCallPress={openCall} header={summary} />
        )}
      </View>
      <View style={{ paddingBottom: bottom }}>
        <UpdatedAgo etas={diagram.live?.data} />
      </View>
    </Screen>
  );
}

const useStyles = themed((palette) => ({
  frame: {
    flex: 1,
    marginHorizontal: gap.lg,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
}));
