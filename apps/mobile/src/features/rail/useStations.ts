import { allCities } from '@lailo/network';
import { railStations } from '@lailo/network/rail';
import type { RailKind, Station } from '@lailo/transit';
import { cityStations, type RailStations } from '@lailo/transit/rail';
import { useBundled } from '../../hooks/useBundled.ts';
import { useWords } from '../../i18n/useWords.ts';

export function useStations(): RailStations | undefined {
  return useBundled(railStations, []);
}

/** An operator's chief station in each city, north to south. */
export function useCityStations(): (kind: RailKind) => Station[] {
  const stations = useStations();
  const cities = useBundled(allCities, []) ?? [];
  return (kind) => cityStations([...(stations?.[kind].values() ?? [])], cities);
}

/** A timetable can name a station that opened after this release's data was built. */
export function useStationNames(): (kind: RailKind, stationId: string) => string {
  const { t, say } = useWords();
  const stations = useStations();
  return (kind, stationId) => {
    const station = stations?.[kind].get(stationId);
    if (station) return say(station.name);
    return stations ? t('rail.train.unnamed') : '';
  };
}
