import {
  onBoardCandidates,
  rideCandidates,
  type Destination,
  type RideCandidate,
} from '@lailo/transit/reminders';
import { usePosition } from '../../../hooks/usePosition.ts';
import { useVehicles } from '../../arrivals/useArrivals.ts';
import type { Place } from './place.ts';

/** The buses that the rider may be on, the likeliest first. Undefined until the relay answers. */
export function useRideCandidates(
  { route, pattern, patterns }: Place,
  { call, boarding }: Destination,
): RideCandidate[] | undefined {
  const { data: vehicles = [], status } = useVehicles(route.id, pattern.direction);
  const { position } = usePosition();
  if (status === 'loading') return undefined;
  return boarding
    ? rideCandidates(vehicles, patterns, boarding, call)
    : onBoardCandidates(vehicles, patterns, call, position);
}
