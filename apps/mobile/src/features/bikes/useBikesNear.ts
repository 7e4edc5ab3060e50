import { bikeStationsSchema } from '@lailo/contract/bikes';
import { bikeCitiesAround } from '@lailo/network/nearby';
import { MINUTE, type City, type LatLon } from '@lailo/transit';
import type { BikeStation } from '@lailo/transit/bikes';
import { bikeEntry, pointsWithin, type BikeEntry } from '@lailo/transit/nearby';
import { useMemo, useState } from 'react';
import { useBundled } from '../../hooks/useBundled.ts';
import { useLive, type Live } from '../../hooks/useLive.ts';
import type { RelayClient } from '../../relay/client.ts';

export interface NearBikes extends Omit<Live<unknown>, 'data'> {
  /** Nearest first. Offline, the stations last seen, without counts. */
  entries: BikeEntry[];
  /** False where there may be bikes, but no city around publishes them. */
  published: boolean;
}

/** The relay is given each city's fixed centre, never the point that the rider is looking at. */
async function loadStations(
  relay: RelayClient,
  cities: readonly City[],
  signal: AbortSignal,
): Promise<BikeStation[]> {
  const answers = cities.map(({ lat, lon }) =>
    relay.call('/bikes', bikeStationsSchema, { query: { lat, lon }, signal }),
  );
  return (await Promise.all(answers)).flat();
}

/** Asks for nothing while there is no `centre`. */
export function useBikesNear(centre: LatLon | undefined, radius: number): NearBikes {
  const cities = useBundled(bikeCitiesAround, centre ? [centre, radius] : null, {
    keepPrevious: true,
  });
  const { data, status, refresh } = useLive({
    key: ['bikes', cities?.map(({ code }) => code)],
    load: (relay, signal) => loadStations(relay, cities ?? [], signal),
    every: MINUTE,
    enabled: !!centre && !!cities,
    keepPrevious: true,
  });
  const [lastSeen, setLastSeen] = useState(data);
  if (data && data !== lastSeen) setLastSeen(data);

  const entries = useMemo(() => {
    const near = centre && lastSeen ? pointsWithin(lastSeen, centre, radius) : [];
    return near.map(({ point, metres }) => bikeEntry(point, metres, !!data));
  }, [centre, radius, lastSeen, data]);
  return { entries, published: cities?.length !== 0, status: cities ? status : 'loading', refresh };
}
