import { distanceMetres, type RailKind, type Station } from '@lailo/transit';
import { nearestStation } from '@lailo/transit/rail';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactElement } from 'react';
import { usePosition } from '../../../hooks/usePosition.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { Card, Icon, Row, ScreenScroll } from '../../../kit/index.ts';
import { PickerFrame, useSavedPairs } from '../../pairs/index.ts';
import { railPairs } from '../saved.ts';
import { MainStations } from './MainStations.tsx';
import { StationGroup } from './StationGroup.tsx';
import { StationMatches } from './StationMatches.tsx';
import { StationsByArea } from './StationsByArea.tsx';

const MAX_RECENT = 8;

interface StationPickerProps {
  title: string;
  kind: RailKind;
  stations: ReadonlyMap<string, Station>;
  onPick(station: Station): void;
  onClose(): void;
}

export function StationPicker({
  kind,
  stations,
  onPick,
  ...frame
}: StationPickerProps): ReactElement {
  const { t, say, dotted, distance } = useWords();
  const { position } = usePosition();
  const [query, setQuery] = useState('');

  const all = [...stations.values()];
  const nearest = position && nearestStation(all, position);
  const lookedUp = useSavedPairs(railPairs)
    .recent.filter((pair) => pair.kind === kind)
    .flatMap(({ from, to }) => [from, to].flatMap((id) => stations.get(id) ?? []));
  const recent = [...new Set(lookedUp)].slice(0, MAX_RECENT);

  return (
    <PickerFrame {...frame} searchLabel={t('rail.picker.search')} query={query} onQuery={setQuery}>
      {query.trim() ? (
        <ScreenScroll key="matches">
          <StationMatches
            query={query.trim()}
            stations={all}
            onPick={onPick}
            onClear={() => setQuery('')}
          />
        </ScreenScroll>
      ) : (
        <ScreenScroll>
          {nearest && (
            <Card>
              <Row
                strong
                leading={<Icon glyph={LocateFixed} colour="brand" />}
                title={say(nearest.name)}
                caption={dotted(
                  t('rail.picker.nearest'),
                  distance(distanceMetres(position, nearest)),
                )}
                onPress={() => onPick(nearest)}
              />
            </Card>
          )}
          <StationGroup title={t('rail.picker.recent')} stations={recent} onPick={onPick} />
          {kind === 'tra' && (
            <MainStations kind={kind} except={recent.map(({ id }) => id)} onPick={onPick} />
          )}
          <StationsByArea kind={kind} stations={all} onPick={onPick} />
        </ScreenScroll>
      )}
    </PickerFrame>
  );
}
