import { uniqueBy, type LatLon } from '@lailo/transit';
import type { ReactElement } from 'react';
import { useWords } from '../../../i18n/useWords.ts';
import { useSavedPlaces } from '../../places/store.ts';
import { useRecentTrips } from '../store.ts';
import { EndList, SavedEnds, type Choosing } from './EndList.tsx';

const MOST_RECENT = 6;

const spotOf = ({ lat, lon }: LatLon): string => `${lat},${lon}`;

/** What the picker offers before anything is typed. */
export function KnownEnds({ onChoose }: Choosing): ReactElement {
  const { t } = useWords();
  const saved = useSavedPlaces().map(spotOf);
  const visited = useRecentTrips()
    .trips.flatMap(({ from, to }) => [to, from])
    .filter((end) => end !== 'here')
    .filter((place) => !saved.includes(spotOf(place)));
  const recent = uniqueBy(visited, spotOf).slice(0, MOST_RECENT);
  return (
    <>
      <EndList choices={[{ end: 'here' }]} onChoose={onChoose} />
      <SavedEnds onChoose={onChoose} />
      <EndList
        title={t('plan.recentPlaces')}
        choices={recent.map((end) => ({ end }))}
        onChoose={onChoose}
      />
    </>
  );
}
