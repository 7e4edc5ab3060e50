import type { ReactElement } from 'react';
import { usePlaceNames } from '../../hooks/usePlaceNames.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Header, Screen } from '../../kit/index.ts';
import type { ScreenProps } from '../../navigation.tsx';
import { GoneScreen } from '../arrivals/GoneScreen.tsx';
import { otherName } from '../metro/wording.ts';
import { DirectionsButton } from '../plan/DirectionsButton.tsx';
import { DepartureBoard } from './station/DepartureBoard.tsx';
import { useStations } from './useStations.ts';

export function RailStationScreen({ route: { params } }: ScreenProps<'RailStation'>): ReactElement {
  const { t, say, dotted, language } = useWords();
  const places = usePlaceNames();
  const stations = useStations();
  if (!stations) return <Screen />;

  const station = stations[params.kind].get(params.stationId);
  if (!station) {
    return <GoneScreen title={t('rail.station.title')} message={t('rail.unknownStation')} />;
  }
  return (
    <Screen
      head={
        <Header
          title={say(station.name)}
          subtitle={dotted(
            t(`common.modes.${params.kind}`),
            otherName(station.name, language),
            places.district(station),
          )}
        >
          <DirectionsButton to={station} />
        </Header>
      }
    >
      <DepartureBoard kind={params.kind} station={station} />
    </Screen>
  );
}
