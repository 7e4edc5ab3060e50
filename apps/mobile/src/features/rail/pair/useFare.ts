import { tariffsSchema } from '@lailo/contract/rail';
import { HOUR } from '@lailo/transit';
import { ticketsForChange, totalFare, type Journey } from '@lailo/transit/rail';
import { useQueries } from '@tanstack/react-query';
import { useDevice } from '../../../hooks/useDevice.ts';

/** Every pair of stations costs a call to TDX, so a change is priced only once it is on screen. */
export function useFare({ train, change }: Journey): number | undefined {
  const { relay } = useDevice();
  const tickets = change ? ticketsForChange(train, change.train) : [];
  const tariffs = useQueries({
    queries: tickets.map(({ pair }) => ({
      queryKey: ['rail', 'fares', pair],
      queryFn: () => relay.call('/rail/fares', tariffsSchema, { query: { ...pair } }),
      staleTime: HOUR,
      gcTime: HOUR,
    })),
  }).map(({ data }) => data ?? []);
  return change ? totalFare(tickets, tariffs) : train.fare;
}
