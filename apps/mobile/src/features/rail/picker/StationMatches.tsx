import { allCities } from '@lailo/network';
import type { Station } from '@lailo/transit';
import { matchStations } from '@lailo/transit/rail';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useBundled } from '../../../hooks/useBundled.ts';
import { usePlaceNames } from '../../../hooks/usePlaceNames.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { Button, Card, EmptyState, Row } from '../../../kit/index.ts';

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
    return (
      <EmptyState glyph={SearchX} message={t('rail.picker.nothing', { query })}>
        <Button look="secondary" label={t('search.startOver')} onPress={onClear} />
      </EmptyState>
    );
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
