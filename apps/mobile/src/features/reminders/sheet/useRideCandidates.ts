import { distanceMetres } from '@lailo/transit';
import { rideCandidates, type RideCandidate } from '@lailo/transit/reminders';
import { usePosition } from '../../../hooks/usePosition.ts';
import { useVehicles } from '../../arrivals/useArrivals.ts';
import type { Destination, Place } from './place.ts';

/** A bus's reported position can trail its riders by a minute's driving. */
const ON_BOARD_METRES = 800;

/** The buses that the rider may be on, the likeliest first. Undefined until the relay answers. */
export function useRideCandidates(
  { route, pattern, patterns }: Place,
  { call, boarding }: Destination,
): RideCandidate[] | undefined {
  const { data: vehicles = [], status } = useVehicles(route.id, pattern.direction);
  const { position } = usePosition();
  if (status === 'loading') return undefined;
  if (boarding) return rideCandidates(vehicles, patterns, boarding, call);

  const metresTo = ({ vehicle }: RideCandidate): number =>
    Math.min(position ? distanceMetres(position, vehicle) : Infinity, ON_BOARD_METRES);
  return rideCandidates(vehicles, patterns, call)
    .filter(({ stopsAway }) => stopsAway > 0)
    .sort((a, b) => metresTo(a) - metresTo(b) || a.stopsAway - b.stopsAway);
}
