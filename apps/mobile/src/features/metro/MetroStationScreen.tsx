import { allHolidays } from '@lailo/network';
import { findMetroStation } from '@lailo/network/metro';
import type { ReactElement } from 'react';
import { useBundled } from '../../hooks/useBundled.ts';
import { usePlaceNames } from '../../hooks/usePlaceNames.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Header, Screen, ScreenScroll } from '../../kit/index.ts';
import type { ScreenProps } from '../../navigation.tsx';
import { GoneScreen } from '../arrivals/GoneScreen.tsx';
import { BikesNear } from '../bikes/BikesNear.tsx';
import { Outside } from '../outside/Outside.tsx';
import { DirectionsButton } from '../plan/DirectionsButton.tsx';
import { StationTrains } from './station/StationTrains.tsx';
import { otherName } from './wording.ts';

export function MetroStationScreen({ route }: ScreenProps<'MetroStation'>): ReactElement {
  const { t, say, dotted, language } = useWords();
  const { district } = usePlaceNames();
  const station = useBundled(findMetroStation, [route.params.stationId]);
  const holidays = useBundled(allHolidays, []);
  if (station === null) {
    return <GoneScreen title={t('metro.station.title')} message={t('metro.station.gone')} />;
  }
  if (!station || !holidays) return <Screen />;

  const { stop } = station;
  return (
    <Screen
      key={stop.id}
      head={
        <Header
          title={say(stop.name)}
          subtitle={dotted(otherName(stop.name, language), district(stop))}
        >
          <DirectionsButton to={stop} />
        </Header>
      }
    >
      <ScreenScroll>
        <StationTrains station={station} holidays={holidays} />
        <Outside station={stop} />
        <BikesNear position={stop} />
      </ScreenScroll>
    </Screen>
  );
}
