import { allCities } from '@lailo/network';
import type { Station } from '@lailo/transit';
import { matchStations } from '@lailo/transit/rail';
import type { ReactElement } from 'react';
import { useBundled } from '../../../hooks/useBundled.ts';
import { usePlaceNames } from '../../../hooks/usePlaceNames.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { Card, NoMatches, Row } from '../../../kit/index.ts';

const MAX_MATCHES = 40;

interface StationMatchesProps {
  query: string;
  stations: Station[];
  onPick(station: Station): void;
  onClear(): void;
}

export function StationMatches({
  query,
  stations,
  onPick,
  onClear,
}: StationMatchesProps): ReactElement {
  const { t, say } = useWords();
  const places = usePlaceNames();
  const matches = matchStations(stations, useBundled(allCities, []) ?? [], query);
  if (matches.length === 0) {
    return <NoMatches message={t('rail.picker.nothing', { query })} onClear={onClear} />;
  }
  return (
    <Card>
      {matches.slice(0, MAX_MATCHES).map((station) => (
        <Row
          key={station.id}
          strong
          title={say(station.name)}
          caption={places.district(station)}
          onPress={() => onPick(station)}
        />
      ))}
    </Card>
  );
}
