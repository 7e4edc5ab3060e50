import { servicesAtStops } from '@lailo/network';
import { callKey, type Eta } from '@lailo/transit';
import { useMemo } from 'react';
import { useBundled } from '../../hooks/useBundled.ts';
import type { Live } from '../../hooks/useLive.ts';
import { useStopEtas } from './useArrivals.ts';

/**
 * Like `useStopEtas`, but each key holds the whole stop's id. An ETA itself names the main
 * variant's pole, which a ride on another variant doesn't know.
 */
export function useWholeStopEtas(stopIds: readonly string[]): Live<Map<string, Eta | undefined>> {
  const live = useStopEtas(stopIds);
  const services = useBundled(servicesAtStops, [[...new Set(stopIds)]]);
  const data = useMemo(
    () =>
      live.data &&
      new Map(
        services?.map((service) => [
          callKey({ ...service, stopId: service.stop.id }),
          live.data?.get(callKey(service)),
        ]),
      ),
    [services, live.data],
  );
  return { ...live, data };
}
