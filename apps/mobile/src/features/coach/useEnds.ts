import { coachCities } from '@lailo/network/coach';
import { isSamePlace, type CoachPair, type CoachPlace } from '@lailo/transit/coach';
import { useState } from 'react';
import { useBundled } from '../../hooks/useBundled.ts';
import { usePreferences } from '../../storage/preferences.ts';
import { useSavedPairs, type PairEnd } from '../pairs/index.ts';
import { coachPairs } from './store.ts';

type Ends = Record<PairEnd, CoachPlace | undefined>;

/** The origin and destination: at first the last pair looked at, or else the rider's city. */
export function useEnds(given: CoachPair | undefined): [Ends, (ends: Ends) => void] {
  const [last] = useSavedPairs(coachPairs).recent;
  const [chosen, setChosen] = useState<Ends | undefined>(given ?? last);
  const city = usePreferences((preferences) => preferences.city);
  const home = useBundled(coachCities, chosen ? null : [])?.find(
    ({ place }) => place.city === city,
  );

  function choose({ from, to }: Ends): void {
    setChosen({ from, to });
    if (from && to && !isSamePlace({ from, to })) coachPairs.remember({ from, to });
  }

  return [chosen ?? { from: home?.place, to: undefined }, choose];
}
