import { correctionsSchema, fareTablesSchema, MAX_ROUTES_PER_REQUEST } from '@lailo/contract/coach';
import { dateOf, DAY, HOUR, MINUTE, type Pattern, type Route } from '@lailo/transit';
import type { Correction, FareTable } from '@lailo/transit/coach';
import { useQuery } from '@tanstack/react-query';
import { useClock } from '../../hooks/useClock.ts';
import { useDevice } from '../../hooks/useDevice.ts';

// Unlike live times, these answers stay true, and on screen, when the connection drops.

const NONE: never[] = [];

/** Today's own timetable for the coaches among `routes`. Empty until the relay has answered. */
export function useCorrections(routes: readonly Route[]): Correction[] {
  const { relay } = useDevice();
  const today = useClock(dateOf);
  const ids = new Set(routes.filter(({ mode }) => mode === 'coach').map(({ id }) => id));
  const route = [...ids].sort().slice(0, MAX_ROUTES_PER_REQUEST).join();
  const { data = NONE } = useQuery({
    queryKey: ['coach', 'timetable', today, route],
    queryFn: ({ signal }) =>
      relay.call('/coach/timetable', correctionsSchema, { query: { route }, signal }),
    enabled: ids.size > 0,
    staleTime: 10 * MINUTE,
    gcTime: HOUR,
  });
  return data;
}

/** Empty for anything but a coach whose operator publishes fares. */
export function useFareTables(route: Route, pattern: Pattern): FareTable[] {
  const { relay } = useDevice();
  const query = { route: route.id, pattern: pattern.id };
  const { data = NONE } = useQuery({
    queryKey: ['coach', 'fares', query],
    queryFn: () => relay.call('/coach/fares', fareTablesSchema, { query }),
    enabled: route.mode === 'coach',
    staleTime: DAY,
    gcTime: DAY,
  });
  return data;
}
