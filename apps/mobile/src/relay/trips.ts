import type { TripService } from '../ports/trips.ts';
import type { RelayClient } from './client.ts';

export function createTripService(_relay: RelayClient): TripService {
  return {};
}
