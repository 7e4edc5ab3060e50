import type { AddressMatch } from '@lailo/contract/geocode';
import type { PlanRequest } from '@lailo/contract/plan';
import type { Itinerary } from '@lailo/transit/plan';

/** Address search and trip planning. It is told typed text and stop ids, and never a position. */
export interface TripService {
  geocode(text: string, signal?: AbortSignal): Promise<AddressMatch[]>;
  plan(request: PlanRequest, signal?: AbortSignal): Promise<Itinerary[]>;
}
