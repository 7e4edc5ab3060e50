import { callKey, type Eta } from '@lailo/transit';
import type { RideLeg, RideOption } from '@lailo/transit/plan';
import type { Live } from '../../hooks/useLive.ts';
import { useWholeStopEtas } from '../arrivals/useWholeStopEtas.ts';

export interface RideEtas extends Omit<Live<unknown>, 'data'> {
  etaOf(ride: RideLeg, option: RideOption): Eta | undefined;
}

/** Live arrivals where the given rides are boarded, in one request. */
export function useRideEtas(rides: readonly (RideLeg | undefined)[]): RideEtas {
  const stopIds = rides.flatMap((ride) => ride?.fromStop ?? []);
  const { data, ...live } = useWholeStopEtas(stopIds);
  return {
    ...live,
    etaOf: (ride, option) => data?.get(callKey({ ...option, stopId: ride.fromStop })),
  };
}
