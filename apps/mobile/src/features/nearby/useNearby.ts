import { surroundingsOf, type Surroundings } from '@lailo/network/nearby';
import type { LatLon } from '@lailo/transit';
import { nearestFirst, NEARBY_METRES, type NearbyEntry } from '@lailo/transit/nearby';
import { useMemo, useState } from 'react';
import { useBundled } from '../../hooks/useBundled.ts';
import type { Live } from '../../hooks/useLive.ts';
import { usePreferences } from '../../storage/preferences.ts';
import { useArrivalOrder } from '../arrivals/useArrivalOrder.ts';
import { useStopEtas } from '../arrivals/useArrivals.ts';
import { useBikesNear, type NearBikes } from '../bikes/useBikesNear.ts';
import type { StopTimes } from './StopCard.tsx';

export interface Nearby extends Omit<Live<unknown>, 'data'> {
  surroundings: Surroundings | undefined;
  /** Stops, stations and bikes together, nearest first. */
  entries: NearbyEntry[];
  times: StopTimes;
  /** Undefined while the layer is off. */
  bikes: NearBikes | undefined;
  /** Whether stops and stations are left out. Undefined while there are no bikes to list. */
  bikesOnly: boolean | undefined;
  setBikesOnly(only: boolean): void;
  widen(): void;
}

/** Everything around a point, with its live data. */
export function useNearby(centre: LatLon | undefined): Nearby {
  const [mayWiden, setMayWiden] = useState(false);
  const found = useBundled(surroundingsOf, centre ? [centre, mayWiden] : null, {
    keepPrevious: true,
  });
  const surroundings = centre && found;

  const stopIds =
    surroundings?.entries.flatMap((entry) => (entry.kind === 'stop' ? entry.stop.id : [])) ?? [];
  const live = useStopEtas(stopIds);
  const { sort, refresh } = useArrivalOrder(live);
  const loading = live.status === 'loading';

  const showBikes = usePreferences((preferences) => preferences.showBikes);
  const bikes = useBikesNear(
    showBikes ? surroundings?.centre : undefined,
    surroundings?.metres ?? NEARBY_METRES,
  );
  const [wantsBikesOnly, setBikesOnly] = useState(false);
  if (wantsBikesOnly && !showBikes) setBikesOnly(false);
  const bikesOnly = bikes.entries.length > 0 ? wantsBikesOnly : undefined;
  const stops = bikesOnly ? undefined : surroundings?.entries;

  return {
    surroundings,
    entries: useMemo(
      () => nearestFirst([...(stops ?? []), ...bikes.entries]),
      [stops, bikes.entries],
    ),
    times: useMemo(() => ({ etas: live.data, loading, sort }), [live.data, loading, sort]),
    bikes: showBikes ? bikes : undefined,
    bikesOnly,
    setBikesOnly,
    status: live.status,
    refresh: () => Promise.all([stopIds.length > 0 && refresh(), showBikes && bikes.refresh()]),
    widen: () => setMayWiden(true),
  };
}
