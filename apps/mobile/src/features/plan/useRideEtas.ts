import { servicesAtStops } from '@lailo/network';
import { callKey, type Eta } from '@lailo/transit';
import type { RideLeg, RideOption } from '@lailo/transit/plan';
import { useBundled } from '../../hooks/useBundled.ts';
import type { Live } from '../../hooks/useLive.ts';
import { useStopEtas } from '../arrivals/useArrivals.ts';

export interface RideEtas extends Omit<Live<unknown>, 'data'> {
  etaOf(ride: RideLeg, option: RideOption): Eta | undefined;
}

/** Live arrivals where the given rides are boarded, in one request. */
export function useRideEtas(rides: readonly (RideLeg | undefined)[]): RideEtas {
  const stopIds = rides.flatMap((ride) => ride?.fromStop ?? []);
  const services = useBundled(servicesAtStops, [stopIds]);
  const { data, ...live } = useStopEtas(stopIds);
  return {
    ...live,
    etaOf(ride, option) {
      // An ETA names the route's own pole, where a ride names the whole stop.
      const service = services?.find(
        ({ stop, route, direction, visit }) =>
          stop.id === ride.fromStop &&
          route.id === option.routeId &&
          direction === option.direction &&
          visit === option.visit,
      );
      return service && data?.get(callKey(service));
    },
  };
}
